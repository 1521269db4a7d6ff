from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.activity.models import Action
from fieldroom.activity.service import record_activity
from fieldroom.assets.models import Asset
from fieldroom.assets.queries import get_uploaded_asset
from fieldroom.chat.access import is_readable_by, load_channel_audience
from fieldroom.chat.models import Channel, ChannelType, Message
from fieldroom.chat.schemas import ChatMessage, ChatMessageDeleted, MessageCreate, MessageRead
from fieldroom.core.clock import get_utc_now
from fieldroom.core.errors import ForbiddenError, InvalidInputError, NotFoundError
from fieldroom.core.events import publish_after_commit
from fieldroom.folders.models import Visibility
from fieldroom.organisations.models import Member
from fieldroom.organisations.permissions import Permission


async def allocate_sequence(db: AsyncSession, member: Member, channel_id: UUID) -> Channel:
    """Increment `last_sequence`. The row lock makes a channel's messages commit in that order."""
    channel = await db.scalar(
        update(Channel)
        .where(Channel.id == channel_id, is_readable_by(member))
        .values(last_sequence=Channel.last_sequence + 1, last_activity_at=get_utc_now())
        .returning(Channel)
        .execution_options(synchronize_session=False, populate_existing=True)
    )
    if channel is None:
        raise NotFoundError("channel", channel_id)
    return channel


async def get_shared_asset(db: AsyncSession, member: Member, asset_id: UUID) -> Asset:
    asset = await get_uploaded_asset(db, member, asset_id)
    if asset.visibility is Visibility.PRIVATE:
        raise InvalidInputError("asset_not_shared", f"Asset {asset_id} is in a private folder.")
    return asset


async def send_message(
    db: AsyncSession, member: Member, channel_id: UUID, request: MessageCreate
) -> Message:
    channel = await allocate_sequence(db, member, channel_id)
    if channel.type is ChannelType.BROADCAST:
        member.require_permission(Permission.POST_BROADCASTS)
    if request.asset_id is not None:
        await get_shared_asset(db, member, request.asset_id)
    message = Message(
        id=request.id,
        org_id=member.org_id,
        owner=member.user,
        channel_id=channel.id,
        sequence=channel.last_sequence,
        body=request.body,
        asset_id=request.asset_id,
        has_attachment=request.asset_id is not None,
    )
    db.add(message)
    await db.flush()
    event = ChatMessage(message=MessageRead.model_validate(message))
    publish_after_commit(db, event, await load_channel_audience(db, channel))
    return message


async def delete_message(
    db: AsyncSession, member: Member, channel: Channel, message_id: UUID
) -> None:
    message = await db.scalar(
        select(Message).filter_by(id=message_id, channel_id=channel.id).with_for_update(of=Message)
    )
    if message is None:
        raise NotFoundError("message", message_id)
    if message.owner_id != member.user_id:
        raise ForbiddenError("permission_denied", f"Another member sent message {message_id}.")
    if message.is_deleted:
        return
    message.is_deleted = True
    message.body = ""
    message.asset_id = None
    message.has_attachment = False
    record_activity(
        db, member, Action.CHANNEL_MESSAGE_DELETED, channel.id, channel.name, channel.type
    )
    event = ChatMessageDeleted(message=MessageRead.model_validate(message))
    publish_after_commit(db, event, await load_channel_audience(db, channel))

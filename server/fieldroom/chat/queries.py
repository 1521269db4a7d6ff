from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, any_, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import with_expression

from fieldroom.assets.models import Asset
from fieldroom.auth.models import User
from fieldroom.chat.access import is_readable_by
from fieldroom.chat.models import Channel, ChannelMember, ChannelType, Message
from fieldroom.chat.schemas import ChannelRead, MessageRead
from fieldroom.core.errors import NotFoundError
from fieldroom.folders.visibility import is_visible_to
from fieldroom.organisations.models import Member

# Bounds the cost of the count in a long channel.
MAX_UNREAD_COUNT = 100


def select_channel_summaries(member: Member) -> Select[Channel]:
    peer_name = select(User.display_name).where(
        User.id == any_(Channel.direct_user_ids), User.id != member.user_id
    )
    member_ids = select(func.array_agg(ChannelMember.user_id)).where(
        ChannelMember.channel_id == Channel.id, Channel.type != ChannelType.BROADCAST
    )
    last_read_sequence = func.coalesce(
        select(ChannelMember.last_read_sequence)
        .where(ChannelMember.channel_id == Channel.id, ChannelMember.user_id == member.user_id)
        .correlate(Channel)
        .scalar_subquery(),
        0,
    )
    unread_messages = (
        select(Message.sequence)
        .where(Message.channel_id == Channel.id, Message.sequence > last_read_sequence)
        .where(Message.owner_id != member.user_id, ~Message.is_deleted)
        .order_by(Message.sequence.desc())
        .limit(MAX_UNREAD_COUNT)
        .correlate(Channel)
    )
    unread_count = select(func.count()).select_from(unread_messages.subquery())
    return (
        select(Channel)
        .options(
            with_expression(
                Channel.display_name, func.coalesce(peer_name.scalar_subquery(), Channel.name)
            ),
            with_expression(Channel.member_ids, member_ids.scalar_subquery()),
            with_expression(Channel.last_read_sequence, last_read_sequence),
            with_expression(Channel.unread_count, unread_count.scalar_subquery()),
        )
        .execution_options(populate_existing=True)
    )


def serialize_channel(channel: Channel) -> ChannelRead:
    return ChannelRead(
        id=channel.id,
        org_id=channel.org_id,
        owner_id=channel.owner_id,
        type=channel.type,
        name=channel.display_name,
        member_ids=sorted(channel.member_ids or []),
        is_session=channel.is_session,
        last_message=None,
        last_activity_at=channel.last_activity_at,
        last_read_sequence=channel.last_read_sequence,
        unread_count=channel.unread_count,
    )


async def attach_last_messages(
    db: AsyncSession, member: Member, channels: Sequence[ChannelRead]
) -> None:
    channels_by_id = {channel.id: channel for channel in channels}
    rows = await db.scalars(
        select(Message)
        .join(Channel)
        .where(Channel.id.in_(channels_by_id), Message.sequence == Channel.last_sequence)
    )
    messages = [MessageRead.model_validate(row) for row in rows]
    await redact_invisible_assets(db, member, messages)
    for message in messages:
        channels_by_id[message.channel_id].last_message = message


async def get_channel_summary(db: AsyncSession, member: Member, channel_id: UUID) -> ChannelRead:
    channel = await db.scalar(
        select_channel_summaries(member).where(Channel.id == channel_id, is_readable_by(member))
    )
    if channel is None:
        raise NotFoundError("channel", channel_id)
    summary = serialize_channel(channel)
    await attach_last_messages(db, member, [summary])
    return summary


async def redact_invisible_assets(
    db: AsyncSession, member: Member, messages: Sequence[MessageRead]
) -> None:
    asset_ids = {message.asset_id for message in messages if message.asset_id}
    if not asset_ids:
        return
    statement = select(Asset.id).where(Asset.id.in_(asset_ids), is_visible_to(Asset, member))
    visible_ids = set(await db.scalars(statement))
    for message in messages:
        if message.asset_id not in visible_ids:
            message.asset_id = None

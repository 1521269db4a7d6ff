from collections.abc import Collection
from uuid import UUID

from sqlalchemy import any_, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.activity.models import Action
from fieldroom.activity.service import record_activity
from fieldroom.chat.access import load_channel_audience
from fieldroom.chat.models import Channel, ChannelMember, ChannelType
from fieldroom.chat.schemas import ChannelCreate, ChannelUpdated
from fieldroom.core.database import acquire_lock
from fieldroom.core.errors import InvalidInputError
from fieldroom.core.events import Audience, publish_after_commit
from fieldroom.organisations.models import Member
from fieldroom.organisations.permissions import Permission


async def publish_channel_update(db: AsyncSession, channel: Channel) -> None:
    audience = await load_channel_audience(db, channel)
    publish_after_commit(db, ChannelUpdated(channel_id=channel.id), audience)


def get_direct_user_ids(member: Member, request: ChannelCreate) -> list[UUID] | None:
    if request.type is not ChannelType.DIRECT:
        return None
    if len(request.member_ids - {member.user_id}) != 1:
        detail = "memberIds of a direct channel must name exactly one other member."
        raise InvalidInputError("validation_failed", detail)
    return sorted(request.member_ids | {member.user_id})


async def find_direct_channel(
    db: AsyncSession, member: Member, request: ChannelCreate
) -> Channel | None:
    """Return the existing channel of the pair in `request`. Concurrent creates wait in turn."""
    user_ids = get_direct_user_ids(member, request)
    if user_ids is None:
        return None
    await acquire_lock(db, f"direct-channel:{user_ids[0]}:{user_ids[1]}")
    return await db.scalar(
        select(Channel).where(Channel.org_id == member.org_id, Channel.direct_user_ids == user_ids)
    )


async def create_channel(db: AsyncSession, member: Member, request: ChannelCreate) -> Channel:
    if request.type is ChannelType.BROADCAST:
        member.require_permission(Permission.POST_BROADCASTS)
    channel = Channel(
        id=request.id,
        org_id=member.org_id,
        owner_id=member.user_id,
        type=request.type,
        name="" if request.type is ChannelType.DIRECT else request.name,
        direct_user_ids=get_direct_user_ids(member, request),
    )
    db.add(channel)
    await db.flush()
    invited_ids = set() if channel.is_organisation_wide else request.member_ids
    await add_members(db, channel, invited_ids | {member.user_id})
    record_activity(db, member, Action.CHANNEL_CREATED, channel.id, channel.name, channel.type)
    return channel


async def create_session_channel(db: AsyncSession, member: Member, name: str) -> Channel:
    """Create a group that is open to the organisation and listed for the members who opened it."""
    channel = Channel(
        org_id=member.org_id,
        owner_id=member.user_id,
        type=ChannelType.GROUP,
        name=name,
        is_session=True,
    )
    db.add(channel)
    await db.flush()
    return channel


async def rename_channel(db: AsyncSession, channel_id: UUID, name: str) -> None:
    channel = await db.get_one(Channel, channel_id)
    channel.name = name
    await publish_channel_update(db, channel)


async def delete_channel(db: AsyncSession, channel_id: UUID) -> None:
    channel = await db.get_one(Channel, channel_id)
    await publish_channel_update(db, channel)
    await db.delete(channel)


def require_private_group(channel: Channel) -> None:
    if channel.type is not ChannelType.GROUP or channel.is_session:
        detail = f"Channel {channel.id} is a direct, broadcast or session channel."
        raise InvalidInputError("channel_not_editable", detail)


def require_rename_permission(member: Member, channel: Channel) -> None:
    if channel.type is ChannelType.BROADCAST:
        member.require_permission(Permission.POST_BROADCASTS)
    else:
        require_private_group(channel)


async def insert_memberships(
    db: AsyncSession, channel: Channel, user_ids: Collection[UUID], last_read_sequence: int
) -> None:
    """Insert a row for each of `user_ids` that has none."""
    shared_values = {
        "channel_id": channel.id,
        "org_id": channel.org_id,
        "last_read_sequence": last_read_sequence,
    }
    rows = [shared_values | {"user_id": user_id} for user_id in sorted(user_ids)]
    await db.execute(insert(ChannelMember).values(rows).on_conflict_do_nothing())


async def add_members(db: AsyncSession, channel: Channel, user_ids: set[UUID]) -> None:
    """Give `user_ids` access to the whole history, none of which counts as unread."""
    known_ids = await db.scalars(
        select(Member.user_id).where(Member.org_id == channel.org_id, Member.user_id.in_(user_ids))
    )
    if unknown_ids := user_ids.difference(known_ids):
        detail = f"memberIds contains {min(unknown_ids)}, which is not in the organisation."
        raise InvalidInputError("unknown_member", detail)
    await insert_memberships(db, channel, user_ids, channel.last_sequence)
    await publish_channel_update(db, channel)


async def restore_direct_channels(db: AsyncSession, member: Member) -> None:
    """Give a member who was removed, and has joined again, their direct channels back."""
    channels = await db.scalars(
        select(Channel).where(
            Channel.org_id == member.org_id, any_(Channel.direct_user_ids) == member.user_id
        )
    )
    for channel in channels:
        await add_members(db, channel, {member.user_id})


async def remove_member(db: AsyncSession, member: Member, channel: Channel, user_id: UUID) -> None:
    is_leaving = user_id == member.user_id
    # Leaving a session channel only removes it from the member's list.
    if not (is_leaving and channel.is_session):
        require_private_group(channel)
    if not is_leaving:
        member.require_ownership(channel)
    # The audience is loaded first, so that it includes the removed member.
    await publish_channel_update(db, channel)
    await db.execute(delete(ChannelMember).filter_by(channel_id=channel.id, user_id=user_id))


async def advance_read_position(
    db: AsyncSession, member: Member, channel: Channel, sequence: int
) -> None:
    sequence = min(sequence, channel.last_sequence)
    # In any other channel the row grants access, so an insert could undo a concurrent removal.
    if channel.is_organisation_wide:
        await insert_memberships(db, channel, [member.user_id], sequence)
    await db.execute(
        update(ChannelMember)
        .filter_by(channel_id=channel.id, user_id=member.user_id)
        .where(ChannelMember.last_read_sequence < sequence)
        .values(last_read_sequence=sequence)
    )
    audience = Audience(org_id=member.org_id, user_ids={member.user_id})
    publish_after_commit(db, ChannelUpdated(channel_id=channel.id), audience)

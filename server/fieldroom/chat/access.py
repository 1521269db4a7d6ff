"""The single definition of who may read a channel."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.chat.models import Channel, ChannelMember, ChannelType
from fieldroom.core.errors import NotFoundError
from fieldroom.core.events import Audience
from fieldroom.organisations.models import Member


def is_listed_for(member: Member) -> ColumnElement[bool]:
    has_joined = (
        exists()
        .where(ChannelMember.channel_id == Channel.id, ChannelMember.user_id == member.user_id)
        .correlate(Channel)
    )
    return and_(
        Channel.org_id == member.org_id, or_(Channel.type == ChannelType.BROADCAST, has_joined)
    )


def is_readable_by(member: Member) -> ColumnElement[bool]:
    return or_(is_listed_for(member), and_(Channel.org_id == member.org_id, Channel.is_session))


async def get_readable_channel(db: AsyncSession, member: Member, channel_id: UUID) -> Channel:
    channel = await db.scalar(
        select(Channel).where(Channel.id == channel_id, is_readable_by(member))
    )
    if channel is None:
        raise NotFoundError("channel", channel_id)
    return channel


async def load_channel_audience(db: AsyncSession, channel: Channel) -> Audience:
    if channel.is_organisation_wide:
        return Audience(org_id=channel.org_id)
    user_ids = await db.scalars(
        select(ChannelMember.user_id).where(ChannelMember.channel_id == channel.id)
    )
    return Audience(org_id=channel.org_id, user_ids=set(user_ids))

from datetime import timedelta

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.core.clock import get_utc_now
from fieldroom.core.errors import ForbiddenError
from fieldroom.core.events import Audience, publish_after_commit
from fieldroom.locations.models import Position
from fieldroom.locations.schemas import LocationRemoved, LocationUpdate, PingCreate
from fieldroom.organisations.models import Member
from fieldroom.organisations.schemas import MemberUpdated
from fieldroom.recordings.tracks import extend_track
from fieldroom.streams.models import Stream

POSITION_LIFETIME = timedelta(minutes=5)


def is_position_expired() -> ColumnElement[bool]:
    return Position.at < get_utc_now() - POSITION_LIFETIME


async def authorise_ping(db: AsyncSession, member: Member, ping: PingCreate) -> None:
    """Accept a ping only while the member shares their location or streams with it."""
    # The locks order the ping against a request that removes the member or turns sharing off.
    has_consent = await db.scalar(
        select(Member.share_location)
        .filter_by(org_id=member.org_id, user_id=member.user_id)
        .with_for_update(read=True)
    )
    is_member = has_consent is not None
    if is_member and ping.stream_id is not None:
        has_consent = await db.scalar(
            select(Stream.with_location)
            .filter_by(id=ping.stream_id, org_id=member.org_id, owner_id=member.user_id)
            .where(Stream.ended_at.is_(None))
            .with_for_update(read=True)
        )
    if not has_consent:
        detail = "shareLocation is off, or streamId is not the member's stream with location."
        raise ForbiddenError("location_not_shared", detail)


async def record_ping(db: AsyncSession, member: Member, ping: PingCreate) -> None:
    """Store and publish `ping`, unless a later one is already stored."""
    await authorise_ping(db, member, ping)
    values = ping.model_dump(by_alias=False, include=set(PingCreate.model_fields))
    # A device clock that runs ahead must not extend the position's lifetime.
    values["at"] = min(ping.at, get_utc_now())
    position = await db.scalar(
        insert(Position)
        .values(org_id=member.org_id, user_id=member.user_id, **values)
        .on_conflict_do_update(
            index_elements=[Position.org_id, Position.user_id],
            set_=values,
            where=Position.at <= values["at"],
        )
        .returning(Position)
    )
    if position is not None:
        event = LocationUpdate.model_validate(position)
        publish_after_commit(db, event, Audience(org_id=member.org_id))
        if position.stream_id is not None:
            await extend_track(db, position)


async def remove_position(db: AsyncSession, member: Member) -> None:
    await db.execute(delete(Position).filter_by(org_id=member.org_id, user_id=member.user_id))
    event = LocationRemoved(user_id=member.user_id)
    publish_after_commit(db, event, Audience(org_id=member.org_id))


async def remove_stream_position(db: AsyncSession, stream: Stream) -> None:
    statement = delete(Position).filter_by(org_id=stream.org_id, stream_id=stream.id)
    if user_id := await db.scalar(statement.returning(Position.user_id)):
        publish_after_commit(db, LocationRemoved(user_id=user_id), Audience(org_id=stream.org_id))


async def set_location_sharing(db: AsyncSession, member: Member, *, is_enabled: bool) -> None:
    member.share_location = is_enabled
    await db.flush()
    if not is_enabled:
        await remove_position(db, member)
    event = MemberUpdated(user_id=member.user_id, role=member.role)
    publish_after_commit(db, event, Audience(org_id=member.org_id, user_ids={member.user_id}))

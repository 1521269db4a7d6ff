from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.activity.models import Action
from fieldroom.activity.service import record_activity
from fieldroom.core.clock import get_utc_now
from fieldroom.core.errors import ConflictError, ForbiddenError, NotFoundError
from fieldroom.core.events import Audience, publish_after_commit
from fieldroom.core.limits import MAX_STREAMS_PER_SESSION
from fieldroom.locations.service import remove_stream_position
from fieldroom.organisations.models import Member
from fieldroom.organisations.permissions import Permission
from fieldroom.sessions.models import Session
from fieldroom.sessions.queries import lock_session, require_live
from fieldroom.streams.models import Stream, StreamState
from fieldroom.streams.schemas import (
    StreamCreate,
    StreamEnded,
    StreamStateChanged,
    StreamSummary,
    StreamUpdate,
)

ENDED_STREAM_RETENTION = timedelta(minutes=1)


def is_current_stream() -> ColumnElement[bool]:
    """Match the active streams, and those that rooms may still be showing as ended."""
    return Stream.ended_at.is_(None) | (Stream.ended_at > get_utc_now() - ENDED_STREAM_RETENTION)


async def has_current_streams(db: AsyncSession) -> bool:
    return await db.scalar(select(Stream.id).where(is_current_stream()).limit(1)) is not None


def select_streams_for_update() -> Select[Stream]:
    """Lock in the order of the ids, so that two transactions cannot deadlock."""
    return select(Stream).order_by(Stream.id).with_for_update(of=Stream, key_share=True)


async def get_visible_stream(
    db: AsyncSession, member: Member, stream_id: UUID, *, for_update: bool = False
) -> Stream:
    statement = select_streams_for_update() if for_update else select(Stream)
    stream = await db.scalar(statement.filter_by(id=stream_id, org_id=member.org_id))
    if stream is None:
        raise NotFoundError("stream", stream_id)
    return stream


async def get_watchable_stream(db: AsyncSession, user_id: UUID, stream_id: UUID) -> Stream:
    """Return an active stream of any of the user's organisations: players send no X-Org-Id."""
    org_ids = select(Member.org_id).filter_by(user_id=user_id)
    stream = await db.scalar(
        select(Stream).where(Stream.id == stream_id, Stream.org_id.in_(org_ids))
    )
    if stream is None:
        raise NotFoundError("stream", stream_id)
    require_active(stream)
    return stream


def require_active(stream: Stream) -> None:
    if stream.ended_at is not None:
        raise ConflictError("stream_ended", f"Stream {stream.id} has ended.")


def require_publisher(stream: Stream, user_id: UUID) -> None:
    if stream.owner_id != user_id:
        raise ForbiddenError("permission_denied", f"Another member owns stream {stream.id}.")


def publish_stream_state(db: AsyncSession, stream: Stream) -> None:
    summary = StreamSummary.model_validate(stream)
    event = StreamStateChanged(stream_id=stream.id, state=stream.state, stream=summary)
    publish_after_commit(db, event, Audience(org_id=stream.org_id))


async def create_stream(db: AsyncSession, member: Member, request: StreamCreate) -> Stream:
    session_title = None
    if request.session_id is not None:
        session = await lock_session(db, member, request.session_id)
        require_live(session)
        await check_stream_limit(db, session)
        session_title = session.title
    stream = Stream(**request.model_dump(by_alias=False), org_id=member.org_id, owner=member.user)
    db.add(stream)
    await db.flush()
    record_activity(db, member, Action.STREAM_STARTED, stream.id, stream.user_name, session_title)
    publish_stream_state(db, stream)
    return stream


async def check_stream_limit(db: AsyncSession, session: Session) -> None:
    stream_counts = await db.scalars(
        select(func.count()).where(Stream.session_id == session.id, Stream.ended_at.is_(None))
    )
    if stream_counts.one() >= MAX_STREAMS_PER_SESSION:
        detail = f"A session holds at most {MAX_STREAMS_PER_SESSION} streams."
        raise ConflictError("stream_limit_reached", detail)


async def update_stream(
    db: AsyncSession, member: Member, stream_id: UUID, request: StreamUpdate
) -> Stream:
    stream = await get_visible_stream(db, member, stream_id, for_update=True)
    require_publisher(stream, member.user_id)
    require_active(stream)
    if request.is_muted is not None:
        stream.is_muted = request.is_muted
    if request.with_location is not None:
        stream.with_location = request.with_location
    if not stream.with_location:
        await remove_stream_position(db, stream)
    if request.is_paused not in (None, stream.is_paused):
        stream.last_active_at = get_utc_now()
        stream.paused_at = get_utc_now() if request.is_paused else None
    publish_stream_state(db, stream)
    return stream


async def stop_stream(db: AsyncSession, member: Member, stream_id: UUID) -> Stream:
    stream = await get_visible_stream(db, member, stream_id, for_update=True)
    if not (stream.session_id and member.has_permission(Permission.HOST_SESSIONS)):
        member.require_ownership(stream)
    if stream.ended_at is None:
        await end_stream(db, member, stream, StreamState.STOPPED)
    return stream


async def stop_session_streams(db: AsyncSession, member: Member, session: Session) -> None:
    statement = select_streams_for_update().filter_by(session_id=session.id, ended_at=None)
    for stream in await db.scalars(statement):
        await end_stream(db, member, stream, StreamState.STOPPED)


async def end_stream(db: AsyncSession, member: Member, stream: Stream, state: StreamState) -> None:
    stream.state = state
    stream.ended_at = get_utc_now()
    stream.is_reconnecting = False
    stream.viewer_count = 0
    await remove_stream_position(db, stream)
    record_activity(db, member, Action.STREAM_STOPPED, stream.id, stream.user_name)
    publish_stream_state(db, stream)
    event = StreamEnded(stream_id=stream.id, session_id=stream.session_id)
    publish_after_commit(db, event, Audience(org_id=stream.org_id))

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.activity.models import Action
from fieldroom.chat.service import create_session_channel, delete_channel, rename_channel
from fieldroom.core.clock import get_utc_now
from fieldroom.core.errors import ConflictError
from fieldroom.core.events import Audience, publish_after_commit
from fieldroom.organisations.models import Member
from fieldroom.organisations.permissions import Permission
from fieldroom.recordings.service import stop_recording
from fieldroom.sessions.events import publish_session_update, record_session_change
from fieldroom.sessions.mail import is_announced_by_mail, queue_session_mail
from fieldroom.sessions.models import Session, SessionState
from fieldroom.sessions.queries import require_live, require_not_ended
from fieldroom.sessions.schemas import SessionCreate, SessionStarted, SessionUpdate
from fieldroom.streams.service import stop_session_streams


async def create_session(db: AsyncSession, member: Member, request: SessionCreate) -> None:
    member.require_permission(Permission.HOST_SESSIONS)
    channel = await create_session_channel(db, member, request.title)
    session = Session(
        **request.model_dump(by_alias=False),
        org_id=member.org_id,
        owner_id=member.user_id,
        channel_id=channel.id,
    )
    db.add(session)
    record_session_change(db, member, session, Action.SESSION_CREATED)
    if is_announced_by_mail(session.starts_at):
        await queue_session_mail(db, member, session, "scheduled")


async def update_session(
    db: AsyncSession, member: Member, session: Session, request: SessionUpdate
) -> None:
    member.require_ownership(session)
    if request.title is not None:
        session.title = request.title
        await rename_channel(db, session.channel_id, request.title)
    if request.starts_at is not None and session.state is SessionState.SCHEDULED:
        await reschedule_session(db, member, session, request.starts_at)
    publish_session_update(db, session)


async def reschedule_session(
    db: AsyncSession, member: Member, session: Session, starts_at: datetime
) -> None:
    previous_starts_at = session.starts_at
    session.starts_at = starts_at
    # The previous time counts too, since calendars hold it until a mail replaces it.
    if starts_at != previous_starts_at and is_announced_by_mail(max(starts_at, previous_starts_at)):
        await queue_session_mail(db, member, session, "rescheduled")


async def cancel_session(db: AsyncSession, member: Member, session: Session) -> None:
    member.require_ownership(session)
    if session.state is not SessionState.SCHEDULED:
        raise ConflictError("session_already_started", f"Session {session.id} has started.")
    if is_announced_by_mail(session.starts_at):
        await queue_session_mail(db, member, session, "cancelled")
    await db.delete(session)
    await db.flush()
    await delete_channel(db, session.channel_id)
    record_session_change(db, member, session, Action.SESSION_CANCELLED)


def start_session(db: AsyncSession, member: Member, session: Session) -> None:
    if session.state is SessionState.LIVE:
        return
    require_not_ended(session)
    session.state = SessionState.LIVE
    session.started_at = get_utc_now()
    # A session that starts early is listed at the time when it took place.
    session.starts_at = min(session.starts_at, session.started_at)
    record_session_change(db, member, session, Action.SESSION_STARTED)
    event = SessionStarted(session_id=session.id, title=session.title, started_by=member.user_id)
    publish_after_commit(db, event, Audience(org_id=session.org_id))


async def end_session(db: AsyncSession, member: Member, session: Session) -> None:
    if session.state is SessionState.ENDED:
        return
    require_live(session)
    await stop_recording(db, member, session)
    await stop_session_streams(db, member, session)
    session.state = SessionState.ENDED
    session.ended_at = get_utc_now()
    record_session_change(db, member, session, Action.SESSION_ENDED)

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.activity.models import Action
from fieldroom.core.clock import get_utc_now
from fieldroom.core.errors import ConflictError
from fieldroom.organisations.models import Member
from fieldroom.recordings.models import Recording, RecordingState
from fieldroom.sessions.events import record_session_change
from fieldroom.sessions.models import Session
from fieldroom.sessions.queries import require_live


def select_recordings_for_update(
    *states: RecordingState, skip_locked: bool = False
) -> Select[Recording]:
    return (
        select(Recording)
        .where(Recording.state.in_(states))
        .order_by(Recording.created_at)
        .with_for_update(of=Recording, key_share=True, skip_locked=skip_locked)
    )


async def start_recording(db: AsyncSession, member: Member, session: Session) -> Recording:
    require_live(session)
    recording: Recording | None = await db.scalar(
        insert(Recording)
        .values(org_id=member.org_id, owner_id=member.user_id, session_id=session.id)
        .on_conflict_do_nothing()
        .returning(Recording)
    )
    if recording is None:
        raise ConflictError("recording_already_running", "Recording already running")
    record_session_change(db, member, session, Action.SESSION_RECORDING_STARTED)
    return recording


async def stop_recording(db: AsyncSession, member: Member, session: Session) -> None:
    """Stop the session's recording, if one is running."""
    statement = select_recordings_for_update(RecordingState.RUNNING)
    recording = await db.scalar(statement.where(Recording.session_id == session.id))
    if recording is not None:
        recording.state = RecordingState.STOPPING
        recording.stopped_at = get_utc_now()
        record_session_change(db, member, session, Action.SESSION_RECORDING_STOPPED)

"""Keeps MediaMTX's recording rules, which live only in its memory, equal to the database."""

from datetime import timedelta

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.core.clock import get_utc_now
from fieldroom.core.events import Audience, publish_after_commit
from fieldroom.recordings.models import Recording, RecordingState
from fieldroom.recordings.schemas import RecordingInterrupted
from fieldroom.sessions.events import publish_session_update
from fieldroom.streams.mediamtx import MediaServerError, call_control_api

RECORDER_TIMEOUT = timedelta(seconds=10)

logger = structlog.get_logger()


def get_rule_name(recording: Recording) -> str:
    """Return a regular expression for the session's paths, including those that start later."""
    return f"~^{recording.session_id}"


async def apply_rule(recording: Recording) -> None:
    name = get_rule_name(recording)
    # A part's file name is its start time in Unix seconds.
    rule = {"record": True, "recordPath": f"{recording.directory}/%path/%s.%f"}
    current_rule = await call_control_api("GET", f"config/paths/get/{name}")
    if current_rule.json().get("recordPath") == rule["recordPath"]:
        return
    response = await call_control_api("POST", f"config/paths/replace/{name}", json=rule)
    if response.is_error:
        raise MediaServerError(f"MediaMTX refused the recording rule: {response.text}")


async def reconcile_recording(db: AsyncSession, recording: Recording) -> None:
    """Apply a running or stopping `recording`. Its state is `processing` once capture is over."""
    try:
        if recording.state is RecordingState.RUNNING:
            await apply_rule(recording)
        else:
            await call_control_api("DELETE", f"config/paths/delete/{get_rule_name(recording)}")
            recording.state = RecordingState.PROCESSING
        recording.heartbeat_at = get_utc_now()
    except MediaServerError as error:
        logger.warning("recorder_unavailable", recording_id=recording.id, reason=error.detail)
        if get_utc_now() - recording.heartbeat_at > RECORDER_TIMEOUT:
            interrupt_recording(db, recording)


def interrupt_recording(db: AsyncSession, recording: Recording) -> None:
    session = recording.session
    recording.state = RecordingState.PROCESSING
    recording.is_interrupted = True
    recording.stopped_at = recording.heartbeat_at
    publish_session_update(db, session)
    publish_after_commit(
        db,
        RecordingInterrupted(session_id=session.id, title=session.title),
        Audience(org_id=session.org_id, user_ids={recording.owner_id, session.host_id}),
    )

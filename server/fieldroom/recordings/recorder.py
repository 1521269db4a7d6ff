"""Keeps MediaMTX's recording rules, which live only in its memory, equal to the database."""

from collections.abc import Sequence
from datetime import timedelta

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.core.clock import get_utc_now
from fieldroom.core.events import Audience, publish_after_commit
from fieldroom.recordings.models import Recording, RecordingState
from fieldroom.recordings.schemas import RecordingInterrupted
from fieldroom.sessions.events import publish_session_update
from fieldroom.streams.mediamtx import MediaServerError, call_control_api, list_items

RECORDER_TIMEOUT = timedelta(seconds=10)

logger = structlog.get_logger()


async def apply_rules(recordings: Sequence[Recording]) -> None:
    """Give each running recording a rule, and delete all other rules.

    A rule's name is a regular expression, which also matches the streams that start later. A
    file's name is its start time in Unix seconds.
    """
    expected = {
        f"~^{recording.session_id}": f"{recording.directory}/%path/%s.%f"
        for recording in recordings
        if recording.state is RecordingState.RUNNING
    }
    rules = await list_items("config/paths")
    actual = {rule["name"]: rule["recordPath"] for rule in rules if rule["record"]}
    for name in actual.keys() - expected.keys():
        await call_control_api("DELETE", f"config/paths/delete/{name}")
    for name, record_path in expected.items() - actual.items():
        rule = {"record": True, "recordPath": record_path}
        response = await call_control_api("POST", f"config/paths/replace/{name}", json=rule)
        if response.is_error:
            raise MediaServerError(f"MediaMTX refused the recording rule: {response.text}")


async def reconcile_recorder(db: AsyncSession, recordings: Sequence[Recording]) -> None:
    """Apply all running and stopping `recordings`. Each is `processing` once capture is over."""
    try:
        await apply_rules(recordings)
    except MediaServerError as error:
        logger.warning("recorder_unavailable", reason=error.detail)
        for recording in recordings:
            if get_utc_now() - recording.heartbeat_at > RECORDER_TIMEOUT:
                interrupt_recording(db, recording)
        return
    for recording in recordings:
        recording.heartbeat_at = get_utc_now()
        if recording.state is RecordingState.STOPPING:
            recording.state = RecordingState.PROCESSING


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

import asyncio
import shutil
from datetime import timedelta
from functools import partial
from uuid import UUID

import structlog

from fieldroom.core.clock import get_utc_now
from fieldroom.core.database import acquire_lock, call_after_commit, open_transaction
from fieldroom.core.jobs import Queue, define_job, define_periodic_job
from fieldroom.media.errors import UnreadableMediaError
from fieldroom.recordings.library import add_videos_to_library
from fieldroom.recordings.models import Recording, RecordingState
from fieldroom.recordings.recorder import reconcile_recorder
from fieldroom.recordings.rendering import render_videos
from fieldroom.recordings.service import select_recordings_for_update
from fieldroom.sessions.events import publish_session_update
from fieldroom.streams.service import has_current_streams

STALLED_RENDERING_AGE = timedelta(minutes=5)
MAX_FAILURE_COUNT = 3

logger = structlog.get_logger()


@define_periodic_job(timedelta(seconds=2))
async def reconcile_recordings() -> None:
    statement = select_recordings_for_update(RecordingState.RUNNING, RecordingState.STOPPING)
    async with open_transaction() as db:
        await acquire_lock(db, "recorder")
        recordings = (await db.scalars(statement)).all()
        # Any stream could match a rule that an interrupted recording left behind.
        if recordings or await has_current_streams(db):
            await reconcile_recorder(db, recordings)
        for recording in recordings:
            if recording.state is RecordingState.PROCESSING:
                render_recording.enqueue_after_commit(db, recording.id)


@define_job(Queue.TRANSCODES)
async def render_recording(recording_id: UUID) -> None:
    """The row lock excludes a second delivery, and PostgreSQL releases it if the worker dies."""
    statement = select_recordings_for_update(RecordingState.PROCESSING, skip_locked=True)
    async with open_transaction() as db:
        recording = await db.scalar(statement.where(Recording.id == recording_id))
        if recording is None:
            return
        publish_session_update(db, recording.session)
        try:
            videos = await asyncio.to_thread(render_videos, recording)
        except (UnreadableMediaError, OSError):
            # The captured parts stay on disk, for the next attempt or for the operator.
            logger.exception("recording_render_failed", recording_id=recording_id)
            recording.failure_count += 1
            if recording.failure_count >= MAX_FAILURE_COUNT:
                recording.state = RecordingState.FAILED
            return
        recording.state = RecordingState.DONE
        if videos:
            await add_videos_to_library(db, recording, videos)
            call_after_commit(db, partial(asyncio.to_thread, shutil.rmtree, recording.directory))


@define_periodic_job(timedelta(minutes=1))
async def requeue_stalled_recordings() -> None:
    statement = select_recordings_for_update(RecordingState.PROCESSING, skip_locked=True)
    async with open_transaction() as db:
        is_stalled = Recording.heartbeat_at < get_utc_now() - STALLED_RENDERING_AGE
        for recording in await db.scalars(statement.where(is_stalled)):
            recording.heartbeat_at = get_utc_now()
            render_recording.enqueue_after_commit(db, recording.id)

"""Runs each `MediaJob` in one worker at a time, a limited number of times."""

import asyncio
import errno
from collections.abc import Awaitable, Callable
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import Update, update
from sqlalchemy.dialects.postgresql import insert

from fieldroom.assets.models import ProcessingState
from fieldroom.assets.queries import lock_copies
from fieldroom.assets.service import publish_asset_update
from fieldroom.core.clock import get_utc_now
from fieldroom.core.database import open_transaction
from fieldroom.core.outages import suppress_outage
from fieldroom.media.errors import UnreadableMediaError
from fieldroom.processing.models import MediaJob, ProcessingFailure, ProcessingStep

logger = structlog.get_logger()

MAX_ATTEMPTS = 3
LEASE_DURATION = timedelta(minutes=1)
LEASE_RENEWAL_SECONDS = 15
MIN_PROGRESS_CHANGE = 0.02


class StepFailedError(Exception):
    """A failure that another attempt would only repeat."""

    def __init__(self, failure: ProcessingFailure) -> None:
        super().__init__(failure.value)
        self.failure = failure


async def run_step(
    file_key: UUID, step: ProcessingStep, work: Callable[[MediaJob], Awaitable[None]]
) -> None:
    """Run `work`, which records its own success, unless the job is finished or leased."""
    job = await acquire_lease(file_key, step)
    if job is None:
        return
    renewal = asyncio.create_task(renew_lease(job))
    try:
        if job.attempt_count > MAX_ATTEMPTS:
            raise StepFailedError(ProcessingFailure.CRASHED)
        await work(job)
    except Exception as error:
        failure = classify_failure(error)
        if failure is None:
            # The lease expires, and a periodic job starts the next attempt.
            raise
        logger.warning("processing_failed", file_key=file_key, step=step, reason=str(error))
        await record_failure(job, failure)
    finally:
        renewal.cancel()


def classify_failure(error: Exception) -> ProcessingFailure | None:
    match error:
        case StepFailedError():
            return error.failure
        case UnreadableMediaError():
            return ProcessingFailure.UNREADABLE
        case OSError(errno=errno.ENOSPC | errno.EDQUOT):
            return ProcessingFailure.STORAGE_FULL
    return None


async def acquire_lease(file_key: UUID, step: ProcessingStep) -> MediaJob | None:
    now = get_utc_now()
    lease = {"lease_expires_at": now + LEASE_DURATION, "progress": 0, "updated_at": now}
    is_free = MediaJob.lease_expires_at.is_(None) | (MediaJob.lease_expires_at < now)
    async with open_transaction() as db:
        return await db.scalar(
            insert(MediaJob)
            .values(file_key=file_key, step=step, attempt_count=1, **lease)
            .on_conflict_do_update(
                index_elements=[MediaJob.file_key, MediaJob.step],
                set_={"attempt_count": MediaJob.attempt_count + 1, **lease},
                where=is_free & (MediaJob.state == ProcessingState.PENDING),
            )
            .returning(MediaJob)
        )


def build_job_update(job: MediaJob) -> Update:
    return update(MediaJob).filter_by(file_key=job.file_key, step=job.step)


async def renew_lease(job: MediaJob) -> None:
    while True:
        await asyncio.sleep(LEASE_RENEWAL_SECONDS)
        # If one failure ended the renewals, a second worker would start on the same files.
        with suppress_outage():
            async with open_transaction() as db:
                expiry = get_utc_now() + LEASE_DURATION
                await db.execute(build_job_update(job).values(lease_expires_at=expiry))


async def record_progress(job: MediaJob, progress: float) -> None:
    if progress - job.progress >= MIN_PROGRESS_CHANGE:
        job.progress = progress
        async with open_transaction() as db:
            await db.execute(build_job_update(job).values(progress=progress))


async def record_failure(job: MediaJob, failure: ProcessingFailure) -> None:
    async with open_transaction() as db:
        for asset in await lock_copies(db, job.file_key):
            if asset.processing_state is ProcessingState.PENDING:
                asset.processing_state = ProcessingState.FAILED
            publish_asset_update(db, asset)
        await db.execute(
            build_job_update(job).values(state=ProcessingState.FAILED, failure=failure)
        )

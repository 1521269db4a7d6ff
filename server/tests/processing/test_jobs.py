import asyncio
import errno
from contextlib import suppress
from datetime import timedelta
from itertools import chain, repeat
from unittest.mock import Mock
from uuid import uuid4

import pytest

from fieldroom.assets.models import Asset
from fieldroom.core.jobs import Queue
from fieldroom.processing import encoding, leases
from fieldroom.processing.leases import MAX_ATTEMPTS, acquire_lease
from fieldroom.processing.models import MediaJob, ProcessingStep
from fieldroom.processing.tasks import (
    STALLED_PROCESSING_AGE,
    delete_jobs_of_purged_files,
    requeue_stalled_processing,
)
from tests.support.factories import select_values
from tests.support.library import copy_asset, purge_asset
from tests.support.processes import wait_until

ANALYSIS_FUNCTION = "fieldroom.processing.tasks.analyse_asset"
ENCODER_FUNCTION = "fieldroom.processing.encoding.run_encoder"


@pytest.fixture
def fetch_status(field, numbered_video_id):
    return lambda: field.get_json(f"/assets/{numbered_video_id}/processing")


@pytest.fixture
def requeue_jobs(advance_clock):
    async def requeue():
        advance_clock(STALLED_PROCESSING_AGE + timedelta(seconds=1))
        await requeue_stalled_processing.run()

    return requeue


@pytest.mark.parametrize(
    ("function_path", "step"), [(ANALYSIS_FUNCTION, "analysis"), (ENCODER_FUNCTION, "transcode")]
)
async def test_job_that_always_crashes_fails_after_the_last_attempt(
    fetch_status, job_queue, requeue_jobs, monkeypatch, function_path, step
):
    crashing_function = Mock(side_effect=MemoryError)
    monkeypatch.setattr(function_path, crashing_function)

    for _ in range(MAX_ATTEMPTS + 1):
        with suppress(MemoryError):
            await job_queue.run_jobs()
        await requeue_jobs()

    status = await fetch_status()
    assert (status["state"], status["step"], status["failure"]) == ("failed", step, "crashed")
    assert crashing_function.call_count == MAX_ATTEMPTS
    assert job_queue.calls == []


@pytest.mark.parametrize("function_path", [ANALYSIS_FUNCTION, ENCODER_FUNCTION])
async def test_retry_completes_a_job_that_failed_on_a_full_disk(
    field, numbered_video_id, fetch_status, job_queue, monkeypatch, function_path
):
    with monkeypatch.context() as patch:
        patch.setattr(function_path, Mock(side_effect=OSError(errno.ENOSPC, "full")))
        await job_queue.run_jobs()
    failed_status = await fetch_status()

    await field.post(f"/assets/{numbered_video_id}/processing/retry")
    await job_queue.run_jobs()

    assert failed_status["failure"] == "storage_full"
    assert (await fetch_status())["state"] == "done"


async def test_lost_analysis_is_requeued(fetch_status, job_queue, requeue_jobs):
    job_queue.calls.clear()

    await requeue_jobs()
    await job_queue.run_jobs()

    assert (await fetch_status())["state"] == "done"


async def test_lost_transcode_is_requeued(fetch_status, job_queue, requeue_jobs):
    await job_queue.run_jobs(Queue.THUMBNAILS)
    job_queue.calls.clear()

    await requeue_jobs()
    await job_queue.run_jobs()

    assert (await fetch_status())["state"] == "done"


async def test_lost_clip_job_is_requeued(
    field, numbered_video_id, request_clip, job_queue, requeue_jobs
):
    clip = (await request_clip(numbered_video_id, inFrame=0, outFrame=3)).json()
    job_queue.calls.clear()

    await requeue_jobs()
    await job_queue.run_jobs()

    assert (await field.get_json(f"/assets/{clip['id']}"))["processingState"] == "done"


async def test_clip_finishes_when_its_worker_crashes_after_writing_the_file(
    field, numbered_video_id, request_clip, job_queue, requeue_jobs, monkeypatch
):
    clip = (await request_clip(numbered_video_id, inFrame=0, outFrame=3)).json()
    with monkeypatch.context() as patch, suppress(MemoryError):
        patch.setattr(encoding, "sync_parent_directories", Mock(side_effect=MemoryError))
        await job_queue.run_jobs(Queue.CLIPS)

    await requeue_jobs()
    await job_queue.run_jobs()

    assert (await field.get_json(f"/assets/{clip['id']}/processing"))["state"] == "done"


async def test_leased_job_is_not_started_twice(fetch_status, job_queue):
    await job_queue.run_jobs(Queue.THUMBNAILS)
    [file_key] = await select_values(Asset.file_key)
    await acquire_lease(file_key, ProcessingStep.TRANSCODE)

    await job_queue.run_jobs()

    assert (await fetch_status())["state"] == "pending"
    assert await select_values(MediaJob.attempt_count) == [1]


@pytest.mark.parametrize("finished_queues", [[], [Queue.THUMBNAILS]])
async def test_copy_of_an_unfinished_video_becomes_playable(
    field, folder, numbered_video_id, job_queue, finished_queues
):
    for queue in finished_queues:
        await job_queue.run_jobs(queue)
    copy_id = await copy_asset(field, numbered_video_id, folder)

    await job_queue.run_jobs()

    copy = await field.get_json(f"/assets/{copy_id}")
    assert (copy["processingState"], copy["frameCount"]) == ("done", 90)
    assert (await field.get(copy["playbackUrl"])).status_code == 200


async def test_job_of_a_purged_file_is_deleted(numbered_video_id, job_queue):
    await job_queue.run_jobs(Queue.THUMBNAILS)
    await purge_asset(numbered_video_id)

    await delete_jobs_of_purged_files.run()

    assert await select_values(MediaJob.file_key) == []


async def test_lease_renewal_continues_after_an_outage(monkeypatch, exit_stack):
    job = await acquire_lease(uuid4(), ProcessingStep.TRANSCODE)
    outcomes = chain([ConnectionError()], repeat(leases.build_job_update(job)))
    monkeypatch.setattr(leases, "build_job_update", Mock(side_effect=outcomes))
    monkeypatch.setattr(leases, "LEASE_RENEWAL_SECONDS", 0.2)

    exit_stack.callback(asyncio.create_task(leases.renew_lease(job)).cancel)

    async def is_lease_renewed():
        return await select_values(MediaJob.lease_expires_at) != [job.lease_expires_at]

    assert await wait_until(is_lease_renewed)

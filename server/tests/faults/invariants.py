"""What must hold once the faults are over."""

import hashlib
from datetime import timedelta

from sqlalchemy import select, update

from fieldroom.activity.models import Action, ActivityLog
from fieldroom.assets.models import Asset, AssetKind
from fieldroom.assets.verification import list_originals, verify_original
from fieldroom.core.clock import get_utc_now
from fieldroom.core.database import open_transaction
from fieldroom.core.limits import MAX_PAGE_SIZE
from fieldroom.processing.leases import LEASE_RENEWAL_SECONDS
from fieldroom.processing.models import MediaJob
from fieldroom.processing.tasks import STALLED_PROCESSING_AGE
from fieldroom.recordings.models import Recording
from fieldroom.streams.models import Stream
from tests.support.factories import select_values
from tests.support.processes import wait_until

# A running job renews its lease more often than this.
LOST_JOB_AGE = timedelta(seconds=LEASE_RENEWAL_SECONDS + 5)


async def backdate_lost_jobs():
    """Skip the rest of STALLED_PROCESSING_AGE. The workers' own scheduler requeues the jobs."""
    now = get_utc_now()
    async with open_transaction() as db:
        await db.execute(
            update(Asset)
            .where(Asset.processing_state == "pending", Asset.updated_at < now - LOST_JOB_AGE)
            .values(updated_at=now - STALLED_PROCESSING_AGE)
        )
        await db.execute(
            update(MediaJob)
            .where(MediaJob.state == "pending", MediaJob.updated_at < now - LOST_JOB_AGE)
            .values(updated_at=now - STALLED_PROCESSING_AGE, lease_expires_at=now)
        )


async def wait_for_background_jobs():
    async def is_recording_rendered():
        await backdate_lost_jobs()
        return set(await select_values(Recording.state)) <= {"done", "failed"}

    async def is_processing_finished():
        await backdate_lost_jobs()
        states = await select_values(Asset.processing_state) + await select_values(MediaJob.state)
        return "pending" not in states

    await wait_until(is_recording_rendered)
    await wait_until(is_processing_finished)


async def assert_all_states_are_final():
    for column in (Asset.upload_state, Asset.processing_state, MediaJob.state, Recording.state):
        assert set(await select_values(column)) == {"done"}, column
    assert await select_values(Stream.state) == ["stopped"]


async def assert_messages_exist_once(workload, client):
    for channel_id, expected_ids in workload.message_ids_by_channel_id.items():
        path = f"/channels/{channel_id}/messages"
        messages = (await client.get_json(path, since=0, limit=MAX_PAGE_SIZE))["items"]
        assert sorted(message["id"] for message in messages) == sorted(expected_ids)
        assert [message["sequence"] for message in messages] == list(range(1, len(messages) + 1))


async def assert_uploads_exist_once(workload):
    photo_ids = select(Asset.id).filter_by(kind=AssetKind.PHOTO)
    logged_ids = select(ActivityLog.target_id).where(
        ActivityLog.action == Action.ASSET_CREATED, ActivityLog.target_id.in_(photo_ids)
    )
    async with open_transaction() as db:
        for statement in (photo_ids, logged_ids):
            actual_ids = sorted(map(str, await db.scalars(statement)))
            assert actual_ids == sorted(workload.hashes_by_asset_id)


async def assert_hashes_match(workload, client):
    for asset_id, expected_hash in workload.hashes_by_asset_id.items():
        response = await client.get(f"/assets/{asset_id}/file")
        assert hashlib.sha256(response.content).hexdigest() == expected_hash
    assert {verify_original(original) for original in await list_originals()} == {"intact"}

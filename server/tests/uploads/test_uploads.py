import asyncio
import errno
import hashlib

import pytest

from fieldroom.assets.models import Asset
from fieldroom.core.clock import get_utc_now
from fieldroom.core.limits import MAX_CHUNK_BYTES
from fieldroom.core.storage import locate_asset_files
from fieldroom.uploads import service
from fieldroom.uploads.tasks import ABANDONED_UPLOAD_AGE, discard_abandoned_uploads
from tests.support.clients import get_problem
from tests.support.factories import select_values, update_rows

CONTENT = b"0123456789"
NOT_STARTED = {"offset": 0, "uploadState": "pending"}


@pytest.fixture
async def asset_id(field, folder):
    return (await field.declare_asset(folder, sizeBytes=len(CONTENT))).json()["id"]


async def test_chunks_join_into_the_original(field, analyst, asset_id):
    await field.send_chunk(asset_id, CONTENT[:4])
    await field.send_chunk(asset_id, CONTENT[4:], offset=4)

    assert (await analyst.get(f"/assets/{asset_id}/file")).content == CONTENT


async def test_partial_upload_reports_its_offset(field, asset_id):
    await field.send_chunk(asset_id, CONTENT[:4])

    assert await field.get_json(f"/assets/{asset_id}/upload") == {
        "offset": 4,
        "uploadState": "uploading",
    }


async def test_partial_upload_cannot_be_downloaded(field, asset_id):
    await field.send_chunk(asset_id, CONTENT[:4])

    assert get_problem(await field.get(f"/assets/{asset_id}/file")) == (409, "upload_incomplete")


async def test_chunk_at_another_offset_conflicts(field, asset_id):
    response = await field.send_chunk(asset_id, CONTENT[4:], offset=4)

    assert get_problem(response) == (409, "upload_offset_mismatch")


async def test_concurrent_duplicates_of_a_chunk_are_stored_once(field, asset_id):
    responses = await asyncio.gather(*(field.send_chunk(asset_id, CONTENT[:4]) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_truncated_chunk_is_refused(field, asset_id):
    response = await field.send_chunk(
        asset_id, CONTENT[:7], sha256=hashlib.sha256(CONTENT).hexdigest()
    )

    assert get_problem(response) == (422, "checksum_mismatch")
    assert await field.get_json(f"/assets/{asset_id}/upload") == NOT_STARTED


async def test_chunk_past_the_declared_size_is_refused(field, asset_id):
    assert get_problem(await field.send_chunk(asset_id, CONTENT + b"!")) == (422, "size_mismatch")


async def test_chunk_over_the_limit_is_refused(field, asset_id):
    response = await field.send_chunk(asset_id, bytes(MAX_CHUNK_BYTES + 1))

    assert get_problem(response) == (413, "body_too_large")


async def test_body_that_is_not_multipart_is_refused(field, asset_id):
    response = await field.post(f"/assets/{asset_id}/upload", content=CONTENT)

    assert get_problem(response) == (422, "validation_failed")


async def test_malformed_multipart_body_is_refused(field, asset_id):
    response = await field.post(
        f"/assets/{asset_id}/upload",
        content=CONTENT,
        headers={"Content-Type": "multipart/form-data; boundary=separator"},
    )

    assert get_problem(response) == (422, "validation_failed")


async def test_other_member_cannot_upload_to_the_asset(admin, asset_id):
    assert get_problem(await admin.send_chunk(asset_id, CONTENT)) == (404, "asset_not_found")


async def test_full_disk_leaves_the_upload_unfinished(field, asset_id, monkeypatch):
    def fail_sync(_path):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(service, "sync_to_disk", fail_sync)

    response = await field.send_chunk(asset_id, CONTENT)

    assert get_problem(response) == (507, "storage_full")
    assert await field.get_json(f"/assets/{asset_id}/upload") == NOT_STARTED


async def test_abandoned_upload_is_discarded_and_restarts(field, asset_id):
    await field.send_chunk(asset_id, CONTENT[:4])
    [file_key] = await select_values(Asset.file_key)
    await update_rows(Asset, updated_at=get_utc_now() - ABANDONED_UPLOAD_AGE)

    await discard_abandoned_uploads.run()

    assert not locate_asset_files(file_key).directory.exists()
    assert await field.get_json(f"/assets/{asset_id}/upload") == NOT_STARTED


async def test_cancelled_upload_frees_its_id(field, private_folder, asset_id):
    await field.send_chunk(asset_id, CONTENT[:4])

    await field.delete(f"/assets/{asset_id}/upload")

    assert (await field.declare_asset(private_folder, id=asset_id)).status_code == 201


async def test_finished_upload_cannot_be_cancelled(field, asset_id):
    await field.send_chunk(asset_id, CONTENT)

    assert get_problem(await field.delete(f"/assets/{asset_id}/upload")) == (409, "upload_finished")

import pytest

from fieldroom.assets.models import AssetKind
from fieldroom.assets.verification import list_originals, verify_original
from tests.support.factories import create_asset
from tests.support.media import encode_image


@pytest.fixture
async def original(field, folder, job_queue):
    await field.upload_file(folder, encode_image())
    await job_queue.run_jobs()
    [original] = await list_originals()
    return original


def test_unchanged_original_is_intact(original):
    assert verify_original(original) == "intact"


def test_deleted_original_is_missing(original):
    original.path.unlink()

    assert verify_original(original) == "missing"


def test_original_with_other_bytes_of_the_same_size_is_altered(original):
    original.path.write_bytes(bytes(original.size_bytes))

    assert verify_original(original) == "altered"


async def test_unfinished_uploads_and_clips_need_no_file(field, folder):
    await field.declare_asset(folder)
    await create_asset(folder, kind=AssetKind.CLIP)

    assert await list_originals() == []

import pytest

from tests.support.factories import create_asset
from tests.support.library import move_asset


@pytest.fixture
async def original_id(folder):
    return str((await create_asset(folder, lat=55.5, lng=-4.25)).id)


async def test_list_shows_only_the_newest_version(field, folder, original_id):
    second_id = await field.upload_file(folder, b"second", versionOf=original_id)
    await field.upload_file(folder, b"third", versionOf=second_id)

    assert await field.list_values("/assets", "versionNumber") == [3]


async def test_original_stays_listed_until_the_version_is_uploaded(
    field, analyst, folder, original_id
):
    await field.declare_asset(folder, versionOf=original_id)

    assert await analyst.list_values("/assets", "id") == [original_id]


async def test_version_inherits_location_and_capture_time(field, folder, original_id):
    original = await field.get_json(f"/assets/{original_id}")

    version = (await field.declare_asset(folder, versionOf=original_id)).json()

    assert (version["lat"], version["capturedAt"]) == (55.5, original["capturedAt"])


async def test_edit_by_another_member_is_listed_beside_the_original(analyst, folder, original_id):
    edit_id = await analyst.upload_file(folder, b"edit", versionOf=original_id)

    assert set(await analyst.list_values("/assets", "id")) == {original_id, edit_id}


async def test_versions_move_together(field, folder, private_folder, original_id):
    version_id = await field.upload_file(folder, b"edit", versionOf=original_id)

    await move_asset(field, version_id, private_folder)

    folder_ids = await field.list_values(f"/assets/{original_id}/versions", "folderId")
    assert folder_ids == [str(private_folder.id)] * 2

import pytest

from fieldroom.core.database import open_transaction
from fieldroom.folders.service import lock_folder_tree
from fieldroom.uploads.service import write_chunk
from tests.support.clients import generate_id
from tests.support.factories import create_asset, create_folder
from tests.support.library import move_asset, purge_asset
from tests.support.locks import start_blocked_request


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


async def test_edits_stay_one_stack_after_their_original_is_purged(analyst, folder, original_id):
    first_id = await analyst.upload_file(folder, b"first", versionOf=original_id)
    second_id = await analyst.upload_file(folder, b"second", versionOf=first_id)

    await purge_asset(original_id)

    assert await analyst.list_values(f"/assets/{second_id}/versions", "id") == [first_id, second_id]


async def test_cancelling_a_deleted_version_leaves_the_original_in_the_trash(
    field, folder, original_id
):
    version_id = (await field.declare_asset(folder, versionOf=original_id)).json()["id"]
    await field.delete(f"/assets/{version_id}")

    await field.delete(f"/assets/{version_id}/upload")

    assert await field.list_values("/trash/assets", "id") == [original_id]


async def test_original_is_listed_again_after_its_version_is_cancelled(field, folder, original_id):
    version_id = await field.upload_file(folder, b"edit", versionOf=original_id)
    await field.delete(f"/folders/{folder.id}")
    await field.delete(f"/assets/{version_id}/upload")

    await field.post(f"/folders/{folder.id}/restore")

    assert await field.list_values("/assets", "id") == [original_id]


@pytest.fixture
async def separate_edit_ids(analyst, folder, original_id):
    """A private edit, and a shared one that the analyst made while the first was in the trash."""
    notes = await create_folder(analyst.member, private=True)
    private_id = await analyst.upload_file(notes, b"private", versionOf=original_id)
    await analyst.delete(f"/assets/{private_id}")
    await analyst.upload_file(folder, b"first", versionOf=original_id)
    shared_id = await analyst.upload_file(folder, b"second", versionOf=original_id)
    await analyst.post(f"/assets/{private_id}/restore")
    return private_id, shared_id


async def test_restored_private_edit_does_not_move_with_a_shared_one(
    field, analyst, separate_edit_ids
):
    private_id, shared_id = separate_edit_ids

    await move_asset(analyst, shared_id, await create_folder(analyst.member))

    assert (await field.get(f"/assets/{private_id}")).status_code == 404


async def test_version_of_a_restored_private_edit_is_private(analyst, folder, separate_edit_ids):
    private_id, _shared_id = separate_edit_ids

    response = await analyst.declare_asset(folder, versionOf=private_id)

    assert response.json()["visibility"] == "private"


async def test_cancelling_a_finished_version_lists_the_original_again(field, folder, original_id):
    version_id = await field.upload_file(folder, b"edit", versionOf=original_id)

    await field.delete(f"/assets/{version_id}/upload")

    assert await field.list_values("/assets", "id") == [original_id]


async def test_version_is_not_copied_while_it_is_cancelled(field, folder, original_id):
    version_id = await field.upload_file(folder, b"edit", versionOf=original_id)
    body = {"id": generate_id(), "folderId": str(folder.id)}

    async with open_transaction() as db:
        await lock_folder_tree(db, folder.org_id)
        copy = await start_blocked_request(field.post(f"/assets/{version_id}/copies", json=body))
        await purge_asset(version_id)

    assert (await copy).status_code == 404


async def test_version_supersedes_an_original_that_moves_during_its_last_chunk(
    field, folder, private_folder, original_id, monkeypatch
):
    async def move_and_write_chunk(*arguments):
        await move_asset(field, original_id, private_folder)
        await write_chunk(*arguments)

    monkeypatch.setattr("fieldroom.uploads.service.write_chunk", move_and_write_chunk)

    version_id = await field.upload_file(folder, b"edit", versionOf=original_id)

    assert await field.list_values("/assets", "id") == [version_id]

from fieldroom.assets.models import Asset
from fieldroom.core.storage import locate_asset_files
from fieldroom.folders.models import Folder
from fieldroom.trash.tasks import TRASH_RETENTION, purge_trash
from tests.support.clients import get_problem
from tests.support.factories import (
    create_asset,
    create_folder,
    create_folder_chain,
    list_logged_actions,
    select_values,
)
from tests.support.library import copy_asset, post_folder


async def test_deleted_asset_moves_from_the_list_to_the_trash(field, folder):
    asset = await create_asset(folder)

    await field.delete(f"/assets/{asset.id}")

    assert await field.list_values("/assets", "id") == []
    assert await field.list_values("/trash/assets", "id") == [str(asset.id)]


async def test_trash_of_another_member_is_not_listed(field, analyst, folder):
    await field.delete(f"/assets/{(await create_asset(folder)).id}")

    assert await analyst.list_values("/trash/assets", "id") == []


async def test_repeated_delete_is_logged_once(field, folder):
    asset = await create_asset(folder)

    await field.delete(f"/assets/{asset.id}")
    repeat = await field.delete(f"/assets/{asset.id}")

    assert repeat.status_code == 204
    assert await list_logged_actions() == ["asset.deleted"]


async def test_restored_asset_is_listed_again(field, folder):
    asset = await create_asset(folder)
    await field.delete(f"/assets/{asset.id}")

    await field.post(f"/assets/{asset.id}/restore")

    assert await field.list_values("/assets", "id") == [str(asset.id)]


async def test_versions_are_deleted_together(field, folder):
    original = await create_asset(folder)
    version_id = await field.upload_file(folder, b"edit", versionOf=str(original.id))

    await field.delete(f"/assets/{version_id}")

    assert (await field.get(f"/assets/{original.id}")).status_code == 404


async def test_restoring_a_folder_leaves_earlier_deletions_in_the_trash(field, folder):
    await create_asset(folder, title="Kept")
    await field.delete(f"/assets/{(await create_asset(folder)).id}")
    await field.delete(f"/folders/{folder.id}")

    await field.post(f"/folders/{folder.id}/restore")

    assert await field.list_values("/assets", "title") == ["Kept"]


async def test_asset_is_not_restored_into_a_deleted_folder(field, folder):
    asset = await create_asset(folder)
    await field.delete(f"/assets/{asset.id}")
    await field.delete(f"/folders/{folder.id}")

    assert get_problem(await field.post(f"/assets/{asset.id}/restore")) == (409, "folder_in_trash")


async def test_asset_of_a_deleted_folder_is_restored_into_another(field, folder, private_folder):
    asset = await create_asset(folder)
    await field.delete(f"/assets/{asset.id}")
    await field.delete(f"/folders/{folder.id}")

    await field.post(f"/assets/{asset.id}/restore", json={"folderId": str(private_folder.id)})

    assert await field.list_values("/assets", "folderId") == [str(private_folder.id)]


async def test_folder_with_a_deleted_parent_is_restored_as_a_bin(field, folder):
    child = await create_folder(field.member, parent=folder)
    await field.delete(f"/folders/{child.id}")
    await field.delete(f"/folders/{folder.id}")

    await field.post(f"/folders/{child.id}/restore")

    assert await field.list_values("/folders", "id") == [str(child.id)]


async def test_folder_that_would_nest_too_deeply_is_restored_as_a_bin(field, folder):
    *_, destination = await create_folder_chain(field.member, 5)
    child = await create_folder(field.member, parent=folder)
    await field.delete(f"/folders/{child.id}")
    await field.patch(f"/folders/{folder.id}", json={"parentId": str(destination.id)})

    response = await field.post(f"/folders/{child.id}/restore")

    assert response.raise_for_status().json()["depth"] == 0


async def test_folder_with_items_of_other_members_cannot_be_deleted(field, analyst, folder):
    await create_asset(folder, owner=analyst.member)

    response = await field.delete(f"/folders/{folder.id}")

    assert get_problem(response) == (403, "folder_has_foreign_items")


async def test_restoring_an_asset_leaves_a_folder_of_the_same_id_in_the_trash(
    field, analyst, folder
):
    await field.delete(f"/folders/{folder.id}")
    await analyst.upload_file(await create_folder(analyst.member), b"data", id=str(folder.id))
    await analyst.delete(f"/assets/{folder.id}")

    await analyst.post(f"/assets/{folder.id}/restore")

    assert await field.list_values("/trash/folders", "id") == [str(folder.id)]


async def test_restoring_a_folder_leaves_an_asset_of_the_same_id_in_the_trash(
    field, analyst, folder
):
    asset = await create_asset(folder)
    await field.delete(f"/assets/{asset.id}")
    await post_folder(analyst, id=str(asset.id))
    await analyst.delete(f"/folders/{asset.id}")

    await analyst.post(f"/folders/{asset.id}/restore")

    assert await field.list_values("/trash/assets", "id") == [str(asset.id)]


async def test_purge_keeps_recent_deletions(field, folder):
    await field.delete(f"/folders/{folder.id}")

    await purge_trash.run()

    assert await field.list_values("/trash/folders", "id") == [str(folder.id)]


async def test_purge_removes_expired_rows_and_files(field, folder, advance_clock):
    await field.upload_file(await create_folder(field.member, parent=folder), b"data")
    [file_key] = await select_values(Asset.file_key)
    await field.delete(f"/folders/{folder.id}")
    advance_clock(TRASH_RETENTION)

    await purge_trash.run()

    assert await select_values(Folder.id) == []
    assert not locate_asset_files(file_key).directory.exists()


async def test_purge_keeps_the_file_of_a_copy(field, folder, advance_clock):
    asset_id = await field.upload_file(folder, b"data")
    await copy_asset(field, asset_id, folder)
    await field.delete(f"/assets/{asset_id}")
    advance_clock(TRASH_RETENTION)

    await purge_trash.run()

    [file_key] = await select_values(Asset.file_key)
    assert locate_asset_files(file_key).original.read_bytes() == b"data"

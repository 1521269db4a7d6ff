"""Items whose folder became private while they were in the trash."""

import pytest

from tests.support.clients import get_problem
from tests.support.factories import create_asset, create_folder


async def make_folder_private(client, folder):
    response = await client.patch(f"/folders/{folder.id}", json={"visibility": "private"})
    response.raise_for_status()


@pytest.fixture
async def asset_id(field, analyst, folder):
    """The analyst's deleted asset in the field member's folder."""
    asset = await create_asset(folder, owner=analyst.member)
    await analyst.delete(f"/assets/{asset.id}")
    await make_folder_private(field, folder)
    return str(asset.id)


@pytest.fixture
async def child_id(field, analyst, folder):
    """The analyst's deleted folder, which holds one asset, in the field member's folder."""
    child = await create_folder(analyst.member, parent=folder)
    await create_asset(child)
    await analyst.delete(f"/folders/{child.id}")
    await make_folder_private(field, folder)
    return str(child.id)


async def test_asset_stays_in_the_trash_of_its_owner(analyst, asset_id):
    assert await analyst.list_values("/trash/assets", "id") == [asset_id]


async def test_owner_cannot_restore_the_asset_into_the_private_folder(analyst, asset_id):
    response = await analyst.post(f"/assets/{asset_id}/restore")

    assert get_problem(response) == (409, "folder_in_trash")


async def test_owner_restores_the_asset_into_another_folder(analyst, asset_id):
    destination = await create_folder(analyst.member)

    await analyst.post(f"/assets/{asset_id}/restore", json={"folderId": str(destination.id)})

    assert await analyst.list_values("/assets", "id") == [asset_id]


async def test_asset_that_an_admin_restores_is_private(admin, asset_id):
    await admin.post(f"/assets/{asset_id}/restore")

    assert await admin.list_values("/assets", "visibility") == ["private"]


async def test_owner_restores_the_folder_as_a_bin(analyst, child_id):
    await analyst.post(f"/folders/{child_id}/restore")

    assert await analyst.list_values("/folders", "id") == [child_id]


async def test_contents_of_a_folder_that_an_admin_restores_are_private(admin, child_id):
    await admin.post(f"/folders/{child_id}/restore")

    assert await admin.list_values("/assets", "visibility") == ["private"]


async def test_asset_of_another_member_in_a_restored_private_folder_is_private(
    field, analyst, admin, folder
):
    child = await create_folder(field.member, parent=folder)
    await create_asset(child, owner=analyst.member)
    await admin.delete(f"/folders/{child.id}")
    await make_folder_private(field, folder)

    await field.post(f"/folders/{child.id}/restore")

    assert await field.list_values("/assets", "visibility") == ["private"]

import pytest

from fieldroom.assets.models import UploadState
from tests.support.clients import get_problem
from tests.support.factories import create_asset, create_folder


@pytest.fixture
async def private_asset(field):
    return await create_asset(await create_folder(field.member, private=True), has_preview=True)


@pytest.mark.parametrize("suffix", ["", "/file", "/thumbnail", "/preview", "/upload", "/versions"])
async def test_private_asset_is_not_found_for_other_members(private_asset, analyst, suffix):
    response = await analyst.get(f"/assets/{private_asset.id}{suffix}")

    assert get_problem(response) == (404, "asset_not_found")


@pytest.mark.parametrize("path", ["/assets", "/folders", "/folder-tree"])
async def test_private_items_are_not_listed_for_other_members(private_asset, analyst, path):
    assert await analyst.list_values(path, "id") == []


async def test_admin_can_browse_to_a_private_asset(private_asset, admin):
    asset_ids = await admin.list_values("/assets", "id", folderId=str(private_asset.folder_id))

    assert asset_ids == [str(private_asset.id)]


async def test_other_organisation_does_not_see_a_shared_asset(field, foreign_admin):
    asset = await create_asset(await create_folder(field.member))

    assert (await foreign_admin.get(f"/assets/{asset.id}")).status_code == 404


async def test_unfinished_upload_is_listed_for_its_owner_only(field, admin):
    await create_asset(await create_folder(field.member), upload_state=UploadState.UPLOADING)

    assert await field.list_values("/assets", "uploadState") == ["uploading"]
    assert await admin.list_values("/assets", "uploadState") == []


async def test_folder_counts_only_finished_uploads(field, folder):
    await create_asset(folder)
    await create_asset(folder, upload_state=UploadState.UPLOADING)

    assert await field.list_values("/folders", "assetCount") == [1]


async def test_cover_is_the_newest_asset_with_a_preview(field):
    folder = await create_folder(field.member)
    await create_asset(folder, has_preview=True)
    expected_cover = await create_asset(folder, has_preview=True)
    await create_asset(folder)

    assert await field.list_values("/folder-tree", "coverAssetId") == [str(expected_cover.id)]

import asyncio

import pytest

from fieldroom.assets.queries import lock_copies
from fieldroom.core.database import open_transaction
from fieldroom.core.limits import MAX_FILE_BYTES
from tests.support.clients import generate_id, get_problem
from tests.support.factories import create_asset, create_folder, list_logged_actions
from tests.support.library import copy_asset, move_asset
from tests.support.locks import start_blocked_request


async def test_two_files_with_one_name_are_two_assets(field, folder):
    first_id = await field.upload_file(folder, b"first", fileName="IMG_1.JPG")
    await field.upload_file(folder, b"second", fileName="IMG_1.JPG")

    assert (await field.get(f"/assets/{first_id}/file")).content == b"first"


async def test_repeated_create_leaves_one_asset_and_one_log_entry(field, folder):
    asset_id = generate_id()

    await field.declare_asset(folder, id=asset_id)
    repeat = await field.declare_asset(folder, id=asset_id)

    assert repeat.status_code == 200
    assert await list_logged_actions() == ["asset.created"]


async def test_file_over_the_limit_is_refused(field, folder):
    response = await field.declare_asset(folder, sizeBytes=MAX_FILE_BYTES + 1)

    assert get_problem(response) == (413, "file_too_large")


@pytest.mark.parametrize("mime", ["application/zip", "image/svg+xml", "text/html"])
async def test_unsupported_type_is_refused(field, folder, mime):
    response = await field.declare_asset(folder, mime=mime)

    assert get_problem(response) == (415, "unsupported_file_type")


@pytest.mark.parametrize(("lat", "lng", "expected"), [(0, 0, (None, None)), (51.5, 0, (51.5, 0))])
async def test_only_the_exact_origin_means_no_location(field, folder, lat, lng, expected):
    asset = (await field.declare_asset(folder, lat=lat, lng=lng)).json()

    assert (asset["lat"], asset["lng"]) == expected


async def test_latitude_without_longitude_is_refused(field, folder):
    assert get_problem(await field.declare_asset(folder, lat=51.5)) == (422, "validation_failed")


async def test_list_is_newest_first(field, folder):
    await create_asset(folder, title="Older")
    await create_asset(folder, title="Newer")

    assert await field.list_values("/assets", "title", folderId=str(folder.id)) == [
        "Newer",
        "Older",
    ]


async def test_rename_keeps_the_location(field, folder):
    asset = await create_asset(folder, lat=1, lng=2)

    updated = (await field.patch(f"/assets/{asset.id}", json={"title": "Pier"})).json()

    assert (updated["title"], updated["lat"]) == ("Pier", 1)


async def test_null_coordinates_remove_the_location(field, folder):
    asset = await create_asset(folder, lat=1, lng=2)

    response = await field.patch(f"/assets/{asset.id}", json={"lat": None, "lng": None})

    assert response.json()["lat"] is None


async def test_other_member_cannot_rename_an_asset(analyst, folder):
    asset = await create_asset(folder)

    response = await analyst.patch(f"/assets/{asset.id}", json={"title": "Pier"})

    assert get_problem(response) == (403, "permission_denied")


async def test_move_to_a_private_folder_hides_the_asset(field, analyst, folder, private_folder):
    asset = await create_asset(folder)

    await move_asset(field, asset.id, private_folder)

    assert await analyst.list_values("/assets", "id") == []


async def test_copy_belongs_to_the_member_who_made_it(analyst, folder):
    asset = await create_asset(folder)

    copy_id = await copy_asset(analyst, asset.id, folder)

    copy = await analyst.get_json(f"/assets/{copy_id}")
    assert copy["ownerId"] == str(analyst.member.user_id)


async def test_copy_takes_the_visibility_of_its_folder(field, analyst, folder, private_folder):
    asset = await create_asset(private_folder)

    copy_id = await copy_asset(field, asset.id, folder)

    assert await analyst.list_values("/assets", "id") == [copy_id]


async def test_later_of_two_concurrent_moves_applies(field, folder, private_folder):
    asset = await create_asset(folder)
    destinations = [await create_folder(field.member), private_folder]

    async with open_transaction() as db:
        await lock_copies(db, asset.file_key)
        moves = [
            await start_blocked_request(move_asset(field, asset.id, destination))
            for destination in destinations
        ]
    await asyncio.gather(*moves)

    assert await field.list_values("/assets", "folderId") == [str(private_folder.id)]

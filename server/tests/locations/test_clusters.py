import pytest

from fieldroom.assets.models import AssetKind, UploadState
from fieldroom.core.clock import get_utc_now
from tests.support.clients import get_problem
from tests.support.factories import create_asset

WORLD = {"west": -180, "south": -90, "east": 180, "north": 90}
SMALL_VIEWPORT = {"west": -4.2, "south": 55, "east": -4, "north": 55.3}


async def test_cluster_has_its_count_bounds_and_newest_cover(field, folder):
    await create_asset(folder, lat=55.1, lng=-4.2, title="Older")
    await create_asset(folder, lat=55.2, lng=-4.1, title="Newer")

    [cluster] = (await field.get_json("/map/clusters", **WORLD))["items"]

    assert (cluster["count"], cluster["cover"]["title"]) == (2, "Newer")
    assert cluster["bounds"] == {"west": -4.2, "south": 55.1, "east": -4.1, "north": 55.2}


async def test_smaller_viewport_splits_a_cluster(field, folder):
    for lat in (55.1, 55.2):
        await create_asset(folder, lat=lat, lng=-4.1)

    assert await field.list_values("/map/clusters", "count", **SMALL_VIEWPORT) == [1, 1]


async def test_assets_outside_the_viewport_are_omitted(field, folder):
    await create_asset(folder, lat=56, lng=-4.1)
    await create_asset(folder, lat=55.1, lng=-3.999)

    assert await field.list_values("/map/clusters", "count", **SMALL_VIEWPORT) == []


async def test_viewport_crosses_the_antimeridian(field, folder):
    for lng in (179, -179, 0):
        await create_asset(folder, lat=-17, lng=lng)

    viewport = WORLD | {"west": 170, "east": -170}
    covers = await field.list_values("/map/clusters", "cover", **viewport)

    assert sorted(cover["lng"] for cover in covers) == [-179, 179]


async def test_bounds_of_a_cluster_list_assets_at_identical_coordinates(field, folder):
    for title in ("Older", "Newer"):
        await create_asset(folder, lat=55.123456789, lng=-4.1, title=title)

    [bounds] = await field.list_values("/map/clusters", "bounds", **WORLD)

    assert await field.list_values("/map/assets", "title", **bounds) == ["Newer", "Older"]


async def test_subnormal_latitude_is_clustered(field, folder):
    await field.upload_file(folder, b"data", lat=5e-324, lng=30)

    assert await field.list_values("/map/clusters", "count", **WORLD) == [1]


async def test_private_asset_is_in_no_count_cover_or_list(analyst, folder, private_folder):
    await create_asset(folder, lat=55, lng=-4, title="Shared")
    await create_asset(private_folder, lat=55, lng=-4, title="Private")

    [cluster] = (await analyst.get_json("/map/clusters", **WORLD))["items"]

    assert (cluster["count"], cluster["cover"]["title"]) == (1, "Shared")
    assert await analyst.list_values("/map/assets", "title", **WORLD) == ["Shared"]


@pytest.mark.parametrize(
    "columns",
    [{"deleted_at": get_utc_now()}, {"is_superseded": True}, {"upload_state": UploadState.PENDING}],
)
async def test_unlisted_asset_is_not_on_the_map(field, folder, columns):
    await create_asset(folder, lat=55, lng=-4, **columns)

    assert await field.list_values("/map/clusters", "count", **WORLD) == []


async def test_kind_filters_the_clusters(field, folder):
    for kind in AssetKind:
        await create_asset(folder, lat=55, lng=-4, kind=kind)

    assert await field.list_values("/map/clusters", "count", kind=["video", "clip"], **WORLD) == [2]


@pytest.mark.parametrize("bounds", [{"south": 10, "north": 0}, {"west": 181}, {"east": "nan"}])
async def test_invalid_viewport_is_refused(field, bounds):
    response = await field.get("/map/clusters", params=WORLD | bounds)

    assert get_problem(response) == (422, "validation_failed")

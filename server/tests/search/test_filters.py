from datetime import datetime

import pytest

from fieldroom.core.pagination import encode_cursor
from tests.support.clients import generate_id
from tests.support.factories import create_asset
from tests.support.tags import create_attribute, set_tag


async def create_tagged_assets(admin, folder, attribute_id, values):
    """Create an untagged asset, and one for each value with that value as its title."""
    await create_asset(folder, title="Untagged")
    for value in values:
        await set_tag(admin, (await create_asset(folder, title=value)).id, attribute_id, value)


async def test_tag_filter_lists_only_matching_assets(admin, folder):
    await create_tagged_assets(admin, folder, await create_attribute(admin), ["High", "Low"])

    assert await admin.list_values("/assets", "title", tag="priority = high") == ["High"]


@pytest.mark.parametrize(
    ("attribute_type", "ascending_values"),
    [
        ("number", ["-2", "9.5", "10"]),
        ("date", ["2026-12-31", "2027-01-02", "2027-10-01"]),
        ("choice", ["Low", "Medium", "High"]),
        ("text", ["apple", "Éclair", "Zinc"]),
    ],
)
@pytest.mark.parametrize("direction", ["", "-"])
async def test_attribute_sort_orders_by_value_with_untagged_assets_last(
    admin, folder, attribute_type, ascending_values, direction
):
    attribute_id = await create_attribute(admin, "Field", attribute_type)
    await create_tagged_assets(
        admin, folder, attribute_id, [ascending_values[index] for index in (1, 2, 0)]
    )

    titles = await admin.list_values("/assets", "title", sort=f"{direction}tag:Field")

    assert titles == [*(reversed(ascending_values) if direction else ascending_values), "Untagged"]


@pytest.mark.parametrize(
    "expected", [["apron", "Turbine"], ["Turbine 9", "Turbine 10"]], ids=["case", "numbers"]
)
async def test_titles_sort_in_natural_order(field, folder, expected):
    for title in reversed(expected):
        await create_asset(folder, title=title)

    assert await field.list_values("/assets", "title", sort="title") == expected


async def test_date_range_is_inclusive_in_the_given_zone(field, folder):
    for local_time in ("08T23:59", "09T00:00", "09T23:59", "10T00:00"):
        await create_asset(
            folder,
            title=local_time,
            captured_at=datetime.fromisoformat(f"2027-01-{local_time}+09:00"),
        )
    day = {"from": "2027-01-09", "to": "2027-01-09", "timeZone": "Asia/Seoul"}

    assert await field.list_values("/search", "title", **day) == ["09T23:59", "09T00:00"]


@pytest.mark.parametrize(
    "params",
    [
        {"tag": "Unknown=1"},
        {"sort": "tag:Unknown"},
        {"sort": "colour"},
        {"from": "yesterday"},
        {"to": "0001-01-01"},
    ],
)
async def test_invalid_filter_is_refused(field, params):
    assert (await field.get("/assets", params=params)).status_code == 422


async def test_choice_sort_accepts_a_cursor_beyond_32_bits(admin):
    await create_attribute(admin)
    cursor = encode_cursor([False, 2**31, "2027-01-01T00:00:00Z", generate_id()])

    assert await admin.list_values("/assets", "id", sort="tag:Priority", cursor=cursor) == []

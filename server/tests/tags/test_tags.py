import asyncio

import pytest

from tests.support.clients import get_problem
from tests.support.factories import create_asset, list_logged_actions
from tests.support.library import copy_asset
from tests.support.tags import create_attribute, set_tag


@pytest.fixture
async def asset(folder):
    return await create_asset(folder)


@pytest.fixture
async def priority(admin):
    return await create_attribute(admin)


async def list_tag_values(client, asset_id):
    return [tag["value"] for tag in (await client.get_json(f"/assets/{asset_id}"))["tags"]]


@pytest.mark.parametrize(
    ("attribute_type", "text", "expected"),
    [
        ("choice", " hIGH ", "High"),
        ("text", "  Blade B ", "Blade B"),
        ("number", "012.50", "12.5"),
        ("number", "12,5", "12.5"),
        ("number", "100", "100"),
        ("number", "-0", "0"),
        ("number", 7, "7"),
        ("date", "2027-01-09", "2027-01-09"),
    ],
)
async def test_value_is_stored_in_canonical_form(admin, asset, attribute_type, text, expected):
    attribute_id = await create_attribute(admin, "Field", attribute_type)

    assert (await set_tag(admin, asset.id, attribute_id, text)).json()["value"] == expected


@pytest.mark.parametrize(
    ("attribute_type", "text"),
    [
        ("choice", "Urgent"),
        ("number", "deep"),
        ("number", "NaN"),
        ("number", "1,234"),
        ("number", "."),
        ("date", "2027-02-30"),
        ("date", "01/02/2027"),
    ],
)
async def test_wrong_value_is_refused_with_the_attribute_and_type(
    admin, asset, attribute_type, text
):
    attribute_id = await create_attribute(admin, "Depth", attribute_type)

    response = await set_tag(admin, asset.id, attribute_id, text)

    assert get_problem(response) == (422, "invalid_tag_value")
    assert f"Depth takes a {attribute_type}" in response.json()["detail"]


async def test_new_value_replaces_the_old_one(field, asset, priority):
    await set_tag(field, asset.id, priority, "Low")

    await set_tag(field, asset.id, priority, "High")

    assert await list_tag_values(field, asset.id) == ["High"]


async def test_repeated_tagging_is_logged_once(field, asset, priority):
    for _ in range(2):
        await set_tag(field, asset.id, priority, "High")

    assert (await list_logged_actions()).count("asset.tagged") == 1


async def test_field_member_cannot_tag_an_asset_of_another_member(field, analyst, folder, priority):
    asset = await create_asset(folder, owner=analyst.member)

    assert get_problem(await set_tag(field, asset.id, priority, "High")) == (
        403,
        "permission_denied",
    )


async def test_attribute_of_another_organisation_is_not_found(field, foreign_admin, asset):
    response = await set_tag(field, asset.id, await create_attribute(foreign_admin), "High")

    assert get_problem(response) == (404, "attribute_not_found")


async def test_concurrent_tags_are_all_searchable(admin, asset):
    words = ["alpha", "bravo", "charlie"]
    attribute_ids = [await create_attribute(admin, word, "text") for word in words]

    await asyncio.gather(
        *(set_tag(admin, asset.id, *pair) for pair in zip(attribute_ids, words, strict=True))
    )

    assert await admin.list_values("/search", "id", q=" ".join(words)) == [str(asset.id)]


async def test_version_inherits_the_tags(field, folder, asset, priority):
    await set_tag(field, asset.id, priority, "High")

    version_id = await field.upload_file(folder, b"edit", versionOf=str(asset.id))

    assert await field.list_values("/assets", "id", tag="Priority=High") == [version_id]


async def test_copy_inherits_the_tags(field, folder, asset, priority):
    await set_tag(field, asset.id, priority, "High")

    copy_id = await copy_asset(field, asset.id, folder)

    assert await list_tag_values(field, copy_id) == ["High"]

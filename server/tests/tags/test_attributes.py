import pytest

from fieldroom.tags import attributes
from tests.support.clients import get_problem
from tests.support.factories import create_asset
from tests.support.tags import create_attribute, post_attribute, set_tag


@pytest.fixture
async def priority(admin, folder):
    """An attribute with two High tags and one Low tag."""
    attribute_id = await create_attribute(admin)
    for value in ("High", "High", "Low"):
        await set_tag(admin, (await create_asset(folder)).id, attribute_id, value)
    return attribute_id


async def test_host_cannot_create_an_attribute(host):
    assert get_problem(await post_attribute(host)) == (403, "permission_denied")


async def test_name_is_unique_ignoring_case(admin, priority):
    assert get_problem(await post_attribute(admin, name="PRIORITY")) == (
        409,
        "attribute_name_in_use",
    )


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "a=b"},
        {"type": "choice"},
        {"type": "choice", "choices": ["Low", "low"]},
        {"choices": ["Low"]},
    ],
)
async def test_invalid_definition_is_refused(admin, fields):
    assert get_problem(await post_attribute(admin, **fields)) == (422, "validation_failed")


async def test_attribute_count_is_limited(admin, priority, monkeypatch):
    monkeypatch.setattr(attributes, "MAX_ATTRIBUTES_PER_ORGANISATION", 1)

    assert get_problem(await post_attribute(admin)) == (422, "too_many_attributes")


async def test_usage_is_counted_per_choice(admin, priority):
    usage = (await admin.get_json("/attribute-usage"))["items"]

    assert {row["choice"]: row["tagCount"] for row in usage} == {"High": 2, "Low": 1}


async def test_renamed_attribute_keeps_its_tags(admin, priority):
    await admin.patch(f"/attributes/{priority}", json={"name": "Urgency"})

    assert len(await admin.list_values("/assets", "id", tag="Urgency=High")) == 2


async def test_removing_a_choice_deletes_only_its_tags(admin, priority):
    await admin.patch(f"/attributes/{priority}", json={"choices": ["Low", "Medium"]})

    assert await admin.list_values("/attribute-usage", "choice") == ["Low"]


async def test_deleting_an_attribute_deletes_its_tags(admin, priority):
    await admin.delete(f"/attributes/{priority}")

    assert await admin.list_values("/assets", "tags") == [[], [], []]
    assert await admin.list_values("/search", "id", q="high") == []

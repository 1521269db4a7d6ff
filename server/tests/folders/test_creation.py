import asyncio

import pytest

from tests.support.clients import generate_id, get_problem
from tests.support.factories import create_folder, create_folder_chain, list_logged_actions


def build_body(**fields):
    return {"id": generate_id(), "name": "Ridge", "visibility": "shared"} | fields


async def test_shared_bin_is_listed_for_other_members(field, analyst):
    await field.post("/folders", json=build_body(name="  Ridge "))

    assert await analyst.list_values("/folders", "name") == ["Ridge"]


async def test_concurrent_repeats_create_one_folder_and_one_log_entry(field):
    body = build_body()

    responses = await asyncio.gather(*(field.post("/folders", json=body) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 200, 201]
    assert await list_logged_actions() == ["folder.created"]


async def test_id_of_another_member_conflicts(field, analyst):
    body = build_body()
    await field.post("/folders", json=body)

    assert get_problem(await analyst.post("/folders", json=body)) == (409, "id_in_use")


@pytest.mark.parametrize("name", ["", "   ", "x" * 81, "a\0b"])
async def test_invalid_name_is_refused(field, name):
    response = await field.post("/folders", json=build_body(name=name))

    assert get_problem(response) == (422, "validation_failed")


async def test_sixth_level_is_accepted(field):
    *_, parent = await create_folder_chain(field.member, 5)

    response = await field.post("/folders", json=build_body(parentId=str(parent.id)))

    assert response.json()["depth"] == 5


async def test_seventh_level_is_refused(field):
    *_, parent = await create_folder_chain(field.member, 6)

    response = await field.post("/folders", json=build_body(parentId=str(parent.id)))

    assert get_problem(response) == (422, "folder_depth_exceeded")


async def test_child_of_a_private_folder_is_private(field):
    parent = await create_folder(field.member, private=True)

    response = await field.post("/folders", json=build_body(parentId=str(parent.id)))

    assert response.json()["visibility"] == "private"

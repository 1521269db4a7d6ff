import asyncio

import pytest

from tests.support.clients import generate_id, get_problem
from tests.support.factories import create_folder, create_folder_chain, list_logged_actions
from tests.support.library import post_folder


async def test_shared_bin_is_listed_for_other_members(field, analyst):
    await post_folder(field, name="  Ridge ")

    assert await analyst.list_values("/folders", "name") == ["Ridge"]


async def test_concurrent_repeats_create_one_folder_and_one_log_entry(field):
    folder_id = generate_id()

    responses = await asyncio.gather(*(post_folder(field, id=folder_id) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 200, 201]
    assert await list_logged_actions() == ["folder.created"]


async def test_id_of_another_member_conflicts(field, analyst):
    folder_id = generate_id()
    await post_folder(field, id=folder_id)

    assert get_problem(await post_folder(analyst, id=folder_id)) == (409, "id_in_use")


@pytest.mark.parametrize("name", ["", "   ", "x" * 81, "a\0b"])
async def test_invalid_name_is_refused(field, name):
    response = await post_folder(field, name=name)

    assert get_problem(response) == (422, "validation_failed")


async def test_sixth_level_is_accepted(field):
    *_, parent = await create_folder_chain(field.member, 5)

    response = await post_folder(field, parentId=str(parent.id))

    assert response.json()["depth"] == 5


async def test_seventh_level_is_refused(field):
    *_, parent = await create_folder_chain(field.member, 6)

    response = await post_folder(field, parentId=str(parent.id))

    assert get_problem(response) == (422, "folder_depth_exceeded")


async def test_child_of_a_private_folder_is_private(field):
    parent = await create_folder(field.member, private=True)

    response = await post_folder(field, parentId=str(parent.id))

    assert response.json()["visibility"] == "private"

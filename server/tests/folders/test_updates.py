import asyncio

from tests.support.clients import get_problem
from tests.support.factories import create_asset, create_folder, create_folder_chain


def update_folder(client, folder, **fields):
    return client.patch(f"/folders/{folder.id}", json=fields)


async def test_owner_renames_a_folder(field):
    await update_folder(field, await create_folder(field.member), name="Yard")

    assert await field.list_values("/folders", "name") == ["Yard"]


async def test_other_member_cannot_rename_a_folder(field, analyst):
    response = await update_folder(analyst, await create_folder(field.member), name="Yard")

    assert get_problem(response) == (403, "permission_denied")


async def test_move_updates_the_depth_of_descendants(field):
    _bin, child, grandchild = await create_folder_chain(field.member, 3)

    await update_folder(field, child, parentId=None)

    assert (await field.get_json(f"/folders/{grandchild.id}"))["depth"] == 1


async def test_move_into_a_descendant_is_refused(field):
    parent, child = await create_folder_chain(field.member, 2)

    response = await update_folder(field, parent, parentId=str(child.id))

    assert get_problem(response) == (422, "folder_cycle")


async def test_move_checks_the_depth_of_the_deepest_descendant(field):
    *_, destination = await create_folder_chain(field.member, 5)
    folder, _child = await create_folder_chain(field.member, 2)

    response = await update_folder(field, folder, parentId=str(destination.id))

    assert get_problem(response) == (422, "folder_depth_exceeded")


async def test_move_under_a_private_folder_hides_the_subtree(field, analyst):
    destination = await create_folder(field.member, private=True)
    folder, child = await create_folder_chain(field.member, 2)
    await create_asset(child)

    await update_folder(field, folder, parentId=str(destination.id))

    assert await analyst.list_values("/assets", "id") == []


async def test_move_out_of_a_private_folder_shares_nothing(field):
    folder = await create_folder(
        field.member, parent=await create_folder(field.member, private=True)
    )

    response = await update_folder(field, folder, parentId=None)

    assert response.json()["visibility"] == "private"


async def test_sharing_a_folder_reveals_its_assets(field, analyst):
    folder = await create_folder(field.member, private=True)
    await create_asset(folder, title="Culvert")

    await update_folder(field, folder, visibility="shared")

    assert await analyst.list_values("/assets", "title") == ["Culvert"]


async def test_child_of_a_private_folder_cannot_be_shared(field):
    child = await create_folder(
        field.member, parent=await create_folder(field.member, private=True)
    )

    response = await update_folder(field, child, visibility="shared")

    assert get_problem(response) == (422, "parent_is_private")


async def test_folder_with_items_of_other_members_cannot_become_private(field, analyst):
    folder = await create_folder(field.member)
    await create_asset(folder, owner=analyst.member)

    response = await update_folder(field, folder, visibility="private")

    assert get_problem(response) == (403, "folder_has_foreign_items")


async def test_private_child_of_another_member_stays_hidden_from_the_parent_owner(
    field, analyst, admin
):
    parent = await create_folder(field.member)
    await create_asset(await create_folder(analyst.member, parent=parent, private=True))

    (await update_folder(admin, parent, visibility="private")).raise_for_status()
    (await update_folder(field, parent, visibility="shared")).raise_for_status()

    assert await field.list_values("/assets", "id") == []


async def test_assets_created_while_a_folder_becomes_private_are_private(field):
    folder = await create_folder(field.member)
    requests = [field.declare_asset(folder) for _ in range(8)]
    requests.insert(4, update_folder(field, folder, visibility="private"))

    await asyncio.gather(*requests)

    assert await field.list_values("/assets", "visibility") == ["private"] * 8

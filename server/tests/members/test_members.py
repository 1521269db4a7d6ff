import asyncio

from fieldroom.organisations.models import Member
from fieldroom.organisations.permissions import Role
from fieldroom.realtime.schemas import CloseCode
from tests.support.clients import get_problem
from tests.support.factories import create_asset, select_values
from tests.support.members import change_role, remove_member
from tests.support.rooms import post_session


async def test_new_role_applies_to_the_next_request(admin, field):
    await change_role(admin, field, "host")

    assert (await post_session(field)).status_code == 201


async def test_last_admin_cannot_be_demoted(admin):
    assert get_problem(await change_role(admin, admin, "host")) == (409, "last_admin")


async def test_last_admin_cannot_be_removed(admin):
    assert get_problem(await remove_member(admin, admin)) == (409, "last_admin")


async def test_admins_who_demote_each_other_leave_one_admin(admin, create_client):
    other = await create_client(Role.ADMIN)

    await asyncio.gather(change_role(admin, other, "field"), change_role(other, admin, "field"))

    assert sorted(await select_values(Member.role)) == ["admin", "field"]


async def test_removed_member_is_refused(admin, field):
    await remove_member(admin, field)

    assert get_problem(await field.get("/assets")) == (403, "not_a_member")


async def test_removal_closes_the_socket(admin, field, open_socket):
    socket = await open_socket(field)

    await remove_member(admin, field)

    assert await socket.wait_for_close_code() == CloseCode.FORBIDDEN


async def test_content_of_a_removed_member_stays(admin, field, folder):
    await create_asset(folder)

    await remove_member(admin, field)

    assert await admin.list_values("/assets", "ownerName") == ["Field"]

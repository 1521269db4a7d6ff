from fieldroom.organisations.permissions import Permission
from tests.support.clients import generate_id, get_problem


async def test_field_member_has_no_extra_permissions(field):
    assert await field.list_values("/orgs", "permissions") == [[]]


async def test_admin_has_every_permission(admin):
    assert await admin.list_values("/orgs", "permissions") == [list(Permission)]


async def test_member_of_another_organisation_is_refused(foreign_admin, organisation):
    response = await foreign_admin.get("/members", headers={"X-Org-Id": str(organisation.id)})

    assert get_problem(response) == (403, "not_a_member")


async def test_member_list_holds_only_the_organisation(field, analyst, foreign_admin):
    assert await field.list_values("/members", "displayName") == ["Analyst", "Field"]


async def test_invited_user_who_has_signed_in_joins_at_once(admin, foreign_admin):
    email = foreign_admin.member.user.verified_email

    await admin.post("/invitations", json={"id": generate_id(), "email": email, "role": "host"})

    assert await foreign_admin.list_values("/orgs", "role") == ["host", "admin"]

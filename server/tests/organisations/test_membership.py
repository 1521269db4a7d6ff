from fieldroom.organisations.permissions import Permission


async def test_field_member_has_no_extra_permissions(field):
    assert await field.list_values("/orgs", "permissions") == [[]]


async def test_admin_has_every_permission(admin):
    assert await admin.list_values("/orgs", "permissions") == [list(Permission)]


async def test_member_list_holds_only_the_organisation(field, analyst, foreign_admin):
    assert await field.list_values("/members", "displayName") == ["Analyst", "Field"]

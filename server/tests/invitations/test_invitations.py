from httpx2 import URL
from sqlalchemy import select

from fieldroom.core.database import open_transaction
from fieldroom.organisations.models import Organisation
from tests.support.clients import get_problem
from tests.support.locks import start_blocked_request
from tests.support.members import post_invitation


async def test_link_redirects_to_the_prefilled_add_server_screen(admin, anonymous, api_url):
    link = (await post_invitation(admin)).json()["link"]

    app_url = URL((await anonymous.get(link)).headers["Location"])

    assert (app_url.scheme, app_url.host) == ("fieldroom", "add-server")
    assert dict(app_url.params) == {"address": api_url, "label": "Northfield Energy"}


async def test_invitation_is_not_mailed_without_an_smtp_server(admin):
    assert (await post_invitation(admin)).json()["isMailed"] is False


async def test_second_invitation_of_one_address_conflicts(admin):
    await post_invitation(admin, "ada@example.com")

    assert get_problem(await post_invitation(admin, " ADA@example.com ")) == (
        409,
        "already_invited",
    )


async def test_concurrent_invitations_of_one_address_conflict(admin):
    async with open_transaction() as db:
        await db.execute(select(Organisation).with_for_update())
        requests = [await start_blocked_request(post_invitation(admin)) for _ in range(2)]

    assert [(await request).status_code for request in requests] == [201, 409]


async def test_invitation_of_a_member_conflicts(admin, field):
    response = await post_invitation(admin, field.member.user.verified_email)

    assert get_problem(response) == (409, "already_a_member")


async def test_revoked_invitation_is_no_longer_listed(admin):
    invitation = (await post_invitation(admin)).json()

    await admin.delete(f"/invitations/{invitation['id']}")

    assert await admin.list_values("/invitations", "id") == []


async def test_invited_user_who_has_signed_in_joins_at_once(admin, foreign_admin):
    await post_invitation(admin, foreign_admin.member.user.verified_email, "host")

    assert await foreign_admin.list_values("/orgs", "role") == ["host", "admin"]

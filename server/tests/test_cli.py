import pytest

from fieldroom.invitations.models import Invitation
from tests.support.factories import select_values
from tests.support.processes import run_module


@pytest.mark.parametrize("secret_key", ["", "changeme", "a" * 64])
def test_serve_refuses_a_weak_secret_key(secret_key):
    result = run_module("fieldroom", "serve", FIELDROOM_SECRET_KEY=secret_key)

    assert result.returncode == 1
    assert result.stderr.startswith("FIELDROOM_SECRET_KEY:")


async def test_create_org_invites_the_first_admin():
    run_module("fieldroom", "create-org", "Harbour Rescue", "--admin-email", "Ada@Example.com")

    [invitation] = await select_values(Invitation)
    assert (invitation.email, invitation.role) == ("ada@example.com", "admin")

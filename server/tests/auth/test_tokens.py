from datetime import timedelta

import pytest

from fieldroom.auth.tokens import REUSE_GRACE_PERIOD, AccessToken
from tests.support.clients import get_problem


def refresh_tokens(client, refresh_token=None):
    return client.post(
        "/auth/token", json={"refreshToken": refresh_token or client.tokens.refresh_token}
    )


def get_me(client, token):
    return client.get("/me", headers={"Authorization": f"Bearer {token}"})


@pytest.fixture
async def rotated_tokens(field):
    """The successor of the field member's tokens, already used once."""
    tokens = (await refresh_tokens(field)).json()
    (await get_me(field, tokens["accessToken"])).raise_for_status()
    return tokens


async def test_request_without_a_token_is_unauthorized(anonymous):
    assert get_problem(await anonymous.get("/me")) == (401, "unauthorized")


async def test_expired_access_token_is_unauthorized(field, advance_clock):
    advance_clock(AccessToken.lifetime)

    assert get_problem(await field.get("/me")) == (401, "invalid_token")


async def test_refresh_token_is_not_an_access_token(field):
    assert get_problem(await get_me(field, field.tokens.refresh_token)) == (401, "invalid_token")


async def test_refresh_rotates_the_refresh_token(field, rotated_tokens):
    assert rotated_tokens["refreshToken"] != field.tokens.refresh_token


async def test_repeated_refresh_succeeds_within_the_grace_period(field, rotated_tokens):
    assert (await refresh_tokens(field)).status_code == 200


async def test_refresh_whose_response_was_lost_can_be_repeated_hours_later(field, advance_clock):
    await refresh_tokens(field)
    advance_clock(timedelta(hours=8))

    assert (await refresh_tokens(field)).status_code == 200


async def test_reuse_after_the_grace_period_revokes_the_family(
    field, rotated_tokens, advance_clock
):
    advance_clock(REUSE_GRACE_PERIOD)

    await refresh_tokens(field)

    response = await refresh_tokens(field, rotated_tokens["refreshToken"])
    assert get_problem(response) == (401, "invalid_token")


async def test_sign_out_revokes_the_access_token(field):
    await field.post("/auth/revoke", json={"refreshToken": field.tokens.refresh_token})

    assert get_problem(await field.get("/me")) == (401, "invalid_token")

import secrets

import pytest
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from httpx2 import URL

from fieldroom.auth import router
from fieldroom.auth.oidc import get_oidc_client
from fieldroom.core.settings import get_settings
from tests.support.clients import get_problem
from tests.support.members import post_invitation

VERIFIER = secrets.token_urlsafe(32)
START_PARAMS = {
    "redirectUri": "fieldroom://sign-in-callback",
    "codeChallenge": create_s256_code_challenge(VERIFIER),
}
CLAIMS = {"sub": "ada", "name": "Ada", "email": "Ada@Example.com", "email_verified": True}


@pytest.fixture
def authorize(anonymous, identity_provider):
    async def fetch_app_redirect_params(claims=CLAIMS, nonce=None):
        start = await anonymous.get("/auth/sso/start", params=START_PARAMS)
        params = URL(start.json()["url"]).params
        identity_provider.set_identity(nonce or params["nonce"], claims)
        callback = await anonymous.get(
            "/auth/sso/callback", params={"state": params["state"], "code": "code"}
        )
        return URL(callback.headers["Location"]).params

    return fetch_app_redirect_params


@pytest.fixture
def redeem_code(anonymous):
    return lambda code, verifier=VERIFIER: anonymous.post(
        "/auth/token", json={"code": code, "codeVerifier": verifier}
    )


@pytest.fixture
async def list_roles_after_sign_in(admin, anonymous, authorize, redeem_code):
    """Invite ada@example.com as an analyst, and return a function that signs in with claims."""
    await post_invitation(admin, "ADA@example.com", "analyst")

    async def list_roles(claims):
        tokens = (await redeem_code((await authorize(claims))["code"])).json()
        response = await anonymous.get(
            "/orgs", headers={"Authorization": f"Bearer {tokens['accessToken']}"}
        )
        return [organisation["role"] for organisation in response.json()["items"]]

    return list_roles


async def test_invitation_binds_to_a_verified_email_ignoring_case(list_roles_after_sign_in):
    assert await list_roles_after_sign_in(CLAIMS) == ["analyst"]


async def test_uninvited_user_has_no_organisation(list_roles_after_sign_in):
    assert await list_roles_after_sign_in(CLAIMS | {"email": "eve@example.com"}) == []


@pytest.mark.parametrize(
    ("verification_claim", "trust_emails", "expected_roles"),
    [({}, False, []), ({}, True, ["analyst"]), ({"email_verified": False}, True, [])],
)
async def test_unverified_email_binds_only_for_a_trusted_provider_without_the_claim(
    list_roles_after_sign_in, monkeypatch, verification_claim, trust_emails, expected_roles
):
    monkeypatch.setattr(get_settings(), "oidc_trust_emails", trust_emails)
    claims = {"sub": "ada", "email": "ada@example.com", **verification_claim}

    assert await list_roles_after_sign_in(claims) == expected_roles


async def test_subject_identifies_the_user_when_the_email_changes(authorize, redeem_code):
    first = await redeem_code((await authorize())["code"])
    second = await redeem_code((await authorize(CLAIMS | {"email": "new@example.com"}))["code"])

    assert first.json()["userId"] == second.json()["userId"]


async def test_invitation_binds_to_the_latest_holder_of_an_address(admin, authorize):
    await authorize(CLAIMS | {"sub": "former", "name": "Former holder"})
    await authorize(CLAIMS | {"sub": "latest", "name": "Latest holder"})

    await post_invitation(admin, CLAIMS["email"])

    assert await admin.list_values("/members", "displayName") == ["Admin", "Latest holder"]


async def test_code_works_once(authorize, redeem_code):
    code = (await authorize())["code"]
    await redeem_code(code)

    assert get_problem(await redeem_code(code)) == (401, "invalid_code")


async def test_code_requires_the_matching_verifier(authorize, redeem_code):
    response = await redeem_code((await authorize())["code"], secrets.token_urlsafe(32))

    assert get_problem(response) == (401, "invalid_code")


async def test_id_token_with_another_nonce_yields_no_code(authorize):
    assert dict(await authorize(nonce="replayed")) == {"error": "sign_in_failed"}


async def test_html_token_response_fails_the_sign_in(authorize, identity_provider, monkeypatch):
    monkeypatch.setattr(identity_provider, "html_paths", ["/token"])

    assert dict(await authorize()) == {"error": "sign_in_failed"}


async def test_html_discovery_document_is_an_outage(anonymous, identity_provider, monkeypatch):
    monkeypatch.setattr(identity_provider, "html_paths", ["/.well-known/openid-configuration"])
    get_oidc_client.cache_clear()

    response = await anonymous.get("/auth/sso/start", params=START_PARAMS)

    assert get_problem(response) == (503, "identity_provider_unreachable")


async def test_unknown_state_is_refused(anonymous):
    response = await anonymous.get("/auth/sso/callback", params={"state": "x", "code": "y"})

    assert get_problem(response) == (401, "sign_in_expired")


async def test_unlisted_redirect_uri_is_refused(anonymous):
    response = await anonymous.get(
        "/auth/sso/start", params=START_PARAMS | {"redirectUri": "other://app"}
    )

    assert get_problem(response) == (422, "redirect_uri_not_allowed")


async def test_sign_in_is_rate_limited(anonymous, monkeypatch):
    monkeypatch.setattr(router, "MAX_REQUESTS_PER_MINUTE", 0)

    response = await anonymous.get("/auth/sso/start", params=START_PARAMS)

    assert get_problem(response) == (429, "rate_limited")

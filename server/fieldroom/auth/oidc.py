"""The client of the organisation's OpenID Connect provider."""

from dataclasses import dataclass
from functools import cache
from json import JSONDecodeError

from authlib.common.errors import AuthlibBaseError
from authlib.integrations.starlette_client import OAuth, StarletteOAuth2App
from httpx2 import HTTPError
from joserfc.errors import JoseError
from pydantic import BaseModel

from fieldroom.core.errors import UnavailableError
from fieldroom.core.settings import get_settings

CALLBACK_PATH = "/auth/sso/callback"


class IdentityError(Exception):
    """The provider did not confirm an identity."""


class AuthorizationRequest(BaseModel):
    url: str
    state: str
    nonce: str
    code_verifier: str


@dataclass(frozen=True)
class Identity:
    issuer: str
    subject: str
    display_name: str
    verified_email: str | None


@cache
def get_oidc_client() -> StarletteOAuth2App:
    settings = get_settings()
    return OAuth().register(
        "provider",
        client_id=settings.oidc_client_id,
        client_secret=settings.oidc_client_secret.get_secret_value(),
        server_metadata_url=f"{settings.oidc_issuer.rstrip('/')}/.well-known/openid-configuration",
        client_kwargs={"scope": "openid email profile", "code_challenge_method": "S256"},
    )


async def create_authorization_request() -> AuthorizationRequest:
    callback_url = get_settings().build_public_url(CALLBACK_PATH)
    try:
        # Without `prompt`, the provider's cookie would sign the previous user of a phone back in.
        request = await get_oidc_client().create_authorization_url(callback_url, prompt="login")
    except (HTTPError, JSONDecodeError) as error:
        detail = "The OIDC provider's discovery document is unreachable or not JSON."
        raise UnavailableError("identity_provider_unreachable", detail) from error
    return AuthorizationRequest.model_validate(request)


async def fetch_identity(request: AuthorizationRequest, code: str) -> Identity:
    settings = get_settings()
    client = get_oidc_client()
    try:
        token = await client.fetch_access_token(
            settings.build_public_url(CALLBACK_PATH), code=code, code_verifier=request.code_verifier
        )
        id_claims = await client.parse_id_token(token, nonce=request.nonce)
        profile = id_claims if "email" in id_claims else await client.userinfo(token=token)
    except (AuthlibBaseError, JoseError, HTTPError, JSONDecodeError) as error:
        raise IdentityError(repr(error)) from error
    if profile["sub"] != id_claims["sub"]:
        raise IdentityError("The userinfo subject differs from the ID token subject.")

    email = profile.get("email")
    # Some providers send the claim as a string.
    is_verified = profile.get("email_verified", settings.oidc_trust_emails) in (True, "true")
    return Identity(
        issuer=id_claims["iss"],
        subject=id_claims["sub"],
        display_name=profile.get("name") or email or id_claims["sub"],
        verified_email=email.lower() if email and is_verified else None,
    )

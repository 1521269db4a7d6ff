"""The sign-in flow. The app and the provider each have their own PKCE exchange with the server."""

import secrets
from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

import structlog
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from pydantic import BaseModel
from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import URL

from fieldroom.auth import oidc
from fieldroom.auth.models import User
from fieldroom.auth.schemas import CodeGrant, TokenPair
from fieldroom.auth.tokens import create_token_family
from fieldroom.core.errors import InvalidInputError, UnauthorizedError
from fieldroom.core.redis import build_redis_key, get_redis
from fieldroom.core.settings import get_settings
from fieldroom.invitations.service import accept_invitations

SIGN_IN_LIFETIME = timedelta(minutes=15)
ONE_TIME_CODE_LIFETIME = timedelta(minutes=2)

logger = structlog.get_logger()


class PendingSignIn(BaseModel):
    authorization: oidc.AuthorizationRequest
    app_redirect_uri: str
    app_code_challenge: str


class OneTimeCode(BaseModel):
    user_id: UUID
    app_code_challenge: str


async def start_sign_in(redirect_uri: str, code_challenge: str) -> str:
    """Return the URL of the provider's sign-in page."""
    if redirect_uri not in get_settings().app_redirect_uris:
        detail = "redirectUri is not listed in FIELDROOM_APP_REDIRECT_URIS."
        raise InvalidInputError("redirect_uri_not_allowed", detail)
    authorization = await oidc.create_authorization_request()
    pending = PendingSignIn(
        authorization=authorization,
        app_redirect_uri=redirect_uri,
        app_code_challenge=code_challenge,
    )
    key = build_redis_key("sign-in", authorization.state)
    await get_redis().set(key, pending.model_dump_json(), ex=SIGN_IN_LIFETIME)
    return authorization.url


async def complete_sign_in(db: AsyncSession, state: str, provider_code: str | None) -> URL:
    """Return the app's redirect URI with either a one-time `code` or an `error`."""
    stored = await get_redis().getdel(build_redis_key("sign-in", state))
    if stored is None:
        raise UnauthorizedError("sign_in_expired", "state is unknown or expired; sign in again.")
    pending = PendingSignIn.model_validate_json(stored)
    app_url = URL(pending.app_redirect_uri)
    if provider_code is None:
        return app_url.include_query_params(error="sign_in_denied")
    try:
        identity = await oidc.fetch_identity(pending.authorization, provider_code)
    except oidc.IdentityError as error:
        logger.warning("sign_in_failed", reason=str(error))
        return app_url.include_query_params(error="sign_in_failed")

    user = await upsert_user(db, identity)
    await accept_invitations(db, user)
    code = secrets.token_urlsafe(32)
    grant = OneTimeCode(user_id=user.id, app_code_challenge=pending.app_code_challenge)
    key = build_redis_key("code", code)
    await get_redis().set(key, grant.model_dump_json(), ex=ONE_TIME_CODE_LIFETIME)
    return app_url.include_query_params(code=code)


async def upsert_user(db: AsyncSession, identity: oidc.Identity) -> User:
    if identity.verified_email is not None:
        # A provider can reassign an address. Its invitations must not bind to the former holder.
        await db.execute(
            update(User)
            .filter_by(verified_email=identity.verified_email)
            .values(verified_email=None)
        )
    users = await db.scalars(
        insert(User)
        .values(asdict(identity))
        .on_conflict_do_update(index_elements=[User.issuer, User.subject], set_=asdict(identity))
        .returning(User)
    )
    return users.one()


async def redeem_code(db: AsyncSession, request: CodeGrant) -> TokenPair:
    stored = await get_redis().getdel(build_redis_key("code", request.code))
    if stored is None:
        raise UnauthorizedError("invalid_code", "code is unknown, expired or already used.")
    grant = OneTimeCode.model_validate_json(stored)
    if create_s256_code_challenge(request.code_verifier) != grant.app_code_challenge:
        raise UnauthorizedError("invalid_code", "codeVerifier does not match codeChallenge.")
    return await create_token_family(db, grant.user_id)

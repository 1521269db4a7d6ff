"""Issues, rotates and revokes access and refresh tokens."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.auth.models import TokenFamily
from fieldroom.auth.schemas import TokenPair
from fieldroom.core.clock import get_utc_now
from fieldroom.core.errors import UnauthorizedError
from fieldroom.core.tokens import SignedToken

REUSE_GRACE_PERIOD = timedelta(seconds=60)


class FamilyToken(SignedToken):
    family_id: UUID
    generation: int


class AccessToken(FamilyToken):
    audience = "access"
    lifetime = timedelta(hours=1)


class RefreshToken(FamilyToken):
    audience = "refresh"
    lifetime = timedelta(days=90)


class RevokedTokenError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_token", "The token family was revoked.")


def build_token_pair(family: TokenFamily) -> TokenPair:
    return TokenPair(
        access_token=AccessToken(family_id=family.id, generation=family.generation).encode(),
        refresh_token=RefreshToken(family_id=family.id, generation=family.generation).encode(),
        expires_in=int(AccessToken.lifetime.total_seconds()),
        user_id=family.user_id,
    )


async def create_token_family(db: AsyncSession, user_id: UUID) -> TokenPair:
    family = TokenFamily(user_id=user_id)
    db.add(family)
    await db.flush()
    return build_token_pair(family)


async def authenticate_user(db: AsyncSession, access_token: str) -> UUID:
    """Return the id of the token's user. This may commit, so it precedes the caller's writes."""
    claims = AccessToken.decode(access_token)
    family = await db.get(TokenFamily, claims.family_id)
    if family is None:
        raise RevokedTokenError
    if family.confirmed_at is None:
        await db.execute(
            update(TokenFamily)
            .filter_by(id=family.id, generation=claims.generation)
            .values(confirmed_at=get_utc_now())
        )
        await db.commit()
    return family.user_id


def is_repeated_refresh(family: TokenFamily, claims: RefreshToken) -> bool:
    """Tell a retry after a lost response from the reuse of a stolen token.

    The grace period starts when the new tokens are first used, not when they are issued: a phone
    that loses the response together with its signal retries hours later.
    """
    is_in_grace_period = (
        family.confirmed_at is None or get_utc_now() < family.confirmed_at + REUSE_GRACE_PERIOD
    )
    return claims.generation == family.generation - 1 and is_in_grace_period


async def rotate_tokens(db: AsyncSession, refresh_token: str) -> TokenPair:
    claims = RefreshToken.decode(refresh_token)
    family = await db.get(TokenFamily, claims.family_id, with_for_update=True)
    if family is None:
        raise RevokedTokenError
    if claims.generation == family.generation:
        family.generation += 1
        family.rotated_at = get_utc_now()
        family.confirmed_at = None
    elif not is_repeated_refresh(family, claims):
        await db.delete(family)
        # The error would otherwise roll the revocation back.
        await db.commit()
        raise RevokedTokenError
    return build_token_pair(family)


async def revoke_token_family(db: AsyncSession, refresh_token: str) -> None:
    claims = RefreshToken.decode(refresh_token)
    await db.execute(delete(TokenFamily).filter_by(id=claims.family_id))

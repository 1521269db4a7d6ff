from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request
from fastapi.responses import RedirectResponse

from fieldroom.auth import sso, tokens
from fieldroom.auth.schemas import CodeGrant, PkceValue, RefreshGrant, SsoStart, TokenPair
from fieldroom.core.database import Database
from fieldroom.core.rate_limit import enforce_rate_limit

MAX_REQUESTS_PER_MINUTE = 1200


async def limit_requests_per_address(request: Request) -> None:
    address = request.client.host if request.client else "unknown"
    await enforce_rate_limit(f"auth:{address}", MAX_REQUESTS_PER_MINUTE)


router = APIRouter(
    prefix="/auth", tags=["auth"], dependencies=[Depends(limit_requests_per_address)]
)


@router.get("/sso/start")
async def start_sso(
    redirect_uri: Annotated[str, Query(alias="redirectUri")],
    code_challenge: Annotated[PkceValue, Query(alias="codeChallenge", description="S256")],
) -> SsoStart:
    return SsoStart(url=await sso.start_sign_in(redirect_uri, code_challenge))


@router.get("/sso/callback", status_code=303, response_class=RedirectResponse)
async def complete_sso(db: Database, state: str, code: str | None = None) -> str:
    """The redirect URI to register with the identity provider."""
    return str(await sso.complete_sign_in(db, state, code))


@router.post("/token")
async def create_token(db: Database, body: CodeGrant | RefreshGrant) -> TokenPair:
    if isinstance(body, CodeGrant):
        return await sso.redeem_code(db, body)
    return await tokens.rotate_tokens(db, body.refresh_token)


@router.post("/revoke", status_code=204)
async def revoke_token(db: Database, body: RefreshGrant) -> None:
    await tokens.revoke_token_family(db, body.refresh_token)

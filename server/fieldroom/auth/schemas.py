from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from fieldroom.core.schemas import ApiModel

# RFC 7636, section 4.1.
PkceValue = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9._~-]{43,128}$")]


class SsoStart(ApiModel):
    url: str


class CodeGrant(ApiModel):
    code: Annotated[str, StringConstraints(max_length=128)]
    code_verifier: PkceValue


class RefreshGrant(ApiModel):
    refresh_token: str


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str
    expires_in: int
    user_id: UUID

"""Signed URLs for players, which drop headers and cannot refresh an access token."""

from datetime import timedelta
from typing import Annotated, ClassVar
from uuid import UUID

from fastapi import Depends

from fieldroom.core.database import Database
from fieldroom.core.settings import get_settings
from fieldroom.core.tokens import SignedToken
from fieldroom.organisations.dependencies import load_member
from fieldroom.organisations.models import Member


class PlaybackToken(SignedToken):
    """Names one member and one resource. Each request still checks that the member may see it."""

    audience = "playback"
    lifetime = timedelta(hours=12)
    route_prefix: ClassVar[str] = "/playback"

    org_id: UUID
    user_id: UUID
    resource_id: UUID

    @classmethod
    def build_url(cls, member: Member, resource_id: UUID, file_name: str) -> str:
        """Return the URL `<route_prefix>/<token>/<file_name>`. Relative URLs inherit the token."""
        token = cls(org_id=member.org_id, user_id=member.user_id, resource_id=resource_id)
        return get_settings().build_public_url(f"{cls.route_prefix}/{token.encode()}/{file_name}")


async def decode_path_token(token: str) -> PlaybackToken:
    return PlaybackToken.decode(token)


PlaybackClaims = Annotated[PlaybackToken, Depends(decode_path_token)]


async def get_playback_member(db: Database, claims: PlaybackClaims) -> Member:
    return await load_member(db, claims.org_id, claims.user_id)


PlaybackMember = Annotated[Member, Depends(get_playback_member)]

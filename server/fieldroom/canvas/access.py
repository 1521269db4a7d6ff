from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.auth.dependencies import BearerToken
from fieldroom.core.database import Database
from fieldroom.core.events import Audience
from fieldroom.core.tokens import SignedToken
from fieldroom.organisations.dependencies import load_member
from fieldroom.organisations.models import Member
from fieldroom.sessions.models import Session
from fieldroom.sessions.queries import get_visible_session


class CanvasToken(SignedToken):
    """The web view's credential: one member's access to one canvas, and to nothing else."""

    audience = "canvas"
    lifetime = timedelta(hours=1)

    org_id: UUID
    user_id: UUID
    session_id: UUID


@dataclass(frozen=True)
class Canvas:
    """The canvas of `session`, as opened by `member`."""

    member: Member
    session: Session

    @property
    def audience(self) -> Audience:
        return Audience(org_id=self.session.org_id, topic=f"canvas:{self.session.id}")


async def open_canvas(db: AsyncSession, token: str) -> Canvas:
    claims = CanvasToken.decode(token)
    member = await load_member(db, claims.org_id, claims.user_id)
    return Canvas(member, await get_visible_session(db, member, claims.session_id))


async def get_current_canvas(db: Database, bearer: BearerToken) -> Canvas:
    return await open_canvas(db, bearer.credentials)


CurrentCanvas = Annotated[Canvas, Depends(get_current_canvas)]

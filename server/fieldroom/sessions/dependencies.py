from typing import Annotated
from uuid import UUID

from fastapi import Depends

from fieldroom.core.database import Database
from fieldroom.organisations.dependencies import CurrentMember
from fieldroom.organisations.permissions import Permission
from fieldroom.sessions.models import Session
from fieldroom.sessions.queries import get_visible_session, lock_session


async def get_path_session(db: Database, member: CurrentMember, session_id: UUID) -> Session:
    return await get_visible_session(db, member, session_id)


async def lock_session_as_host(db: Database, member: CurrentMember, session_id: UUID) -> Session:
    session = await lock_session(db, member, session_id)
    member.require_permission(Permission.HOST_SESSIONS)
    return session


VisibleSession = Annotated[Session, Depends(get_path_session)]
HostedSession = Annotated[Session, Depends(lock_session_as_host)]

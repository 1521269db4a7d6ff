from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import APIKeyHeader
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.auth.dependencies import CurrentUserId
from fieldroom.core.database import Database
from fieldroom.core.errors import ForbiddenError, InvalidInputError
from fieldroom.organisations.models import Member

# Declared as a security scheme, so generated clients set it once instead of on every call.
org_id_header = APIKeyHeader(name="X-Org-Id", scheme_name="OrganisationId", auto_error=False)


async def parse_org_id(header: Annotated[str | None, Depends(org_id_header)]) -> UUID:
    try:
        return UUID(header or "")
    except ValueError as error:
        raise InvalidInputError("validation_failed", "X-Org-Id must be a UUID.") from error


CurrentOrgId = Annotated[UUID, Depends(parse_org_id)]


async def load_member(db: AsyncSession, org_id: UUID, user_id: UUID) -> Member:
    member = await db.get(Member, (org_id, user_id))
    if member is None:
        raise ForbiddenError("not_a_member", f"The user is not a member of organisation {org_id}.")
    return member


async def get_current_member(db: Database, user_id: CurrentUserId, org_id: CurrentOrgId) -> Member:
    return await load_member(db, org_id, user_id)


CurrentMember = Annotated[Member, Depends(get_current_member)]

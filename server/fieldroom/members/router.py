from uuid import UUID

from fastapi import APIRouter

from fieldroom.core.database import Database
from fieldroom.members import service
from fieldroom.members.schemas import RoleUpdate
from fieldroom.organisations.dependencies import CurrentMember
from fieldroom.organisations.schemas import MemberRead

router = APIRouter(prefix="/members/{user_id}", tags=["members"])


@router.patch("")
async def update_member(
    db: Database, member: CurrentMember, user_id: UUID, body: RoleUpdate
) -> MemberRead:
    return MemberRead.model_validate(await service.change_role(db, member, user_id, body.role))


@router.delete("", status_code=204)
async def remove_member(db: Database, member: CurrentMember, user_id: UUID) -> None:
    await service.remove_member(db, member, user_id)

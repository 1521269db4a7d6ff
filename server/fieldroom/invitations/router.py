from fastapi import APIRouter, Response

from fieldroom.core.database import Database
from fieldroom.invitations import service
from fieldroom.invitations.models import Invitation
from fieldroom.invitations.schemas import InvitationCreate, InvitationRead
from fieldroom.organisations.dependencies import CurrentMember
from fieldroom.organisations.idempotency import find_created_row
from fieldroom.organisations.permissions import Permission

router = APIRouter(prefix="/invitations", tags=["invitations"])


@router.post("", status_code=201)
async def create_invitation(
    db: Database, member: CurrentMember, body: InvitationCreate, response: Response
) -> InvitationRead:
    member.require_permission(Permission.MANAGE_MEMBERS)
    existing = await find_created_row(db, member, Invitation, body.id, response)
    return InvitationRead.model_validate(
        existing or await service.create_invitation(db, member, body)
    )

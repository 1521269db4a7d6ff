from urllib.parse import quote, urlencode
from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import RedirectResponse

from fieldroom.core.database import Database
from fieldroom.core.pagination import Page, Paging, fetch_page
from fieldroom.core.schemas import Name
from fieldroom.core.settings import get_settings
from fieldroom.invitations import service
from fieldroom.invitations.models import Invitation
from fieldroom.invitations.schemas import InvitationCreate, InvitationRead
from fieldroom.organisations.dependencies import CurrentMember
from fieldroom.organisations.idempotency import find_created_row
from fieldroom.organisations.permissions import Permission

ADD_SERVER_URL = "fieldroom://add-server"

router = APIRouter(tags=["invitations"])


@router.get("/join", status_code=303, response_class=RedirectResponse)
async def open_invitation(label: Name) -> str:
    """Open the app's Add server screen with this server's address."""
    query = {"address": get_settings().build_public_url(""), "label": label}
    return f"{ADD_SERVER_URL}?{urlencode(query, quote_via=quote)}"


@router.get("/invitations")
async def list_invitations(
    db: Database, member: CurrentMember, paging: Paging
) -> Page[InvitationRead]:
    """List the invitations that have not been accepted."""
    member.require_permission(Permission.MANAGE_MEMBERS)
    statement = service.select_pending_invitations(member.org_id)
    return await fetch_page(
        db,
        statement,
        paging,
        keys=[Invitation.email, Invitation.id],
        serialize=InvitationRead.model_validate,
    )


@router.delete("/invitations/{invitation_id}", status_code=204)
async def revoke_invitation(db: Database, member: CurrentMember, invitation_id: UUID) -> None:
    member.require_permission(Permission.MANAGE_MEMBERS)
    await service.revoke_invitation(db, member, invitation_id)


@router.post("/invitations", status_code=201)
async def create_invitation(
    db: Database, member: CurrentMember, body: InvitationCreate, response: Response
) -> InvitationRead:
    member.require_permission(Permission.MANAGE_MEMBERS)
    existing = await find_created_row(db, member, Invitation, body.id, response)
    return InvitationRead.model_validate(
        existing or await service.create_invitation(db, member, body)
    )

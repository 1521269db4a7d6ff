from fastapi import APIRouter
from sqlalchemy import select

from fieldroom.auth.dependencies import CurrentUserId
from fieldroom.auth.models import User
from fieldroom.core.database import Database
from fieldroom.core.pagination import Page, Paging, fetch_page
from fieldroom.locations.schemas import LocationSharingUpdate
from fieldroom.locations.service import set_location_sharing
from fieldroom.organisations.dependencies import CurrentMember
from fieldroom.organisations.models import Member, Organisation
from fieldroom.organisations.permissions import ROLE_PERMISSIONS
from fieldroom.organisations.schemas import MemberRead, OrganisationRead

router = APIRouter(tags=["organisations"])


@router.get("/orgs")
async def list_organisations(db: Database, user_id: CurrentUserId) -> Page[OrganisationRead]:
    rows = await db.execute(
        select(Organisation.id, Organisation.name, Member.role)
        .join(Member)
        .where(Member.user_id == user_id)
        .order_by(Organisation.name)
    )
    return Page(
        items=[
            OrganisationRead(id=org_id, name=name, role=role, permissions=ROLE_PERMISSIONS[role])
            for org_id, name, role in rows
        ]
    )


@router.get("/me")
async def get_me(member: CurrentMember) -> MemberRead:
    return MemberRead.model_validate(member)


@router.patch("/me")
async def update_me(db: Database, member: CurrentMember, body: LocationSharingUpdate) -> MemberRead:
    await set_location_sharing(db, member, is_enabled=body.share_location)
    return MemberRead.model_validate(member)


@router.get("/members")
async def list_members(db: Database, member: CurrentMember, paging: Paging) -> Page[MemberRead]:
    return await fetch_page(
        db,
        select(Member).join(User).where(Member.org_id == member.org_id),
        paging,
        keys=[User.display_name, User.id],
        serialize=MemberRead.model_validate,
    )

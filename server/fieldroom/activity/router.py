from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import Select, exists, select

from fieldroom.activity.models import Action, ActivityLog
from fieldroom.activity.schemas import ActivityRead
from fieldroom.assets.models import Asset
from fieldroom.core.database import Database
from fieldroom.core.pagination import Page, Paging, fetch_page
from fieldroom.folders.models import Folder
from fieldroom.folders.visibility import is_visible_to
from fieldroom.organisations.dependencies import CurrentMember
from fieldroom.organisations.models import Member
from fieldroom.organisations.permissions import Permission

router = APIRouter(tags=["activity"])


def select_readable_entries(member: Member) -> Select[ActivityLog]:
    statement = select(ActivityLog).filter_by(org_id=member.org_id)
    if member.has_permission(Permission.READ_ALL_ACTIVITY):
        return statement
    # The member's own entry can name an item that has since become private to someone else.
    for model in (Asset, Folder):
        is_hidden = ~is_visible_to(model, member, include_deleted=True)
        statement = statement.where(~exists().where(model.id == ActivityLog.target_id, is_hidden))
    return statement.where(ActivityLog.user_id == member.user_id)


@router.get("/activity")
async def list_activity(
    db: Database,
    member: CurrentMember,
    paging: Paging,
    user_id: Annotated[UUID | None, Query(alias="userId")] = None,
    action: Annotated[list[Action] | None, Query()] = None,
    target_id: Annotated[UUID | None, Query(alias="targetId")] = None,
) -> Page[ActivityRead]:
    """List entries, newest first. Only an admin reads those of other members."""
    if user_id not in (None, member.user_id):
        member.require_permission(Permission.READ_ALL_ACTIVITY)
    statement = select_readable_entries(member)
    if user_id is not None:
        statement = statement.where(ActivityLog.user_id == user_id)
    if action:
        statement = statement.where(ActivityLog.action.in_(action))
    if target_id is not None:
        statement = statement.where(ActivityLog.target_id == target_id)
    return await fetch_page(
        db,
        statement,
        paging,
        keys=[ActivityLog.at, ActivityLog.id],
        descending=True,
        serialize=ActivityRead.model_validate,
    )

from uuid import UUID

from fastapi import APIRouter, Response

from fieldroom.core.database import Database
from fieldroom.core.pagination import Page
from fieldroom.organisations.dependencies import CurrentMember
from fieldroom.organisations.idempotency import find_created_row
from fieldroom.organisations.permissions import Permission
from fieldroom.tags import attributes, service
from fieldroom.tags.models import Attribute
from fieldroom.tags.schemas import (
    AttributeCreate,
    AttributeRead,
    AttributeUpdate,
    AttributeUsage,
    TagRead,
    TagUpdate,
)

router = APIRouter(tags=["tags"])


@router.get("/attributes")
async def list_attributes(db: Database, member: CurrentMember) -> Page[AttributeRead]:
    """List every attribute, oldest first, in one page."""
    rows = await attributes.list_attributes(db, member.org_id)
    return Page(items=[AttributeRead.model_validate(row) for row in rows])


@router.get("/attribute-usage")
async def list_attribute_usage(db: Database, member: CurrentMember) -> Page[AttributeUsage]:
    member.require_permission(Permission.MANAGE_ATTRIBUTES)
    return Page(items=await attributes.count_usage(db, member.org_id))


@router.post("/attributes", status_code=201)
async def create_attribute(
    db: Database, member: CurrentMember, body: AttributeCreate, response: Response
) -> AttributeRead:
    member.require_permission(Permission.MANAGE_ATTRIBUTES)
    existing = await find_created_row(db, member, Attribute, body.id, response)
    return AttributeRead.model_validate(
        existing or await attributes.create_attribute(db, member, body)
    )


@router.patch("/attributes/{attribute_id}")
async def update_attribute(
    db: Database, member: CurrentMember, attribute_id: UUID, body: AttributeUpdate
) -> AttributeRead:
    member.require_permission(Permission.MANAGE_ATTRIBUTES)
    return AttributeRead.model_validate(
        await attributes.update_attribute(db, member, attribute_id, body)
    )


@router.delete("/attributes/{attribute_id}", status_code=204)
async def delete_attribute(db: Database, member: CurrentMember, attribute_id: UUID) -> None:
    member.require_permission(Permission.MANAGE_ATTRIBUTES)
    await attributes.delete_attribute(db, member, attribute_id)


@router.put("/assets/{asset_id}/tags/{attribute_id}")
async def set_tag(
    db: Database, member: CurrentMember, asset_id: UUID, attribute_id: UUID, body: TagUpdate
) -> TagRead:
    return TagRead.model_validate(
        await service.set_tag(db, member, asset_id, attribute_id, body.value)
    )


@router.delete("/assets/{asset_id}/tags/{attribute_id}", status_code=204)
async def delete_tag(
    db: Database, member: CurrentMember, asset_id: UUID, attribute_id: UUID
) -> None:
    await service.delete_tag(db, member, asset_id, attribute_id)

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, case, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.activity.models import Action
from fieldroom.activity.service import record_activity
from fieldroom.core.database import acquire_lock
from fieldroom.core.errors import ConflictError, InvalidInputError, NotFoundError
from fieldroom.core.events import Audience, publish_after_commit
from fieldroom.core.limits import MAX_ATTRIBUTES_PER_ORGANISATION
from fieldroom.organisations.models import Member
from fieldroom.search.indexing import reindex_tags
from fieldroom.tags.models import Attribute, AttributeType, Tag
from fieldroom.tags.schemas import (
    AttributeCreate,
    AttributeUpdate,
    AttributeUpdated,
    AttributeUsage,
)


async def lock_attributes(db: AsyncSession, org_id: UUID, *, shared: bool = False) -> None:
    """Tagging takes the `shared` lock, so no tag is written for a choice that is being removed."""
    await acquire_lock(db, f"attributes:{org_id}", shared=shared)


async def list_attributes(db: AsyncSession, *org_ids: UUID) -> Sequence[Attribute]:
    attributes = await db.scalars(
        select(Attribute).where(Attribute.org_id.in_(org_ids)).order_by(Attribute.created_at)
    )
    return attributes.all()


async def get_attribute(db: AsyncSession, member: Member, attribute_id: UUID) -> Attribute:
    attribute = await db.scalar(select(Attribute).filter_by(id=attribute_id, org_id=member.org_id))
    if attribute is None:
        raise NotFoundError("attribute", attribute_id)
    return attribute


async def count_usage(db: AsyncSession, org_id: UUID) -> list[AttributeUsage]:
    choice = case((Attribute.type == AttributeType.CHOICE, Tag.value)).label("choice")
    rows = await db.execute(
        select(Tag.attribute_id, choice, func.count().label("tag_count"))
        .join(Attribute)
        .where(Attribute.org_id == org_id)
        .group_by(Tag.attribute_id, "choice")
    )
    return [AttributeUsage.model_validate(row) for row in rows]


async def create_attribute(db: AsyncSession, member: Member, request: AttributeCreate) -> Attribute:
    await lock_attributes(db, member.org_id)
    attribute = Attribute(**request.model_dump(), org_id=member.org_id, owner_id=member.user_id)
    await validate_attribute(db, attribute)
    db.add(attribute)
    record_activity(db, member, Action.ATTRIBUTE_CREATED, attribute.id, attribute.name)
    publish_attribute_update(db, attribute)
    return attribute


async def update_attribute(
    db: AsyncSession, member: Member, attribute_id: UUID, request: AttributeUpdate
) -> Attribute:
    await lock_attributes(db, member.org_id)
    attribute = await get_attribute(db, member, attribute_id)
    if request.name is not None:
        attribute.name = request.name
    if request.choices is not None:
        removed_choices = set(attribute.choices) - set(request.choices)
        await delete_tags(db, attribute, Tag.value.in_(removed_choices))
        attribute.choices = request.choices
    await validate_attribute(db, attribute)
    publish_attribute_update(db, attribute)
    return attribute


async def delete_attribute(db: AsyncSession, member: Member, attribute_id: UUID) -> None:
    await lock_attributes(db, member.org_id)
    attribute = await get_attribute(db, member, attribute_id)
    await delete_tags(db, attribute)
    await db.delete(attribute)
    record_activity(db, member, Action.ATTRIBUTE_DELETED, attribute.id, attribute.name)
    publish_attribute_update(db, attribute)


async def validate_attribute(db: AsyncSession, attribute: Attribute) -> None:
    if bool(attribute.choices) != (attribute.type is AttributeType.CHOICE):
        detail = "choices is required for type choice and must be empty for other types."
        raise InvalidInputError("validation_failed", detail)
    others = [
        other for other in await list_attributes(db, attribute.org_id) if other is not attribute
    ]
    if any(other.has_name(attribute.name) for other in others):
        raise ConflictError("attribute_name_in_use", f"An attribute is named {attribute.name!r}.")
    if len(others) >= MAX_ATTRIBUTES_PER_ORGANISATION:
        detail = f"An organisation has at most {MAX_ATTRIBUTES_PER_ORGANISATION} attributes."
        raise InvalidInputError("too_many_attributes", detail)


async def delete_tags(
    db: AsyncSession, attribute: Attribute, *conditions: ColumnElement[bool]
) -> None:
    statement = (
        delete(Tag).where(Tag.attribute_id == attribute.id, *conditions).returning(Tag.asset_id)
    )
    await reindex_tags(db, await db.scalars(statement))


def publish_attribute_update(db: AsyncSession, attribute: Attribute) -> None:
    publish_after_commit(
        db, AttributeUpdated(attribute_id=attribute.id), Audience(org_id=attribute.org_id)
    )

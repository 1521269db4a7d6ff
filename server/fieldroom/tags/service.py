from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.activity.models import Action
from fieldroom.activity.service import record_activity
from fieldroom.assets.models import Asset
from fieldroom.assets.queries import get_visible_asset
from fieldroom.assets.service import publish_asset_update
from fieldroom.core.database import acquire_lock
from fieldroom.organisations.models import Member
from fieldroom.organisations.permissions import Permission
from fieldroom.search.indexing import reindex_tags
from fieldroom.search.tokens import build_sort_key, extract_label_tokens
from fieldroom.tags.attributes import get_attribute, lock_attributes
from fieldroom.tags.models import Tag
from fieldroom.tags.values import build_tag_token, parse_tag_value


async def lock_taggable_asset(db: AsyncSession, member: Member, asset_id: UUID) -> Asset:
    await lock_attributes(db, member.org_id, shared=True)
    # Two concurrent changes would each rebuild the search vector without the other's tag.
    await acquire_lock(db, f"tags:{asset_id}")
    asset = await get_visible_asset(db, member, asset_id)
    if asset.owner_id != member.user_id:
        member.require_permission(Permission.TAG_VISIBLE_ASSETS)
    return asset


async def set_tag(
    db: AsyncSession, member: Member, asset_id: UUID, attribute_id: UUID, text: str
) -> Tag:
    asset = await lock_taggable_asset(db, member, asset_id)
    attribute = await get_attribute(db, member, attribute_id)
    value = parse_tag_value(attribute, text)
    tag = await db.get(Tag, (asset_id, attribute_id)) or Tag(
        asset_id=asset_id, attribute_id=attribute_id
    )
    if tag.value == value:
        return tag
    tag.value = value
    tag.sort_text = build_sort_key(value)
    tag.tokens = [build_tag_token(attribute, value), *extract_label_tokens(value)]
    db.add(tag)
    await reindex_tags(db, [asset.id])
    record_activity(
        db, member, Action.ASSET_TAGGED, asset.id, asset.title, f"{attribute.name}: {value}"
    )
    publish_asset_update(db, asset)
    return tag


async def delete_tag(db: AsyncSession, member: Member, asset_id: UUID, attribute_id: UUID) -> None:
    asset = await lock_taggable_asset(db, member, asset_id)
    attribute = await get_attribute(db, member, attribute_id)
    tag = await db.get(Tag, (asset_id, attribute_id))
    if tag is None:
        return
    await db.delete(tag)
    await reindex_tags(db, [asset.id])
    record_activity(db, member, Action.ASSET_UNTAGGED, asset.id, asset.title, attribute.name)
    publish_asset_update(db, asset)

from uuid import UUID

from sqlalchemy import inspect, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.activity.models import Action
from fieldroom.activity.service import record_activity
from fieldroom.assets.kinds import get_asset_kind
from fieldroom.assets.models import Asset
from fieldroom.assets.queries import get_uploaded_asset, get_visible_asset
from fieldroom.assets.schemas import AssetCopy, AssetCreate, AssetUpdate, AssetUpdated
from fieldroom.assets.versions import add_to_version_stack, is_in_version_stack
from fieldroom.core.clock import get_utc_now
from fieldroom.core.errors import TooLargeError
from fieldroom.core.events import publish_after_commit
from fieldroom.core.limits import GIB, MAX_FILE_BYTES
from fieldroom.folders.queries import get_visible_folder
from fieldroom.folders.service import lock_folder_tree
from fieldroom.folders.visibility import build_item_audience
from fieldroom.organisations.models import Member
from fieldroom.search.indexing import build_folder_vector, reindex_tags

COLUMNS_RESET_IN_COPY = {
    "created_at",
    "updated_at",
    "version_of",
    "version_number",
    "is_superseded",
}


def publish_asset_update(db: AsyncSession, asset: Asset) -> None:
    publish_after_commit(db, AssetUpdated(asset_id=asset.id), build_item_audience(asset))


async def insert_asset(db: AsyncSession, member: Member, asset: Asset) -> Asset:
    """Store `asset` as the member's own, with the visibility of the folder `asset.folder_id`."""
    await lock_folder_tree(db, member.org_id, shared=True)
    folder = await get_visible_folder(db, member, asset.folder_id)
    asset.org_id = member.org_id
    asset.owner = member.user
    asset.private_owner_id = folder.private_owner_id
    asset.folder_vector = await build_folder_vector(db, folder)
    # An assigned collection counts as loaded, so reading it after the flush needs no query.
    asset.tags = list(asset.tags)
    db.add(asset)
    await db.flush()
    if asset.tags:
        await reindex_tags(db, [asset.id])
    record_activity(db, member, Action.ASSET_CREATED, asset.id, asset.title)
    publish_asset_update(db, asset)
    return asset


def inherit_metadata(asset: Asset, source: Asset) -> None:
    """Give a derived asset the tags, capture time and location of `source`."""
    asset.tags = [tag.build_copy() for tag in source.tags]
    asset.captured_at = source.captured_at
    asset.is_capture_time_estimated = False
    asset.lat, asset.lng = source.lat, source.lng
    asset.location_source = source.location_source


async def create_asset(db: AsyncSession, member: Member, request: AssetCreate) -> Asset:
    if request.size_bytes > MAX_FILE_BYTES:
        raise TooLargeError("file_too_large", f"sizeBytes exceeds {MAX_FILE_BYTES // GIB} GiB.")
    asset = Asset(
        **request.model_dump(by_alias=False, exclude={"captured_at"}),
        owner_id=member.user_id,
        kind=get_asset_kind(request.mime),
        captured_at=request.captured_at or get_utc_now(),
        is_capture_time_estimated=request.captured_at is None,
    )
    if request.version_of is not None:
        await lock_folder_tree(db, member.org_id)
        source = await get_visible_asset(db, member, request.version_of)
        inherit_metadata(asset, source)
        await add_to_version_stack(db, asset, source)
    return await insert_asset(db, member, asset)


async def copy_asset(
    db: AsyncSession, member: Member, source_id: UUID, request: AssetCopy
) -> Asset:
    # Otherwise a cancelled upload could delete the file before the copy refers to it.
    await lock_folder_tree(db, member.org_id, shared=True)
    source = await get_uploaded_asset(db, member, source_id)
    column_names = set(inspect(Asset).column_attrs.keys()) - COLUMNS_RESET_IN_COPY
    await db.refresh(source, inspect(source).unloaded)
    copy = Asset(**{name: getattr(source, name) for name in column_names})
    copy.tags = [tag.build_copy() for tag in source.tags]
    copy.id = request.id
    copy.folder_id = request.folder_id
    return await insert_asset(db, member, copy)


async def update_asset(
    db: AsyncSession, member: Member, asset_id: UUID, request: AssetUpdate
) -> Asset:
    # A move finds the versions by their current folder, so it excludes other moves.
    await lock_folder_tree(db, member.org_id, shared=request.folder_id is None)
    asset = await get_visible_asset(db, member, asset_id)
    member.require_ownership(asset)
    publish_asset_update(db, asset)
    if request.title is not None:
        asset.title = request.title
    if "lat" in request.model_fields_set:
        asset.lat, asset.lng = request.lat, request.lng
        asset.location_source = request.location_source
    if request.folder_id is not None and request.folder_id != asset.folder_id:
        await move_asset(db, member, asset, request.folder_id)
    return asset


async def move_asset(db: AsyncSession, member: Member, asset: Asset, folder_id: UUID) -> None:
    folder = await get_visible_folder(db, member, folder_id)
    await db.execute(
        update(Asset)
        .where(is_in_version_stack(asset))
        .values(
            folder_id=folder.id,
            private_owner_id=folder.private_owner_id,
            folder_vector=await build_folder_vector(db, folder),
        )
    )
    record_activity(db, member, Action.ASSET_MOVED, asset.id, asset.title)
    publish_asset_update(db, asset)

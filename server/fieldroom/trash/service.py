from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.activity.models import Action
from fieldroom.activity.service import record_activity
from fieldroom.assets.models import Asset
from fieldroom.assets.queries import get_visible_asset
from fieldroom.assets.service import move_asset, publish_asset_update
from fieldroom.assets.versions import is_in_version_stack
from fieldroom.core.clock import get_utc_now
from fieldroom.core.errors import ConflictError
from fieldroom.core.limits import MAX_FOLDER_DEPTH
from fieldroom.core.pagination import Page, PageRequest, fetch_page
from fieldroom.core.schemas import ApiModel
from fieldroom.folders.models import Folder, LibraryItem
from fieldroom.folders.queries import (
    build_subtree_conditions,
    find_visible_folder,
    get_visible_folder,
    is_in_subtree_of,
)
from fieldroom.folders.service import (
    lock_folder_tree,
    move_folder,
    publish_folder_update,
    require_subtree_ownership,
)
from fieldroom.folders.visibility import is_visible_to
from fieldroom.organisations.models import Member
from fieldroom.organisations.permissions import Permission

SchemaT = TypeVar("SchemaT", bound=ApiModel)


class FolderInTrashError(ConflictError):
    def __init__(self, item: LibraryItem) -> None:
        detail = f"The folder that contains {item.id} is in the trash or no longer visible."
        super().__init__("folder_in_trash", detail)


async def list_restorable(
    db: AsyncSession,
    member: Member,
    paging: PageRequest,
    model: type[LibraryItem],
    schema: type[SchemaT],
) -> Page[SchemaT]:
    """List the items that `member` may restore, the most recently deleted first."""
    statement = select(model).where(
        is_visible_to(model, member, include_deleted=True),
        model.deleted_at.is_not(None),
        model.deletion_root_id == model.id,
    )
    if not member.has_permission(Permission.MANAGE_ALL_CONTENT):
        statement = statement.where(model.owner_id == member.user_id)
    return await fetch_page(
        db,
        statement,
        paging,
        keys=[model.deleted_at, model.id],
        descending=True,
        serialize=schema.model_validate,
    )


async def mark_deleted(
    db: AsyncSession, model: type[LibraryItem], condition: ColumnElement[bool], root_id: UUID
) -> None:
    await db.execute(
        update(model)
        .where(condition, model.deleted_at.is_(None))
        .values(deleted_at=get_utc_now(), deletion_root_id=root_id)
    )


async def mark_restored(
    db: AsyncSession,
    model: type[LibraryItem],
    condition: ColumnElement[bool],
    private_owner_id: UUID | None,
) -> None:
    """Restore the matching rows. Shared ones become private to `private_owner_id`, if it is set."""
    if private_owner_id is not None:
        await db.execute(
            update(model)
            .where(condition, model.private_owner_id.is_(None))
            .values(private_owner_id=private_owner_id)
        )
    await db.execute(update(model).where(condition).values(deleted_at=None, deletion_root_id=None))


async def delete_asset(db: AsyncSession, member: Member, asset_id: UUID) -> None:
    await lock_folder_tree(db, member.org_id)
    asset = await get_visible_asset(db, member, asset_id, include_deleted=True)
    member.require_ownership(asset)
    if asset.deleted_at is not None:
        return
    await mark_deleted(db, Asset, is_in_version_stack(asset), asset.id)
    record_activity(db, member, Action.ASSET_DELETED, asset.id, asset.title)
    publish_asset_update(db, asset)


async def restore_asset(
    db: AsyncSession, member: Member, asset_id: UUID, folder_id: UUID | None
) -> Asset:
    await lock_folder_tree(db, member.org_id)
    asset = await get_visible_asset(db, member, asset_id, include_deleted=True)
    member.require_ownership(asset)
    if asset.deleted_at is None:
        return asset
    folder = await find_visible_folder(db, member, asset.folder_id)
    if asset.deletion_root_id != asset.id or (folder is None and folder_id is None):
        raise FolderInTrashError(asset)
    private_owner_id = folder.private_owner_id if folder else None
    await mark_restored(db, Asset, is_in_version_stack(asset), private_owner_id)
    if folder_id is not None:
        await move_asset(db, member, asset, folder_id)
    record_activity(db, member, Action.ASSET_RESTORED, asset.id, asset.title)
    publish_asset_update(db, asset)
    return asset


async def delete_folder(db: AsyncSession, member: Member, folder_id: UUID) -> None:
    await lock_folder_tree(db, member.org_id)
    folder = await get_visible_folder(db, member, folder_id, include_deleted=True)
    member.require_ownership(folder)
    if folder.deleted_at is not None:
        return
    await require_subtree_ownership(db, member, folder)
    for model, is_in_subtree in build_subtree_conditions(folder).items():
        await mark_deleted(db, model, is_in_subtree, folder.id)
    record_activity(db, member, Action.FOLDER_DELETED, folder.id, folder.name)
    publish_folder_update(db, folder)


async def restore_folder(db: AsyncSession, member: Member, folder_id: UUID) -> Folder:
    """Restore the folder with its contents, as a bin when it cannot return to its parent."""
    await lock_folder_tree(db, member.org_id)
    folder = await get_visible_folder(db, member, folder_id, include_deleted=True)
    member.require_ownership(folder)
    if folder.deleted_at is None:
        return folder
    if folder.deletion_root_id != folder.id:
        raise FolderInTrashError(folder)
    parent = await find_visible_folder(db, member, folder.parent_id) if folder.parent_id else None
    private_owner_id = folder.private_owner_id or (parent.private_owner_id if parent else None)
    for model, is_in_subtree in build_subtree_conditions(folder).items():
        is_restored = is_in_subtree & (model.deletion_root_id == folder.id)
        await mark_restored(db, model, is_restored, private_owner_id)
    restored_folders = await db.scalars(
        select(Folder).where(is_in_subtree_of(folder), Folder.deleted_at.is_(None))
    )
    is_too_deep = any(restored.depth > MAX_FOLDER_DEPTH for restored in restored_folders)
    if folder.parent_id and (parent is None or is_too_deep):
        await move_folder(db, member, folder, None)
    record_activity(db, member, Action.FOLDER_RESTORED, folder.id, folder.name)
    publish_folder_update(db, folder)
    return folder

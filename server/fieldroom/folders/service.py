from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.activity.models import Action
from fieldroom.activity.service import record_activity
from fieldroom.core.database import acquire_lock
from fieldroom.core.errors import ForbiddenError, InvalidInputError
from fieldroom.core.events import publish_after_commit
from fieldroom.core.limits import MAX_FOLDER_DEPTH
from fieldroom.folders.models import Folder, Visibility
from fieldroom.folders.queries import build_subtree_conditions, get_visible_folder, is_in_subtree_of
from fieldroom.folders.schemas import FolderCreate, FolderUpdate, FolderUpdated
from fieldroom.folders.visibility import build_item_audience
from fieldroom.organisations.models import Member
from fieldroom.organisations.permissions import Permission
from fieldroom.search.indexing import reindex_folder_subtree


async def lock_folder_tree(db: AsyncSession, org_id: UUID, *, shared: bool = False) -> None:
    """Serialise changes to the tree. An insert takes the `shared` lock before it reads its parent.

    Otherwise an item inserted while its folder becomes private would stay shared.
    """
    await acquire_lock(db, f"folder-tree:{org_id}", shared=shared)


def publish_folder_update(db: AsyncSession, folder: Folder) -> None:
    publish_after_commit(db, FolderUpdated(folder_id=folder.id), build_item_audience(folder))


async def create_folder(db: AsyncSession, member: Member, request: FolderCreate) -> Folder:
    await lock_folder_tree(db, member.org_id, shared=True)
    folder = Folder(
        id=request.id,
        org_id=member.org_id,
        owner_id=member.user_id,
        name=request.name,
        parent_id=request.parent_id,
        path=[request.id],
        private_owner_id=member.user_id if request.visibility is Visibility.PRIVATE else None,
    )
    if request.parent_id is not None:
        parent = await get_visible_folder(db, member, request.parent_id)
        folder.path = [*parent.path, folder.id]
        folder.private_owner_id = parent.private_owner_id or folder.private_owner_id
    check_depth(folder)
    db.add(folder)
    await db.flush()
    record_activity(db, member, Action.FOLDER_CREATED, folder.id, folder.name)
    publish_folder_update(db, folder)
    return folder


async def update_folder(
    db: AsyncSession, member: Member, folder_id: UUID, request: FolderUpdate
) -> Folder:
    await lock_folder_tree(db, member.org_id)
    folder = await get_visible_folder(db, member, folder_id)
    member.require_ownership(folder)
    publish_folder_update(db, folder)
    if request.name is not None:
        folder.name = request.name
        await reindex_folder_subtree(db, folder)
    if "parent_id" in request.model_fields_set and request.parent_id != folder.parent_id:
        await move_folder(db, member, folder, request.parent_id)
    if request.visibility is Visibility.PRIVATE and folder.visibility is Visibility.SHARED:
        await set_private_owner(db, member, folder, folder.owner_id)
        record_activity(db, member, Action.FOLDER_UNSHARED, folder.id, folder.name)
    if request.visibility is Visibility.SHARED and folder.visibility is Visibility.PRIVATE:
        await share_folder(db, member, folder)
    return folder


async def move_folder(
    db: AsyncSession, member: Member, folder: Folder, parent_id: UUID | None
) -> None:
    """Move `folder` below `parent_id`. A private folder stays private."""
    parent = await get_visible_folder(db, member, parent_id) if parent_id else None
    parent_path = parent.path if parent else []
    if folder.id in parent_path:
        raise InvalidInputError("folder_cycle", "parentId is the folder or one of its descendants.")
    previous_depth = folder.depth
    for descendant in await db.scalars(select(Folder).where(is_in_subtree_of(folder))):
        descendant.path = [*parent_path, *descendant.path[previous_depth:]]
        if descendant.deleted_at is None:
            check_depth(descendant)
    folder.parent_id = parent_id
    if parent and parent.private_owner_id and folder.visibility is Visibility.SHARED:
        # This also reindexes the subtree.
        await set_private_owner(db, member, folder, parent.private_owner_id)
    else:
        await reindex_folder_subtree(db, folder)
    record_activity(db, member, Action.FOLDER_MOVED, folder.id, folder.name)


async def share_folder(db: AsyncSession, member: Member, folder: Folder) -> None:
    parent = await db.get(Folder, folder.parent_id) if folder.parent_id else None
    if parent is not None and parent.visibility is Visibility.PRIVATE:
        raise InvalidInputError("parent_is_private", "A child of a private folder is private.")
    await set_private_owner(db, member, folder, None)
    record_activity(db, member, Action.FOLDER_SHARED, folder.id, folder.name)


async def set_private_owner(
    db: AsyncSession, member: Member, folder: Folder, private_owner_id: UUID | None
) -> None:
    """Make the subtree of `folder` private to `private_owner_id`, or shared when that is None.

    Items below it that are private to another member stay private to that member. Other
    members' shared items in the trash stay shared, so that their owners can still restore them.
    """
    previous_owner_id = folder.private_owner_id
    if private_owner_id is not None:
        await require_subtree_ownership(db, member, folder)
    for model, is_in_subtree in build_subtree_conditions(folder).items():
        is_affected = is_in_subtree & (model.private_owner_id == previous_owner_id)
        if private_owner_id is not None:
            is_affected &= model.deleted_at.is_(None) | (model.owner_id == private_owner_id)
        await db.execute(update(model).where(is_affected).values(private_owner_id=private_owner_id))
    folder.private_owner_id = private_owner_id
    await reindex_folder_subtree(db, folder)
    publish_folder_update(db, folder)


async def require_subtree_ownership(db: AsyncSession, member: Member, folder: Folder) -> None:
    if member.has_permission(Permission.MANAGE_ALL_CONTENT):
        return
    for model, is_in_subtree in build_subtree_conditions(folder).items():
        has_foreign_item = exists().where(
            is_in_subtree, model.owner_id != member.user_id, model.deleted_at.is_(None)
        )
        if await db.scalar(select(has_foreign_item)):
            detail = f"Folder {folder.id} holds items of other members."
            raise ForbiddenError("folder_has_foreign_items", detail)


def check_depth(folder: Folder) -> None:
    if folder.depth > MAX_FOLDER_DEPTH:
        detail = f"Folders nest at most {MAX_FOLDER_DEPTH + 1} levels."
        raise InvalidInputError("folder_depth_exceeded", detail)

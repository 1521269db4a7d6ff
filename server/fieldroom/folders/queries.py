from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, Select, any_, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, with_expression

from fieldroom.assets.models import Asset, AssetKind, UploadState
from fieldroom.core.errors import NotFoundError
from fieldroom.folders.models import Folder, LibraryItem
from fieldroom.folders.visibility import is_visible_to
from fieldroom.organisations.models import Member

AncestorFolder = aliased(Folder)


async def find_visible_folder(
    db: AsyncSession, member: Member, folder_id: UUID, *, include_deleted: bool = False
) -> Folder | None:
    is_visible = is_visible_to(Folder, member, include_deleted=include_deleted)
    return await db.scalar(select(Folder).where(Folder.id == folder_id, is_visible))


async def get_visible_folder(
    db: AsyncSession, member: Member, folder_id: UUID, *, include_deleted: bool = False
) -> Folder:
    folder = await find_visible_folder(db, member, folder_id, include_deleted=include_deleted)
    if folder is None:
        raise NotFoundError("folder", folder_id)
    return folder


async def fetch_path_names(
    db: AsyncSession, is_selected: ColumnElement[bool]
) -> dict[UUID, list[str]]:
    """Map the id of each selected folder to the names from its bin down to itself.

    A private folder can be inside one that is private to another member. That name is omitted.
    """
    has_other_owner = AncestorFolder.private_owner_id != Folder.private_owner_id
    rows = await db.execute(
        select(Folder.id, AncestorFolder.name)
        .join(AncestorFolder, AncestorFolder.id == any_(Folder.path))
        .where(is_selected, has_other_owner.is_not(True))
        .order_by(func.cardinality(AncestorFolder.path))
    )
    path_names = defaultdict(list)
    for folder_id, name in rows:
        path_names[folder_id].append(name)
    return path_names


def select_folder_summaries(member: Member) -> Select[Folder]:
    is_listed = (Asset.folder_id == Folder.id) & ~Asset.is_superseded & is_visible_to(Asset, member)
    asset_count = (
        select(func.count())
        .select_from(Asset)
        .where(is_listed, Asset.upload_state == UploadState.DONE)
    )
    cover_asset_id = (
        select(Asset.id)
        .where(is_listed, Asset.has_preview, Asset.kind != AssetKind.DOCUMENT)
        .order_by(Asset.captured_at.desc())
        .limit(1)
    )
    return (
        select(Folder)
        .where(is_visible_to(Folder, member))
        .options(
            with_expression(Folder.asset_count, asset_count.scalar_subquery()),
            with_expression(Folder.cover_asset_id, cover_asset_id.scalar_subquery()),
        )
    )


def is_in_subtree_of(folder: Folder) -> ColumnElement[bool]:
    """Match `folder` and its descendants, including those in the trash."""
    return Folder.path.contains([folder.id])


def build_subtree_conditions(folder: Folder) -> dict[type[LibraryItem], ColumnElement[bool]]:
    """Return, for each table, the condition that matches `folder` and everything below it."""
    folder_ids = select(Folder.id).where(is_in_subtree_of(folder)).correlate(None)
    return {Folder: is_in_subtree_of(folder), Asset: Asset.folder_id.in_(folder_ids)}

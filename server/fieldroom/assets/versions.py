"""A version stack is one member's versions of one original in one folder.

Lists show its newest uploaded version, and its versions move and are deleted together.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.assets.models import Asset, UploadState


def has_same_original(asset: Asset) -> ColumnElement[bool]:
    """Match the original of `asset` and every member's edits of it."""
    return (Asset.id == asset.original_id) | (Asset.version_of == asset.original_id)


def is_in_version_stack(asset: Asset) -> ColumnElement[bool]:
    """Match the stack of `asset`. In the trash, that is the versions deleted with it."""
    return (
        has_same_original(asset)
        & (Asset.owner_id == asset.owner_id)
        & (Asset.folder_id == asset.folder_id)
        & (Asset.deletion_root_id == asset.deletion_root_id)
    )


async def add_to_version_stack(db: AsyncSession, asset: Asset, source: Asset) -> None:
    """Append the unsaved `asset` to its owner's stack, preferring the one beside `source`."""
    asset.version_of = source.original_id
    newest_version = await db.scalar(
        select(Asset)
        .filter_by(owner_id=asset.owner_id, deleted_at=None)
        .where(has_same_original(asset))
        .order_by(Asset.folder_id != source.folder_id, Asset.version_number.desc())
        .limit(1)
    )
    if newest_version is not None:
        asset.folder_id = newest_version.folder_id
        asset.version_number = newest_version.version_number + 1


async def supersede_older_versions(db: AsyncSession, asset: Asset) -> None:
    await db.execute(
        update(Asset)
        .where(is_in_version_stack(asset), Asset.version_number < asset.version_number)
        .values(is_superseded=True)
    )


async def remove_from_version_stack(db: AsyncSession, asset: Asset) -> None:
    """Let the newest other uploaded version replace `asset` in lists and in the trash."""
    successor = await db.scalar(
        select(Asset)
        .where(is_in_version_stack(asset), Asset.id != asset.id)
        .order_by(Asset.upload_state != UploadState.DONE, Asset.version_number.desc())
        .limit(1)
    )
    if successor is None:
        return
    update_stack = update(Asset).where(is_in_version_stack(asset))
    is_listed = Asset.version_number >= successor.version_number
    await db.execute(update_stack.where(is_listed).values(is_superseded=False))
    if asset.deletion_root_id == asset.id:
        await db.execute(update_stack.values(deletion_root_id=successor.id))


async def relink_surviving_edits(db: AsyncSession, is_purged: ColumnElement[bool]) -> None:
    """Make each member's oldest edit of a purged original the original of their later ones."""
    purged_ids = select(Asset.id).where(is_purged).correlate(None)
    edits = await db.scalars(
        select(Asset)
        .where(Asset.version_of.in_(purged_ids), is_purged.is_not(True))
        .order_by(Asset.created_at)
    )
    oldest_ids: dict[tuple[UUID, UUID], UUID] = {}
    for edit in edits:
        oldest_id = oldest_ids.setdefault((edit.original_id, edit.owner_id), edit.id)
        edit.version_of = None if edit.id == oldest_id else oldest_id

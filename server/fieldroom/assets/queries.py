from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.assets.models import Asset, UploadState
from fieldroom.core.errors import ConflictError, NotFoundError
from fieldroom.core.storage import locate_asset_files
from fieldroom.folders.visibility import is_visible_to
from fieldroom.organisations.models import Member


async def get_visible_asset(
    db: AsyncSession, member: Member, asset_id: UUID, *, include_deleted: bool = False
) -> Asset:
    asset = await db.scalar(
        select(Asset).where(
            Asset.id == asset_id, is_visible_to(Asset, member, include_deleted=include_deleted)
        )
    )
    if asset is None:
        raise NotFoundError("asset", asset_id)
    return asset


async def get_uploaded_asset(db: AsyncSession, member: Member, asset_id: UUID) -> Asset:
    asset = await get_visible_asset(db, member, asset_id)
    if asset.upload_state is not UploadState.DONE:
        raise ConflictError("upload_incomplete", f"The upload of asset {asset_id} is incomplete.")
    return asset


async def lock_copies(db: AsyncSession, file_key: UUID) -> list[Asset]:
    """Return every asset whose original is `file_key`, locked until the transaction ends."""
    statement = select(Asset).where(Asset.file_key == file_key).order_by(Asset.id)
    return list(await db.scalars(statement.with_for_update(of=Asset, key_share=True)))


def require_original(asset: Asset) -> Path:
    """Return the path of an uploaded asset's file. A clip has no size until it is rendered."""
    path = locate_asset_files(asset.file_key).original
    if asset.size_bytes == 0 and not path.exists():
        raise ConflictError("clip_not_ready", f"Clip {asset.id} has not been rendered.")
    return path

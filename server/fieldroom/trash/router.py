from uuid import UUID

from fastapi import APIRouter

from fieldroom.assets.models import Asset
from fieldroom.core.database import Database
from fieldroom.core.pagination import Page, Paging
from fieldroom.folders.models import Folder
from fieldroom.folders.schemas import FolderRead
from fieldroom.organisations.dependencies import CurrentMember
from fieldroom.playback.schemas import AssetDetail
from fieldroom.playback.service import build_asset_detail
from fieldroom.trash import service
from fieldroom.trash.schemas import AssetRestore, TrashedAsset, TrashedFolder

router = APIRouter(tags=["trash"])


@router.delete("/assets/{asset_id}", status_code=204)
async def delete_asset(db: Database, member: CurrentMember, asset_id: UUID) -> None:
    await service.delete_asset(db, member, asset_id)


@router.post("/assets/{asset_id}/restore")
async def restore_asset(
    db: Database, member: CurrentMember, asset_id: UUID, body: AssetRestore | None = None
) -> AssetDetail:
    folder_id = body.folder_id if body else None
    return build_asset_detail(member, await service.restore_asset(db, member, asset_id, folder_id))


@router.delete("/folders/{folder_id}", status_code=204)
async def delete_folder(db: Database, member: CurrentMember, folder_id: UUID) -> None:
    await service.delete_folder(db, member, folder_id)


@router.post("/folders/{folder_id}/restore")
async def restore_folder(db: Database, member: CurrentMember, folder_id: UUID) -> FolderRead:
    return FolderRead.model_validate(await service.restore_folder(db, member, folder_id))


@router.get("/trash/assets")
async def list_trashed_assets(
    db: Database, member: CurrentMember, paging: Paging
) -> Page[TrashedAsset]:
    return await service.list_restorable(db, member, paging, Asset, TrashedAsset)


@router.get("/trash/folders")
async def list_trashed_folders(
    db: Database, member: CurrentMember, paging: Paging
) -> Page[TrashedFolder]:
    return await service.list_restorable(db, member, paging, Folder, TrashedFolder)

from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy import select

from fieldroom.assets import service
from fieldroom.assets.models import Asset
from fieldroom.assets.queries import get_visible_asset
from fieldroom.assets.schemas import AssetCopy, AssetCreate, AssetRead, AssetUpdate
from fieldroom.assets.versions import has_same_original
from fieldroom.core.database import Database
from fieldroom.core.pagination import Page, Paging, fetch_page
from fieldroom.folders.visibility import is_visible_to
from fieldroom.organisations.dependencies import CurrentMember
from fieldroom.organisations.idempotency import find_created_row
from fieldroom.playback.schemas import AssetDetail
from fieldroom.playback.service import build_asset_detail

router = APIRouter(prefix="/assets", tags=["assets"])


@router.post("", status_code=201)
async def create_asset(
    db: Database, member: CurrentMember, body: AssetCreate, response: Response
) -> AssetRead:
    existing = await find_created_row(db, member, Asset, body.id, response)
    return AssetRead.model_validate(existing or await service.create_asset(db, member, body))


@router.get("/{asset_id}")
async def get_asset(db: Database, member: CurrentMember, asset_id: UUID) -> AssetDetail:
    return build_asset_detail(member, await get_visible_asset(db, member, asset_id))


@router.patch("/{asset_id}")
async def update_asset(
    db: Database, member: CurrentMember, asset_id: UUID, body: AssetUpdate
) -> AssetDetail:
    return build_asset_detail(member, await service.update_asset(db, member, asset_id, body))


@router.post("/{asset_id}/copies", status_code=201)
async def copy_asset(
    db: Database, member: CurrentMember, asset_id: UUID, body: AssetCopy, response: Response
) -> AssetRead:
    existing = await find_created_row(db, member, Asset, body.id, response)
    return AssetRead.model_validate(
        existing or await service.copy_asset(db, member, asset_id, body)
    )


@router.get("/{asset_id}/versions")
async def list_asset_versions(
    db: Database, member: CurrentMember, asset_id: UUID, paging: Paging
) -> Page[AssetRead]:
    """List the original and its visible edits, oldest first."""
    asset = await get_visible_asset(db, member, asset_id)
    statement = select(Asset).where(has_same_original(asset), is_visible_to(Asset, member))
    return await fetch_page(
        db, statement, paging, keys=[Asset.created_at, Asset.id], serialize=AssetRead.model_validate
    )

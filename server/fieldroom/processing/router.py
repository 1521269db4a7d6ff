from uuid import UUID

from fastapi import APIRouter

from fieldroom.assets.queries import get_uploaded_asset
from fieldroom.core.database import Database
from fieldroom.organisations.dependencies import CurrentMember
from fieldroom.processing import service
from fieldroom.processing.schemas import ProcessingStatus

router = APIRouter(prefix="/assets/{asset_id}/processing", tags=["processing"])


@router.get("")
async def get_processing_status(
    db: Database, member: CurrentMember, asset_id: UUID
) -> ProcessingStatus:
    return await service.get_processing_status(db, await get_uploaded_asset(db, member, asset_id))


@router.post("/retry", status_code=204)
async def retry_processing(db: Database, member: CurrentMember, asset_id: UUID) -> None:
    await service.retry_processing(db, await get_uploaded_asset(db, member, asset_id))

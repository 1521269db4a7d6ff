from uuid import UUID

from fastapi import APIRouter, Response

from fieldroom.assets.models import Asset
from fieldroom.assets.schemas import AssetRead
from fieldroom.clips import service
from fieldroom.clips.schemas import ClipCreate
from fieldroom.core.database import Database
from fieldroom.organisations.dependencies import CurrentMember
from fieldroom.organisations.idempotency import find_created_row

router = APIRouter(tags=["clips"])


@router.post("/assets/{asset_id}/clips", status_code=201)
async def create_clip(
    db: Database, member: CurrentMember, asset_id: UUID, body: ClipCreate, response: Response
) -> AssetRead:
    """Create the clip at once. Its file exists when its `processingState` is done."""
    existing = await find_created_row(db, member, Asset, body.id, response)
    return AssetRead.model_validate(
        existing or await service.create_clip(db, member, asset_id, body)
    )

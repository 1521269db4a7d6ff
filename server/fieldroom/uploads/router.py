from uuid import UUID

from fastapi import APIRouter, Request

from fieldroom.assets.queries import get_visible_asset
from fieldroom.core.database import Database
from fieldroom.organisations.dependencies import CurrentMember
from fieldroom.uploads import service
from fieldroom.uploads.form import open_chunk_form
from fieldroom.uploads.schemas import ChunkForm, UploadProgress

router = APIRouter(prefix="/assets/{asset_id}/upload", tags=["uploads"])

# FastAPI reads a declared form before it authenticates, so the route parses its own.
CHUNK_REQUEST_BODY = {
    "required": True,
    "content": {"multipart/form-data": {"schema": ChunkForm.model_json_schema()}},
}


@router.get("")
async def get_upload(db: Database, member: CurrentMember, asset_id: UUID) -> UploadProgress:
    asset = await get_visible_asset(db, member, asset_id)
    return UploadProgress(offset=asset.uploaded_bytes, upload_state=asset.upload_state)


@router.delete("", status_code=204)
async def cancel_upload(db: Database, member: CurrentMember, asset_id: UUID) -> None:
    await service.cancel_upload(db, member, asset_id)


@router.post("", openapi_extra={"requestBody": CHUNK_REQUEST_BODY})
async def upload_chunk(
    db: Database, member: CurrentMember, asset_id: UUID, request: Request
) -> UploadProgress:
    # Returns the connection to the pool: a chunk can take a minute to arrive on a weak link.
    await db.commit()
    async with open_chunk_form(request) as form:
        asset = await service.append_chunk(db, member, asset_id, form)
    return UploadProgress(offset=asset.uploaded_bytes, upload_state=asset.upload_state)

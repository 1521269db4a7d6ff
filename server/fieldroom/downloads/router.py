import asyncio
from uuid import UUID

from fastapi import APIRouter, Request, Response
from fastapi.responses import FileResponse, JSONResponse
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.assets.queries import get_uploaded_asset, get_visible_asset, require_original
from fieldroom.core.database import Database
from fieldroom.core.errors import NotFoundError
from fieldroom.core.files import build_file_response
from fieldroom.core.schemas import ApiModel
from fieldroom.core.storage import AssetFiles, locate_asset_files
from fieldroom.media.text import read_plain_text
from fieldroom.organisations.dependencies import CurrentMember
from fieldroom.organisations.models import Member

TEXT_PREVIEW_LENGTH = 4000


class TextPreview(ApiModel):
    text: str


router = APIRouter(
    prefix="/assets/{asset_id}", tags=["downloads"], default_response_class=FileResponse
)


async def locate_derivatives(db: AsyncSession, member: Member, asset_id: UUID) -> AssetFiles:
    asset = await get_visible_asset(db, member, asset_id, include_deleted=True)
    is_in_foreign_trash = asset.deleted_at is not None and not member.can_manage(asset)
    if not asset.has_preview or is_in_foreign_trash:
        raise NotFoundError("preview", asset_id)
    return locate_asset_files(asset.file_key)


@router.get("/file")
async def download_original(
    db: Database, member: CurrentMember, asset_id: UUID, request: Request
) -> Response:
    asset = await get_uploaded_asset(db, member, asset_id)
    path = require_original(asset)
    return build_file_response(
        request, path, mime=asset.mime, etag=asset_id.hex, download_name=asset.file_name
    )


@router.get("/thumbnail")
async def download_thumbnail(
    db: Database, member: CurrentMember, asset_id: UUID, request: Request
) -> Response:
    files = await locate_derivatives(db, member, asset_id)
    return build_file_response(request, files.thumbnail, mime="image/jpeg", etag=asset_id.hex)


@router.get("/preview")
async def download_preview(
    db: Database, member: CurrentMember, asset_id: UUID, request: Request
) -> Response:
    files = await locate_derivatives(db, member, asset_id)
    return build_file_response(request, files.preview, mime="image/jpeg", etag=asset_id.hex)


@router.get("/text", response_class=JSONResponse)
async def get_text_preview(db: Database, member: CurrentMember, asset_id: UUID) -> TextPreview:
    """Return the first lines of a plain-text asset."""
    asset = await get_uploaded_asset(db, member, asset_id)
    if not asset.mime.startswith("text/"):
        raise NotFoundError("preview", asset_id)
    path = locate_asset_files(asset.file_key).original
    return TextPreview(text=await asyncio.to_thread(read_plain_text, path, TEXT_PREVIEW_LENGTH))

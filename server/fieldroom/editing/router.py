import asyncio
from datetime import UTC
from pathlib import Path
from uuid import UUID

from fastapi import APIRouter, Request, Response
from fastapi.responses import FileResponse

from fieldroom.assets.models import AssetKind
from fieldroom.assets.queries import get_uploaded_asset
from fieldroom.core.database import Database
from fieldroom.core.errors import NotFoundError
from fieldroom.core.files import build_file_response
from fieldroom.core.limits import MAX_IMAGE_PIXELS
from fieldroom.core.storage import locate_asset_files
from fieldroom.media.images import decode_photo
from fieldroom.media.metadata import read_embedded_metadata
from fieldroom.media.previews import write_jpeg
from fieldroom.organisations.dependencies import CurrentMember

JPEG_QUALITY = 97
# The limit of libjpeg.
MAX_JPEG_EDGE = 65_500

router = APIRouter(tags=["editing"])
# A full-size decode takes hundreds of megabytes, and exiftool answers one caller at a time.
conversion_lock = asyncio.Lock()


def convert_to_jpeg(original: Path, output: Path) -> None:
    has_rotation = read_embedded_metadata(original, UTC).has_container_rotation
    photo = decode_photo(original, MAX_IMAGE_PIXELS, has_container_rotation=has_rotation)
    write_jpeg(photo.image, output, JPEG_QUALITY)


@router.get("/assets/{asset_id}/jpeg", response_class=FileResponse)
async def download_full_size_jpeg(
    db: Database, member: CurrentMember, asset_id: UUID, request: Request
) -> Response:
    """Return a photo upright and in sRGB, for a device that cannot decode its original."""
    asset = await get_uploaded_asset(db, member, asset_id)
    long_edge = max(asset.width or 0, asset.height or 0)
    if asset.kind is not AssetKind.PHOTO or not asset.has_preview or long_edge > MAX_JPEG_EDGE:
        raise NotFoundError("preview", asset_id)
    # Returns the connection to the pool before the wait for the lock.
    await db.commit()
    files = locate_asset_files(asset.file_key)
    path = files.directory / "full-size.jpg"
    async with conversion_lock:
        if not path.exists():
            await asyncio.to_thread(convert_to_jpeg, files.original, path)
    return build_file_response(request, path, mime="image/jpeg", etag=asset_id.hex)

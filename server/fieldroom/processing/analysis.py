"""Derives an asset's metadata and previews from its original. No database access."""

from dataclasses import dataclass
from zoneinfo import ZoneInfo

import structlog
from PIL import Image

from fieldroom.assets.kinds import KINDS_BY_MIME
from fieldroom.assets.models import Asset, AssetKind
from fieldroom.core.storage import AssetFiles, locate_asset_files
from fieldroom.media.documents import extract_document_text
from fieldroom.media.errors import UnreadableMediaError
from fieldroom.media.files import compute_sha256
from fieldroom.media.images import decode_photo
from fieldroom.media.metadata import EmbeddedMetadata, read_embedded_metadata
from fieldroom.media.pdf import render_first_page
from fieldroom.media.previews import PREVIEW_LONG_EDGE, write_previews
from fieldroom.media.video_index import load_video_info
from fieldroom.media.videos import decode_first_frame

logger = structlog.get_logger()


@dataclass(frozen=True)
class ContentProperties:
    """Each field is stored in the `Asset` column of the same name."""

    placeholder_color: str | None = None
    width: int | None = None
    height: int | None = None
    duration_ms: int | None = None
    fps: float | None = None
    frame_count: int | None = None
    document_text: str = ""


@dataclass(frozen=True)
class Analysis:
    sha256: str
    size_bytes: int
    mime: str
    embedded: EmbeddedMetadata
    # None when the content cannot be decoded.
    content: ContentProperties | None


def analyse_asset(asset: Asset) -> Analysis:
    files = locate_asset_files(asset.file_key)
    sha256 = compute_sha256(files.original)
    embedded = read_embedded_metadata(files.original, ZoneInfo(asset.time_zone))
    mime = embedded.mime if embedded.mime in KINDS_BY_MIME else asset.mime
    try:
        content = decode_content(files, mime, embedded)
    except UnreadableMediaError as error:
        logger.warning("asset_unreadable", asset_id=asset.id, reason=str(error))
        content = None
    return Analysis(sha256, files.original.stat().st_size, mime, embedded, content)


def decode_content(files: AssetFiles, mime: str, embedded: EmbeddedMetadata) -> ContentProperties:
    def store_previews(image: Image.Image) -> str:
        return write_previews(image, preview_path=files.preview, thumbnail_path=files.thumbnail)

    kind = KINDS_BY_MIME[mime]
    if kind is AssetKind.PHOTO:
        photo = decode_photo(
            files.original,
            PREVIEW_LONG_EDGE,
            has_container_rotation=embedded.has_container_rotation,
        )
        return ContentProperties(store_previews(photo.image), photo.width, photo.height)
    if kind is AssetKind.VIDEO:
        video = load_video_info(files)
        color = store_previews(decode_first_frame(files.original, video, PREVIEW_LONG_EDGE))
        return ContentProperties(
            color, video.width, video.height, video.duration_ms, video.fps, video.frame_count
        )
    text = extract_document_text(files.original, mime)
    if mime == "application/pdf":
        color = store_previews(render_first_page(files.original, PREVIEW_LONG_EDGE))
        return ContentProperties(color, document_text=text)
    return ContentProperties(document_text=text)

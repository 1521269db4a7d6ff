"""Writes the two JPEG derivatives that lists and the viewer show."""

from pathlib import Path
from uuid import uuid4

from PIL import Image, ImageStat

from fieldroom.core.storage import sync_to_disk

# Lower bounds: sizes are reduced by whole factors, which is several times faster than resampling.
PREVIEW_LONG_EDGE = 1440
THUMBNAIL_SHORT_EDGE = 360
JPEG_QUALITY = 80


def write_previews(image: Image.Image, *, preview_path: Path, thumbnail_path: Path) -> str:
    """Write the RGB `image` and its thumbnail, and return its mean colour as `#rrggbb`."""
    thumbnail = image.reduce(max(min(image.size) // THUMBNAIL_SHORT_EDGE, 1))
    write_jpeg(image, preview_path)
    write_jpeg(thumbnail, thumbnail_path)
    return "#" + bytes(round(channel) for channel in ImageStat.Stat(thumbnail).mean).hex()


def write_jpeg(image: Image.Image, path: Path, quality: int = JPEG_QUALITY) -> None:
    """Replace `path` atomically, so a repeated job never exposes a partial file."""
    temporary_path = path.with_name(f"{uuid4().hex}.tmp")
    image.save(temporary_path, "JPEG", quality=quality)
    sync_to_disk(temporary_path)
    temporary_path.replace(path)

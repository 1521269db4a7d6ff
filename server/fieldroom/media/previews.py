"""Writes the two JPEG derivatives that lists and the viewer show."""

from pathlib import Path

from PIL import Image, ImageStat

from fieldroom.media.files import replace_atomically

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
    with replace_atomically(path) as temporary_path:
        image.save(temporary_path, "JPEG", quality=quality)

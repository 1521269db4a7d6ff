"""Decodes photos to upright sRGB."""

import io
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path

from PIL import ExifTags, Image, ImageCms
from pillow_heif import register_heif_opener

from fieldroom.core.limits import MAX_IMAGE_PIXELS
from fieldroom.media.errors import UnreadableMediaError

PHOTO_FORMATS = ["JPEG", "PNG", "HEIF", "AVIF", "WEBP", "GIF", "TIFF", "BMP"]
TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}
SIDEWAYS_ORIENTATIONS = {5, 6, 7, 8}
SRGB_PROFILE = ImageCms.createProfile("sRGB")

register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)
# `decode_photo` applies the product's own limit, which is above Pillow's.
Image.MAX_IMAGE_PIXELS = MAX_IMAGE_PIXELS


@dataclass(frozen=True)
class DecodedPhoto:
    image: Image.Image
    # The size of the original as displayed, after rotation.
    width: int
    height: int


def decode_photo(path: Path, min_long_edge: int, *, has_container_rotation: bool) -> DecodedPhoto:
    """Decode `path`, reduced by a whole factor to a long edge of `min_long_edge` or more."""
    try:
        with Image.open(path, formats=PHOTO_FORMATS) as source:
            width, height = source.size
            if width * height > MAX_IMAGE_PIXELS:
                raise UnreadableMediaError(f"{width}x{height} exceeds {MAX_IMAGE_PIXELS} pixels.")
            orientation = read_orientation(source, has_container_rotation)
            # JPEG decodes directly at 1/2, 1/4 or 1/8 scale, which skips most of the work.
            scale = min(min_long_edge / max(width, height), 1)
            source.draft(None, (max(int(width * scale), 1), max(int(height * scale), 1)))
            image = convert_to_srgb(source)
            image.load()
    except (OSError, SyntaxError, ValueError, EOFError, Image.DecompressionBombError) as error:
        raise UnreadableMediaError(f"Pillow cannot decode the file: {error}") from error

    if (factor := max(image.size) // min_long_edge) > 1:
        image = image.reduce(factor)
    if orientation in TRANSPOSE_BY_ORIENTATION:
        image = image.transpose(TRANSPOSE_BY_ORIENTATION[orientation])
    if orientation in SIDEWAYS_ORIENTATIONS:
        width, height = height, width
    return DecodedPhoto(image, width, height)


def read_orientation(image: Image.Image, has_container_rotation: bool) -> int:
    """Return the EXIF orientation that remains to be applied to the decoded pixels."""
    # exiftool does not report a HEIF `imir` property, so a mirroring tag is taken to repeat one.
    is_mirrored_heif = image.info.get("original_orientation") in (2, 4)
    if image.format == "TIFF" or has_container_rotation or is_mirrored_heif:
        # The decoder has transformed the pixels, and the EXIF tag only repeats that.
        return 1
    # pillow-heif moves the tag to `original_orientation`.
    orientation = image.info.get("original_orientation") or image.getexif().get(
        ExifTags.Base.Orientation
    )
    return orientation if isinstance(orientation, int) else 1


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Apply the colour profile and composite transparency on white."""
    profile = image.info.get("icc_profile")
    if image.mode.startswith("I;16"):
        image = image.convert("I").point(lambda value: value / 256).convert("L")
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        image = Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
    if profile:
        # A damaged or mismatched profile leaves the colours as they are.
        with suppress(ImageCms.PyCMSError):
            image = (
                ImageCms.profileToProfile(
                    image, io.BytesIO(profile), SRGB_PROFILE, outputMode="RGB"
                )
                or image
            )
    # `convert` would copy an image that is already RGB.
    return image if image.mode == "RGB" else image.convert("RGB")

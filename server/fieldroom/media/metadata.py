"""Reads the type, location and capture time embedded in a file."""

from dataclasses import dataclass
from datetime import UTC, datetime, tzinfo
from functools import cache
from pathlib import Path
from typing import Any

from exiftool import ExifToolHelper

TAG_NAMES = [
    "MIMEType",
    "Composite:GPSLatitude",
    "Composite:GPSLongitude",
    "DateTimeOriginal",
    "OffsetTimeOriginal",
    "QuickTime:CreationDate",
    "QuickTime:CreateDate",
    "QuickTime:Rotation",
]
# Cameras with an unset clock write the QuickTime (1904) or Unix (1970) epoch.
PLAUSIBLE_YEARS = range(1971, 3000)


@dataclass(frozen=True)
class EmbeddedMetadata:
    mime: str | None
    location: tuple[float, float] | None
    captured_at: datetime | None
    # True when a HEIF or AVIF container has an `irot` property, which its decoder applies.
    has_container_rotation: bool


@cache
def get_exiftool() -> ExifToolHelper:
    """Return the process's exiftool, which stays open because starting it is slow."""
    return ExifToolHelper(
        common_args=["-n", "-api", "LargeFileSupport"], check_execute=False, encoding="utf-8"
    )


def read_embedded_metadata(path: Path, default_zone: tzinfo) -> EmbeddedMetadata:
    """Read `path`. A capture time without a UTC offset is interpreted in `default_zone`."""
    [tags] = get_exiftool().get_tags(str(path), TAG_NAMES)
    return EmbeddedMetadata(
        mime=tags.get("MIMEType"),
        location=parse_location(tags),
        captured_at=parse_capture_time(tags, default_zone),
        has_container_rotation="Rotation" in tags,
    )


def parse_location(tags: dict[str, Any]) -> tuple[float, float] | None:
    try:
        lat, lng = float(tags["GPSLatitude"]), float(tags["GPSLongitude"])
    except (KeyError, ValueError):
        return None
    is_valid = abs(lat) <= 90 and abs(lng) <= 180 and (lat, lng) != (0, 0)
    return (lat, lng) if is_valid else None


def parse_capture_time(tags: dict[str, Any], default_zone: tzinfo) -> datetime | None:
    exif_time = tags.get("DateTimeOriginal")
    return (
        parse_exif_time(f"{exif_time}{tags.get('OffsetTimeOriginal')}", default_zone)
        or parse_exif_time(exif_time, default_zone)
        or parse_exif_time(tags.get("CreationDate"), default_zone)
        # The QuickTime specification defines the container's time as UTC.
        or parse_exif_time(tags.get("CreateDate"), UTC)
    )


def parse_exif_time(value: object, default_zone: tzinfo) -> datetime | None:
    """Parse `YYYY:MM:DD HH:MM:SS` with an optional offset; return None for anything else."""
    try:
        time = datetime.fromisoformat(str(value).replace(":", "-", 2)).replace(microsecond=0)
    except ValueError:
        return None
    if time.year not in PLAUSIBLE_YEARS:
        return None
    return time if time.tzinfo else time.replace(tzinfo=default_zone)

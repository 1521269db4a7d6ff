import os
import shutil
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from fieldroom.core.settings import get_settings


@dataclass(frozen=True)
class AssetFiles:
    """The directory that holds one original and everything derived from it."""

    directory: Path

    @property
    def original(self) -> Path:
        return self.directory / "original"

    @property
    def thumbnail(self) -> Path:
        return self.directory / "thumbnail.jpg"

    @property
    def preview(self) -> Path:
        return self.directory / "preview.jpg"

    @property
    def hls(self) -> Path:
        return self.directory / "hls"


def locate_asset_files(file_key: UUID) -> AssetFiles:
    return AssetFiles(get_settings().media_directory / "assets" / file_key.hex[:2] / file_key.hex)


def delete_asset_files(file_key: UUID) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(locate_asset_files(file_key).directory)


def sync_to_disk(path: Path) -> None:
    """Flush the contents of a file, or the entries of a directory, to stable storage."""
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def sync_parent_directories(path: Path) -> None:
    """Make the name of a new file below the media directory survive a power loss."""
    for directory in path.parents:
        if directory.is_relative_to(get_settings().media_directory):
            sync_to_disk(directory)

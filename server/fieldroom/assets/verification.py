"""Compares the originals on disk with their sizes and hashes in the database."""

from dataclasses import dataclass
from pathlib import Path
from typing import Literal
from uuid import UUID

from sqlalchemy import func, select

from fieldroom.assets.models import Asset, AssetKind, UploadState
from fieldroom.core.database import open_transaction
from fieldroom.core.storage import locate_asset_files
from fieldroom.media.files import compute_sha256

FileStatus = Literal["intact", "missing", "altered", "unreadable"]


@dataclass(frozen=True)
class Original:
    path: Path
    size_bytes: int
    # None until the file has been processed.
    sha256: str | None
    asset_ids: list[UUID]


async def list_originals() -> list[Original]:
    """Return each file that should exist, including those of assets in the trash."""
    is_unprocessed_clip = (Asset.kind == AssetKind.CLIP) & Asset.sha256.is_(None)
    statement = (
        select(
            Asset.file_key,
            func.max(Asset.size_bytes),
            func.max(Asset.sha256),
            func.array_agg(Asset.id),
        )
        .where(Asset.upload_state == UploadState.DONE, ~is_unprocessed_clip)
        .group_by(Asset.file_key)
        .order_by(Asset.file_key)
    )
    async with open_transaction() as db:
        return [
            Original(locate_asset_files(file_key).original, size_bytes, sha256, list(asset_ids))
            for file_key, size_bytes, sha256, asset_ids in await db.execute(statement)
        ]


def verify_original(original: Original) -> FileStatus:
    try:
        size_bytes = original.path.stat().st_size
        sha256 = compute_sha256(original.path)
    except FileNotFoundError:
        return "missing"
    except OSError:
        return "unreadable"
    is_intact = size_bytes == original.size_bytes and original.sha256 in (None, sha256)
    return "intact" if is_intact else "altered"

import asyncio
import errno
import hashlib
from io import BufferedIOBase
from pathlib import Path
from typing import cast
from uuid import UUID

import aiofiles
import aiofiles.os
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.activity.models import Action
from fieldroom.activity.service import record_activity
from fieldroom.assets.models import Asset, UploadState
from fieldroom.assets.queries import get_visible_asset
from fieldroom.assets.service import publish_asset_update
from fieldroom.assets.versions import remove_from_version_stack, supersede_older_versions
from fieldroom.core.database import acquire_lock
from fieldroom.core.errors import ConflictError, InvalidInputError, StorageFullError
from fieldroom.core.limits import MIB
from fieldroom.core.storage import locate_asset_files, sync_parent_directories, sync_to_disk
from fieldroom.folders.service import lock_folder_tree
from fieldroom.organisations.models import Member
from fieldroom.processing.tasks import process_asset
from fieldroom.trash.purge import purge_assets
from fieldroom.uploads.schemas import ChunkForm


async def lock_upload(db: AsyncSession, asset_id: UUID) -> None:
    await acquire_lock(db, f"upload:{asset_id}")


async def get_locked_asset(db: AsyncSession, member: Member, asset_id: UUID) -> Asset:
    await lock_upload(db, asset_id)
    return await get_visible_asset(db, member, asset_id)


async def append_chunk(db: AsyncSession, member: Member, asset_id: UUID, form: ChunkForm) -> Asset:
    """Store the chunk durably. `uploaded_bytes`, not the file's size, is the upload's offset."""
    asset, digest = await asyncio.gather(
        get_locked_asset(db, member, asset_id),
        asyncio.to_thread(hashlib.file_digest, cast(BufferedIOBase, form.chunk.file), "sha256"),
    )
    if asset.upload_state is UploadState.DONE or form.offset != asset.uploaded_bytes:
        detail = f"offset is {form.offset}, but {asset.uploaded_bytes} bytes are stored."
        raise ConflictError("upload_offset_mismatch", detail)
    if form.offset + form.size_bytes > asset.size_bytes:
        raise InvalidInputError("size_mismatch", f"chunk ends after sizeBytes {asset.size_bytes}.")
    if digest.hexdigest() != form.sha256:
        raise InvalidInputError("checksum_mismatch", "sha256 does not match the bytes of chunk.")

    try:
        await write_chunk(locate_asset_files(asset.file_key).original, form)
    except OSError as error:
        if error.errno in (errno.ENOSPC, errno.EDQUOT):
            raise StorageFullError("storage_full", "The media directory is full.") from error
        raise
    asset.uploaded_bytes += form.size_bytes
    asset.upload_state = UploadState.UPLOADING
    if asset.uploaded_bytes == asset.size_bytes:
        await complete_upload(db, asset)
    return asset


async def cancel_upload(db: AsyncSession, member: Member, asset_id: UUID) -> None:
    """Delete the row outright, so that its owner can create it again in another folder."""
    await lock_upload(db, asset_id)
    await lock_folder_tree(db, member.org_id)
    asset = await get_visible_asset(db, member, asset_id, include_deleted=True)
    member.require_ownership(asset)
    # A finished version need not be in the trash: deleting it would delete its original too.
    is_removable = asset.deleted_at is not None or asset.version_of is not None
    if asset.upload_state is UploadState.DONE and not is_removable:
        raise ConflictError("upload_finished", f"The upload of asset {asset_id} has finished.")
    record_activity(db, member, Action.ASSET_DELETED, asset.id, asset.title)
    publish_asset_update(db, asset)
    await remove_from_version_stack(db, asset)
    await purge_assets(db, Asset.id == asset.id)


async def write_chunk(path: Path, form: ChunkForm) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    await form.chunk.seek(0)
    async with aiofiles.open(path, "r+b" if form.offset else "wb") as file:
        await file.seek(form.offset)
        # A copy of the whole chunk would cost more in page faults than the write itself.
        while block := await form.chunk.read(MIB):
            await file.write(block)
    await asyncio.to_thread(sync_to_disk, path)
    if form.offset == 0:
        await asyncio.to_thread(sync_parent_directories, path)


async def complete_upload(db: AsyncSession, asset: Asset) -> None:
    asset.upload_state = UploadState.DONE
    if asset.version_of is not None:
        # The stack may have been moved or deleted while the chunk was written.
        await db.flush()
        await db.refresh(asset, ["folder_id", "private_owner_id", "deletion_root_id"])
        await supersede_older_versions(db, asset)
    process_asset.enqueue_after_commit(db, asset.id)
    publish_asset_update(db, asset)

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from fieldroom.assets.models import Asset, ProcessingState, UploadState
from fieldroom.core.clock import get_utc_now
from fieldroom.core.database import open_transaction
from fieldroom.core.jobs import define_periodic_job
from fieldroom.core.storage import delete_asset_files
from fieldroom.uploads.service import lock_upload

ABANDONED_UPLOAD_AGE = timedelta(days=14)


@define_periodic_job(timedelta(hours=1))
async def discard_abandoned_uploads() -> None:
    """Delete stale partial files. The row stays, so a phone that returns starts from offset 0."""
    select_abandoned = select(Asset).where(
        Asset.processing_state == ProcessingState.PENDING,
        Asset.upload_state == UploadState.UPLOADING,
        Asset.updated_at < get_utc_now() - ABANDONED_UPLOAD_AGE,
    )
    async with open_transaction() as db:
        candidates = (await db.scalars(select_abandoned)).all()
    for candidate in candidates:
        async with open_transaction() as db:
            await lock_upload(db, candidate.id)
            asset = await db.scalar(select_abandoned.where(Asset.id == candidate.id))
            if asset is None:
                continue
            # A new key keeps the deletion below away from an upload that restarts meanwhile.
            asset.file_key = uuid4()
            asset.uploaded_bytes = 0
            asset.upload_state = UploadState.PENDING
        delete_asset_files(candidate.file_key)

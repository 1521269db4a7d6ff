from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.assets.models import Asset, ProcessingState
from fieldroom.assets.queries import lock_copies
from fieldroom.assets.service import publish_asset_update
from fieldroom.processing.models import MediaJob, ProcessingStep
from fieldroom.processing.schemas import ProcessingStatus
from fieldroom.processing.tasks import enqueue_processing, enqueue_transcode, is_unrendered_clip


async def get_processing_status(db: AsyncSession, asset: Asset) -> ProcessingStatus:
    # Every step but the last deletes its row on success, so a file has at most one.
    job = await db.scalar(select(MediaJob).filter_by(file_key=asset.file_key))
    if job is not None:
        return ProcessingStatus.model_validate(job)
    return ProcessingStatus(
        state=asset.processing_state,
        step=ProcessingStep.CLIP if is_unrendered_clip(asset) else ProcessingStep.ANALYSIS,
        progress=1 if asset.processing_state is ProcessingState.DONE else 0,
        failure=None,
    )


async def retry_processing(db: AsyncSession, asset: Asset) -> None:
    """Restart the failed step of `asset`, if it has one."""
    copies = await lock_copies(db, asset.file_key)
    failed_step = await db.scalar(
        delete(MediaJob)
        .filter_by(file_key=asset.file_key, state=ProcessingState.FAILED)
        .returning(MediaJob.step)
    )
    if failed_step is ProcessingStep.TRANSCODE:
        await enqueue_transcode(db, asset.file_key)
    for copy in copies:
        if copy.processing_state is ProcessingState.FAILED:
            copy.processing_state = ProcessingState.PENDING
            enqueue_processing(db, copy)
        publish_asset_update(db, copy)

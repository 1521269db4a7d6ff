import asyncio
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import delete, exists, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.assets.models import Asset, AssetKind, ProcessingState, UploadState
from fieldroom.assets.queries import lock_copies
from fieldroom.assets.service import publish_asset_update
from fieldroom.core.clock import get_utc_now
from fieldroom.core.database import open_transaction
from fieldroom.core.jobs import Queue, define_job, define_periodic_job
from fieldroom.core.storage import locate_asset_files
from fieldroom.processing.analysis import analyse_asset
from fieldroom.processing.encoding import encode_clip, encode_renditions
from fieldroom.processing.leases import StepFailedError, run_step
from fieldroom.processing.models import MediaJob, ProcessingFailure, ProcessingStep
from fieldroom.processing.results import apply_analysis, update_derived_assets

STALLED_PROCESSING_AGE = timedelta(minutes=2)


def is_unrendered_clip(asset: Asset) -> bool:
    return asset.kind is AssetKind.CLIP and not locate_asset_files(asset.file_key).original.exists()


def enqueue_processing(db: AsyncSession, asset: Asset) -> None:
    """Queue the first unfinished step of a pending `asset`. Each step queues the next."""
    job = render_clip if is_unrendered_clip(asset) else process_asset
    job.enqueue_after_commit(db, asset.id)


async def enqueue_transcode(db: AsyncSession, file_key: UUID) -> None:
    statement = insert(MediaJob).values(file_key=file_key, step=ProcessingStep.TRANSCODE)
    await db.execute(statement.on_conflict_do_nothing())
    transcode_video.enqueue_after_commit(db, file_key)


async def find_pending_asset(asset_id: UUID) -> Asset | None:
    async with open_transaction() as db:
        asset = await db.get(Asset, asset_id)
    return asset if asset and asset.processing_state is ProcessingState.PENDING else None


@define_job(Queue.CLIPS)
async def render_clip(asset_id: UUID) -> None:
    clip = await find_pending_asset(asset_id)
    if clip is not None and is_unrendered_clip(clip):
        await run_step(clip.file_key, ProcessingStep.CLIP, partial(store_clip, clip))


async def store_clip(clip: Asset, job: MediaJob) -> None:
    await encode_clip(clip, job)
    async with open_transaction() as db:
        await db.delete(job)
        process_asset.enqueue_after_commit(db, clip.id)


@define_job(Queue.THUMBNAILS)
async def process_asset(asset_id: UUID) -> None:
    if asset := await find_pending_asset(asset_id):
        await run_step(asset.file_key, ProcessingStep.ANALYSIS, partial(store_analysis, asset))


async def store_analysis(asset: Asset, job: MediaJob) -> None:
    analysis = await asyncio.to_thread(analyse_asset, asset)
    async with open_transaction() as db:
        # Members may have edited or copied the asset during the analysis.
        for copy in await lock_copies(db, asset.file_key):
            if copy.processing_state is ProcessingState.PENDING:
                apply_analysis(copy, analysis)
                await update_derived_assets(db, copy)
                publish_asset_update(db, copy)
        # A worker that died just after it wrote a clip's original left this row.
        await db.execute(
            delete(MediaJob).filter_by(file_key=job.file_key, step=ProcessingStep.CLIP)
        )
        if analysis.content is not None:
            await db.delete(job)
            if analysis.content.frame_count is not None:
                await enqueue_transcode(db, asset.file_key)
    if analysis.content is None:
        raise StepFailedError(ProcessingFailure.UNREADABLE)


@define_job(Queue.TRANSCODES)
async def transcode_video(file_key: UUID) -> None:
    await run_step(file_key, ProcessingStep.TRANSCODE, encode_renditions)


@define_periodic_job(timedelta(seconds=30))
async def requeue_stalled_processing() -> None:
    now = get_utc_now()
    async with open_transaction() as db:
        assets = await db.scalars(
            update(Asset)
            .where(
                Asset.upload_state == UploadState.DONE,
                Asset.processing_state == ProcessingState.PENDING,
                Asset.updated_at < now - STALLED_PROCESSING_AGE,
            )
            .values(updated_at=now)
            .returning(Asset)
        )
        for asset in assets:
            enqueue_processing(db, asset)
        file_keys = await db.scalars(
            update(MediaJob)
            .filter_by(step=ProcessingStep.TRANSCODE, state=ProcessingState.PENDING)
            .where(MediaJob.updated_at < now - STALLED_PROCESSING_AGE)
            .values(updated_at=now)
            .returning(MediaJob.file_key)
        )
        for file_key in file_keys:
            transcode_video.enqueue_after_commit(db, file_key)


@define_periodic_job(timedelta(hours=1))
async def delete_jobs_of_purged_files() -> None:
    async with open_transaction() as db:
        await db.execute(
            delete(MediaJob).where(~exists().where(Asset.file_key == MediaJob.file_key))
        )

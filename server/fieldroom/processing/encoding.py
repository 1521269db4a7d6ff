"""The two steps that run an encoder."""

import asyncio
import shutil
from functools import partial
from pathlib import Path
from uuid import UUID, uuid4

from fieldroom.assets.models import Asset, ProcessingState
from fieldroom.assets.queries import lock_copies
from fieldroom.assets.service import publish_asset_update
from fieldroom.core.database import open_transaction
from fieldroom.core.storage import locate_asset_files, sync_parent_directories, sync_to_disk
from fieldroom.media.clips import build_clip_arguments
from fieldroom.media.commands import run_encoder
from fieldroom.media.hls import MASTER_PLAYLIST_NAME, build_hls_arguments
from fieldroom.media.video_index import load_video_info
from fieldroom.processing.leases import (
    StepFailedError,
    build_job_update,
    record_progress,
)
from fieldroom.processing.models import MediaJob, ProcessingFailure


def delete_attempt_directories(job: MediaJob) -> None:
    for directory in locate_asset_files(job.file_key).directory.glob(f"{job.step}-*"):
        shutil.rmtree(directory)


def create_attempt_directory(job: MediaJob) -> Path:
    """Each attempt has its own directory, since the ffmpeg of a killed worker may still run."""
    delete_attempt_directories(job)
    directory = locate_asset_files(job.file_key).directory / f"{job.step}-{uuid4().hex}"
    directory.mkdir(parents=True)
    return directory


def sync_directory(directory: Path) -> None:
    for path in [*directory.iterdir(), directory]:
        sync_to_disk(path)
    sync_parent_directories(directory)


async def publish_file_update(file_key: UUID) -> None:
    async with open_transaction() as db:
        for asset in await lock_copies(db, file_key):
            publish_asset_update(db, asset)


async def encode_clip(clip: Asset, job: MediaJob) -> None:
    """Write the original of `clip` from the frames of its source."""
    async with open_transaction() as db:
        source = await db.get(Asset, clip.source_asset_id) if clip.source_asset_id else None
    if source is None or clip.in_frame is None or clip.out_frame is None:
        raise StepFailedError(ProcessingFailure.SOURCE_DELETED)
    source_files = locate_asset_files(source.file_key)
    video = await asyncio.to_thread(load_video_info, source_files)
    frames = range(clip.in_frame, clip.out_frame)
    output = create_attempt_directory(job) / "clip.mp4"
    try:
        await run_encoder(
            build_clip_arguments(source_files.original, video, frames, output),
            video.measure_seconds(frames),
            partial(record_progress, job),
        )
        await asyncio.to_thread(sync_to_disk, output)
        sync_parent_directories(output.replace(locate_asset_files(job.file_key).original))
    finally:
        delete_attempt_directories(job)


async def encode_renditions(job: MediaJob) -> None:
    files = locate_asset_files(job.file_key)
    video = await asyncio.to_thread(load_video_info, files)
    directory = create_attempt_directory(job)
    files.hls.unlink(missing_ok=True)
    files.hls.symlink_to(directory.name)
    is_playable = False

    async def report_progress(progress: float) -> None:
        nonlocal is_playable
        await record_progress(job, progress)
        if not is_playable and (directory / MASTER_PLAYLIST_NAME).exists():
            is_playable = True
            await publish_file_update(job.file_key)

    try:
        arguments = build_hls_arguments(files.original, video, directory)
        await run_encoder(arguments, video.duration_seconds, report_progress)
    except Exception:
        # Players would wait for ever at the end of an unfinished playlist.
        delete_attempt_directories(job)
        raise
    await asyncio.to_thread(sync_directory, directory)
    async with open_transaction() as db:
        await db.execute(build_job_update(job).values(state=ProcessingState.DONE, progress=1))
    await publish_file_update(job.file_key)

import shutil
from datetime import timedelta
from uuid import UUID

from fieldroom.core.jobs import Queue, define_job, define_periodic_job
from fieldroom.streams.monitor import reconcile_streams
from fieldroom.streams.transcoder import (
    create_transcoder_lease,
    locate_hls_root,
    transcode_while_watched,
)


@define_periodic_job(timedelta(seconds=1))
async def monitor_streams() -> None:
    await reconcile_streams()


@define_job(Queue.LIVE)
async def transcode_live_stream(stream_id: UUID) -> None:
    await transcode_while_watched(stream_id)


@define_periodic_job(timedelta(minutes=10))
async def delete_abandoned_segments() -> None:
    """Delete what a transcoder left behind when its worker died."""
    for directory in locate_hls_root().glob("*"):
        if not await create_transcoder_lease(UUID(directory.name)).locked():
            shutil.rmtree(directory, ignore_errors=True)

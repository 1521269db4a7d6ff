"""Runs ffmpeg for as long as a stream has HLS viewers."""

import asyncio
import shutil
import time
from contextlib import suppress
from pathlib import Path
from uuid import UUID

import structlog
from redis.asyncio.lock import Lock

from fieldroom.core.database import open_transaction
from fieldroom.core.redis import build_redis_key, get_redis
from fieldroom.core.settings import get_settings
from fieldroom.media.live_hls import build_input_script, build_live_hls_command
from fieldroom.streams.hls_viewers import list_hls_viewers
from fieldroom.streams.mediamtx import build_rtsp_url
from fieldroom.streams.models import Stream

LEASE_SECONDS = 10
POLL_INTERVAL_SECONDS = 0.5
PROGRESS_TIMEOUT_SECONDS = 15
MAX_LAG_SECONDS = 5

logger = structlog.get_logger()


def locate_hls_root() -> Path:
    return get_settings().media_directory / "live"


def locate_hls_directory(stream_id: UUID) -> Path:
    return locate_hls_root() / str(stream_id)


def create_transcoder_lease(stream_id: UUID) -> Lock:
    return get_redis().lock(build_redis_key("hls-transcoder", stream_id), timeout=LEASE_SECONDS)


async def find_watched_stream(stream_id: UUID) -> Stream | None:
    async with open_transaction() as db:
        stream = await db.get_one(Stream, stream_id)
    return stream if stream.ended_at is None and await list_hls_viewers(stream_id) else None


async def transcode_while_watched(stream_id: UUID) -> None:
    stream = await find_watched_stream(stream_id)
    lease = create_transcoder_lease(stream_id)
    if stream is None or not await lease.acquire(blocking=False):
        return
    directory = locate_hls_directory(stream_id)
    directory.mkdir(parents=True, exist_ok=True)
    input_script = build_input_script(build_rtsp_url(stream.media_path))
    command = build_live_hls_command(
        directory, has_audio=stream.has_audio, has_video=stream.has_video
    )
    supervisor = asyncio.create_task(supervise_ffmpeg(stream_id, command, input_script))
    try:
        while not supervisor.done() and await find_watched_stream(stream_id):
            await lease.reacquire()
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
    finally:
        supervisor.cancel()
        with suppress(asyncio.CancelledError):
            await supervisor
    shutil.rmtree(directory)
    await lease.release()


async def supervise_ffmpeg(stream_id: UUID, command: list[str], input_script: bytes) -> None:
    """Restart `command` when it lags or exits, which it does whenever the publisher reconnects."""
    while True:
        process = await asyncio.create_subprocess_exec(
            *command,
            stdin=asyncio.subprocess.PIPE,
            stdout=asyncio.subprocess.PIPE,
            # ffmpeg's messages quote the input URL, which holds the MediaMTX password.
            stderr=asyncio.subprocess.DEVNULL,
        )
        assert process.stdin is not None
        assert process.stdout is not None
        try:
            process.stdin.write(input_script)
            process.stdin.close()
            await follow_progress(process.stdout)
        finally:
            with suppress(ProcessLookupError):
                process.kill()
            await process.wait()
        logger.info("live_transcoder_restarted", stream_id=stream_id, status=process.returncode)
        await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def follow_progress(progress: asyncio.StreamReader) -> None:
    """Return when ffmpeg's `-progress` output ends, stalls or falls behind the clock."""
    min_offset = float("inf")
    with suppress(TimeoutError):
        while line := await asyncio.wait_for(progress.readline(), PROGRESS_TIMEOUT_SECONDS):
            key, _, value = line.strip().partition(b"=")
            if key == b"out_time_us" and value.isdigit():
                offset = time.monotonic() - int(value) / 1e6
                min_offset = min(min_offset, offset)
                if offset - min_offset > MAX_LAG_SECONDS:
                    return

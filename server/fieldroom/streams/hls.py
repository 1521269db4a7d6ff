"""Serves a live stream's HLS. The token is in the path, so relative URLs inherit it."""

import asyncio
from datetime import timedelta
from pathlib import Path
from typing import Annotated

import aiofiles
import fastapi
from fastapi import APIRouter, Depends, Response

from fieldroom.core.database import open_transaction
from fieldroom.core.errors import NotFoundError, UnavailableError
from fieldroom.core.redis import build_redis_key, get_redis
from fieldroom.media.live_hls import build_live_master_playlist
from fieldroom.playback.responses import PLAYLIST_MIME, SEGMENT_MIME
from fieldroom.playback.tokens import PlaybackToken
from fieldroom.streams.hls_viewers import refresh_hls_viewer
from fieldroom.streams.models import Stream
from fieldroom.streams.service import get_watchable_stream
from fieldroom.streams.tasks import transcode_live_stream
from fieldroom.streams.transcoder import create_transcoder_lease, locate_hls_directory

LIVE_HEADERS = {"Cache-Control": "no-store"}
PLAYLIST_TIMEOUT_SECONDS = 15
PLAYLIST_POLL_INTERVAL_SECONDS = 0.1
MIN_ENQUEUE_INTERVAL = timedelta(seconds=5)
# Players refuse a live playlist that is shorter than three target durations.
MIN_SEGMENT_COUNT = 5

router = APIRouter(prefix="/hls/{token}", include_in_schema=False)


class LivePlaybackToken(PlaybackToken):
    """Has its own audience, since a client can give a stream the ID of an asset."""

    audience = "live-playback"
    route_prefix = "/streams/hls"


async def register_viewer(token: str) -> Stream:
    """Authorise the request, count its viewer and make sure that a transcoder runs."""
    claims = LivePlaybackToken.decode(token)
    async with open_transaction() as db:
        stream = await get_watchable_stream(db, claims.user_id, claims.resource_id)
    await refresh_hls_viewer(stream.id, claims.user_id)
    if not await create_transcoder_lease(stream.id).locked():
        enqueued_key = build_redis_key("hls-enqueued", stream.id)
        if await get_redis().set(enqueued_key, 1, nx=True, ex=MIN_ENQUEUE_INTERVAL):
            await transcode_live_stream.enqueue(stream.id)
    return stream


WatchedStream = Annotated[Stream, Depends(register_viewer)]
FileIndex = Annotated[int, fastapi.Path(ge=0, lt=2**63)]


async def read_live_file(path: Path) -> bytes:
    """Read the whole file, since ffmpeg may replace or delete it. A missing file is empty."""
    try:
        async with aiofiles.open(path, "rb") as file:
            return await file.read()
    except FileNotFoundError:
        return b""


def build_playlist_response(playlist: str | bytes) -> Response:
    return Response(playlist, media_type=PLAYLIST_MIME, headers=LIVE_HEADERS)


@router.get("/master.m3u8")
async def get_live_master_playlist(stream: WatchedStream) -> Response:
    return build_playlist_response(build_live_master_playlist(has_video=stream.has_video))


@router.get("/audio.m3u8")
async def get_live_audio_playlist(_stream: WatchedStream) -> Response:
    return build_playlist_response(build_live_master_playlist(has_video=False))


@router.get("/{rendition}.m3u8")
async def get_live_playlist(stream: WatchedStream, rendition: FileIndex) -> Response:
    """Wait for the first segments, which take a few seconds for the first viewer."""
    path = locate_hls_directory(stream.id) / f"{rendition}.m3u8"
    try:
        async with asyncio.timeout(PLAYLIST_TIMEOUT_SECONDS):
            while True:
                playlist = await read_live_file(path)
                if playlist.count(b"#EXTINF") >= MIN_SEGMENT_COUNT:
                    return build_playlist_response(playlist)
                await asyncio.sleep(PLAYLIST_POLL_INTERVAL_SECONDS)
    except TimeoutError as error:
        detail = f"Stream {stream.id} has no segments after {PLAYLIST_TIMEOUT_SECONDS} s."
        raise UnavailableError("stream_not_ready", detail) from error


@router.get("/{rendition}-{sequence}.ts")
async def get_live_segment(
    stream: WatchedStream, rendition: FileIndex, sequence: FileIndex
) -> Response:
    segment = await read_live_file(locate_hls_directory(stream.id) / f"{rendition}-{sequence}.ts")
    if not segment:
        raise NotFoundError("segment", sequence)
    return Response(segment, media_type=SEGMENT_MIME, headers=LIVE_HEADERS)

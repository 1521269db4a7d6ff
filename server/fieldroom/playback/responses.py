from pathlib import Path
from typing import Annotated

import aiofiles
import aiofiles.os
import fastapi
from fastapi import Request, Response

from fieldroom.core.errors import NotFoundError
from fieldroom.core.files import FILE_HEADERS, build_file_response

PLAYLIST_MIME = "application/vnd.apple.mpegurl"
SEGMENT_MIME = "video/mp2t"
PLAYLIST_HEADER = "#EXTM3U\n"
START_AT_BEGINNING_TAG = "#EXT-X-START:TIME-OFFSET=0\n"

HlsFileName = Annotated[str, fastapi.Path(pattern=r"^[A-Za-z0-9_-]{1,64}\.(m3u8|ts)$")]


async def build_hls_response(request: Request, path: Path) -> Response:
    """Serve the playlist or segment at `path`, whose directory ffmpeg may still be writing."""
    try:
        if path.suffix == ".ts":
            etag = str((await aiofiles.os.stat(path)).st_mtime_ns)
            return build_file_response(request, path, mime=SEGMENT_MIME, etag=etag)
        # ffmpeg replaces a playlist after each segment, so its size can change after a stat.
        async with aiofiles.open(path) as file:
            playlist = await file.read()
    except FileNotFoundError as error:
        raise NotFoundError("hls_file", path.name) from error
    # Players would start an unfinished playlist at its end.
    playlist = playlist.replace(PLAYLIST_HEADER, PLAYLIST_HEADER + START_AT_BEGINNING_TAG)
    return Response(playlist, media_type=PLAYLIST_MIME, headers=FILE_HEADERS)

"""Turns the files that MediaMTX wrote for a recording into videos. No database access."""

from pathlib import Path
from uuid import UUID

import structlog

from fieldroom.media.composite import render_composite
from fieldroom.media.errors import UnreadableMediaError
from fieldroom.media.recorded_parts import TimedMedia, join_parts, probe_part
from fieldroom.recordings.models import Recording

logger = structlog.get_logger()

# By stream id. The key of the composite is None.
RenderedVideos = dict[UUID | None, TimedMedia]


def list_parts(stream_directory: Path) -> list[TimedMedia]:
    parts = []
    for path in sorted(stream_directory.glob("*.mp4")):
        try:
            parts.append(probe_part(path, start_time=float(path.stem)))
        except UnreadableMediaError as error:
            # A recorder that dies can leave a file with only a header.
            logger.warning("recorded_part_unreadable", path=path, reason=str(error))
    return parts


def render_videos(recording: Recording) -> RenderedVideos:
    videos: RenderedVideos = {
        UUID(directory.name): join_parts(parts, recording.directory / f"{directory.name}.mp4")
        for directory in recording.directory.glob(f"{recording.session_id}/*")
        if (parts := list_parts(directory))
    }
    if not videos:
        return {}
    composite = render_composite(list(videos.values()), recording.directory / "composite.mp4")
    return {None: composite, **videos}

"""Caches the probe of an original, which reads the whole file."""

from uuid import uuid4

from pydantic import TypeAdapter

from fieldroom.core.storage import AssetFiles, sync_to_disk
from fieldroom.media.videos import VideoInfo, probe_video

VIDEO_INFO_ADAPTER = TypeAdapter(VideoInfo)


def load_video_info(files: AssetFiles) -> VideoInfo:
    index_path = files.directory / "video.json"
    if index_path.exists():
        return VIDEO_INFO_ADAPTER.validate_json(index_path.read_bytes())
    video = probe_video(files.original)
    temporary_path = index_path.with_name(f"{uuid4().hex}.tmp")
    temporary_path.write_bytes(VIDEO_INFO_ADAPTER.dump_json(video))
    sync_to_disk(temporary_path)
    temporary_path.replace(index_path)
    return video

"""Caches the probe of an original, which reads the whole file."""

from pydantic import TypeAdapter

from fieldroom.core.storage import AssetFiles
from fieldroom.media.files import replace_atomically
from fieldroom.media.videos import VideoInfo, probe_video

VIDEO_INFO_ADAPTER = TypeAdapter(VideoInfo)


def load_video_info(files: AssetFiles) -> VideoInfo:
    index_path = files.directory / "video.json"
    if index_path.exists():
        return VIDEO_INFO_ADAPTER.validate_json(index_path.read_bytes())
    video = probe_video(files.original)
    with replace_atomically(index_path) as temporary_path:
        temporary_path.write_bytes(VIDEO_INFO_ADAPTER.dump_json(video))
    return video

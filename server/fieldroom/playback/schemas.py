from pydantic import ConfigDict

from fieldroom.assets.schemas import AssetRead
from fieldroom.core.schemas import ApiModel


class AssetDetail(AssetRead):
    # An optional field lets clients show a list item until its detail arrives.
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    # Null until the first segment of every rendition exists.
    playback_url: str | None = None


class PlaybackSources(ApiModel):
    playback_url: str | None
    is_transcode_finished: bool
    original_url: str
    # These describe the original, so that a client can tell whether its device decodes it.
    mime: str
    video_codec: str
    is_hdr: bool


class FrameTimestamps(ApiModel):
    # The average rate.
    fps: float
    frame_count: int
    # The presentation time of each frame, in seconds.
    timestamps: list[float]
    # The time at which the last frame ends.
    end_seconds: float

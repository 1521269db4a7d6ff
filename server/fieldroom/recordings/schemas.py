from datetime import datetime
from typing import Literal
from uuid import UUID

from fieldroom.assets.schemas import AssetRead
from fieldroom.core.events import ServerEvent
from fieldroom.core.schemas import ReadModel
from fieldroom.recordings.models import RecordingState


class RecordingRead(ReadModel):
    id: UUID
    session_id: UUID
    state: RecordingState
    created_at: datetime
    stopped_at: datetime | None
    is_interrupted: bool


class RecordingWithAssets(RecordingRead):
    """`assets` holds the composite, then one video per stream."""

    assets: list[AssetRead]


class TrackPointRead(ReadModel):
    # The position in the video.
    offset_ms: int
    lat: float
    lng: float


class RecordingInterrupted(ServerEvent):
    """MediaMTX stopped answering. The media captured until then is kept."""

    type: Literal["recording.interrupted"] = "recording.interrupted"
    session_id: UUID
    title: str

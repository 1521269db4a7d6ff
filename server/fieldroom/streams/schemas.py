from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import model_validator

from fieldroom.core.events import ClientEvent, ServerEvent
from fieldroom.core.schemas import ApiModel
from fieldroom.streams.models import StreamState


class StreamCreate(ApiModel):
    id: UUID
    session_id: UUID | None = None
    with_location: bool = False
    has_audio: bool = True
    has_video: bool = True
    is_muted: bool = False

    @model_validator(mode="after")
    def require_track(self) -> Self:
        if not (self.has_audio or self.has_video):
            raise ValueError("hasAudio or hasVideo must be true")
        return self


class StreamUpdate(ApiModel):
    """An absent field is unchanged."""

    is_muted: bool | None = None
    is_paused: bool | None = None
    with_location: bool | None = None


class StreamSummary(ApiModel):
    id: UUID
    session_id: UUID | None
    user_id: UUID
    user_name: str
    state: StreamState
    with_location: bool
    has_audio: bool
    has_video: bool
    is_muted: bool
    is_paused: bool
    is_reconnecting: bool
    viewer_count: int
    created_at: datetime
    ended_at: datetime | None


class StreamRead(StreamSummary):
    ingest_url: str
    whep_url: str
    playback_url: str
    audio_playback_url: str


class StreamStart(ClientEvent):
    """The publisher is about to send media, at first or after a pause."""

    type: Literal["stream.start"]
    stream_id: UUID


class StreamStop(ClientEvent):
    type: Literal["stream.stop"]
    stream_id: UUID


class StreamStateChanged(ServerEvent):
    type: Literal["stream.state"] = "stream.state"
    stream_id: UUID
    state: StreamState
    stream: StreamSummary


class StreamEnded(ServerEvent):
    type: Literal["stream.ended"] = "stream.ended"
    stream_id: UUID
    session_id: UUID | None

from datetime import datetime
from typing import Literal
from uuid import UUID

from fieldroom.assets.schemas import AssetRead
from fieldroom.core.events import ClientEvent, ServerEvent
from fieldroom.core.schemas import ApiModel, ReadModel, Timestamp, Title
from fieldroom.sessions.models import SessionState


class SessionCreate(ApiModel):
    id: UUID
    title: Title
    starts_at: Timestamp


class SessionUpdate(ApiModel):
    """An absent field is unchanged, and so is `startsAt` once the session has started."""

    title: Title | None = None
    starts_at: Timestamp | None = None


class ParticipantRead(ReadModel):
    user_id: UUID
    display_name: str


class SessionRead(ReadModel):
    id: UUID
    org_id: UUID
    title: str
    host_id: UUID
    host_name: str
    state: SessionState
    starts_at: datetime
    started_at: datetime | None
    ended_at: datetime | None
    channel_id: UUID
    canvas_url: str
    recording: bool
    recording_started_at: datetime | None
    stream_count: int
    cover_asset_id: UUID | None
    participants: list[ParticipantRead]


class SharedItemCreate(ApiModel):
    asset_id: UUID


class SharedItemRead(ReadModel):
    session_id: UUID
    asset_id: UUID
    shared_by: UUID
    shared_by_name: str
    shared_at: datetime
    asset: AssetRead


class SessionUpdated(ServerEvent):
    """The session, its shared items or its recordings changed, or it was cancelled."""

    type: Literal["session.updated"] = "session.updated"
    session_id: UUID


class SessionStarted(ServerEvent):
    type: Literal["session.started"] = "session.started"
    session_id: UUID
    title: str
    started_by: UUID


class RoomJoin(ClientEvent):
    """Repeated while the room is open, since presence expires."""

    type: Literal["room.join"]
    session_id: UUID


class RoomLeave(ClientEvent):
    type: Literal["room.leave"]
    session_id: UUID


class RoomPresence(ServerEvent):
    type: Literal["room.presence"] = "room.presence"
    session_id: UUID
    user_id: UUID
    is_present: bool

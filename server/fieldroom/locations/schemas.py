from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from fieldroom.assets.models import AssetKind
from fieldroom.core.events import ClientEvent, ServerEvent
from fieldroom.core.schemas import ApiModel, Latitude, Longitude, ReadModel, Timestamp


class LocationSharingUpdate(ApiModel):
    share_location: bool


class PingCreate(ApiModel):
    lat: Latitude
    lng: Longitude
    accuracy_m: Annotated[float, Field(ge=0)]
    at: Timestamp
    stream_id: UUID | None = None


class PositionRead(ReadModel):
    user_id: UUID
    lat: float
    lng: float
    accuracy_m: float
    at: datetime
    stream_id: UUID | None


class LocationPing(ClientEvent, PingCreate):
    type: Literal["location.ping"]


class LocationUpdate(ServerEvent, PositionRead):
    type: Literal["location.update"] = "location.update"


class LocationRemoved(ServerEvent):
    type: Literal["location.removed"] = "location.removed"
    user_id: UUID


class Bounds(ApiModel):
    """An inclusive box. It crosses the antimeridian when `west` is greater than `east`."""

    west: Longitude
    south: Latitude
    east: Longitude
    north: Latitude


class ClusterCover(ApiModel):
    """The most recently captured asset of a cluster."""

    id: UUID
    title: str
    kind: AssetKind
    has_preview: bool
    lat: float
    lng: float


class AssetCluster(ApiModel):
    count: int
    bounds: Bounds
    cover: ClusterCover

from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from fieldroom.assets.models import AssetKind, LocationSource, ProcessingState, UploadState
from fieldroom.core.events import ServerEvent
from fieldroom.core.schemas import (
    ApiModel,
    Latitude,
    Longitude,
    NotBlank,
    ReadModel,
    Timestamp,
    TimeZoneName,
    Title,
    WithoutNul,
)
from fieldroom.folders.models import Visibility
from fieldroom.tags.schemas import TagRead


class OptionalCoordinates(ApiModel):
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def normalise_coordinates(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        # Cameras without a fix record exactly 0,0.
        if self.lat == 0 and self.lng == 0:
            self.lat = self.lng = None
        return self


class AssetCreate(OptionalCoordinates):
    id: UUID
    folder_id: UUID
    title: Title
    file_name: Annotated[str, NotBlank, StringConstraints(max_length=255), WithoutNul]
    mime: Annotated[str, StringConstraints(strip_whitespace=True, to_lower=True, max_length=255)]
    size_bytes: Annotated[int, Field(gt=0)]
    captured_at: Timestamp | None = None
    time_zone: TimeZoneName = "UTC"
    location_source: LocationSource = LocationSource.EMBEDDED
    version_of: UUID | None = None


class AssetUpdate(OptionalCoordinates):
    """An absent field is unchanged. Null `lat` and `lng` remove the location."""

    title: Title | None = None
    folder_id: UUID | None = None
    location_source: LocationSource = LocationSource.MANUAL


class AssetCopy(ApiModel):
    id: UUID
    folder_id: UUID


class AssetRead(ReadModel):
    id: UUID
    org_id: UUID
    folder_id: UUID
    owner_id: UUID
    owner_name: str
    visibility: Visibility
    kind: AssetKind
    title: str
    file_name: str
    mime: str
    size_bytes: int
    sha256: str | None
    upload_state: UploadState
    processing_state: ProcessingState
    has_preview: bool
    placeholder_color: str | None
    width: int | None
    height: int | None
    duration_ms: int | None
    fps: float | None
    frame_count: int | None
    lat: float | None
    lng: float | None
    location_source: LocationSource
    captured_at: datetime
    created_at: datetime
    version_of: UUID | None
    version_number: int
    source_asset_id: UUID | None
    in_frame: int | None
    out_frame: int | None
    tags: list[TagRead]


class AssetUpdated(ServerEvent):
    """The asset was created, changed or deleted, or is no longer visible to the recipient."""

    type: Literal["asset.updated"] = "asset.updated"
    asset_id: UUID

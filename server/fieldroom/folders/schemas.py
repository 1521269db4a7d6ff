from datetime import datetime
from typing import Literal
from uuid import UUID

from fieldroom.core.events import ServerEvent
from fieldroom.core.schemas import ApiModel, Name, ReadModel
from fieldroom.folders.models import Visibility


class FolderCreate(ApiModel):
    id: UUID
    name: Name
    parent_id: UUID | None = None
    visibility: Visibility


class FolderUpdate(ApiModel):
    """An absent field is unchanged. A null `parentId` turns the folder into a bin."""

    name: Name | None = None
    parent_id: UUID | None = None
    visibility: Visibility | None = None


class FolderRead(ReadModel):
    id: UUID
    org_id: UUID
    parent_id: UUID | None
    name: str
    visibility: Visibility
    owner_id: UUID
    depth: int
    storage: Literal["server"] = "server"
    created_at: datetime


class FolderSummary(FolderRead):
    """A folder with figures for the visible assets directly inside it."""

    asset_count: int
    cover_asset_id: UUID | None


class FolderUpdated(ServerEvent):
    """The folder, and possibly everything below it, was created, changed or deleted."""

    type: Literal["folder.updated"] = "folder.updated"
    folder_id: UUID

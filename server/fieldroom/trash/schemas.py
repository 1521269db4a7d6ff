from datetime import datetime
from uuid import UUID

from fieldroom.assets.schemas import AssetRead
from fieldroom.core.schemas import ApiModel
from fieldroom.folders.schemas import FolderRead


class TrashedAsset(AssetRead):
    deleted_at: datetime


class TrashedFolder(FolderRead):
    deleted_at: datetime


class AssetRestore(ApiModel):
    """`folderId` is required when the asset's own folder is in the trash."""

    folder_id: UUID | None = None

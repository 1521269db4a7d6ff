from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, query_expression

from fieldroom.organisations.models import OwnedRow


class Visibility(StrEnum):
    PRIVATE = "private"
    SHARED = "shared"


class LibraryItem(OwnedRow):
    """A folder or an asset."""

    __abstract__ = True

    # The owner of the private folder that contains the item; null when the item is shared.
    private_owner_id: Mapped[UUID | None]
    deleted_at: Mapped[datetime | None]
    # The id of the item whose deletion moved this one to the trash. They are restored together.
    deletion_root_id: Mapped[UUID | None]

    @property
    def visibility(self) -> Visibility:
        return Visibility.SHARED if self.private_owner_id is None else Visibility.PRIVATE


class Folder(LibraryItem):
    __tablename__ = "folders"
    __table_args__ = (
        Index(None, "org_id", "name", "id"),
        Index(None, "path", postgresql_using="gin"),
    )

    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("folders.id"), index=True)
    name: Mapped[str]
    # The ids from the bin down to this folder, inclusive.
    path: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))

    # Loaded by `select_folder_summaries`.
    asset_count: Mapped[int] = query_expression()
    cover_asset_id: Mapped[UUID | None] = query_expression()

    @property
    def depth(self) -> int:
        return len(self.path) - 1

from datetime import datetime
from enum import StrEnum
from functools import reduce
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, MappedColumn, mapped_column, relationship, validates
from sqlalchemy.types import TypeEngine

from fieldroom.auth.models import User
from fieldroom.core.clock import get_utc_now
from fieldroom.folders.models import Folder, LibraryItem
from fieldroom.search.tokens import build_document_vector, build_label_vector, build_sort_key
from fieldroom.tags.models import Tag


class AssetKind(StrEnum):
    PHOTO = "photo"
    VIDEO = "video"
    DOCUMENT = "document"
    CLIP = "clip"


class UploadState(StrEnum):
    PENDING = "pending"
    UPLOADING = "uploading"
    DONE = "done"
    FAILED = "failed"


class ProcessingState(StrEnum):
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class LocationSource(StrEnum):
    EMBEDDED = "embedded"
    DEVICE = "device"
    MANUAL = "manual"


def map_index_column(column_type: TypeEngine[str]) -> MappedColumn[str]:
    return mapped_column(column_type, server_default="", deferred=True)


class Asset(LibraryItem):
    __tablename__ = "assets"
    __table_args__ = (
        Index(None, "org_id", "captured_at", "id"),
        Index(None, "org_id", "sort_title", "id"),
        Index(None, "org_id", "size_bytes", "id"),
        Index(None, "folder_id", "captured_at", "id"),
        Index(None, "version_of", postgresql_where=text("version_of IS NOT NULL")),
        Index(None, "source_asset_id", postgresql_where=text("source_asset_id IS NOT NULL")),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
        Index(None, "deletion_root_id", postgresql_where=text("deletion_root_id IS NOT NULL")),
        Index(None, "updated_at", postgresql_where=text("processing_state = 'pending'")),
    )

    folder_id: Mapped[UUID] = mapped_column(ForeignKey(Folder.id))
    kind: Mapped[AssetKind]
    title: Mapped[str]
    updated_at: Mapped[datetime] = mapped_column(default=get_utc_now, onupdate=get_utc_now)

    # Names the directory of the original. Copies of an asset share it.
    file_key: Mapped[UUID] = mapped_column(default=uuid4, index=True)
    file_name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    uploaded_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    upload_state: Mapped[UploadState] = mapped_column(default=UploadState.PENDING)
    sha256: Mapped[str | None]

    captured_at: Mapped[datetime]
    # True when the client gave no time, so that the time embedded in the file replaces it.
    is_capture_time_estimated: Mapped[bool] = mapped_column(default=False)
    # The zone in which an embedded time without a UTC offset is read.
    time_zone: Mapped[str] = mapped_column(default="UTC")
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    location_source: Mapped[LocationSource] = mapped_column(default=LocationSource.EMBEDDED)

    processing_state: Mapped[ProcessingState] = mapped_column(default=ProcessingState.PENDING)
    has_preview: Mapped[bool] = mapped_column(default=False)
    placeholder_color: Mapped[str | None]
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_ms: Mapped[int | None] = mapped_column(BigInteger)
    fps: Mapped[float | None]
    frame_count: Mapped[int | None]

    version_of: Mapped[UUID | None] = mapped_column(ForeignKey("assets.id", ondelete="SET NULL"))
    version_number: Mapped[int] = mapped_column(default=1)
    # True when the owner has uploaded a newer version, which lists show instead.
    is_superseded: Mapped[bool] = mapped_column(default=False)

    # A clip holds the frames of its source from `in_frame` up to, but not including, `out_frame`.
    source_asset_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("assets.id", ondelete="SET NULL")
    )
    in_frame: Mapped[int | None]
    out_frame: Mapped[int | None]

    # The search index. The validators below and `fieldroom.search.indexing` keep it current.
    sort_title: Mapped[str] = map_index_column(Text(collation="C"))
    document_text: Mapped[str] = map_index_column(Text())
    name_vector: Mapped[str] = map_index_column(TSVECTOR())
    folder_vector: Mapped[str] = map_index_column(TSVECTOR())
    tag_vector: Mapped[str] = map_index_column(TSVECTOR())
    text_vector: Mapped[str] = map_index_column(TSVECTOR())

    tags: Mapped[list[Tag]] = relationship(lazy="selectin", passive_deletes=True)
    owner: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def owner_name(self) -> str:
        return self.owner.display_name

    @property
    def original_id(self) -> UUID:
        return self.version_of or self.id

    @validates("title", "file_name")
    def index_name(self, column_name: str, value: str) -> str:
        names = {"title": self.title or "", "file_name": self.file_name or "", column_name: value}
        self.name_vector = build_label_vector(*names.values())
        self.sort_title = build_sort_key(names["title"])
        return value

    @validates("document_text")
    def index_document_text(self, _column_name: str, value: str) -> str:
        self.text_vector = build_document_vector(value)
        return value


SEARCH_COLUMNS = (Asset.name_vector, Asset.folder_vector, Asset.tag_vector, Asset.text_vector)
SEARCH_VECTOR = reduce(
    lambda left, right: left.op("||")(right), (column.expression for column in SEARCH_COLUMNS)
)
Index("ix_assets_search_vector", SEARCH_VECTOR, postgresql_using="gin")

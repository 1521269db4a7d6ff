from datetime import datetime
from enum import StrEnum
from pathlib import Path
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldroom.assets.models import Asset
from fieldroom.core.clock import get_utc_now
from fieldroom.core.database import Base
from fieldroom.core.settings import get_settings
from fieldroom.organisations.models import OwnedRow
from fieldroom.sessions.models import Session
from fieldroom.streams.models import Stream


class RecordingState(StrEnum):
    RUNNING = "running"
    # Stopped by a host, but MediaMTX may still be writing.
    STOPPING = "stopping"
    PROCESSING = "processing"
    DONE = "done"
    FAILED = "failed"


class Recording(OwnedRow):
    __tablename__ = "recordings"
    __table_args__ = (
        Index(
            "uq_recordings_running",
            "session_id",
            unique=True,
            postgresql_where=text("state = 'running'"),
        ),
    )

    session_id: Mapped[UUID] = mapped_column(ForeignKey(Session.id), index=True)
    state: Mapped[RecordingState] = mapped_column(default=RecordingState.RUNNING, index=True)
    stopped_at: Mapped[datetime | None]
    is_interrupted: Mapped[bool] = mapped_column(default=False)
    # When MediaMTX, or later the rendering job, was last known to be working on it.
    heartbeat_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    failure_count: Mapped[int] = mapped_column(default=0)

    session: Mapped[Session] = relationship(lazy="joined", innerjoin=True)
    assets: Mapped[list[Asset]] = relationship(
        secondary="recorded_videos", lazy="raise", viewonly=True, order_by=Asset.created_at
    )

    @property
    def directory(self) -> Path:
        return get_settings().media_directory.absolute() / "recordings" / str(self.id)


class RecordedVideo(Base):
    """An asset that a recording produced: one stream, or without `stream_id` the composite."""

    __tablename__ = "recorded_videos"

    asset_id: Mapped[UUID] = mapped_column(
        ForeignKey(Asset.id, ondelete="CASCADE"), primary_key=True
    )
    recording_id: Mapped[UUID] = mapped_column(ForeignKey(Recording.id), index=True)
    stream_id: Mapped[UUID | None] = mapped_column(ForeignKey(Stream.id))


class TrackPoint(Base):
    """A position of a stream's publisher during a recording."""

    __tablename__ = "track_points"

    recording_id: Mapped[UUID] = mapped_column(ForeignKey(Recording.id), primary_key=True)
    stream_id: Mapped[UUID] = mapped_column(ForeignKey(Stream.id), primary_key=True)
    at: Mapped[datetime] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
    # Set once the video exists, so that purging the video deletes its track.
    asset_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Asset.id, ondelete="CASCADE"), index=True
    )

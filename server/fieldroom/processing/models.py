from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from fieldroom.assets.models import ProcessingState
from fieldroom.core.clock import get_utc_now
from fieldroom.core.database import Base


class ProcessingStep(StrEnum):
    CLIP = "clip"
    ANALYSIS = "analysis"
    TRANSCODE = "transcode"


class ProcessingFailure(StrEnum):
    UNREADABLE = "unreadable"
    CRASHED = "crashed"
    STORAGE_FULL = "storage_full"
    SOURCE_DELETED = "source_deleted"


class MediaJob(Base):
    """One step of the work on an original, which all copies of the asset share."""

    __tablename__ = "media_jobs"
    __table_args__ = (Index(None, "updated_at", postgresql_where=text("state = 'pending'")),)

    file_key: Mapped[UUID] = mapped_column(primary_key=True)
    step: Mapped[ProcessingStep] = mapped_column(primary_key=True)
    state: Mapped[ProcessingState] = mapped_column(default=ProcessingState.PENDING)
    progress: Mapped[float] = mapped_column(default=0)
    failure: Mapped[ProcessingFailure | None]
    # Counted when an attempt starts, because a killed worker records nothing.
    attempt_count: Mapped[int] = mapped_column(default=0)
    lease_expires_at: Mapped[datetime | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_utc_now, onupdate=get_utc_now)

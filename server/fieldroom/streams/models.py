from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldroom.auth.models import User
from fieldroom.core.clock import get_utc_now
from fieldroom.organisations.models import OwnedRow
from fieldroom.sessions.models import Session


class StreamState(StrEnum):
    STARTING = "starting"
    LIVE = "live"
    STOPPED = "stopped"
    FAILED = "failed"


class Stream(OwnedRow):
    __tablename__ = "streams"

    session_id: Mapped[UUID | None] = mapped_column(ForeignKey(Session.id), index=True)
    has_audio: Mapped[bool]
    has_video: Mapped[bool]
    with_location: Mapped[bool]
    state: Mapped[StreamState] = mapped_column(default=StreamState.STARTING)
    is_muted: Mapped[bool] = mapped_column(default=False)
    paused_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None] = mapped_column(index=True)

    # Written by the monitor, from what MediaMTX reports.
    is_reconnecting: Mapped[bool] = mapped_column(default=False)
    received_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    last_active_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    viewer_count: Mapped[int] = mapped_column(default=0)

    owner: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def user_id(self) -> UUID:
        return self.owner_id

    @property
    def user_name(self) -> str:
        return self.owner.display_name

    @property
    def is_paused(self) -> bool:
        return self.paused_at is not None

    @property
    def media_path(self) -> str:
        """The path in MediaMTX. The prefix lets one rule record every stream of a session."""
        return f"{self.session_id or 'standalone'}/{self.id}"

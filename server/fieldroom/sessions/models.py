from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from fieldroom.assets.models import Asset
from fieldroom.auth.models import User
from fieldroom.chat.models import Channel
from fieldroom.core.clock import get_utc_now
from fieldroom.core.database import Base
from fieldroom.core.settings import get_settings
from fieldroom.organisations.models import OwnedRow


class SessionState(StrEnum):
    SCHEDULED = "scheduled"
    LIVE = "live"
    ENDED = "ended"


class Participant(Base):
    """A member who has the room open."""

    __tablename__ = "participants"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    joined_at: Mapped[datetime]
    last_seen_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def display_name(self) -> str:
        return self.user.display_name


class Session(OwnedRow):
    """A meeting. Its owner is its host."""

    __tablename__ = "sessions"
    __table_args__ = (Index(None, "org_id", "starts_at", "id"),)

    title: Mapped[str]
    starts_at: Mapped[datetime]
    state: Mapped[SessionState] = mapped_column(default=SessionState.SCHEDULED)
    started_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    channel_id: Mapped[UUID] = mapped_column(ForeignKey(Channel.id))

    host: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    # Loaded by `select_session_summaries`.
    participants: Mapped[list[Participant]] = relationship(
        lazy="raise", viewonly=True, order_by=Participant.joined_at
    )
    stream_count: Mapped[int] = query_expression()
    recording_started_at: Mapped[datetime | None] = query_expression()
    cover_asset_id: Mapped[UUID | None] = query_expression()

    @property
    def host_id(self) -> UUID:
        return self.owner_id

    @property
    def host_name(self) -> str:
        return self.host.display_name

    @property
    def recording(self) -> bool:
        return self.recording_started_at is not None

    @property
    def canvas_url(self) -> str:
        return get_settings().build_public_url("/canvas/page/index.html")


class SharedItem(Base):
    __tablename__ = "shared_items"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey(Session.id, ondelete="CASCADE"), primary_key=True
    )
    asset_id: Mapped[UUID] = mapped_column(
        ForeignKey(Asset.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    shared_by: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    shared_at: Mapped[datetime] = mapped_column(default=get_utc_now)

    asset: Mapped[Asset] = relationship(lazy="selectin")
    sharer: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def shared_by_name(self) -> str:
        return self.sharer.display_name

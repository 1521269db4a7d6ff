from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    UniqueConstraint,
    Uuid,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from fieldroom.assets.models import Asset
from fieldroom.auth.models import User
from fieldroom.core.clock import get_utc_now
from fieldroom.core.database import Base
from fieldroom.organisations.models import Member, OwnedRow


class ChannelType(StrEnum):
    DIRECT = "direct"
    GROUP = "group"
    BROADCAST = "broadcast"


class Channel(OwnedRow):
    __tablename__ = "channels"
    __table_args__ = (UniqueConstraint("org_id", "direct_user_ids"),)

    type: Mapped[ChannelType]
    # Empty for a direct channel, which each member sees under the other's name.
    name: Mapped[str]
    # The sorted pair of a direct channel.
    direct_user_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
    is_session: Mapped[bool] = mapped_column(default=False)
    last_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    last_activity_at: Mapped[datetime] = mapped_column(default=get_utc_now)

    # Loaded for one member by `select_channel_summaries`.
    display_name: Mapped[str] = query_expression()
    member_ids: Mapped[list[UUID] | None] = query_expression()
    last_read_sequence: Mapped[int] = query_expression()
    unread_count: Mapped[int] = query_expression()

    @property
    def is_organisation_wide(self) -> bool:
        return self.is_session or self.type is ChannelType.BROADCAST


class ChannelMember(Base):
    """A member's read position. It also grants access, unless the channel is organisation-wide."""

    __tablename__ = "channel_members"
    __table_args__ = (
        ForeignKeyConstraint(
            ["org_id", "user_id"], [Member.org_id, Member.user_id], ondelete="CASCADE"
        ),
        Index(None, "org_id", "user_id"),
    )

    channel_id: Mapped[UUID] = mapped_column(
        ForeignKey(Channel.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID]
    last_read_sequence: Mapped[int] = mapped_column(BigInteger)


class Message(OwnedRow):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("channel_id", "sequence"),
        Index(None, "channel_id", "sequence", postgresql_where=text("is_deleted")),
        Index(None, "asset_id", postgresql_where=text("asset_id IS NOT NULL")),
    )

    channel_id: Mapped[UUID] = mapped_column(ForeignKey(Channel.id, ondelete="CASCADE"))
    # Consecutive from 1 in each channel. A deleted message keeps its row, so there is no gap.
    sequence: Mapped[int] = mapped_column(BigInteger)
    body: Mapped[str]
    asset_id: Mapped[UUID | None] = mapped_column(ForeignKey(Asset.id, ondelete="SET NULL"))
    has_attachment: Mapped[bool]
    is_deleted: Mapped[bool] = mapped_column(default=False)

    owner: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def user_id(self) -> UUID:
        return self.owner_id

    @property
    def user_name(self) -> str:
        return self.owner.display_name

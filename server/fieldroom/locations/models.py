from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from fieldroom.assets.models import Asset
from fieldroom.core.database import Base
from fieldroom.organisations.models import Member


class Position(Base):
    """A member's latest ping. Earlier ones are not kept."""

    __tablename__ = "positions"
    __table_args__ = (
        ForeignKeyConstraint(
            ["org_id", "user_id"], [Member.org_id, Member.user_id], ondelete="CASCADE"
        ),
    )

    org_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    stream_id: Mapped[UUID | None]
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
    at: Mapped[datetime]


# Covers the cluster query, which therefore reads no table rows.
Index(
    "ix_assets_map",
    Asset.org_id,
    Asset.lng,
    Asset.lat,
    postgresql_include=["captured_at", "private_owner_id", "kind"],
    postgresql_where=text(
        "lng IS NOT NULL AND deleted_at IS NULL AND NOT is_superseded AND upload_state = 'done'"
    ),
)

from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from fieldroom.assets.models import Asset
from fieldroom.organisations.models import OwnedRow
from fieldroom.sessions.models import Session


class CanvasElement(OwnedRow):
    """A shape on a session's canvas. Only `is_erased` changes, and `revision` with it."""

    __tablename__ = "canvas_elements"
    __table_args__ = (Index(None, "session_id", "z_index"),)

    session_id: Mapped[UUID] = mapped_column(ForeignKey(Session.id, ondelete="CASCADE"))
    z_index: Mapped[int] = mapped_column(BigInteger, Identity())
    shape: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # The asset that an image shape shows.
    asset_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Asset.id, ondelete="CASCADE"), index=True
    )
    is_erased: Mapped[bool] = mapped_column(default=False)
    revision: Mapped[int] = mapped_column(default=1)

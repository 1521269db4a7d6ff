from datetime import datetime
from urllib.parse import urlencode
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldroom.auth.models import User
from fieldroom.core.settings import get_settings
from fieldroom.organisations.models import Organisation, OwnedRow
from fieldroom.organisations.permissions import Role


class Invitation(OwnedRow):
    __tablename__ = "invitations"

    # The command line creates the first admin's invitation, which has no owner.
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), nullable=True)
    # Lower case.
    email: Mapped[str] = mapped_column(index=True)
    role: Mapped[Role]
    is_mailed: Mapped[bool] = mapped_column(default=False, server_default="false")
    accepted_at: Mapped[datetime | None]

    organisation: Mapped[Organisation] = relationship(lazy="selectin")

    @property
    def link(self) -> str:
        """A web URL, because mail clients do not link custom schemes. It grants no access."""
        return get_settings().build_public_url(
            f"/join?{urlencode({'label': self.organisation.name})}"
        )

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fieldroom.auth.models import User
from fieldroom.organisations.models import OwnedRow
from fieldroom.organisations.permissions import Role


class Invitation(OwnedRow):
    __tablename__ = "invitations"

    # The command line creates the first admin's invitation, which has no owner.
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), nullable=True)
    # Lower case.
    email: Mapped[str] = mapped_column(index=True)
    role: Mapped[Role]
    accepted_at: Mapped[datetime | None]

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldroom.auth.models import User
from fieldroom.core.clock import get_utc_now
from fieldroom.core.database import Base
from fieldroom.core.errors import ForbiddenError
from fieldroom.organisations.permissions import ROLE_PERMISSIONS, Permission, Role


class Organisation(Base):
    __tablename__ = "organisations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]


class Member(Base):
    __tablename__ = "members"

    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True, index=True)
    role: Mapped[Role]
    share_location: Mapped[bool] = mapped_column(default=False)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def display_name(self) -> str:
        return self.user.display_name

    def has_permission(self, permission: Permission) -> bool:
        return permission in ROLE_PERMISSIONS[self.role]

    def require_permission(self, permission: Permission) -> None:
        if not self.has_permission(permission):
            raise ForbiddenError("permission_denied", f"Role {self.role} lacks {permission}.")

    def can_manage(self, row: "OwnedRow") -> bool:
        return row.owner_id == self.user_id or self.has_permission(Permission.MANAGE_ALL_CONTENT)

    def require_ownership(self, row: "OwnedRow") -> None:
        if not self.can_manage(row):
            raise ForbiddenError("permission_denied", f"Another member owns {row.id}.")


class OwnedRow(Base):
    """A row that a member creates in an organisation, under a client-generated id."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id), sort_order=-1)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), sort_order=-1)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now, sort_order=-1)

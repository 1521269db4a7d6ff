from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldroom.auth.models import User
from fieldroom.core.clock import get_utc_now
from fieldroom.core.database import Base
from fieldroom.organisations.models import Organisation


class Action(StrEnum):
    """`<target type>.<verb>`: the first part is the type of the entry's `target_id`."""

    ASSET_CREATED = "asset.created"
    ASSET_MOVED = "asset.moved"
    ASSET_SHARED = "asset.shared"
    ASSET_UNSHARED = "asset.unshared"
    ASSET_DELETED = "asset.deleted"
    ASSET_RESTORED = "asset.restored"
    ASSET_TAGGED = "asset.tagged"
    ASSET_UNTAGGED = "asset.untagged"
    ATTRIBUTE_CREATED = "attribute.created"
    ATTRIBUTE_DELETED = "attribute.deleted"
    CHANNEL_CREATED = "channel.created"
    CHANNEL_MESSAGE_DELETED = "channel.message_deleted"
    EVENT_CREATED = "event.created"
    EVENT_DELETED = "event.deleted"
    FOLDER_CREATED = "folder.created"
    FOLDER_MOVED = "folder.moved"
    FOLDER_SHARED = "folder.shared"
    FOLDER_UNSHARED = "folder.unshared"
    FOLDER_DELETED = "folder.deleted"
    FOLDER_RESTORED = "folder.restored"
    INVITATION_CREATED = "invitation.created"
    INVITATION_REVOKED = "invitation.revoked"
    MEMBER_JOINED = "member.joined"
    MEMBER_ROLE_CHANGED = "member.role_changed"
    MEMBER_REMOVED = "member.removed"
    SESSION_CREATED = "session.created"
    SESSION_STARTED = "session.started"
    SESSION_ENDED = "session.ended"
    SESSION_CANCELLED = "session.cancelled"
    SESSION_RECORDING_STARTED = "session.recording_started"
    SESSION_RECORDING_STOPPED = "session.recording_stopped"
    STREAM_STARTED = "stream.started"
    STREAM_STOPPED = "stream.stopped"
    TASK_CREATED = "task.created"
    TASK_DELETED = "task.deleted"


class ActivityLog(Base):
    __tablename__ = "activity_logs"
    __table_args__ = (
        Index(None, "org_id", "at", "id"),
        Index(None, "org_id", "user_id", "at", "id"),
        Index(None, "org_id", "action", "at", "id"),
        Index(None, "target_id", "at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    action: Mapped[Action]
    # An entry outlives its target, so it has no foreign key and keeps the target's name.
    target_id: Mapped[UUID]
    target_name: Mapped[str]
    # The second operand of the action, such as the new role.
    detail: Mapped[str | None]
    at: Mapped[datetime] = mapped_column(default=get_utc_now)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def user_name(self) -> str:
        return self.user.display_name

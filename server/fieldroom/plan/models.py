from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from fieldroom.auth.models import User
from fieldroom.organisations.models import OwnedRow
from fieldroom.sessions.models import Session


class Event(OwnedRow):
    __tablename__ = "events"
    # An overlap is bounded on one side in each index: `start` suits old months, `end` recent ones.
    __table_args__ = (Index(None, "org_id", "start", "id", "end"), Index(None, "org_id", "end"))

    title: Mapped[str]
    start: Mapped[datetime]
    # Exclusive.
    end: Mapped[datetime]
    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Session.id, ondelete="SET NULL"), index=True
    )


class TaskStatus(StrEnum):
    OPEN = "open"
    DOING = "doing"
    DONE = "done"


class Task(OwnedRow):
    __tablename__ = "tasks"
    __table_args__ = (Index(None, "org_id", "created_at", "id"),)

    title: Mapped[str]
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id), index=True)
    # A calendar day, the same in every time zone.
    due: Mapped[date | None]
    status: Mapped[TaskStatus]

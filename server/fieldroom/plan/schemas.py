from datetime import date, datetime
from typing import Literal
from uuid import UUID

from fieldroom.core.events import ServerEvent
from fieldroom.core.schemas import ApiModel, ReadModel, Timestamp, Title
from fieldroom.plan.models import TaskStatus


class EventCreate(ApiModel):
    id: UUID
    title: Title
    start: Timestamp
    end: Timestamp
    session_id: UUID | None = None


class EventUpdate(ApiModel):
    """An absent field is unchanged. A null `sessionId` removes the link."""

    title: Title | None = None
    start: Timestamp | None = None
    end: Timestamp | None = None
    session_id: UUID | None = None


class EventRead(ReadModel):
    id: UUID
    org_id: UUID
    owner_id: UUID
    title: str
    start: datetime
    end: datetime
    session_id: UUID | None


class EventUpdated(ServerEvent):
    type: Literal["event.updated"] = "event.updated"
    event_id: UUID


class TaskCreate(ApiModel):
    id: UUID
    title: Title
    assignee_id: UUID | None = None
    due: date | None = None
    status: TaskStatus = TaskStatus.OPEN


class TaskUpdate(ApiModel):
    """An absent field is unchanged. A null `assigneeId` or `due` removes it."""

    title: Title | None = None
    assignee_id: UUID | None = None
    due: date | None = None
    status: TaskStatus | None = None


class TaskRead(ReadModel):
    id: UUID
    org_id: UUID
    owner_id: UUID
    title: str
    assignee_id: UUID | None
    due: date | None
    status: TaskStatus


class TaskUpdated(ServerEvent):
    type: Literal["task.updated"] = "task.updated"
    task_id: UUID


class TaskAssigned(ServerEvent):
    """Sent to a member whom someone else has just assigned."""

    type: Literal["task.assigned"] = "task.assigned"
    task_id: UUID
    title: str

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from sqlalchemy import select

from fieldroom.core.database import Database
from fieldroom.core.pagination import Page, Paging, fetch_page
from fieldroom.core.schemas import Timestamp
from fieldroom.organisations.dependencies import CurrentMember
from fieldroom.organisations.idempotency import find_created_row
from fieldroom.plan import event_service, task_service
from fieldroom.plan.models import Event, Task
from fieldroom.plan.schemas import (
    EventCreate,
    EventRead,
    EventUpdate,
    TaskCreate,
    TaskRead,
    TaskUpdate,
)

router = APIRouter(tags=["plan"])


@router.get("/events")
async def list_events(
    db: Database,
    member: CurrentMember,
    paging: Paging,
    range_start: Annotated[Timestamp | None, Query(alias="from")] = None,
    range_end: Annotated[Timestamp | None, Query(alias="to")] = None,
) -> Page[EventRead]:
    """List the events that overlap [`from`, `to`), earliest first."""
    statement = select(Event).filter_by(org_id=member.org_id)
    if range_start is not None:
        statement = statement.where(Event.end > range_start)
    if range_end is not None:
        statement = statement.where(Event.start < range_end)
    return await fetch_page(
        db, statement, paging, keys=[Event.start, Event.id], serialize=EventRead.model_validate
    )


@router.post("/events", status_code=201)
async def create_event(
    db: Database, member: CurrentMember, body: EventCreate, response: Response
) -> EventRead:
    existing = await find_created_row(db, member, Event, body.id, response)
    return EventRead.model_validate(existing or await event_service.create_event(db, member, body))


@router.patch("/events/{event_id}")
async def update_event(
    db: Database, member: CurrentMember, event_id: UUID, body: EventUpdate
) -> EventRead:
    return EventRead.model_validate(await event_service.update_event(db, member, event_id, body))


@router.delete("/events/{event_id}", status_code=204)
async def delete_event(db: Database, member: CurrentMember, event_id: UUID) -> None:
    await event_service.delete_event(db, member, event_id)


@router.get("/tasks")
async def list_tasks(db: Database, member: CurrentMember, paging: Paging) -> Page[TaskRead]:
    """List tasks, newest first. A field member gets only those assigned to them."""
    return await fetch_page(
        db,
        task_service.select_visible_tasks(member),
        paging,
        keys=[Task.created_at, Task.id],
        descending=True,
        serialize=TaskRead.model_validate,
    )


@router.post("/tasks", status_code=201)
async def create_task(
    db: Database, member: CurrentMember, body: TaskCreate, response: Response
) -> TaskRead:
    existing = await find_created_row(db, member, Task, body.id, response)
    return TaskRead.model_validate(existing or await task_service.create_task(db, member, body))


@router.patch("/tasks/{task_id}")
async def update_task(
    db: Database, member: CurrentMember, task_id: UUID, body: TaskUpdate
) -> TaskRead:
    return TaskRead.model_validate(await task_service.update_task(db, member, task_id, body))


@router.delete("/tasks/{task_id}", status_code=204)
async def delete_task(db: Database, member: CurrentMember, task_id: UUID) -> None:
    await task_service.delete_task(db, member, task_id)

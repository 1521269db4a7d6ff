from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.activity.models import Action
from fieldroom.activity.service import record_activity
from fieldroom.core.errors import InvalidInputError, NotFoundError
from fieldroom.core.events import Audience, publish_after_commit
from fieldroom.organisations.models import Member
from fieldroom.organisations.permissions import Permission
from fieldroom.plan.models import Event
from fieldroom.plan.schemas import EventCreate, EventUpdate, EventUpdated
from fieldroom.sessions.queries import get_visible_session


async def create_event(db: AsyncSession, member: Member, request: EventCreate) -> Event:
    member.require_permission(Permission.MANAGE_PLAN)
    await check_session(db, member, request.session_id)
    event = Event(
        **request.model_dump(by_alias=False), org_id=member.org_id, owner_id=member.user_id
    )
    check_duration(event)
    db.add(event)
    record_activity(db, member, Action.EVENT_CREATED, event.id, event.title)
    publish_event_update(db, event)
    return event


async def update_event(
    db: AsyncSession, member: Member, event_id: UUID, request: EventUpdate
) -> Event:
    event = await lock_own_event(db, member, event_id)
    if "session_id" in request.model_fields_set:
        await check_session(db, member, request.session_id)
        event.session_id = request.session_id
    event.title = request.title or event.title
    event.start = request.start or event.start
    event.end = request.end or event.end
    check_duration(event)
    publish_event_update(db, event)
    return event


async def delete_event(db: AsyncSession, member: Member, event_id: UUID) -> None:
    event = await lock_own_event(db, member, event_id)
    await db.delete(event)
    record_activity(db, member, Action.EVENT_DELETED, event.id, event.title)
    publish_event_update(db, event)


async def lock_own_event(db: AsyncSession, member: Member, event_id: UUID) -> Event:
    member.require_permission(Permission.MANAGE_PLAN)
    event = await db.scalar(
        select(Event).filter_by(id=event_id, org_id=member.org_id).with_for_update()
    )
    if event is None:
        raise NotFoundError("event", event_id)
    member.require_ownership(event)
    return event


async def check_session(db: AsyncSession, member: Member, session_id: UUID | None) -> None:
    if session_id is not None:
        await get_visible_session(db, member, session_id)


def check_duration(event: Event) -> None:
    if event.end <= event.start:
        raise InvalidInputError("event_ends_before_start", "end must be later than start.")


def publish_event_update(db: AsyncSession, event: Event) -> None:
    publish_after_commit(db, EventUpdated(event_id=event.id), Audience(org_id=event.org_id))

"""Publishes socket events to every API worker through Redis."""

from functools import partial
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.core.database import call_after_commit
from fieldroom.core.redis import build_redis_key, get_redis
from fieldroom.core.schemas import ApiModel


class ServerEvent(ApiModel):
    """A frame sent to clients. Each direct subclass narrows `type` and appears in openapi.json."""

    type: str


class ClientEvent(ApiModel):
    """A frame sent by clients. Each direct subclass narrows `type` and appears in openapi.json."""

    type: str


class Audience(BaseModel):
    """The members of `org_id` who receive an event: all of them unless `user_ids` is set."""

    org_id: UUID
    user_ids: set[UUID] | None = None
    include_admins: bool = False
    # Selects the sockets opened for this topic, such as one canvas, instead of those on `/ws`.
    topic: str | None = None


class Envelope(BaseModel):
    audience: Audience
    event_type: str
    frame: str


def get_event_channel() -> str:
    return build_redis_key("events")


async def publish_event(event: ServerEvent, audience: Audience) -> None:
    envelope = Envelope(audience=audience, event_type=event.type, frame=event.model_dump_json())
    await get_redis().publish(get_event_channel(), envelope.model_dump_json())


def publish_after_commit(db: AsyncSession, event: ServerEvent, audience: Audience) -> None:
    call_after_commit(db, partial(publish_event, event, audience))

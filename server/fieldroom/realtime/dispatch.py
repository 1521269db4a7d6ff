"""Routes client frames to the handlers that each domain registers in its `frames` module."""

from collections.abc import Awaitable, Callable
from typing import Any, TypeVar, get_args

from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.core.database import open_transaction
from fieldroom.core.errors import InvalidInputError
from fieldroom.core.events import ClientEvent, ServerEvent
from fieldroom.core.problems import build_validation_error
from fieldroom.core.rate_limit import enforce_rate_limit
from fieldroom.organisations.dependencies import load_member
from fieldroom.organisations.models import Member
from fieldroom.realtime.connection import Connection

MAX_FRAMES_PER_MINUTE = 6000

EventT = TypeVar("EventT", bound=ClientEvent)
# A handler runs in its own transaction and may return a reply for the sender.
FrameHandler = Callable[[AsyncSession, Member, EventT], Awaitable[ServerEvent | None]]

handlers_by_type: dict[str, tuple[type[ClientEvent], FrameHandler[Any]]] = {}


def register_frame_handler(
    schema: type[EventT],
) -> Callable[[FrameHandler[EventT]], FrameHandler[EventT]]:
    def add_handler(handler: FrameHandler[EventT]) -> FrameHandler[EventT]:
        [event_type] = get_args(schema.model_fields["type"].annotation)
        handlers_by_type[event_type] = (schema, handler)
        return handler

    return add_handler


def parse_frame(schema: type[EventT], frame: str | bytes) -> EventT:
    try:
        return schema.model_validate_json(frame)
    except ValidationError as error:
        raise build_validation_error(error.errors()) from error


async def dispatch_frame(connection: Connection, frame: str | bytes) -> None:
    await enforce_rate_limit(f"socket:{connection.user_id}", MAX_FRAMES_PER_MINUTE)
    event_type = parse_frame(ClientEvent, frame).type
    if event_type not in handlers_by_type:
        raise InvalidInputError("unknown_event_type", f"type {event_type[:40]!r} is not supported.")
    schema, handler = handlers_by_type[event_type]
    event = parse_frame(schema, frame)
    async with open_transaction() as db:
        member = await load_member(db, connection.org_id, connection.user_id)
        reply = await handler(db, member, event)
    if reply is not None:
        connection.send_event(reply)

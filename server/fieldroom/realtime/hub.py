"""Relays events from this process's one Redis subscription to its sockets."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import structlog
from redis import RedisError

from fieldroom.core.events import Envelope, get_event_channel
from fieldroom.core.redis import get_redis
from fieldroom.organisations.schemas import MemberUpdated
from fieldroom.realtime.connection import Connection
from fieldroom.realtime.schemas import CloseCode

RESUBSCRIBE_DELAY_SECONDS = 1
POLL_TIMEOUT_SECONDS = 3

logger = structlog.get_logger()


class Hub:
    def __init__(self) -> None:
        self.connections_by_org: dict[UUID, set[Connection]] = defaultdict(set)
        self.subscribed = asyncio.Event()

    @contextmanager
    def register_connection(self, connection: Connection) -> Iterator[None]:
        self.connections_by_org[connection.org_id].add(connection)
        try:
            yield
        finally:
            self.connections_by_org[connection.org_id].remove(connection)

    async def relay_events(self) -> None:
        while True:
            try:
                await self._consume_subscription()
            except (RedisError, OSError) as error:
                logger.warning("event_subscription_lost", reason=str(error))
            self.subscribed.clear()
            self._close_connections()
            await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def _consume_subscription(self) -> None:
        async with get_redis().pubsub() as subscription:
            await subscription.subscribe(get_event_channel())
            while True:
                match await subscription.get_message(timeout=POLL_TIMEOUT_SECONDS):
                    case {"type": "message", "data": data}:
                        self._deliver_envelope(Envelope.model_validate_json(data))
                    case {"type": "subscribe"}:
                        # redis-py resubscribes by itself, and events in between are lost.
                        self._close_connections()
                        self.subscribed.set()
                    case None:
                        # A connection that was dropped silently fails only when written to.
                        await subscription.ping()

    def _deliver_envelope(self, envelope: Envelope) -> None:
        connections = self.connections_by_org[envelope.audience.org_id]
        for connection in connections:
            if connection.is_in_audience(envelope.audience):
                connection.send_frame(envelope.frame)
        if envelope.event_type == "member.updated":
            apply_member_update(connections, MemberUpdated.model_validate_json(envelope.frame))

    def _close_connections(self) -> None:
        for connections in self.connections_by_org.values():
            for connection in connections:
                connection.close(CloseCode.RESYNC)


def apply_member_update(connections: set[Connection], event: MemberUpdated) -> None:
    for connection in connections:
        if connection.user_id != event.user_id:
            continue
        if event.role is None:
            connection.close(CloseCode.FORBIDDEN)
        else:
            connection.role = event.role


hub = Hub()

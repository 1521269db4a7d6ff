import asyncio
import json
from contextlib import asynccontextmanager
from uuid import uuid4

from websockets.asyncio.client import ClientConnection, connect

from fieldroom.core.events import Audience, ServerEvent, publish_event
from tests.support.processes import WAIT_TIMEOUT_SECONDS


class EventSocket(ClientConnection):
    org_id = None

    async def send_event(self, event_type, **fields):
        await self.send(json.dumps({"type": event_type, **fields}))

    async def receive_event(self, event_type=None):
        """Return the next event, skipping those that are not of `event_type`."""
        async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
            while True:
                event = json.loads(await self.recv())
                if event_type in (None, event["type"]):
                    return event

    async def drain_events(self):
        """Return every event published so far. A marker event ends the wait, not a delay."""
        marker = f"marker.{uuid4()}"
        await publish_event(ServerEvent(type=marker), Audience(org_id=self.org_id))
        events = []
        while (event := await self.receive_event())["type"] != marker:
            events.append(event)
        return [event for event in events if not event["type"].startswith("marker.")]

    async def wait_for_close_code(self):
        await asyncio.wait_for(self.wait_closed(), WAIT_TIMEOUT_SECONDS)
        return self.close_code


def connect_raw_socket(client, path="/ws", headers=None):
    """Connect to the API process at the `base_url` of `client`."""
    url = str(client.base_url.copy_with(scheme="ws", path=path))
    return connect(url, additional_headers=headers, create_connection=EventSocket, max_queue=None)


@asynccontextmanager
async def connect_socket(client):
    async with connect_raw_socket(client, headers=client.auth_headers) as socket:
        socket.org_id = client.member.org_id
        await socket.receive_event("ready")
        yield socket

"""Simulated members who, like the app, repeat each write until the server acknowledges it."""

import asyncio
import hashlib
import json
from collections import Counter, defaultdict
from contextlib import suppress
from random import Random

import httpx2
from PIL import Image
from websockets import WebSocketException
from websockets.asyncio.client import connect

from tests.support.chat import post_message
from tests.support.clients import generate_id
from tests.support.locations import build_ping
from tests.support.media import encode_image
from tests.support.processes import wait_until
from tests.support.sockets import EventSocket

CHUNK_BYTES = 8192
MAX_IDLE_SECONDS = 12
RETRY_DELAY_SECONDS = 1
PROGRESS_RESPONSE_COUNT = 60


class Workload:
    """What the members were told, to compare with what the server holds afterwards."""

    def __init__(self, api_addresses):
        self.api_addresses = api_addresses
        self.stopped = asyncio.Event()
        self.status_counts = Counter()
        self.close_code_counts = Counter()
        self.hashes_by_asset_id = {}
        self.message_ids_by_channel_id = defaultdict(list)

    async def wait_for_progress(self):
        expected_count = self.status_counts[200] + PROGRESS_RESPONSE_COUNT

        async def has_progressed():
            return self.status_counts[200] >= expected_count

        await wait_until(has_progressed)


class SimulatedMember:
    def __init__(self, workload, client, folder, channel_id, seed):
        self.workload = workload
        self.client = client
        self.folder = folder
        self.channel_id = channel_id
        self.random = Random(seed)
        self.socket = None

    async def run_actions(self):
        actions = [self.upload_photo, self.send_message, self.send_ping, self.search_assets]
        while True:
            with suppress(TimeoutError):
                idle_seconds = self.random.uniform(0, MAX_IDLE_SECONDS)
                await asyncio.wait_for(self.workload.stopped.wait(), idle_seconds)
                return
            [action] = self.random.choices(actions, weights=[1, 4, 3, 2])
            await action()

    async def keep_socket_open(self):
        while True:
            with suppress(OSError, WebSocketException):
                await self.consume_socket()
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def consume_socket(self):
        url = f"ws://{self.random.choice(self.workload.api_addresses)}/ws"
        options = {"additional_headers": self.client.auth_headers, "create_connection": EventSocket}
        async with connect(url, max_queue=None, **options) as socket:
            try:
                async for frame in socket:
                    if self.socket is None and json.loads(frame)["type"] == "ready":
                        self.socket = socket
            finally:
                self.socket = None
                self.workload.close_code_counts[socket.close_code] += 1

    async def retry_request(self, send_request):
        """Return the first response below 500, choosing an API process for each attempt."""
        while True:
            self.client.base_url = f"http://{self.random.choice(self.workload.api_addresses)}"
            with suppress(httpx2.TransportError):
                response = await send_request()
                self.workload.status_counts[response.status_code] += 1
                if not response.is_server_error:
                    return response
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def upload_photo(self):
        asset_id = generate_id()
        data = encode_image(Image.frombytes("L", (200, 200), self.random.randbytes(200 * 200)))
        response = await self.retry_request(
            lambda: self.client.declare_asset(self.folder, id=asset_id, sizeBytes=len(data))
        )
        response.raise_for_status()
        offset = 0
        while offset < len(data):
            offset = await self.upload_chunk(asset_id, data[offset : offset + CHUNK_BYTES], offset)
        self.workload.hashes_by_asset_id[asset_id] = hashlib.sha256(data).hexdigest()

    async def upload_chunk(self, asset_id, chunk, offset):
        """Return the server's offset. A 409 means that an earlier attempt was stored."""
        response = await self.retry_request(lambda: self.client.send_chunk(asset_id, chunk, offset))
        if response.status_code == 409:
            path = f"/assets/{asset_id}/upload"
            response = await self.retry_request(lambda: self.client.get(path))
        return response.raise_for_status().json()["offset"]

    async def send_message(self):
        message_id = generate_id()
        response = await self.retry_request(
            lambda: post_message(self.client, self.channel_id, id=message_id)
        )
        response.raise_for_status()
        self.workload.message_ids_by_channel_id[self.channel_id].append(message_id)

    async def send_ping(self):
        ping = build_ping(lat=self.random.uniform(50, 55))
        if self.socket:
            with suppress(WebSocketException):
                await self.socket.send_event("location.ping", **ping)

    async def search_assets(self):
        response = await self.retry_request(lambda: self.client.get("/search?q=photo&limit=20"))
        response.raise_for_status()

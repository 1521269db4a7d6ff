"""Runs API workers as separate processes, on a Redis of their own that a test may restart."""

import asyncio
import os
import sys
from contextlib import AsyncExitStack, asynccontextmanager, suppress

import httpx2
from websockets.asyncio.client import connect

from tests.support.processes import find_free_address, kill_process, wait_until
from tests.support.sockets import EventSocket


class Cluster:
    def __init__(self, exit_stack, directory, worker_count):
        self.exit_stack = exit_stack
        self.directory = directory
        self.redis_address = find_free_address()
        self.worker_addresses = [find_free_address() for _ in range(worker_count)]

    async def start_process(self, *command, **options):
        process = await asyncio.create_subprocess_exec(*command, **options)
        self.exit_stack.push_async_callback(kill_process, process)
        return process

    async def start_redis(self):
        host, port = self.redis_address.split(":")
        self.redis_process = await self.start_process(
            *["redis-server", "--bind", host, "--port", port, "--save", ""], cwd=self.directory
        )

    async def kill_redis(self):
        await kill_process(self.redis_process)

    async def start_workers(self):
        environment = os.environ | {"REDIS_URL": f"redis://{self.redis_address}"}
        for address in self.worker_addresses:
            host, port = address.split(":")
            command = [sys.executable, "-m", "fieldroom", "serve", "--host", host, "--port", port]
            await self.start_process(*command, env=environment)
        await wait_until(self.are_workers_healthy)

    async def are_workers_healthy(self):
        with suppress(httpx2.HTTPError):
            async with httpx2.AsyncClient() as client:
                for address in self.worker_addresses:
                    (await client.get(f"http://{address}/health")).raise_for_status()
            return True
        return False


@asynccontextmanager
async def run_cluster(directory, worker_count):
    async with AsyncExitStack() as exit_stack:
        cluster = Cluster(exit_stack, directory, worker_count)
        await cluster.start_redis()
        await cluster.start_workers()
        yield cluster


@asynccontextmanager
async def connect_to_worker(client, address):
    """Open a socket to the worker at `address`, and direct the requests of `client` to it."""
    client.base_url = f"http://{address}"
    async with connect(
        f"ws://{address}/ws",
        additional_headers=client.auth_headers,
        create_connection=EventSocket,
        max_queue=None,
    ) as socket:
        await socket.receive_event("ready")
        yield socket

"""Runs a command in a process group of its own, so that `kill` reaches exactly its processes."""

import asyncio
import os
import signal
import sys
from contextlib import suppress

import httpx2

from tests.support.processes import find_free_address, wait_until

FIELDROOM_COMMAND = (sys.executable, "-m", "fieldroom")


class Service:
    def __init__(self, *command, variables=None, directory=None):
        self.command = command
        self.environment = os.environ | (variables or {})
        self.directory = directory

    async def __aenter__(self):
        try:
            await self.start()
        except TimeoutError:
            await self.kill()
            raise
        return self

    async def __aexit__(self, *_):
        await self.kill()

    async def start(self):
        self.process = await asyncio.create_subprocess_exec(
            *self.command, env=self.environment, cwd=self.directory, start_new_session=True
        )

    async def kill(self):
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        await self.process.wait()


class ApiService(Service):
    def __init__(self, *arguments, command=FIELDROOM_COMMAND, **options):
        self.address = find_free_address()
        self.url = f"http://{self.address}"
        _host, port = self.address.split(":")
        super().__init__(*command, "serve", "--port", port, *arguments, **options)

    async def start(self):
        await super().start()
        async with httpx2.AsyncClient(base_url=self.url) as client:
            await wait_until_healthy(client)


async def wait_until_healthy(client):
    async def is_healthy():
        with suppress(httpx2.TransportError):
            return (await client.get("/health")).is_success
        return False

    await wait_until(is_healthy)

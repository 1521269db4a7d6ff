"""A loopback TCP proxy whose connections a test can cut, leaving the server behind it alone."""

import asyncio
from contextlib import suppress

from sqlalchemy import make_url

DEFAULT_PORTS = {"postgresql": 5432, "postgres": 5432, "redis": 6379}
READ_SIZE_BYTES = 65536


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(READ_SIZE_BYTES):
            writer.write(data)
            await writer.drain()
    writer.close()


class TcpProxy:
    def __init__(self, target_url):
        self.target_url = make_url(target_url)
        self.port = 0
        self.writers = set()

    @property
    def url(self):
        url = self.target_url.set(host="127.0.0.1", port=self.port)
        return url.render_as_string(hide_password=False)

    async def __aenter__(self):
        await self.start()
        return self

    async def __aexit__(self, *_):
        await self.kill()

    async def start(self):
        self.server = await asyncio.start_server(self.relay_connection, "127.0.0.1", self.port)
        self.port = self.server.sockets[0].getsockname()[1]

    async def kill(self):
        """Abort the open connections, and refuse new ones until `start`."""
        self.server.close()
        while self.writers:
            self.writers.pop().transport.abort()

    async def relay_connection(self, client_reader, client_writer):
        port = self.target_url.port or DEFAULT_PORTS[self.target_url.drivername]
        target_reader, target_writer = await asyncio.open_connection(self.target_url.host, port)
        self.writers |= {client_writer, target_writer}
        await asyncio.gather(
            copy_stream(client_reader, target_writer), copy_stream(target_reader, client_writer)
        )

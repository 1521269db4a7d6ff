import asyncio
from itertools import cycle

import pytest

from fieldroom.realtime.schemas import CloseCode
from tests.support.chat import create_channel, post_message
from tests.support.clients import generate_id
from tests.support.processes import find_free_address
from tests.support.services import ApiService, Service
from tests.support.sockets import connect_socket

CONNECTIONS_PER_CLIENT = 4
MESSAGES_PER_CONNECTION = 5


@pytest.fixture(scope="module")
def redis_address():
    return find_free_address()


@pytest.fixture(scope="module")
async def redis_server(redis_address, tmp_path_factory):
    """A Redis of this module's own, which a test may restart."""
    host, port = redis_address.split(":")
    command = ["redis-server", "--bind", host, "--port", port, "--save", ""]
    async with Service(*command, directory=tmp_path_factory.mktemp("redis")) as service:
        yield service


@pytest.fixture(scope="module")
async def worker_urls(redis_server, redis_address):
    variables = {"REDIS_URL": f"redis://{redis_address}"}
    async with ApiService(variables=variables) as first, ApiService(variables=variables) as second:
        yield [first.url, second.url]


def connect_to_worker(client, url):
    """Open a socket to the worker at `url`, and direct the requests of `client` to it."""
    client.base_url = url
    return connect_socket(client)


class ChatParticipant:
    """Follows the client protocol: repeat unconfirmed sends, and catch up after each `ready`."""

    def __init__(self, client, channel_id):
        self.client = client
        self.channel_id = channel_id
        self.sent_ids = []
        self.ids_by_sequence = {}

    def add_message(self, message):
        assert self.ids_by_sequence.setdefault(message["sequence"], message["id"]) == message["id"]

    async def send_unconfirmed_messages(self, socket):
        for message_id in self.sent_ids:
            if message_id not in self.ids_by_sequence.values():
                await socket.send_event(
                    "chat.send", id=message_id, channelId=self.channel_id, body="Hello"
                )

    async def fetch_missed_messages(self):
        since = 0
        while since + 1 in self.ids_by_sequence:
            since += 1
        path = f"/channels/{self.channel_id}/messages"
        for message in (await self.client.get_json(path, since=since, limit=200))["items"]:
            self.add_message(message)

    async def exchange_messages(self, urls, expected_count):
        for _ in range(CONNECTIONS_PER_CLIENT):
            self.sent_ids += [generate_id() for _ in range(MESSAGES_PER_CONNECTION)]
            async with connect_to_worker(self.client, next(urls)) as socket:
                await self.fetch_missed_messages()
                await self.send_unconfirmed_messages(socket)
                self.add_message((await socket.receive_event("chat.message"))["message"])
                socket.transport.abort()
        async with connect_to_worker(self.client, next(urls)) as socket:
            await self.send_unconfirmed_messages(socket)
            await self.fetch_missed_messages()
            while len(self.ids_by_sequence) < expected_count:
                self.add_message((await socket.receive_event("chat.message"))["message"])


async def test_event_reaches_a_socket_on_another_worker(worker_urls, host, field):
    channel_id = await create_channel(host, "broadcast")
    host.base_url, field.base_url = worker_urls

    async with connect_socket(field) as socket:
        await post_message(host, channel_id, "Storm")

        assert (await socket.receive_event("chat.message"))["message"]["body"] == "Storm"


async def test_concurrent_senders_with_reconnects_get_each_message_once_in_one_order(
    worker_urls, field, analyst, host, admin
):
    channel_id = await create_channel(field, "group", analyst, host, admin)
    participants = [ChatParticipant(client, channel_id) for client in (field, analyst, host, admin)]
    expected_count = len(participants) * CONNECTIONS_PER_CLIENT * MESSAGES_PER_CONNECTION
    urls = cycle(worker_urls)

    await asyncio.gather(
        *(participant.exchange_messages(urls, expected_count) for participant in participants)
    )

    sent_ids = [message_id for participant in participants for message_id in participant.sent_ids]
    history = participants[0].ids_by_sequence
    assert sorted(history) == list(range(1, expected_count + 1))
    assert sorted(history.values()) == sorted(sent_ids)
    assert all(participant.ids_by_sequence == history for participant in participants)


async def test_client_catches_up_and_resumes_after_a_redis_restart(
    redis_server, worker_urls, host, field
):
    channel_id = await create_channel(host, "broadcast")
    host.base_url, field.base_url = worker_urls

    async with connect_socket(field) as socket:
        await redis_server.kill()
        await post_message(host, channel_id, "During")
        close_code = await socket.wait_for_close_code()
    await redis_server.start()
    async with connect_socket(field) as socket:
        missed = await field.list_values(f"/channels/{channel_id}/messages", "body", since=0)
        await post_message(host, channel_id, "After")
        live = await socket.receive_event("chat.message")

    assert (close_code, missed, live["message"]["body"]) == (CloseCode.RESYNC, ["During"], "After")

"""Oversized input is refused by processes that could not hold it in memory."""

import struct
import zlib
from contextlib import suppress

import pytest
from websockets import ConnectionClosed
from websockets.frames import CloseCode

from fieldroom.core import limits
from tests.support.chat import post_message
from tests.support.clients import get_problem
from tests.support.media import encode_image
from tests.support.processes import wait_until
from tests.support.rooms import post_stream
from tests.support.scene import create_scene
from tests.support.services import FIELDROOM_COMMAND, ApiService, Service
from tests.support.tags import post_attribute

MEMORY_CAP_BYTES = 512 * limits.MIB
CAPPED_COMMAND = ("prlimit", f"--data={MEMORY_CAP_BYTES}", *FIELDROOM_COMMAND)
LONG_TEXT = "x" * (limits.MAX_JSON_BODY_BYTES // 2)
FILE_PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="chunk"; filename="a"\r\n\r\n'

OVERSIZED_REQUESTS = {
    "file": lambda client, scene: client.declare_asset(
        scene.folder, sizeBytes=limits.MAX_FILE_BYTES + 1
    ),
    "folder name": lambda client, scene: client.patch(
        f"/folders/{scene.folder_id}", json={"name": LONG_TEXT}
    ),
    "title": lambda client, scene: client.declare_asset(scene.folder, title=LONG_TEXT),
    "message": lambda client, scene: post_message(client, scene.channel_id, LONG_TEXT),
    "search text": lambda client, _scene: client.get("/search", params={"q": "x " * 10_000}),
    "page": lambda client, _scene: client.get("/assets", params={"limit": 10**9}),
}


@pytest.fixture(scope="module")
async def api(environment):
    async with ApiService(command=CAPPED_COMMAND) as api:
        yield api


@pytest.fixture
def client(admin, api):
    admin.base_url = api.url
    return admin


@pytest.fixture
async def scene(client, field):
    return await create_scene(owner=client, admin=client, colleague=field)


async def generate_oversized_body(prefix):
    """Yield twice the memory cap. A streamed body has no Content-Length to refuse it by."""
    yield prefix
    for _ in range(2 * MEMORY_CAP_BYTES // limits.MIB):
        yield b"x" * limits.MIB


def build_png_with_declared_size(width, height):
    data = bytearray(encode_image(image_format="PNG"))
    data[16:24] = struct.pack(">II", width, height)
    data[29:33] = struct.pack(">I", zlib.crc32(data[12:29]))
    return bytes(data)


@pytest.mark.parametrize("name", OVERSIZED_REQUESTS)
async def test_oversized_value_is_refused(client, scene, name):
    response = await OVERSIZED_REQUESTS[name](client, scene)

    assert get_problem(response) in [(413, "file_too_large"), (422, "validation_failed")]


async def test_streamed_json_body_is_refused(client):
    response = await client.post(
        "/folders",
        content=generate_oversized_body(b'{"name": "'),
        headers={"Content-Type": "application/json"},
    )

    assert get_problem(response) == (413, "body_too_large")


async def test_streamed_chunk_is_refused(client, folder):
    asset = (await client.declare_asset(folder, sizeBytes=limits.MAX_FILE_BYTES)).json()

    response = await client.post(
        f"/assets/{asset['id']}/upload",
        content=generate_oversized_body(FILE_PART_HEADER),
        headers={"Content-Type": "multipart/form-data; boundary=b"},
    )

    assert get_problem(response) == (413, "body_too_large")


async def test_oversized_frame_closes_the_socket(client, open_socket):
    socket = await open_socket(client)

    with suppress(ConnectionClosed):
        await socket.send("x" * (limits.MAX_SOCKET_FRAME_BYTES + 1))

    assert await socket.wait_for_close_code() == CloseCode.MESSAGE_TOO_BIG


async def test_attribute_over_the_count_limit_is_refused(client):
    for index in range(limits.MAX_ATTRIBUTES_PER_ORGANISATION + 1):
        response = await post_attribute(client, name=f"Attribute {index}")

    assert get_problem(response) == (422, "too_many_attributes")


async def test_stream_over_the_count_limit_is_refused(client, scene):
    for _ in range(limits.MAX_STREAMS_PER_SESSION + 1):
        response = await post_stream(client, scene.session)

    assert get_problem(response) == (409, "stream_limit_reached")


async def test_oversized_image_fails_without_crashing_the_worker(client, folder):
    data = build_png_with_declared_size(20_000, 15_000)
    asset_id = await client.upload_file(folder, data, fileName="a.png", mime="image/png")

    async def get_failure():
        return (await client.get_json(f"/assets/{asset_id}/processing"))["failure"]

    async with Service(*CAPPED_COMMAND, "worker", "--queue", "thumbnails", "--concurrency", "1"):
        assert await wait_until(get_failure) == "unreadable"

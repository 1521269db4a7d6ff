from datetime import timedelta

import pytest

from fieldroom.auth.tokens import AccessToken
from fieldroom.realtime.connection import MAX_QUEUED_FRAMES
from fieldroom.realtime.hub import hub
from fieldroom.realtime.schemas import CloseCode
from tests.support.factories import create_asset
from tests.support.library import move_asset
from tests.support.sockets import connect_raw_socket


async def test_first_frame_authenticates_a_client_without_headers(field):
    async with connect_raw_socket(field) as socket:
        await socket.send_event(
            "auth", token=field.tokens.access_token, orgId=str(field.member.org_id)
        )

        assert await socket.receive_event() == {"type": "ready"}


async def test_invalid_token_closes_the_socket(field):
    headers = field.auth_headers | {"Authorization": "Bearer x"}

    async with connect_raw_socket(field, headers=headers) as socket:
        assert await socket.wait_for_close_code() == CloseCode.UNAUTHORIZED


async def test_member_of_another_organisation_is_refused(foreign_admin, organisation):
    headers = foreign_admin.auth_headers | {"X-Org-Id": str(organisation.id)}

    async with connect_raw_socket(foreign_admin, headers=headers) as socket:
        assert await socket.wait_for_close_code() == CloseCode.FORBIDDEN


async def test_socket_closes_when_its_token_expires(field, open_socket, time_machine):
    expires_at = AccessToken.read_expiry(field.tokens.access_token)
    time_machine.move_to(expires_at - timedelta(seconds=0.5), tick=False)

    socket = await open_socket(field)

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHORIZED


async def test_slow_consumer_is_disconnected(field, open_socket):
    socket = await open_socket(field)
    [connection] = hub.connections_by_org[socket.org_id]

    for _ in range(MAX_QUEUED_FRAMES + 1):
        connection.send_frame("{}")

    assert await socket.wait_for_close_code() == CloseCode.RESYNC


@pytest.mark.parametrize("frame", ["{", "[]", '{"type": "unknown"}', b"\xff"])
async def test_malformed_frame_gets_an_error_frame(field, open_socket, frame):
    socket = await open_socket(field)

    await socket.send(frame)

    assert (await socket.receive_event())["type"] == "error"


async def test_heartbeat_is_answered(field, open_socket):
    socket = await open_socket(field)

    await socket.send_event("heartbeat")

    assert await socket.receive_event() == {"type": "heartbeat.reply"}


async def test_finished_upload_is_announced_to_other_members(field, analyst, folder, open_socket):
    socket = await open_socket(analyst)

    asset_id = await field.upload_file(folder, b"data")

    assert await socket.drain_events() == [{"type": "asset.updated", "assetId": asset_id}]


async def test_private_upload_is_not_announced(field, analyst, private_folder, open_socket):
    socket = await open_socket(analyst)

    await field.upload_file(private_folder, b"data")

    assert await socket.drain_events() == []


async def test_upload_is_not_announced_to_another_organisation(
    field, foreign_admin, folder, open_socket
):
    socket = await open_socket(foreign_admin)

    await field.upload_file(folder, b"data")

    assert await socket.drain_events() == []


async def test_member_who_loses_an_asset_is_notified(
    field, analyst, folder, private_folder, open_socket
):
    asset = await create_asset(folder)
    socket = await open_socket(analyst)

    await move_asset(field, asset.id, private_folder)

    assert await socket.drain_events() == [{"type": "asset.updated", "assetId": str(asset.id)}]

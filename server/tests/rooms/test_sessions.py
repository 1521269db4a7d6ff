from datetime import timedelta

import pytest

from fieldroom.organisations.permissions import Role
from fieldroom.sessions.tasks import expire_participants
from tests.support.clients import get_problem
from tests.support.factories import create_asset, list_logged_actions
from tests.support.library import move_asset
from tests.support.rooms import create_session, create_stream, post_session, share_asset


async def test_repeated_requests_log_each_step_once(host):
    session = await create_session(host)

    await create_session(host, id=session["id"])
    for action in ("start", "start", "end", "end"):
        (await host.post(f"/sessions/{session['id']}/{action}")).raise_for_status()

    assert await list_logged_actions() == ["session.created", "session.started", "session.ended"]


async def test_analyst_cannot_create_a_session(analyst):
    assert get_problem(await post_session(analyst)) == (403, "permission_denied")


@pytest.mark.parametrize("action", ["start", "end", "recording"])
async def test_field_member_cannot_host(field, session_path, action):
    assert get_problem(await field.post(f"{session_path}/{action}")) == (403, "permission_denied")


async def test_session_is_invisible_to_another_organisation(foreign_admin, session_path):
    assert get_problem(await foreign_admin.get(session_path)) == (404, "session_not_found")
    assert await foreign_admin.list_values("/sessions", "id") == []


async def test_list_takes_a_half_open_range(host):
    for day in (3, 1, 2, 4):
        await create_session(host, title=f"Day {day}", startsAt=f"2030-01-0{day}T00:00:00Z")
    date_range = {"from": "2030-01-02T00:00:00Z", "to": "2030-01-04T00:00:00Z"}

    assert await host.list_values("/sessions", "title", **date_range) == ["Day 2", "Day 3"]


async def test_renaming_a_session_renames_its_channel(host, session, session_path):
    await host.patch(session_path, json={"title": "Debrief"})

    assert (await host.get_json(f"/channels/{session['channelId']}"))["name"] == "Debrief"


async def test_started_session_keeps_its_start_time(host, session, session_path):
    response = await host.patch(session_path, json={"startsAt": "2099-03-01T10:30:00Z"})

    assert response.json()["startsAt"] == session["startsAt"]


async def test_another_host_cannot_edit_the_session(create_client, session_path):
    response = await (await create_client(Role.HOST)).patch(session_path, json={"title": "Mine"})

    assert get_problem(response) == (403, "permission_denied")


async def test_cancelling_deletes_a_scheduled_session(host, folder):
    session_path = f"/sessions/{(await create_session(host))['id']}"
    await share_asset(host, session_path, (await create_asset(folder)).id)

    await host.delete(session_path)

    assert await host.list_values("/sessions", "id") == []


async def test_cancelling_announces_the_deleted_channel(host, field, open_socket):
    session = await create_session(host)
    socket = await open_socket(field)

    await host.delete(f"/sessions/{session['id']}")

    expected = {"type": "channel.updated", "channelId": session["channelId"]}
    assert expected in await socket.drain_events()


async def test_live_session_cannot_be_cancelled(host, session_path):
    assert get_problem(await host.delete(session_path)) == (409, "session_already_started")


async def test_ending_stops_the_streams_and_the_recording(host, field, session, session_path):
    await create_stream(field, session)
    await host.post(f"{session_path}/recording")

    ended = (await host.post(f"{session_path}/end")).json()

    assert (ended["state"], ended["recording"], ended["streamCount"]) == ("ended", False, 0)
    assert await field.list_values("/streams", "state") == ["stopped"]


async def test_sharing_an_asset_twice_lists_it_once(field, analyst, folder, session_path):
    asset = await create_asset(folder)

    responses = [await share_asset(client, session_path, asset.id) for client in (field, analyst)]

    assert [response.status_code for response in responses] == [201, 200]
    assert await analyst.list_values(f"{session_path}/shared-items", "sharedByName") == ["Field"]


async def test_private_asset_cannot_be_shared(field, private_folder, session_path):
    response = await share_asset(field, session_path, (await create_asset(private_folder)).id)

    assert get_problem(response) == (422, "asset_not_shared")


async def test_only_the_sharer_or_a_host_removes_an_item(field, analyst, host, folder, session):
    asset = await create_asset(folder)
    await share_asset(field, f"/sessions/{session['id']}", asset.id)
    item_path = f"/sessions/{session['id']}/shared-items/{asset.id}"

    statuses = [(await client.delete(item_path)).status_code for client in (analyst, host)]

    assert statuses == [403, 204]


async def test_asset_moved_to_a_private_folder_leaves_the_session(
    field, analyst, folder, private_folder, session_path
):
    asset = await create_asset(folder, has_preview=True)
    (await share_asset(field, session_path, asset.id)).raise_for_status()

    await move_asset(field, asset.id, private_folder)

    assert await analyst.list_values(f"{session_path}/shared-items", "assetId") == []
    assert await analyst.list_values("/sessions", "coverAssetId") == [None]


async def test_cover_is_the_latest_shared_asset(field, analyst, folder, session_path):
    assets = [await create_asset(folder, has_preview=True) for _ in range(2)]

    for asset in assets:
        await share_asset(field, session_path, asset.id)

    assert await analyst.list_values("/sessions", "coverAssetId") == [str(assets[-1].id)]


@pytest.fixture
async def participant_socket(field, open_socket, session):
    socket = await open_socket(field)
    await socket.send_event("room.join", sessionId=session["id"])
    await socket.receive_event("room.presence")
    return socket


@pytest.mark.usefixtures("participant_socket")
async def test_session_lists_its_participants(host, session_path):
    [participant] = (await host.get_json(session_path))["participants"]

    assert participant["displayName"] == "Field"


async def test_leaving_ends_presence(participant_socket, session):
    await participant_socket.send_event("room.leave", sessionId=session["id"])

    assert (await participant_socket.receive_event("room.presence"))["isPresent"] is False


async def test_presence_expires(participant_socket, host, session_path, advance_clock):
    advance_clock(timedelta(seconds=31))

    await expire_participants.run()

    assert (await participant_socket.receive_event("room.presence"))["isPresent"] is False
    assert (await host.get_json(session_path))["participants"] == []

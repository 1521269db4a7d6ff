import asyncio
from datetime import timedelta

import pytest

from fieldroom.core.limits import MAX_STREAMS_PER_SESSION
from fieldroom.core.settings import get_settings
from fieldroom.streams import mediamtx
from fieldroom.streams.sdp import remove_candidates
from fieldroom.streams.tasks import monitor_streams
from tests.support.clients import get_problem
from tests.support.factories import list_logged_actions
from tests.support.mediamtx import publish_media
from tests.support.members import remove_member
from tests.support.processes import wait_until
from tests.support.rooms import create_session, create_stream, post_stream, send_stream_ping
from tests.support.signalling import OFFER, send_offer


async def poll_stream(client, stream):
    await monitor_streams.run()
    return await client.get_json(f"/streams/{stream['id']}")


def list_sdp_attributes(sdp, name):
    return [line.split() for line in sdp.splitlines() if line.startswith(f"a={name}:")]


@pytest.fixture
async def stream(field, session):
    return await create_stream(field, session, withLocation=True)


async def test_stream_needs_a_live_session(host):
    response = await post_stream(host, await create_session(host))

    assert get_problem(response) == (409, "session_not_started")


async def test_urls_keep_the_sub_path_of_the_server(field, session_path, monkeypatch):
    base_url = "https://fieldroom.test:8443/media/"
    monkeypatch.setattr(get_settings(), "public_url", base_url)

    fields = await create_stream(field) | await field.get_json(session_path)

    assert {url[: len(base_url)] for name, url in fields.items() if "Url" in name} == {base_url}


async def test_concurrent_streams_stop_at_the_limit(field, session):
    responses = await asyncio.gather(
        *(post_stream(field, session) for _ in range(MAX_STREAMS_PER_SESSION + 1))
    )

    refusals = [get_problem(response) for response in responses if response.is_error]
    assert refusals == [(409, "stream_limit_reached")]


async def test_stream_logs_one_start_and_one_stop(field, open_socket):
    socket = await open_socket(field)
    stream = await create_stream(field)
    await post_stream(field, id=stream["id"])

    await socket.send_event("stream.stop", streamId=stream["id"])
    await socket.receive_event("stream.ended")
    await field.post(f"/streams/{stream['id']}/stop")

    assert await list_logged_actions() == ["stream.started", "stream.stopped"]


async def test_only_a_host_stops_another_members_stream(analyst, host, stream):
    responses = [await client.post(f"/streams/{stream['id']}/stop") for client in (analyst, host)]

    assert [response.status_code for response in responses] == [403, 200]


async def test_only_the_owner_may_publish(admin, stream):
    assert get_problem(await send_offer(admin, stream["ingestUrl"])) == (403, "permission_denied")


async def test_only_members_may_watch(anonymous, foreign_admin, stream):
    assert (await send_offer(anonymous, stream["whepUrl"])).status_code == 401
    assert (await send_offer(foreign_admin, stream["whepUrl"])).status_code == 404


async def test_playback_url_stops_working_for_a_removed_member(admin, analyst, anonymous, stream):
    url = (await analyst.get_json(f"/streams/{stream['id']}"))["playbackUrl"]
    (await anonymous.get(url)).raise_for_status()

    await remove_member(admin, analyst)

    assert get_problem(await anonymous.get(url)) == (404, "stream_not_found")


async def test_publishing_without_a_media_server_is_refused(field, stream):
    response = await send_offer(field, stream["ingestUrl"])

    assert get_problem(response) == (503, "live_video_unavailable")


async def test_offer_without_h264_is_refused(field, stream):
    response = await send_offer(field, stream["ingestUrl"], OFFER.replace("H264", "VP9"))

    assert get_problem(response) == (422, "h264_required")


def test_relayed_offer_names_no_address_of_the_client():
    removed_lines = set(OFFER.splitlines()) - set(remove_candidates(OFFER).splitlines())

    assert removed_lines == {"a=candidate:1 1 udp 1 127.0.0.1 9 typ host"}


@pytest.mark.usefixtures("media_server")
async def test_answer_selects_h264(field, stream):
    answer = (await send_offer(field, stream["ingestUrl"])).text

    assert {fields[1] for fields in list_sdp_attributes(answer, "rtpmap")} == {"H264/90000"}


@pytest.mark.usefixtures("media_server")
async def test_answer_has_only_loopback_candidates(field, stream):
    answer = (await send_offer(field, stream["ingestUrl"])).text

    assert {fields[4] for fields in list_sdp_attributes(answer, "candidate")} == {"127.0.0.1"}


@pytest.mark.usefixtures("media_server")
async def test_deleting_the_location_closes_the_connection(field, stream):
    location = (await send_offer(field, stream["ingestUrl"])).headers["Location"]

    await field.delete(location)

    assert location.startswith(stream["ingestUrl"])
    assert await mediamtx.list_peer_connections() == []


@pytest.mark.usefixtures("media_server")
async def test_malformed_offer_is_refused(field, stream):
    assert get_problem(await send_offer(field, stream["ingestUrl"], "v")) == (422, "invalid_offer")


@pytest.mark.usefixtures("media_server")
async def test_removed_viewer_is_disconnected(admin, field, analyst, stream):
    async with publish_media(stream):
        (await send_offer(analyst, stream["whepUrl"])).raise_for_status()
        watched = await poll_stream(field, stream)

        await remove_member(admin, analyst)

        assert (watched["viewerCount"], (await poll_stream(field, stream))["viewerCount"]) == (1, 0)
        assert await mediamtx.list_peer_connections() == []


async def test_stream_of_a_removed_member_ends(admin, field, host, stream):
    await remove_member(admin, field)

    assert (await poll_stream(host, stream))["state"] == "stopped"


@pytest.mark.usefixtures("media_server")
async def test_vanished_publisher_is_reconnecting_and_then_failed(host, stream, advance_clock):
    async def is_publisher_gone():
        return not await mediamtx.fetch_received_bytes()

    async with publish_media(stream):
        observations = [await poll_stream(host, stream)]
    await wait_until(is_publisher_gone)

    for seconds in (3, 25):
        advance_clock(timedelta(seconds=seconds))
        observations.append(await poll_stream(host, stream))

    states = [(item["state"], item["isReconnecting"]) for item in observations]
    assert states == [("live", False), ("live", True), ("failed", False)]


@pytest.mark.parametrize(("minutes", "has_ended"), [(9, False), (11, True)])
async def test_paused_stream_ends_after_ten_minutes(
    field, stream, advance_clock, minutes, has_ended
):
    await field.patch(f"/streams/{stream['id']}", json={"isPaused": True})

    advance_clock(timedelta(minutes=minutes))

    assert ((await poll_stream(field, stream))["endedAt"] is not None) == has_ended


async def test_located_stream_accepts_a_ping_without_location_sharing(field, open_socket, stream):
    update = await send_stream_ping(await open_socket(field), stream)

    assert (update["type"], update["streamId"]) == ("location.update", stream["id"])


async def test_stopping_a_located_stream_removes_its_position(field, open_socket, stream):
    socket = await open_socket(field)
    await send_stream_ping(socket, stream)

    await field.post(f"/streams/{stream['id']}/stop")

    assert (await socket.receive_event("location.removed"))["userId"] == stream["userId"]


async def test_ping_is_refused_once_location_is_turned_off(field, open_socket, stream):
    await field.patch(f"/streams/{stream['id']}", json={"withLocation": False})

    reply = await send_stream_ping(await open_socket(field), stream)

    assert reply["code"] == "location_not_shared"


async def test_ping_for_another_members_stream_is_refused(analyst, open_socket, stream):
    reply = await send_stream_ping(await open_socket(analyst), stream)

    assert reply["code"] == "location_not_shared"

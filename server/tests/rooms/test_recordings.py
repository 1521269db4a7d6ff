import asyncio
from datetime import timedelta
from pathlib import Path

import pytest

from fieldroom.core.jobs import Queue
from fieldroom.media.composite import assign_cells
from fieldroom.media.recorded_parts import TimedMedia
from fieldroom.organisations.permissions import Role
from fieldroom.recordings.models import Recording, RecordingState
from fieldroom.recordings.tasks import reconcile_recordings, requeue_stalled_recordings
from fieldroom.streams.mediamtx import list_items
from tests.support.factories import update_rows
from tests.support.mediamtx import publish_media
from tests.support.recordings import list_colors, wait_for_parts
from tests.support.rooms import create_stream, send_stream_ping


@pytest.fixture
async def recorder(media_server, host, session_path, job_queue):
    """MediaMTX, with a recording of the session running."""
    await host.post(f"{session_path}/recording")
    await job_queue.run_jobs()
    return media_server


@pytest.fixture
def finish_recording(host, session_path, job_queue, tmp_path):
    async def finish():
        """Return the recording's assets, each with the `path` of its downloaded file."""
        await host.delete(f"{session_path}/recording")
        for queue in (Queue.DEFAULT, Queue.TRANSCODES):
            await job_queue.run_jobs(queue)
        [assets] = await host.list_values(f"{session_path}/recordings", "assets")
        for asset in assets:
            asset["path"] = tmp_path / asset["id"]
            asset["path"].write_bytes((await host.get(f"/assets/{asset['id']}/file")).content)
        return assets

    return finish


async def test_concurrent_starts_give_one_recording(host, create_client, session_path):
    hosts = [host, await create_client(Role.HOST)]

    responses = await asyncio.gather(
        *(client.post(f"{session_path}/recording") for client in hosts)
    )

    started, refused = sorted(responses, key=lambda response: response.status_code)
    assert (started.status_code, refused.status_code) == (201, 409)
    assert refused.json()["code"] == "recording_already_running"


async def test_recording_can_start_again_after_a_stop(host, session_path):
    await host.post(f"{session_path}/recording")
    await host.delete(f"{session_path}/recording")

    assert (await host.post(f"{session_path}/recording")).status_code == 201


@pytest.mark.usefixtures("recorder")
async def test_recording_yields_a_composite_and_a_video_per_stream(
    field, analyst, host, session, finish_recording
):
    first, second = [await create_stream(client, session) for client in (field, analyst)]
    voice = await create_stream(host, session, hasVideo=False)
    async with publish_media(first, "red"), publish_media(voice):
        await wait_for_parts(first)
        async with publish_media(second, "blue"):
            await wait_for_parts(second)

    composite, *videos = await finish_recording()

    assert list_colors(composite["path"], "iw/2:ih:0:0") == ["red"]
    assert list_colors(composite["path"], "iw/2:ih:iw/2:0") == ["blue"]
    assert {video["title"].partition(":")[0] for video in videos} == {"Field", "Analyst", "Host"}


@pytest.mark.usefixtures("recorder")
async def test_recording_is_filed_in_a_shared_bin(field, session, finish_recording):
    stream = await create_stream(field, session)
    async with publish_media(stream):
        await wait_for_parts(stream)

    assets = await finish_recording()

    [folder] = (await field.get_json("/folders"))["items"]
    assert folder["name"] == "Recordings"
    assert {asset["folderId"] for asset in assets} == {folder["id"]}


@pytest.mark.usefixtures("recorder")
async def test_publisher_that_reconnects_yields_one_video(field, session, finish_recording):
    stream = await create_stream(field, session)
    for part_count, color in enumerate(["red", "blue"], start=1):
        async with publish_media(stream, color):
            await wait_for_parts(stream, part_count)

    _composite, video = await finish_recording()

    assert list_colors(video["path"]) == ["red", "blue"]


@pytest.mark.usefixtures("media_server")
async def test_stream_with_a_paused_camera_is_recorded_as_sound(
    field, host, session, session_path, job_queue, finish_recording
):
    stream = await create_stream(field, session)
    async with publish_media(stream, video_seconds=0.03):
        await host.post(f"{session_path}/recording")
        await job_queue.run_jobs()
        await wait_for_parts(stream)

    assets = await finish_recording()

    assert [list_colors(asset["path"]) for asset in assets] == [[], []]


async def test_recording_resumes_after_the_recorder_restarts(
    field, session, recorder, finish_recording
):
    await recorder.kill()
    await recorder.start()
    stream = await create_stream(field, session)

    async with publish_media(stream):
        await reconcile_recordings.run()
        await wait_for_parts(stream)

    assert list_colors((await finish_recording())[0]["path"]) == ["red"]


@pytest.fixture
def interrupt_recording(recorder, advance_clock):
    async def kill_recorder_and_reconcile():
        await recorder.kill()
        advance_clock(timedelta(seconds=11))
        await reconcile_recordings.run()

    return kill_recorder_and_reconcile


async def test_dead_recorder_stops_the_recording(host, session, interrupt_recording):
    await create_stream(host, session)

    await interrupt_recording()

    assert await host.list_values("/sessions", "recording") == [False]


async def test_host_is_told_of_an_interruption(host, open_socket, session, interrupt_recording):
    await create_stream(host, session)
    socket = await open_socket(host)

    await interrupt_recording()

    assert (await socket.receive_event("recording.interrupted"))["title"] == "Inspection"


async def test_interrupted_recording_keeps_the_captured_media(
    field, session, interrupt_recording, finish_recording
):
    stream = await create_stream(field, session)
    async with publish_media(stream):
        await wait_for_parts(stream)

        await interrupt_recording()

    assert list_colors((await finish_recording())[0]["path"]) == ["red"]


@pytest.mark.usefixtures("recorder")
async def test_recorder_that_answers_again_stops_an_interrupted_recording(field, session):
    await create_stream(field, session)
    await update_rows(Recording, state=RecordingState.PROCESSING, is_interrupted=True)

    await reconcile_recordings.run()

    assert not any(rule["record"] for rule in await list_items("config/paths"))


@pytest.mark.usefixtures("recorder")
async def test_lost_rendering_job_is_requeued(host, session_path, job_queue, advance_clock):
    await host.delete(f"{session_path}/recording")
    await job_queue.run_jobs(Queue.DEFAULT)
    job_queue.calls.clear()
    advance_clock(timedelta(minutes=6))

    await requeue_stalled_recordings.run()
    await job_queue.run_jobs()

    assert await host.list_values(f"{session_path}/recordings", "state") == ["done"]


@pytest.mark.usefixtures("recorder")
async def test_video_of_a_located_stream_has_a_track(field, open_socket, session, finish_recording):
    stream = await create_stream(field, session, withLocation=True)
    socket = await open_socket(field)
    async with publish_media(stream):
        await send_stream_ping(socket, stream, lat=50)
        await wait_for_parts(stream)
        await send_stream_ping(socket, stream, lat=51)

    _composite, video = await finish_recording()

    first, second = (await field.get_json(f"/assets/{video['id']}/track"))["items"]
    assert (video["lat"], first["lat"], second["lat"]) == (50, 50, 51)
    assert max(first["offsetMs"], 0) < second["offsetMs"]


def test_composite_reuses_the_cell_of_an_ended_stream():
    spans = [(0, 10), (5, 30), (12, 20)]
    videos = [TimedMedia(Path(), start, end, size=(16, 9)) for start, end in spans]

    assert list(assign_cells(videos).values()) == [0, 1, 0]

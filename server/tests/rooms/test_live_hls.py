import asyncio
import json
import subprocess
from unittest.mock import Mock
from uuid import uuid4

import pytest

from fieldroom.streams.mediamtx import get_password
from fieldroom.streams.tasks import delete_abandoned_segments
from fieldroom.streams.transcoder import create_transcoder_lease, locate_hls_directory
from tests.support.clients import get_problem
from tests.support.mediamtx import publish_media
from tests.support.processes import wait_until
from tests.support.rooms import create_stream
from tests.support.videos import list_playlist_urls

VIDEO_RENDITIONS = [[("h264", 1280), ("aac", None)], [("h264", 480), ("aac", None)]]


def describe_segment(segment):
    command = ["ffprobe", "-v", "error", "-of", "json", "-show_streams", "-"]
    report = json.loads(subprocess.check_output(command, input=segment))
    return [(stream["codec_name"], stream.get("width")) for stream in report["streams"]]


@pytest.mark.usefixtures("media_server")
@pytest.mark.parametrize(
    ("tracks", "expected"),
    [
        ({}, VIDEO_RENDITIONS),
        ({"hasAudio": False}, VIDEO_RENDITIONS),
        ({"hasVideo": False}, [[("aac", None)]]),
    ],
)
async def test_renditions_exist_from_the_first_viewer_until_the_end(
    field, anonymous, job_queue, tracks, expected
):
    stream = await create_stream(field, **tracks)
    async with publish_media(stream):
        rendition_urls = await list_playlist_urls(anonymous, stream["playbackUrl"])
        transcoder = asyncio.create_task(job_queue.run_jobs())
        segment_urls = [(await list_playlist_urls(anonymous, url))[-1] for url in rendition_urls]
        segments = [(await anonymous.get(url)).content for url in segment_urls]

        await field.post(f"/streams/{stream['id']}/stop")
        await transcoder

    assert [describe_segment(segment) for segment in segments] == expected
    assert not locate_hls_directory(stream["id"]).exists()


@pytest.mark.usefixtures("media_server")
async def test_playlist_continues_after_the_publisher_reconnects(field, anonymous, job_queue):
    stream = await create_stream(field)
    [url] = await list_playlist_urls(anonymous, stream["audioPlaybackUrl"])
    transcoder = asyncio.create_task(job_queue.run_jobs())

    async def find_continued_playlist():
        playlist = (await anonymous.get(url)).text
        return ".ts\n#EXT-X-DISCONTINUITY\n" in playlist and playlist

    async with publish_media(stream):
        await list_playlist_urls(anonymous, url)
    async with publish_media(stream):
        playlist = await wait_until(find_continued_playlist)
    await field.post(f"/streams/{stream['id']}/stop")
    await transcoder

    segment_names = [line for line in playlist.splitlines() if line.endswith(".ts")]
    assert len(set(segment_names)) == len(segment_names)
    assert "#EXT-X-ENDLIST" not in playlist


@pytest.mark.usefixtures("media_server")
async def test_password_is_not_on_the_command_line(field, anonymous, job_queue, monkeypatch):
    start_process = Mock(wraps=asyncio.create_subprocess_exec)
    monkeypatch.setattr(asyncio, "create_subprocess_exec", start_process)
    stream = await create_stream(field)
    await list_playlist_urls(anonymous, stream["playbackUrl"])
    transcoder = asyncio.create_task(job_queue.run_jobs())

    async def find_command():
        return start_process.called and " ".join(start_process.call_args.args)

    command = await wait_until(find_command)
    await field.post(f"/streams/{stream['id']}/stop")
    await transcoder

    assert command.startswith("ffmpeg")
    assert get_password() not in command


async def test_only_segments_without_a_transcoder_are_deleted():
    stream_ids = [uuid4(), uuid4()]
    for stream_id in stream_ids:
        locate_hls_directory(stream_id).mkdir(parents=True)
    await create_transcoder_lease(stream_ids[0]).acquire()

    await delete_abandoned_segments.run()

    assert [locate_hls_directory(stream_id).exists() for stream_id in stream_ids] == [True, False]


@pytest.mark.parametrize("name_template", ["{}.m3u8", "{}-0.ts", "0-{}.ts"])
@pytest.mark.parametrize("digit_count", [300, 5000])
async def test_overlong_file_name_is_refused(field, anonymous, name_template, digit_count):
    stream = await create_stream(field)
    file_name = name_template.format("9" * digit_count)

    response = await anonymous.get(stream["playbackUrl"].replace("master.m3u8", file_name))

    assert get_problem(response) == (422, "validation_failed")

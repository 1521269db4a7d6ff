import pytest

from fieldroom.processing import encoding
from tests.support.media import generate_video, read_top_left_color
from tests.support.videos import (
    VARIABLE_RATE,
    generate_flash_and_beep_video,
    generate_numbered_video,
    generate_portrait_hlg_video,
    list_playlist_urls,
    measure_beep_delay,
    probe_stream,
    read_first_frame,
    read_frame_numbers,
)


@pytest.mark.parametrize(
    ("size", "expected"),
    [
        ("2560x1440", [(640, 360), (1280, 720), (1920, 1080)]),
        ("480x854", [(360, 640), (480, 854)]),
        ("321x181", [(320, 180)]),
    ],
)
async def test_renditions_are_never_larger_than_the_source(
    transcode_video, tmp_path, size, expected
):
    video = generate_video(tmp_path / "v.mp4", "-s", size, "-pix_fmt", "yuv444p", seconds=0.1)

    streams = [probe_stream(path) for path in await transcode_video(video)]

    assert [(stream["width"], stream["height"]) for stream in streams] == expected


async def test_rendition_of_a_444_source_is_h264_420(transcode_video, tmp_path):
    video = generate_video(tmp_path / "v.mp4", "-pix_fmt", "yuv444p", seconds=0.1)

    [rendition] = await transcode_video(video)

    stream = probe_stream(rendition)
    assert (stream["codec_name"], stream["pix_fmt"]) == ("h264", "yuv420p")


async def test_portrait_hlg_rendition_is_upright_sdr(transcode_video, tmp_path):
    [rendition] = await transcode_video(generate_portrait_hlg_video(tmp_path / "v.mov"))

    stream = probe_stream(rendition)
    assert (stream["width"], stream["height"], stream["pix_fmt"]) == (96, 160, "yuv420p")
    assert stream["color_transfer"] == "bt709"
    assert probe_stream(rendition, "a:0")["codec_name"] == "aac"
    assert min(read_top_left_color(read_first_frame(rendition))) > 200


async def test_portrait_hlg_thumbnail_is_upright_sdr(process_file, fetch_thumbnail, tmp_path):
    video = generate_portrait_hlg_video(tmp_path / "v.mov")

    asset = await process_file(video.read_bytes(), mime="video/quicktime")

    assert min(read_top_left_color(await fetch_thumbnail(asset))) > 200


@pytest.mark.parametrize("video_filter", ["null", "select='not(between(t,0.5,2.5))'"])
async def test_rendition_audio_is_in_sync(transcode_video, tmp_path, video_filter):
    video = generate_flash_and_beep_video(
        tmp_path / "v.mp4", at_seconds=3, video_filter=video_filter
    )

    [rendition] = await transcode_video(video)

    assert measure_beep_delay(rendition) == pytest.approx(0, abs=0.005)


async def test_variable_rate_rendition_keeps_every_frame_once(transcode_video, tmp_path):
    video = generate_numbered_video(tmp_path / "v.mp4", rate=VARIABLE_RATE, frame_count=40)

    [rendition] = await transcode_video(video)

    assert read_frame_numbers(rendition) == list(range(40))


async def test_video_is_playable_from_its_first_segment(
    field, numbered_video_id, job_queue, monkeypatch
):
    playlists = []

    async def read_playlist(_file_key):
        asset = await field.get_json(f"/assets/{numbered_video_id}")
        [playlist_url] = await list_playlist_urls(field, asset["playbackUrl"])
        playlists.append((await field.get(playlist_url)).text)
        raise InterruptedError

    # An endless input keeps the transcode unfinished, however slowly the test runs.
    endless_input = ["-stream_loop", "-1", "-readrate", "4"]
    build_arguments = encoding.build_hls_arguments
    monkeypatch.setattr(
        encoding, "build_hls_arguments", lambda *args: [*endless_input, *build_arguments(*args)]
    )
    monkeypatch.setattr(encoding, "publish_file_update", read_playlist)

    with pytest.raises(InterruptedError):
        await job_queue.run_jobs()

    assert "rendition0-0.ts" in playlists[0]
    assert "#EXT-X-START:TIME-OFFSET=0" in playlists[0]
    assert "#EXT-X-ENDLIST" not in playlists[0]

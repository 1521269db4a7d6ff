import random

import pytest

from fieldroom.activity.models import Action
from tests.support.clients import generate_id, get_problem
from tests.support.factories import create_asset, list_logged_actions
from tests.support.library import move_asset, post_clip, purge_asset
from tests.support.media import generate_video, read_top_left_color, run_ffmpeg
from tests.support.videos import (
    VARIABLE_RATE,
    VARIABLE_RATE_SECONDS,
    generate_flash_and_beep_video,
    generate_numbered_video,
    generate_portrait_hlg_video,
    measure_beep_delay,
    probe_stream,
    read_first_frame,
    read_frame_numbers,
)

FRAME_COUNT = 90


async def test_frames_30_to_90_at_30_fps_make_a_two_second_clip(
    field, upload_video, request_clip, job_queue, tmp_path
):
    source_id = await upload_video(generate_numbered_video(tmp_path / "v.mp4", frame_count=300))

    response = await request_clip(source_id, inFrame=30, outFrame=90)
    await job_queue.run_jobs()

    clip = await field.get_json(f"/assets/{response.json()['id']}")
    assert (clip["kind"], clip["durationMs"], clip["frameCount"]) == ("clip", 2000, 60)


async def test_clip_names_its_source_and_range(numbered_video_id, request_clip):
    clip = (await request_clip(numbered_video_id, inFrame=3, outFrame=9)).json()

    assert (clip["sourceAssetId"], clip["inFrame"], clip["outFrame"]) == (numbered_video_id, 3, 9)


async def test_clip_plays_over_hls(field, numbered_video_id, request_clip, job_queue):
    clip = (await request_clip(numbered_video_id, inFrame=3, outFrame=9)).json()

    await job_queue.run_jobs()

    response = await field.get(f"/assets/{clip['id']}/hls", follow_redirects=True)
    assert response.text.startswith("#EXTM3U")


@pytest.mark.parametrize("rate", ["24", "25", "30000/1001", "30", "60", VARIABLE_RATE])
async def test_clip_holds_exactly_the_marked_frames(upload_video, cut_clip, tmp_path, rate):
    source_id = await upload_video(generate_numbered_video(tmp_path / "v.mp4", rate=rate))
    generator = random.Random(rate)
    ranges = [range(*sorted(generator.sample(range(FRAME_COUNT + 1), 2))) for _ in range(3)]

    clips = [await cut_clip(source_id, inFrame=r.start, outFrame=r.stop) for r in ranges]

    assert [read_frame_numbers(clip) for clip in clips] == [list(frames) for frames in ranges]


@pytest.mark.parametrize("frame", [0, 49, FRAME_COUNT - 1])
async def test_clip_can_be_one_frame_long(numbered_video_id, cut_clip, frame):
    clip = await cut_clip(numbered_video_id, inFrame=frame, outFrame=frame + 1)

    assert read_frame_numbers(clip) == [frame]


async def test_clip_is_exact_when_timestamps_do_not_start_at_zero(
    numbered_video, upload_video, cut_clip, tmp_path
):
    run_ffmpeg("-i", numbered_video, "-c", "copy", "-output_ts_offset", 7, tmp_path / "v.mkv")

    clip = await cut_clip(await upload_video(tmp_path / "v.mkv"), inFrame=60, outFrame=63)

    assert read_frame_numbers(clip) == [60, 61, 62]


async def test_variable_rate_clip_lasts_as_long_as_its_range(upload_video, cut_clip, tmp_path):
    source_id = await upload_video(generate_numbered_video(tmp_path / "v.mp4", rate=VARIABLE_RATE))

    clip = await cut_clip(source_id, inFrame=30, outFrame=32)

    expected = VARIABLE_RATE_SECONDS[32] - VARIABLE_RATE_SECONDS[30]
    assert float(probe_stream(clip)["duration"]) == pytest.approx(expected, abs=0.001)


@pytest.mark.parametrize(
    ("start_seconds", "end_seconds", "expected"),
    [(0.995, 1.104, [30, 31, 32]), (1.001, 1.002, [30]), (2.93, 9, [88, 89])],
)
async def test_times_snap_to_frames(
    numbered_video_id, cut_clip, start_seconds, end_seconds, expected
):
    clip = await cut_clip(numbered_video_id, startSeconds=start_seconds, endSeconds=end_seconds)

    assert read_frame_numbers(clip) == expected


async def test_clip_audio_is_in_sync(upload_video, cut_clip, tmp_path):
    video = generate_flash_and_beep_video(tmp_path / "v.mp4", at_seconds=3)

    clip = await cut_clip(await upload_video(video), inFrame=71, outFrame=110)

    assert measure_beep_delay(clip) == pytest.approx(0, abs=0.005)


async def test_clip_of_portrait_hlg_video_is_upright_sdr(upload_video, cut_clip, tmp_path):
    source_id = await upload_video(generate_portrait_hlg_video(tmp_path / "v.mov"))

    clip = await cut_clip(source_id, inFrame=2, outFrame=5)

    stream = probe_stream(clip)
    assert (stream["width"], stream["height"], stream["pix_fmt"]) == (96, 160, "yuv420p")
    assert stream["color_transfer"] == "bt709"
    assert min(read_top_left_color(read_first_frame(clip))) > 200


@pytest.mark.parametrize(
    "clip_range",
    [
        {"inFrame": 5, "outFrame": 5},
        {"inFrame": 6, "outFrame": 5},
        {"inFrame": -1, "outFrame": 5},
        {"inFrame": 0, "outFrame": FRAME_COUNT + 1},
        {"startSeconds": 1, "endSeconds": 1},
        {"startSeconds": 3, "endSeconds": 4},
    ],
)
async def test_invalid_range_is_refused(numbered_video_id, request_clip, clip_range):
    response = await request_clip(numbered_video_id, **clip_range)

    assert get_problem(response) == (422, "invalid_clip_range")


async def test_photo_cannot_be_clipped(folder, request_clip):
    photo = await create_asset(folder)

    assert get_problem(await request_clip(photo.id, inFrame=0, outFrame=1)) == (422, "not_a_video")


async def test_private_video_of_another_member_cannot_be_clipped(
    field, analyst, private_folder, numbered_video_id
):
    await move_asset(field, numbered_video_id, private_folder)

    response = await post_clip(analyst, numbered_video_id, inFrame=0, outFrame=1)

    assert get_problem(response) == (404, "asset_not_found")


async def test_repeated_request_creates_one_clip(numbered_video_id, request_clip):
    fields = {"id": generate_id(), "inFrame": 0, "outFrame": 1}

    statuses = [(await request_clip(numbered_video_id, **fields)).status_code for _ in range(2)]

    assert statuses == [201, 200]
    assert await list_logged_actions() == [Action.ASSET_CREATED, Action.ASSET_CREATED]


async def test_clip_made_before_the_analysis_inherits_embedded_time_and_location(
    field, upload_video, request_clip, job_queue, tmp_path
):
    tags = ["-metadata", "location=+54.5-003.25/", "-metadata", "creation_time=2026-03-04T05:06Z"]
    source_id = await upload_video(generate_video(tmp_path / "v.mov", *tags))
    response = await request_clip(source_id, inFrame=0, outFrame=2)

    await job_queue.run_jobs()

    source = await field.get_json(f"/assets/{source_id}")
    clip = await field.get_json(f"/assets/{response.json()['id']}")
    assert (clip["lat"], clip["lng"], clip["capturedAt"]) == (54.5, -3.25, source["capturedAt"])


async def test_file_of_an_unrendered_clip_is_refused(field, numbered_video_id, request_clip):
    clip = (await request_clip(numbered_video_id, inFrame=0, outFrame=1)).json()

    assert get_problem(await field.get(f"/assets/{clip['id']}/file")) == (409, "clip_not_ready")


async def test_clip_fails_when_its_source_is_purged_first(
    field, numbered_video_id, request_clip, job_queue
):
    clip = (await request_clip(numbered_video_id, inFrame=0, outFrame=1)).json()
    await purge_asset(numbered_video_id)

    await job_queue.run_jobs()

    status = await field.get_json(f"/assets/{clip['id']}/processing")
    assert (status["state"], status["failure"]) == ("failed", "source_deleted")

from datetime import timedelta

import pytest

from fieldroom.core.settings import get_settings
from fieldroom.playback.tokens import PlaybackToken
from tests.support.clients import get_problem
from tests.support.library import move_asset
from tests.support.videos import (
    VARIABLE_RATE,
    VARIABLE_RATE_SECONDS,
    generate_numbered_video,
    list_playlist_urls,
    probe_stream,
)


@pytest.fixture
async def sources(field, numbered_video_id, job_queue):
    await job_queue.run_jobs()
    return await field.get_json(f"/assets/{numbered_video_id}/playback")


async def test_hls_redirects_to_the_master_playlist(field, numbered_video_id, job_queue):
    await job_queue.run_jobs()

    response = await field.get(f"/assets/{numbered_video_id}/hls", follow_redirects=True)

    assert response.url.path.endswith(".m3u8")
    assert response.headers["Content-Type"] == "application/vnd.apple.mpegurl"
    assert 'CODECS="avc1.' in response.text


async def test_hls_is_refused_before_the_first_segment(field, numbered_video_id):
    response = await field.get(f"/assets/{numbered_video_id}/hls")

    assert get_problem(response) == (409, "playback_not_ready")


async def test_original_plays_before_any_job_has_run(
    field, anonymous, numbered_video, numbered_video_id
):
    sources = await field.get_json(f"/assets/{numbered_video_id}/playback")

    response = await anonymous.get(sources["originalUrl"], headers={"Range": "bytes=4-11"})

    assert (sources["playbackUrl"], sources["videoCodec"]) == (None, "h264")
    assert (response.status_code, response.content) == (206, numbered_video.read_bytes()[4:12])


async def test_playback_url_outlives_the_access_token(field, anonymous, sources, advance_clock):
    advance_clock(timedelta(hours=2))

    [playlist_url] = await list_playlist_urls(anonymous, sources["playbackUrl"])
    segment_urls = await list_playlist_urls(anonymous, playlist_url)

    assert (await field.get("/me")).status_code == 401
    assert [(await anonymous.get(url)).status_code for url in segment_urls] == [200, 200]


async def test_playback_url_expires(anonymous, sources, advance_clock):
    advance_clock(PlaybackToken.lifetime + timedelta(seconds=1))

    assert get_problem(await anonymous.get(sources["playbackUrl"])) == (401, "invalid_token")


@pytest.mark.parametrize("url_key", ["playbackUrl", "originalUrl"])
async def test_issued_url_stops_working_when_the_asset_becomes_private(
    field, analyst, anonymous, private_folder, numbered_video_id, job_queue, url_key
):
    await job_queue.run_jobs()
    sources = await analyst.get_json(f"/assets/{numbered_video_id}/playback")

    await move_asset(field, numbered_video_id, private_folder)

    assert get_problem(await anonymous.get(sources[url_key])) == (404, "asset_not_found")


async def test_access_token_is_not_a_playback_token(field, anonymous):
    response = await anonymous.get(f"/playback/{field.tokens.access_token}/master.m3u8")

    assert get_problem(response) == (401, "invalid_token")


@pytest.mark.parametrize(("file_name", "status"), [("video.json", 422), ("rendition9.m3u8", 404)])
async def test_playback_url_serves_only_hls_files(anonymous, sources, file_name, status):
    response = await anonymous.get(sources["playbackUrl"].replace("master.m3u8", file_name))

    assert response.status_code == status


async def test_playback_url_keeps_the_sub_path(field, numbered_video_id, job_queue, monkeypatch):
    await job_queue.run_jobs()
    monkeypatch.setattr(get_settings(), "public_url", "https://example.com:8443/fieldroom")

    asset = await field.get_json(f"/assets/{numbered_video_id}")

    assert asset["playbackUrl"].startswith("https://example.com:8443/fieldroom/playback/")


async def test_variable_rate_frames_have_real_timestamps_and_the_average_rate(
    field, upload_video, tmp_path
):
    video = generate_numbered_video(tmp_path / "v.mp4", rate=VARIABLE_RATE)

    frames = await field.get_json(f"/assets/{await upload_video(video)}/frames")

    assert probe_stream(video)["r_frame_rate"] == "600/1"
    assert frames["fps"] == pytest.approx(7.4, abs=0.1)
    assert frames["timestamps"] == pytest.approx(VARIABLE_RATE_SECONDS, abs=1e-6)

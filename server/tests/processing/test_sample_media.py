"""Checks real camera files. SAMPLE_MEDIA_DIRECTORY names them; see docs/development.md."""

import io
import json
import os
from datetime import datetime
from pathlib import Path

import pytest
from PIL import Image

from tests.support.videos import probe_stream

IMPORTER_ZONE = "Asia/Seoul"
IMPORTER_UTC_OFFSET = "+09:00"


def load_samples(kind=None):
    if "SAMPLE_MEDIA_DIRECTORY" not in os.environ:
        return []
    directory = Path(os.environ["SAMPLE_MEDIA_DIRECTORY"])
    entries = json.loads((directory / "manifest.json").read_text())["files"]
    return [
        pytest.param(directory / entry["file"], entry["expected"], id=entry["file"])
        for entry in entries
        if kind in (None, entry["expected"]["kind"])
    ]


def get_expected_capture_time(expected):
    if expected.get("captured_at_local"):
        return expected["captured_at_local"] + (expected["utc_offset"] or IMPORTER_UTC_OFFSET)
    return expected.get("container_creation_time")


@pytest.mark.parametrize(("path", "expected"), load_samples())
async def test_sample_matches_its_manifest(process_file, fetch_thumbnail, path, expected):
    asset = await process_file(path.read_bytes(), mime="image/jpeg", timeZone=IMPORTER_ZONE)

    assert asset["processingState"] == "done"
    for key in ("kind", "mime", "width", "height", "lat", "lng"):
        assert asset[key] == pytest.approx(expected.get(key), abs=1e-5), key
    assert asset["frameCount"] == expected.get("frame_count")
    assert asset["fps"] == pytest.approx(expected.get("fps"), abs=0.01)
    if capture_time := get_expected_capture_time(expected):
        assert datetime.fromisoformat(asset["capturedAt"]) == datetime.fromisoformat(capture_time)
    if "width" in expected:
        thumbnail = Image.open(io.BytesIO(await fetch_thumbnail(asset)))
        expected_ratio = expected["width"] / expected["height"]
        assert thumbnail.width / thumbnail.height == pytest.approx(expected_ratio, rel=0.02)


@pytest.mark.parametrize(("path", "expected"), load_samples("video"))
async def test_sample_renditions_are_upright_and_complete(transcode_video, path, expected):
    streams = [probe_stream(rendition) for rendition in await transcode_video(path)]

    assert streams
    for stream in streams:
        expected_ratio = expected["width"] / expected["height"]
        assert stream["width"] / stream["height"] == pytest.approx(expected_ratio, rel=0.02)
        assert (stream["codec_name"], stream["pix_fmt"]) == ("h264", "yuv420p")
        assert len(stream["timestamps"]) == expected["frame_count"]


@pytest.mark.parametrize(("path", "expected"), load_samples("video"))
async def test_sample_clip_has_the_marked_frame_count(upload_video, cut_clip, path, expected):
    in_frame = expected["frame_count"] // 2

    clip = await cut_clip(await upload_video(path), inFrame=in_frame, outFrame=in_frame + 7)

    stream = probe_stream(clip)
    assert len(stream["timestamps"]) == 7
    assert (stream["width"], stream["height"]) == (expected["width"], expected["height"])

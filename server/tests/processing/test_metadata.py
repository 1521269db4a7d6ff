import hashlib
from datetime import datetime

import pytest

from fieldroom.core.clock import get_utc_now
from tests.support.media import build_exif, encode_image, generate_video


async def test_hash_covers_the_whole_file(process_file):
    photo = encode_image()

    assert (await process_file(photo))["sha256"] == hashlib.sha256(photo).hexdigest()


@pytest.mark.parametrize(
    ("location", "expected"),
    [
        ((-34.5, -70.25), (-34.5, -70.25)),
        ((51.5, 0), (51.5, 0)),
        ((0, 0), (None, None)),
        (None, (None, None)),
    ],
)
async def test_location_comes_from_exif(process_file, location, expected):
    asset = await process_file(encode_image(exif=build_exif(location=location)))

    assert (asset["lat"], asset["lng"]) == expected


async def test_device_location_is_not_replaced_by_exif(process_file):
    photo = encode_image(exif=build_exif(location=(10, 20)))

    asset = await process_file(photo, locationSource="device", lat=1, lng=2)

    assert (asset["lat"], asset["lng"]) == (1, 2)


@pytest.mark.parametrize(
    ("utc_offset", "expected"), [("+03:00", "2022-08-14T09:00:00Z"), (None, "2022-08-14T03:00:00Z")]
)
async def test_capture_time_uses_the_exif_offset_or_else_the_importer_zone(
    process_file, utc_offset, expected
):
    photo = encode_image(exif=build_exif(local_time="2022:08:14 12:00:00", utc_offset=utc_offset))

    assert (await process_file(photo, timeZone="Asia/Seoul"))["capturedAt"] == expected


async def test_zero_capture_time_is_ignored(process_file):
    upload_time = get_utc_now()

    asset = await process_file(encode_image(exif=build_exif(local_time="0000:00:00 00:00:00")))

    assert datetime.fromisoformat(asset["capturedAt"]) >= upload_time


async def test_type_comes_from_the_content(process_file, tmp_path):
    asset = await process_file(
        generate_video(tmp_path / "video.mp4").read_bytes(), mime="image/jpeg"
    )

    assert (asset["kind"], asset["mime"]) == ("video", "video/mp4")


async def test_video_reports_duration_rate_and_frame_count(process_file, tmp_path):
    video = generate_video(tmp_path / "video.mp4", rate=25, seconds=2)

    asset = await process_file(video.read_bytes(), mime="video/mp4")

    assert (asset["durationMs"], asset["fps"], asset["frameCount"]) == (2000, 25, 50)


@pytest.mark.parametrize("mime", ["image/jpeg", "video/mp4", "application/pdf"])
async def test_damaged_file_fails_processing_and_keeps_its_original(process_file, field, mime):
    content = bytes(range(256))

    asset = await process_file(content, mime=mime)

    assert asset["processingState"] == "failed"
    assert (await field.get(f"/assets/{asset['id']}/file")).content == content

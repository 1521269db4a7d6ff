import hashlib

import pytest

from fieldroom.assets.models import Asset
from fieldroom.core.clock import get_utc_now
from fieldroom.processing.tasks import STALLED_PROCESSING_AGE, requeue_stalled_processing
from tests.support.factories import update_rows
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
    asset = await process_file(encode_image(exif=build_exif(local_time="0000:00:00 00:00:00")))

    assert asset["capturedAt"].startswith(str(get_utc_now().year))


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


async def test_lost_job_is_requeued(field, folder, job_queue):
    asset_id = await field.upload_file(folder, encode_image())
    job_queue.calls.clear()
    await update_rows(Asset, updated_at=get_utc_now() - STALLED_PROCESSING_AGE)

    await requeue_stalled_processing.run()
    await job_queue.run_jobs()

    assert (await field.get_json(f"/assets/{asset_id}"))["processingState"] == "done"

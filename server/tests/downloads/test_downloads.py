from urllib.parse import unquote

import pytest

from tests.support.media import encode_image


@pytest.fixture
async def file_path(field, folder):
    return f"/assets/{await field.upload_file(folder, b'0123456789')}/file"


async def test_range_request_returns_the_range(field, file_path):
    response = await field.get(file_path, headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.content) == (206, b"234")


async def test_matching_etag_is_not_modified(field, file_path):
    etag = (await field.get(file_path)).headers["ETag"]

    assert (await field.get(file_path, headers={"If-None-Match": etag})).status_code == 304


async def test_original_is_never_active_content(field, file_path):
    headers = (await field.get(file_path)).headers

    assert headers["Content-Disposition"].startswith("attachment")
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert "sandbox" in headers["Content-Security-Policy"]


@pytest.mark.parametrize("file_name", ['pier "north".JPG', "교량 점검.jpg", "a\r\nX-Other: 1.jpg"])
async def test_file_name_survives_the_download_header(field, folder, file_name):
    asset_id = await field.upload_file(folder, b"data", fileName=file_name)

    response = await field.get(f"/assets/{asset_id}/file")

    assert unquote(response.headers["Content-Disposition"]).endswith(file_name)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
async def test_text_preview_is_decoded(field, folder, encoding):
    asset_id = await field.upload_file(folder, "Café 교량".encode(encoding), mime="text/plain")

    assert await field.get_json(f"/assets/{asset_id}/text") == {"text": "Café 교량"}


async def test_thumbnail_in_the_trash_is_served_to_its_owner_only(
    field, analyst, folder, job_queue
):
    asset_id = await field.upload_file(folder, encode_image())
    await job_queue.run_jobs()
    await field.delete(f"/assets/{asset_id}")

    assert (await field.get(f"/assets/{asset_id}/thumbnail")).status_code == 200
    assert (await analyst.get(f"/assets/{asset_id}/thumbnail")).status_code == 404

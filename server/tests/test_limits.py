"""The limits that apply across domains. Each domain's tests cover its own."""

import pytest

from fieldroom.core.limits import MAX_PAGE_SIZE, MAX_TITLE_LENGTH
from fieldroom.media import images
from fieldroom.realtime import dispatch
from tests.support.clients import get_problem
from tests.support.media import encode_image


async def test_title_over_the_limit_is_refused(field, folder):
    response = await field.declare_asset(folder, title="x" * (MAX_TITLE_LENGTH + 1))

    assert get_problem(response) == (422, "validation_failed")
    assert str(MAX_TITLE_LENGTH) in response.json()["detail"]


@pytest.mark.parametrize("path", ["/assets", "/folders", "/search"])
async def test_page_size_over_the_limit_is_refused(field, path):
    response = await field.get(path, params={"limit": MAX_PAGE_SIZE + 1})

    assert get_problem(response) == (422, "validation_failed")
    assert str(MAX_PAGE_SIZE) in response.json()["detail"]


async def test_socket_frames_are_rate_limited(field, open_socket, monkeypatch):
    socket = await open_socket(field)
    monkeypatch.setattr(dispatch, "MAX_FRAMES_PER_MINUTE", 0)

    await socket.send_event("heartbeat")

    assert (await socket.receive_event("error"))["code"] == "rate_limited"


async def test_image_over_the_pixel_limit_is_stored_but_not_decoded(
    field, folder, job_queue, monkeypatch
):
    monkeypatch.setattr(images, "MAX_IMAGE_PIXELS", 100)
    asset_id = await field.upload_file(folder, encode_image())

    await job_queue.run_jobs()

    assert (await field.get_json(f"/assets/{asset_id}"))["processingState"] == "failed"
    assert (await field.get(f"/assets/{asset_id}/file")).content == encode_image()

from functools import partial

import pytest

from fieldroom.core.jobs import Queue
from tests.support.library import post_clip
from tests.support.videos import download_renditions, generate_numbered_video


@pytest.fixture
def process_file(field, folder, job_queue):
    async def upload_and_process(data, **fields):
        asset_id = await field.upload_file(folder, data, **fields)
        await job_queue.run_jobs(Queue.THUMBNAILS)
        return await field.get_json(f"/assets/{asset_id}")

    return upload_and_process


@pytest.fixture
def fetch_thumbnail(field):
    async def fetch(asset):
        return (await field.get(f"/assets/{asset['id']}/thumbnail")).raise_for_status().content

    return fetch


@pytest.fixture
def upload_video(field, folder):
    return lambda path: field.upload_file(folder, path.read_bytes(), mime="video/mp4")


@pytest.fixture(scope="session")
def numbered_video(tmp_path_factory):
    """90 frames at 30 fps."""
    return generate_numbered_video(tmp_path_factory.mktemp("videos") / "numbered.mp4")


@pytest.fixture
async def numbered_video_id(upload_video, numbered_video):
    return await upload_video(numbered_video)


@pytest.fixture
def transcode_video(field, anonymous, upload_video, job_queue, tmp_path):
    async def upload_and_download_renditions(path):
        asset_id = await upload_video(path)
        await job_queue.run_jobs()
        asset = await field.get_json(f"/assets/{asset_id}")
        return await download_renditions(anonymous, asset["playbackUrl"], tmp_path)

    return upload_and_download_renditions


@pytest.fixture
def request_clip(field):
    return partial(post_clip, field)


@pytest.fixture
def cut_clip(field, request_clip, job_queue, tmp_path):
    async def render_and_download(source_id, **clip_range):
        clip_id = (await request_clip(source_id, **clip_range)).raise_for_status().json()["id"]
        await job_queue.run_jobs(Queue.CLIPS)
        path = tmp_path / f"{clip_id}.mp4"
        path.write_bytes((await field.get(f"/assets/{clip_id}/file")).raise_for_status().content)
        return path

    return render_and_download

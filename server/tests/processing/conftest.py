import pytest

from fieldroom.core.jobs import Queue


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

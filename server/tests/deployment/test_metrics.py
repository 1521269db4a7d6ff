import asyncio

import pytest
from prometheus_client.parser import text_string_to_metric_families

from tests.support.clients import generate_id
from tests.support.processes import wait_until

REQUEST_COUNT = 50


@pytest.fixture
def read_metric(deployment, anonymous):
    async def read(name, **labels):
        """Return the values of the samples that have `labels`."""
        text = (await anonymous.get(deployment.metrics_url)).raise_for_status().text
        return [
            sample.value
            for family in text_string_to_metric_families(text)
            for sample in family.samples
            if sample.name == name and labels.items() <= sample.labels.items()
        ]

    return read


async def test_public_address_serves_no_metrics(client):
    assert (await client.get("/metrics")).status_code == 404


async def test_requests_of_all_processes_are_counted_by_route_template(client, read_metric):
    route = "/assets/{asset_id}/versions"
    paths = [route.format(asset_id=generate_id()) for _ in range(REQUEST_COUNT)]

    await asyncio.gather(*map(client.get, paths))

    async def are_all_counted():
        counts = await read_metric("fieldroom_http_requests_total", route=route, status="404")
        return counts == [REQUEST_COUNT]

    assert await wait_until(are_all_counted)


async def test_open_sockets_are_counted(client, read_metric):
    async with client.connect_socket("/ws") as socket:
        await socket.receive_event("ready")

        assert await read_metric("fieldroom_open_sockets") == [1]


async def test_idle_queue_has_no_waiting_jobs(read_metric):
    assert await read_metric("fieldroom_queued_jobs", queue="clips") == [0]

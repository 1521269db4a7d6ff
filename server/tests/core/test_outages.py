import os
from contextlib import suppress

import pytest
from websockets import ConnectionClosed

from fieldroom.realtime.schemas import CloseCode
from tests.support.clients import get_problem
from tests.support.services import ApiService
from tests.support.tcp_proxy import TcpProxy


@pytest.fixture(scope="module")
async def proxies(environment):
    async with (
        TcpProxy(os.environ["DATABASE_URL"]) as database_proxy,
        TcpProxy(os.environ["REDIS_URL"]) as redis_proxy,
    ):
        yield {"DATABASE_URL": database_proxy, "REDIS_URL": redis_proxy}


@pytest.fixture(scope="module")
async def api(proxies):
    async with ApiService(variables={name: proxy.url for name, proxy in proxies.items()}) as api:
        yield api


@pytest.fixture(params=["DATABASE_URL", "REDIS_URL"])
async def proxy(request, proxies):
    proxy = proxies[request.param]
    yield proxy
    if not proxy.server.is_serving():
        await proxy.start()


@pytest.fixture
def refresh_tokens(field, api):
    """A request that needs both Redis and PostgreSQL."""
    body = {"refreshToken": field.tokens.refresh_token}
    return lambda: field.post(f"{api.url}/auth/token", json=body)


async def test_request_during_an_outage_is_a_503_problem(proxy, refresh_tokens):
    await proxy.kill()

    assert get_problem(await refresh_tokens()) == (503, "service_unavailable")


async def test_first_request_after_an_outage_succeeds(proxy, refresh_tokens):
    await refresh_tokens()
    await proxy.kill()
    await proxy.start()

    assert (await refresh_tokens()).status_code == 200


async def test_socket_is_told_to_reconnect_during_an_outage(field, api, proxy, open_socket):
    field.base_url = api.url
    socket = await open_socket(field)

    await proxy.kill()
    # The loss of Redis can close the socket before the frame is sent.
    with suppress(ConnectionClosed):
        await socket.send_event("heartbeat")

    assert await socket.wait_for_close_code() == CloseCode.RESYNC

import pytest

from tests.support.mediamtx import run_media_server
from tests.support.rooms import create_live_session


@pytest.fixture
async def session(host):
    return await create_live_session(host)


@pytest.fixture
def session_path(session):
    return f"/sessions/{session['id']}"


@pytest.fixture
async def media_server(monkeypatch):
    async with run_media_server(monkeypatch) as server:
        yield server

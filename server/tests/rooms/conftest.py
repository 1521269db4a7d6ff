import pytest

from tests.support.mediamtx import run_media_server
from tests.support.rooms import create_session


@pytest.fixture
async def session(host):
    """A live session."""
    session_id = (await create_session(host))["id"]
    return (await host.post(f"/sessions/{session_id}/start")).json()


@pytest.fixture
def session_path(session):
    return f"/sessions/{session['id']}"


@pytest.fixture
async def media_server(monkeypatch):
    async with run_media_server(monkeypatch) as server:
        yield server

import httpx2
import pytest
from fastapi import FastAPI
from structlog.testing import CapturingLogger

from fieldroom.metrics import middleware


@pytest.fixture
def read_log_entry(monkeypatch):
    logger = CapturingLogger()
    monkeypatch.setattr(middleware, "logger", logger)
    app = FastAPI()
    app.add_middleware(middleware.RequestRecorderMiddleware)
    app.add_api_route("/playback/{token}", lambda: None)
    app.add_api_route("/failure", lambda: 1 / 0)

    async def send_request(path):
        transport = httpx2.ASGITransport(app, raise_app_exceptions=False)
        async with httpx2.AsyncClient(transport=transport, base_url="http://localhost") as client:
            await client.get(path)
        [call] = logger.calls
        return call.kwargs

    return send_request


async def test_log_entry_holds_no_token(read_log_entry):
    entry = await read_log_entry("/playback/secret?code=secret")

    assert entry["route"] == "/playback/{token}"
    assert "secret" not in str(entry)


async def test_unhandled_exception_is_logged_with_status_500(read_log_entry):
    assert (await read_log_entry("/failure"))["status"] == 500

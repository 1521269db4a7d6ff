import time
from http import HTTPMethod, HTTPStatus

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from fieldroom.metrics.instruments import REQUEST_COUNT, REQUEST_DURATION

logger = structlog.get_logger()


def record_request(scope: Scope, status: int, duration_seconds: float) -> None:
    """Record none of the client's text: it can hold a token, and would make unbounded series."""
    method = HTTPMethod.__members__.get(scope["method"], "other")
    route = getattr(scope.get("route"), "path", "unmatched")
    REQUEST_COUNT.labels(method, route, status).inc()
    REQUEST_DURATION.labels(method, route).observe(duration_seconds)
    duration_ms = round(duration_seconds * 1000, 1)
    logger.info("request", method=method, route=route, status=status, duration_ms=duration_ms)


class RequestRecorderMiddleware:
    """Adds each HTTP request to the metrics and the log."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        # An unhandled exception is answered outside this middleware.
        status: int = HTTPStatus.INTERNAL_SERVER_ERROR

        async def record_status_and_send(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, record_status_and_send)
        finally:
            record_request(scope, status, time.perf_counter() - start_time)

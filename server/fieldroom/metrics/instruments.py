"""The metrics that each API process records."""

import time
from http import HTTPMethod, HTTPStatus

from prometheus_client import Counter, Gauge, Histogram
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from fieldroom.core.logs import get_route_template

REQUEST_COUNT = Counter("fieldroom_http_requests", "HTTP requests.", ["method", "route", "status"])
REQUEST_DURATION = Histogram(
    "fieldroom_http_request_duration_seconds",
    "Time from a request's headers to the end of its response.",
    ["method", "route"],
)
OPEN_SOCKETS = Gauge(
    "fieldroom_open_sockets", "Authenticated WebSockets.", multiprocess_mode="livesum"
)


class RequestMetricsMiddleware:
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
            # No label holds a client's text, which bounds the number of series.
            method = HTTPMethod.__members__.get(scope["method"], "other")
            route = get_route_template(scope) or "unmatched"
            REQUEST_COUNT.labels(method, route, status).inc()
            REQUEST_DURATION.labels(method, route).observe(time.perf_counter() - start_time)

"""The metrics that each API process records."""

from prometheus_client import Counter, Gauge, Histogram

REQUEST_COUNT = Counter("fieldroom_http_requests", "HTTP requests.", ["method", "route", "status"])
REQUEST_DURATION = Histogram(
    "fieldroom_http_request_duration_seconds",
    "Time from a request's headers to the end of its response.",
    ["method", "route"],
)
OPEN_SOCKETS = Gauge(
    "fieldroom_open_sockets", "Authenticated WebSockets.", multiprocess_mode="livesum"
)

"""Request body limits. Starlette's own middleware answers in plain text and omits the limit."""

from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from fieldroom.core.errors import TooLargeError
from fieldroom.core.limits import MAX_JSON_BODY_BYTES, MIB


def set_body_limit(request: Request, max_bytes: int) -> None:
    """Set the limit of `request`. A route calls this before it reads the body."""
    request.state.max_body_bytes = max_bytes


def check_body_size(request: Request, size_bytes: int) -> None:
    max_bytes = request.state.max_body_bytes
    if size_bytes > max_bytes:
        raise TooLargeError("body_too_large", f"The body exceeds the {max_bytes // MIB} MiB limit.")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request = Request(scope)
        set_body_limit(request, MAX_JSON_BODY_BYTES)
        declared_bytes = int(request.headers.get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_body_size(request, declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(request, received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)

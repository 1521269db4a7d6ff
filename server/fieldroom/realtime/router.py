import asyncio
import json
from collections.abc import Awaitable, Callable
from contextlib import suppress
from datetime import datetime
from typing import NoReturn

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.security.utils import get_authorization_scheme_param

from fieldroom.auth.tokens import AccessToken, authenticate_user
from fieldroom.core.clock import get_utc_now
from fieldroom.core.database import open_transaction
from fieldroom.core.errors import ApiError, ForbiddenError
from fieldroom.core.outages import suppress_outage
from fieldroom.metrics.instruments import OPEN_SOCKETS
from fieldroom.organisations.dependencies import load_member
from fieldroom.realtime.connection import Connection
from fieldroom.realtime.dispatch import dispatch_frame, parse_frame
from fieldroom.realtime.hub import hub
from fieldroom.realtime.schemas import Authenticate, CloseCode, FrameError, Ready

HANDSHAKE_TIMEOUT_SECONDS = 10
CLOSE_TIMEOUT_SECONDS = 10

# Returns the connection and the time at which its token expires.
Authenticator = Callable[[WebSocket], Awaitable[tuple[Connection, datetime]]]
Dispatcher = Callable[[Connection, str | bytes], Awaitable[None]]

router = APIRouter()


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket) -> None:
    await serve_connection(websocket, authenticate_connection, dispatch_frame)


async def serve_connection(
    websocket: WebSocket, authenticate: Authenticator, dispatch: Dispatcher
) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        close_code = CloseCode.RESYNC
        with suppress_outage():
            close_code = await run_connection(websocket, authenticate, dispatch)
        # The close frame cannot be written to a client that has stopped reading.
        with suppress(TimeoutError):
            await asyncio.wait_for(websocket.close(close_code), CLOSE_TIMEOUT_SECONDS)


async def run_connection(
    websocket: WebSocket, authenticate: Authenticator, dispatch: Dispatcher
) -> CloseCode:
    try:
        async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
            await hub.subscribed.wait()
            connection, expires_at = await authenticate(websocket)
    except TimeoutError:
        return CloseCode.RESYNC
    except ApiError as error:
        await websocket.send_text(FrameError.model_validate(error).model_dump_json())
        return CloseCode.FORBIDDEN if isinstance(error, ForbiddenError) else CloseCode.UNAUTHORIZED

    with hub.register_connection(connection), OPEN_SOCKETS.track_inprogress():
        connection.send_event(Ready())
        return await exchange_frames(websocket, connection, dispatch, expires_at)


async def read_credentials(websocket: WebSocket) -> Authenticate:
    if "Authorization" not in websocket.headers:
        return parse_frame(Authenticate, await receive_frame(websocket))
    _scheme, token = get_authorization_scheme_param(websocket.headers["Authorization"])
    fields = {"type": "auth", "token": token, "orgId": websocket.headers.get("X-Org-Id")}
    return parse_frame(Authenticate, json.dumps(fields))


async def authenticate_connection(websocket: WebSocket) -> tuple[Connection, datetime]:
    credentials = await read_credentials(websocket)
    async with open_transaction() as db:
        user_id = await authenticate_user(db, credentials.token)
        member = await load_member(db, credentials.org_id, user_id)
    connection = Connection(member.org_id, member.user_id, member.role)
    return connection, AccessToken.read_expiry(credentials.token)


async def exchange_frames(
    websocket: WebSocket, connection: Connection, dispatch: Dispatcher, expires_at: datetime
) -> CloseCode:
    """Send and receive until either side closes the socket or the access token expires."""
    tasks: list[asyncio.Future[CloseCode]] = [
        asyncio.create_task(send_frames(websocket, connection)),
        asyncio.create_task(handle_frames(websocket, connection, dispatch)),
    ]
    try:
        completed, _pending = await asyncio.wait(
            [connection.close_code, *tasks],
            timeout=(expires_at - get_utc_now()).total_seconds(),
            return_when=asyncio.FIRST_COMPLETED,
        )
    finally:
        for task in tasks:
            task.cancel()
    return completed.pop().result() if completed else CloseCode.UNAUTHORIZED


async def send_frames(websocket: WebSocket, connection: Connection) -> NoReturn:
    while True:
        await websocket.send_text(await connection.outgoing_frames.get())


async def handle_frames(
    websocket: WebSocket, connection: Connection, dispatch: Dispatcher
) -> NoReturn:
    while True:
        frame = await receive_frame(websocket)
        try:
            # A close must not interrupt a handler between its commit and its events.
            await asyncio.shield(dispatch(connection, frame))
        except ApiError as error:
            connection.send_event(FrameError.model_validate(error))


async def receive_frame(websocket: WebSocket) -> str | bytes:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or message.get("bytes") or ""

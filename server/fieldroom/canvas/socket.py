"""The canvas page's socket. It carries the events of one canvas and no others."""

from datetime import datetime

from fastapi import APIRouter, WebSocket

from fieldroom.canvas.access import CanvasToken, open_canvas
from fieldroom.canvas.schemas import CanvasAuthenticate, CanvasPointerMove, CanvasPointerMoved
from fieldroom.core.database import open_transaction
from fieldroom.core.events import Audience, publish_event
from fieldroom.core.rate_limit import enforce_rate_limit
from fieldroom.realtime.connection import Connection
from fieldroom.realtime.dispatch import MAX_FRAMES_PER_MINUTE, parse_frame
from fieldroom.realtime.router import receive_frame, serve_connection

router = APIRouter()


@router.websocket("/ws")
async def serve_canvas_socket(websocket: WebSocket) -> None:
    await serve_connection(websocket, authenticate_canvas_socket, relay_pointer)


async def authenticate_canvas_socket(websocket: WebSocket) -> tuple[Connection, datetime]:
    token = parse_frame(CanvasAuthenticate, await receive_frame(websocket)).token
    async with open_transaction() as db:
        canvas = await open_canvas(db, token)
    member = canvas.member
    connection = Connection(member.org_id, member.user_id, member.role, canvas.audience.topic)
    return connection, CanvasToken.read_expiry(token)


async def relay_pointer(connection: Connection, frame: str | bytes) -> None:
    """Publish to the sender too, whose page takes the echo as proof that the link is alive."""
    await enforce_rate_limit(f"canvas:{connection.user_id}", MAX_FRAMES_PER_MINUTE)
    move = parse_frame(CanvasPointerMove, frame)
    event = CanvasPointerMoved(user_id=connection.user_id, position=move.position, draft=move.draft)
    await publish_event(event, Audience(org_id=connection.org_id, topic=connection.topic))

from enum import IntEnum
from typing import Literal
from uuid import UUID

from fieldroom.core.events import ClientEvent, ServerEvent


class CloseCode(IntEnum):
    # The client may have missed events: it reconnects and refetches.
    RESYNC = 4000
    UNAUTHORIZED = 4401
    FORBIDDEN = 4403


class Authenticate(ClientEvent):
    """The first frame of a client that cannot set headers."""

    type: Literal["auth"]
    token: str
    org_id: UUID


class Heartbeat(ClientEvent):
    type: Literal["heartbeat"]


class HeartbeatReply(ServerEvent):
    type: Literal["heartbeat.reply"] = "heartbeat.reply"


class Ready(ServerEvent):
    """Every event published from now on will be delivered, or the socket will close."""

    type: Literal["ready"] = "ready"


class FrameError(ServerEvent):
    type: Literal["error"] = "error"
    code: str
    detail: str

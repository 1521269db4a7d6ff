import asyncio
from uuid import UUID

from fieldroom.core.events import Audience, ServerEvent
from fieldroom.organisations.permissions import Role
from fieldroom.realtime.schemas import CloseCode

MAX_QUEUED_FRAMES = 1000


class Connection:
    """The server's side of one authenticated socket."""

    def __init__(self, org_id: UUID, user_id: UUID, role: Role, topic: str | None = None) -> None:
        self.org_id = org_id
        self.user_id = user_id
        self.role = role
        self.topic = topic
        self.outgoing_frames: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_FRAMES)
        self.close_code: asyncio.Future[CloseCode] = asyncio.Future()

    def is_in_audience(self, audience: Audience) -> bool:
        return audience.topic == self.topic and (
            audience.user_ids is None
            or self.user_id in audience.user_ids
            or (audience.include_admins and self.role is Role.ADMIN)
        )

    def send_event(self, event: ServerEvent) -> None:
        self.send_frame(event.model_dump_json())

    def send_frame(self, frame: str) -> None:
        if self.close_code.done():
            return
        try:
            self.outgoing_frames.put_nowait(frame)
        except asyncio.QueueFull:
            self.close(CloseCode.RESYNC)

    def close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)

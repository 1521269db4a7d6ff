from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.organisations.models import Member
from fieldroom.realtime.dispatch import register_frame_handler
from fieldroom.realtime.schemas import Heartbeat, HeartbeatReply


@register_frame_handler(Heartbeat)
async def answer_heartbeat(_db: AsyncSession, _member: Member, _event: Heartbeat) -> HeartbeatReply:
    """Let the client detect a dead link: JavaScript cannot observe WebSocket ping frames."""
    return HeartbeatReply()

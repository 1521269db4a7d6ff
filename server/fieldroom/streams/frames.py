from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.organisations.models import Member
from fieldroom.realtime.dispatch import register_frame_handler
from fieldroom.streams import service
from fieldroom.streams.schemas import StreamStart, StreamStop, StreamUpdate


@register_frame_handler(StreamStart)
async def start_stream(db: AsyncSession, member: Member, event: StreamStart) -> None:
    await service.update_stream(db, member, event.stream_id, StreamUpdate(is_paused=False))


@register_frame_handler(StreamStop)
async def stop_stream(db: AsyncSession, member: Member, event: StreamStop) -> None:
    await service.stop_stream(db, member, event.stream_id)

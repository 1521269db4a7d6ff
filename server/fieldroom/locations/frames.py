from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.locations.schemas import LocationPing
from fieldroom.locations.service import record_ping
from fieldroom.organisations.models import Member
from fieldroom.realtime.dispatch import register_frame_handler


@register_frame_handler(LocationPing)
async def handle_location_ping(db: AsyncSession, member: Member, event: LocationPing) -> None:
    await record_ping(db, member, event)

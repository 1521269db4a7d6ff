from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.organisations.models import Member
from fieldroom.realtime.dispatch import register_frame_handler
from fieldroom.sessions.models import Participant
from fieldroom.sessions.presence import refresh_participant, remove_participants
from fieldroom.sessions.queries import get_visible_session
from fieldroom.sessions.schemas import RoomJoin, RoomLeave


@register_frame_handler(RoomJoin)
async def join_room(db: AsyncSession, member: Member, event: RoomJoin) -> None:
    session = await get_visible_session(db, member, event.session_id)
    await refresh_participant(db, session, member.user_id)


@register_frame_handler(RoomLeave)
async def leave_room(db: AsyncSession, member: Member, event: RoomLeave) -> None:
    await remove_participants(
        db, Participant.session_id == event.session_id, Participant.user_id == member.user_id
    )

from uuid import UUID

from sqlalchemy import ColumnElement, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.core.clock import get_utc_now
from fieldroom.core.events import Audience, publish_after_commit
from fieldroom.sessions.models import Participant, Session
from fieldroom.sessions.schemas import RoomPresence


async def refresh_participant(db: AsyncSession, session: Session, user_id: UUID) -> None:
    now = get_utc_now()
    joined_at = await db.scalar(
        insert(Participant)
        .values(session_id=session.id, user_id=user_id, joined_at=now, last_seen_at=now)
        .on_conflict_do_update(constraint="pk_participants", set_={"last_seen_at": now})
        .returning(Participant.joined_at)
    )
    if joined_at == now:
        event = RoomPresence(session_id=session.id, user_id=user_id, is_present=True)
        publish_after_commit(db, event, Audience(org_id=session.org_id))


async def remove_participants(db: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    removed_rows = await db.execute(
        delete(Participant)
        .where(Participant.session_id == Session.id, *conditions)
        .returning(Participant.session_id, Participant.user_id, Session.org_id)
    )
    for session_id, user_id, org_id in removed_rows:
        event = RoomPresence(session_id=session_id, user_id=user_id, is_present=False)
        publish_after_commit(db, event, Audience(org_id=org_id))

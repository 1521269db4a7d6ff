from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.activity.models import Action
from fieldroom.activity.service import record_activity
from fieldroom.core.events import Audience, publish_after_commit
from fieldroom.organisations.models import Member
from fieldroom.sessions.models import Session
from fieldroom.sessions.schemas import SessionUpdated


def publish_session_update(db: AsyncSession, session: Session) -> None:
    publish_after_commit(db, SessionUpdated(session_id=session.id), Audience(org_id=session.org_id))


def record_session_change(
    db: AsyncSession, member: Member, session: Session, action: Action
) -> None:
    record_activity(db, member, action, session.id, session.title)
    publish_session_update(db, session)

from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload, with_expression

from fieldroom.assets.models import Asset, AssetKind
from fieldroom.core.database import acquire_lock
from fieldroom.core.errors import ConflictError, NotFoundError
from fieldroom.folders.visibility import is_visible_to
from fieldroom.organisations.models import Member
from fieldroom.recordings.models import Recording, RecordingState
from fieldroom.sessions.models import Session, SessionState, SharedItem
from fieldroom.sessions.schemas import SessionRead
from fieldroom.streams.models import Stream


async def get_visible_session(db: AsyncSession, member: Member, session_id: UUID) -> Session:
    session = await db.get(Session, session_id)
    if session is None or session.org_id != member.org_id:
        raise NotFoundError("session", session_id)
    return session


async def lock_session(db: AsyncSession, member: Member, session_id: UUID) -> Session:
    """Return the session, whose state no other transaction changes until this one ends."""
    await acquire_lock(db, f"session:{session_id}")
    return await get_visible_session(db, member, session_id)


def require_not_ended(session: Session) -> None:
    if session.state is SessionState.ENDED:
        raise ConflictError("session_ended", f"Session {session.id} has ended.")


def require_live(session: Session) -> None:
    require_not_ended(session)
    if session.state is SessionState.SCHEDULED:
        raise ConflictError("session_not_started", f"Session {session.id} has not started.")


def select_shared_items(member: Member) -> Select[SharedItem]:
    return select(SharedItem).join(Asset).where(is_visible_to(Asset, member))


def select_session_summaries(member: Member) -> Select[Session]:
    stream_count = select(func.count()).where(
        Stream.session_id == Session.id, Stream.ended_at.is_(None)
    )
    recording_start = select(Recording.created_at).where(
        Recording.session_id == Session.id, Recording.state == RecordingState.RUNNING
    )
    cover_asset_id = (
        select(SharedItem.asset_id)
        .join(Asset)
        .where(
            is_visible_to(Asset, member),
            SharedItem.session_id == Session.id,
            Asset.has_preview,
            Asset.kind != AssetKind.DOCUMENT,
        )
        .order_by(SharedItem.shared_at.desc())
        .limit(1)
    )
    return (
        select(Session)
        .where(Session.org_id == member.org_id)
        .options(
            selectinload(Session.participants),
            with_expression(Session.stream_count, stream_count.scalar_subquery()),
            with_expression(Session.recording_started_at, recording_start.scalar_subquery()),
            with_expression(Session.cover_asset_id, cover_asset_id.scalar_subquery()),
        )
        .execution_options(populate_existing=True)
    )


async def get_session_summary(db: AsyncSession, member: Member, session_id: UUID) -> SessionRead:
    session = await db.scalar(select_session_summaries(member).where(Session.id == session_id))
    if session is None:
        raise NotFoundError("session", session_id)
    return SessionRead.model_validate(session)

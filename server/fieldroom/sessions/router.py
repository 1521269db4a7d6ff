from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from fieldroom.core.database import Database
from fieldroom.core.pagination import Page, Paging, fetch_page
from fieldroom.core.schemas import Timestamp
from fieldroom.organisations.dependencies import CurrentMember
from fieldroom.organisations.idempotency import find_created_row
from fieldroom.sessions import service, sharing
from fieldroom.sessions.dependencies import HostedSession, VisibleSession
from fieldroom.sessions.models import Session, SessionState, SharedItem
from fieldroom.sessions.queries import (
    get_session_summary,
    lock_session,
    select_session_summaries,
    select_shared_items,
)
from fieldroom.sessions.schemas import (
    SessionCreate,
    SessionRead,
    SessionUpdate,
    SharedItemCreate,
    SharedItemRead,
)

router = APIRouter(prefix="/sessions", tags=["sessions"])


@router.post("", status_code=201)
async def create_session(
    db: Database, member: CurrentMember, body: SessionCreate, response: Response
) -> SessionRead:
    if not await find_created_row(db, member, Session, body.id, response):
        await service.create_session(db, member, body)
    return await get_session_summary(db, member, body.id)


@router.get("")
async def list_sessions(
    db: Database,
    member: CurrentMember,
    paging: Paging,
    *,
    state: SessionState | None = None,
    starts_from: Annotated[Timestamp | None, Query(alias="from")] = None,
    starts_before: Annotated[Timestamp | None, Query(alias="to")] = None,
) -> Page[SessionRead]:
    """List the sessions with `startsAt` in [`from`, `to`).

    The order is earliest first, or latest first when `state` is `ended`.
    """
    statement = select_session_summaries(member)
    if state is not None:
        statement = statement.where(Session.state == state)
    if starts_from is not None:
        statement = statement.where(Session.starts_at >= starts_from)
    if starts_before is not None:
        statement = statement.where(Session.starts_at < starts_before)
    return await fetch_page(
        db,
        statement,
        paging,
        keys=[Session.starts_at, Session.id],
        descending=state is SessionState.ENDED,
        serialize=SessionRead.model_validate,
    )


@router.get("/{session_id}")
async def get_session(db: Database, member: CurrentMember, session_id: UUID) -> SessionRead:
    return await get_session_summary(db, member, session_id)


@router.patch("/{session_id}")
async def update_session(
    db: Database, member: CurrentMember, session: HostedSession, body: SessionUpdate
) -> SessionRead:
    await service.update_session(db, member, session, body)
    return await get_session_summary(db, member, session.id)


@router.delete("/{session_id}", status_code=204)
async def cancel_session(db: Database, member: CurrentMember, session: HostedSession) -> None:
    """Delete a session that has not started, with its canvas and chat."""
    await service.cancel_session(db, member, session)


@router.post("/{session_id}/start")
async def start_session(db: Database, member: CurrentMember, session: HostedSession) -> SessionRead:
    service.start_session(db, member, session)
    return await get_session_summary(db, member, session.id)


@router.post("/{session_id}/end")
async def end_session(db: Database, member: CurrentMember, session: HostedSession) -> SessionRead:
    """End the session, its streams and its recording."""
    await service.end_session(db, member, session)
    return await get_session_summary(db, member, session.id)


@router.get("/{session_id}/shared-items")
async def list_shared_items(
    db: Database, member: CurrentMember, session: VisibleSession, paging: Paging
) -> Page[SharedItemRead]:
    return await fetch_page(
        db,
        select_shared_items(member).where(SharedItem.session_id == session.id),
        paging,
        keys=[SharedItem.shared_at, SharedItem.asset_id],
        descending=True,
        serialize=SharedItemRead.model_validate,
    )


@router.post("/{session_id}/shared-items", status_code=201)
async def create_shared_item(
    db: Database,
    member: CurrentMember,
    session_id: UUID,
    body: SharedItemCreate,
    response: Response,
) -> SharedItemRead:
    session = await lock_session(db, member, session_id)
    item = await sharing.find_shared_item(db, member, session.id, body.asset_id)
    if item is None:
        item = await sharing.share_asset(db, member, session, body.asset_id)
    else:
        response.status_code = HTTPStatus.OK
    return SharedItemRead.model_validate(item)


@router.delete("/{session_id}/shared-items/{asset_id}", status_code=204)
async def delete_shared_item(
    db: Database, member: CurrentMember, session: VisibleSession, asset_id: UUID
) -> None:
    await sharing.unshare_asset(db, member, session, asset_id)

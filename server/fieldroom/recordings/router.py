from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.orm import selectinload

from fieldroom.assets.models import Asset
from fieldroom.assets.queries import get_visible_asset
from fieldroom.core.database import Database
from fieldroom.core.pagination import Page, Paging, fetch_page
from fieldroom.folders.visibility import is_visible_to
from fieldroom.organisations.dependencies import CurrentMember
from fieldroom.recordings import service
from fieldroom.recordings.models import Recording, TrackPoint
from fieldroom.recordings.schemas import RecordingRead, RecordingWithAssets, TrackPointRead
from fieldroom.recordings.tasks import reconcile_recordings
from fieldroom.sessions.dependencies import HostedSession, VisibleSession

router = APIRouter(tags=["recordings"])


@router.post("/sessions/{session_id}/recording", status_code=201)
async def start_recording(
    db: Database, member: CurrentMember, session: HostedSession
) -> RecordingRead:
    recording = await service.start_recording(db, member, session)
    reconcile_recordings.enqueue_after_commit(db)
    return RecordingRead.model_validate(recording)


@router.delete("/sessions/{session_id}/recording", status_code=204)
async def stop_recording(db: Database, member: CurrentMember, session: HostedSession) -> None:
    await service.stop_recording(db, member, session)
    reconcile_recordings.enqueue_after_commit(db)


@router.get("/sessions/{session_id}/recordings")
async def list_recordings(
    db: Database, member: CurrentMember, session: VisibleSession, paging: Paging
) -> Page[RecordingWithAssets]:
    visible_assets = selectinload(Recording.assets.and_(is_visible_to(Asset, member)))
    return await fetch_page(
        db,
        select(Recording).filter_by(session_id=session.id).options(visible_assets),
        paging,
        keys=[Recording.created_at, Recording.id],
        descending=True,
        serialize=RecordingWithAssets.model_validate,
    )


@router.get("/assets/{asset_id}/track")
async def list_track_points(
    db: Database, member: CurrentMember, asset_id: UUID, paging: Paging
) -> Page[TrackPointRead]:
    """List the positions of a recorded stream. The list is empty for any other asset."""
    asset = await get_visible_asset(db, member, asset_id)

    def serialize_point(point: TrackPoint) -> TrackPointRead:
        offset_ms = (point.at - asset.captured_at) // timedelta(milliseconds=1)
        return TrackPointRead(offset_ms=offset_ms, lat=point.lat, lng=point.lng)

    statement = select(TrackPoint).filter_by(asset_id=asset.id)
    return await fetch_page(db, statement, paging, keys=[TrackPoint.at], serialize=serialize_point)

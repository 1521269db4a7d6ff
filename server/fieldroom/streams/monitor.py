"""Derives each stream's state from MediaMTX, and disconnects peers who have lost access."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.core.clock import get_utc_now
from fieldroom.core.database import open_transaction
from fieldroom.organisations.models import Member
from fieldroom.streams import mediamtx
from fieldroom.streams.hls_viewers import list_hls_viewers
from fieldroom.streams.mediamtx import MediaServerError, PeerConnection
from fieldroom.streams.models import Stream, StreamState
from fieldroom.streams.schemas import StreamSummary
from fieldroom.streams.service import (
    end_stream,
    has_current_streams,
    publish_stream_state,
    select_streams_for_update,
)

RECONNECTING_THRESHOLD = timedelta(seconds=2.5)
INACTIVITY_TIMEOUT = timedelta(seconds=27)
PAUSE_TIMEOUT = timedelta(minutes=10)

logger = structlog.get_logger()


@dataclass(frozen=True)
class MediaServerStatus:
    received_bytes: dict[str, int] = field(default_factory=dict)
    connections: list[PeerConnection] = field(default_factory=list)
    fetched_at: datetime = field(default_factory=get_utc_now)


async def fetch_status() -> MediaServerStatus:
    try:
        return MediaServerStatus(
            connections=await mediamtx.list_peer_connections(),
            received_bytes=await mediamtx.fetch_received_bytes(),
        )
    except MediaServerError as error:
        logger.warning("media_server_unavailable", reason=error.detail)
        return MediaServerStatus()


async def reconcile_streams() -> None:
    async with open_transaction() as db:
        if not await has_current_streams(db):
            return
    status = await fetch_status()
    permitted_connections: set[PeerConnection] = set()
    async with open_transaction() as db:
        for stream in await db.scalars(select_streams_for_update().filter_by(ended_at=None)):
            permitted_connections |= await reconcile_stream(db, stream, status)
    for connection in set(status.connections) - permitted_connections:
        await mediamtx.kick_peer_connection(connection)


async def reconcile_stream(
    db: AsyncSession, stream: Stream, status: MediaServerStatus
) -> set[PeerConnection]:
    """Update `stream` and return the connections to it that may stay open."""
    previous_summary = StreamSummary.model_validate(stream)
    connections = {peer for peer in status.connections if peer.media_path == stream.media_path}
    user_ids = {peer.user_id for peer in connections} | await list_hls_viewers(stream.id)
    member_ids = await filter_members(db, stream.org_id, user_ids | {stream.owner_id})

    update_activity(stream, status)
    final_state = get_final_state(stream, status.fetched_at)
    if final_state or stream.owner_id not in member_ids:
        # The log names the owner, who may no longer have a row in `members`.
        owner = Member(org_id=stream.org_id, user_id=stream.owner_id)
        await end_stream(db, owner, stream, final_state or StreamState.STOPPED)
        return set()
    stream.viewer_count = len(member_ids - {stream.owner_id})
    if StreamSummary.model_validate(stream) != previous_summary:
        publish_stream_state(db, stream)
    return {peer for peer in connections if peer.user_id in member_ids}


async def filter_members(db: AsyncSession, org_id: UUID, user_ids: set[UUID]) -> set[UUID]:
    statement = select(Member.user_id).where(Member.org_id == org_id, Member.user_id.in_(user_ids))
    return set(await db.scalars(statement))


def update_activity(stream: Stream, status: MediaServerStatus) -> None:
    """Watch the byte counter: MediaMTX itself needs 30 s to notice that a publisher is gone."""
    received_bytes = status.received_bytes.get(stream.media_path, 0)
    if received_bytes not in (0, stream.received_bytes):
        stream.state = StreamState.LIVE
        stream.last_active_at = status.fetched_at
    stream.received_bytes = received_bytes
    stream.is_reconnecting = (
        stream.state is StreamState.LIVE
        and not stream.is_paused
        and status.fetched_at - stream.last_active_at > RECONNECTING_THRESHOLD
    )


def get_final_state(stream: Stream, now: datetime) -> StreamState | None:
    """Return the state in which a timeout ends `stream`, or None while it continues."""
    if stream.paused_at is not None:
        return StreamState.STOPPED if now - stream.paused_at > PAUSE_TIMEOUT else None
    return StreamState.FAILED if now - stream.last_active_at > INACTIVITY_TIMEOUT else None

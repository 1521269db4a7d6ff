from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from sqlalchemy import select

from fieldroom.core.database import Database
from fieldroom.core.pagination import Page, Paging, fetch_page
from fieldroom.organisations.dependencies import CurrentMember
from fieldroom.organisations.idempotency import find_created_row
from fieldroom.organisations.models import Member
from fieldroom.streams import hls, service, signalling
from fieldroom.streams.models import Stream
from fieldroom.streams.schemas import StreamCreate, StreamRead, StreamSummary, StreamUpdate

router = APIRouter(prefix="/streams", tags=["streams"])
router.include_router(hls.router)
router.include_router(signalling.router)


def serialize_stream(member: Member, stream: Stream) -> StreamRead:
    return StreamRead(
        **dict(StreamSummary.model_validate(stream)),
        ingest_url=signalling.build_signalling_url(stream, "whip"),
        whep_url=signalling.build_signalling_url(stream, "whep"),
        playback_url=hls.LivePlaybackToken.build_url(member, stream.id, "master.m3u8"),
        audio_playback_url=hls.LivePlaybackToken.build_url(member, stream.id, "audio.m3u8"),
    )


@router.post("", status_code=201)
async def create_stream(
    db: Database, member: CurrentMember, body: StreamCreate, response: Response
) -> StreamRead:
    existing = await find_created_row(db, member, Stream, body.id, response)
    return serialize_stream(member, existing or await service.create_stream(db, member, body))


@router.get("")
async def list_streams(
    db: Database,
    member: CurrentMember,
    paging: Paging,
    session_id: Annotated[UUID | None, Query(alias="sessionId")] = None,
) -> Page[StreamRead]:
    """List the active streams and those that ended in the last minute, oldest first."""
    statement = select(Stream).where(Stream.org_id == member.org_id, service.is_current_stream())
    if session_id is not None:
        statement = statement.where(Stream.session_id == session_id)
    return await fetch_page(
        db,
        statement,
        paging,
        keys=[Stream.created_at, Stream.id],
        serialize=partial(serialize_stream, member),
    )


@router.get("/{stream_id}")
async def get_stream(db: Database, member: CurrentMember, stream_id: UUID) -> StreamRead:
    return serialize_stream(member, await service.get_visible_stream(db, member, stream_id))


@router.patch("/{stream_id}")
async def update_stream(
    db: Database, member: CurrentMember, stream_id: UUID, body: StreamUpdate
) -> StreamRead:
    return serialize_stream(member, await service.update_stream(db, member, stream_id, body))


@router.post("/{stream_id}/stop")
async def stop_stream(db: Database, member: CurrentMember, stream_id: UUID) -> StreamRead:
    return serialize_stream(member, await service.stop_stream(db, member, stream_id))

"""The positions of a located stream, which are kept only while it is being recorded."""

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.assets.models import Asset
from fieldroom.core.clock import get_utc_now
from fieldroom.locations.models import Position
from fieldroom.recordings.models import Recording, RecordingState, TrackPoint
from fieldroom.streams.models import Stream


async def extend_track(db: AsyncSession, position: Position) -> None:
    stream = await db.get_one(Stream, position.stream_id)
    recording_id = await db.scalar(
        select(Recording.id).filter_by(session_id=stream.session_id, state=RecordingState.RUNNING)
    )
    if recording_id is not None:
        # The video is timed by the server's clock, from which a phone's may differ.
        db.add(
            TrackPoint(
                recording_id=recording_id,
                stream_id=stream.id,
                at=get_utc_now(),
                lat=position.lat,
                lng=position.lng,
            )
        )


async def attach_track(
    db: AsyncSession, recording: Recording, stream: Stream, asset: Asset
) -> None:
    """Link the track of `stream` to its video, and pin the video where the track starts."""
    points = await db.scalars(
        update(TrackPoint)
        .filter_by(recording_id=recording.id, stream_id=stream.id)
        .values(asset_id=asset.id)
        .returning(TrackPoint)
    )
    if first_point := min(points, key=lambda point: point.at, default=None):
        asset.lat, asset.lng = first_point.lat, first_point.lng

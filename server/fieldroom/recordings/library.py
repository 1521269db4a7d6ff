"""Adds a recording's videos to the library as ordinary assets."""

from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.assets.models import Asset, AssetKind, LocationSource
from fieldroom.assets.service import insert_asset
from fieldroom.core.limits import MAX_TITLE_LENGTH
from fieldroom.core.storage import locate_asset_files, sync_parent_directories, sync_to_disk
from fieldroom.folders.models import Folder, Visibility
from fieldroom.folders.schemas import FolderCreate
from fieldroom.folders.service import create_folder, lock_folder_tree
from fieldroom.media.recorded_parts import TimedMedia
from fieldroom.organisations.models import Member
from fieldroom.organisations.permissions import Role
from fieldroom.recordings.models import RecordedVideo, Recording
from fieldroom.recordings.rendering import RenderedVideos
from fieldroom.recordings.tracks import attach_track
from fieldroom.streams.models import Stream
from fieldroom.uploads.service import complete_upload

RECORDINGS_BIN_NAME = "Recordings"


async def get_asset_owner(db: AsyncSession, recording: Recording) -> Member:
    """Return the member who started `recording`, or an admin if that member was removed."""
    admins = select(Member).filter_by(org_id=recording.org_id, role=Role.ADMIN).limit(1)
    member = await db.get(Member, (recording.org_id, recording.owner_id))
    return member or (await db.scalars(admins)).one()


async def get_or_create_bin(db: AsyncSession, owner: Member) -> Folder:
    await lock_folder_tree(db, owner.org_id)
    shared_bins = select(Folder).filter_by(
        org_id=owner.org_id, parent_id=None, private_owner_id=None, deleted_at=None
    )
    existing = await db.scalar(
        shared_bins.filter_by(name=RECORDINGS_BIN_NAME).order_by(Folder.created_at).limit(1)
    )
    request = FolderCreate(id=uuid4(), name=RECORDINGS_BIN_NAME, visibility=Visibility.SHARED)
    return existing or await create_folder(db, owner, request)


def store_original(video: TimedMedia, folder_id: UUID, title: str) -> Asset:
    """Move the file of `video` into the asset store, and return its unsaved row."""
    file_key = uuid4()
    original = locate_asset_files(file_key).original
    original.parent.mkdir(parents=True)
    video.path.rename(original)
    sync_to_disk(original)
    sync_parent_directories(original)
    captured_at = datetime.fromtimestamp(video.start_time, UTC)
    return Asset(
        folder_id=folder_id,
        kind=AssetKind.VIDEO,
        title=title[:MAX_TITLE_LENGTH],
        file_key=file_key,
        file_name=f"recording-{captured_at:%Y%m%d-%H%M%S}.mp4",
        mime="video/mp4",
        size_bytes=original.stat().st_size,
        uploaded_bytes=original.stat().st_size,
        captured_at=captured_at,
        location_source=LocationSource.DEVICE,
    )


async def add_videos_to_library(
    db: AsyncSession, recording: Recording, videos: RenderedVideos
) -> None:
    owner = await get_asset_owner(db, recording)
    folder = await get_or_create_bin(db, owner)
    for stream_id, video in videos.items():
        stream = await db.get(Stream, stream_id) if stream_id else None
        title_prefix = f"{stream.user_name}: " if stream else ""
        asset = store_original(video, folder.id, title_prefix + recording.session.title)
        await insert_asset(db, owner, asset)
        db.add(RecordedVideo(asset_id=asset.id, recording_id=recording.id, stream_id=stream_id))
        if stream:
            await attach_track(db, recording, stream, asset)
        await complete_upload(db, asset)

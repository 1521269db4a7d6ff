from pathlib import PurePath
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.assets.models import Asset, AssetKind, UploadState
from fieldroom.assets.queries import get_uploaded_asset
from fieldroom.assets.service import inherit_metadata, insert_asset
from fieldroom.clips.schemas import ClipCreate, FrameClipCreate, TimeClipCreate
from fieldroom.core.errors import InvalidInputError
from fieldroom.media.videos import VideoInfo
from fieldroom.organisations.models import Member
from fieldroom.playback.service import read_video_info
from fieldroom.processing.tasks import enqueue_processing

MAX_FILE_STEM_LENGTH = 200


def validate_frame_range(video: VideoInfo, request: FrameClipCreate) -> range:
    if not 0 <= request.in_frame < request.out_frame <= video.frame_count:
        detail = (
            f"Expected 0 <= inFrame < outFrame <= {video.frame_count}, "
            f"but inFrame is {request.in_frame} and outFrame is {request.out_frame}."
        )
        raise InvalidInputError("invalid_clip_range", detail)
    return range(request.in_frame, request.out_frame)


def snap_to_frames(video: VideoInfo, request: TimeClipCreate) -> range:
    """Return at least one frame: at a variable rate, both times can fall within the same one."""
    video_end_seconds = video.convert_to_seconds(video.boundary_pts[-1])
    if request.start_seconds >= min(request.end_seconds, video_end_seconds):
        detail = (
            f"startSeconds {request.start_seconds} must be less than endSeconds "
            f"{request.end_seconds} and than the video's end at {video_end_seconds}."
        )
        raise InvalidInputError("invalid_clip_range", detail)
    in_frame = min(video.find_nearest_boundary(request.start_seconds), video.frame_count - 1)
    return range(in_frame, max(video.find_nearest_boundary(request.end_seconds), in_frame + 1))


async def create_clip(
    db: AsyncSession, member: Member, source_id: UUID, request: ClipCreate
) -> Asset:
    source = await get_uploaded_asset(db, member, source_id)
    video = await read_video_info(source)
    if isinstance(request, FrameClipCreate):
        frames = validate_frame_range(video, request)
    else:
        frames = snap_to_frames(video, request)
    file_stem = PurePath(source.file_name).stem[:MAX_FILE_STEM_LENGTH]
    clip = Asset(
        id=request.id,
        folder_id=request.folder_id or source.folder_id,
        kind=AssetKind.CLIP,
        title=request.title,
        file_name=f"{file_stem}-{frames.start}-{frames.stop}.mp4",
        mime="video/mp4",
        size_bytes=0,
        upload_state=UploadState.DONE,
        duration_ms=round(video.measure_seconds(frames) * 1000),
        fps=video.fps,
        frame_count=len(frames),
        source_asset_id=source.id,
        in_frame=frames.start,
        out_frame=frames.stop,
    )
    inherit_metadata(clip, source)
    await insert_asset(db, member, clip)
    enqueue_processing(db, clip)
    return clip

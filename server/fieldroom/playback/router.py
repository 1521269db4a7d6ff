from uuid import UUID

from fastapi import APIRouter, Request, Response
from fastapi.responses import FileResponse, RedirectResponse

from fieldroom.assets.models import ProcessingState
from fieldroom.assets.queries import get_uploaded_asset, require_original
from fieldroom.core.database import Database
from fieldroom.core.errors import ConflictError
from fieldroom.core.files import build_file_response
from fieldroom.core.storage import locate_asset_files
from fieldroom.organisations.dependencies import CurrentMember
from fieldroom.playback.responses import HlsFileName, build_hls_response
from fieldroom.playback.schemas import FrameTimestamps, PlaybackSources
from fieldroom.playback.service import find_playback_url, read_video_info, require_video
from fieldroom.playback.tokens import PlaybackClaims, PlaybackMember, PlaybackToken
from fieldroom.processing.models import MediaJob, ProcessingStep

router = APIRouter(tags=["playback"])


@router.get("/assets/{asset_id}/hls", status_code=307, response_class=RedirectResponse)
async def redirect_to_playlist(db: Database, member: CurrentMember, asset_id: UUID) -> Response:
    asset = await get_uploaded_asset(db, member, asset_id)
    require_video(asset)
    playback_url = find_playback_url(member, asset)
    if playback_url is None:
        raise ConflictError("playback_not_ready", f"Asset {asset_id} has no HLS segment yet.")
    return RedirectResponse(playback_url)


@router.get("/assets/{asset_id}/playback")
async def get_playback_sources(
    db: Database, member: CurrentMember, asset_id: UUID
) -> PlaybackSources:
    asset = await get_uploaded_asset(db, member, asset_id)
    video = await read_video_info(asset)
    transcode = await db.get(MediaJob, (asset.file_key, ProcessingStep.TRANSCODE))
    return PlaybackSources(
        playback_url=find_playback_url(member, asset),
        is_transcode_finished=transcode is not None and transcode.state is ProcessingState.DONE,
        original_url=PlaybackToken.build_url(member, asset.id, "original"),
        mime=asset.mime,
        video_codec=video.codec,
        is_hdr=video.is_hdr,
    )


@router.get("/assets/{asset_id}/frames")
async def get_frame_timestamps(
    db: Database, member: CurrentMember, asset_id: UUID
) -> FrameTimestamps:
    video = await read_video_info(await get_uploaded_asset(db, member, asset_id))
    *timestamps, end_seconds = (
        round(video.convert_to_seconds(pts), 6) for pts in video.boundary_pts
    )
    return FrameTimestamps(
        fps=video.fps, frame_count=video.frame_count, timestamps=timestamps, end_seconds=end_seconds
    )


@router.get(PlaybackToken.route_prefix + "/{token}/original", response_class=FileResponse)
async def stream_original(
    db: Database, member: PlaybackMember, claims: PlaybackClaims, request: Request
) -> Response:
    asset = await get_uploaded_asset(db, member, claims.resource_id)
    return build_file_response(request, require_original(asset), mime=asset.mime, etag=asset.id.hex)


@router.get(PlaybackToken.route_prefix + "/{token}/{file_name}", response_class=FileResponse)
async def download_hls_file(
    db: Database,
    member: PlaybackMember,
    claims: PlaybackClaims,
    file_name: HlsFileName,
    request: Request,
) -> Response:
    asset = await get_uploaded_asset(db, member, claims.resource_id)
    return await build_hls_response(request, locate_asset_files(asset.file_key).hls / file_name)

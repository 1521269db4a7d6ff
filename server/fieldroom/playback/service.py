import asyncio

from fieldroom.assets.models import Asset, AssetKind
from fieldroom.assets.queries import require_original
from fieldroom.core.errors import InvalidInputError
from fieldroom.core.storage import locate_asset_files
from fieldroom.media.errors import UnreadableMediaError
from fieldroom.media.hls import MASTER_PLAYLIST_NAME
from fieldroom.media.video_index import load_video_info
from fieldroom.media.videos import VideoInfo
from fieldroom.organisations.models import Member
from fieldroom.playback.schemas import AssetDetail
from fieldroom.playback.tokens import PlaybackToken


def find_playback_url(member: Member, asset: Asset) -> str | None:
    if not (locate_asset_files(asset.file_key).hls / MASTER_PLAYLIST_NAME).exists():
        return None
    return PlaybackToken.build_url(member, asset.id, MASTER_PLAYLIST_NAME)


def build_asset_detail(member: Member, asset: Asset) -> AssetDetail:
    detail = AssetDetail.model_validate(asset)
    detail.playback_url = find_playback_url(member, asset)
    return detail


def require_video(asset: Asset) -> None:
    if asset.kind not in (AssetKind.VIDEO, AssetKind.CLIP):
        raise InvalidInputError("not_a_video", f"Asset {asset.id} has kind {asset.kind}.")


async def read_video_info(asset: Asset) -> VideoInfo:
    """Probes the original if no worker has yet, so a video is usable as soon as it is uploaded."""
    require_video(asset)
    require_original(asset)
    try:
        return await asyncio.to_thread(load_video_info, locate_asset_files(asset.file_key))
    except UnreadableMediaError as error:
        detail = f"The file of asset {asset.id} is not a readable video."
        raise InvalidInputError("video_unreadable", detail) from error

from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from fieldroom.assets.kinds import KINDS_BY_MIME
from fieldroom.assets.models import Asset, LocationSource, ProcessingState, UploadState
from fieldroom.assets.service import publish_asset_update
from fieldroom.core.clock import get_utc_now
from fieldroom.core.database import open_transaction
from fieldroom.core.jobs import Queue, define_job, define_periodic_job
from fieldroom.processing.analysis import Analysis, analyse_asset

STALLED_PROCESSING_AGE = timedelta(minutes=2)


@define_job(Queue.THUMBNAILS)
async def process_asset(asset_id: UUID) -> None:
    async with open_transaction() as db:
        asset = await db.get(Asset, asset_id)
    if asset is None or asset.processing_state is not ProcessingState.PENDING:
        return
    analysis = analyse_asset(asset)
    async with open_transaction() as db:
        # The member may have edited the asset during the analysis.
        asset = await db.get_one(Asset, asset_id, with_for_update={"of": Asset})
        apply_analysis(asset, analysis)
        publish_asset_update(db, asset)


def apply_analysis(asset: Asset, analysis: Analysis) -> None:
    asset.sha256 = analysis.sha256
    if analysis.mime != asset.mime:
        asset.mime = analysis.mime
        asset.kind = KINDS_BY_MIME[analysis.mime]
    if asset.is_capture_time_estimated and analysis.embedded.captured_at:
        asset.captured_at = analysis.embedded.captured_at
        asset.is_capture_time_estimated = False
    if asset.location_source is LocationSource.EMBEDDED and analysis.embedded.location:
        asset.lat, asset.lng = analysis.embedded.location
    if analysis.content is None:
        asset.processing_state = ProcessingState.FAILED
        return
    for column_name, value in asdict(analysis.content).items():
        setattr(asset, column_name, value)
    asset.has_preview = analysis.content.placeholder_color is not None
    asset.processing_state = ProcessingState.DONE


@define_periodic_job(timedelta(seconds=30))
async def requeue_stalled_processing() -> None:
    async with open_transaction() as db:
        asset_ids = await db.scalars(
            update(Asset)
            .where(
                Asset.upload_state == UploadState.DONE,
                Asset.processing_state == ProcessingState.PENDING,
                Asset.updated_at < get_utc_now() - STALLED_PROCESSING_AGE,
            )
            .values(updated_at=get_utc_now())
            .returning(Asset.id)
        )
        for asset_id in asset_ids:
            process_asset.enqueue_after_commit(db, asset_id)

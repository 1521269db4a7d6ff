"""Stores an analysis in the database."""

from dataclasses import asdict

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.assets.kinds import KINDS_BY_MIME
from fieldroom.assets.models import Asset, LocationSource, ProcessingState
from fieldroom.processing.analysis import Analysis


def apply_analysis(asset: Asset, analysis: Analysis) -> None:
    asset.sha256 = analysis.sha256
    asset.size_bytes = asset.uploaded_bytes = analysis.size_bytes
    if analysis.mime != asset.mime:
        asset.mime = analysis.mime
        asset.kind = KINDS_BY_MIME[analysis.mime]
    if asset.is_capture_time_estimated and analysis.embedded.captured_at:
        asset.captured_at = analysis.embedded.captured_at
        asset.is_capture_time_estimated = False
    if asset.location_source is LocationSource.EMBEDDED and analysis.embedded.location:
        asset.lat, asset.lng = analysis.embedded.location
    if analysis.content is not None:
        for column_name, value in asdict(analysis.content).items():
            setattr(asset, column_name, value)
        asset.has_preview = analysis.content.placeholder_color is not None
        asset.processing_state = ProcessingState.DONE


async def update_derived_assets(db: AsyncSession, source: Asset) -> None:
    """Pass the embedded time and location on to clips and versions made before the analysis."""
    statement = update(Asset).where(
        (Asset.source_asset_id == source.id) | (Asset.version_of == source.id)
    )
    await db.execute(statement.values(captured_at=source.captured_at))
    await db.execute(
        statement.where(Asset.location_source == LocationSource.EMBEDDED).values(
            lat=source.lat, lng=source.lng
        )
    )

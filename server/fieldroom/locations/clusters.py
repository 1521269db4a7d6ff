"""Groups the located assets of a viewport by the cells of a grid."""

import math

from sqlalchemy import ColumnElement, Float, and_, func, literal, or_, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.assets.models import Asset, UploadState
from fieldroom.folders.visibility import is_visible_to
from fieldroom.locations.schemas import AssetCluster, Bounds, ClusterCover
from fieldroom.organisations.models import Member
from fieldroom.search.conditions import (
    build_content_conditions,
    build_range_conditions,
    build_text_query,
)
from fieldroom.search.filters import AssetFilter
from fieldroom.tags.attributes import list_attributes

MAX_CELLS_PER_AXIS = 16
MIN_CELL_DEGREES = 1e-7


async def build_map_condition(
    db: AsyncSession, member: Member, asset_filter: AssetFilter
) -> ColumnElement[bool]:
    """Match the assets on the member's map. The app adds its own unfinished uploads."""
    attributes = await list_attributes(db, member.org_id) if asset_filter.tags else []
    text_query = build_text_query([], asset_filter.tags, attributes)
    return and_(
        is_visible_to(Asset, member),
        Asset.upload_state == UploadState.DONE,
        *build_range_conditions(asset_filter),
        *build_content_conditions(asset_filter, text_query),
    )


def is_within(bounds: Bounds) -> ColumnElement[bool]:
    return and_(
        Asset.lat.between(bounds.south, bounds.north),
        or_(*(Asset.lng.between(west, east) for west, east in list_longitude_ranges(bounds))),
    )


def compute_cells_per_degree(span_degrees: float) -> float:
    """Return a power of two, so that panning does not move the cell boundaries."""
    cell_degrees = max(span_degrees / MAX_CELLS_PER_AXIS, MIN_CELL_DEGREES)
    return math.pow(2, -math.ceil(math.log2(cell_degrees)))


def list_longitude_ranges(bounds: Bounds) -> list[tuple[float, float]]:
    if bounds.west <= bounds.east:
        return [(bounds.west, bounds.east)]
    return [(bounds.west, 180), (-180, bounds.east)]


async def fetch_clusters(
    db: AsyncSession, is_mapped: ColumnElement[bool], bounds: Bounds
) -> list[AssetCluster]:
    lng_ranges = list_longitude_ranges(bounds)
    columns_per_degree = compute_cells_per_degree(sum(east - west for west, east in lng_ranges))
    column_edges = {
        index / columns_per_degree
        for west, east in lng_ranges
        for index in range(
            math.floor(west * columns_per_degree), math.floor(east * columns_per_degree) + 1
        )
    }
    edge_array = literal(sorted(column_edges), ARRAY(Float))
    columns = select(func.unnest(edge_array, type_=Float).label("edge")).subquery()
    # Rows count from the pole: PostgreSQL raises an error if a tiny latitude's product underflows.
    row_index = func.floor((Asset.lat + 90) * compute_cells_per_degree(bounds.north - bounds.south))
    # One range per column makes the planner scan only the index, even when every asset is in view.
    cells = (
        select(
            func.count().label("asset_count"),
            func.min(Asset.lng).label("west"),
            func.min(Asset.lat).label("south"),
            func.max(Asset.lng).label("east"),
            func.max(Asset.lat).label("north"),
            func.max(Asset.captured_at).label("last_captured_at"),
        )
        .where(is_mapped, is_within(bounds))
        .where(Asset.lng >= columns.c.edge, Asset.lng < columns.c.edge + 1 / columns_per_degree)
        .group_by(row_index)
        .lateral()
    )
    cover = (
        select(Asset.id, Asset.title, Asset.kind, Asset.has_preview, Asset.lat, Asset.lng)
        .where(
            is_mapped,
            Asset.captured_at == cells.c.last_captured_at,
            Asset.lng.between(cells.c.west, cells.c.east),
            Asset.lat.between(cells.c.south, cells.c.north),
        )
        .order_by(Asset.id)
        .limit(1)
        .lateral()
    )
    rows = await db.execute(
        select(cells, cover).join_from(columns, cells, true()).join(cover, true())
    )
    return [
        AssetCluster(
            count=row.asset_count,
            bounds=Bounds.model_validate(row),
            cover=ClusterCover.model_validate(row),
        )
        for row in rows
    ]

from typing import Annotated

from fastapi import APIRouter, Depends
from sqlalchemy import select

from fieldroom.assets.models import Asset
from fieldroom.assets.schemas import AssetRead
from fieldroom.core.database import Database
from fieldroom.core.errors import InvalidInputError
from fieldroom.core.pagination import Page, Paging, fetch_page
from fieldroom.core.schemas import Latitude, Longitude
from fieldroom.locations import service
from fieldroom.locations.clusters import build_map_condition, fetch_clusters, is_within
from fieldroom.locations.models import Position
from fieldroom.locations.schemas import AssetCluster, Bounds, PingCreate, PositionRead
from fieldroom.organisations.dependencies import CurrentMember
from fieldroom.search.filters import Filtering

router = APIRouter(tags=["locations"])


async def parse_bounds(
    west: Longitude, south: Latitude, east: Longitude, north: Latitude
) -> Bounds:
    if south > north:
        raise InvalidInputError("validation_failed", f"south {south} exceeds north {north}.")
    return Bounds(west=west, south=south, east=east, north=north)


Viewport = Annotated[Bounds, Depends(parse_bounds)]


@router.post("/locations", status_code=204)
async def create_ping(db: Database, member: CurrentMember, body: PingCreate) -> None:
    """The HTTP form of the `location.ping` frame, for an app in the background."""
    await service.record_ping(db, member, body)


@router.get("/locations")
async def list_positions(db: Database, member: CurrentMember, paging: Paging) -> Page[PositionRead]:
    """List the latest position of each member who pinged in the last 5 minutes."""
    return await fetch_page(
        db,
        select(Position).where(Position.org_id == member.org_id, ~service.is_position_expired()),
        paging,
        keys=[Position.user_id],
        serialize=PositionRead.model_validate,
    )


@router.get("/map/clusters")
async def list_map_clusters(
    db: Database, member: CurrentMember, bounds: Viewport, asset_filter: Filtering
) -> Page[AssetCluster]:
    """Cluster the assets in a viewport, which crosses the antimeridian if `west` exceeds `east`."""
    is_mapped = await build_map_condition(db, member, asset_filter)
    return Page(items=await fetch_clusters(db, is_mapped, bounds))


@router.get("/map/assets")
async def list_map_assets(
    db: Database, member: CurrentMember, bounds: Viewport, paging: Paging, asset_filter: Filtering
) -> Page[AssetRead]:
    """List the assets in a viewport, the most recently captured first. `sort` is ignored."""
    is_mapped = await build_map_condition(db, member, asset_filter)
    return await fetch_page(
        db,
        select(Asset).where(is_mapped, is_within(bounds)),
        paging,
        keys=[Asset.captured_at, Asset.id],
        descending=True,
        serialize=AssetRead.model_validate,
    )

"""Finds the assets that match search terms and filters."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.assets.models import Asset
from fieldroom.assets.schemas import AssetRead
from fieldroom.core.pagination import Page, PageRequest, SortKey, fetch_page, order_after_cursor
from fieldroom.folders.visibility import is_visible_to
from fieldroom.organisations.models import Member
from fieldroom.search.conditions import (
    build_content_conditions,
    build_range_conditions,
    build_text_query,
    find_attributes,
)
from fieldroom.search.filters import ATTRIBUTE_SORT_PREFIX, AssetFilter
from fieldroom.search.ordering import INDEXED_SORT_COLUMNS, build_attribute_keys
from fieldroom.tags.models import Attribute, Tag

SCAN_WINDOW_ROWS = 5000


@dataclass(frozen=True)
class AssetQuery:
    # One user's membership of each organisation to cover.
    members: Sequence[Member]
    asset_filter: AssetFilter
    paging: PageRequest
    terms: list[str]
    admin_override: bool


async def load_assets(db: AsyncSession, page: Page[UUID]) -> Page[AssetRead]:
    assets = {
        asset.id: asset for asset in await db.scalars(select(Asset).where(Asset.id.in_(page.items)))
    }
    items = [
        AssetRead.model_validate(assets[asset_id]) for asset_id in page.items if asset_id in assets
    ]
    return Page(items=items, next_cursor=page.next_cursor)


async def find_asset_ids(db: AsyncSession, query: AssetQuery) -> Page[UUID]:
    """Select ids alone, which keeps the sort narrow; `load_assets` adds the rows of one page."""
    asset_filter = query.asset_filter
    org_ids = [member.org_id for member in query.members]
    sort_column = INDEXED_SORT_COLUMNS.get(asset_filter.sort_field)
    attributes: Sequence[Attribute] = []
    if asset_filter.tags or sort_column is None:
        attributes = (
            await db.scalars(select(Attribute).where(Attribute.org_id.in_(org_ids)))
        ).all()

    text_query = build_text_query(query.terms, asset_filter.tags, attributes)
    candidates = select(Asset.id).where(
        Asset.org_id.in_(org_ids), *build_range_conditions(asset_filter)
    )
    visibilities = [
        is_visible_to(Asset, member, admin_override=query.admin_override)
        for member in query.members
    ]
    matches = candidates.where(
        or_(*visibilities), *build_content_conditions(asset_filter, text_query)
    )

    if sort_column is None:
        name = asset_filter.sort_field.removeprefix(ATTRIBUTE_SORT_PREFIX)
        return await fetch_by_attribute(db, query, matches, find_attributes(attributes, name))
    if text_query:
        return await fetch_in_two_phases(db, query, candidates, matches, sort_column)
    return await fetch_ids(db, query, matches, [sort_column, Asset.id])


async def fetch_in_two_phases(
    db: AsyncSession,
    query: AssetQuery,
    candidates: Select[UUID],
    matches: Select[UUID],
    sort_column: SortKey,
) -> Page[UUID]:
    """Use the sort index for frequent terms and the GIN index for the others.

    The planner cannot choose by itself: it assumes that matches are spread evenly over the order,
    and scans the whole table for a term that is frequent only in old assets.
    """
    keys = [sort_column, Asset.id]
    is_descending = query.asset_filter.is_descending
    ordered = order_after_cursor(
        candidates.with_only_columns(sort_column), query.paging, keys, is_descending
    )
    window_end = await db.scalar(ordered.offset(SCAN_WINDOW_ROWS).limit(1))
    if window_end is None:
        return await fetch_ids(db, query, matches, keys)

    is_in_window = sort_column >= window_end if is_descending else sort_column <= window_end
    page = await fetch_ids(db, query, matches.where(is_in_window), keys)
    if page.next_cursor:
        return page
    # `coalesce` changes no value, but hides the sort index from the planner.
    return await fetch_ids(db, query, matches, [func.coalesce(sort_column), Asset.id])


async def fetch_by_attribute(
    db: AsyncSession, query: AssetQuery, matches: Select[UUID], attributes: list[Attribute]
) -> Page[UUID]:
    attribute = min(attributes, key=lambda candidate: candidate.org_id != query.members[0].org_id)
    comparable_ids = [other.id for other in attributes if other.type is attribute.type]
    with_tags = matches.outerjoin(
        Tag, (Tag.asset_id == Asset.id) & Tag.attribute_id.in_(comparable_ids)
    )
    return await fetch_ids(
        db, query, with_tags, build_attribute_keys(attribute, query.asset_filter.is_descending)
    )


async def fetch_ids(
    db: AsyncSession, query: AssetQuery, statement: Select[UUID], keys: Sequence[SortKey]
) -> Page[UUID]:
    return await fetch_page(
        db,
        statement,
        query.paging,
        keys=keys,
        descending=query.asset_filter.is_descending,
        serialize=lambda asset_id: asset_id,
    )

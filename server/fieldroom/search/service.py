"""Finds the assets that match search terms and filters."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.assets.models import Asset
from fieldroom.core.pagination import Page, PageRequest, SortKey, fetch_page, order_after_cursor
from fieldroom.folders.visibility import is_visible_to
from fieldroom.organisations.models import Member
from fieldroom.search.conditions import (
    build_content_conditions,
    build_range_conditions,
    build_scan_prefilter,
    build_text_query,
    find_attributes,
)
from fieldroom.search.estimates import estimate_scan_limit
from fieldroom.search.filters import ATTRIBUTE_SORT_PREFIX, AssetFilter
from fieldroom.search.ordering import INDEXED_SORT_COLUMNS, build_attribute_keys
from fieldroom.tags.attributes import list_attributes
from fieldroom.tags.models import Attribute, Tag


@dataclass(frozen=True)
class AssetQuery:
    # One user's membership of each organisation to cover.
    members: Sequence[Member]
    asset_filter: AssetFilter
    paging: PageRequest
    terms: list[str]
    admin_override: bool


async def find_asset_ids(db: AsyncSession, query: AssetQuery) -> Page[UUID]:
    """Select ids alone, which keeps the sort narrow; `load_assets` adds the rows of one page."""
    asset_filter = query.asset_filter
    sort_column = INDEXED_SORT_COLUMNS.get(asset_filter.sort_field)
    attributes: Sequence[Attribute] = []
    if asset_filter.tags or sort_column is None:
        attributes = await list_attributes(db, *(member.org_id for member in query.members))
    text_query = build_text_query(query.terms, asset_filter.tags, attributes)

    if sort_column is None:
        name = asset_filter.sort_field.removeprefix(ATTRIBUTE_SORT_PREFIX)
        return await fetch_by_attribute(db, query, text_query, find_attributes(attributes, name))
    if len(query.members) > 1:
        return await merge_organisations(db, query, text_query, sort_column)
    return await fetch_by_column(db, query, text_query, sort_column)


def build_match_condition(query: AssetQuery, text_query: str) -> ColumnElement[bool]:
    visibilities = [
        is_visible_to(Asset, member, admin_override=query.admin_override)
        for member in query.members
    ]
    return and_(or_(*visibilities), *build_content_conditions(query.asset_filter, text_query))


def select_candidates(query: AssetQuery) -> Select[UUID]:
    return select(Asset.id).where(*build_range_conditions(query.asset_filter))


async def merge_organisations(
    db: AsyncSession, query: AssetQuery, text_query: str, sort_column: SortKey
) -> Page[UUID]:
    """Merge one page of each organisation, since a sort index is ordered only within one."""
    # The extra row tells whether another page follows.
    paging = replace(query.paging, limit=query.paging.limit + 1)
    asset_ids = []
    for member in query.members:
        member_query = replace(query, members=[member], paging=paging)
        asset_ids += (await fetch_by_column(db, member_query, text_query, sort_column)).items
    merged = select(Asset.id).where(Asset.id.in_(asset_ids))
    return await fetch_ids(db, query, merged, [sort_column, Asset.id])


async def fetch_by_column(
    db: AsyncSession, query: AssetQuery, text_query: str, sort_column: SortKey
) -> Page[UUID]:
    """Use the sort index of the one organisation for frequent terms, and else the GIN index.

    The planner cannot choose by itself: it assumes that matches are spread evenly over the order,
    and scans the whole table for a term that is frequent only in old assets.
    """
    [member] = query.members
    keys = [sort_column, Asset.id]
    candidates = select_candidates(query)
    is_match = build_match_condition(query, text_query)
    if not text_query:
        return await fetch_ids(db, query, candidates.where(is_match), keys)

    remaining = order_after_cursor(candidates, query.paging, keys, query.asset_filter.is_descending)
    query = replace(query, paging=replace(query.paging, cursor=None))
    if scan_limit := await estimate_scan_limit(db, text_query, query.paging.limit):
        is_scan_match = build_scan_prefilter(text_query) & is_match
        window = (
            remaining.add_columns(sort_column.label("sort_key"), is_scan_match.label("is_match"))
            .where(Asset.org_id == member.org_id)
            .limit(scan_limit)
            .subquery()
        )
        window_matches = select(window.c.id).where(window.c.is_match)
        page = await fetch_ids(db, query, window_matches, [window.c.sort_key, window.c.id])
        if page.next_cursor:
            return page
    matches = remaining.order_by(None).where(is_match)
    # `coalesce` changes no value, but hides the sort index's order from the planner.
    return await fetch_ids(db, query, matches, [func.coalesce(sort_column), Asset.id])


async def fetch_by_attribute(
    db: AsyncSession, query: AssetQuery, text_query: str, attributes: list[Attribute]
) -> Page[UUID]:
    attribute = min(attributes, key=lambda candidate: candidate.org_id != query.members[0].org_id)
    comparable_ids = [other.id for other in attributes if other.type is attribute.type]
    matches = select_candidates(query).where(build_match_condition(query, text_query))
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

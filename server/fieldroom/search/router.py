from typing import Annotated

from fastapi import APIRouter, Query, Response
from sqlalchemy import select

from fieldroom.assets.schemas import AssetRead
from fieldroom.core.database import Database
from fieldroom.core.limits import MAX_SEARCH_LENGTH
from fieldroom.core.pagination import Page, Paging
from fieldroom.folders.queries import get_visible_folder
from fieldroom.organisations.dependencies import CurrentMember
from fieldroom.organisations.models import Member
from fieldroom.search.filters import Filtering
from fieldroom.search.results import build_results, load_assets
from fieldroom.search.schemas import SearchResult
from fieldroom.search.service import AssetQuery, find_asset_ids
from fieldroom.search.timing import report_server_timing
from fieldroom.search.tokens import extract_terms

router = APIRouter(tags=["search"])


@router.get("/assets")
async def list_assets(
    db: Database, member: CurrentMember, asset_filter: Filtering, paging: Paging
) -> Page[AssetRead]:
    """List the assets directly in `folderId`, or in every folder when it is absent."""
    if asset_filter.folder_id is not None:
        await get_visible_folder(db, member, asset_filter.folder_id)
    query = AssetQuery([member], asset_filter, paging, terms=[], admin_override=True)
    return await load_assets(db, await find_asset_ids(db, query))


@router.get("/search")
async def search_assets(
    db: Database,
    member: CurrentMember,
    asset_filter: Filtering,
    paging: Paging,
    response: Response,
    q: Annotated[str, Query(max_length=MAX_SEARCH_LENGTH)] = "",
    all_organisations: Annotated[bool, Query(alias="allOrganisations")] = False,
) -> Page[SearchResult]:
    """Match each word of `q` as a prefix. Other members' private assets never match."""
    terms = extract_terms(q)
    if q.strip() and not terms:
        return Page(items=[])
    members = [member]
    if all_organisations:
        members += await db.scalars(
            select(Member).where(Member.user_id == member.user_id, Member.org_id != member.org_id)
        )
    query = AssetQuery(members, asset_filter, paging, terms, admin_override=False)
    async with report_server_timing(db, response):
        id_page = await find_asset_ids(db, query)
    page = await load_assets(db, id_page)
    return Page(items=await build_results(db, page.items, terms), next_cursor=page.next_cursor)

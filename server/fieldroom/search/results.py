"""Loads the found assets, and what a result list shows about each match."""

import asyncio
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.assets.models import Asset, AssetKind
from fieldroom.assets.schemas import AssetRead
from fieldroom.core.pagination import Page
from fieldroom.folders.models import Folder
from fieldroom.folders.queries import fetch_path_names
from fieldroom.search.highlights import build_snippet, highlight_terms
from fieldroom.search.schemas import SearchMatch, SearchResult, TextSegment


async def load_assets(db: AsyncSession, page: Page[UUID]) -> Page[AssetRead]:
    assets = {
        asset.id: asset for asset in await db.scalars(select(Asset).where(Asset.id.in_(page.items)))
    }
    items = [
        AssetRead.model_validate(assets[asset_id]) for asset_id in page.items if asset_id in assets
    ]
    return Page(items=items, next_cursor=page.next_cursor)


async def build_results(
    db: AsyncSession, assets: list[AssetRead], terms: list[str]
) -> list[SearchResult]:
    path_names = await fetch_path_names(db, Folder.id.in_({asset.folder_id for asset in assets}))
    snippets = await fetch_snippets(db, assets, terms)
    return [
        SearchResult(
            **dict(asset),
            match=SearchMatch(
                title=highlight_terms(asset.title, terms),
                snippet=snippets.get(asset.id, []),
                folder_names=path_names[asset.folder_id],
            ),
        )
        for asset in assets
    ]


async def fetch_snippets(
    db: AsyncSession, assets: list[AssetRead], terms: list[str]
) -> dict[UUID, list[TextSegment]]:
    document_ids = [asset.id for asset in assets if asset.kind is AssetKind.DOCUMENT]
    if not document_ids or not terms:
        return {}
    rows = await db.execute(select(Asset.id, Asset.document_text).where(Asset.id.in_(document_ids)))
    return {
        asset_id: await asyncio.to_thread(build_snippet, text, terms) for asset_id, text in rows
    }

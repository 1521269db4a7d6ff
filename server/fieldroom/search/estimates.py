"""Decides from the planner's statistics how far a text query should scan the sort index."""

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.assets.models import SEARCH_VECTOR

# Fetching one match through the GIN index takes as long as scanning this many rows in order.
MATCH_COST_IN_ROWS = 2
# A scan may read this multiple of the rows that would fill its page if matches were spread evenly.
SCAN_MARGIN = 3
# Matches come in bursts, so a scan may always cost this fraction of the GIN query that it can save.
MIN_SCAN_COST_FRACTION = 0.025

EXPLAIN_MATCHES_AND_ASSETS = text(f"""
    EXPLAIN (FORMAT JSON) SELECT
        ARRAY(SELECT 1 FROM assets WHERE ({SEARCH_VECTOR}) @@ CAST(:text_query AS tsquery)),
        ARRAY(SELECT 1 FROM assets)
""")


def compute_scan_limit(match_count: int, asset_count: int, page_size: int) -> int:
    """Return the most rows to scan for a page, or 0 when the GIN index is cheaper."""
    expected_row_count = page_size * asset_count / match_count
    gin_cost = match_count * MATCH_COST_IN_ROWS
    if expected_row_count >= gin_cost:
        return 0
    return round(max(expected_row_count * SCAN_MARGIN, gin_cost * MIN_SCAN_COST_FRACTION))


async def estimate_scan_limit(db: AsyncSession, text_query: str, page_size: int) -> int:
    """The estimates, which are at least 1, cover all organisations, as the GIN index does."""
    result = await db.execute(EXPLAIN_MATCHES_AND_ASSETS, {"text_query": text_query})
    [explanation] = result.scalar_one()
    match_count, asset_count = (plan["Plan Rows"] for plan in explanation["Plan"]["Plans"])
    return compute_scan_limit(match_count, asset_count, page_size)

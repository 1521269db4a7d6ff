"""Reads the planner's estimate of how many assets a text query matches."""

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.assets.models import SEARCH_VECTOR

EXPLAIN_MATCHES = text(
    "EXPLAIN (FORMAT JSON) SELECT FROM assets "
    f"WHERE ({SEARCH_VECTOR}) @@ CAST(:text_query AS tsquery)"
)


async def estimate_match_count(db: AsyncSession, text_query: str) -> int:
    """Count over all organisations, as the GIN index does. Only statistics are read."""
    [explanation] = (await db.scalars(EXPLAIN_MATCHES, {"text_query": text_query})).one()
    return int(explanation["Plan"]["Plan Rows"])

"""Orders concurrent transactions by their lock waits, so that a race happens on every run."""

import asyncio

from sqlalchemy import text

from fieldroom.core.database import open_transaction
from tests.support.processes import wait_until

LOCK_WAIT_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def count_lock_waits():
    async with open_transaction() as db:
        return await db.scalar(LOCK_WAIT_COUNT_QUERY)


async def start_blocked_request(request):
    """Run the coroutine `request` until it waits for a database lock, and return its task."""
    initial_count = await count_lock_waits()
    task = asyncio.create_task(request)

    async def is_blocked():
        return await count_lock_waits() > initial_count

    await wait_until(is_blocked)
    return task

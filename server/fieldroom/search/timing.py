import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Response
from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncSession


@asynccontextmanager
async def report_server_timing(db: AsyncSession, response: Response) -> AsyncIterator[None]:
    """Set `Server-Timing`: `query` is the whole block, and `sql` its time in the driver."""
    start_times: list[float] = []
    end_times: list[float] = []
    # The listeners end with this object, which belongs to one transaction.
    connection = (await db.connection()).sync_connection
    event.listen(
        connection, "before_cursor_execute", lambda *_: start_times.append(time.perf_counter())
    )
    event.listen(
        connection, "after_cursor_execute", lambda *_: end_times.append(time.perf_counter())
    )
    block_start_time = time.perf_counter()
    yield
    query_ms = (time.perf_counter() - block_start_time) * 1000
    sql_ms = (sum(end_times) - sum(start_times)) * 1000
    response.headers["Server-Timing"] = f"query;dur={query_ms:.2f}, sql;dur={sql_ms:.2f}"

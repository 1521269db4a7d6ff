import os
import secrets
from contextlib import asynccontextmanager

import asyncpg
from sqlalchemy import make_url

from fieldroom.core.redis import build_redis_key, get_redis


@asynccontextmanager
async def create_temporary_database():
    """Yield the URL of an empty database on the server that DATABASE_URL names."""
    server_url = os.environ.get("DATABASE_URL", "postgresql://localhost/postgres")
    name = f"fieldroom_test_{secrets.token_hex(4)}"
    connection = await asyncpg.connect(server_url, database="postgres")
    await connection.execute(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")
    await connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
    try:
        yield make_url(server_url).set(database=name).render_as_string(hide_password=False)
    finally:
        await connection.execute(f"DROP DATABASE {name} WITH (FORCE)")
        await connection.close()


async def delete_redis_keys():
    """Delete the keys under this test run's prefix."""
    async for key in get_redis().scan_iter(build_redis_key("*"), count=10_000):
        await get_redis().delete(key)

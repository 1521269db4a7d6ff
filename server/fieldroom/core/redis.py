from functools import cache

from redis.asyncio import BlockingConnectionPool, Redis

from fieldroom.core.settings import get_settings


@cache
def get_redis() -> Redis:
    pool = BlockingConnectionPool.from_url(str(get_settings().redis_url), decode_responses=True)
    return Redis.from_pool(pool)


def build_redis_key(*parts: object) -> str:
    return ":".join(str(part) for part in (get_settings().redis_prefix, *parts))

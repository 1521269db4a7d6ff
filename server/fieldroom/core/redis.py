from functools import cache

from redis.asyncio import BlockingConnectionPool, Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from fieldroom.core.settings import get_settings


@cache
def get_redis() -> Redis:
    pool = BlockingConnectionPool.from_url(
        str(get_settings().redis_url),
        decode_responses=True,
        # After a restart of Redis, the first command on each pooled connection fails.
        retry=Retry(NoBackoff(), retries=1),
    )
    return Redis.from_pool(pool)


def build_redis_key(*parts: object) -> str:
    return ":".join(str(part) for part in (get_settings().redis_prefix, *parts))

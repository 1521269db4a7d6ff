import time

from fieldroom.core.errors import RateLimitError
from fieldroom.core.redis import build_redis_key, get_redis

WINDOW_SECONDS = 60


async def enforce_rate_limit(bucket: str, max_per_minute: int) -> None:
    """Count one request in `bucket`, across all API workers."""
    key = build_redis_key("rate", bucket, int(time.time() // WINDOW_SECONDS))
    async with get_redis().pipeline() as pipeline:
        pipeline.incr(key)
        pipeline.expire(key, WINDOW_SECONDS)
        request_count, _ = await pipeline.execute()
    if request_count > max_per_minute:
        raise RateLimitError("rate_limited", f"The limit is {max_per_minute} requests per minute.")

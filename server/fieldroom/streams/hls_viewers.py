"""Tracks who watches a stream over HLS, which has no connection to count."""

from datetime import timedelta
from uuid import UUID

from fieldroom.core.clock import get_utc_now
from fieldroom.core.redis import build_redis_key, get_redis

VIEWER_TIMEOUT = timedelta(seconds=20)


def build_viewers_key(stream_id: UUID) -> str:
    return build_redis_key("hls-viewers", stream_id)


async def refresh_hls_viewer(stream_id: UUID, user_id: UUID) -> None:
    async with get_redis().pipeline() as pipeline:
        pipeline.zadd(build_viewers_key(stream_id), {str(user_id): get_utc_now().timestamp()})
        pipeline.expire(build_viewers_key(stream_id), VIEWER_TIMEOUT)
        await pipeline.execute()


async def list_hls_viewers(stream_id: UUID) -> set[UUID]:
    min_timestamp = (get_utc_now() - VIEWER_TIMEOUT).timestamp()
    user_ids = await get_redis().zrangebyscore(build_viewers_key(stream_id), min_timestamp, "+inf")
    return {UUID(str(user_id)) for user_id in user_ids}

import asyncio
import os
from uuid import uuid4

from fieldroom.core.jobs import Queue
from fieldroom.core.redis import build_redis_key, get_redis
from fieldroom.processing.tasks import process_asset
from tests.support.processes import wait_until
from tests.support.services import FIELDROOM_COMMAND, Service
from tests.support.tcp_proxy import TcpProxy

JOB_COUNT = 200
OUTAGE_SECONDS = 3


async def wait_for_queue_length_below(length):
    async def is_queue_shorter():
        return await get_redis().llen(build_redis_key("jobs", Queue.THUMBNAILS)) < length

    return await wait_until(is_queue_shorter)


async def test_busy_worker_keeps_consuming_after_it_loses_redis(exit_stack):
    proxy = await exit_stack.enter_async_context(TcpProxy(os.environ["REDIS_URL"]))
    command = [*FIELDROOM_COMMAND, "worker", "--queue", Queue.THUMBNAILS, "--concurrency", "1"]
    await exit_stack.enter_async_context(Service(*command, variables={"REDIS_URL": proxy.url}))
    for _ in range(JOB_COUNT):
        process_asset.task.apply_async([uuid4()])
    await wait_for_queue_length_below(JOB_COUNT - 2)

    await proxy.kill()
    await asyncio.sleep(OUTAGE_SECONDS)
    await proxy.start()

    assert await wait_for_queue_length_below(1)

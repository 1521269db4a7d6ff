"""Background jobs: coroutine functions that Celery runs.

Redis may lose a message or deliver it twice. Each job therefore keeps its state in PostgreSQL, is
idempotent, and has a periodic job that requeues stalled work.
"""

import asyncio
from collections.abc import Callable, Coroutine
from datetime import timedelta
from enum import StrEnum
from functools import cache, partial
from typing import Any, Generic, ParamSpec

from celery import Celery, Signature
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.core.database import call_after_commit
from fieldroom.core.redis import build_redis_key
from fieldroom.core.settings import get_settings

P = ParamSpec("P")
JobFunction = Callable[P, Coroutine[Any, Any, None]]


class Queue(StrEnum):
    """Each queue has its own processes, so a long transcode never delays a thumbnail."""

    DEFAULT = "default"
    THUMBNAILS = "thumbnails"
    CLIPS = "clips"
    TRANSCODES = "transcodes"
    LIVE = "live"


def build_celery_config() -> dict[str, Any]:
    return {
        "broker_url": str(get_settings().redis_url),
        "broker_transport_options": {
            "global_keyprefix": build_redis_key("jobs", ""),
            # An acknowledgement that cannot reach Redis never frees its prefetch slot, so a busy
            # worker would stop consuming for good. Without emulation it needs no connection.
            "ack_emulation": False,
        },
        "broker_connection_max_retries": None,
        "task_acks_late": True,
        "task_reject_on_worker_lost": True,
        "task_ignore_result": True,
        "worker_prefetch_multiplier": 1,
        "worker_hijack_root_logger": False,
        "worker_redirect_stdouts": False,
        "worker_enable_remote_control": False,
        "beat_scheduler": "celery.beat.Scheduler",
    }


celery_app = Celery("fieldroom")
celery_app.add_defaults(build_celery_config)


@cache
def get_job_runner() -> asyncio.Runner:
    """Return the worker process's event loop, to which its connection pools are bound."""
    return asyncio.Runner()


class Job(Generic[P]):
    def __init__(self, function: JobFunction[P], queue: Queue) -> None:
        def run_task(*args: P.args, **kwargs: P.kwargs) -> None:
            get_job_runner().run(function(*args, **kwargs))

        self.run = function
        self.task = celery_app.task(name=function.__name__, queue=queue.value)(run_task)

    async def enqueue(self, /, *args: P.args, **kwargs: P.kwargs) -> None:
        await asyncio.to_thread(self.task.delay, *args, **kwargs)

    def enqueue_after_commit(self, db: AsyncSession, /, *args: P.args, **kwargs: P.kwargs) -> None:
        call_after_commit(db, partial(self.enqueue, *args, **kwargs))


def define_job(queue: Queue) -> Callable[[JobFunction[P]], Job[P]]:
    return lambda function: Job(function, queue)


def define_periodic_job(interval: timedelta) -> Callable[[JobFunction[[]]], Job[[]]]:
    def schedule_function(function: JobFunction[[]]) -> Job[[]]:
        job = Job(function, Queue.DEFAULT)
        seconds = interval.total_seconds()
        celery_app.add_periodic_task(
            seconds, Signature(function.__name__), queue=Queue.DEFAULT.value, expires=seconds
        )
        return job

    return schedule_function

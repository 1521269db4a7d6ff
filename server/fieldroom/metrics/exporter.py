"""Serves the metrics of all API processes from their parent, on a port of its own."""

import multiprocessing
import os
from collections.abc import Iterator
from contextlib import suppress
from pathlib import Path

from prometheus_client import CollectorRegistry, Metric, start_http_server
from prometheus_client.core import GaugeMetricFamily
from prometheus_client.multiprocess import MultiProcessCollector, mark_process_dead
from prometheus_client.registry import Collector
from redis import Redis, RedisError

from fieldroom.core.jobs import Queue
from fieldroom.core.redis import build_redis_key
from fieldroom.core.settings import get_settings


class ApiProcessCollector(Collector):
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def collect(self) -> Iterator[Metric]:
        self._discard_gauges_of_exited_processes()
        yield from MultiProcessCollector(None, self.directory).collect()

    def _discard_gauges_of_exited_processes(self) -> None:
        """uvicorn has no hook for a worker's exit, so each scrape checks."""
        running_pids = {os.getpid(), *(child.pid for child in multiprocessing.active_children())}
        recorded_pids = {int(path.stem.rpartition("_")[2]) for path in self.directory.iterdir()}
        for pid in recorded_pids - running_pids:
            mark_process_dead(pid, self.directory)


class JobQueueCollector(Collector):
    def __init__(self) -> None:
        self.redis = Redis.from_url(str(get_settings().redis_url))

    def collect(self) -> Iterator[Metric]:
        gauge = GaugeMetricFamily("fieldroom_queued_jobs", "Waiting jobs.", labels=["queue"])
        # The other metrics must stay available while Redis is down.
        with suppress(RedisError):
            for queue in Queue:
                gauge.add_metric([queue], self.redis.llen(build_redis_key("jobs", queue)))
        yield gauge


def start_exporter(host: str, port: int, directory: Path) -> None:
    registry = CollectorRegistry()
    registry.register(ApiProcessCollector(directory))
    registry.register(JobQueueCollector())
    start_http_server(port, host, registry)

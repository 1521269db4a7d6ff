import os
import signal
import sys
from multiprocessing import Process
from multiprocessing.connection import wait

from fieldroom.core.domains import import_domain_modules
from fieldroom.core.jobs import Queue, celery_app
from fieldroom.core.logs import configure_logging
from fieldroom.core.settings import get_settings

CPU_COUNT = os.cpu_count() or 1
DEFAULT_CONCURRENCY = {
    Queue.DEFAULT: 2,
    Queue.THUMBNAILS: CPU_COUNT,
    Queue.CLIPS: max(CPU_COUNT // 4, 1),
    Queue.TRANSCODES: max(CPU_COUNT // 4, 1),
    Queue.LIVE: CPU_COUNT,
}


def consume_queue(queue: Queue, concurrency: int | None) -> None:
    configure_logging(get_settings().log_level)
    for module_name in ("models", "tasks"):
        import_domain_modules(module_name)
    arguments = [
        "--quiet",
        "worker",
        f"--queues={queue}",
        f"--hostname={queue}@%h",
        f"--concurrency={concurrency or DEFAULT_CONCURRENCY[queue]}",
        "--without-gossip",
        "--without-mingle",
        "--without-heartbeat",
    ]
    if queue is Queue.DEFAULT:
        # Periodic jobs are idempotent, so several hosts may each run a scheduler.
        arguments.append("--beat")
    celery_app.worker_main(arguments)


def run_workers(queues: list[Queue], concurrency: int | None) -> None:
    """Run one Celery worker per queue until SIGTERM, or until one of them exits."""
    processes = [Process(target=consume_queue, args=(queue, concurrency)) for queue in queues]
    for process in processes:
        process.start()
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    try:
        wait([process.sentinel for process in processes])
        sys.exit("A queue worker exited; stopping the others.")
    finally:
        for process in processes:
            process.terminate()

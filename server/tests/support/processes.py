import asyncio
import os
import socket
import subprocess
import sys
from contextlib import suppress

# Only a failing test waits this long, so it is far above what a slow machine needs.
WAIT_TIMEOUT_SECONDS = 60


async def wait_until(check):
    """Poll the coroutine function `check`, and return its first truthy result."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            if result := await check():
                return result
            await asyncio.sleep(0.1)


def find_free_address():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return f"127.0.0.1:{listener.getsockname()[1]}"


async def kill_process(process):
    with suppress(ProcessLookupError):
        process.kill()
    await process.wait()


def run_module(*arguments, **variables):
    return subprocess.run(
        [sys.executable, "-m", *arguments],
        env=os.environ | variables,
        capture_output=True,
        text=True,
        timeout=60,
    )

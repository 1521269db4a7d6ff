"""Runs ffmpeg and ffprobe on untrusted files."""

import asyncio
import errno
import os
import subprocess
from collections.abc import Awaitable, Callable
from pathlib import Path
from tempfile import TemporaryFile

from fieldroom.media.errors import UnreadableMediaError

DEFAULT_TIMEOUT_SECONDS = 120
STALL_TIMEOUT_SECONDS = 300
PROGRESS_PERIOD_SECONDS = 0.25
MAX_ERROR_LENGTH = 500

# Receives the completed fraction, from 0 to 1.
ProgressCallback = Callable[[float], Awaitable[None]]


def build_input_arguments(path: Path) -> list[str]:
    """Restrict the input to the one file: playlist formats could open other files or URLs."""
    return [
        "-protocol_whitelist",
        "file",
        "-format_whitelist",
        "mov,matroska",
        "-i",
        f"file:{path}",
    ]


def build_command_error(program: str, stderr: bytes) -> Exception:
    message = f"{program} failed: {stderr.decode(errors='replace')[-MAX_ERROR_LENGTH:]}"
    if os.strerror(errno.ENOSPC) in message:
        return OSError(errno.ENOSPC, message)
    return UnreadableMediaError(message)


def run_media_command(arguments: list[str], timeout: float = DEFAULT_TIMEOUT_SECONDS) -> bytes:
    """Return the command's stdout."""
    try:
        return subprocess.run(
            arguments, stdin=subprocess.DEVNULL, capture_output=True, check=True, timeout=timeout
        ).stdout
    except subprocess.CalledProcessError as error:
        raise build_command_error(arguments[0], error.stderr) from error
    except subprocess.TimeoutExpired as error:
        raise UnreadableMediaError(f"{arguments[0]} exceeded {timeout} s.") from error


async def run_encoder(
    arguments: list[str], duration_seconds: float, on_progress: ProgressCallback
) -> None:
    """Run ffmpeg for as long as it reports progress. `duration_seconds` is that of its output."""
    with TemporaryFile() as stderr:
        process = await asyncio.create_subprocess_exec(
            *["ffmpeg", "-v", "error", "-progress", "pipe:1"],
            *["-stats_period", str(PROGRESS_PERIOD_SECONDS), *arguments],
            stdin=subprocess.DEVNULL,
            stdout=subprocess.PIPE,
            stderr=stderr,
        )
        assert process.stdout is not None
        try:
            while line := await asyncio.wait_for(process.stdout.readline(), STALL_TIMEOUT_SECONDS):
                key, _, value = line.strip().partition(b"=")
                if key == b"out_time_us" and value.isdigit():
                    await on_progress(min(int(value) / 1e6 / duration_seconds, 1))
            await process.wait()
        finally:
            if process.returncode is None:
                process.kill()
                await process.wait()
        if process.returncode != 0:
            stderr.seek(0)
            raise build_command_error("ffmpeg", stderr.read())

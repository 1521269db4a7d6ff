"""Runs ffmpeg and ffprobe on untrusted files."""

import subprocess
from pathlib import Path

from fieldroom.media.errors import UnreadableMediaError

DEFAULT_TIMEOUT_SECONDS = 120
MAX_ERROR_LENGTH = 500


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


def run_media_command(arguments: list[str], timeout: float = DEFAULT_TIMEOUT_SECONDS) -> bytes:
    """Return the command's stdout."""
    try:
        return subprocess.run(
            arguments, stdin=subprocess.DEVNULL, capture_output=True, check=True, timeout=timeout
        ).stdout
    except subprocess.CalledProcessError as error:
        message = error.stderr.decode(errors="replace")[-MAX_ERROR_LENGTH:]
        raise UnreadableMediaError(f"{arguments[0]} failed: {message}") from error
    except subprocess.TimeoutExpired as error:
        raise UnreadableMediaError(f"{arguments[0]} exceeded {timeout} s.") from error

import hashlib
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from fieldroom.core.storage import sync_to_disk


def compute_sha256(path: Path) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()


@contextmanager
def replace_atomically(path: Path) -> Iterator[Path]:
    """Yield a temporary path that then replaces `path`, so no reader sees a partial file."""
    temporary_path = path.with_name(f"{uuid4().hex}.tmp")
    yield temporary_path
    sync_to_disk(temporary_path)
    temporary_path.replace(path)

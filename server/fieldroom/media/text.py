from pathlib import Path

from charset_normalizer import from_bytes


def read_plain_text(path: Path, max_bytes: int) -> str:
    """Decode the first lines of `path`. Stopping at a line end keeps the last character whole."""
    with path.open("rb") as file:
        head = file.read(max_bytes) + file.readline(max_bytes)
    return str(from_bytes(head).best() or "")

from pathlib import Path

import chardet

# Excel and older Windows programs save Windows-1252. With more legacy candidates, the detector
# takes an English text's few symbols, such as £ or °, for Cyrillic or Thai letters.
ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "utf-32", "cp1252"]
MAX_BYTES_PER_CHARACTER = 4


def read_plain_text(path: Path, max_length: int) -> str:
    """Return the first `max_length` characters of `path`. Invalid bytes become U+FFFD."""
    max_bytes = max_length * MAX_BYTES_PER_CHARACTER
    with path.open("rb") as binary_file:
        head = binary_file.read(max_bytes)
    encoding = chardet.detect(head, max_bytes=max_bytes, include_encodings=ENCODINGS)["encoding"]
    with path.open(encoding=encoding or "utf-8", errors="replace") as text_file:
        return text_file.read(max_length)

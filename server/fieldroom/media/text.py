from json import detect_encoding
from pathlib import Path


def read_plain_text(path: Path, max_length: int) -> str:
    """Return the first `max_length` characters of a UTF-8, UTF-16 or UTF-32 file.

    Invalid bytes become U+FFFD. Guessing a legacy encoding would also misread valid UTF-8.
    """
    with path.open("rb") as binary_file:
        encoding = detect_encoding(binary_file.read(4))
    with path.open(encoding=encoding, errors="replace") as text_file:
        return text_file.read(max_length)

"""Marks where the terms of a query occur in a title or a document."""

import re
import unicodedata
from collections.abc import Iterator
from functools import lru_cache
from itertools import groupby

from fieldroom.search.schemas import TextSegment
from fieldroom.search.tokens import (
    APOSTROPHE_PATTERN,
    UNSEGMENTED_PATTERN,
    WORD_CHARACTER,
    fold_text,
)

SNIPPET_CHARACTERS_BEFORE = 24
SNIPPET_CHARACTERS_AFTER = 96

# Kept out of each query's pattern, because its character class takes milliseconds to compile.
TOKEN_START_PATTERN = re.compile(f"(?<!{WORD_CHARACTER})|{UNSEGMENTED_PATTERN.pattern}")

fold_character = lru_cache(maxsize=4096)(fold_text)


def find_term_spans(folded_text: str, terms: list[str]) -> Iterator[tuple[int, int]]:
    """Yield the start and end of each occurrence of a term at the start of a token."""
    alternatives = [
        term if UNSEGMENTED_PATTERN.match(term) else f"{APOSTROPHE_PATTERN.pattern}?".join(term)
        for term in sorted(terms, key=len, reverse=True)
    ]
    # The pattern looks ahead, because bigrams overlap.
    for match in re.finditer(f"(?=({'|'.join(alternatives)}))", folded_text):
        if TOKEN_START_PATTERN.match(folded_text, match.start()):
            yield match.span(1)


def highlight_terms(text: str, terms: list[str]) -> list[TextSegment]:
    characters = unicodedata.normalize("NFC", text)
    folded_characters = [fold_character(character) for character in characters]
    # Folding changes lengths, as in `ß` to `ss`.
    source_indexes = [index for index, folded in enumerate(folded_characters) for _ in folded]
    matched_indexes = {
        source_indexes[position]
        for span in find_term_spans("".join(folded_characters), terms)
        for position in range(*span)
    }
    return [
        TextSegment(text="".join(characters[index] for index in indexes), is_match=is_match)
        for is_match, indexes in groupby(
            range(len(characters)), lambda index: index in matched_indexes
        )
    ]


def build_snippet(document_text: str, terms: list[str]) -> list[TextSegment]:
    """Return the text around the first match, or nothing when the document has none."""
    folded = fold_text(document_text)
    span = next(find_term_spans(folded, terms), None)
    if span is None:
        return []
    position, _ = span
    # Folding preserves line breaks, which maps the match back to the original text.
    line = document_text.split("\n")[folded.count("\n", 0, position)]
    column = position - folded.rfind("\n", 0, position) - 1
    start, end = max(column - SNIPPET_CHARACTERS_BEFORE, 0), column + SNIPPET_CHARACTERS_AFTER
    if start > 0:
        start = max(line.find(" ", start, column) + 1, start)
    excerpt = (
        ("…" if start > 0 else "") + line[start:end].strip() + ("…" if end < len(line) else "")
    )
    return highlight_terms(excerpt, terms)

"""Marks where the terms of a query occur in a title or a document."""

import re
import unicodedata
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


def compile_terms(terms: list[str]) -> re.Pattern[str]:
    """Return a pattern for folded text. It looks ahead, because bigrams overlap."""
    alternatives = [
        term
        if UNSEGMENTED_PATTERN.match(term)
        else f"(?<!{WORD_CHARACTER})" + f"{APOSTROPHE_PATTERN.pattern}?".join(term)
        for term in sorted(terms, key=len, reverse=True)
    ]
    return re.compile(f"(?=({'|'.join(alternatives)}))")


def highlight_terms(text: str, terms: list[str]) -> list[TextSegment]:
    characters = unicodedata.normalize("NFC", text)
    folded_characters = [fold_text(character) for character in characters]
    # Folding changes lengths, as in `ß` to `ss`.
    source_indexes = [index for index, folded in enumerate(folded_characters) for _ in folded]
    matched_indexes = {
        source_indexes[position]
        for match in compile_terms(terms).finditer("".join(folded_characters))
        for position in range(*match.span(1))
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
    match = compile_terms(terms).search(folded)
    if match is None:
        return []
    # Folding preserves line breaks, which maps the match back to the original text.
    line = document_text.split("\n")[folded.count("\n", 0, match.start())]
    column = match.start() - folded.rfind("\n", 0, match.start()) - 1
    start, end = max(column - SNIPPET_CHARACTERS_BEFORE, 0), column + SNIPPET_CHARACTERS_AFTER
    if start > 0:
        start = max(line.find(" ", start, column) + 1, start)
    excerpt = (
        ("…" if start > 0 else "") + line[start:end].strip() + ("…" if end < len(line) else "")
    )
    return highlight_terms(excerpt, terms)

"""Splits text into the tokens of the search index.

PostgreSQL's parser depends on the database's locale, keeps `IMG_2041.jpg` as one token and does
not segment CJK text, so tokens are built here and passed as tsvector and tsquery literals.
Words hold only letters and digits, so none needs quoting.
"""

import re
import unicodedata

MAX_TOKEN_LENGTH = 40
MAX_SORT_KEY_LENGTH = 200
# A tsvector holds at most 1 MiB, and an asset's four vectors are concatenated.
MAX_VECTOR_BYTES = 600_000

# Accents of Latin, Greek and Cyrillic letters, and the optional vowel marks of Hebrew and Arabic.
DIACRITIC_PATTERN = re.compile("[\u0300-\u036f\u0591-\u05bd\u064b-\u065f]")
# Letters that Unicode does not decompose.
LETTER_REPLACEMENTS = {"æ": "ae", "œ": "oe", "ø": "o", "đ": "d", "ł": "l", "\u0131": "i"}
APOSTROPHE_PATTERN = re.compile("['\u2019\u02bc]")

# Thai, Lao, kana, Han and Hangul, in which a word need not be delimited by spaces.
UNSEGMENTED_RANGES = "\u0e01-\u0eff\u3041-\u30fa\u30fc\u3400-\u9fff\uac00-\ud7a3"
# `\w` excludes the vowel signs of Indic scripts.
INDIC_RANGES = "\u0900-\u0963\u0966-\u0dff"
WORD_CHARACTER = f"(?:[^\\W_{UNSEGMENTED_RANGES}]|[{INDIC_RANGES}])"
WORD_PATTERN = re.compile(f"{WORD_CHARACTER}+")
UNSEGMENTED_PATTERN = re.compile(f"[{UNSEGMENTED_RANGES}]+")


def fold_text(text: str) -> str:
    """Remove the differences of case, accent and character width."""
    folded = DIACRITIC_PATTERN.sub("", unicodedata.normalize("NFKD", text).casefold())
    for letter, replacement in LETTER_REPLACEMENTS.items():
        folded = folded.replace(letter, replacement)
    return unicodedata.normalize("NFC", folded)


def split_words(folded_text: str) -> list[str]:
    return [word[:MAX_TOKEN_LENGTH] for word in WORD_PATTERN.findall(folded_text)]


def split_bigrams(run: str) -> list[str]:
    return [run[index : index + 2] for index in range(max(len(run) - 1, 1))]


def extract_terms(query: str) -> list[str]:
    """Return the prefixes that the tokens of a matching asset must all start with."""
    folded = APOSTROPHE_PATTERN.sub("", fold_text(query))
    runs = UNSEGMENTED_PATTERN.findall(folded)
    return split_words(folded) + [bigram for run in runs for bigram in split_bigrams(run)]


def extract_tokens(*texts: str) -> list[str]:
    """Return the distinct tokens to index. `O'Brien` is found as `obrien` and as `brien`."""
    text = " ".join(texts)
    folded = fold_text(text)
    # The last character of a run starts no bigram.
    last_characters = [run[-1] for run in UNSEGMENTED_PATTERN.findall(folded)]
    return list(dict.fromkeys(extract_terms(text) + split_words(folded) + last_characters))


def extract_label_tokens(*texts: str) -> list[str]:
    """Return the tokens of a name or a tag value: `blade` is indexed as `=blade` and `blad`.

    GIN reads every entry of the tokens that a prefix matches, but can skip through those of an
    exact token. This form lets a fully typed word match only the latter.
    """
    forms = (form for token in extract_tokens(*texts) for form in (f"={token}", token[:-1]))
    return list(dict.fromkeys(form for form in forms if form))


def build_term_query(term: str) -> str:
    """Return the tsquery literal that matches a word of a label or a document by its prefix."""
    return f"(={term} | {term}:*)"


def build_label_vector(*texts: str) -> str:
    return " ".join(extract_label_tokens(*texts))


def build_document_vector(text: str) -> str:
    return " ".join(extract_tokens(text)).encode()[:MAX_VECTOR_BYTES].decode(errors="ignore")


def build_sort_key(text: str) -> str:
    """Return a key whose byte order ignores case and accents, and puts `9` before `10`."""
    return re.sub("[0-9]+", lambda digits: digits[0].zfill(10), fold_text(text))[
        :MAX_SORT_KEY_LENGTH
    ]

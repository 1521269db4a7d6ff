"""Translates search terms and filters into SQL conditions."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import ColumnElement, cast, or_
from sqlalchemy.dialects.postgresql import TSQUERY

from fieldroom.assets.models import SEARCH_COLUMNS, SEARCH_VECTOR, Asset
from fieldroom.core.errors import InvalidInputError
from fieldroom.search.filters import AssetFilter
from fieldroom.search.tokens import build_term_query
from fieldroom.tags.models import Attribute
from fieldroom.tags.values import build_tag_token, parse_tag_value


def find_attributes(attributes: Sequence[Attribute], name: str) -> list[Attribute]:
    """Return the attribute called `name` of each organisation that has one."""
    matches = [attribute for attribute in attributes if attribute.has_name(name)]
    if not matches:
        raise InvalidInputError("attribute_not_found", f"No attribute is named {name!r}.")
    return matches


def build_tag_tokens(attributes: list[Attribute], text: str) -> list[str]:
    """Refuse `text` only when it fits none of `attributes`, whose types and choices can differ."""
    tokens, errors = [], []
    for attribute in attributes:
        try:
            tokens.append(build_tag_token(attribute, parse_tag_value(attribute, text)))
        except InvalidInputError as error:
            errors.append(error)
    if not tokens:
        raise errors[0]
    return tokens


def build_text_query(terms: list[str], tags: list[str], attributes: Sequence[Attribute]) -> str:
    """Return a tsquery literal."""
    tokens_by_attribute: dict[Attribute, list[str]] = defaultdict(list)
    for tag in tags:
        name, _, text = tag.partition("=")
        matches = find_attributes(attributes, name)
        tokens_by_attribute[matches[0]] += build_tag_tokens(matches, text)
    alternatives = [f"({' | '.join(tokens)})" for tokens in tokens_by_attribute.values()]
    return " & ".join([build_term_query(term) for term in terms] + alternatives)


def build_scan_prefilter(text_query: str) -> ColumnElement[bool]:
    """Reject most rows that do not match without concatenating their vectors, which is slow."""
    first_clause = cast(text_query.partition(" & ")[0], TSQUERY)
    return or_(*(column.bool_op("@@")(first_clause) for column in SEARCH_COLUMNS))


def build_range_conditions(asset_filter: AssetFilter) -> list[ColumnElement[bool]]:
    """Return the conditions that a B-tree index can apply while it scans in order."""
    conditions = []
    if asset_filter.folder_id:
        conditions.append(Asset.folder_id == asset_filter.folder_id)
    if asset_filter.earliest_time:
        conditions.append(Asset.captured_at >= asset_filter.earliest_time)
    if asset_filter.latest_time:
        conditions.append(Asset.captured_at <= asset_filter.latest_time)
    return conditions


def build_content_conditions(
    asset_filter: AssetFilter, text_query: str
) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = [~Asset.is_superseded]
    if text_query:
        conditions.append(SEARCH_VECTOR.bool_op("@@")(cast(text_query, TSQUERY)))
    if asset_filter.kinds:
        conditions.append(Asset.kind.in_(asset_filter.kinds))
    if asset_filter.is_located is not None:
        conditions.append(
            Asset.lat.is_not(None) if asset_filter.is_located else Asset.lat.is_(None)
        )
    return conditions

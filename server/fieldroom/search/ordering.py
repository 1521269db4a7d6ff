from sqlalchemy import BigInteger, Double, Text, cast, func, literal
from sqlalchemy.dialects.postgresql import ARRAY

from fieldroom.assets.models import Asset
from fieldroom.core.pagination import SortKey
from fieldroom.tags.models import Attribute, AttributeType, Tag

INDEXED_SORT_COLUMNS: dict[str, SortKey] = {
    "capturedAt": Asset.captured_at,
    "title": Asset.sort_title,
    "sizeBytes": Asset.size_bytes,
}


def build_attribute_keys(attribute: Attribute, is_descending: bool) -> list[SortKey]:
    """Return the sort keys for assets outer-joined to their tag. Untagged assets come last."""
    value: SortKey
    if attribute.type is AttributeType.NUMBER:
        value = func.coalesce(cast(Tag.value, Double), 0.0)
    elif attribute.type is AttributeType.CHOICE:
        choices = literal(attribute.choices, ARRAY(Text))
        value = func.coalesce(func.array_position(choices, Tag.value, type_=BigInteger), 0)
    else:
        value = func.coalesce(Tag.sort_text, "")
    presence = Tag.value.is_not(None) if is_descending else Tag.value.is_(None)
    return [presence, value, Asset.captured_at, Asset.id]

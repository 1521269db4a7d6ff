"""Validates tag values and reduces them to one canonical form per type."""

import hashlib
import re
from datetime import date
from decimal import Decimal

from fieldroom.core.errors import InvalidInputError
from fieldroom.tags.models import Attribute, AttributeType, normalise_label

# A comma before exactly three digits could also separate thousands, so it is refused.
NUMBER_PATTERN = re.compile(r"[+-]?(?=.*\d)\d{0,15}((\.|,(?!\d{3}$))\d{0,12})?")


def parse_number(text: str) -> str:
    if not NUMBER_PATTERN.fullmatch(text):
        raise ValueError("a number such as 1234.5")
    # Adding zero turns -0 into 0.
    return f"{(Decimal(text.replace(',', '.')) + 0).normalize():f}"


def parse_date(text: str) -> str:
    try:
        return date.fromisoformat(text).isoformat()
    except ValueError as error:
        raise ValueError("a date such as 2027-01-31") from error


def parse_choice(text: str, choices: list[str]) -> str:
    for choice in choices:
        if normalise_label(choice) == normalise_label(text):
            return choice
    raise ValueError(f"a choice of {', '.join(choices)}")


def parse_tag_value(attribute: Attribute, text: str) -> str:
    text = text.strip()
    try:
        match attribute.type:
            case AttributeType.NUMBER:
                return parse_number(text)
            case AttributeType.DATE:
                return parse_date(text)
            case AttributeType.CHOICE:
                return parse_choice(text, attribute.choices)
            case AttributeType.TEXT:
                return text
    except ValueError as error:
        detail = f"Attribute {attribute.name} takes {error}, not {text!r}."
        raise InvalidInputError("invalid_tag_value", detail) from error


def build_tag_token(attribute: Attribute, value: str) -> str:
    """Return the index token for `attribute = value`. No search term can start with its `#`."""
    identity = f"{attribute.id}={normalise_label(value)}"
    return "#" + hashlib.sha256(identity.encode()).hexdigest()[:16]

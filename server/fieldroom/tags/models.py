import unicodedata
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from fieldroom.core.database import Base
from fieldroom.organisations.models import OwnedRow


class AttributeType(StrEnum):
    TEXT = "text"
    NUMBER = "number"
    CHOICE = "choice"
    DATE = "date"


def normalise_label(text: str) -> str:
    """Return the form in which attribute names, choices and text values are compared."""
    return " ".join(unicodedata.normalize("NFC", text).casefold().split())


class Attribute(OwnedRow):
    __tablename__ = "attributes"
    __table_args__ = (Index(None, "org_id"),)

    name: Mapped[str]
    type: Mapped[AttributeType]
    # In sort order. Empty unless `type` is choice.
    choices: Mapped[list[str]] = mapped_column(ARRAY(Text))

    def has_name(self, name: str) -> bool:
        return normalise_label(name) == normalise_label(self.name)


class Tag(Base):
    __tablename__ = "tags"
    __table_args__ = (Index(None, "attribute_id", "value"),)

    asset_id: Mapped[UUID] = mapped_column(
        ForeignKey("assets.id", ondelete="CASCADE"), primary_key=True
    )
    attribute_id: Mapped[UUID] = mapped_column(ForeignKey(Attribute.id), primary_key=True)
    # In the canonical form that `parse_tag_value` returns.
    value: Mapped[str]
    sort_text: Mapped[str] = mapped_column(Text(collation="C"))
    # The tag's share of the asset's search vector.
    tokens: Mapped[list[str]] = mapped_column(ARRAY(Text))

    def build_copy(self) -> "Tag":
        return Tag(
            attribute_id=self.attribute_id,
            value=self.value,
            sort_text=self.sort_text,
            tokens=self.tokens,
        )

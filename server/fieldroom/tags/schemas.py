from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, ConfigDict, Field

from fieldroom.core.events import ServerEvent
from fieldroom.core.schemas import ApiModel, Name, ReadModel, Title
from fieldroom.tags.models import AttributeType, normalise_label

MAX_CHOICES = 100


def reject_equals_sign(name: str) -> str:
    if "=" in name:
        raise ValueError("must not contain '=', which separates name and value in a tag filter")
    return name


def reject_duplicates(choices: list[str]) -> list[str]:
    if len({normalise_label(choice) for choice in choices}) < len(choices):
        raise ValueError("must differ in more than letter case")
    return choices


AttributeName = Annotated[Name, AfterValidator(reject_equals_sign)]
Choices = Annotated[list[Name], Field(max_length=MAX_CHOICES), AfterValidator(reject_duplicates)]


class AttributeCreate(ApiModel):
    id: UUID
    name: AttributeName
    type: AttributeType
    choices: Choices = Field(default_factory=list)


class AttributeUpdate(ApiModel):
    """Tags whose value is no longer among `choices` are deleted."""

    name: AttributeName | None = None
    choices: Choices | None = None


class AttributeRead(ReadModel):
    id: UUID
    org_id: UUID
    name: str
    type: AttributeType
    choices: list[str]


class AttributeUsage(ApiModel):
    attribute_id: UUID
    # Null for an attribute that is not of type choice.
    choice: str | None
    tag_count: int


class TagUpdate(ApiModel):
    model_config = ConfigDict(coerce_numbers_to_str=True)

    value: Title


class TagRead(ReadModel):
    asset_id: UUID
    attribute_id: UUID
    value: str


class AttributeUpdated(ServerEvent):
    """The attribute was created, changed or deleted, possibly with tags."""

    type: Literal["attribute.updated"] = "attribute.updated"
    attribute_id: UUID

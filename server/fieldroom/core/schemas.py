from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

from fieldroom.core.limits import MAX_NAME_LENGTH, MAX_TITLE_LENGTH

TIME_ZONE_NAMES = available_timezones()
TIMESTAMP_YEARS = range(1800, 3000)


class ApiModel(BaseModel):
    """Base of all request and response bodies: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class ReadModel(ApiModel):
    """A response built from a row. Looking up camelCase attributes first would only cost time."""

    model_config = ConfigDict(validate_by_alias=False)


def reject_nul(text: str) -> str:
    if "\0" in text:
        raise ValueError("must not contain a NUL character")
    return text


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("must be an IANA time zone name, such as Europe/London")
    return name


def validate_timestamp(timestamp: AwareDatetime) -> AwareDatetime:
    if timestamp.year not in TIMESTAMP_YEARS:
        raise ValueError(f"year must be from {TIMESTAMP_YEARS[0]} to {TIMESTAMP_YEARS[-1]}")
    return timestamp


# PostgreSQL cannot store NUL in text, so every user-supplied string carries this validator.
WithoutNul = AfterValidator(reject_nul)
NotBlank = StringConstraints(strip_whitespace=True, min_length=1)

Name = Annotated[str, NotBlank, StringConstraints(max_length=MAX_NAME_LENGTH), WithoutNul]
Title = Annotated[str, NotBlank, StringConstraints(max_length=MAX_TITLE_LENGTH), WithoutNul]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]
Timestamp = Annotated[AwareDatetime, AfterValidator(validate_timestamp)]

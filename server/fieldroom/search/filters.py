"""The query parameters that the asset list and the search share."""

from dataclasses import dataclass
from datetime import date, datetime, time
from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import Depends, Query

from fieldroom.assets.models import AssetKind
from fieldroom.core.errors import InvalidInputError
from fieldroom.core.limits import MAX_ATTRIBUTES_PER_ORGANISATION
from fieldroom.core.schemas import TimeZoneName, validate_timestamp

ATTRIBUTE_SORT_PREFIX = "tag:"
SORT_PATTERN = f"^-?(capturedAt|title|sizeBytes|{ATTRIBUTE_SORT_PREFIX}.+)$"
BOUND_DESCRIPTION = "Inclusive. A date, or a time without an offset, is read in `timeZone`."


@dataclass(frozen=True)
class AssetFilter:
    folder_id: UUID | None
    tags: list[str]
    kinds: list[AssetKind]
    is_located: bool | None
    earliest_time: datetime | None
    latest_time: datetime | None
    sort_field: str
    is_descending: bool


def parse_time_bound(
    name: str, text: str | None, time_of_day: time, zone: ZoneInfo
) -> datetime | None:
    if not text:
        return None
    try:
        has_time = ":" in text
        bound = (
            datetime.fromisoformat(text)
            if has_time
            else datetime.combine(date.fromisoformat(text), time_of_day)
        )
        return validate_timestamp(bound if bound.tzinfo else bound.replace(tzinfo=zone))
    except ValueError as error:
        raise InvalidInputError("validation_failed", f"query.{name}: {error}") from error


async def parse_asset_filter(
    folder_id: Annotated[UUID | None, Query(alias="folderId")] = None,
    tag: Annotated[
        list[str] | None,
        Query(
            max_length=MAX_ATTRIBUTES_PER_ORGANISATION,
            description="`Name=Value`. Values of one attribute are alternatives.",
        ),
    ] = None,
    kind: Annotated[list[AssetKind] | None, Query()] = None,
    located: bool | None = None,
    earliest: Annotated[str | None, Query(alias="from", description=BOUND_DESCRIPTION)] = None,
    latest: Annotated[str | None, Query(alias="to", description=BOUND_DESCRIPTION)] = None,
    time_zone: Annotated[TimeZoneName, Query(alias="timeZone")] = "UTC",
    sort: Annotated[
        str, Query(pattern=SORT_PATTERN, description="A leading `-` reverses the order.")
    ] = "-capturedAt",
) -> AssetFilter:
    zone = ZoneInfo(time_zone)
    return AssetFilter(
        folder_id=folder_id,
        tags=tag or [],
        kinds=kind or [],
        is_located=located,
        earliest_time=parse_time_bound("from", earliest, time.min, zone),
        latest_time=parse_time_bound("to", latest, time.max, zone),
        sort_field=sort.removeprefix("-"),
        is_descending=sort.startswith("-"),
    )


Filtering = Annotated[AssetFilter, Depends(parse_asset_filter)]

import base64
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cache
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from fieldroom.core.errors import InvalidInputError
from fieldroom.core.limits import MAX_PAGE_SIZE
from fieldroom.core.schemas import ApiModel, WithoutNul

RowT = TypeVar("RowT")
ItemT = TypeVar("ItemT")
SortKey = InstrumentedAttribute[Any] | ColumnElement[Any]

# Restricts cursor values to what PostgreSQL can represent.
CURSOR_VALUE_TYPES: dict[type, Any] = {
    str: Annotated[str, WithoutNul],
    int: Annotated[int, Field(ge=-(2**63), lt=2**63)],
    datetime: Annotated[
        AwareDatetime,
        Field(ge=datetime.min.replace(tzinfo=UTC), le=datetime.max.replace(tzinfo=UTC)),
    ],
}


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None
    limit: int


async def parse_page_request(
    cursor: str | None = None, limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = 60
) -> PageRequest:
    return PageRequest(cursor, limit)


Paging = Annotated[PageRequest, Depends(parse_page_request)]


def encode_cursor(values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(list(values))).decode()


@cache
def get_cursor_adapter(python_type: type) -> TypeAdapter[Any]:
    return TypeAdapter(CURSOR_VALUE_TYPES.get(python_type, python_type))


def decode_cursor(cursor: str, keys: Sequence[SortKey]) -> list[object]:
    python_types: list[type] = [key.type.python_type for key in keys]
    try:
        values = get_cursor_adapter(list).validate_json(base64.urlsafe_b64decode(cursor))
        return [
            get_cursor_adapter(python_type).validate_python(value)
            for python_type, value in zip(python_types, values, strict=True)
        ]
    except ValueError as error:
        raise InvalidInputError("invalid_cursor", "cursor was not issued by this list.") from error


def order_after_cursor(
    statement: Select[RowT], paging: PageRequest, keys: Sequence[SortKey], descending: bool
) -> Select[RowT]:
    if paging.cursor:
        values = decode_cursor(paging.cursor, keys)
        boundary = tuple_(*map(literal, values, (key.type for key in keys)))
        position = tuple_(*keys)
        statement = statement.where(position < boundary if descending else position > boundary)
    return statement.order_by(*(key.desc() if descending else key.asc() for key in keys))


async def fetch_page(
    db: AsyncSession,
    statement: Select[RowT],
    paging: PageRequest,
    *,
    keys: Sequence[SortKey],
    serialize: Callable[[RowT], ItemT],
    descending: bool = False,
) -> Page[ItemT]:
    """Fetch one keyset page. `keys` must be non-null and together identify a row."""
    ordered = order_after_cursor(statement, paging, keys, descending)
    # Labels keep a key distinct from a selected column of the same name.
    key_columns = (key.label(f"key_{index}") for index, key in enumerate(keys))
    result = await db.execute(ordered.add_columns(*key_columns).limit(paging.limit + 1))
    rows = result.all()
    page_rows = rows[: paging.limit]
    return Page(
        items=[serialize(row[0]) for row in page_rows],
        next_cursor=encode_cursor(page_rows[-1][1:]) if len(rows) > paging.limit else None,
    )

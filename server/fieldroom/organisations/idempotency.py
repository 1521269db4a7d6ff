"""Makes creates safe to repeat, which lets a client retry after a lost response."""

from http import HTTPStatus
from typing import TypeVar
from uuid import UUID

from fastapi import Response
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.core.database import acquire_lock
from fieldroom.core.errors import ConflictError
from fieldroom.organisations.models import Member, OwnedRow

RowT = TypeVar("RowT", bound=OwnedRow)


async def find_created_row(
    db: AsyncSession,
    member: Member,
    model: type[RowT],
    row_id: UUID,
    response: Response | None = None,
) -> RowT | None:
    """Return the row that `member` already created as `row_id`, and set `response` to 200.

    Concurrent creates of the same id wait for each other.
    """
    await acquire_lock(db, f"create:{row_id}")
    row = await db.get(model, row_id)
    if row is None:
        return None
    if (row.org_id, row.owner_id) != (member.org_id, member.user_id):
        raise ConflictError("id_in_use", f"id {row_id} belongs to another member's row.")
    if response is not None:
        response.status_code = HTTPStatus.OK
    return row

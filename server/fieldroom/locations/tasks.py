from datetime import timedelta

from sqlalchemy import delete

from fieldroom.core.database import open_transaction
from fieldroom.core.jobs import define_periodic_job
from fieldroom.locations.models import Position
from fieldroom.locations.service import is_position_expired


@define_periodic_job(timedelta(minutes=1))
async def delete_expired_positions() -> None:
    async with open_transaction() as db:
        await db.execute(delete(Position).where(is_position_expired()))

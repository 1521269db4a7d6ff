from datetime import timedelta

from fieldroom.core.clock import get_utc_now
from fieldroom.core.database import open_transaction
from fieldroom.core.jobs import define_periodic_job
from fieldroom.sessions.models import Participant
from fieldroom.sessions.presence import remove_participants

PRESENCE_TIMEOUT = timedelta(seconds=30)


@define_periodic_job(timedelta(seconds=10))
async def expire_participants() -> None:
    async with open_transaction() as db:
        await remove_participants(db, Participant.last_seen_at < get_utc_now() - PRESENCE_TIMEOUT)

from datetime import timedelta

from sqlalchemy import delete

from fieldroom.auth.models import TokenFamily
from fieldroom.auth.tokens import RefreshToken
from fieldroom.core.clock import get_utc_now
from fieldroom.core.database import open_transaction
from fieldroom.core.jobs import define_periodic_job


@define_periodic_job(timedelta(hours=1))
async def delete_expired_token_families() -> None:
    cutoff = get_utc_now() - RefreshToken.lifetime
    async with open_transaction() as db:
        await db.execute(delete(TokenFamily).where(TokenFamily.rotated_at < cutoff))

from datetime import timedelta

from sqlalchemy import delete

from fieldroom.assets.models import Asset
from fieldroom.core.clock import get_utc_now
from fieldroom.core.database import open_transaction
from fieldroom.core.jobs import define_periodic_job
from fieldroom.folders.models import Folder
from fieldroom.trash.purge import purge_assets

TRASH_RETENTION = timedelta(days=30)


@define_periodic_job(timedelta(hours=1))
async def purge_trash() -> None:
    cutoff = get_utc_now() - TRASH_RETENTION
    async with open_transaction() as db:
        await purge_assets(db, Asset.deleted_at < cutoff)
        await db.execute(delete(Folder).where(Folder.deleted_at < cutoff))

from datetime import timedelta

from sqlalchemy import delete, exists, select

from fieldroom.assets.models import Asset
from fieldroom.core.clock import get_utc_now
from fieldroom.core.database import open_transaction
from fieldroom.core.jobs import define_periodic_job
from fieldroom.core.storage import delete_asset_files
from fieldroom.folders.models import Folder

TRASH_RETENTION = timedelta(days=30)


@define_periodic_job(timedelta(hours=1))
async def purge_trash() -> None:
    cutoff = get_utc_now() - TRASH_RETENTION
    async with open_transaction() as db:
        file_keys = await db.scalars(
            delete(Asset).where(Asset.deleted_at < cutoff).returning(Asset.file_key)
        )
        unreferenced_file_keys = [
            file_key
            for file_key in set(file_keys)
            if not await db.scalar(select(exists().where(Asset.file_key == file_key)))
        ]
        await db.execute(delete(Folder).where(Folder.deleted_at < cutoff))
    for file_key in unreferenced_file_keys:
        delete_asset_files(file_key)

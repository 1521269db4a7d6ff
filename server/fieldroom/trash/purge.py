import asyncio
from functools import partial

from sqlalchemy import ColumnElement, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.assets.models import Asset
from fieldroom.assets.versions import relink_surviving_edits
from fieldroom.core.database import call_after_commit
from fieldroom.core.storage import delete_asset_files


async def purge_assets(db: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the matching rows and, after the commit, the files that no copy refers to."""
    await relink_surviving_edits(db, condition)
    file_keys = await db.scalars(delete(Asset).where(condition).returning(Asset.file_key))
    for file_key in set(file_keys):
        if not await db.scalar(select(exists().where(Asset.file_key == file_key))):
            call_after_commit(db, partial(asyncio.to_thread, delete_asset_files, file_key))

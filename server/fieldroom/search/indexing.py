"""Updates the parts of an asset's search vector that come from other tables."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import Uuid, any_, func, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.assets.models import Asset
from fieldroom.folders.models import Folder
from fieldroom.folders.queries import fetch_path_names, is_in_subtree_of
from fieldroom.search.tokens import build_label_vector
from fieldroom.tags.models import Tag


async def build_folder_vector(db: AsyncSession, folder: Folder) -> str:
    path_names = await fetch_path_names(db, Folder.id == folder.id)
    return build_label_vector(*path_names[folder.id])


async def reindex_folder_subtree(db: AsyncSession, folder: Folder) -> None:
    path_names = await fetch_path_names(db, is_in_subtree_of(folder))
    for folder_id, names in path_names.items():
        vector = literal(build_label_vector(*names), TSVECTOR)
        await db.execute(
            update(Asset)
            .where(Asset.folder_id == folder_id, Asset.folder_vector != vector)
            .values(folder_vector=vector)
        )


async def reindex_tags(db: AsyncSession, asset_ids: Iterable[UUID]) -> None:
    tokens = select(func.unnest(Tag.tokens)).where(Tag.asset_id == Asset.id).scalar_subquery()
    await db.execute(
        update(Asset)
        # One array parameter, since a statement takes at most 32,767 parameters.
        .where(Asset.id == any_(literal(list(asset_ids), ARRAY(Uuid))))
        .values(tag_vector=func.array_to_tsvector(func.array(tokens)))
        .execution_options(synchronize_session=False)
    )

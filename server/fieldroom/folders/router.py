from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from fieldroom.core.database import Database
from fieldroom.core.pagination import Page, Paging, fetch_page
from fieldroom.folders import service
from fieldroom.folders.models import Folder
from fieldroom.folders.queries import get_visible_folder, select_folder_summaries
from fieldroom.folders.schemas import FolderCreate, FolderRead, FolderSummary, FolderUpdate
from fieldroom.organisations.dependencies import CurrentMember
from fieldroom.organisations.idempotency import find_created_row

router = APIRouter(tags=["folders"])

NAME_ORDER = [Folder.name, Folder.id]


@router.post("/folders", status_code=201)
async def create_folder(
    db: Database, member: CurrentMember, body: FolderCreate, response: Response
) -> FolderRead:
    existing = await find_created_row(db, member, Folder, body.id, response)
    return FolderRead.model_validate(existing or await service.create_folder(db, member, body))


@router.get("/folders")
async def list_folders(
    db: Database,
    member: CurrentMember,
    paging: Paging,
    parent_id: Annotated[UUID | None, Query(alias="parentId")] = None,
) -> Page[FolderSummary]:
    """List the children of `parentId`, or the bins when it is absent."""
    statement = select_folder_summaries(member).where(Folder.parent_id == parent_id)
    return await fetch_page(
        db, statement, paging, keys=NAME_ORDER, serialize=FolderSummary.model_validate
    )


@router.get("/folder-tree")
async def list_folder_tree(
    db: Database, member: CurrentMember, paging: Paging
) -> Page[FolderSummary]:
    """List the visible folders of every depth."""
    statement = select_folder_summaries(member)
    return await fetch_page(
        db, statement, paging, keys=NAME_ORDER, serialize=FolderSummary.model_validate
    )


@router.get("/folders/{folder_id}")
async def get_folder(db: Database, member: CurrentMember, folder_id: UUID) -> FolderRead:
    return FolderRead.model_validate(await get_visible_folder(db, member, folder_id))


@router.patch("/folders/{folder_id}")
async def update_folder(
    db: Database, member: CurrentMember, folder_id: UUID, body: FolderUpdate
) -> FolderRead:
    return FolderRead.model_validate(await service.update_folder(db, member, folder_id, body))

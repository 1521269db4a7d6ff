"""Inserts rows directly, for tests whose subject is not their creation."""

from uuid import uuid4

from sqlalchemy import select, update

from fieldroom.activity.models import ActivityLog
from fieldroom.assets.models import Asset, AssetKind, ProcessingState, UploadState
from fieldroom.auth.models import User
from fieldroom.core.clock import get_utc_now
from fieldroom.core.database import open_transaction
from fieldroom.folders.models import Folder
from fieldroom.organisations.models import Member, Organisation


async def insert_row(row):
    async with open_transaction() as db:
        db.add(row)
    return row


async def update_rows(model, **values):
    """Set `values` on every row of `model`."""
    async with open_transaction() as db:
        await db.execute(update(model).values(**values))


async def select_values(column):
    async with open_transaction() as db:
        return list(await db.scalars(select(column)))


async def list_logged_actions():
    async with open_transaction() as db:
        return list(await db.scalars(select(ActivityLog.action).order_by(ActivityLog.at)))


async def create_organisation(name="Northfield Energy"):
    return await insert_row(Organisation(name=name))


async def create_member(organisation, role):
    subject = uuid4().hex
    user = User(
        issuer="tests",
        subject=subject,
        display_name=role.title(),
        verified_email=f"{subject}@example.com",
    )
    return await insert_row(Member(org_id=organisation.id, user=user, role=role))


async def create_folder(owner, *, name="Site", parent=None, private=False):
    folder_id = uuid4()
    inherited_owner_id = parent.private_owner_id if parent else None
    return await insert_row(
        Folder(
            id=folder_id,
            org_id=owner.org_id,
            owner_id=owner.user_id,
            name=name,
            parent_id=parent.id if parent else None,
            path=[*(parent.path if parent else []), folder_id],
            private_owner_id=owner.user_id if private else inherited_owner_id,
        )
    )


async def create_folder_chain(owner, length):
    """Return `length` folders, each inside the previous one."""
    folders = [await create_folder(owner)]
    while len(folders) < length:
        folders.append(await create_folder(owner, parent=folders[-1]))
    return folders


async def create_asset(folder, *, owner=None, **columns):
    """Insert an uploaded and processed photo without a file, by default of the folder's owner."""
    defaults = {
        "org_id": folder.org_id,
        "owner_id": owner.user_id if owner else folder.owner_id,
        "folder_id": folder.id,
        "private_owner_id": folder.private_owner_id,
        "kind": AssetKind.PHOTO,
        "title": "Photo",
        "file_name": "photo.jpg",
        "mime": "image/jpeg",
        "size_bytes": 10,
        "uploaded_bytes": 10,
        "upload_state": UploadState.DONE,
        "processing_state": ProcessingState.DONE,
        "captured_at": get_utc_now(),
    }
    return await insert_row(Asset(**defaults | columns))

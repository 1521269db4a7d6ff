"""The single definition of who may see a folder or an asset."""

from sqlalchemy import ColumnElement, and_, or_

from fieldroom.assets.models import Asset, UploadState
from fieldroom.core.events import Audience
from fieldroom.folders.models import LibraryItem
from fieldroom.organisations.models import Member
from fieldroom.organisations.permissions import Permission


def is_visible_to(
    model: type[LibraryItem],
    member: Member,
    *,
    include_deleted: bool = False,
    admin_override: bool = True,
) -> ColumnElement[bool]:
    """Return the SQL condition for the rows of `model` that `member` may see.

    With `admin_override`, an admin also sees other members' private items.
    """
    conditions = [model.org_id == member.org_id]
    if not include_deleted:
        conditions.append(model.deleted_at.is_(None))
    if not (admin_override and member.has_permission(Permission.MANAGE_ALL_CONTENT)):
        conditions.append(
            or_(model.private_owner_id.is_(None), model.private_owner_id == member.user_id)
        )
    if issubclass(model, Asset):
        conditions.append(
            or_(model.upload_state == UploadState.DONE, model.owner_id == member.user_id)
        )
    return and_(*conditions)


def build_item_audience(item: LibraryItem) -> Audience:
    """Return the members for whom `is_visible_to` holds, as the recipients of an event."""
    if isinstance(item, Asset) and item.upload_state is not UploadState.DONE:
        return Audience(org_id=item.org_id, user_ids={item.owner_id})
    if item.private_owner_id is not None:
        return Audience(org_id=item.org_id, user_ids={item.private_owner_id}, include_admins=True)
    return Audience(org_id=item.org_id)

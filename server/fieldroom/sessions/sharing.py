from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.activity.models import Action
from fieldroom.activity.service import record_activity
from fieldroom.chat.messages import get_shared_asset
from fieldroom.core.errors import NotFoundError
from fieldroom.organisations.models import Member
from fieldroom.organisations.permissions import Permission
from fieldroom.sessions.events import publish_session_update
from fieldroom.sessions.models import Session, SharedItem
from fieldroom.sessions.queries import require_not_ended, select_shared_items


async def find_shared_item(
    db: AsyncSession, member: Member, session_id: UUID, asset_id: UUID
) -> SharedItem | None:
    return await db.scalar(
        select_shared_items(member).where(
            SharedItem.session_id == session_id, SharedItem.asset_id == asset_id
        )
    )


async def get_shared_item(
    db: AsyncSession, member: Member, session_id: UUID, asset_id: UUID
) -> SharedItem:
    item = await find_shared_item(db, member, session_id, asset_id)
    if item is None:
        raise NotFoundError("asset", asset_id)
    return item


async def share_asset(
    db: AsyncSession, member: Member, session: Session, asset_id: UUID
) -> SharedItem:
    require_not_ended(session)
    asset = await get_shared_asset(db, member, asset_id)
    item = SharedItem(session_id=session.id, asset=asset, sharer=member.user)
    db.add(item)
    await db.flush()
    record_activity(db, member, Action.ASSET_SHARED, asset.id, asset.title, session.title)
    publish_session_update(db, session)
    return item


async def unshare_asset(db: AsyncSession, member: Member, session: Session, asset_id: UUID) -> None:
    item = await get_shared_item(db, member, session.id, asset_id)
    if item.shared_by != member.user_id:
        member.require_permission(Permission.HOST_SESSIONS)
    await db.delete(item)
    record_activity(db, member, Action.ASSET_UNSHARED, asset_id, item.asset.title, session.title)
    publish_session_update(db, session)

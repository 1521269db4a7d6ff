from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.activity.models import Action
from fieldroom.activity.service import record_activity
from fieldroom.core.database import acquire_lock
from fieldroom.core.errors import ConflictError, NotFoundError
from fieldroom.core.events import Audience, publish_after_commit
from fieldroom.locations.service import remove_position
from fieldroom.organisations.models import Member
from fieldroom.organisations.permissions import Permission, Role
from fieldroom.organisations.schemas import MemberUpdated


async def get_colleague(db: AsyncSession, member: Member, user_id: UUID) -> Member:
    colleague = await db.get(Member, (member.org_id, user_id))
    if colleague is None:
        raise NotFoundError("member", user_id)
    return colleague


async def change_role(db: AsyncSession, admin: Member, user_id: UUID, role: Role) -> Member:
    member = await lock_managed_member(db, admin, user_id)
    if member.role is not role:
        member.role = role
        record_activity(db, admin, Action.MEMBER_ROLE_CHANGED, user_id, member.display_name, role)
        await finish_member_change(db, admin.org_id, MemberUpdated(user_id=user_id, role=role))
    return member


async def remove_member(db: AsyncSession, admin: Member, user_id: UUID) -> None:
    """End the membership. Content refers to the user, not to the member, so it stays."""
    member = await lock_managed_member(db, admin, user_id)
    record_activity(db, admin, Action.MEMBER_REMOVED, user_id, member.display_name)
    # A ping locks the member before the position. The opposite order would deadlock with it.
    await db.delete(member)
    await db.flush()
    await remove_position(db, member)
    await finish_member_change(db, admin.org_id, MemberUpdated(user_id=user_id, role=None))


async def lock_managed_member(db: AsyncSession, admin: Member, user_id: UUID) -> Member:
    admin.require_permission(Permission.MANAGE_MEMBERS)
    # Without the lock, two admins could demote each other at the same time.
    await acquire_lock(db, f"members:{admin.org_id}")
    return await get_colleague(db, admin, user_id)


async def finish_member_change(db: AsyncSession, org_id: UUID, event: MemberUpdated) -> None:
    await db.flush()
    if not await db.scalar(
        select(exists().where(Member.org_id == org_id, Member.role == Role.ADMIN))
    ):
        raise ConflictError("last_admin", "An organisation must keep at least one admin.")
    publish_after_commit(db, event, Audience(org_id=org_id))

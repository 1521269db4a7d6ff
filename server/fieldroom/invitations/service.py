from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.activity.models import Action
from fieldroom.activity.service import record_activity
from fieldroom.auth.models import User
from fieldroom.core.clock import get_utc_now
from fieldroom.core.events import Audience, publish_after_commit
from fieldroom.invitations.models import Invitation
from fieldroom.invitations.schemas import InvitationCreate
from fieldroom.organisations.models import Member
from fieldroom.organisations.schemas import MemberUpdated


async def create_invitation(
    db: AsyncSession, admin: Member, request: InvitationCreate
) -> Invitation:
    invitation = Invitation(
        id=request.id,
        org_id=admin.org_id,
        owner_id=admin.user_id,
        email=request.email,
        role=request.role,
    )
    record_activity(db, admin, Action.INVITATION_CREATED, invitation.id, invitation.email)
    await invite_member(db, invitation)
    return invitation


async def invite_member(db: AsyncSession, invitation: Invitation) -> None:
    """Store `invitation`. A user who has already signed in with its email joins at once."""
    db.add(invitation)
    user = await db.scalar(select(User).filter_by(verified_email=invitation.email))
    if user is not None:
        await accept_invitations(db, user)


async def accept_invitations(db: AsyncSession, user: User) -> None:
    if user.verified_email is None:
        return
    invitations = await db.scalars(
        select(Invitation).filter_by(email=user.verified_email, accepted_at=None).with_for_update()
    )
    for invitation in invitations:
        invitation.accepted_at = get_utc_now()
        if await db.get(Member, (invitation.org_id, user.id)) is not None:
            continue
        member = Member(org_id=invitation.org_id, user_id=user.id, role=invitation.role)
        db.add(member)
        record_activity(db, member, Action.MEMBER_JOINED, user.id, user.display_name)
        event = MemberUpdated(user_id=user.id, role=member.role)
        publish_after_commit(db, event, Audience(org_id=member.org_id))

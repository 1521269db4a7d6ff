from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.activity.models import Action
from fieldroom.activity.service import record_activity
from fieldroom.auth.models import User
from fieldroom.chat.service import restore_direct_channels
from fieldroom.core.clock import get_utc_now
from fieldroom.core.database import acquire_lock
from fieldroom.core.errors import ConflictError, NotFoundError
from fieldroom.core.events import Audience, publish_after_commit
from fieldroom.core.settings import get_settings
from fieldroom.invitations.models import Invitation
from fieldroom.invitations.schemas import InvitationCreate
from fieldroom.mail.models import OutgoingMail
from fieldroom.mail.service import is_mail_enabled, queue_mail
from fieldroom.organisations.models import Member, Organisation
from fieldroom.organisations.schemas import MemberUpdated


def select_pending_invitations(org_id: UUID) -> Select[Invitation]:
    return select(Invitation).filter_by(org_id=org_id, accepted_at=None)


async def create_invitation(
    db: AsyncSession, admin: Member, request: InvitationCreate
) -> Invitation:
    await check_new_address(db, admin.org_id, request.email)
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


async def check_new_address(db: AsyncSession, org_id: UUID, email: str) -> None:
    """Refuse an address that is invited or a member's. Concurrent invitations wait in turn."""
    await acquire_lock(db, f"invitation:{org_id}:{email}")
    if await db.scalar(select_pending_invitations(org_id).filter_by(email=email)):
        raise ConflictError("already_invited", f"{email} has a pending invitation.")
    if await db.scalar(
        select(User.id).join(Member).where(Member.org_id == org_id, User.verified_email == email)
    ):
        raise ConflictError("already_a_member", f"{email} belongs to a member.")


async def revoke_invitation(db: AsyncSession, admin: Member, invitation_id: UUID) -> None:
    invitation = await db.scalar(
        select_pending_invitations(admin.org_id).filter_by(id=invitation_id).with_for_update()
    )
    if invitation is None:
        raise NotFoundError("invitation", invitation_id)
    await db.delete(invitation)
    record_activity(db, admin, Action.INVITATION_REVOKED, invitation.id, invitation.email)


def build_invitation_mail(invitation: Invitation) -> OutgoingMail:
    name = invitation.organisation.name
    return OutgoingMail(
        recipient=invitation.email,
        subject=f"Join {name} on Fieldroom",
        body=f"You have been invited to {name}.\n\n"
        f"Install Fieldroom, then open this link on your phone:\n{invitation.link}\n\n"
        f"Or add the server {get_settings().build_public_url('')} in the app.\n"
        f"Sign in as {invitation.email}.",
    )


async def invite_member(db: AsyncSession, invitation: Invitation) -> None:
    """Store `invitation`. A user who has already signed in with its email joins at once."""
    invitation.organisation = await db.get_one(Organisation, invitation.org_id)
    invitation.is_mailed = is_mail_enabled()
    db.add(invitation)
    queue_mail(db, [build_invitation_mail(invitation)])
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
        await restore_direct_channels(db, member)
        record_activity(db, member, Action.MEMBER_JOINED, user.id, user.display_name)
        event = MemberUpdated(user_id=user.id, role=member.role)
        publish_after_commit(db, event, Audience(org_id=member.org_id))

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.activity.models import Action, ActivityLog
from fieldroom.organisations.models import Member


def record_activity(
    db: AsyncSession,
    member: Member,
    action: Action,
    target_id: UUID,
    target_name: str,
    detail: str | None = None,
) -> None:
    """Add a log entry to the transaction that performs `action`."""
    db.add(
        ActivityLog(
            org_id=member.org_id,
            user_id=member.user_id,
            action=action,
            target_id=target_id,
            target_name=target_name,
            detail=detail,
        )
    )

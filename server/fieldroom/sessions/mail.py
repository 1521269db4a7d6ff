"""Tells members about scheduled sessions, with a calendar entry."""

import math
from datetime import UTC, datetime, timedelta
from typing import Literal

import icalendar
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.auth.models import User
from fieldroom.core.clock import get_utc_now
from fieldroom.mail.models import OutgoingMail
from fieldroom.mail.service import queue_mail
from fieldroom.organisations.models import Member
from fieldroom.sessions.models import Session

# A session that starts sooner is announced by the app's banner alone.
MIN_NOTICE = timedelta(minutes=5)
CALENDAR_ENTRY_DURATION = timedelta(hours=1)

ScheduleChange = Literal["scheduled", "rescheduled", "cancelled"]


def is_announced_by_mail(starts_at: datetime) -> bool:
    return starts_at >= get_utc_now() + MIN_NOTICE


async def queue_session_mail(
    db: AsyncSession, member: Member, session: Session, change: ScheduleChange
) -> None:
    recipients = await db.scalars(
        select(User.verified_email).join(Member).where(Member.org_id == session.org_id)
    )
    start_time = f"{session.starts_at.astimezone(UTC):%A %d %B %Y at %H:%M} UTC"
    content = {
        "subject": f"Session {change}: {session.title}",
        "body": f"{member.display_name} {change} the Fieldroom session “{session.title}”.\n\n"
        f"{start_time}\n\nOpen the attachment to update your calendar.",
        "calendar": build_calendar(session, change),
    }
    queue_mail(db, (OutgoingMail(recipient=email, **content) for email in recipients if email))


def build_calendar(session: Session, change: ScheduleChange) -> str:
    now = get_utc_now()
    entry = icalendar.Event.new(
        uid=session.id,
        summary=session.title,
        start=session.starts_at.astimezone(UTC),
        end=session.starts_at.astimezone(UTC) + CALENDAR_ENTRY_DURATION,
        status=icalendar.STATUS.CANCELLED if change == "cancelled" else icalendar.STATUS.CONFIRMED,
        # A calendar replaces an entry only with one of a higher sequence.
        sequence=0
        if change == "scheduled"
        else math.ceil((now - session.created_at).total_seconds()),
    )
    calendar = icalendar.Calendar.new(prodid="-//Fieldroom//Sessions//EN", method="PUBLISH")
    calendar.add_component(entry)
    return str(calendar.to_ical(), "utf-8")

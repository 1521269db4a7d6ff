from collections.abc import Iterable

from sqlalchemy.ext.asyncio import AsyncSession

from fieldroom.mail.models import OutgoingMail
from fieldroom.mail.settings import get_mail_settings
from fieldroom.mail.tasks import deliver_due_mail


def is_mail_enabled() -> bool:
    return bool(get_mail_settings().smtp_host)


def queue_mail(db: AsyncSession, messages: Iterable[OutgoingMail]) -> None:
    """Store `messages` in the caller's transaction, unless no SMTP server is configured."""
    if is_mail_enabled():
        db.add_all(messages)
        deliver_due_mail.enqueue_after_commit(db)

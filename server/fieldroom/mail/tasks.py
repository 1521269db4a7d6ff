from datetime import timedelta
from email.header import Header
from email.message import EmailMessage

import aiosmtplib
import structlog
from sqlalchemy import delete, select

from fieldroom.core.clock import get_utc_now
from fieldroom.core.database import open_transaction
from fieldroom.core.jobs import define_periodic_job
from fieldroom.core.settings import get_settings
from fieldroom.mail.models import OutgoingMail
from fieldroom.mail.settings import get_mail_settings

IMPLICIT_TLS_PORT = 465
SMTP_TIMEOUT_SECONDS = 20
# The delay doubles from two minutes, so the attempts span about 17 hours.
MAX_ATTEMPTS = 10
# RFC 2047, section 2.
MAX_ENCODED_LINE_LENGTH = 76

logger = structlog.get_logger()


@define_periodic_job(timedelta(minutes=1))
async def deliver_due_mail() -> None:
    while mail := await claim_due_mail():
        try:
            await send_mail(mail)
        except (aiosmtplib.SMTPException, OSError, ValueError) as error:
            logger.warning("mail_not_sent", attempt_count=mail.attempt_count, reason=str(error))
            # Any fault but a bad address would fail the other messages too, each after a timeout.
            if not isinstance(error, aiosmtplib.SMTPRecipientsRefused | ValueError):
                return
        else:
            async with open_transaction() as db:
                await db.execute(delete(OutgoingMail).filter_by(id=mail.id))


async def claim_due_mail() -> OutgoingMail | None:
    """Count the attempt before it is made, so that no message can block the queue."""
    async with open_transaction() as db:
        mail = await db.scalar(
            select(OutgoingMail)
            .where(OutgoingMail.next_attempt_at <= get_utc_now())
            .order_by(OutgoingMail.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if mail is not None:
            mail.attempt_count += 1
            mail.next_attempt_at = get_utc_now() + timedelta(minutes=2**mail.attempt_count)
            if mail.attempt_count == MAX_ATTEMPTS:
                await db.delete(mail)
    return mail


def build_message(mail: OutgoingMail) -> EmailMessage:
    message = EmailMessage()
    message["From"] = get_mail_settings().mail_sender
    message["To"] = mail.recipient
    # A title may hold line breaks, which a header cannot.
    subject = Header(" ".join(mail.subject.split()), "utf-8", MAX_ENCODED_LINE_LENGTH, "Subject")
    # An assignment would decode the encoded words in a title, line breaks included.
    message.set_raw("Subject", subject.encode())
    message["Date"] = get_utc_now()
    message["Message-ID"] = f"<{mail.id}@{get_settings().public_url.host}>"
    message.set_content(mail.body)
    if mail.calendar is not None:
        message.add_attachment(mail.calendar, subtype="calendar", filename="session.ics")
    return message


async def send_mail(mail: OutgoingMail) -> None:
    settings = get_mail_settings()
    uses_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
    await aiosmtplib.send(
        build_message(mail),
        recipients=[mail.recipient],
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=uses_implicit_tls,
        # A password is never sent in the clear. Without one, STARTTLS is used when offered.
        start_tls=True if settings.smtp_password and not uses_implicit_tls else None,
        local_hostname=get_settings().public_url.host,
        timeout=SMTP_TIMEOUT_SECONDS,
    )

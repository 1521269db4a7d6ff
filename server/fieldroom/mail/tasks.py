from datetime import timedelta
from email.message import EmailMessage

import aiosmtplib
import structlog
from sqlalchemy import select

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

logger = structlog.get_logger()


@define_periodic_job(timedelta(minutes=1))
async def deliver_due_mail() -> None:
    while await deliver_next_mail():
        pass


async def deliver_next_mail() -> bool:
    """Return whether a message was sent. A failure ends the run, which frees the worker."""
    async with open_transaction() as db:
        mail = await db.scalar(
            select(OutgoingMail)
            .where(OutgoingMail.next_attempt_at <= get_utc_now())
            .order_by(OutgoingMail.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if mail is None:
            return False
        try:
            await send_message(build_message(mail))
        except (aiosmtplib.SMTPException, OSError) as error:
            mail.attempt_count += 1
            mail.next_attempt_at = get_utc_now() + timedelta(minutes=2**mail.attempt_count)
            logger.warning("mail_not_sent", attempt_count=mail.attempt_count, reason=str(error))
            if mail.attempt_count == MAX_ATTEMPTS:
                await db.delete(mail)
            return False
        await db.delete(mail)
    return True


def build_message(mail: OutgoingMail) -> EmailMessage:
    message = EmailMessage()
    message["From"] = get_mail_settings().mail_sender
    message["To"] = mail.recipient
    # A title may hold line breaks, which a header cannot.
    message["Subject"] = " ".join(mail.subject.split())
    message["Date"] = get_utc_now()
    message["Message-ID"] = f"<{mail.id}@{get_settings().public_url.host}>"
    message.set_content(mail.body)
    if mail.calendar is not None:
        message.add_attachment(mail.calendar, subtype="calendar", filename="session.ics")
    return message


async def send_message(message: EmailMessage) -> None:
    settings = get_mail_settings()
    uses_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
    await aiosmtplib.send(
        message,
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

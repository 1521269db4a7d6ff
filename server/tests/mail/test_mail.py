import asyncio
from datetime import datetime, timedelta
from email import message_from_bytes, policy
from types import SimpleNamespace

import icalendar
import pytest
from aiosmtpd.smtp import SMTP

from fieldroom.core.clock import get_utc_now
from fieldroom.mail.models import OutgoingMail
from fieldroom.mail.settings import get_mail_settings
from fieldroom.mail.tasks import MAX_ATTEMPTS, deliver_due_mail
from tests.support.factories import select_values
from tests.support.members import post_invitation
from tests.support.rooms import create_session

FUTURE_START = "2099-03-01T10:30:00+02:00"
UNKNOWN_ADDRESS = "nobody@example.com"


class Inbox:
    def __init__(self):
        self.messages = []
        self.recipients = []
        self.is_available = True

    async def check_recipient(self, _server, _session, envelope, address, _options):
        if address == UNKNOWN_ADDRESS:
            return "550 No such mailbox"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def store_message(self, _server, _session, envelope):
        if not self.is_available:
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        self.recipients += envelope.rcpt_tos
        return "250 OK"


@pytest.fixture(autouse=True)
async def inbox(monkeypatch):
    """A real SMTP server on a loopback port."""
    inbox = Inbox()
    handler = SimpleNamespace(handle_RCPT=inbox.check_recipient, handle_DATA=inbox.store_message)
    async with await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", 0
    ) as server:
        monkeypatch.setattr(get_mail_settings(), "smtp_host", "127.0.0.1")
        monkeypatch.setattr(get_mail_settings(), "smtp_port", server.sockets[0].getsockname()[1])
        yield inbox


def read_calendar_entry(message):
    [attachment] = message.iter_attachments()
    return icalendar.Calendar.from_ical(attachment.get_content()).events[0]


async def test_invitation_mail_holds_the_link(admin, inbox, job_queue):
    invitation = (await post_invitation(admin, "ada@example.com")).json()

    await job_queue.run_jobs()

    [message] = inbox.messages
    assert message["To"] == "ada@example.com"
    assert invitation["link"] in message.get_content()


async def test_scheduled_session_is_mailed_to_each_member(
    host, field, foreign_admin, inbox, job_queue
):
    await create_session(host, startsAt=FUTURE_START)

    await job_queue.run_jobs()

    assert {message["To"] for message in inbox.messages} == {
        client.member.user.verified_email for client in (host, field)
    }


async def test_session_mail_has_a_calendar_entry(host, inbox, job_queue):
    await create_session(host, title="Pier; north,\nBcc: eve@example.com", startsAt=FUTURE_START)

    await job_queue.run_jobs()

    entry = read_calendar_entry(inbox.messages[0])
    assert entry["summary"] == "Pier; north,\nBcc: eve@example.com"
    assert entry.start == datetime.fromisoformat(FUTURE_START)


@pytest.mark.parametrize(
    "title",
    ["=?utf-8?q?Pier=0D=0AReply-To:_eve@example.com?=", "é =?x?q?=FF?=", "교량" * 100],
    ids=["encoded_line_break", "unknown_charset", "long"],
)
async def test_subject_holds_the_title_as_text(host, inbox, job_queue, title):
    await create_session(host, title=title, startsAt=FUTURE_START)

    await job_queue.run_jobs()

    assert inbox.messages[0]["Subject"] == f"Session scheduled: {title}"


async def test_session_moved_to_now_replaces_the_calendar_entry(host, inbox, job_queue):
    session = await create_session(host, startsAt=FUTURE_START)
    now = get_utc_now().replace(microsecond=0)

    await host.patch(f"/sessions/{session['id']}", json={"startsAt": now.isoformat()})
    await job_queue.run_jobs()

    assert read_calendar_entry(inbox.messages[-1]).start == now


async def test_cancellation_replaces_the_calendar_entry(host, inbox, job_queue):
    session = await create_session(host, startsAt=FUTURE_START)
    await host.delete(f"/sessions/{session['id']}")

    await job_queue.run_jobs()

    entry = read_calendar_entry(inbox.messages[1])
    assert (entry["uid"], entry["status"]) == (session["id"], "CANCELLED")


async def test_session_that_starts_now_is_not_mailed(host, inbox, job_queue):
    await create_session(host)

    await job_queue.run_jobs()

    assert inbox.messages == []


async def test_deferred_mail_is_sent_once_by_a_later_run(admin, inbox, job_queue, advance_clock):
    inbox.is_available = False
    await post_invitation(admin)
    await job_queue.run_jobs()
    inbox.is_available = True
    advance_clock(timedelta(minutes=3))

    await asyncio.gather(deliver_due_mail.run(), deliver_due_mail.run())

    assert len(inbox.messages) == 1


@pytest.mark.parametrize("address", [UNKNOWN_ADDRESS, "=?utf-8?q?a=0ab?=@example.com"])
async def test_undeliverable_mail_does_not_delay_the_next(admin, inbox, address):
    (await post_invitation(admin, address)).raise_for_status()
    await post_invitation(admin, "ada@example.com")

    await deliver_due_mail.run()

    assert inbox.recipients == ["ada@example.com"]


@pytest.mark.parametrize(
    ("run_count", "expected"), [(MAX_ATTEMPTS - 1, [UNKNOWN_ADDRESS]), (MAX_ATTEMPTS, [])]
)
async def test_mail_is_dropped_after_its_last_attempt(admin, advance_clock, run_count, expected):
    await post_invitation(admin, UNKNOWN_ADDRESS)

    for _ in range(run_count):
        await deliver_due_mail.run()
        advance_clock(timedelta(days=1))

    assert await select_values(OutgoingMail.recipient) == expected

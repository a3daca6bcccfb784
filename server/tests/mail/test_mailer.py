import asyncio
from email import message_from_bytes, policy
from types import SimpleNamespace

import pytest
from aiosmtpd.smtp import SMTP
from pydantic import AnyUrl

from homerounds.mail.mailer import MailDeliveryError, SmtpMailer


@pytest.fixture
async def smtp_server():
    """An SMTP server on loopback that offers no TLS."""
    messages = []

    async def store_message(_server, _session, envelope):
        messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    handler = SimpleNamespace(handle_DATA=store_message)
    loop = asyncio.get_running_loop()
    async with await loop.create_server(
        lambda: SMTP(handler, hostname="test"), "127.0.0.1", 0
    ) as server:
        yield SimpleNamespace(port=server.sockets[0].getsockname()[1], messages=messages)


async def send_email(settings, smtp_url, subject):
    mailer = SmtpMailer(settings.model_copy(update={"smtp_url": AnyUrl(smtp_url)}))
    await mailer.send_email(recipient="sam@lakeside.example", subject=subject, body="Hello")


async def test_line_break_in_a_subject_stays_in_the_subject(settings, smtp_server):
    await send_email(settings, f"smtp://127.0.0.1:{smtp_server.port}", "Join Lakeside\r\nHealth")

    assert [message["Subject"] for message in smtp_server.messages] == ["Join Lakeside Health"]


async def test_starttls_url_refuses_a_server_without_tls(settings, smtp_server):
    with pytest.raises(MailDeliveryError):
        await send_email(settings, f"smtp+starttls://127.0.0.1:{smtp_server.port}", "Hi")

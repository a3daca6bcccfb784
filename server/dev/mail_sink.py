"""A local SMTP server that hands each message to a callback and delivers nothing."""

import asyncio
import email
import email.policy
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass

from aiosmtpd.smtp import SMTP, Envelope, Session


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str


@dataclass(frozen=True)
class MailHandler:
    on_mail: Callable[[Mail], None]

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd's hook name)
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        text = message.get_content().replace("\r\n", "\n")
        for recipient in envelope.rcpt_tos:
            self.on_mail(Mail(recipient=recipient, subject=str(message["Subject"]), text=text))
        return "250 OK"


@asynccontextmanager
async def run_mail_sink(on_mail: Callable[[Mail], None]) -> AsyncIterator[str]:
    """Listen on a free port, and yield its SMTP_URL."""
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(MailHandler(on_mail), hostname="localhost"), host="127.0.0.1", port=0
    )
    async with server:
        yield f"smtp://127.0.0.1:{server.sockets[0].getsockname()[1]}"

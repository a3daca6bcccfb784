from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol
from urllib.parse import unquote

import aiosmtplib

from homerounds.settings import Settings

SMTP_TIMEOUT_SECONDS = 10


class MailDeliveryError(Exception):
    """The message was not accepted, and may be sent again later."""


class Mailer(Protocol):
    async def send_email(self, *, recipient: str, subject: str, body: str) -> None:
        """Deliver one plain-text message, or raise MailDeliveryError."""


class SmtpMailer:
    """Sends through SMTP_URL. Only an smtp:// URL without credentials may go without TLS."""

    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    async def send_email(self, *, recipient: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = self.settings.email_from
        message["To"] = recipient
        # A header cannot hold a line break, and EmailMessage would decode one from "=?…?=".
        message["Subject"] = " ".join(subject.split()).replace("=?", "= ?")
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self.settings.public_url.host)
        message.set_content(body)
        url = self.settings.smtp_url
        has_credentials = bool(url.username or url.password)
        requires_starttls = url.scheme == "smtp+starttls" or (
            url.scheme == "smtp" and has_credentials
        )
        try:
            await aiosmtplib.send(
                message,
                hostname=url.host,
                port=url.port,
                username=url.username and unquote(url.username),
                password=url.password and unquote(url.password),
                use_tls=url.scheme == "smtps",
                # None upgrades to verified TLS whenever the server offers it.
                start_tls=True if requires_starttls else None,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(type(error).__name__) from error

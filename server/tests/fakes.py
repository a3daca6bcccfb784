from types import SimpleNamespace

from homerounds.mail.mailer import MailDeliveryError


class FakeMailer:
    def __init__(self):
        self.sent_emails = []
        self.is_available = True

    async def send_email(self, *, recipient, subject, body):
        if not self.is_available:
            raise MailDeliveryError("is_available is False")
        self.sent_emails.append(SimpleNamespace(recipient=recipient, subject=subject, body=body))

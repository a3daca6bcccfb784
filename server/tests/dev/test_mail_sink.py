from dev.mail_sink import Mail, run_mail_sink
from dev.serving import build_settings
from homerounds.mail.mailer import SmtpMailer


async def test_sink_decodes_mail_sent_by_smtp(database_url):
    mailbox = []
    body = f"Hola Tomás,\nhttps://homerounds.example/invite/{'a' * 80}\n"
    async with run_mail_sink(mailbox.append) as smtp_url:
        settings = build_settings(
            database_url=database_url, smtp_url=smtp_url, public_url="https://homerounds.example"
        )

        await SmtpMailer(settings).send_email(
            recipient="tomas@lakeside.example", subject="Invitación", body=body
        )

    assert mailbox == [Mail(recipient="tomas@lakeside.example", subject="Invitación", text=body)]

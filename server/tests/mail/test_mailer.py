import pytest
from pydantic import AnyUrl

from homerounds.mail.mailer import MailDeliveryError, SmtpMailer

TLS_CASES = [("smtp", "starttls"), ("smtp+starttls", "starttls"), ("smtps", "implicit")]


async def send_email(settings, smtp_url, subject="Hello"):
    mailer = SmtpMailer(settings.model_copy(update={"smtp_url": AnyUrl(smtp_url)}))
    await mailer.send_email(recipient="sam@lakeside.example", subject=subject, body="Hello")


async def test_line_break_in_a_subject_stays_in_the_subject(settings, start_smtp_server):
    server = await start_smtp_server()

    await send_email(settings, f"smtp://127.0.0.1:{server.port}", "Join Lakeside\r\nHealth")

    assert [message["Subject"] for message in server.messages] == ["Join Lakeside Health"]


async def test_encoded_word_in_a_subject_is_not_decoded(settings, start_smtp_server):
    server = await start_smtp_server()

    await send_email(settings, f"smtp://127.0.0.1:{server.port}", "=?utf-8?q?A=0D=0ACc:_B?=")

    headers = [(message["Subject"], message["Cc"]) for message in server.messages]
    assert headers == [("= ?utf-8?q?A=0D=0ACc:_B?=", None)]


@pytest.mark.parametrize("url_prefix", ["smtp+starttls://", "smtps://", "smtp://user:secret@"])
async def test_server_without_tls_receives_nothing(settings, start_smtp_server, url_prefix):
    server = await start_smtp_server()

    with pytest.raises(MailDeliveryError):
        await send_email(settings, f"{url_prefix}127.0.0.1:{server.port}")

    assert (server.passwords, server.messages) == ([], [])


@pytest.mark.parametrize(("scheme", "tls"), TLS_CASES)
async def test_untrusted_certificate_receives_nothing(settings, start_smtp_server, scheme, tls):
    server = await start_smtp_server(tls)

    with pytest.raises(MailDeliveryError):
        await send_email(settings, f"{scheme}://user:secret@127.0.0.1:{server.port}")

    assert (server.passwords, server.messages) == ([], [])


@pytest.mark.parametrize(("scheme", "tls"), TLS_CASES)
async def test_trusted_certificate_receives_the_login_and_message(
    monkeypatch, settings, certificate_path, start_smtp_server, scheme, tls
):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    server = await start_smtp_server(tls)

    await send_email(settings, f"{scheme}://user:p%40ss@127.0.0.1:{server.port}")

    assert (server.passwords, len(server.messages)) == (["p@ss"], 1)


async def test_trusted_certificate_of_another_host_is_refused(
    monkeypatch, settings, certificate_path, start_smtp_server
):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    server = await start_smtp_server("implicit")

    with pytest.raises(MailDeliveryError) as raised:
        await send_email(settings, f"smtps://localhost:{server.port}")

    assert "Hostname mismatch" in str(raised.value.__cause__)

import asyncio
import ssl
from contextlib import AsyncExitStack
from datetime import UTC, datetime, timedelta
from email import message_from_bytes, policy
from ipaddress import ip_address
from types import SimpleNamespace

import pytest
from aiosmtpd.smtp import SMTP, AuthResult
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec


@pytest.fixture
def certificate_path(tmp_path):
    """A PEM file with a key and its self-signed certificate for 127.0.0.1."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test SMTP server")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(
            issuer_name=name,
            subject_name=name,
            public_key=key.public_key(),
            serial_number=x509.random_serial_number(),
            not_valid_before=now - timedelta(days=1),
            not_valid_after=now + timedelta(days=1),
        )
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), critical=False
        )
        .sign(key, hashes.SHA256())
    )
    encoding = serialization.Encoding.PEM
    path = tmp_path / "server.pem"
    path.write_bytes(
        key.private_bytes(encoding, serialization.PrivateFormat.PKCS8, serialization.NoEncryption())
        + certificate.public_bytes(encoding)
    )
    return path


@pytest.fixture
async def start_smtp_server(certificate_path):
    """Return a function that starts a loopback server with `tls` None, "starttls" or "implicit".

    The server takes credentials with or without TLS, so only the client can protect them.
    """
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    tls_context.load_cert_chain(certificate_path)
    messages, passwords = [], []

    async def store_message(_server, _session, envelope):
        messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def store_password(_server, _session, _envelope, _mechanism, credentials):
        passwords.append(credentials.password.decode())
        return AuthResult(success=True)

    async def start_server(tls=None):
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(
                SimpleNamespace(handle_DATA=store_message),
                hostname="test",
                tls_context=tls_context if tls == "starttls" else None,
                authenticator=store_password,
                auth_require_tls=False,
            ),
            "127.0.0.1",
            0,
            ssl=tls_context if tls == "implicit" else None,
        )
        await stack.enter_async_context(server)
        port = server.sockets[0].getsockname()[1]
        return SimpleNamespace(port=port, messages=messages, passwords=passwords)

    async with AsyncExitStack() as stack:
        yield start_server

import socket
import ssl

import pytest
from aiosmtpd.smtp import AuthResult

from pebblestep.auth.mailer import MailDeliveryError, SmtpMailer
from pebblestep.settings import SmtpSettings
from tests.helpers import EMAIL
from tests.processes import run_command
from tests.smtp_server import run_smtp_server

CODE = "481502"
SENDER = "hello@example.com"


async def send_code(port, security="none", **credentials):
    settings = SmtpSettings(host="127.0.0.1", port=port, sender=SENDER, security=security, **credentials)
    await SmtpMailer(settings).send_sign_in_code(EMAIL, CODE)


def check_credentials(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(
        success=(credentials.login, credentials.password) == (b"mailer", b"hunter2"), handled=False
    )


@pytest.fixture
def certificate_path(tmp_path):
    return tmp_path / "certificate.pem"


@pytest.fixture
async def starttls_server(certificate_path):
    """Has a self-signed certificate, and requires STARTTLS and a login."""
    key_path = certificate_path.with_name("key.pem")
    options = "-x509 -nodes -newkey ed25519 -subj /CN=test -addext subjectAltName=IP:127.0.0.1"
    await run_command("openssl", "req", *options.split(), "-keyout", key_path, "-out", certificate_path)
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    tls_context.load_cert_chain(certificate_path, key_path)
    async with run_smtp_server(
        tls_context=tls_context, require_starttls=True, auth_required=True, authenticator=check_credentials
    ) as smtp_server:
        yield smtp_server


async def test_code_is_delivered_to_the_address(smtp_server):
    await send_code(smtp_server.port)

    assert [envelope.rcpt_tos for envelope in smtp_server.envelopes] == [[EMAIL]]
    assert smtp_server.get_last_message()["From"] == f"Pebblestep <{SENDER}>"
    assert smtp_server.get_last_code() == CODE


async def test_code_is_delivered_over_starttls_with_a_login(starttls_server, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    await send_code(starttls_server.port, "starttls", username="mailer", password="hunter2")

    assert starttls_server.get_last_code() == CODE


async def test_untrusted_certificate_fails_the_delivery(starttls_server):
    with pytest.raises(MailDeliveryError, match="CERTIFICATE_VERIFY_FAILED"):
        await send_code(starttls_server.port, "starttls", username="mailer", password="hunter2")


async def test_starttls_does_not_fall_back_to_plain_text(smtp_server):
    with pytest.raises(MailDeliveryError):
        await send_code(smtp_server.port, "starttls")

    assert smtp_server.envelopes == []


async def test_refused_message_raises_an_error_without_the_address(smtp_server):
    smtp_server.data_reply = f"550 No mailbox for {EMAIL}"

    with pytest.raises(MailDeliveryError) as error_info:
        await send_code(smtp_server.port)

    assert EMAIL not in str(error_info.value)


async def test_unresponsive_server_times_out(monkeypatch):
    monkeypatch.setattr("pebblestep.auth.mailer.SMTP_TIMEOUT_SECONDS", 0.05)

    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        pytest.raises(MailDeliveryError, match="Timeout"),
    ):
        await send_code(listener.getsockname()[1])

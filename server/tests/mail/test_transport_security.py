import asyncio
import ssl

import pytest
import trustme
from aiosmtpd.smtp import SMTP, AuthResult
from pydantic import SecretStr

from riskdeck.mail.messages import EmailContent
from riskdeck.mail.smtp import deliver_email

for_each_tls_mode = pytest.mark.parametrize("smtp_security", ["starttls", "tls"])


@pytest.fixture
def trusted_authority(monkeypatch):
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        yield authority


@pytest.fixture
def deliver_over_tls(settings, smtp_sink):
    """Deliver a message to a relay that presents `certificate`, and return the status."""

    async def deliver(certificate, smtp_security, **setting_overrides):
        tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        certificate.configure_cert(tls_context)
        relay = await asyncio.get_running_loop().create_server(
            lambda: SMTP(
                smtp_sink, hostname="localhost", tls_context=tls_context, authenticator=check_login
            ),
            host="127.0.0.1",
            port=0,
            ssl=tls_context if smtp_security == "tls" else None,
        )
        _host, port = relay.sockets[0].getsockname()
        async with relay:
            return await deliver_with_settings(
                settings, smtp_port=port, smtp_security=smtp_security, **setting_overrides
            )

    return deliver


def check_login(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"riskdeck", b"correct"), handled=False)


async def deliver_with_settings(settings, **overrides):
    content = EmailContent("Subject", "Text", "<p>HTML</p>")
    return await deliver_email(settings.model_copy(update=overrides), "ada@example.com", content)


@for_each_tls_mode
async def test_trusted_certificate_is_accepted(deliver_over_tls, trusted_authority, smtp_security):
    certificate = trusted_authority.issue_cert("127.0.0.1")

    assert await deliver_over_tls(certificate, smtp_security) == "sent"


@for_each_tls_mode
async def test_untrusted_certificate_is_refused(deliver_over_tls, smtp_security):
    certificate = trustme.CA().issue_cert("127.0.0.1")

    assert await deliver_over_tls(certificate, smtp_security) == "failed"


@for_each_tls_mode
async def test_certificate_of_another_host_is_refused(
    deliver_over_tls, trusted_authority, smtp_security
):
    certificate = trusted_authority.issue_cert("other.example.com")

    assert await deliver_over_tls(certificate, smtp_security) == "failed"


async def test_starttls_never_falls_back_to_plain_text(settings, smtp_sink):
    assert await deliver_with_settings(settings, smtp_security="starttls") == "failed"
    assert smtp_sink.messages == []


@pytest.mark.parametrize(
    ("password", "expected_status"), [("correct", "sent"), ("wrong", "failed")]
)
async def test_credentials_are_sent_to_relay(
    deliver_over_tls, trusted_authority, password, expected_status
):
    certificate = trusted_authority.issue_cert("127.0.0.1")

    status = await deliver_over_tls(
        certificate, "starttls", smtp_username="riskdeck", smtp_password=SecretStr(password)
    )

    assert status == expected_status

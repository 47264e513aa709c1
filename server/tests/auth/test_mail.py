import ssl
from datetime import timedelta
from ipaddress import ip_address

import pytest
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from shamash.core.clock import get_current_time
from tests.support.smtp import run_smtp_server


@pytest.fixture
def certificate_path(tmp_path):
    """A self-signed certificate for the loopback address, followed by its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=test")
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), serial_number=1)
        .not_valid_before(get_current_time() - timedelta(days=1))
        .not_valid_after(get_current_time() + timedelta(days=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), False
        )
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    path = tmp_path / "certificate.pem"
    path.write_bytes(
        certificate.public_bytes(pem)
        + key.private_bytes(pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption())
    )
    return path


@pytest.fixture
async def tls_mailbox(mailbox, certificate_path, override_settings):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path)
    async with run_smtp_server(context) as (port, messages):
        override_settings(SMTP_PORT=port, SMTP_SECURITY="tls")
        yield messages


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("en", "Your Shamash code is"), ("fr", "Votre code Shamash est"), ("he", "הקוד שלך הוא")],
)
async def test_the_mail_is_in_the_users_language(
    language, expected_text, start_verification, mailbox
):
    await start_verification(language=language)

    assert mailbox[0]["To"] == "dina@example.com"
    assert expected_text in mailbox[0].get_content()


async def test_an_unreachable_smtp_server_gets_503(
    start_verification, override_settings, closed_port
):
    override_settings(SMTP_PORT=closed_port)

    response = await start_verification()

    assert (response.status_code, response.json()["code"]) == (503, "email_not_sent")


async def test_a_server_without_starttls_gets_no_mail(
    start_verification, mailbox, override_settings
):
    override_settings(SMTP_SECURITY="starttls")

    assert ((await start_verification()).status_code, mailbox) == (503, [])


async def test_an_untrusted_certificate_gets_no_mail(start_verification, tls_mailbox):
    assert ((await start_verification()).status_code, tls_mailbox) == (503, [])


async def test_a_trusted_certificate_gets_the_mail(
    start_verification, tls_mailbox, certificate_path, monkeypatch
):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    assert ((await start_verification()).status_code, len(tls_mailbox)) == (204, 1)

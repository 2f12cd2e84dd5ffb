import ssl
from datetime import UTC, datetime
from ipaddress import ip_address

import pytest
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from dev.processes import LOOPBACK_HOST
from tests.delivery.rows import load_recipients

USERNAME = "kkachi"
PASSWORD = "invented password"
LOOPBACK_NAME = x509.IPAddress(ip_address(LOOPBACK_HOST))

# aiosmtpd sets its own deprecated attribute after each successful AUTH.
pytestmark = pytest.mark.filterwarnings("ignore:Session.login_data is deprecated")


def create_server_context(certificate_path, subject_name=LOOPBACK_NAME):
    """Write a self-signed certificate and its key to `certificate_path`."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test gateway")
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), x509.random_serial_number())
        .not_valid_before(datetime(2000, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2100, 1, 1, tzinfo=UTC))
        .add_extension(x509.SubjectAlternativeName([subject_name]), critical=False)
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    key_data = key.private_bytes(pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption())
    certificate_path.write_bytes(certificate.public_bytes(pem) + key_data)
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path)
    return context


def check_credentials(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials == (USERNAME.encode(), PASSWORD.encode()), handled=False)


@pytest.fixture
def certificate_path(tmp_path):
    return tmp_path / "gateway.pem"


@pytest.fixture
def start_starttls_gateway(gateway, certificate_path, set_gateway_settings):
    def start_starttls_gateway(subject_name=LOOPBACK_NAME):
        gateway.stop()
        gateway.start(
            tls_context=create_server_context(certificate_path, subject_name),
            require_starttls=True,
            authenticator=check_credentials,
            auth_required=True,
        )
        set_gateway_settings(
            security="starttls", ca_file=certificate_path, username=USERNAME, password=PASSWORD
        )

    return start_starttls_gateway


def test_text_is_sent_over_starttls_with_authentication(
    factory, gateway, start_starttls_gateway, run_delivery
):
    start_starttls_gateway()
    factory.create_batch()

    run_delivery()

    assert len(gateway.texts) == 1


@pytest.mark.parametrize(("is_trusted", "expected_count"), [(True, 1), (False, 0)])
def test_implicit_tls_sends_only_to_a_trusted_gateway(
    factory, gateway, certificate_path, set_gateway_settings, run_delivery, is_trusted, expected_count
):
    gateway.stop()
    gateway.start(ssl_context=create_server_context(certificate_path))
    set_gateway_settings(security="tls", ca_file=certificate_path if is_trusted else "")
    factory.create_batch()

    run_delivery()

    assert len(gateway.texts) == expected_count


@pytest.mark.parametrize(
    ("subject_name", "values", "expected_detail"),
    [
        pytest.param(LOOPBACK_NAME, {"ca_file": ""}, "CERTIFICATE_VERIFY_FAILED", id="untrusted certificate"),
        pytest.param(x509.DNSName("other.test"), {}, "mismatch", id="certificate of another host"),
        pytest.param(LOOPBACK_NAME, {"password": "wrong"}, "535", id="wrong password"),
    ],
)
def test_failed_handshake_sends_nothing_and_is_retried(
    session,
    factory,
    gateway,
    start_starttls_gateway,
    set_gateway_settings,
    run_delivery,
    subject_name,
    values,
    expected_detail,
):
    start_starttls_gateway(subject_name)
    set_gateway_settings(**values)
    batch = factory.create_batch()

    run_delivery()

    (recipient,) = load_recipients(session, batch)
    assert gateway.texts == []
    assert recipient.next_attempt_at is not None
    assert expected_detail in recipient.gateway_detail


def test_gateway_that_does_not_offer_starttls_gets_nothing(
    factory, gateway, set_gateway_settings, run_delivery
):
    set_gateway_settings(security="starttls")
    factory.create_batch()

    run_delivery()

    assert gateway.texts == []

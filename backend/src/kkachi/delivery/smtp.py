"""The `MessageProvider` for an e-mail-to-SMS gateway."""

import smtplib
import ssl
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from functools import cache
from pathlib import Path

from kkachi.delivery.failures import classify_rejection
from kkachi.delivery.mail import encode_mail, generate_message_id, get_recipient_address
from kkachi.delivery.provider import (
    GatewayError,
    GatewayUnavailableError,
    MessageProvider,
    OutcomeUnknownError,
    OutgoingText,
    TextRejectedError,
)
from kkachi.delivery.settings import GatewaySettings, TransportSecurity

SUCCESS_CODES = range(200, 300)
TRANSIENT_FAILURE_CODES = range(400, 500)
PERMANENT_FAILURE_CODES = range(500, 600)


class SmtpProvider:
    """Issues MAIL, RCPT and DATA separately: `send_message` raises one error before and after acceptance.

    Every smtplib exception is an `OSError`, as are timeouts and TLS errors.
    """

    def __init__(self, client: smtplib.SMTP, settings: GatewaySettings) -> None:
        self.client = client
        self.settings = settings
        self.prepared_mail = b""

    @property
    def is_connected(self) -> bool:
        return self.client.sock is not None

    def prepare_text(self, text: OutgoingText) -> None:
        self.prepared_mail = encode_mail(text, self.settings)
        mail_options, recipient_options = [], []
        if self.settings.sends_reports and self.client.has_extn("dsn"):
            mail_options, recipient_options = ["RET=HDRS"], ["NOTIFY=SUCCESS,FAILURE"]
        try:
            code, reply = self.client.mail(self.settings.report_address, mail_options)
            if code not in SUCCESS_CODES:
                # MAIL names no recipient, so even a permanent refusal is not about this text.
                self.client.close()
                raise GatewayUnavailableError(f"MAIL: {code} {decode_reply(reply)}")
            code, reply = self.client.rcpt(get_recipient_address(text, self.settings), recipient_options)
        except OSError as error:
            self.client.close()
            raise GatewayUnavailableError(f"MAIL or RCPT: {error!r}") from error
        if code not in SUCCESS_CODES:
            self.reset_transaction()
            raise build_refusal_error("RCPT", code, reply)

    def submit_text(self) -> None:
        try:
            code, reply = self.client.data(self.prepared_mail)
        except smtplib.SMTPDataError as error:
            self.reset_transaction()
            raise build_refusal_error("DATA", error.smtp_code, error.smtp_error) from error
        except OSError as error:
            self.client.close()
            raise OutcomeUnknownError(f"DATA: {error!r}") from error
        if code in TRANSIENT_FAILURE_CODES or code in PERMANENT_FAILURE_CODES:
            self.reset_transaction()
            raise build_refusal_error("DATA", code, reply)
        if code not in SUCCESS_CODES:
            self.client.close()
            raise OutcomeUnknownError(f"DATA: unexpected reply {code} {decode_reply(reply)}")

    def reset_transaction(self) -> None:
        try:
            self.client.rset()
        except OSError:
            self.client.close()


@contextmanager
def open_provider(settings: GatewaySettings) -> Iterator[MessageProvider]:
    """Connect and authenticate, or raise `GatewayUnavailableError`."""
    try:
        client = connect_client(settings)
    except OSError as error:
        raise GatewayUnavailableError(f"Connecting to {settings.host}:{settings.port}: {error!r}") from error
    try:
        yield SmtpProvider(client, settings)
    finally:
        # Every text already has its outcome, which an error at QUIT does not change.
        with suppress(OSError):
            client.quit()
        client.close()


def send_test_text(settings: GatewaySettings, *, sender_number: str, phone: str, body: str) -> str:
    """Send one text that is not stored, and return its Message-ID. Raises a `GatewayError` on failure."""
    text = OutgoingText(generate_message_id(settings), sender_number, phone, body)
    with open_provider(settings) as provider:
        provider.prepare_text(text)
        provider.submit_text()
    return text.message_id


def connect_client(settings: GatewaySettings) -> smtplib.SMTP:
    # Without `local_hostname`, smtplib resolves this host's name through DNS for each connection.
    address = (settings.host, settings.port, settings.report_domain)
    client: smtplib.SMTP
    if settings.security is TransportSecurity.TLS:
        context = load_tls_context(settings.ca_file)
        client = smtplib.SMTP_SSL(*address, timeout=settings.timeout_seconds, context=context)
    else:
        client = smtplib.SMTP(*address, timeout=settings.timeout_seconds)
    try:
        if settings.security is TransportSecurity.STARTTLS:
            client.starttls(context=load_tls_context(settings.ca_file))
        client.ehlo_or_helo_if_needed()
        if settings.username is not None and settings.password is not None:
            client.login(settings.username, settings.password.get_secret_value())
    except OSError:
        client.close()
        raise
    return client


@cache
def load_tls_context(ca_file: Path | None) -> ssl.SSLContext:
    """smtplib's own default context verifies nothing. Loading the certificates is slow, hence the cache."""
    return ssl.create_default_context(cafile=ca_file)


def build_refusal_error(command: str, code: int, reply: bytes | str) -> GatewayError:
    reply_text = decode_reply(reply)
    message = f"{command}: {code} {reply_text}"
    if code in PERMANENT_FAILURE_CODES:
        return TextRejectedError(message, classify_rejection(reply_text))
    return GatewayUnavailableError(message)


def decode_reply(reply: bytes | str) -> str:
    return reply.decode(errors="replace") if isinstance(reply, bytes) else reply

"""What the sender needs from an SMS gateway, whatever its protocol."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from kkachi.batches.models import FailReason


@dataclass(frozen=True)
class OutgoingText:
    message_id: str
    # National form with hyphens.
    sender_number: str
    # E.164.
    phone: str
    body: str
    title: str | None = None
    jpeg_images: Sequence[bytes] = ()


class GatewayError(Exception):
    """The message is the gateway's reply or the socket's error."""


class GatewayUnavailableError(GatewayError):
    """The text was not sent, and a later attempt can succeed."""


class TextRejectedError(GatewayError):
    """The text was not sent, and a later attempt would be rejected too."""

    def __init__(self, message: str, reason: FailReason) -> None:
        super().__init__(message)
        self.reason = reason


class OutcomeUnknownError(GatewayError):
    """The gateway may or may not have accepted the text."""


class MessageProvider(Protocol):
    """One connection to the gateway. Sending has two steps, so that the caller can commit between them."""

    @property
    def is_connected(self) -> bool: ...

    def prepare_text(self, text: OutgoingText) -> None:
        """Do everything that cannot cause a delivery. Never raises `OutcomeUnknownError`."""

    def submit_text(self) -> None:
        """Submit the prepared text. Returns when the gateway has accepted it."""

"""Decodes a mail into the text that a parent would get."""

from dataclasses import dataclass
from datetime import datetime
from email import message_from_bytes
from email.header import decode_header, make_header
from email.message import Message
from typing import cast

from kkachi.clock import get_current_time


@dataclass(frozen=True)
class Failure:
    status: str
    detail: str


FAILURES_BY_PHONE = {
    "+821055500177": Failure("5.1.1", "The number is not in service"),
    "+821055500142": Failure("5.4.7", "The phone is off or out of coverage"),
    "+821055500199": Failure("5.7.1", "The subscriber has blocked the sender"),
}


@dataclass(frozen=True)
class ReceivedText:
    message_id: str
    phone: str
    sender_number: str
    title: str | None
    body: str
    jpeg_images: list[bytes]
    received_at: datetime

    @property
    def failure(self) -> Failure | None:
        return FAILURES_BY_PHONE.get(self.phone)


def decode_text(recipient_address: str, mail_data: bytes) -> ReceivedText:
    mail = message_from_bytes(mail_data)
    return ReceivedText(
        message_id=mail.get("Message-ID", ""),
        phone=recipient_address.partition("@")[0],
        sender_number=mail.get("From", "").partition("@")[0],
        title=str(make_header(decode_header(mail["Subject"]))) if "Subject" in mail else None,
        body=b"".join(decode_parts(mail, "text/plain")).decode(errors="replace"),
        jpeg_images=decode_parts(mail, "image/jpeg"),
        received_at=get_current_time(),
    )


def decode_parts(mail: Message, content_type: str) -> list[bytes]:
    parts = [part for part in mail.walk() if part.get_content_type() == content_type]
    return [cast(bytes, part.get_payload(decode=True)) for part in parts]

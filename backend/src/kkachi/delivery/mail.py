"""Encodes a text as a mail.

This uses the `compat32` classes. `EmailMessage` appends a newline to the body, converts LF to CRLF,
drops spaces from some Korean subjects, and decodes an encoded word in a title into new headers.
"""

from email.header import Header
from email.message import Message
from email.mime.image import MIMEImage
from email.mime.multipart import MIMEMultipart
from email.mime.text import MIMEText
from email.policy import compat32
from email.utils import formatdate
from uuid import uuid4

from kkachi.delivery.addresses import format_address, format_mobile_address
from kkachi.delivery.provider import OutgoingText
from kkachi.delivery.settings import GatewaySettings

# smtplib sends bytes as they are, and SMTP requires CRLF.
WIRE_POLICY = compat32.clone(linesep="\r\n")


def generate_message_id(settings: GatewaySettings) -> str:
    """Return a random Message-ID without its angle brackets."""
    return f"{uuid4().hex}@{settings.report_domain}"


def get_recipient_address(text: OutgoingText, settings: GatewaySettings) -> str:
    mms_template = settings.mms_recipient_template if text.jpeg_images else None
    return format_mobile_address(mms_template or settings.recipient_template, text.phone)


def encode_mail(text: OutgoingText, settings: GatewaySettings) -> bytes:
    mail = build_content(text)
    mail["From"] = format_address(settings.from_template, text.sender_number)
    mail["To"] = get_recipient_address(text, settings)
    mail["Date"] = formatdate(usegmt=True)
    mail["Message-ID"] = f"<{text.message_id}>"
    if text.title:
        mail["Subject"] = Header(" ".join(text.title.splitlines()), "utf-8", header_name="Subject").encode()
    return mail.as_bytes(policy=WIRE_POLICY)


def build_content(text: OutgoingText) -> Message:
    body_part = MIMEText(text.body, "plain", "utf-8")
    if not text.jpeg_images:
        return body_part
    content = MIMEMultipart()
    content.attach(body_part)
    for image_number, jpeg_data in enumerate(text.jpeg_images, start=1):
        image_part = MIMEImage(jpeg_data, "jpeg")
        image_part.add_header("Content-Disposition", "attachment", filename=f"image{image_number}.jpg")
        content.attach(image_part)
    return content

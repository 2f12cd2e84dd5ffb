from email import message_from_bytes

import pytest

from kkachi.delivery.addresses import format_address
from kkachi.delivery.provider import TextRejectedError
from kkachi.delivery.settings import GatewaySettings
from kkachi.delivery.smtp import send_test_text
from kkachi.text import count_bytes
from tests.support.requests import build_batch_request

PHONE = "+821055510001"
LMS_BODY = "가" * 60
HEADER_NAMES = [
    "Content-Transfer-Encoding",
    "Content-Type",
    "Date",
    "From",
    "MIME-Version",
    "Message-ID",
    "To",
]


def test_two_line_body_of_90_bytes_arrives_unchanged(client, gateway, run_delivery):
    body = "가" * 22 + "\n" + "나" * 22 + "."
    client.post("/batches", json=build_batch_request(body=body))

    run_delivery()

    assert count_bytes(body) == 90
    assert [text.body for text in gateway.texts] == [body]


@pytest.mark.parametrize("body", [".\n.\n..", "From here\n", "  indented \n\n", "똠" * 1000])
def test_body_with_mail_syntax_arrives_unchanged(factory, gateway, run_delivery, body):
    factory.create_batch(body=body)

    run_delivery()

    assert [text.body for text in gateway.texts] == [body]


@pytest.mark.parametrize(
    "title", ["가 가 가나 가 가나다 가 가나다 가 가", "가" * 20, "Exam  notice", "=?utf-8?q?a=0D=0AX-A:_b?="]
)
def test_title_arrives_unchanged(client, gateway, run_delivery, title):
    client.post("/batches", json=build_batch_request(body=LMS_BODY, title=title))

    run_delivery()

    assert [text.title for text in gateway.texts] == [title]


@pytest.mark.parametrize("title", ["a\nX-A: b", "a\r\nX-A: b", "a\r\n\r\nb", "=?utf-8?q?a=0D=0AX-A:_b?="])
def test_title_adds_no_header(factory, gateway, run_delivery, title):
    factory.create_batch(body=LMS_BODY, type="LMS", title=title)

    run_delivery()

    assert sorted(message_from_bytes(gateway.envelopes[0].content)) == sorted([*HEADER_NAMES, "Subject"])


def test_mail_without_title_has_no_subject(factory, gateway, run_delivery):
    factory.create_batch()

    run_delivery()

    assert sorted(message_from_bytes(gateway.envelopes[0].content)) == HEADER_NAMES


def test_images_arrive_unchanged_and_in_order(factory, gateway, run_delivery):
    images = [factory.create_image() for _ in range(3)]
    factory.create_batch(type="MMS", image_keys=[image.key for image in images])

    run_delivery()

    assert gateway.texts[0].jpeg_images == [image.jpeg_data for image in images]


def test_mail_is_addressed_from_the_academy_to_the_recipient(factory, gateway, run_delivery):
    factory.create_batch(recipients=[{"phone": PHONE}])

    run_delivery()

    (envelope,) = gateway.envelopes
    assert envelope.mail_from == "reports@kkachi.test"
    assert envelope.rcpt_tos == [f"{PHONE}@sms.gateway.test"]
    assert message_from_bytes(envelope.content)["From"] == "02-555-0100@kkachi.test"


@pytest.mark.parametrize(
    ("mms_template", "expected_address"),
    [("{national}@mms.gateway.test", "01055510001@mms.gateway.test"), ("", f"{PHONE}@sms.gateway.test")],
)
def test_mms_uses_its_own_template_when_one_is_set(
    factory, gateway, run_delivery, set_gateway_settings, mms_template, expected_address
):
    set_gateway_settings(mms_recipient_template=mms_template)
    factory.create_batch(type="MMS", image_keys=[factory.create_image().key], recipients=[{"phone": PHONE}])

    run_delivery()

    assert gateway.envelopes[0].rcpt_tos == [expected_address]


@pytest.mark.parametrize(
    ("field", "number", "expected_local_part"),
    [
        ("e164", "010-2345-6789", "+821023456789"),
        ("digits", "010-2345-6789", "821023456789"),
        ("national", "010-2345-6789", "01023456789"),
        ("hyphenated", "010-2345-6789", "010-2345-6789"),
        ("e164", "02-555-0100", "+8225550100"),
        ("e164", "1588-0100", "+8215880100"),
    ],
)
def test_template_field_formats_the_number(field, number, expected_local_part):
    assert format_address(f"{{{field}}}@gateway.test", number) == f"{expected_local_part}@gateway.test"


@pytest.mark.usefixtures("set_gateway_settings")
def test_test_text_reaches_the_gateway(gateway):
    message_id = send_test_text(GatewaySettings(), sender_number="02-555-0100", phone=PHONE, body="시험")

    assert [(text.message_id, text.phone, text.body) for text in gateway.texts] == [
        (f"<{message_id}>", PHONE, "시험")
    ]


@pytest.mark.usefixtures("set_gateway_settings")
def test_rejected_test_text_raises_the_reply(gateway):
    gateway.set_behaviour("RCPT", "550 5.1.1 No such number")

    with pytest.raises(TextRejectedError, match="No such number"):
        send_test_text(GatewaySettings(), sender_number="02-555-0100", phone=PHONE, body="시험")

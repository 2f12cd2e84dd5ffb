"""The files in `postfix/` are unedited notifications from Postfix 3.7.11, about invented numbers."""

import re
from pathlib import Path

import pytest

from kkachi.clock import get_current_time
from tests.delivery.rows import load_outcomes, load_recipients

FIXTURE_DIRECTORY = Path(__file__).parent / "postfix"
OUR_MESSAGE_ID_PATTERN = re.compile(rb"Message-ID: <([0-9a-f]{32}@kkachi\.test)>")
MAIL_CONTENT_TYPE = "message/rfc822"


def read_notification(name):
    return (FIXTURE_DIRECTORY / f"{name}.eml").read_bytes()


def create_submitted_batch(factory, notification):
    message_id = OUR_MESSAGE_ID_PATTERN.search(notification)[1].decode()
    recipient = {"provider_message_id": message_id, "submitted_at": get_current_time()}
    return factory.create_batch(state="sending", recipients=[recipient])


@pytest.mark.parametrize("line_ending", [b"\n", b"\r\n"], ids=["LF", "CRLF"])
@pytest.mark.parametrize(
    ("name", "expected_outcome"),
    [
        ("delivered", "sent"),
        ("relayed", "sent"),
        ("unknown_user", "invalidNumber"),
        ("expired", "unreachable"),
        ("delayed", "scheduled"),
    ],
)
def test_postfix_notification_sets_the_outcome(
    session, factory, post_report, name, expected_outcome, line_ending
):
    notification = read_notification(name).replace(b"\n", line_ending)
    batch = create_submitted_batch(factory, notification)

    response = post_report(notification, content_type=MAIL_CONTENT_TYPE)

    assert response.status_code == 204
    assert load_outcomes(session, batch) == [expected_outcome]


def test_diagnostic_is_stored_beside_the_reason(session, factory, post_report):
    notification = read_notification("expired")
    batch = create_submitted_batch(factory, notification)

    post_report(notification, content_type=MAIL_CONTENT_TYPE)

    assert load_recipients(session, batch)[0].gateway_detail == "4.4.1 X-Postfix; The phone does not answer"


def test_diagnostic_in_another_encoding_does_not_lose_the_report(session, factory, post_report):
    notification = read_notification("expired").replace(b"does not answer", "전원 꺼짐".encode("cp949"))
    batch = create_submitted_batch(factory, notification)

    post_report(notification, content_type=MAIL_CONTENT_TYPE)

    assert load_outcomes(session, batch) == ["unreachable"]


@pytest.mark.parametrize(
    "corrupt_notification",
    [
        pytest.param(lambda data: b"", id="empty"),
        pytest.param(lambda data: b"Subject: Out of office\n\n" + data, id="ordinary mail"),
        pytest.param(lambda data: data.replace(b"Action:", b"Other:"), id="no action"),
        pytest.param(lambda data: data.replace(b"Message-ID:", b"Other:"), id="no message id"),
        pytest.param(lambda data: data.replace(b"text/rfc822-headers", b"text/plain"), id="no original"),
        pytest.param(lambda data: b"Content-Type: message/rfc822\n\n" * 5000 + data, id="deep nesting"),
        pytest.param(lambda data: data.replace(b"boundary=", b"a*=1; a*0=2; boundary="), id="bad parameter"),
        pytest.param(lambda data: data.replace(b"boundary=", b"boundary*=idna''"), id="bad charset"),
    ],
)
def test_malformed_notification_gets_422_and_changes_nothing(
    session, factory, post_report, corrupt_notification
):
    notification = read_notification("unknown_user")
    batch = create_submitted_batch(factory, notification)

    response = post_report(corrupt_notification(notification), content_type=MAIL_CONTENT_TYPE)

    assert (response.status_code, response.json()["code"]) == (422, "invalidRequest")
    assert load_outcomes(session, batch) == ["scheduled"]

from datetime import datetime, time

import pytest
from sqlalchemy import select

from kkachi.batches.models import MessageBatch
from tests.support.requests import build_batch_request, build_guardian_recipient

PHONE = "+821055520000"


@pytest.fixture(autouse=True)
def freeze_clock(set_time):
    set_time("2027-01-11T10:00:00+09:00")


def preview_batch(client, **fields):
    return client.post("/batches/preview", json=build_batch_request(**fields)).json()


def test_preview_describes_the_normalized_message(client, factory):
    recipient = build_guardian_recipient(factory.create_student("민지"))

    preview = preview_batch(client, body="[학생] 3–5시", recipients=[recipient, recipient])

    assert (preview["body"], preview["type"], preview["byteCount"]) == ("[학생] 3-5시", "SMS", 10)
    assert [row["studentNames"] for row in preview["recipients"]] == [["민지"]]


def test_preview_stores_nothing(client, session):
    assert preview_batch(client)["recipientCount"] == 1
    assert session.scalar(select(MessageBatch)) is None


def test_preview_reports_the_adjusted_time_and_its_reason(client, factory, academy):
    factory.update_row(academy, send_window_start=time(8), weekend_sending=False)

    preview = preview_batch(client, requestedAt="2027-01-16T07:00:00+09:00")

    assert (preview["scheduledAt"], preview["adjustmentReason"]) == ("2027-01-18T08:00:00+09:00", "weekend")


@pytest.mark.parametrize(
    ("scheduled_at", "recipient", "expected_phones"),
    [
        ("2027-01-11T00:10:00+09:00", {"status": "sent"}, [PHONE]),
        ("2027-01-11T23:50:00+09:00", {"status": "scheduled"}, [PHONE]),
        ("2027-01-10T23:50:00+09:00", {"status": "sent"}, []),
        ("2027-01-11T09:00:00+09:00", {"status": "sent", "rendered_body": "다른 내용"}, []),
        ("2027-01-11T09:00:00+09:00", {"status": "cancelled"}, []),
        ("2027-01-11T09:00:00+09:00", {"status": "failed", "fail_reason": "unreachable"}, []),
    ],
)
def test_preview_lists_numbers_that_get_the_same_text_that_day(
    client, factory, scheduled_at, recipient, expected_phones
):
    factory.create_batch(
        scheduled_at=datetime.fromisoformat(scheduled_at), recipients=[{"phone": PHONE, **recipient}]
    )

    assert preview_batch(client)["duplicatePhones"] == expected_phones


@pytest.mark.parametrize(
    ("student_name", "body", "expected_phones"),
    [("민준", "[학생] 등원", [PHONE]), ("민서", "[학생] 등원", []), ("민준", "[학생] 하원", [])],
)
def test_text_that_named_two_siblings_is_a_duplicate_for_either(
    client, factory, student_name, body, expected_phones
):
    students = {name: factory.create_student(name, phones=[PHONE]) for name in ("민지", "민준", "민서")}
    named_ids = [students["민지"].id, students["민준"].id]
    factory.create_batch(
        body="[학생] 등원",
        recipients=[{"phone": PHONE, "student_ids": named_ids, "rendered_body": "민지, 민준 등원"}],
    )

    preview = preview_batch(client, body=body, recipients=[build_guardian_recipient(students[student_name])])

    assert preview["duplicatePhones"] == expected_phones


def test_same_text_from_another_academy_is_not_a_duplicate(client, factory):
    factory.create_batch(
        staff=factory.create_staff(academy=factory.create_academy()), recipients=[{"phone": PHONE}]
    )

    assert preview_batch(client)["duplicatePhones"] == []

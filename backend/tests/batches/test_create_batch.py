from datetime import datetime, time

import pytest
from sqlalchemy import event, select

from kkachi.batches.models import MessageBatch, Recipient
from tests.support.requests import build_batch_request, build_guardian_recipient, build_manual_recipients

SHARED_PHONE = "+821023456789"


@pytest.fixture(autouse=True)
def freeze_clock(set_time):
    set_time("2027-01-11T10:00:00+09:00")


def create_and_list_recipients(client, **fields):
    batch = client.post("/batches", json=build_batch_request(**fields)).json()
    return client.get(f"/batches/{batch['id']}/recipients").json()


def test_each_source_gets_its_own_name_and_rendered_body(client, factory):
    requests = [
        build_guardian_recipient(factory.create_student("Minji", phones=[SHARED_PHONE])),
        {"source": "contact", "phone": "010-5550-0190", "name": "Bus driver"},
        {"source": "manual", "phone": "010 5550 0191"},
    ]

    recipients = create_and_list_recipients(client, body="Hello [Student] parent", recipients=requests)

    assert [(row["source"], row["phone"], row["name"], row["renderedBody"]) for row in recipients] == [
        ("guardian", SHARED_PHONE, "어머니", "Hello Minji parent"),
        ("contact", "+821055500190", "Bus driver", "Hello  parent"),
        ("manual", "+821055500191", None, "Hello  parent"),
    ]


def test_siblings_with_one_number_get_one_text_naming_both(client, factory):
    siblings = [factory.create_student(name, phones=[SHARED_PHONE]) for name in ("민지", "민준")]

    [recipient] = create_and_list_recipients(
        client, body="[학생] 결석", recipients=[build_guardian_recipient(student) for student in siblings]
    )

    assert recipient["renderedBody"] == "민지, 민준 결석"
    assert recipient["studentId"] == str(siblings[0].id)
    assert recipient["studentIds"] == [str(student.id) for student in siblings]


def test_unselected_sibling_is_not_named(client, factory):
    factory.create_student("민지", phones=[SHARED_PHONE])
    selected = factory.create_student("민준", phones=[SHARED_PHONE])

    [recipient] = create_and_list_recipients(
        client, body="[학생] 결석", recipients=[build_guardian_recipient(selected)]
    )

    assert recipient["renderedBody"] == "민준 결석"


def test_contact_with_bidirectional_marks_merges_with_the_same_guardian(client, factory):
    contact = {"source": "contact", "phone": "\u202d+82 10-2345-6789\u202c", "name": "Mrs Kim"}
    guardian = build_guardian_recipient(factory.create_student(phones=[SHARED_PHONE]))

    recipients = create_and_list_recipients(client, recipients=[contact, guardian])

    assert [(row["source"], row["name"]) for row in recipients] == [("guardian", "어머니")]


def test_recipient_limit_applies_after_merging(client):
    recipients = build_manual_recipients(1000) + build_manual_recipients(1)

    response = client.post("/batches", json=build_batch_request(recipients=recipients))

    assert (response.status_code, response.json()["recipientCount"]) == (201, 1000)


def test_query_count_does_not_depend_on_the_recipient_count(client, factory):
    statements = []
    engine = client.app_state["resources"].engine
    event.listen(engine, "before_cursor_execute", lambda *arguments: statements.append(arguments[2]))
    guardian = build_guardian_recipient(factory.create_student())

    def count_statements(recipient_count):
        statements.clear()
        recipients = [guardian, *build_manual_recipients(recipient_count - 1)]
        client.post("/batches", json=build_batch_request(recipients=recipients)).raise_for_status()
        return len(statements)

    assert count_statements(1000) == count_statements(10)


def test_send_now_starts_in_the_request(client, session):
    batch = client.post("/batches", json=build_batch_request()).json()

    assert (batch["state"], batch["requestedAt"]) == ("sending", None)
    assert session.scalar(select(Recipient.next_attempt_at)) == datetime.fromisoformat(batch["scheduledAt"])


def test_send_now_enqueues_a_sender_without_the_dispatcher(client, resources):
    client.post("/batches", json=build_batch_request())

    assert resources.redis.llen(f"{resources.settings.redis_key_prefix}celery") == 1


def test_saturday_send_is_stored_for_monday_with_its_original_time(client, factory, academy):
    factory.update_row(academy, send_window_start=time(8), send_window_end=time(21), weekend_sending=False)

    batch = client.post("/batches", json=build_batch_request(requestedAt="2027-01-16T07:00:00+09:00")).json()

    assert batch["state"] == "scheduled"
    assert datetime.fromisoformat(batch["requestedAt"]) == datetime.fromisoformat("2027-01-16T07:00:00+09:00")
    assert datetime.fromisoformat(batch["scheduledAt"]) == datetime.fromisoformat("2027-01-18T08:00:00+09:00")


def test_recipient_of_a_scheduled_batch_is_not_due(client, session):
    client.post("/batches", json=build_batch_request(requestedAt="2027-01-12T10:00:00+09:00"))

    assert session.scalars(select(Recipient.next_attempt_at)).one() is None


@pytest.mark.parametrize("requested_at", ["2027-01-12T01:00:00Z", "2027-01-13T00:59:00+23:59"])
def test_requested_time_in_another_zone_is_the_same_instant(client, requested_at):
    batch = client.post("/batches", json=build_batch_request(requestedAt=requested_at)).json()

    assert datetime.fromisoformat(batch["scheduledAt"]) == datetime.fromisoformat("2027-01-12T10:00:00+09:00")


def test_send_now_outside_the_window_waits(client, factory, academy):
    factory.update_row(academy, send_window_start=time(13))

    assert client.post("/batches", json=build_batch_request()).json()["state"] == "scheduled"


def test_batch_with_an_image_is_an_mms(client, factory):
    image = factory.create_image()

    batch = client.post("/batches", json=build_batch_request(title="안내", imageKeys=[image.key])).json()

    assert (batch["type"], batch["title"], batch["imageKeys"]) == ("MMS", "안내", [image.key])


@pytest.mark.parametrize("path", ["/batches", "/batches/preview"])
@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"recipients": []}, "noRecipients"),
        ({"recipients": build_manual_recipients(1001)}, "tooManyRecipients"),
        ({"recipients": [{"source": "manual", "phone": "02-555-0100"}]}, "invalidPhone"),
        ({"body": ""}, "blankBody"),
        ({"body": "가" * 1001}, "bodyTooLong"),
        ({"body": "휴원😊"}, "unsupportedCharacters"),
        ({"imageKeys": ["a", "b", "c", "d"]}, "tooManyImages"),
        ({"requestedAt": "2027-01-11T10:04:00+09:00"}, "leadTimeBelowMinimum"),
        ({"requestedAt": "9999-12-31T23:59:59-12:00"}, "leadTimeAboveMaximum"),
        ({"requestedAt": "2027-01-12T10:00:00"}, "invalidRequest"),
        ({"scheduledAt": "2027-01-12T10:00:00+09:00"}, "invalidRequest"),
    ],
)
def test_invalid_request_gets_its_code_and_stores_nothing(client, session, path, fields, expected_code):
    response = client.post(path, json=build_batch_request(**fields))

    assert (response.status_code, response.json()["code"]) == (422, expected_code)
    assert session.scalar(select(MessageBatch)) is None


def test_guardian_of_another_academy_is_not_found(client, factory):
    recipient = build_guardian_recipient(factory.create_student(academy=factory.create_academy()))

    response = client.post("/batches", json=build_batch_request(recipients=[recipient]))

    assert (response.status_code, response.json()["details"]) == (
        404,
        {"guardianIds": [recipient["guardianId"]]},
    )


def test_guardian_of_an_inactive_student_is_not_found(client, factory):
    recipient = build_guardian_recipient(factory.create_student(active=False))

    response = client.post("/batches", json=build_batch_request(recipients=[recipient]))

    assert response.json()["code"] == "guardianNotFound"


def test_image_of_another_academy_is_not_found(client, factory):
    image = factory.create_image(academy=factory.create_academy())

    response = client.post("/batches", json=build_batch_request(imageKeys=[image.key]))

    assert (response.status_code, response.json()["details"]) == (404, {"imageKeys": [image.key]})


def test_image_is_refused_without_an_mms_subscription(client, factory, academy):
    image = factory.create_image()
    factory.update_row(academy, mms_enabled=False)

    response = client.post("/batches", json=build_batch_request(imageKeys=[image.key]))

    assert response.json()["code"] == "mmsNotSubscribed"

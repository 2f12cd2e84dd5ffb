from concurrent.futures import ThreadPoolExecutor
from datetime import date, datetime

import pytest
from sqlalchemy import select

from kkachi.attendance.models import AttendanceChange, AttendanceRecord, AttendanceStatus
from tests.support.rule_cases import RULE_CASES

TODAY = "2027-01-11"
ALL_MOVES = [(old, new) for old in AttendanceStatus for new in AttendanceStatus if old != new]


@pytest.fixture(autouse=True)
def freeze_clock(set_time):
    set_time("2027-01-11T15:30:00+09:00")


@pytest.fixture
def student(factory):
    return factory.create_student()


def put_status(client, student, status, headers=None, **fields):
    return client.put(
        f"/attendance/{student.id}", json={"status": status, "date": TODAY, **fields}, headers=headers
    )


def test_update_returns_the_record_with_who_changed_it_and_when(client, student, staff):
    record = put_status(client, student, "arrived").json()

    assert datetime.fromisoformat(record.pop("changedAt")) == datetime.fromisoformat(
        "2027-01-11T15:30:00+09:00"
    )
    assert record == {
        "studentId": str(student.id),
        "date": TODAY,
        "status": "arrived",
        "changedBy": str(staff.id),
        "changedByName": "윤세라",
        "version": 1,
    }


@pytest.mark.parametrize(("stored_status", "status"), ALL_MOVES)
def test_update_accepts_exactly_the_shared_transitions(
    client, factory, student, staff, stored_status, status
):
    factory.save_row(
        AttendanceRecord(
            student_id=student.id,
            date=date.fromisoformat(TODAY),
            status=stored_status,
            changed_by=staff.id,
            changed_at=datetime.fromisoformat("2027-01-11T15:00:00+09:00"),
            version=1,
        )
    )

    response = put_status(client, student, status)

    assert response.status_code == (200 if status in RULE_CASES["statusTransitions"][stored_status] else 422)


def test_invalid_first_move_stores_nothing(client, session, student):
    response = put_status(client, student, "left")

    assert response.json()["code"] == "invalidStatusTransition"
    assert session.scalar(select(AttendanceRecord)) is None


def test_repeating_the_stored_status_keeps_the_first_change(client, student, set_time):
    first_record = put_status(client, student, "arrived").json()
    set_time("2027-01-11T15:40:00+09:00")

    response = put_status(client, student, "arrived", previousStatus="notPresent")

    assert response.json() == first_record


def test_repeating_the_default_status_returns_an_unchanged_record(client, student):
    record = put_status(client, student, "notPresent").json()

    assert (record["status"], record["version"], record["changedAt"]) == ("notPresent", 0, None)


def test_later_write_wins_when_two_staff_saw_the_same_card(client, factory, student):
    colleague = factory.create_staff()
    put_status(client, student, "arrived", previousStatus="notPresent")

    response = put_status(
        client, student, "late", factory.create_auth_headers(colleague), previousStatus="notPresent"
    )

    record = response.json()
    assert (record["status"], record["changedBy"], record["version"]) == ("late", str(colleague.id), 2)


def test_move_is_validated_from_the_previous_status(client, student):
    put_status(client, student, "arrived")

    response = put_status(client, student, "left", previousStatus="absent")

    assert response.status_code == 422


def test_concurrent_identical_marks_are_logged_once(client, session, student):
    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: put_status(client, student, "arrived"), range(8)))

    assert {(response.status_code, response.json()["version"]) for response in responses} == {(200, 1)}
    assert len(session.scalars(select(AttendanceChange)).all()) == 1


def test_log_keeps_the_arrival_time_after_leaving(client, session, student, set_time):
    put_status(client, student, "arrived")
    set_time("2027-01-11T17:00:00+09:00")
    put_status(client, student, "left")

    changes = session.scalars(select(AttendanceChange).order_by(AttendanceChange.version))

    assert [(change.status, change.changed_at) for change in changes] == [
        ("arrived", datetime.fromisoformat("2027-01-11T15:30:00+09:00")),
        ("left", datetime.fromisoformat("2027-01-11T17:00:00+09:00")),
    ]


def test_future_date_is_refused(client, student):
    response = put_status(client, student, "arrived", date="2027-01-12")

    assert (response.status_code, response.json()["code"]) == (422, "futureDate")


def test_today_is_the_academy_date_while_utc_is_still_on_yesterday(client, student, set_time):
    set_time("2027-01-11T08:30:00+09:00")

    assert put_status(client, student, "arrived").status_code == 200


def test_valid_move_never_fails_while_colleagues_mark_the_same_student(client, student):
    moves = [("notPresent", "arrived"), ("arrived", "notPresent")] * 100

    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(
            lambda move: put_status(client, student, move[1], previousStatus=move[0]), moves
        )

    assert {response.status_code for response in responses} == {200}

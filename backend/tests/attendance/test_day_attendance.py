from datetime import date, time

import pytest

from kkachi.attendance.schemas import DayAttendanceResponse
from kkachi.roster.models import Closure, Enrollment

TODAY = date(2027, 1, 11)
YESTERDAY = date(2027, 1, 10)


@pytest.fixture(autouse=True)
def freeze_clock(set_time):
    set_time("2027-01-11T08:30:00+09:00")


@pytest.fixture
def math_class(factory):
    return factory.create_class(name="수학")


def list_names(client, **parameters):
    return [student["name"] for student in client.get("/attendance", params=parameters).json()["students"]]


@pytest.mark.parametrize(("scope", "expected_names"), [("today", ["민지"]), ("all", ["민지", "서연"])])
def test_scope_selects_students_with_class_or_all(client, factory, math_class, scope, expected_names):
    factory.create_class_session(math_class, TODAY)
    factory.create_student("서연", classes=[factory.create_class()])
    factory.create_student("민지", classes=[math_class])
    factory.create_student("퇴원생", classes=[math_class], active=False)
    factory.create_student("다른 학원", academy=factory.create_academy())

    assert list_names(client, date=TODAY, scope=scope) == expected_names


def test_student_of_two_classes_is_listed_once_with_sessions_in_time_order(client, factory, math_class):
    english_class = factory.create_class(name="영어")
    factory.create_class_session(math_class, TODAY, time(17))
    factory.create_class_session(english_class, TODAY, time(15, 30))
    factory.create_student(classes=[math_class, english_class])

    day = client.get("/attendance").json()

    assert [(row["className"], row["startTime"]) for row in day["sessions"]] == [
        ("영어", "15:30"),
        ("수학", "17:00"),
    ]
    assert [len(student["classIds"]) for student in day["students"]] == [2]


def test_yesterdays_mark_leaves_today_not_present(client, factory):
    student = factory.create_student()
    client.put(
        f"/attendance/{student.id}", json={"status": "absent", "date": str(YESTERDAY)}
    ).raise_for_status()

    [row] = client.get("/attendance", params={"scope": "all"}).json()["students"]

    assert (row["status"], row["changedBy"], row["version"]) == ("notPresent", None, 0)


def test_mark_is_listed_with_its_author(client, factory):
    student = factory.create_student()
    record = client.put(f"/attendance/{student.id}", json={"status": "late", "date": str(TODAY)}).json()

    [row] = client.get("/attendance", params={"scope": "all"}).json()["students"]

    assert (row["status"], row["changedByName"], row["version"]) == ("late", "윤세라", record["version"])


def test_cancelled_session_lists_nobody(client, factory, math_class):
    factory.create_class_session(math_class, TODAY, is_cancelled=True)
    factory.create_student(classes=[math_class])

    assert list_names(client) == []


@pytest.mark.parametrize(("is_makeup", "expected_names"), [(False, []), (True, ["민지"])])
def test_only_a_makeup_session_is_held_during_a_closure(
    client, factory, math_class, is_makeup, expected_names
):
    factory.create_class_session(math_class, TODAY, is_makeup=is_makeup)
    factory.create_student("민지", classes=[math_class])
    factory.save_row(Closure(academy_id=factory.academy.id, first_date=YESTERDAY, last_date=TODAY))

    assert list_names(client) == expected_names


@pytest.mark.parametrize(("day", "expected_names"), [(YESTERDAY, ["민지"]), (TODAY, [])])
def test_student_who_left_a_class_stays_in_its_past_sessions(
    client, factory, math_class, day, expected_names
):
    student = factory.create_student("민지")
    factory.save_row(
        Enrollment(student_id=student.id, class_id=math_class.id, start_date=YESTERDAY, end_date=TODAY)
    )
    factory.create_class_session(math_class, day)

    assert list_names(client, date=day) == expected_names


def test_future_date_is_refused(client):
    assert client.get("/attendance", params={"date": "2027-01-12"}).json()["code"] == "futureDate"


def test_response_matches_its_declared_model(client, factory, math_class):
    factory.create_class_session(math_class, TODAY)
    marked_student = factory.create_student('따옴표 "민지"', classes=[math_class])
    factory.create_student("반 없음")
    client.put(f"/attendance/{marked_student.id}", json={"status": "late", "date": str(TODAY)})

    response = client.get("/attendance", params={"scope": "all"})

    day = DayAttendanceResponse.model_validate_json(
        response.text, by_alias=True, by_name=False, extra="forbid"
    )
    assert [student.name for student in day.students] == ['따옴표 "민지"', "반 없음"]

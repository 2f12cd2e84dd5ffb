from datetime import date, time

import pytest
from sqlalchemy import select

from kkachi.roster.models import ClassSession, Closure, TimetableSlot
from kkachi.roster.sessions import generate_sessions
from tests.support.pages import get_field_errors, get_form_values, get_page_text

pytestmark = pytest.mark.usefixtures("freeze_clock")

LAST_MONDAY, TODAY, TOMORROW, NEXT_MONDAY = (date(2027, 1, day) for day in (4, 11, 12, 18))


@pytest.fixture
def academy_class(factory, session, academy):
    """Meets on Mondays at 15:30, since last week."""
    academy_class = factory.create_class(
        name="수학", slots=[TimetableSlot(weekday=0, start_time=time(15, 30))]
    )
    generate_sessions(session, academy_id=academy.id, first_date=LAST_MONDAY)
    session.commit()
    return academy_class


@pytest.fixture
def class_path(academy_class):
    return f"/admin/classes/{academy_class.id}"


@pytest.fixture
def list_start_times(client, set_time):
    """Return the start times of the sessions that the app shows on a day."""

    def get_start_times(day):
        set_time(f"{day}T15:00:00+09:00")
        return [held_session["startTime"] for held_session in client.get("/attendance").json()["sessions"]]

    return get_start_times


@pytest.fixture
def get_session_path(session, class_path):
    return lambda day: f"{class_path}/sessions/{session.scalar(select(ClassSession.id).filter_by(date=day))}"


def list_student_names(client, day):
    return [student["name"] for student in client.get(f"/attendance?date={day}").json()["students"]]


def test_a_new_class_meets_from_today(console, list_start_times):
    console.submit_form("/admin/classes/new", {"name": "영어", "timetable.0": "1900, 9:05 19:00"})

    assert list_start_times(LAST_MONDAY) == []
    assert list_start_times(TODAY) == list_start_times(NEXT_MONDAY) == ["09:05", "19:00"]


@pytest.mark.parametrize(
    ("field", "value", "expected_error"),
    [
        ("name", "수학", "Another class has this name."),
        ("timetable.2", "24:00", "Use 24-hour times, such as 15:30."),
        ("timetable.2", "3:30 pm", "Use 24-hour times, such as 15:30."),
        ("timetable.2", " ".join(f"{hour}:00" for hour in range(13)), "Check this value."),
    ],
)
def test_an_invalid_class_keeps_the_value_and_shows_its_error(
    console, academy_class, field, value, expected_error
):
    response = console.submit_form("/admin/classes/new", {"name": "영어", field: value})

    assert get_field_errors(response) == {field: expected_error}
    assert get_form_values(response)[field] == [value]


@pytest.mark.parametrize(("new_times", "expected_times"), [("17:00", ["17:00"]), ("", [])])
def test_a_timetable_edit_applies_from_today_only(
    console, class_path, list_start_times, new_times, expected_times
):
    console.submit_form(f"{class_path}/edit", {"name": "수학", "timetable.0": new_times})

    assert list_start_times(LAST_MONDAY) == ["15:30"]
    assert list_start_times(TODAY) == list_start_times(NEXT_MONDAY) == expected_times


def test_a_timetable_edit_keeps_cancellations_and_makeups(
    console, class_path, get_session_path, list_start_times
):
    console.submit_form(f"{get_session_path(NEXT_MONDAY)}/cancel")
    console.submit_form(f"{class_path}/makeup", {"date": TOMORROW, "start_time": "10:00"})
    values = get_form_values(console.get(f"{class_path}/edit"))

    console.submit_form(f"{class_path}/edit", values | {"timetable.1": "18:00"})

    assert list_start_times(NEXT_MONDAY) == []
    assert list_start_times(TOMORROW) == ["10:00", "18:00"]


def test_an_ended_class_leaves_the_app_and_keeps_its_past(
    console, client, factory, academy_class, class_path
):
    factory.create_student(classes=[academy_class])

    console.submit_form(f"{class_path}/end")

    assert client.get("/classes").json() == []
    assert (list_student_names(client, LAST_MONDAY), list_student_names(client, TODAY)) == (["민지"], [])


def test_the_name_of_an_ended_class_can_be_used_again(console, class_path):
    console.submit_form(f"{class_path}/end")

    assert console.submit_form("/admin/classes/new", {"name": "수학"}).status_code == 200


def test_added_students_are_in_the_class_from_today(console, client, factory, class_path):
    student_ids = [str(factory.create_student(name).id) for name in ("민지", "서준")]

    console.submit_form(f"{class_path}/students", {"student_ids": student_ids})

    assert (list_student_names(client, LAST_MONDAY), list_student_names(client, TODAY)) == (
        [],
        ["민지", "서준"],
    )


def test_adding_a_member_again_changes_nothing(console, client, factory, academy_class, class_path):
    student = factory.create_student(classes=[academy_class])

    console.submit_form(f"{class_path}/students", {"student_ids": student.id})

    assert client.get("/students").json()[0]["classIds"] == [str(academy_class.id)]


def test_adding_nobody_asks_for_a_selection(console, class_path):
    assert "Select at least one student." in get_page_text(console.submit_form(f"{class_path}/students"))


def test_the_picker_offers_only_active_students_outside_the_class(
    console, factory, academy_class, class_path
):
    factory.create_student("민지", classes=[academy_class])
    factory.create_student("하준", active=False)
    factory.create_student("서준")

    page_text = get_page_text(console.get(f"{class_path}/students"))

    assert [name for name in ("민지", "하준", "서준") if name in page_text] == ["서준"]


def test_a_removed_student_stays_in_past_days(console, client, factory, academy_class, class_path):
    student = factory.create_student(classes=[academy_class])

    console.submit_form(f"{class_path}/students/{student.id}/remove")

    assert (list_student_names(client, LAST_MONDAY), list_student_names(client, TODAY)) == (["민지"], [])


def test_a_cancelled_session_is_not_held(console, get_session_path, list_start_times):
    console.submit_form(f"{get_session_path(TODAY)}/cancel")

    assert (list_start_times(TODAY), list_start_times(NEXT_MONDAY)) == ([], ["15:30"])


def test_a_cancelled_session_can_be_restored(console, get_session_path, list_start_times):
    console.submit_form(f"{get_session_path(TODAY)}/cancel")

    console.submit_form(f"{get_session_path(TODAY)}/restore")

    assert list_start_times(TODAY) == ["15:30"]


def test_a_past_session_cannot_be_cancelled(console, get_session_path):
    assert console.submit_form(f"{get_session_path(LAST_MONDAY)}/cancel").status_code == 404


@pytest.mark.parametrize(
    ("day", "start_time", "expected_errors"),
    [
        (LAST_MONDAY, "10:00", {"date": "Choose today or a later date."}),
        (TODAY, "15:30", {"start_time": "The class already meets at this time."}),
        (TODAY, "10:00+09:00", {"start_time": "Check this value."}),
        ("", "", {"date": "Fill this in.", "start_time": "Fill this in."}),
    ],
)
def test_an_invalid_makeup_shows_its_errors(console, class_path, day, start_time, expected_errors):
    response = console.submit_form(f"{class_path}/makeup", {"date": day, "start_time": start_time})

    assert get_field_errors(response) == expected_errors


@pytest.mark.parametrize(("last_date", "expected_times"), [(NEXT_MONDAY, []), ("", ["15:30"])])
def test_a_closure_includes_its_first_and_last_day(
    console, academy_class, list_start_times, last_date, expected_times
):
    console.submit_form("/admin/closures", {"first_date": TODAY, "last_date": last_date})

    assert (list_start_times(TODAY), list_start_times(NEXT_MONDAY)) == ([], expected_times)


def test_a_makeup_at_the_usual_time_is_held_during_a_closure(console, class_path, list_start_times):
    console.submit_form("/admin/closures", {"first_date": TODAY})

    console.submit_form(f"{class_path}/makeup", {"date": TODAY, "start_time": "15:30"})

    assert list_start_times(TODAY) == ["15:30"]


@pytest.mark.parametrize(
    ("first_date", "last_date", "expected_errors"),
    [
        (LAST_MONDAY, TODAY, {"first_date": "Choose today or a later date."}),
        (TOMORROW, TODAY, {"last_date": "The end must come after the start."}),
        (TODAY, "9999-12-31", {"last_date": "Check this value."}),
    ],
)
def test_an_invalid_closure_shows_its_error(console, first_date, last_date, expected_errors):
    response = console.submit_form("/admin/closures", {"first_date": first_date, "last_date": last_date})

    assert get_field_errors(response) == expected_errors


@pytest.mark.parametrize(("first_date", "expected_past_times"), [(LAST_MONDAY, []), (TODAY, ["15:30"])])
def test_removing_a_closure_reopens_from_today(
    console, factory, academy_class, list_start_times, first_date, expected_past_times
):
    closure = factory.save_row(
        Closure(academy_id=factory.academy.id, first_date=first_date, last_date=NEXT_MONDAY)
    )

    console.submit_form(f"/admin/closures/{closure.id}/remove")

    assert (list_start_times(LAST_MONDAY), list_start_times(TODAY)) == (expected_past_times, ["15:30"])


@pytest.mark.parametrize(("first_date", "expected_status"), [(TOMORROW, 422), (NEXT_MONDAY, 200)])
def test_closures_cannot_overlap(console, first_date, expected_status):
    console.submit_form("/admin/closures", {"first_date": TODAY, "last_date": TOMORROW})

    response = console.submit_form("/admin/closures", {"first_date": first_date, "last_date": NEXT_MONDAY})

    assert response.status_code == expected_status

from datetime import date
from io import BytesIO

import pytest
from openpyxl import load_workbook

from kkachi.roster.models import Closure
from tests.support.pages import get_field_errors, get_form_values, get_page_text

pytestmark = pytest.mark.usefixtures("freeze_clock")

DAY = "2027-01-11"
DAY_COLUMN = "1/11 Mon"


@pytest.fixture
def student(factory):
    return factory.create_student(phones=["+821055500001"])


@pytest.fixture
def day_path(student):
    return f"/admin/register/{student.id}/{DAY}"


@pytest.fixture
def mark_student(client, student, set_time):
    """Mark `DAY` from the app. Each mark is a status and the local time at which it is made."""

    def apply_marks(*marks):
        for status, clock_time in (mark.split() for mark in marks):
            set_time(f"{DAY}T{clock_time}:00+09:00")
            client.put(f"/attendance/{student.id}", json={"status": status, "date": DAY}).raise_for_status()

    return apply_marks


def download_rows(console, **query):
    response = console.get("/admin/register/download", params={"month": "2027-01", **query})
    header, *rows = load_workbook(BytesIO(response.content)).active.iter_rows()
    return [{title.value: cell for title, cell in zip(header, row, strict=True)} for row in rows]


def get_day_text(console):
    [row] = download_rows(console)
    return row[DAY_COLUMN].value


def correct_day(console, day_path, arrival_status, has_left="off"):
    values = get_form_values(console.get(day_path))
    return console.submit_form(day_path, values | {"arrival_status": arrival_status, "has_left": has_left})


@pytest.mark.parametrize(
    ("marks", "expected_text"),
    [
        (["arrived 08:20"], "Arrived 08:20"),
        (["late 15:42", "left 18:00"], "Late 15:42\nLeft 18:00"),
        (["absent 15:40"], "Absent"),
        (["late 15:42", "notPresent 15:43", "arrived 15:44"], "Arrived 15:44"),
        (["arrived 15:20", "left 16:00", "notPresent 16:01"], None),
    ],
)
def test_a_day_is_built_from_its_change_log(console, mark_student, marks, expected_text):
    mark_student(*marks)

    assert get_day_text(console) == expected_text


def test_the_page_shows_lateness_with_both_times(console, mark_student):
    mark_student("late 15:42", "left 18:00")

    assert "Late 15:42 Left~18:00" in get_page_text(console.get("/admin/register"))


def test_a_mark_made_on_a_later_day_has_no_time(console, client, student, set_time):
    set_time("2027-01-12T08:00:00+09:00")

    client.put(f"/attendance/{student.id}", json={"status": "arrived", "date": DAY})

    assert get_day_text(console) == "Arrived"


@pytest.mark.parametrize(
    ("marks", "correction", "expected_text"),
    [
        ([], ["arrived"], "Arrived"),
        (["absent 15:40"], ["late", "on"], "Late\nLeft"),
        (["arrived 15:42"], ["arrived", "on"], "Arrived 15:42\nLeft"),
        (["arrived 15:42", "left 18:00"], ["late", "on"], "Late 15:42\nLeft 18:00"),
        (["late 15:42", "left 18:00"], ["late"], "Late 15:42"),
        (["late 15:42", "left 18:00"], ["absent", "on"], "Absent"),
        (["absent 15:40"], ["notPresent"], None),
    ],
)
def test_a_correction_keeps_observed_times_and_adds_none(
    console, mark_student, day_path, set_time, marks, correction, expected_text
):
    mark_student(*marks)
    set_time(f"{DAY}T22:00:00+09:00")

    correct_day(console, day_path, *correction)

    assert get_day_text(console) == expected_text


def test_a_correction_of_a_past_day_is_logged_after_the_original_mark(
    console, mark_student, day_path, set_time
):
    mark_student("absent 15:40")
    set_time("2027-01-13T09:00:00+09:00")

    correct_day(console, day_path, "arrived")

    expected_log = "윤세라 Mon, Jan 11 15:40 Absent 김원장 · Correction Wed, Jan 13 09:00 Arrived"
    assert expected_log in get_page_text(console.get(day_path))


def test_saving_an_unchanged_day_logs_nothing(console, mark_student, day_path):
    mark_student("late 15:42", "left 18:00")

    console.submit_form(day_path, get_form_values(console.get(day_path)))

    assert get_form_values(console.get(day_path))["version"] == ["2"]


def test_a_correction_does_not_overwrite_a_mark_made_meanwhile(console, mark_student, day_path):
    values = get_form_values(console.get(day_path))
    mark_student("late 15:42")

    response = console.submit_form(day_path, values | {"arrival_status": "absent"})

    assert "Someone changed this" in get_field_errors(response)["version"]
    assert get_day_text(console) == "Late 15:42"


def test_a_future_day_cannot_be_corrected(console, student):
    fields = {"arrival_status": "absent", "version": "0"}

    assert console.submit_form(f"/admin/register/{student.id}/2027-01-12", fields).status_code == 422


def test_a_correction_returns_to_its_month_with_the_same_search(console, student):
    response = correct_day(console, f"/admin/register/{student.id}/2026-12-31?q=a&page=2", "absent")

    assert dict(response.url.params) == {"q": "a", "page": "2", "month": "2026-12"}


def test_only_class_days_that_were_held_count_as_not_present(console, factory):
    academy_class = factory.create_class()
    factory.create_student(classes=[academy_class])
    for day_number in (4, 6, 18):
        factory.create_class_session(academy_class, date(2027, 1, day_number))
    factory.create_class_session(academy_class, date(2027, 1, 5), is_cancelled=True)
    factory.save_row(
        Closure(academy_id=factory.academy.id, first_date=date(2027, 1, 6), last_date=date(2027, 1, 6))
    )

    [row] = download_rows(console)

    assert (row["Not present"].value, row["1/4 Mon"].value) == (1, "Not present")


def test_a_late_day_also_counts_as_attended(console, mark_student):
    mark_student("late 15:42", "left 18:00")

    [row] = download_rows(console)

    assert [row[title].value for title in ("Attended", "Late", "Absent")] == [1, 1, 0]


def test_a_student_who_left_is_listed_only_in_the_months_they_were_enrolled(console, factory):
    student = factory.create_student(classes=[factory.create_class()])

    console.submit_form(f"/admin/students/{student.id}/deactivate")

    assert [len(download_rows(console, month=month)) for month in ("2027-01", "2027-02")] == [1, 0]


def test_the_download_follows_the_class_filter(console, factory, student):
    academy_class = factory.create_class()
    factory.create_student("서준", classes=[academy_class])

    assert [row["Name"].value for row in download_rows(console, class_id=academy_class.id)] == ["서준"]


def test_the_download_excludes_other_academies(console, factory):
    factory.create_student(academy=factory.create_academy())

    assert download_rows(console) == []


@pytest.mark.parametrize("name", ["=1+1", "+82", "@민지", "#N/A", "007", "<r>a</r>"])
def test_names_in_the_download_stay_text(console, factory, name):
    factory.create_student(name, classes=[factory.create_class(name=name)])

    [row] = download_rows(console)

    assert {(cell.value, cell.data_type, cell.number_format) for cell in (row["Name"], row["Classes"])} == {
        (name, "s", "@")
    }


def test_phone_numbers_in_the_download_keep_their_zero(console, student):
    [row] = download_rows(console)

    assert row["Guardian numbers"].value == "010-5550-0001"

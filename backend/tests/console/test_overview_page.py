from datetime import date, time

import pytest

from kkachi.roster.models import TimetableSlot
from tests.support.pages import get_page_text

pytestmark = pytest.mark.usefixtures("freeze_clock")

SETUP_HEADING = "Four steps to your first text"


def count_done_steps(console):
    return console.get("/admin/").text.count('aria-label="Done"')


def test_a_new_academy_sees_the_steps_and_its_code(console):
    page_text = get_page_text(console.get("/admin/"))

    assert SETUP_HEADING in page_text
    assert "academy code “haneul”" in page_text


def test_steps_are_marked_as_they_are_done(console, factory):
    academy_class = factory.create_class(slots=[TimetableSlot(weekday=0, start_time=time(15))])
    done_counts = [count_done_steps(console)]

    factory.create_student()
    done_counts.append(count_done_steps(console))
    factory.create_student(classes=[academy_class])
    done_counts.append(count_done_steps(console))
    factory.create_staff()
    done_counts.append(count_done_steps(console))

    assert done_counts == [0, 1, 2, 3]


def test_another_academy_completes_no_step(console, factory):
    other_academy = factory.create_academy()
    other_class = factory.create_class(
        academy=other_academy, slots=[TimetableSlot(weekday=0, start_time=time(15))]
    )
    factory.create_student(academy=other_academy, classes=[other_class])
    factory.create_batch(staff=factory.create_staff(academy=other_academy))

    assert count_done_steps(console) == 0


def test_the_steps_disappear_after_the_first_text(console, factory):
    factory.create_student()
    factory.create_batch()

    assert SETUP_HEADING not in get_page_text(console.get("/admin/"))


def test_todays_classes_show_how_many_students_attended(console, client, factory):
    academy_class = factory.create_class(name="수학")
    factory.create_class_session(academy_class, date(2027, 1, 11))
    student, _ = (factory.create_student(classes=[academy_class]) for _ in range(2))
    client.put(f"/attendance/{student.id}", json={"status": "late", "date": "2027-01-11"})

    assert "15:30 수학 1 of 2 attended" in get_page_text(console.get("/admin/"))


def test_students_who_would_get_no_text_are_pointed_out(console, factory):
    factory.create_student(phones=[])
    factory.create_student(phones=[], active=False)

    assert "1 student has no guardian number" in get_page_text(console.get("/admin/"))

from datetime import time

import pytest

from kkachi.roster.models import TimetableSlot
from tests.support.pages import get_field_errors, get_form_values, get_page_text

WINDOW = {"send_window_start": "08:00", "send_window_end": "21:00"}


def test_saved_settings_reach_the_app(console, client):
    console.submit_form("/admin/settings", WINDOW | {"mms_enabled": "on"})

    academy = client.get("/academy").json()
    assert (academy["sendWindowStart"], academy["sendWindowEnd"]) == ("08:00", "21:00")
    assert (academy["weekendSending"], academy["mmsEnabled"]) == (False, True)


def test_saving_an_unchanged_form_changes_nothing(console, client):
    expected_academy = client.get("/academy").json()

    console.submit_form("/admin/settings", get_form_values(console.get("/admin/settings")))

    assert client.get("/academy").json() == expected_academy


def test_the_form_cannot_set_the_sender_number(console, client, academy):
    console.submit_form("/admin/settings", WINDOW | {"sender_number": "02-555-0199"})

    assert client.get("/academy").json()["senderNumber"] == academy.sender_number


@pytest.mark.parametrize("end", ["07:59", "08:00"])
def test_a_window_must_end_after_it_starts(console, end):
    response = console.submit_form("/admin/settings", WINDOW | {"send_window_end": end})

    assert get_field_errors(response) == {"send_window_end": "The end must come after the start."}
    assert get_form_values(response)["send_window_end"] == [end]


@pytest.mark.parametrize(
    ("weekday", "start_time", "is_outside"),
    [
        (0, time(7, 59), True),
        (0, time(8), False),
        (4, time(21), False),
        (4, time(21, 1), True),
        (5, time(10), True),
    ],
)
def test_a_class_outside_the_window_is_pointed_out(console, factory, weekday, start_time, is_outside):
    factory.create_class(name="심화반", slots=[TimetableSlot(weekday=weekday, start_time=start_time)])

    response = console.submit_form("/admin/settings", WINDOW)

    assert ("심화반" in get_page_text(response)) is is_outside

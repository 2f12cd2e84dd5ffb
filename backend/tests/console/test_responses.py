"""What every console page shares: headers, error pages, notices and live events."""

import json

import pytest
from sqlalchemy.exc import OperationalError

from dev.waiting import wait_until
from tests.support.pages import get_page_text


@pytest.fixture
def read_event_type(resources, academy):
    with resources.redis.pubsub() as subscription:
        subscription.subscribe(f"{resources.settings.redis_key_prefix}events:{academy.id}")
        wait_until(subscription.get_message)
        yield lambda: json.loads(wait_until(subscription.get_message)["data"])["type"]


@pytest.mark.parametrize("path", ["/admin/", "/admin/sign-in", "/admin/unknown"])
def test_a_page_is_neither_cached_nor_framed(console, path):
    headers = console.get(path).headers

    assert headers["Cache-Control"] == "no-store"
    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]


@pytest.mark.parametrize(
    ("path", "expected_status", "expected_text"),
    [
        ("/admin/unknown", 404, "Page not found"),
        ("/admin/students/not-an-id", 404, "Page not found"),
        ("/admin/students?page=0", 400, "could not be handled"),
        ("/admin/students?q=%00", 400, "could not be handled"),
        ("/admin/register?month=2027-13", 400, "could not be handled"),
    ],
)
def test_a_bad_address_gets_an_error_page(console, path, expected_status, expected_text):
    response = console.get(path)

    assert response.status_code == expected_status
    assert expected_text in get_page_text(response)


def test_a_database_outage_gets_an_error_page(console, monkeypatch):
    def fail_to_list_accounts(*_, **__):
        raise OperationalError("SELECT", None, ConnectionError())

    monkeypatch.setattr("kkachi.auth.accounts.list_accounts", fail_to_list_accounts)

    response = console.get("/admin/staff")

    assert response.status_code == 503
    assert "Try again in a moment" in get_page_text(response)


def test_a_notice_is_shown_once(console):
    first_response = console.submit_form("/admin/students/new", {"name": "민지"})

    assert "Added 민지." in get_page_text(first_response)
    assert "Added 민지." not in get_page_text(console.get(first_response.url))


@pytest.mark.parametrize("path", ["/admin/students/new", "/admin/classes/new"])
def test_markup_in_a_name_stays_text(console, path):
    response = console.submit_form(path, {"name": '<b>"100%(x)s'})

    assert "<b>" not in response.text
    assert 'Added <b>"100%(x)s.' in get_page_text(response)


@pytest.mark.usefixtures("freeze_clock")
@pytest.mark.parametrize(
    ("path", "fields", "expected_type"),
    [
        ("/students/new", {"name": "서준"}, "roster"),
        ("/students/{student_id}", {"name": "서준"}, "roster"),
        ("/students/{student_id}/deactivate", {}, "roster"),
        ("/students/{student_id}/reactivate", {}, "roster"),
        ("/classes/{class_id}/edit", {"name": "영어"}, "roster"),
        ("/classes/{class_id}/end", {}, "roster"),
        ("/classes/{class_id}/students/{student_id}/remove", {}, "roster"),
        ("/classes/{class_id}/makeup", {"date": "2027-01-11", "start_time": "18:00"}, "roster"),
        ("/closures", {"first_date": "2027-01-11"}, "roster"),
        ("/settings", {"send_window_start": "08:00", "send_window_end": "21:00"}, "academy"),
        ("/register/{student_id}/2027-01-11", {"arrival_status": "absent", "version": "0"}, "attendance"),
    ],
)
def test_a_change_is_published_to_open_phones(console, factory, read_event_type, path, fields, expected_type):
    path = path.format(student_id=factory.create_student().id, class_id=factory.create_class().id)

    console.submit_form(f"/admin{path}", fields)

    assert read_event_type() == expected_type

"""A form that is submitted after its console session has expired."""

import pytest

from kkachi.console.sign_in import CONSOLE_SESSION_LIFETIME
from tests.support.console import ADMIN_CREDENTIALS, submit_page
from tests.support.pages import get_field_errors, get_form_values, get_page_text

pytestmark = pytest.mark.usefixtures("freeze_clock")

NEW_ACCOUNT = {"display_name": "박선생", "username": "teacher", "password": "a-new-password"}


@pytest.fixture
def submit_after_expiry(browser, time_machine):
    def submit_after_expiry(path, fields):
        submit_page(browser, browser.get("/admin/sign-in"), ADMIN_CREDENTIALS)
        form_page = browser.get(path)
        time_machine.shift(CONSOLE_SESSION_LIFETIME)
        return submit_page(browser, form_page, fields)

    return submit_after_expiry


def test_the_form_is_saved_after_signing_in_again(browser, client, factory, submit_after_expiry):
    class_ids = {str(factory.create_class().id) for _ in range(2)}
    sign_in_page = submit_after_expiry(
        "/admin/students/new", {"name": '민지 & "A"', "class_ids": [*class_ids]}
    )

    submit_page(browser, submit_page(browser, sign_in_page, ADMIN_CREDENTIALS))

    [student] = client.get("/students").json()
    assert (student["name"], set(student["classIds"])) == ('민지 & "A"', class_ids)


def test_signing_in_alone_saves_nothing(browser, client, submit_after_expiry):
    sign_in_page = submit_after_expiry("/admin/students/new", {"name": "민지"})

    submit_page(browser, sign_in_page, ADMIN_CREDENTIALS)

    assert client.get("/students").json() == []


def test_the_form_survives_a_wrong_password(browser, submit_after_expiry):
    sign_in_page = submit_after_expiry("/admin/students/new", {"name": "민지"})
    refusal_page = submit_page(browser, sign_in_page, ADMIN_CREDENTIALS | {"password": "wrong"})

    response = submit_page(browser, submit_page(browser, refusal_page, ADMIN_CREDENTIALS))

    assert "Added 민지." in get_page_text(response)


def test_a_password_in_the_form_is_not_sent_back(submit_after_expiry):
    assert NEW_ACCOUNT["password"] not in submit_after_expiry("/admin/staff/new", NEW_ACCOUNT).text


def test_a_form_with_a_password_asks_only_for_that_again(browser, submit_after_expiry):
    sign_in_page = submit_after_expiry("/admin/staff/new", NEW_ACCOUNT)

    response = submit_page(browser, submit_page(browser, sign_in_page, ADMIN_CREDENTIALS))

    assert list(get_field_errors(response)) == ["password"]
    assert get_form_values(response)["username"] == ["teacher"]


def test_the_form_is_saved_after_signing_in_again_in_another_tab(browser):
    form_page = submit_page(browser, browser.get("/admin/students/new"), ADMIN_CREDENTIALS)
    submit_page(browser, browser.get("/admin/sign-in"), ADMIN_CREDENTIALS)

    response = submit_page(browser, submit_page(browser, form_page, {"name": "민지"}))

    assert "Added 민지." in get_page_text(response)


@pytest.mark.parametrize("fetch_site", ["cross-site", "same-site"])
def test_a_form_from_another_origin_is_discarded(browser, submit_after_expiry, fetch_site):
    browser.headers["Sec-Fetch-Site"] = fetch_site

    sign_in_page = submit_after_expiry("/admin/students/new", {"name": "민지"})

    assert submit_page(browser, sign_in_page, ADMIN_CREDENTIALS).url.path == "/admin/"

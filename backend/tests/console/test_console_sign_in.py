from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from kkachi.auth.models import StaffRole
from kkachi.auth.throttle import MAX_ATTEMPT_COUNT
from kkachi.console.cookies import SESSION_COOKIE
from kkachi.console.sign_in import CONSOLE_SESSION_LIFETIME
from tests.support.console import ADMIN_CREDENTIALS, submit_page
from tests.support.pages import get_form_values, get_page_text

SIGN_IN_PATH = "/admin/sign-in"


def sign_in(browser, path=SIGN_IN_PATH, **fields):
    return submit_page(browser, browser.get(path), ADMIN_CREDENTIALS | fields)


def test_an_admin_reaches_the_overview(browser):
    response = sign_in(browser, academy_code=" HANEUL ", username="Director")

    assert (response.status_code, response.url.path) == (200, "/admin/")


def test_signing_in_leads_to_the_page_that_was_requested(browser):
    sign_in_url = browser.get("/admin/students?q=abc").url

    assert sign_in(browser, sign_in_url).url == "https://testserver/admin/students?q=abc"


@pytest.mark.parametrize("next_path", ["https://testserver/health", "//testserver/health", "/health"])
def test_a_next_path_outside_the_console_is_ignored(browser, next_path):
    assert sign_in(browser, f"{SIGN_IN_PATH}?next={next_path}").url.path == "/admin/"


@pytest.mark.parametrize(
    ("fields", "expected_status", "expected_text"),
    [
        ({"password": "wrong"}, 401, "Wrong credentials"),
        ({"academy_code": "unknown"}, 404, "Academy not registered"),
        ({"username": "teacher"}, 403, "The console is for administrators"),
        ({"username": "former"}, 403, "This account is disabled"),
        ({"username": ""}, 422, "Fill this in"),
        ({"username": "a\x00"}, 422, "Check this value"),
        ({"csrf_token": "만료"}, 403, "This form has expired"),
    ],
)
def test_a_refused_sign_in_says_why(browser, factory, fields, expected_status, expected_text):
    factory.create_staff(username="teacher")
    factory.create_staff(username="former", role=StaffRole.ADMIN, active=False)

    response = sign_in(browser, **fields)

    assert response.status_code == expected_status
    assert expected_text in get_page_text(response)


def test_a_staff_accounts_right_password_starts_no_session(browser, factory):
    sign_in(browser, username=factory.create_staff().auth_user.username)

    assert browser.get("/admin/").url.path == SIGN_IN_PATH


def test_a_refused_sign_in_keeps_the_username_but_not_the_password(browser):
    values = get_form_values(sign_in(browser, password="wrong"))

    assert (values["username"], values["password"]) == (["director"], [""])


def test_failures_in_the_app_throttle_the_console(browser):
    for _ in range(MAX_ATTEMPT_COUNT):
        browser.post("/auth/sign-in", json={"academyCode": "haneul", "username": "director", "password": "x"})

    assert "Too many attempts. Try again in 15 min." in get_page_text(sign_in(browser))


def test_the_session_cookie_is_secure_and_hidden_from_scripts(browser):
    [redirect] = sign_in(browser).history

    attributes = set(redirect.headers["set-cookie"].split("; ")[1:])
    assert attributes == {"HttpOnly", "Path=/admin", "SameSite=lax", "Secure"}


def test_http_on_loopback_can_sign_in(app, admin):
    with TestClient(app, base_url="http://localhost") as browser:
        assert sign_in(browser).url.path == "/admin/"


def test_the_csrf_token_from_before_sign_in_is_refused_after_it(browser):
    earlier_values = get_form_values(browser.get(SIGN_IN_PATH))
    sign_in(browser)

    assert browser.post("/admin/sign-out", data=earlier_values).status_code == 403


def test_signing_out_revokes_the_session(browser):
    values = get_form_values(sign_in(browser))
    token = browser.cookies[SESSION_COOKIE]

    browser.post("/admin/sign-out", data=values)

    response = browser.get("/admin/", headers={"Cookie": f"{SESSION_COOKIE}={token}"})
    assert response.url.path == SIGN_IN_PATH


@pytest.mark.usefixtures("freeze_clock")
def test_the_session_expires(browser, time_machine):
    sign_in(browser)

    time_machine.shift(CONSOLE_SESSION_LIFETIME + timedelta(seconds=1))

    assert browser.get("/admin/").url.path == SIGN_IN_PATH


def test_an_app_token_does_not_open_the_console(browser, factory, admin):
    cookie = f"{SESSION_COOKIE}={factory.create_access_token(admin)}"

    assert browser.get("/admin/", headers={"Cookie": cookie}).url.path == SIGN_IN_PATH

from concurrent.futures import ThreadPoolExecutor

import pytest

from kkachi.academies.locking import lock_academy
from kkachi.auth import accounts
from kkachi.auth.models import StaffAccount, StaffRole
from kkachi.clock import get_current_time
from kkachi.validation import InvalidValueError, ValueErrorCode
from tests.support.console import ConsoleClient
from tests.support.factory import PASSWORD
from tests.support.locks import wait_for_blocked_connections
from tests.support.pages import get_field_errors, get_form_values, get_page_text

NEW_ACCOUNT = {
    "display_name": "이선생",
    "username": "Teacher.Lee",
    "password": "긴 비밀번호 하나",
    "role": "staff",
}
LAST_ADMIN_TEXT = "This is the only active administrator. Make someone else an administrator first."


def sign_in_to_app(client, username, password):
    credentials = {"academyCode": "haneul", "username": username, "password": password}
    return client.post("/auth/sign-in", json=credentials)


def test_an_issued_account_signs_in_to_the_app(console):
    console.submit_form("/admin/staff/new", NEW_ACCOUNT)

    profile = sign_in_to_app(console, "teacher.lee", NEW_ACCOUNT["password"]).json()["staff"]
    assert (profile["displayName"], profile["role"]) == ("이선생", "staff")


@pytest.mark.parametrize(
    ("field", "value", "expected_error"),
    [
        ("display_name", " ", "Fill this in."),
        ("username", "two words", "Use 2 to 40 letters, digits or . _ @ - with no spaces."),
        ("username", "DIRECTOR", "This username is taken. Choose another."),
        ("password", "short", "Use at least 8 characters."),
        ("password", "x" * 201, "Use at most 200 characters."),
        ("role", "owner", "Check this value."),
    ],
)
def test_an_invalid_account_shows_its_error_beside_the_field(console, field, value, expected_error):
    response = console.submit_form("/admin/staff/new", NEW_ACCOUNT | {field: value})

    assert response.status_code == 422
    assert get_field_errors(response) == {field: expected_error}


def test_a_refused_account_keeps_what_was_typed(console):
    response = console.submit_form("/admin/staff/new", NEW_ACCOUNT | {"password": "short", "role": "admin"})

    values = get_form_values(response)
    assert (values["display_name"], values["username"], values["role"]) == (
        ["이선생"],
        ["Teacher.Lee"],
        ["admin"],
    )


def test_another_academy_may_have_the_same_username(console, factory):
    factory.create_staff(academy=factory.create_academy(), username="teacher.lee")

    assert console.submit_form("/admin/staff/new", NEW_ACCOUNT).status_code == 200


def test_disabling_signs_the_app_out(console, client, staff):
    console.submit_form(f"/admin/staff/{staff.id}/disable")

    assert client.get("/academy").status_code == 401
    assert sign_in_to_app(client, "sera", PASSWORD).status_code == 403


def test_enabling_allows_sign_in_but_revives_no_session(console, client, staff):
    console.submit_form(f"/admin/staff/{staff.id}/disable")

    console.submit_form(f"/admin/staff/{staff.id}/enable")

    assert client.get("/academy").status_code == 401
    assert sign_in_to_app(client, "sera", PASSWORD).status_code == 200


def test_a_password_reset_replaces_the_password(console, staff):
    console.submit_form(f"/admin/staff/{staff.id}/password", {"password": "another password"})

    assert sign_in_to_app(console, "sera", PASSWORD).status_code == 401
    assert sign_in_to_app(console, "sera", "another password").status_code == 200


def test_a_password_reset_signs_the_app_out(console, client, staff):
    console.submit_form(f"/admin/staff/{staff.id}/password", {"password": "another password"})

    assert client.get("/academy").status_code == 401


def test_resetting_the_own_password_leads_to_sign_in_with_a_notice(console, admin):
    response = console.submit_form(f"/admin/staff/{admin.id}/password", {"password": "another password"})

    assert response.url.path == "/admin/sign-in"
    assert "The password is changed" in get_page_text(response)


def test_a_demoted_admin_loses_the_console_at_once(app, console, factory):
    colleague = factory.create_staff(role=StaffRole.ADMIN)

    with ConsoleClient(app, factory, colleague) as colleague_console:
        console.submit_form(f"/admin/staff/{colleague.id}", {"display_name": "박선생", "role": "staff"})

        assert colleague_console.get("/admin/").status_code == 403


@pytest.mark.parametrize(("action_path", "field"), [("/disable", "active"), ("", "role")])
def test_the_last_active_admin_cannot_be_disabled_or_demoted(console, factory, admin, action_path, field):
    factory.create_staff(role=StaffRole.ADMIN, active=False)
    factory.create_staff(role=StaffRole.ADMIN, academy=factory.create_academy())

    response = console.submit_form(
        f"/admin/staff/{admin.id}{action_path}", {"display_name": "김원장", "role": "staff"}
    )

    assert get_field_errors(response) == {field: LAST_ADMIN_TEXT}
    assert console.get("/admin/").url.path == "/admin/"


def test_of_two_admins_disabled_at_once_one_remains(resources, session, factory, admin):
    admin_ids = [admin.id, factory.create_staff(role=StaffRole.ADMIN).id]

    def disable_admin(staff_id):
        with resources.session_factory() as thread_session:
            staff = thread_session.get(StaffAccount, staff_id)
            accounts.disable_account(thread_session, staff=staff, now=get_current_time())

    # Both calls have read two active admins before the lock lets either continue.
    lock_academy(session, admin.academy_id)
    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(disable_admin, staff_id) for staff_id in admin_ids]
        wait_for_blocked_connections(resources, count=len(admin_ids))
        session.commit()

    [error] = [future.exception() for future in futures if future.exception()]
    assert isinstance(error, InvalidValueError)
    assert error.code is ValueErrorCode.LAST_ADMIN

from datetime import time

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from dev.gateway.environment import build_gateway_environment
from dev.gateway.smtp import TextHandler, run_smtp_server
from dev.processes import find_free_port
from dev.settings import build_dev_settings, build_environment
from dev.storage import create_database_if_missing, delete_storage
from kkachi.academies.models import Academy
from kkachi.cli import app
from kkachi.roster.models import Guardian
from tests.support.roster_files import build_csv

PASSWORD_INPUT = "a new password\n" * 2
CREATE_ACADEMY = (
    "create-academy Bada --name 바다학원 --sender-number 025550100 --admin-username won --admin-name 원장"
)


@pytest.fixture
def run_command(settings, session):
    def invoke_app(arguments, *, stdin=None, **variables):
        environment = build_environment(settings) | variables
        return CliRunner().invoke(app, arguments, input=stdin, env=environment, catch_exceptions=False)

    return invoke_app


@pytest.fixture
def empty_database_url(settings):
    empty_settings = build_dev_settings(
        database_url=f"{settings.database_url}_empty", redis_key_prefix=f"{settings.redis_key_prefix}empty:"
    )
    create_database_if_missing(str(empty_settings.database_url))
    yield str(empty_settings.database_url)
    delete_storage(empty_settings)


@pytest.fixture
def import_lines(run_command, academy, tmp_path):
    def run_import(lines, options="", **arguments):
        path = tmp_path / "roster.csv"
        path.write_bytes(build_csv(*lines))
        return run_command(["import-roster", "haneul", str(path), *options.split()], **arguments)

    return run_import


def sign_in(client, *, academy_code, username):
    credentials = {"academyCode": academy_code, "username": username, "password": "a new password"}
    return client.post("/auth/sign-in", json=credentials)


def list_phones(session):
    return session.scalars(select(Guardian.phone)).all()


def assert_one_line_error(result, expected_text):
    assert result.exit_code == 1
    [line] = result.stderr.strip().splitlines()
    assert expected_text in line


def test_migrate_prepares_an_empty_database(run_command, empty_database_url):
    run_command("migrate", DATABASE_URL=empty_database_url)

    assert run_command(CREATE_ACADEMY, stdin=PASSWORD_INPUT, DATABASE_URL=empty_database_url).exit_code == 0


def test_a_command_on_an_unmigrated_database_says_to_migrate(run_command, empty_database_url):
    assert_one_line_error(run_command(CREATE_ACADEMY, DATABASE_URL=empty_database_url), "kkachi migrate")


def test_a_command_names_every_missing_setting(run_command):
    result = run_command("migrate", DATABASE_URL=None, SECRET_KEY=None)

    assert_one_line_error(result, "DATABASE_URL: not set; SECRET_KEY: not set")


def test_a_command_reports_a_database_that_it_cannot_connect_to(run_command, settings):
    result = run_command("migrate", DATABASE_URL=f"{settings.database_url}_missing")

    assert_one_line_error(result, "PostgreSQL at DATABASE_URL")


def test_create_academy_stores_its_settings(run_command, session):
    run_command(f"{CREATE_ACADEMY} --window-end 22:30 --mms", stdin=PASSWORD_INPUT)

    academy = session.scalar(select(Academy))
    assert (academy.code, academy.sender_number) == ("bada", "02-555-0100")
    assert (academy.send_window_start, academy.send_window_end) == (time(8), time(22, 30))
    assert (academy.mms_enabled, academy.weekend_sending) == (True, False)


def test_create_academy_issues_an_administrator_who_can_sign_in(run_command, anonymous_client):
    run_command(CREATE_ACADEMY, stdin=PASSWORD_INPUT)

    assert sign_in(anonymous_client, academy_code="bada", username="won").json()["staff"]["role"] == "admin"


@pytest.mark.parametrize(
    ("options", "expected_text"),
    [
        ("--sender-number 555-0100", "not a Korean number"),
        ("--window-start 22:00", "is not after"),
        ("--window-end 25:00", "send_window_end"),
        ("--name 바다😀", "😀"),
        ("--admin-username a", "username"),
    ],
)
def test_create_academy_refuses_an_invalid_value_before_prompting(run_command, options, expected_text):
    assert_one_line_error(run_command(f"{CREATE_ACADEMY} {options}"), expected_text)


def test_create_academy_refuses_a_code_in_use(run_command, factory):
    factory.create_academy(code="bada")

    assert_one_line_error(run_command(CREATE_ACADEMY), "already exists")


def test_create_academy_stores_nothing_with_a_short_password(run_command, session):
    result = run_command(CREATE_ACADEMY, stdin="short\nshort\n")

    assert_one_line_error(result, "fewer than 8 characters")
    assert session.scalar(select(Academy)) is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [("0315550100", "031-555-0100"), ("1588.0100", "1588-0100"), ("01055501001", "010-5550-1001")],
)
def test_set_sender_number_stores_the_national_form(run_command, academy, session, text, expected):
    run_command(f"set-sender-number haneul {text}")

    session.refresh(academy)
    assert academy.sender_number == expected


def test_a_command_names_an_unknown_academy(run_command):
    assert_one_line_error(run_command("set-sender-number nowhere 02-555-0100"), "code='nowhere'")


def test_reset_password_sets_the_new_password(run_command, staff, anonymous_client):
    run_command("reset-password haneul sera", stdin=PASSWORD_INPUT)

    assert sign_in(anonymous_client, academy_code="haneul", username="sera").status_code == 200


def test_reset_password_signs_the_account_out(run_command, client):
    run_command("reset-password haneul sera", stdin=PASSWORD_INPUT)

    assert client.get("/academy").status_code == 401


def test_reset_password_names_an_unknown_username(run_command, academy):
    assert_one_line_error(run_command("reset-password haneul nobody"), "username='nobody'")


def test_send_test_text_sends_from_the_academys_number(run_command, academy):
    port, texts = find_free_port(), []

    with run_smtp_server(TextHandler(texts.append), port=port):
        run_command("send-test-text haneul 010-5550-1001", **build_gateway_environment(port))

    assert [(text.sender_number, text.phone) for text in texts] == [("02-555-0100", "+821055501001")]


def test_send_test_text_reports_a_gateway_that_is_down(run_command, academy):
    port = find_free_port()
    with run_smtp_server(TextHandler(print), port=port):
        environment = build_gateway_environment(port)

    assert_one_line_error(run_command("send-test-text haneul 010-5550-1001", **environment), "The gateway at")


def test_import_roster_dry_run_lists_each_student_and_number_and_stores_nothing(import_lines, session):
    result = import_lines(["이름,반,모", "한서윤,수학 A,1055501001"], "--dry-run")

    assert "row 2: 한서윤 | 수학 A | 어머니 010-5550-1001" in result.stdout
    assert list_phones(session) == []


@pytest.mark.parametrize(("reply", "expected"), [("y\n", ["+821055501001"]), ("n\n", [])])
def test_import_roster_imports_only_after_confirmation(import_lines, session, reply, expected):
    import_lines(["이름,모", "한서윤,010-5550-1001"], stdin=reply)

    assert list_phones(session) == expected


def test_import_roster_says_how_to_decide_an_ambiguous_column(import_lines):
    assert_one_line_error(
        import_lines(["이름,연락처", "한서윤,010-5550-1001"], "--yes"), "--column LETTER=ROLE"
    )


def test_import_roster_uses_the_given_role(import_lines, session):
    import_lines(["이름,연락처", "한서윤,010-5550-1001"], "--yes --column b=guardian-phone")

    assert list_phones(session) == ["+821055501001"]


@pytest.mark.parametrize(
    ("options", "expected"),
    [
        ("", {"+821055501009"}),
        ("--accept-proposals", {"+821055501001"}),
        ("--answer 2=add", {"+821055501001", "+821055501009"}),
    ],
)
def test_import_roster_changes_a_number_only_as_answered(import_lines, session, options, expected):
    import_lines(["이름,반,모", "한서윤,수학,010-5550-1009"], "--yes")

    import_lines(["이름,반,모", "한서윤,수학,010-5550-1001"], f"--yes {options}")

    assert set(list_phones(session)) == expected


def test_import_roster_names_a_missing_file(run_command, academy, tmp_path):
    assert_one_line_error(run_command(["import-roster", "haneul", str(tmp_path / "a.csv")]), "Cannot read")

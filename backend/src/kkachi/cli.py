"""The operator's `kkachi` command."""

from typing import Annotated

import typer
from alembic.util import CommandError

from kkachi.academies import registration
from kkachi.auth import accounts
from kkachi.auth.credentials import find_staff_by_username, get_academy_by_code
from kkachi.auth.models import StaffRole
from kkachi.clock import get_current_time
from kkachi.command_context import (
    AcademyCode,
    exit_with_error,
    open_command_session,
    report_errors,
)
from kkachi.config import Settings, load_settings
from kkachi.delivery.provider import GatewayError
from kkachi.delivery.settings import GatewaySettings
from kkachi.delivery.smtp import send_test_text
from kkachi.migrations.runner import migrate_database
from kkachi.phone import format_phone
from kkachi.roster_import.command import import_roster
from kkachi.validation import validate_name, validate_phone

SENDER_NUMBER_HELP = "The number that parents see, as registered with the gateway."

# Plain tracebacks: the decorated ones can print local variables, such as a password.
app = typer.Typer(
    help="Operate a Kkachi server. Settings are read from the environment.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
    rich_markup_mode=None,
)


@app.command("migrate")
def run_migrations() -> None:
    """Create or update the database's tables."""
    settings = load_settings(Settings)
    with report_errors():
        try:
            migrate_database(str(settings.database_url))
        except CommandError as error:
            exit_with_error(f"{error}. A newer version of Kkachi may have migrated this database.")
    typer.echo("The database is up to date.")


@app.command()
def create_academy(
    academy_code: AcademyCode,
    name: Annotated[str, typer.Option(help="The academy's name.")],
    sender_number: Annotated[str, typer.Option(help=SENDER_NUMBER_HELP)],
    admin_username: Annotated[str, typer.Option(help="The first administrator's username.")],
    admin_name: Annotated[str, typer.Option(help="The first administrator's name.")],
    window_start: Annotated[str, typer.Option(metavar="HH:MM", help="No text is sent earlier.")] = "08:00",
    window_end: Annotated[str, typer.Option(metavar="HH:MM", help="No text is sent later.")] = "21:00",
    weekend_sending: Annotated[bool, typer.Option(help="Send texts on Saturday and Sunday.")] = False,
    mms: Annotated[bool, typer.Option(help="The academy subscribes to MMS.")] = False,
) -> None:
    """Register an academy and its first administrator."""
    with open_command_session() as (session, settings):
        values = registration.NewAcademy(
            code=academy_code,
            name=name,
            sender_number=sender_number,
            send_window_start=window_start,
            send_window_end=window_end,
            weekend_sending=weekend_sending,
            mms_enabled=mms,
        )
        # Everything else is checked before the password is asked for.
        registration.require_unused_code(session, values.code)
        admin = accounts.NewAccount(
            display_name=validate_name(admin_name),
            role=StaffRole.ADMIN,
            username=accounts.validate_username(admin_username),
            password=prompt_for_password(),
        )
        academy = registration.register_academy(session, settings, values=values, admin=admin)
    typer.echo(f"Created {academy.name}. Sign in at /admin with code {academy.code} as {admin.username}.")


@app.command()
def set_sender_number(
    academy_code: AcademyCode, sender_number: Annotated[str, typer.Argument(help=SENDER_NUMBER_HELP)]
) -> None:
    """Change the number that an academy's texts come from."""
    with open_command_session() as (session, _):
        academy = get_academy_by_code(session, academy_code)
        registration.update_sender_number(session, academy=academy, sender_number=sender_number)
    typer.echo(f"{academy.name} now sends from {academy.sender_number}.")


@app.command()
def reset_password(academy_code: AcademyCode, username: str) -> None:
    """Set an account's password and sign it out everywhere."""
    with open_command_session() as (session, settings):
        academy = get_academy_by_code(session, academy_code)
        staff = find_staff_by_username(session, academy=academy, username=username)
        if staff is None:
            exit_with_error(f"No account of academy code={academy.code!r} has username={username!r}")
        # The lookup locked the account, which must not stay locked during the prompt.
        session.commit()
        password = prompt_for_password()
        accounts.reset_password(session, settings, staff=staff, password=password, now=get_current_time())
    typer.echo(f"Changed the password of {staff.display_name}, who is now signed out everywhere.")
    if not staff.active:
        typer.echo("The account is disabled. An administrator can enable it in the console.")


@app.command("send-test-text")
def run_test_text(
    academy_code: AcademyCode, phone: Annotated[str, typer.Argument(help="Your own mobile number.")]
) -> None:
    """Send one text through the gateway now, from an academy's number."""
    gateway_settings = load_settings(GatewaySettings)
    with open_command_session() as (session, _):
        phone = validate_phone(phone)
        academy = get_academy_by_code(session, academy_code)
    body = f"[{academy.name}] Kkachi 시험 문자예요."
    try:
        message_id = send_test_text(
            gateway_settings, sender_number=academy.sender_number, phone=phone, body=body
        )
    except GatewayError as error:
        exit_with_error(f"The gateway at {gateway_settings.host}:{gateway_settings.port} failed: {error}")
    typer.echo(f"The gateway accepted a text to {format_phone(phone)} as {message_id}. Check the phone.")


app.command()(import_roster)


def prompt_for_password() -> str:
    password: str = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    return accounts.validate_password(password)

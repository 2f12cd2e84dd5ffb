"""What every `kkachi` command needs: a database session and one-line errors."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated, NoReturn

import typer
from psycopg.errors import UndefinedColumn, UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session

from kkachi.config import Settings, describe_problem, load_settings
from kkachi.errors import ApplicationError
from kkachi.resources import open_resources
from kkachi.validation import InvalidValueError

AcademyCode = Annotated[str, typer.Argument(help="The code that the academy's staff sign in with.")]


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {' '.join(message.split())}", err=True)
    raise typer.Exit(1)


@contextmanager
def report_errors() -> Iterator[None]:
    try:
        yield
    except (ApplicationError, InvalidValueError) as error:
        exit_with_error(str(error))
    except ValidationError as error:
        exit_with_error(
            "; ".join(f"{problem['loc'][0]}: {describe_problem(problem)}" for problem in error.errors())
        )
    except DBAPIError as error:
        if isinstance(error.orig, UndefinedTable | UndefinedColumn):
            exit_with_error("The database is not migrated. Run `kkachi migrate`.")
        exit_with_error(f"PostgreSQL at DATABASE_URL: {str(error.orig).splitlines()[0]}")


@contextmanager
def open_command_session() -> Iterator[tuple[Session, Settings]]:
    settings = load_settings(Settings)
    with report_errors(), open_resources(settings) as resources, resources.session_factory() as session:
        yield session, settings

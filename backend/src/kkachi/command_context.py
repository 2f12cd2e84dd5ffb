"""What every `kkachi` command needs: its settings, a database session and one-line errors."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated, NoReturn, TypeVar

import typer
from psycopg.errors import UndefinedColumn, UndefinedTable
from pydantic import ValidationError
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session

from kkachi.config import Settings
from kkachi.errors import ApplicationError
from kkachi.resources import open_resources
from kkachi.validation import InvalidValueError

SettingsModel = TypeVar("SettingsModel", bound=BaseSettings)
AcademyCode = Annotated[str, typer.Argument(help="The code that the academy's staff sign in with.")]


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {' '.join(message.split())}", err=True)
    raise typer.Exit(1)


def describe_problem(problem: ErrorDetails) -> str:
    return problem["msg"].removeprefix("Value error, ")


def load_settings(model: type[SettingsModel]) -> SettingsModel:
    try:
        return model()
    except ValidationError as error:
        descriptions = []
        for problem in error.errors():
            # A problem without a location concerns several settings, and names them itself.
            description = "not set" if problem["type"] == "missing" else describe_problem(problem)
            if problem["loc"]:
                variable_name = f"{model.model_config['env_prefix']}{problem['loc'][0]}".upper()
                description = f"{variable_name}: {description}"
            descriptions.append(description)
        exit_with_error("; ".join(descriptions))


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

"""The `kkachi import-roster` command."""

from pathlib import Path
from typing import Annotated

import typer

from kkachi.auth.credentials import get_academy_by_code
from kkachi.clock import get_current_time
from kkachi.command_context import AcademyCode, exit_with_error, open_command_session
from kkachi.roster_import import service
from kkachi.roster_import.columns import ColumnRole
from kkachi.roster_import.limits import MAX_FILE_BYTES
from kkachi.roster_import.printing import format_columns, format_plan, format_summary
from kkachi.roster_import.problems import FileProblem, RosterFileError

COLUMN_HELP = f"Use --column LETTER=ROLE, where ROLE is one of: {', '.join(ColumnRole)}."
PROBLEMS_SOLVED_BY_COLUMN_OPTION = {FileProblem.COLUMN_UNDECIDED, FileProblem.NAME_COLUMN_COUNT}


def import_roster(
    academy_code: AcademyCode,
    file: Annotated[Path, typer.Argument(help="An XLSX or CSV file.")],
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Show the preview and change nothing.")] = False,
    yes: Annotated[bool, typer.Option("--yes", help="Import without asking for confirmation.")] = False,
    sheet: Annotated[str | None, typer.Option(help="The sheet to read instead of the first.")] = None,
    header_row: Annotated[int | None, typer.Option(min=0, help="The header's row, or 0 for none.")] = None,
    column: Annotated[list[str] | None, typer.Option(metavar="LETTER=ROLE", help=COLUMN_HELP)] = None,
    answer: Annotated[
        list[str] | None, typer.Option(metavar="ROW=CHOICE", help="Answer a question of the preview.")
    ] = None,
    accept_proposals: Annotated[
        bool, typer.Option("--accept-proposals", help="Answer each question with its proposed update.")
    ] = False,
) -> None:
    """Preview and import an academy's student list."""
    with open_command_session() as (session, _):
        options = service.ImportOptions(
            sheet_name=sheet,
            header_row_number=header_row,
            role_by_letter={letter.upper(): role for letter, role in split_assignments(column)},
            answer_by_row_number=dict(split_assignments(answer)),
        )
        academy = get_academy_by_code(session, academy_code)
        try:
            table = service.read_table(read_file(file), options)
            typer.echo("\n".join(format_columns(table)))
            plan = service.preview_import(session, table, options, academy_id=academy.id)
        except RosterFileError as error:
            is_solvable = error.problem in PROBLEMS_SOLVED_BY_COLUMN_OPTION
            exit_with_error(f"{error} {COLUMN_HELP}" if is_solvable else str(error))
        if accept_proposals:
            service.accept_proposals(options, plan)
            plan = service.preview_import(session, table, options, academy_id=academy.id)
        typer.echo("\n".join([*format_plan(plan), format_summary(plan.build_summary())]))

        if dry_run:
            typer.echo("Dry run: nothing was changed.")
            return
        if plan.open_questions:
            exit_with_error("Nothing was imported. Answer the questions with --answer or --accept-proposals.")
        if plan.is_empty:
            typer.echo("There is nothing to import.")
            return
        if not yes:
            typer.confirm(f"Import into {academy.name}?", abort=True)
        try:
            service.confirm_import(
                session, table, options, academy=academy, digest=plan.compute_digest(), now=get_current_time()
            )
        except service.StalePreviewError:
            exit_with_error("The roster changed after the preview, so nothing was imported. Run this again.")
        session.commit()
    typer.echo("Imported.")


def read_file(path: Path) -> bytes:
    try:
        with path.open("rb") as file:
            # One byte more than the limit is enough to refuse a larger file.
            return file.read(MAX_FILE_BYTES + 1)
    except OSError as error:
        exit_with_error(f"Cannot read {path}: {error.strerror}")


def split_assignments(assignments: list[str] | None) -> list[tuple[str, str]]:
    pairs = []
    for assignment in assignments or []:
        name, _, value = assignment.partition("=")
        if not (name and value):
            exit_with_error(f"{assignment!r} does not have the form NAME=VALUE")
        pairs.append((name, value))
    return pairs

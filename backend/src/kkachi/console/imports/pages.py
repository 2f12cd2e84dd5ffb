"""Renders the steps of the roster import."""

from http import HTTPStatus

from fastapi import Request, Response
from sqlalchemy.orm import Session

from kkachi.console.forms import Form
from kkachi.console.rendering import render_page
from kkachi.roster_import import service, uploads
from kkachi.roster_import.columns import Table, find_column_problem
from kkachi.roster_import.limits import MAX_FILE_BYTES, MAX_FILE_MEGABYTES, MAX_ROW_COUNT
from kkachi.roster_import.models import RosterUpload
from kkachi.roster_import.problems import FileProblem, RosterFileError

# Starlette reads at most 1,000 fields of a form. The next questions are shown once these are answered.
MAX_SHOWN_QUESTION_COUNT = 100


def get_upload_path(upload: RosterUpload) -> str:
    return f"/admin/import/{upload.id}"


def render_upload_page(request: Request, error: RosterFileError | None = None) -> Response:
    return render_page(
        request,
        "imports/upload.html",
        status_code=HTTPStatus.UNPROCESSABLE_ENTITY if error else HTTPStatus.OK,
        error=error,
        size_error=RosterFileError(FileProblem.FILE_TOO_LARGE, limit=MAX_FILE_MEGABYTES),
        max_file_bytes=MAX_FILE_BYTES,
        max_file_megabytes=MAX_FILE_MEGABYTES,
        max_row_count=MAX_ROW_COUNT,
    )


def render_columns_page(
    request: Request,
    upload: RosterUpload,
    table: Table,
    *,
    error: RosterFileError | None = None,
    source_form: Form | None = None,
) -> Response:
    source_values = {"sheet_name": table.sheet.name or "", "header_row_number": str(table.header.number)}
    return render_page(
        request,
        "imports/columns.html",
        status_code=HTTPStatus.UNPROCESSABLE_ENTITY if error or source_form else HTTPStatus.OK,
        current_path=f"{get_upload_path(upload)}/columns",
        upload_path=get_upload_path(upload),
        upload=upload,
        table=table,
        problem_by_letter={column.letter: find_column_problem(column) for column in table.columns},
        error=error,
        source_form=source_form or Form.from_values(source_values),
    )


def render_preview_page(
    request: Request, session: Session, upload: RosterUpload, *, is_stale: bool = False
) -> Response:
    """Render the columns instead while they do not allow a preview."""
    table = uploads.read_upload(upload)
    try:
        plan = service.preview_import(
            session, table, uploads.get_options(upload), academy_id=upload.academy_id
        )
    except RosterFileError as error:
        return render_columns_page(request, upload, table, error=error)
    return render_page(
        request,
        "imports/preview.html",
        status_code=HTTPStatus.CONFLICT if is_stale else HTTPStatus.OK,
        current_path=get_upload_path(upload),
        upload_path=get_upload_path(upload),
        upload=upload,
        plan=plan,
        shown_questions=plan.open_questions[:MAX_SHOWN_QUESTION_COUNT],
        is_stale=is_stale,
    )

"""The roster import's routes: upload, columns, preview and confirmation."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response
from pydantic import BaseModel, Field
from starlette.datastructures import UploadFile

from kkachi.clock import get_current_time
from kkachi.console.forms import SubmittedForm
from kkachi.console.imports.pages import (
    get_upload_path,
    render_columns_page,
    render_preview_page,
    render_upload_page,
)
from kkachi.console.rendering import build_xlsx_response, redirect_to, render_page
from kkachi.console.security import CurrentAdmin, SubmittedData
from kkachi.console.translation import get_language
from kkachi.dependencies import DatabaseSession
from kkachi.roster_import import service, uploads
from kkachi.roster_import.columns import ColumnRole
from kkachi.roster_import.limits import MAX_FILE_BYTES, MAX_ROW_COUNT
from kkachi.roster_import.models import RosterUpload
from kkachi.roster_import.problems import FileProblem, RosterFileError
from kkachi.roster_import.reading import format_cell
from kkachi.roster_import.service import ImportOptions, StalePreviewError
from kkachi.roster_import.template import build_template

# Starlette refuses a larger body in plain text. Up to this size, the page can name the limit.
MAX_UPLOAD_BODY_BYTES = 2 * MAX_FILE_BYTES

router = APIRouter(prefix="/import")


class SourceSelection(BaseModel):
    sheet_name: str | None = None
    header_row_number: int = Field(ge=0, le=MAX_ROW_COUNT)


def get_requested_upload(upload_id: UUID, admin: CurrentAdmin, session: DatabaseSession) -> RosterUpload:
    """The row stays locked during the request, so a second confirmation waits and finds the result."""
    return uploads.lock_upload(
        session, academy_id=admin.academy_id, upload_id=upload_id, now=get_current_time()
    )


RequestedUpload = Annotated[RosterUpload, Depends(get_requested_upload)]


@router.get("")
def show_upload_form(request: Request) -> Response:
    return render_upload_page(request)


@router.get("/template")
def download_template(request: Request) -> Response:
    return build_xlsx_response(build_template(get_language(request)), filename="kkachi-roster.xlsx")


@router.post("", max_body_size=MAX_UPLOAD_BODY_BYTES)
def upload_roster(
    request: Request, form_data: SubmittedData, admin: CurrentAdmin, session: DatabaseSession
) -> Response:
    file = form_data.get("file")
    if not isinstance(file, UploadFile) or not file.filename:
        return render_upload_page(request, RosterFileError(FileProblem.NO_FILE))
    try:
        upload = uploads.create_upload(
            session,
            academy_id=admin.academy_id,
            file_name=format_cell(file.filename),
            file_data=file.file.read(),
            now=get_current_time(),
        )
    except RosterFileError as error:
        return render_upload_page(request, error)
    return redirect_to(request, f"{get_upload_path(upload)}/columns")


@router.get("/{upload_id}/columns")
def show_columns(request: Request, upload: RequestedUpload) -> Response:
    if upload.is_confirmed:
        return redirect_to(request, get_upload_path(upload))
    return render_columns_page(request, upload, uploads.read_upload(upload))


@router.post("/{upload_id}/source")
def select_source(
    request: Request, upload: RequestedUpload, form: SubmittedForm, session: DatabaseSession
) -> Response:
    """Read another sheet or header row, which discards the roles and answers chosen so far."""
    if upload.is_confirmed:
        return redirect_to(request, get_upload_path(upload))
    table = uploads.read_upload(upload)
    with form.collect_errors():
        selection = form.parse_values(SourceSelection)
    if form.errors:
        return render_columns_page(request, upload, table, source_form=form)

    options = ImportOptions(sheet_name=selection.sheet_name)
    # Another sheet's header is detected, unless the row was changed as well.
    if selection.sheet_name == table.sheet.name or selection.header_row_number != table.header.number:
        options.header_row_number = selection.header_row_number
    try:
        uploads.select_source(session, upload, options)
    except RosterFileError as error:
        return render_columns_page(request, upload, table, error=error)
    return redirect_to(request, f"{get_upload_path(upload)}/columns")


@router.post("/{upload_id}/columns")
def save_columns(
    request: Request, upload: RequestedUpload, form: SubmittedForm, session: DatabaseSession
) -> Response:
    if upload.is_confirmed:
        return redirect_to(request, get_upload_path(upload))
    options = uploads.get_options(upload)
    table = uploads.read_upload(upload)
    role_by_letter = {
        column.letter: ColumnRole(value)
        for column in table.columns
        if (value := form.values.get(f"column.{column.letter}")) in list(ColumnRole)
    }
    if role_by_letter != options.role_by_letter:
        options.role_by_letter = role_by_letter
        options.answer_by_row_number = {}
    uploads.save_options(session, upload, options)
    return redirect_to(request, get_upload_path(upload))


@router.get("/{upload_id}")
def show_import(request: Request, upload: RequestedUpload, session: DatabaseSession) -> Response:
    if upload.is_confirmed:
        return render_page(request, "imports/result.html", upload=upload)
    return render_preview_page(request, session, upload)


@router.post("/{upload_id}/answers")
def save_answers(
    request: Request, upload: RequestedUpload, form: SubmittedForm, session: DatabaseSession
) -> Response:
    if upload.is_confirmed:
        return redirect_to(request, get_upload_path(upload))
    options = uploads.get_options(upload)
    try:
        plan = service.preview_import(
            session, uploads.read_upload(upload), options, academy_id=upload.academy_id
        )
    except RosterFileError:
        return redirect_to(request, get_upload_path(upload))
    if "accept_proposals" in form.values:
        service.accept_proposals(options, plan)
    for question in plan.open_questions:
        if choice := question.find_choice(form.values.get(f"answer.{question.entry.row_number}")):
            options.answer_by_row_number[question.entry.row_number] = choice.key
    if "clear_answers" in form.values:
        options.answer_by_row_number = {}
    uploads.save_options(session, upload, options)
    return redirect_to(request, get_upload_path(upload))


@router.post("/{upload_id}/confirm")
def confirm_import(
    request: Request,
    upload: RequestedUpload,
    form: SubmittedForm,
    admin: CurrentAdmin,
    session: DatabaseSession,
) -> Response:
    digest = form.values.get("digest", "")
    try:
        uploads.confirm_upload(session, upload, academy=admin.academy, digest=digest, now=get_current_time())
    except (StalePreviewError, RosterFileError):
        return render_preview_page(request, session, upload, is_stale=True)
    return redirect_to(request, get_upload_path(upload))

"""Keeps a console upload between the steps of its import."""

from datetime import datetime, timedelta
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from kkachi.academies.models import Academy
from kkachi.errors import ErrorCode, NotFoundError
from kkachi.roster_import.columns import Table, build_table
from kkachi.roster_import.models import RosterUpload
from kkachi.roster_import.problems import FileProblem, RosterFileError
from kkachi.roster_import.reading import Sheet
from kkachi.roster_import.service import ImportOptions, confirm_import, read_table

UPLOAD_LIFETIME = timedelta(days=1)
SHEET_ADAPTER = TypeAdapter(Sheet)


def create_upload(
    session: Session, *, academy_id: UUID, file_name: str, file_data: bytes, now: datetime
) -> RosterUpload:
    """Raise `RosterFileError`, and store nothing, if `file_data` cannot be read."""
    options = ImportOptions()
    table = read_table(file_data, options)
    if not table.data_rows and len(table.sheet.all_sheet_names) <= 1:
        raise RosterFileError(FileProblem.EMPTY)
    upload = RosterUpload(academy_id=academy_id, file_name=file_name, file_data=file_data, created_at=now)
    upload.sheet = SHEET_ADAPTER.dump_python(table.sheet)
    session.add(upload)
    save_options(session, upload, options)
    return upload


def lock_upload(session: Session, *, academy_id: UUID, upload_id: UUID, now: datetime) -> RosterUpload:
    upload = session.scalar(
        select(RosterUpload)
        .where(
            RosterUpload.id == upload_id,
            RosterUpload.academy_id == academy_id,
            RosterUpload.created_at > now - UPLOAD_LIFETIME,
        )
        .with_for_update()
    )
    if upload is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"No roster upload has upload_id={upload_id}")
    return upload


def get_options(upload: RosterUpload) -> ImportOptions:
    return ImportOptions.model_validate(upload.options)


def save_options(session: Session, upload: RosterUpload, options: ImportOptions) -> None:
    upload.options = options.model_dump(mode="json")
    session.commit()


def read_upload(upload: RosterUpload) -> Table:
    options = get_options(upload)
    sheet = SHEET_ADAPTER.validate_python(upload.sheet)
    return build_table(sheet, header_row_number=options.header_row_number, roles=options.role_by_letter)


def select_source(session: Session, upload: RosterUpload, options: ImportOptions) -> None:
    """Read the sheet and header row of `options`. A `RosterFileError` leaves `upload` as it is."""
    upload.sheet = SHEET_ADAPTER.dump_python(read_table(upload.file_data, options).sheet)
    save_options(session, upload, options)


def confirm_upload(
    session: Session, upload: RosterUpload, *, academy: Academy, digest: str, now: datetime
) -> None:
    """`upload` must be locked. Confirming it a second time does nothing."""
    if upload.is_confirmed:
        return
    table = read_upload(upload)
    summary = confirm_import(session, table, get_options(upload), academy=academy, digest=digest, now=now)
    upload.summary = summary.model_dump()
    upload.file_data = b""
    upload.sheet = None
    upload.options = {}
    session.commit()


def delete_expired_uploads(session: Session, *, now: datetime) -> None:
    session.execute(delete(RosterUpload).where(RosterUpload.created_at <= now - UPLOAD_LIFETIME))
    session.commit()

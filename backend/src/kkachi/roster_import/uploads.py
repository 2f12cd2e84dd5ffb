"""Keeps a console upload between the steps of its import."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from kkachi.academies.models import Academy
from kkachi.errors import ErrorCode, NotFoundError
from kkachi.roster_import.models import RosterUpload
from kkachi.roster_import.problems import FileProblem, RosterFileError
from kkachi.roster_import.service import ImportOptions, confirm_import, read_table

UPLOAD_LIFETIME = timedelta(days=1)


def create_upload(
    session: Session, *, academy_id: UUID, file_name: str, file_data: bytes, now: datetime
) -> RosterUpload:
    """Raise `RosterFileError`, and store nothing, if `file_data` cannot be read."""
    options = ImportOptions()
    sheet = read_table(file_data, options).sheet
    if not sheet.rows:
        raise RosterFileError(FileProblem.EMPTY)
    upload = RosterUpload(academy_id=academy_id, file_name=file_name, file_data=file_data, created_at=now)
    upload.options = options.model_dump(mode="json")
    session.add(upload)
    session.commit()
    return upload


def get_upload(
    session: Session, *, academy_id: UUID, upload_id: UUID, now: datetime, lock: bool = False
) -> RosterUpload:
    query = select(RosterUpload).where(
        RosterUpload.id == upload_id,
        RosterUpload.academy_id == academy_id,
        RosterUpload.created_at > now - UPLOAD_LIFETIME,
    )
    upload = session.scalar(query.with_for_update() if lock else query)
    if upload is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"No roster upload has upload_id={upload_id}")
    return upload


def get_options(upload: RosterUpload) -> ImportOptions:
    return ImportOptions.model_validate(upload.options)


def save_options(session: Session, upload: RosterUpload, options: ImportOptions) -> None:
    upload.options = options.model_dump(mode="json")
    session.commit()


def confirm_upload(
    session: Session, *, academy: Academy, upload_id: UUID, digest: str, now: datetime
) -> None:
    """A second confirmation waits for the first one's lock, and then does nothing."""
    upload = get_upload(session, academy_id=academy.id, upload_id=upload_id, now=now, lock=True)
    if upload.summary is None:
        options = get_options(upload)
        table = read_table(upload.file_data, options)
        summary = confirm_import(session, table, options, academy=academy, digest=digest, now=now)
        upload.summary = summary.model_dump()
        upload.file_data = b""
        upload.options = {}
    session.commit()


def delete_expired_uploads(session: Session, *, now: datetime) -> None:
    session.execute(delete(RosterUpload).where(RosterUpload.created_at <= now - UPLOAD_LIFETIME))
    session.commit()

"""Previews and confirms an import, for the console and the command alike."""

from datetime import datetime
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.orm import Session

from kkachi.academies.locking import lock_academy
from kkachi.academies.models import Academy
from kkachi.roster_import.applying import apply_plan
from kkachi.roster_import.columns import ColumnRole, Table, build_table, resembles_roster
from kkachi.roster_import.planning import ImportPlan, ImportSummary, build_plan
from kkachi.roster_import.reading import read_sheet
from kkachi.roster_import.stored_roster import load_roster


class ImportOptions(BaseModel):
    """What the person who imports has chosen. The rest is detected."""

    sheet_name: str | None = None
    header_row_number: int | None = None
    role_by_letter: dict[str, ColumnRole] = {}
    answer_by_row_number: dict[int, str] = {}


class StalePreviewError(Exception):
    """The plan is no longer the one that was previewed, or it has open questions. Nothing was written."""


def read_table(file_data: bytes, options: ImportOptions) -> Table:
    sheet = read_sheet(file_data, sheet_name=options.sheet_name, is_roster=resembles_roster)
    return build_table(sheet, header_row_number=options.header_row_number, roles=options.role_by_letter)


def preview_import(session: Session, table: Table, options: ImportOptions, *, academy_id: UUID) -> ImportPlan:
    return build_plan(table, load_roster(session, academy_id=academy_id), options.answer_by_row_number)


def accept_proposals(options: ImportOptions, plan: ImportPlan) -> None:
    for question in plan.open_questions:
        if question.proposal:
            options.answer_by_row_number[question.entry.row_number] = question.proposal.key


def confirm_import(
    session: Session, table: Table, options: ImportOptions, *, academy: Academy, digest: str, now: datetime
) -> ImportSummary:
    """Apply the plan only if it still has the previewed `digest`. The caller commits."""
    lock_academy(session, academy.id)
    roster = load_roster(session, academy_id=academy.id)
    plan = build_plan(table, roster, options.answer_by_row_number)
    if plan.open_questions or plan.compute_digest() != digest:
        raise StalePreviewError(f"The plan for academy_id={academy.id} is not the one with digest={digest!r}")
    if not plan.is_empty:
        apply_plan(session, plan, roster, academy_id=academy.id, today=academy.get_local_date(now))
    return plan.build_summary()

"""An administrator's correction of one student's day. It is appended to the log and erases nothing."""

from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.orm import Session

from kkachi.attendance.day_summary import PRESENT_STATUSES, DaySummary, summarize_day
from kkachi.attendance.models import AttendanceChange, AttendanceStatus
from kkachi.attendance.records import write_status
from kkachi.attendance.rules import validate_attendance_date
from kkachi.auth.models import StaffAccount
from kkachi.validation import InvalidValueError, ValueErrorCode


class Correction(BaseModel):
    arrival_status: Literal[
        AttendanceStatus.ARRIVED, AttendanceStatus.LATE, AttendanceStatus.ABSENT, AttendanceStatus.NOT_PRESENT
    ]
    has_left: bool = False
    # The number of changes that the administrator saw.
    version: int


def list_day_changes(session: Session, *, student_id: UUID, day: date) -> list[tuple[AttendanceChange, str]]:
    """Return the day's changes in order, each with the name of the staff member who made it."""
    rows = session.execute(
        select(AttendanceChange, StaffAccount.display_name)
        .join(StaffAccount)
        .where(AttendanceChange.student_id == student_id, AttendanceChange.date == day)
        .order_by(AttendanceChange.version)
    )
    return [(change, staff_name) for change, staff_name in rows]


def list_correcting_statuses(summary: DaySummary, correction: Correction) -> list[AttendanceStatus]:
    """Return the statuses to append to the log, so that its summary matches `correction`."""
    has_left = correction.has_left and correction.arrival_status in PRESENT_STATUSES
    if (correction.arrival_status, has_left) == (summary.arrival_status, summary.has_left):
        return []
    if not has_left:
        return [correction.arrival_status]
    if correction.arrival_status == summary.arrival_status:
        return [AttendanceStatus.LEFT]
    return [correction.arrival_status, AttendanceStatus.LEFT]


def correct_day(
    session: Session,
    *,
    staff: StaffAccount,
    student_id: UUID,
    day: date,
    correction: Correction,
    now: datetime,
) -> None:
    validate_attendance_date(day, today=staff.academy.get_local_date(now))
    stale_version_error = InvalidValueError(
        ValueErrorCode.STALE_VERSION, f"version={correction.version} is not the latest", field="version"
    )
    changes = [change for change, _ in list_day_changes(session, student_id=student_id, day=day)]
    if len(changes) != correction.version:
        raise stale_version_error

    stored_status = changes[-1].status if changes else AttendanceStatus.NOT_PRESENT
    for status in list_correcting_statuses(summarize_day(changes, staff.academy), correction):
        # The first write locks the record, so only it can lose to a phone.
        written_records = write_status(
            session,
            staff=staff,
            day=day,
            status=status,
            replaceable=[(student_id, stored_status)],
            now=now,
            is_correction=True,
        )
        if not written_records:
            raise stale_version_error
        stored_status = status
    session.commit()

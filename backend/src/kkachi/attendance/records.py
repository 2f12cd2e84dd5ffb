"""The statements that read and write attendance records."""

from collections.abc import Collection
from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Date, Select, and_, func, literal, select, text
from sqlalchemy.orm import Session

from kkachi.attendance.models import AttendanceRecord, AttendanceStatus
from kkachi.attendance.schemas import AttendanceRecordResponse
from kkachi.auth.models import StaffAccount
from kkachi.events.publisher import publish_after_commit
from kkachi.events.schemas import AttendanceEvent
from kkachi.roster.models import Student

# One statement compares, writes and logs, so concurrent marks need no further locking. ON CONFLICT repeats
# the comparison on the latest row version, and ORDER BY gives bulk writes one lock order.
WRITE_STATUS_STATEMENT = text("""
    WITH replaceable (student_id, status) AS (
        SELECT * FROM unnest(CAST(:student_ids AS uuid[]), CAST(:stored_statuses AS attendancestatus[]))
    ), written AS (
        INSERT INTO attendance_records AS record (student_id, date, status, changed_by, changed_at, version)
        SELECT DISTINCT student.id, CAST(:day AS date), CAST(:status AS attendancestatus), :staff_id, :now, 1
        FROM replaceable
        JOIN students AS student ON student.id = replaceable.student_id
        LEFT JOIN attendance_records AS stored ON stored.student_id = student.id AND stored.date = :day
        WHERE student.academy_id = :academy_id AND replaceable.status = coalesce(stored.status, 'notPresent')
        ORDER BY student.id
        ON CONFLICT (student_id, date) DO UPDATE
        SET status = excluded.status, changed_by = excluded.changed_by, changed_at = excluded.changed_at,
            version = record.version + 1
        WHERE (record.student_id, record.status) IN (SELECT * FROM replaceable)
        RETURNING student_id, date, version, status, changed_by, changed_at
    )
    INSERT INTO attendance_changes (student_id, date, version, status, changed_by, changed_at, is_correction)
    SELECT *, :is_correction FROM written
    RETURNING student_id, version
""")


def write_status(
    session: Session,
    *,
    staff: StaffAccount,
    day: date,
    status: AttendanceStatus,
    replaceable: Collection[tuple[UUID, AttendanceStatus]],
    now: datetime,
    is_correction: bool = False,
) -> list[AttendanceRecordResponse]:
    """Set `status` where the (student id, stored status) pair is in `replaceable`. The caller commits."""
    # `version` orders changes. Fractions of a second would only add 10% to the compressed day list.
    now = now.replace(microsecond=0)
    rows = session.execute(
        WRITE_STATUS_STATEMENT,
        {
            "student_ids": [student_id for student_id, _ in replaceable],
            "stored_statuses": [stored_status.value for _, stored_status in replaceable],
            "academy_id": staff.academy_id,
            "staff_id": staff.id,
            "day": day,
            "status": status.value,
            "now": now,
            "is_correction": is_correction,
        },
    )
    records = [
        AttendanceRecordResponse(
            student_id=student_id,
            date=day,
            status=status,
            changed_by=staff.id,
            changed_by_name=staff.display_name,
            changed_at=now,
            version=version,
        )
        for student_id, version in rows
    ]
    if records:
        publish_after_commit(session, staff.academy_id, AttendanceEvent(records=records))
    return records


def select_student_states(*, academy_id: UUID, day: date) -> Select[*tuple[Any, ...]]:
    """Select the `AttendanceState` fields of the academy's students, with or without a record."""
    return (
        select(
            Student.id.label("student_id"),
            func.coalesce(AttendanceRecord.status, AttendanceStatus.NOT_PRESENT).label("status"),
            AttendanceRecord.changed_by,
            StaffAccount.display_name.label("changed_by_name"),
            AttendanceRecord.changed_at,
            func.coalesce(AttendanceRecord.version, 0).label("version"),
        )
        .outerjoin(
            AttendanceRecord, and_(AttendanceRecord.student_id == Student.id, AttendanceRecord.date == day)
        )
        .outerjoin(StaffAccount, StaffAccount.id == AttendanceRecord.changed_by)
        .where(Student.academy_id == academy_id)
    )


def read_records(
    session: Session, *, academy_id: UUID, day: date, student_ids: Collection[UUID]
) -> list[AttendanceRecordResponse]:
    rows = session.execute(
        select_student_states(academy_id=academy_id, day=day)
        .add_columns(literal(day, Date).label("date"))
        .where(Student.id.in_(student_ids))
    )
    return [AttendanceRecordResponse.model_validate(row) for row in rows]

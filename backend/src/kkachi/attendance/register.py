"""The monthly attendance register: students by days, built from the change log."""

from calendar import monthrange
from collections import Counter, defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_, select
from sqlalchemy.orm import Session

from kkachi.academies.models import Academy
from kkachi.attendance.day_summary import ChangeValues, DaySummary, summarize_day
from kkachi.attendance.models import AttendanceChange, AttendanceRecord, AttendanceStatus
from kkachi.roster.enrollments import build_overlap_condition, list_class_names
from kkachi.roster.models import AcademyClass, ClassSession, Enrollment, Student
from kkachi.roster.search import build_class_condition
from kkachi.roster.sessions import IS_SESSION_HELD

UNMARKED_DAY = DaySummary()


@dataclass(frozen=True)
class RegisterRow:
    student: Student
    class_names: list[str]
    # A day appears if the student has a mark, or had a class up to today.
    summaries: dict[date, DaySummary]

    @property
    def totals(self) -> dict[str, int]:
        """`present` includes the late days."""
        counts = Counter(summary.arrival_status for summary in self.summaries.values())
        return {
            "present": counts[AttendanceStatus.ARRIVED] + counts[AttendanceStatus.LATE],
            "late": counts[AttendanceStatus.LATE],
            "absent": counts[AttendanceStatus.ABSENT],
            "not_present": counts[AttendanceStatus.NOT_PRESENT],
        }


def list_month_days(month: date) -> list[date]:
    _, day_count = monthrange(month.year, month.month)
    return [month.replace(day=day_number) for day_number in range(1, day_count + 1)]


def build_register_condition(days: list[date], *, class_id: UUID | None) -> ColumnElement[bool]:
    """Match the students on the register. One who has left stays in the months that they attended."""
    is_in_month = build_overlap_condition(days[0], days[-1])
    if class_id is not None:
        return build_class_condition(class_id, is_in_month)
    return or_(
        Student.active,
        exists().where(Enrollment.student_id == Student.id, is_in_month),
        exists().where(
            AttendanceRecord.student_id == Student.id, AttendanceRecord.date.between(days[0], days[-1])
        ),
    )


def list_register_classes(session: Session, *, academy_id: UUID, days: list[date]) -> list[AcademyClass]:
    """Return the current classes, and the ended ones that had students on one of `days`."""
    had_students = exists().where(
        Enrollment.class_id == AcademyClass.id, build_overlap_condition(days[0], days[-1])
    )
    return list(
        session.scalars(
            select(AcademyClass)
            .where(AcademyClass.academy_id == academy_id, AcademyClass.active | had_students)
            .order_by(AcademyClass.name)
        )
    )


def build_register_rows(
    session: Session, *, academy: Academy, students: list[Student], days: list[date], today: date
) -> list[RegisterRow]:
    student_ids = [student.id for student in students]
    first_date, last_date = days[0], days[-1]
    summaries: dict[UUID, dict[date, DaySummary]] = defaultdict(dict)
    for student_id, day in list_class_days(session, student_ids, first_date, min(last_date, today)):
        summaries[student_id][day] = UNMARKED_DAY
    for (student_id, day), changes in group_changes(session, student_ids, first_date, last_date).items():
        summary = summarize_day(changes, academy)
        if summary.arrival_status is not AttendanceStatus.NOT_PRESENT:
            summaries[student_id][day] = summary

    class_names = list_class_names(session, student_ids, build_overlap_condition(first_date, last_date))
    return [RegisterRow(student, class_names[student.id], summaries[student.id]) for student in students]


def list_class_days(
    session: Session, student_ids: Collection[UUID], first_date: date, last_date: date
) -> list[tuple[UUID, date]]:
    """Return the (student id, date) pairs on which one of the student's classes was held."""
    rows = session.execute(
        select(Enrollment.student_id, ClassSession.date)
        .join(AcademyClass, AcademyClass.id == Enrollment.class_id)
        .join(
            ClassSession,
            and_(
                ClassSession.class_id == Enrollment.class_id,
                Enrollment.includes_date(ClassSession.date.expression),
            ),
        )
        .where(
            Enrollment.student_id.in_(student_ids),
            ClassSession.date.between(first_date, last_date),
            IS_SESSION_HELD,
        )
    )
    return [(student_id, day) for student_id, day in rows.all()]


def group_changes(
    session: Session, student_ids: Collection[UUID], first_date: date, last_date: date
) -> dict[tuple[UUID, date], list[ChangeValues]]:
    rows = session.connection().execute(
        select(
            AttendanceChange.student_id,
            AttendanceChange.date,
            AttendanceChange.status,
            AttendanceChange.changed_at,
            AttendanceChange.is_correction,
        )
        .where(
            AttendanceChange.student_id.in_(student_ids), AttendanceChange.date.between(first_date, last_date)
        )
        .order_by(AttendanceChange.version)
    )
    changes_by_student_day = defaultdict(list)
    for student_id, day, status, changed_at, is_correction in rows.all():
        changes_by_student_day[student_id, day].append(ChangeValues(day, status, changed_at, is_correction))
    return changes_by_student_day

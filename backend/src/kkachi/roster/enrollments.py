"""Class membership. A change takes effect from `today`, so past days keep their students."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kkachi.roster.models import AcademyClass, Enrollment

IS_ENROLLMENT_OPEN = Enrollment.end_date.is_(None)


def start_enrollments(session: Session, pairs: Collection[tuple[UUID, UUID]], *, today: date) -> None:
    """Enrol each (student id, class id) pair that is not enrolled yet. The caller commits."""
    rows = [
        {"student_id": student_id, "class_id": class_id, "start_date": today}
        for student_id, class_id in pairs
    ]
    if rows:
        session.execute(insert(Enrollment).on_conflict_do_nothing(), rows)


def end_enrollments(session: Session, condition: ColumnElement[bool], *, today: date) -> None:
    """End the open enrolments that match `condition`. The caller commits."""
    end_date = func.greatest(Enrollment.start_date, today)
    session.execute(update(Enrollment).where(condition, IS_ENROLLMENT_OPEN).values(end_date=end_date))


def build_overlap_condition(first_date: date, last_date: date) -> ColumnElement[bool]:
    """Match the enrolments that include a day from `first_date` to `last_date`."""
    return and_(
        Enrollment.start_date <= last_date,
        or_(IS_ENROLLMENT_OPEN, Enrollment.end_date > func.greatest(Enrollment.start_date, first_date)),
    )


def list_class_names(
    session: Session, student_ids: Collection[UUID], condition: ColumnElement[bool] = IS_ENROLLMENT_OPEN
) -> dict[UUID, list[str]]:
    """Return each student's class names, from the enrolments that match `condition`."""
    rows = session.execute(
        select(Enrollment.student_id, AcademyClass.name)
        .join(AcademyClass)
        .where(Enrollment.student_id.in_(student_ids), condition)
        .distinct()
        .order_by(AcademyClass.name)
    )
    names_by_student_id = defaultdict(list)
    for student_id, name in rows:
        names_by_student_id[student_id].append(name)
    return names_by_student_id


def list_enrolled_class_ids(session: Session, student_id: UUID) -> list[UUID]:
    return list(
        session.scalars(
            select(Enrollment.class_id).where(Enrollment.student_id == student_id, IS_ENROLLMENT_OPEN)
        )
    )

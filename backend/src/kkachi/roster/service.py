"""Reads of an academy's students and classes."""

from collections import defaultdict
from datetime import date
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, func, select
from sqlalchemy.orm import Session

from kkachi.roster.models import AcademyClass, Enrollment, Guardian, Student
from kkachi.roster.schemas import ClassResponse, GuardianResponse, StudentResponse


def select_class_ids(day: date) -> ColumnElement[list[UUID]]:
    """Return a column with the ids of the classes that the outer query's student is in on `day`."""
    class_ids = select(Enrollment.class_id).where(
        Enrollment.student_id == Student.id, Enrollment.includes_date(day)
    )
    return func.array(class_ids.correlate(Student).scalar_subquery(), type_=ARRAY(Uuid))


def list_students(session: Session, *, academy_id: UUID, today: date) -> list[StudentResponse]:
    is_listed = (Student.academy_id == academy_id) & Student.active
    guardian_rows = session.execute(
        select(Guardian.student_id, Guardian.id, Guardian.name, Guardian.phone)
        .join(Student)
        .where(is_listed)
        .order_by(Guardian.index)
    )
    guardians_by_student_id = defaultdict(list)
    for student_id, guardian_id, name, phone in guardian_rows:
        guardians_by_student_id[student_id].append(GuardianResponse(id=guardian_id, name=name, phone=phone))

    student_rows = session.execute(
        select(Student.id, Student.name, select_class_ids(today))
        .where(is_listed)
        .order_by(Student.name, Student.id)
    )
    return [
        StudentResponse(
            id=student_id, name=name, class_ids=class_ids, guardians=guardians_by_student_id[student_id]
        )
        for student_id, name, class_ids in student_rows
    ]


def list_classes(session: Session, *, academy_id: UUID) -> list[ClassResponse]:
    rows = session.execute(
        select(AcademyClass.id, AcademyClass.name)
        .where(AcademyClass.academy_id == academy_id, AcademyClass.active)
        .order_by(AcademyClass.name)
    )
    return [ClassResponse(id=class_id, name=name) for class_id, name in rows]

"""Reads of an academy's students and classes."""

from collections import defaultdict
from datetime import date
from uuid import UUID

from sqlalchemy import Select, Subquery, Uuid, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from kkachi.database import fetch_dicts
from kkachi.roster.models import AcademyClass, Enrollment, Guardian, Student
from kkachi.roster.schemas import ClassResponse, StudentResponse


def select_class_ids(*, academy_id: UUID, day: date) -> Subquery:
    """Select `student_id` and `class_ids` for each of the academy's students who is in a class on `day`."""
    return (
        select(
            Enrollment.student_id, func.array_agg(Enrollment.class_id, type_=ARRAY(Uuid)).label("class_ids")
        )
        .join(AcademyClass)
        .where(AcademyClass.academy_id == academy_id, Enrollment.includes_date(day))
        .group_by(Enrollment.student_id)
        .subquery()
    )


def list_students(session: Session, *, academy_id: UUID, today: date) -> list[StudentResponse]:
    is_listed = (Student.academy_id == academy_id) & Student.active
    guardian_query = (
        select(Guardian.student_id, Guardian.id, Guardian.name, Guardian.phone)
        .join(Student)
        .where(is_listed)
        .order_by(Guardian.index)
    )
    guardians_by_student_id = defaultdict(list)
    for guardian in fetch_dicts(session, guardian_query):
        guardians_by_student_id[guardian["student_id"]].append(guardian)

    enrolled = select_class_ids(academy_id=academy_id, day=today)
    student_query = (
        select(Student.id, Student.name, func.coalesce(enrolled.c.class_ids, []).label("class_ids"))
        .outerjoin(enrolled, enrolled.c.student_id == Student.id)
        .where(is_listed)
        .order_by(Student.name, Student.id)
    )
    return [
        StudentResponse(**student, guardians=guardians_by_student_id[student["id"]])
        for student in fetch_dicts(session, student_query)
    ]


def select_classes(*, academy_id: UUID) -> Select[UUID, str]:
    return (
        select(AcademyClass.id, AcademyClass.name)
        .where(AcademyClass.academy_id == academy_id, AcademyClass.active)
        .order_by(AcademyClass.name)
    )


def list_classes(session: Session, *, academy_id: UUID) -> list[ClassResponse]:
    return [ClassResponse(**row) for row in fetch_dicts(session, select_classes(academy_id=academy_id))]

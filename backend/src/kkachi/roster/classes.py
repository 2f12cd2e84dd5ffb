"""Classes, their weekly timetables and their students. A change takes effect from `today`."""

import re
from collections.abc import Collection
from datetime import date, time
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, BeforeValidator, Field
from sqlalchemy import delete, extract, func, select, tuple_
from sqlalchemy.orm import Session, selectinload

from kkachi.academies.locking import lock_academy
from kkachi.errors import ErrorCode, NotFoundError
from kkachi.roster.enrollments import IS_ENROLLMENT_OPEN, end_enrollments, start_enrollments
from kkachi.roster.models import AcademyClass, ClassSession, Enrollment, Student, TimetableSlot
from kkachi.roster.publishing import commit_roster_change
from kkachi.roster.search import find_students
from kkachi.roster.sessions import generate_sessions
from kkachi.validation import InvalidValueError, Name, ValueErrorCode

WEEKDAYS = range(7)
MAX_DAILY_SLOT_COUNT = 12
START_TIME_PATTERN = re.compile(r"([01]?[0-9]|2[0-3]):?([0-5][0-9])")


def parse_start_times(text: str) -> set[time]:
    """Read 24-hour times such as `15:30, 1900`, separated by commas or spaces."""
    start_times = set()
    for item in text.replace(",", " ").split():
        match = START_TIME_PATTERN.fullmatch(item)
        if match is None:
            raise InvalidValueError(ValueErrorCode.INVALID_TIME, f"time={item!r} is not in the form HH:MM")
        start_times.add(time(int(match[1]), int(match[2])))
    return start_times


StartTimes = Annotated[set[time], Field(max_length=MAX_DAILY_SLOT_COUNT), BeforeValidator(parse_start_times)]


class ClassEdit(BaseModel):
    name: Name
    # Keyed by weekday; Monday is 0.
    timetable: dict[int, StartTimes]


def get_class(session: Session, *, academy_id: UUID, class_id: UUID) -> AcademyClass:
    academy_class = session.get(AcademyClass, class_id)
    if academy_class is None or academy_class.academy_id != academy_id:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"No class has class_id={class_id}")
    return academy_class


def require_active_class(academy_class: AcademyClass) -> None:
    if not academy_class.active:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"class_id={academy_class.id} has ended")


def lock_class(session: Session, academy_class: AcademyClass) -> None:
    """Take the academy's lock and reload `academy_class`, which a colleague may have changed or ended."""
    lock_academy(session, academy_class.academy_id)
    session.refresh(academy_class)
    require_active_class(academy_class)


def list_classes_with_slots(session: Session, *, academy_id: UUID) -> list[AcademyClass]:
    return list(
        session.scalars(
            select(AcademyClass)
            .options(selectinload(AcademyClass.slots))
            .where(AcademyClass.academy_id == academy_id, AcademyClass.active)
            .order_by(AcademyClass.name)
        )
    )


def count_students_by_class(session: Session, *, academy_id: UUID) -> dict[UUID, int]:
    rows = session.execute(
        select(Enrollment.class_id, func.count())
        .join(Student)
        .where(Student.academy_id == academy_id, Student.active, IS_ENROLLMENT_OPEN)
        .group_by(Enrollment.class_id)
    )
    return dict(rows.all())


def create_class(session: Session, *, academy_id: UUID, edit: ClassEdit, today: date) -> AcademyClass:
    lock_academy(session, academy_id)
    academy_class = AcademyClass(academy_id=academy_id)
    save_class(session, academy_class, edit, today=today)
    return academy_class


def update_class(session: Session, *, academy_class: AcademyClass, edit: ClassEdit, today: date) -> None:
    lock_class(session, academy_class)
    save_class(session, academy_class, edit, today=today)


def save_class(session: Session, academy_class: AcademyClass, edit: ClassEdit, *, today: date) -> None:
    validate_class_name_is_unique(session, academy_class, edit.name)
    slot_keys = [(weekday, start_time) for weekday, times in edit.timetable.items() for start_time in times]
    stored_slots = {(slot.weekday, slot.start_time): slot for slot in academy_class.slots}
    academy_class.name = edit.name
    academy_class.slots = [
        stored_slots.get((weekday, start_time)) or TimetableSlot(weekday=weekday, start_time=start_time)
        for weekday, start_time in slot_keys
    ]
    session.add(academy_class)
    session.flush()

    session_key = tuple_(extract("isodow", ClassSession.date) - 1, ClassSession.start_time)
    session.execute(
        delete(ClassSession).where(
            ClassSession.class_id == academy_class.id,
            ClassSession.date >= today,
            ~ClassSession.is_makeup,
            session_key.not_in(slot_keys),
        )
    )
    generate_sessions(session, academy_id=academy_class.academy_id, first_date=today)
    commit_roster_change(session, academy_class.academy_id)


def validate_class_name_is_unique(session: Session, academy_class: AcademyClass, name: str) -> None:
    duplicate_id = session.scalar(
        select(AcademyClass.id).where(
            AcademyClass.academy_id == academy_class.academy_id,
            AcademyClass.id.is_distinct_from(academy_class.id),
            AcademyClass.name == name,
            AcademyClass.active,
        )
    )
    if duplicate_id is not None:
        raise InvalidValueError(
            ValueErrorCode.CLASS_NAME_TAKEN, f"class_id={duplicate_id} has name={name!r}", field="name"
        )


def end_class(session: Session, *, academy_class: AcademyClass, today: date) -> None:
    lock_class(session, academy_class)
    academy_class.active = False
    academy_class.slots = []
    session.flush()
    session.execute(
        delete(ClassSession).where(ClassSession.class_id == academy_class.id, ClassSession.date >= today)
    )
    end_enrollments(session, Enrollment.class_id == academy_class.id, today=today)
    commit_roster_change(session, academy_class.academy_id)


def add_students(
    session: Session, *, academy_class: AcademyClass, student_ids: Collection[UUID], today: date
) -> None:
    """A student who is inactive or already in the class is skipped."""
    lock_class(session, academy_class)
    students = find_students(session, Student.id.in_(student_ids), academy_id=academy_class.academy_id)
    if unknown_ids := set(student_ids) - {student.id for student in students}:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"No student has student_id={min(unknown_ids)}")
    pairs = [(student.id, academy_class.id) for student in students if student.active]
    start_enrollments(session, pairs, today=today)
    commit_roster_change(session, academy_class.academy_id)


def remove_student(session: Session, *, academy_class: AcademyClass, student: Student, today: date) -> None:
    lock_class(session, academy_class)
    is_removed = (Enrollment.class_id == academy_class.id) & (Enrollment.student_id == student.id)
    end_enrollments(session, is_removed, today=today)
    commit_roster_change(session, academy_class.academy_id)

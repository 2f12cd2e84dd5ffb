"""The day's attendance list, the large response that phones fetch most often.

PostgreSQL encodes it as JSON. Building and serializing a Python object per student takes twice as long.
"""

from datetime import date
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Date, Select, Text, cast, func, literal, select
from sqlalchemy.orm import Session

from kkachi.attendance.records import select_student_states
from kkachi.attendance.schemas import AttendanceScope
from kkachi.roster.models import ClassSession, Student
from kkachi.roster.service import select_class_ids, select_classes
from kkachi.roster.sessions import select_held_sessions


def encode_day_attendance(session: Session, *, academy_id: UUID, day: date, scope: AttendanceScope) -> str:
    """Return a `DayAttendanceResponse` as JSON text."""
    document = select(
        literal(day, Date).label("date"),
        build_json_array(select_classes(academy_id=academy_id)).label("classes"),
        build_json_array(select_held_sessions(academy_id=academy_id, day=day)).label("sessions"),
        build_json_array(select_day_students(academy_id=academy_id, day=day, scope=scope)).label("students"),
    ).subquery()
    return session.scalars(select(cast(func.row_to_json(document.table_valued()), Text))).one()


def select_day_students(*, academy_id: UUID, day: date, scope: AttendanceScope) -> Select[*tuple[Any, ...]]:
    """Select the `StudentAttendanceResponse` fields of the active students in `scope`."""
    enrolled = select_class_ids(academy_id=academy_id, day=day)
    query = (
        select_student_states(academy_id=academy_id, day=day)
        .outerjoin(enrolled, enrolled.c.student_id == Student.id)
        .add_columns(Student.name, func.coalesce(enrolled.c.class_ids, []).label("class_ids"))
        .where(Student.active)
        .order_by(Student.name, Student.id)
    )
    if scope is AttendanceScope.ALL:
        return query
    held_class_ids = select_held_sessions(academy_id=academy_id, day=day).with_only_columns(
        ClassSession.class_id
    )
    return query.where(enrolled.c.class_ids.overlap(func.array(held_class_ids.scalar_subquery())))


def build_json_array(query: Select[*tuple[Any, ...]]) -> ColumnElement[Any]:
    """Return the rows of `query`, in order, as a JSON array of objects with camelCase keys."""
    rows = query.with_only_columns(
        *(column.label(to_camel(name)) for name, column in query.selected_columns.items())
    ).subquery()
    return func.array_to_json(func.array(select(rows.table_valued()).scalar_subquery()))

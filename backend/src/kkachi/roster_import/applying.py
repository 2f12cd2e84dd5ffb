"""Writes a confirmed plan."""

from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import update
from sqlalchemy.orm import Session

from kkachi.database import insert_rows
from kkachi.events.publisher import publish_after_commit
from kkachi.events.schemas import RosterEvent
from kkachi.roster.enrollments import end_enrollments
from kkachi.roster.models import AcademyClass, Enrollment, Guardian, Student
from kkachi.roster_import.changes import StudentChange
from kkachi.roster_import.entries import GuardianEntry
from kkachi.roster_import.planning import ImportPlan
from kkachi.roster_import.stored_roster import StoredRoster

ColumnValues = dict[str, object]


def apply_plan(
    session: Session, plan: ImportPlan, roster: StoredRoster, *, academy_id: UUID, today: date
) -> None:
    """`roster` is the one that `plan` was built from. The caller holds the academy's lock, and commits."""
    new_class_id_by_name = {name: uuid4() for name in plan.new_class_names}
    class_id_by_name = roster.class_id_by_name | new_class_id_by_name
    class_rows: list[ColumnValues] = [
        {"id": class_id, "academy_id": academy_id, "name": name}
        for name, class_id in new_class_id_by_name.items()
    ]
    student_rows: list[ColumnValues] = []
    guardian_rows: list[ColumnValues] = []
    enrollment_rows: list[ColumnValues] = []

    def add_details(
        student_id: UUID, class_names: list[str], guardians: list[GuardianEntry], *, first_index: int
    ) -> None:
        enrollment_rows.extend(
            {"student_id": student_id, "class_id": class_id_by_name[name], "start_date": today}
            for name in class_names
        )
        guardian_rows.extend(
            {"student_id": student_id, "name": guardian.name, "phone": guardian.phone, "index": index}
            for index, guardian in enumerate(guardians, start=first_index)
        )

    for entry in plan.additions:
        student_id = uuid4()
        student_rows.append({"id": student_id, "academy_id": academy_id, "name": entry.name})
        add_details(student_id, entry.class_names, entry.guardians, first_index=0)
    for change in plan.changes:
        first_index = max((guardian.index + 1 for guardian in change.student.guardians), default=0)
        add_details(
            change.student.id, change.added_class_names, change.added_guardians, first_index=first_index
        )

    insert_rows(session, AcademyClass, class_rows)
    insert_rows(session, Student, student_rows)
    insert_rows(session, Guardian, guardian_rows)
    insert_rows(session, Enrollment, enrollment_rows)
    update_stored_rows(session, plan.changes, today=today)
    publish_after_commit(session, academy_id, RosterEvent())


def update_stored_rows(session: Session, changes: list[StudentChange], *, today: date) -> None:
    student_rows = [
        {"id": change.student.id, "active": change.new_active}
        for change in changes
        if change.new_active is not None
    ]
    guardian_rows = [
        {"id": guardian.stored.id, "name": guardian.name, "phone": guardian.phone}
        for change in changes
        for guardian in change.guardian_updates
    ]
    deactivated_ids = [change.student.id for change in changes if change.new_active is False]
    if student_rows:
        session.execute(update(Student), student_rows)
    if guardian_rows:
        session.execute(update(Guardian), guardian_rows)
    end_enrollments(session, Enrollment.student_id.in_(deactivated_ids), today=today)

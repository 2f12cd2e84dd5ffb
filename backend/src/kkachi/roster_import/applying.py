"""Writes a confirmed plan, with batched statements instead of one object per student."""

from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import insert, update
from sqlalchemy.orm import Session

from kkachi.events.publisher import publish_after_commit
from kkachi.events.schemas import RosterEvent
from kkachi.roster.enrollments import end_enrollments, start_enrollments
from kkachi.roster.models import AcademyClass, Enrollment, Guardian, Student
from kkachi.roster_import.entries import GuardianEntry
from kkachi.roster_import.planning import ImportPlan
from kkachi.roster_import.stored_roster import StoredRoster

ColumnValues = dict[str, object]


def apply_plan(
    session: Session, plan: ImportPlan, roster: StoredRoster, *, academy_id: UUID, today: date
) -> None:
    """`roster` is the one that `plan` was built from. The caller holds the roster's lock, and commits."""
    new_class_id_by_name = {name: uuid4() for name in plan.new_class_names}
    class_id_by_name = roster.class_id_by_name | new_class_id_by_name
    student_rows: list[ColumnValues] = []
    guardian_rows: list[ColumnValues] = []
    enrollments: list[tuple[UUID, UUID]] = []

    def add_details(
        student_id: UUID, class_names: list[str], guardians: list[GuardianEntry], *, first_index: int
    ) -> None:
        enrollments.extend((student_id, class_id_by_name[name]) for name in class_names)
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

    class_rows = [
        {"id": class_id, "academy_id": academy_id, "name": name}
        for name, class_id in new_class_id_by_name.items()
    ]
    student_updates = [
        {"id": change.student.id, "active": change.new_active}
        for change in plan.changes
        if change.new_active is not None
    ]
    guardian_updates = [
        {"id": guardian.stored.id, "name": guardian.name, "phone": guardian.phone}
        for change in plan.changes
        for guardian in change.guardian_updates
    ]
    for statement, rows in (
        (insert(AcademyClass), class_rows),
        (insert(Student), student_rows),
        (insert(Guardian), guardian_rows),
        (update(Student), student_updates),
        (update(Guardian), guardian_updates),
    ):
        if rows:
            session.execute(statement, rows)
    start_enrollments(session, enrollments, today=today)
    deactivated_ids = [change.student.id for change in plan.changes if change.new_active is False]
    end_enrollments(session, Enrollment.student_id.in_(deactivated_ids), today=today)
    publish_after_commit(session, academy_id, RosterEvent())

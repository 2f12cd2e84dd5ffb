"""The academy's current roster, as the import compares it with a file."""

from collections import defaultdict
from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from kkachi.roster.enrollments import IS_ENROLLMENT_OPEN
from kkachi.roster.models import AcademyClass, Enrollment, Guardian, Student
from kkachi.roster.service import list_classes
from kkachi.roster_import.entries import build_name_key


@dataclass(frozen=True)
class StoredGuardian:
    id: UUID
    name: str
    phone: str
    index: int


@dataclass(frozen=True)
class StoredStudent:
    id: UUID
    name: str
    active: bool
    class_names: list[str]
    guardians: list[StoredGuardian]

    @cached_property
    def phones(self) -> set[str]:
        return {guardian.phone for guardian in self.guardians}

    @cached_property
    def class_keys(self) -> set[str]:
        return set(map(build_name_key, self.class_names))


@dataclass(frozen=True)
class StoredRoster:
    students: list[StoredStudent]
    class_id_by_name: dict[str, UUID]


def load_roster(session: Session, *, academy_id: UUID) -> StoredRoster:
    """Every list has a fixed order, so that an unchanged roster gives an identical plan."""
    guardians_by_student_id = defaultdict(list)
    for student_id, guardian_id, name, phone, index in session.execute(
        select(Guardian.student_id, Guardian.id, Guardian.name, Guardian.phone, Guardian.index)
        .join(Student)
        .where(Student.academy_id == academy_id)
        .order_by(Guardian.index, Guardian.phone)
    ):
        guardians_by_student_id[student_id].append(StoredGuardian(guardian_id, name, phone, index))

    class_names_by_student_id = defaultdict(list)
    for student_id, class_name in session.execute(
        select(Enrollment.student_id, AcademyClass.name)
        .join(AcademyClass)
        .where(AcademyClass.academy_id == academy_id, AcademyClass.active, IS_ENROLLMENT_OPEN)
        .order_by(AcademyClass.name)
    ):
        class_names_by_student_id[student_id].append(class_name)

    student_rows = session.execute(
        select(Student.id, Student.name, Student.active)
        .where(Student.academy_id == academy_id)
        .order_by(Student.id)
    )
    students = [
        StoredStudent(
            student_id,
            name,
            active,
            class_names_by_student_id[student_id],
            guardians_by_student_id[student_id],
        )
        for student_id, name, active in student_rows
    ]
    classes = list_classes(session, academy_id=academy_id)
    return StoredRoster(students, {academy_class.name: academy_class.id for academy_class in classes})

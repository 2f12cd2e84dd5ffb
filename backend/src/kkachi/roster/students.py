"""Adding, editing and deactivating students. A student is never deleted."""

from datetime import date
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.orm import Session

from kkachi.academies.locking import lock_academy
from kkachi.errors import ErrorCode, NotFoundError
from kkachi.roster.classes import get_class
from kkachi.roster.enrollments import end_enrollments, start_enrollments
from kkachi.roster.models import Enrollment, Guardian, Student
from kkachi.roster.publishing import commit_roster_change
from kkachi.roster.search import find_students
from kkachi.validation import InvalidValueError, MobileNumber, Name, ValueErrorCode


class GuardianEdit(BaseModel):
    # None adds a guardian.
    id: UUID | None = None
    name: Name
    phone: MobileNumber
    # The number that the form displayed when it was opened.
    previous_phone: MobileNumber | None = None


class StudentEdit(BaseModel):
    """Removals are explicit, so a guardian or class that a colleague added meanwhile is kept."""

    name: Name
    # Keyed by display index, which is also the index in an error's field name.
    guardians: dict[int, GuardianEdit] = {}
    removed_guardian_ids: set[UUID] = set()
    added_class_ids: set[UUID] = set()
    removed_class_ids: set[UUID] = set()


def get_student(session: Session, *, academy_id: UUID, student_id: UUID) -> Student:
    student = session.get(Student, student_id)
    if student is None or student.academy_id != academy_id:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"No student has student_id={student_id}")
    return student


def create_student(session: Session, *, academy_id: UUID, edit: StudentEdit, today: date) -> Student:
    lock_academy(session, academy_id)
    student = Student(academy_id=academy_id, active=True)
    save_student(session, student, edit, today=today)
    return student


def update_student(session: Session, *, student: Student, edit: StudentEdit, today: date) -> None:
    lock_academy(session, student.academy_id)
    session.refresh(student)
    save_student(session, student, apply_stored_phones(edit, student), today=today)


def list_students_with_old_phone(session: Session, *, student: Student, edit: StudentEdit) -> list[Student]:
    """Return the active students who still have a number that the saved `edit` replaced."""
    old_phones = {guardian.previous_phone for guardian in edit.guardians.values() if guardian.previous_phone}
    old_phones -= {guardian.phone for guardian in student.guardians}
    has_old_phone = Student.guardians.any(Guardian.phone.in_(old_phones))
    return find_students(session, Student.active & has_old_phone, academy_id=student.academy_id)


def apply_stored_phones(edit: StudentEdit, student: Student) -> StudentEdit:
    """Replace each unedited number with the stored one, so an outdated form cannot restore an old number."""
    stored_phones = {guardian.id: guardian.phone for guardian in student.guardians}
    guardians = {}
    for index, guardian in edit.guardians.items():
        if guardian.phone != guardian.previous_phone:
            guardians[index] = guardian
        elif guardian.id in stored_phones:
            guardians[index] = guardian.model_copy(update={"phone": stored_phones[guardian.id]})
    return edit.model_copy(update={"guardians": guardians})


def save_student(session: Session, student: Student, edit: StudentEdit, *, today: date) -> None:
    added_classes = [
        get_class(session, academy_id=student.academy_id, class_id=class_id)
        for class_id in edit.added_class_ids
    ]
    validate_guardians(student, edit)
    validate_student_is_unique(session, student, edit)

    student.name = edit.name
    apply_guardian_edits(student, edit)
    session.add(student)
    session.flush()
    is_removed = (Enrollment.student_id == student.id) & Enrollment.class_id.in_(edit.removed_class_ids)
    end_enrollments(session, is_removed, today=today)
    if student.active:
        pairs = [(student.id, academy_class.id) for academy_class in added_classes if academy_class.active]
        start_enrollments(session, pairs, today=today)
    commit_roster_change(session, student.academy_id)


def validate_guardians(student: Student, edit: StudentEdit) -> None:
    edited_ids = {guardian.id for guardian in edit.guardians.values() if guardian.id}
    if unknown_ids := edited_ids - {guardian.id for guardian in student.guardians}:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"The student has no guardian_id={min(unknown_ids)}")

    changed_ids = edited_ids | edit.removed_guardian_ids
    phones = {guardian.phone for guardian in student.guardians if guardian.id not in changed_ids}
    for index, guardian in edit.guardians.items():
        if guardian.phone in phones:
            raise InvalidValueError(
                ValueErrorCode.DUPLICATE_PHONE,
                f"The guardian at index={index} repeats another guardian's phone",
                field=f"guardians.{index}.phone",
            )
        phones.add(guardian.phone)


def validate_student_is_unique(session: Session, student: Student, edit: StudentEdit) -> None:
    """A name and a guardian's number identify a student, here as in the roster import."""
    duplicate_id = session.scalar(
        select(Student.id)
        .join(Student.guardians)
        .where(
            Student.academy_id == student.academy_id,
            Student.id.is_distinct_from(student.id),
            Student.name == edit.name,
            Guardian.phone.in_([guardian.phone for guardian in edit.guardians.values()]),
        )
    )
    if duplicate_id is not None:
        raise InvalidValueError(
            ValueErrorCode.DUPLICATE_STUDENT,
            f"student_id={duplicate_id} has the same name and guardian phone",
            field="name",
            student_id=duplicate_id,
        )


def apply_guardian_edits(student: Student, edit: StudentEdit) -> None:
    """An edited guardian keeps its id, which drafts and past texts refer to."""
    stored_guardians = {guardian.id: guardian for guardian in student.guardians}
    for index, guardian_edit in edit.guardians.items():
        guardian = stored_guardians[guardian_edit.id] if guardian_edit.id else Guardian()
        guardian.name = guardian_edit.name
        guardian.phone = guardian_edit.phone
        guardian.index = index
        if guardian_edit.id is None:
            student.guardians.append(guardian)
    student.guardians = [
        guardian for guardian in student.guardians if guardian.id not in edit.removed_guardian_ids
    ]


def deactivate_student(session: Session, *, student: Student, today: date) -> None:
    lock_academy(session, student.academy_id)
    student.active = False
    end_enrollments(session, Enrollment.student_id == student.id, today=today)
    commit_roster_change(session, student.academy_id)


def reactivate_student(session: Session, *, student: Student) -> None:
    lock_academy(session, student.academy_id)
    student.active = True
    commit_roster_change(session, student.academy_id)

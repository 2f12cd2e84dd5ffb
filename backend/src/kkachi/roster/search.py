"""Finds an academy's students by name, initial consonants or guardian number, one page at a time."""

import re
from dataclasses import dataclass
from math import ceil
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select, true
from sqlalchemy.orm import Session, selectinload

from kkachi.phone import normalize_phone
from kkachi.roster.enrollments import IS_ENROLLMENT_OPEN
from kkachi.roster.models import Enrollment, Guardian, Student
from kkachi.validation import normalize_name

PAGE_SIZE = 50
# Unicode orders the Hangul syllables by these consonants, in blocks of equal size.
INITIAL_CONSONANTS = "ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ"
SYLLABLES_PER_CONSONANT = 588
PHONE_FRAGMENT_PATTERN = re.compile(r"[0-9][0-9 -]{2,}")

HAS_NO_GUARDIAN = ~Student.guardians.any()


@dataclass(frozen=True)
class StudentPage:
    students: list[Student]
    total_count: int
    number: int
    page_count: int


def build_character_pattern(character: str) -> str:
    if character not in INITIAL_CONSONANTS:
        return re.escape(character)
    first_code_point = ord("가") + INITIAL_CONSONANTS.index(character) * SYLLABLES_PER_CONSONANT
    return f"[{character}{chr(first_code_point)}-{chr(first_code_point + SYLLABLES_PER_CONSONANT - 1)}]"


def build_search_condition(search_text: str) -> ColumnElement[bool]:
    text = normalize_name(search_text)
    if not text:
        return true()
    if phone := normalize_phone(text):
        return Student.guardians.any(Guardian.phone == phone)
    is_name_match = Student.name.regexp_match("".join(map(build_character_pattern, text)), flags="i")
    if not PHONE_FRAGMENT_PATTERN.fullmatch(text):
        return is_name_match
    national_number = func.replace(Guardian.phone, "+82", "0")
    return is_name_match | Student.guardians.any(national_number.contains(re.sub(r"\D", "", text)))


def build_class_condition(
    class_id: UUID, enrollment_condition: ColumnElement[bool] = IS_ENROLLMENT_OPEN
) -> ColumnElement[bool]:
    return exists().where(
        Enrollment.student_id == Student.id, Enrollment.class_id == class_id, enrollment_condition
    )


def count_students(session: Session, *conditions: ColumnElement[bool], academy_id: UUID) -> int:
    query = select(func.count()).select_from(Student).where(Student.academy_id == academy_id, *conditions)
    return session.scalars(query).one()


def find_students(
    session: Session,
    *conditions: ColumnElement[bool],
    academy_id: UUID,
    limit: int | None = None,
    offset: int = 0,
) -> list[Student]:
    return list(
        session.scalars(
            select(Student)
            .options(selectinload(Student.guardians))
            .where(Student.academy_id == academy_id, *conditions)
            .order_by(Student.name, Student.id)
            .limit(limit)
            .offset(offset)
        )
    )


def find_student_page(
    session: Session, *conditions: ColumnElement[bool], academy_id: UUID, page_number: int
) -> StudentPage:
    """A `page_number` past the end gives the last page."""
    total_count = count_students(session, *conditions, academy_id=academy_id)
    page_count = max(ceil(total_count / PAGE_SIZE), 1)
    number = min(page_number, page_count)
    students = find_students(
        session, *conditions, academy_id=academy_id, limit=PAGE_SIZE, offset=(number - 1) * PAGE_SIZE
    )
    return StudentPage(students, total_count, number, page_count)

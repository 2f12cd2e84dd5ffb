"""The two demo academies."""

from datetime import datetime, time
from itertools import cycle

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.seed.academy import (
    EVERY_WEEKDAY,
    AcademyDescription,
    ClassDescription,
    GuardianDescription,
    SeededAcademy,
    StudentDescription,
    create_academy,
)
from dev.seed.attendance import create_attendance_history
from dev.seed.messages import FAILING_PHONE, create_message_history
from kkachi.academies.models import Academy
from kkachi.config import Settings

LARGE_ACADEMY_CODE = "haneul"
SMALL_ACADEMY_CODE = "bada"

SURNAMES = "김이박최정강조윤장임한오서신권황안송류"
GIVEN_NAMES = [
    "서연",
    "도윤",
    "하은",
    "시우",
    "지아",
    "예준",
    "수아",
    "주원",
    "지유",
    "지호",
    "채원",
    "건우",
    "다은",
    "우진",
    "소율",
    "선우",
    "예린",
    "연우",
    "나은",
    "유준",
    "가윤",
    "현우",
    "서아",
]

MOTHER = GuardianDescription(name="어머니")
FATHER = GuardianDescription(name="아버지")
GRANDMOTHER = GuardianDescription(name="할머니")
SIBLING_GUARDIANS = [
    GuardianDescription(name="어머니", phone="+821055500111"),
    GuardianDescription(name="아버지", phone="+821055500112"),
]

LARGE_ACADEMY_CLASSES = [
    ClassDescription(name="수학 A", start_time=time(14, 0)),
    ClassDescription(name="영어 A", start_time=time(15, 30), weekdays=(0, 2, 4, 6)),
    ClassDescription(name="국어 논술", start_time=time(15, 30), weekdays=(1, 3, 5)),
    ClassDescription(name="영어 B", start_time=time(17, 0), weekdays=(1, 3, 5, 6)),
    ClassDescription(name="수학 B", start_time=time(17, 0), weekdays=(0, 2, 4)),
    ClassDescription(name="과학 실험", start_time=time(19, 0), weekdays=(0, 1, 3, 5)),
]
# Siblings, namesakes, a number that fails, a student without a number and one without a class.
SPECIAL_STUDENTS = [
    StudentDescription(name="김민지", classes=["수학 A", "영어 B"], guardians=SIBLING_GUARDIANS),
    StudentDescription(name="김민준", classes=["수학 A"], guardians=SIBLING_GUARDIANS),
    StudentDescription(name="한지우", classes=["영어 A"]),
    StudentDescription(name="한지우", classes=["영어 B"]),
    StudentDescription(
        name="최하준",
        classes=["수학 A", "과학 실험"],
        guardians=[MOTHER, GuardianDescription(name="아버지", phone=FAILING_PHONE)],
    ),
    StudentDescription(name="정유나", classes=["수학 A"], guardians=[]),
    StudentDescription(name="남궁태양"),
]


def seed_demo_academies(session: Session, settings: Settings, *, now: datetime) -> None:
    """Seed an empty database; leave any other as it is."""
    if session.scalar(select(Academy.id).limit(1)) is not None:
        return
    create_large_academy(session, settings, code=LARGE_ACADEMY_CODE, sender_number="02-555-0100", now=now)
    create_academy(
        session,
        settings,
        describe_small_academy(),
        code=SMALL_ACADEMY_CODE,
        sender_number="051-555-0200",
        now=now,
    )
    session.commit()


def create_large_academy(
    session: Session, settings: Settings, *, code: str, sender_number: str, now: datetime
) -> SeededAcademy:
    students = SPECIAL_STUDENTS + describe_students(53, classes=LARGE_ACADEMY_CLASSES)
    description = AcademyDescription(name="하늘학원", classes=LARGE_ACADEMY_CLASSES, students=students)
    seeded = create_academy(session, settings, description, code=code, sender_number=sender_number, now=now)
    create_attendance_history(session, seeded, now=now)
    create_message_history(session, seeded, now=now)
    return seeded


def describe_small_academy() -> AcademyDescription:
    """Four classes of five students, of which exactly one meets on any day."""
    class_names = ["파닉스", "초등 회화", "초등 독해", "중등 문법"]
    classes = [
        ClassDescription(name=name, start_time=time(16, 0), weekdays=EVERY_WEEKDAY[index :: len(class_names)])
        for index, name in enumerate(class_names)
    ]
    return AcademyDescription(
        name="바다영어",
        mms_enabled=False,
        send_window_start=time(8, 0),
        send_window_end=time(21, 0),
        weekend_sending=False,
        classes=classes,
        students=describe_students(20, classes=classes),
    )


def describe_students(student_count: int, *, classes: list[ClassDescription]) -> list[StudentDescription]:
    surnames, given_names, class_cycle = cycle(SURNAMES), cycle(GIVEN_NAMES), cycle(classes)
    guardian_lists = cycle(
        [[MOTHER], [MOTHER, FATHER], [MOTHER], [MOTHER], [FATHER], [MOTHER], [GRANDMOTHER]]
    )
    return [
        StudentDescription(
            name=next(surnames) + next(given_names),
            classes=[next(class_cycle).name],
            guardians=next(guardian_lists),
        )
        for _ in range(student_count)
    ]

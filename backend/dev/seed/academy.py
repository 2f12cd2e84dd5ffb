"""Creates an academy with its accounts, classes and students from a description."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta
from itertools import count

from pydantic import Field
from sqlalchemy.orm import Session

from kkachi.academies.models import Academy
from kkachi.auth.models import AuthUser, StaffAccount, StaffRole
from kkachi.auth.passwords import hash_password
from kkachi.config import Settings
from kkachi.roster.models import AcademyClass, Enrollment, Guardian, Student, TimetableSlot
from kkachi.roster.sessions import GENERATED_DAY_COUNT, generate_sessions
from kkachi.schemas import RequestModel

PASSWORD = "kkachi-demo"
HISTORY_DAY_COUNT = 30
EVERY_WEEKDAY = (0, 1, 2, 3, 4, 5, 6)
# Username, display name, role and whether the account is active.
ACCOUNTS = [
    ("admin", "윤세라", StaffRole.ADMIN, True),
    ("staff", "박도현", StaffRole.STAFF, True),
    ("staff2", "정하린", StaffRole.STAFF, True),
    ("disabled", "오민석", StaffRole.STAFF, False),
]


class GuardianDescription(RequestModel):
    name: str = "어머니"
    # E.164. Without it the guardian gets an unused number.
    phone: str | None = None


class StudentDescription(RequestModel):
    name: str
    classes: list[str] = Field(default_factory=list)
    guardians: list[GuardianDescription] = Field(default_factory=lambda: [GuardianDescription()])


class ClassDescription(RequestModel):
    name: str
    start_time: time = time(15, 30)
    weekdays: tuple[int, ...] = EVERY_WEEKDAY


class AcademyDescription(RequestModel):
    name: str = "하늘학원"
    mms_enabled: bool = True
    send_window_start: time = time(0, 0)
    send_window_end: time = time(23, 59)
    weekend_sending: bool = True
    classes: list[ClassDescription] = Field(default_factory=list)
    students: list[StudentDescription] = Field(default_factory=list)


@dataclass(frozen=True)
class SeededAcademy:
    academy: Academy
    staff_by_username: dict[str, StaffAccount]
    students: list[Student]


def create_academy(
    session: Session,
    settings: Settings,
    description: AcademyDescription,
    *,
    code: str,
    sender_number: str,
    now: datetime,
) -> SeededAcademy:
    columns = description.model_dump(by_alias=False, exclude={"classes", "students"})
    academy = Academy(**columns, code=code, sender_number=sender_number)
    session.add(academy)
    session.flush()

    staff_by_username = build_accounts(academy, settings)
    classes_by_name = {item.name: build_class(academy, item) for item in description.classes}
    students = build_students(academy, description.students)
    session.add_all([*staff_by_username.values(), *classes_by_name.values(), *students])
    session.flush()

    first_date = academy.get_local_date(now) - timedelta(days=HISTORY_DAY_COUNT)
    session.add_all(
        Enrollment(student_id=student.id, class_id=classes_by_name[class_name].id, start_date=first_date)
        for student, student_description in zip(students, description.students, strict=True)
        for class_name in student_description.classes
    )
    generate_sessions(
        session,
        academy_id=academy.id,
        first_date=first_date,
        day_count=HISTORY_DAY_COUNT + GENERATED_DAY_COUNT,
    )
    return SeededAcademy(academy, staff_by_username, students)


def build_accounts(academy: Academy, settings: Settings) -> dict[str, StaffAccount]:
    password_hash = hash_password(PASSWORD, settings)
    return {
        username: StaffAccount(
            academy=academy,
            auth_user=AuthUser(academy_id=academy.id, username=username, password_hash=password_hash),
            display_name=display_name,
            role=role,
            active=is_active,
        )
        for username, display_name, role, is_active in ACCOUNTS
    }


def build_class(academy: Academy, description: ClassDescription) -> AcademyClass:
    slots = [
        TimetableSlot(weekday=weekday, start_time=description.start_time) for weekday in description.weekdays
    ]
    return AcademyClass(academy_id=academy.id, name=description.name, slots=slots)


def build_students(academy: Academy, descriptions: list[StudentDescription]) -> list[Student]:
    unused_phones = (f"+8210{number}" for number in count(55501001))
    return [
        Student(
            academy_id=academy.id,
            name=description.name,
            guardians=[
                Guardian(name=guardian.name, phone=guardian.phone or next(unused_phones), index=index)
                for index, guardian in enumerate(description.guardians)
            ],
        )
        for description in descriptions
    ]

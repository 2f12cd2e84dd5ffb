"""Route parameters that several pages share. An id in a path resolves only within the admin's academy."""

from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from pydantic import BeforeValidator

from kkachi.clock import get_current_time
from kkachi.console.security import CurrentAdmin
from kkachi.dependencies import DatabaseSession
from kkachi.roster.classes import get_class, require_active_class
from kkachi.roster.models import AcademyClass, Student
from kkachi.roster.students import get_student
from kkachi.schemas import StorableText

MAX_SEARCH_LENGTH = 100

PageNumber = Annotated[int, Query(ge=1)]
SearchText = Annotated[StorableText, Query(max_length=MAX_SEARCH_LENGTH)]


async def get_today(admin: CurrentAdmin) -> date:
    return admin.academy.get_local_date(get_current_time())


def get_path_student(student_id: UUID, admin: CurrentAdmin, session: DatabaseSession) -> Student:
    return get_student(session, academy_id=admin.academy_id, student_id=student_id)


def get_path_class(class_id: UUID, admin: CurrentAdmin, session: DatabaseSession) -> AcademyClass:
    academy_class = get_class(session, academy_id=admin.academy_id, class_id=class_id)
    require_active_class(academy_class)
    return academy_class


def get_filter_class(
    admin: CurrentAdmin,
    session: DatabaseSession,
    # The "All classes" option submits an empty string.
    class_id: Annotated[UUID | None, BeforeValidator(lambda value: value or None)] = None,
) -> AcademyClass | None:
    return get_class(session, academy_id=admin.academy_id, class_id=class_id) if class_id else None


Today = Annotated[date, Depends(get_today)]
PathStudent = Annotated[Student, Depends(get_path_student)]
PathClass = Annotated[AcademyClass, Depends(get_path_class)]
FilterClass = Annotated[AcademyClass | None, Depends(get_filter_class)]

import datetime as dt
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from kkachi.attendance.models import AttendanceStatus
from kkachi.roster.schemas import ClassResponse, ClassSessionResponse
from kkachi.schemas import CalendarDate, RequestModel, ResponseModel

MAX_BULK_STUDENT_COUNT = 2000


class AttendanceScope(StrEnum):
    TODAY = "today"
    ALL = "all"


class AttendanceUpdate(RequestModel):
    status: AttendanceStatus
    date: CalendarDate
    previous_status: AttendanceStatus | None = Field(
        default=None, description="The status that the phone displayed. The move is validated from it."
    )


class DisplayedStatus(RequestModel):
    student_id: UUID
    previous_status: AttendanceStatus


class BulkAttendanceUpdate(RequestModel):
    status: AttendanceStatus
    date: CalendarDate
    students: list[DisplayedStatus] = Field(min_length=1, max_length=MAX_BULK_STUDENT_COUNT)


class AttendanceState(ResponseModel):
    student_id: UUID
    status: AttendanceStatus
    changed_by: UUID | None
    changed_by_name: str | None
    changed_at: dt.datetime | None
    version: int = Field(description="The student's number of changes that day. The higher version is newer.")


class AttendanceRecordResponse(AttendanceState):
    date: dt.date


class StudentAttendanceResponse(AttendanceState):
    name: str
    class_ids: list[UUID]


class DayAttendanceResponse(ResponseModel):
    date: dt.date
    classes: list[ClassResponse]
    sessions: list[ClassSessionResponse]
    students: list[StudentAttendanceResponse]


class BulkAttendanceResponse(ResponseModel):
    updated: list[AttendanceRecordResponse]
    skipped: list[AttendanceRecordResponse] = Field(
        description="The current records of students whose status was no longer `previousStatus`."
    )

from uuid import UUID

from kkachi.schemas import ClockTime, ResponseModel


class GuardianResponse(ResponseModel):
    id: UUID
    name: str
    phone: str


class StudentResponse(ResponseModel):
    id: UUID
    name: str
    class_ids: list[UUID]
    guardians: list[GuardianResponse]


class ClassResponse(ResponseModel):
    id: UUID
    name: str


class ClassSessionResponse(ResponseModel):
    id: UUID
    class_id: UUID
    class_name: str
    start_time: ClockTime

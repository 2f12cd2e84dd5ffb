from uuid import UUID

from pydantic import Field

from kkachi.schemas import ClockTime, ResponseModel


class AcademyResponse(ResponseModel):
    id: UUID
    name: str
    code: str
    mms_enabled: bool
    send_window_start: ClockTime
    send_window_end: ClockTime
    weekend_sending: bool
    sender_number: str
    timezone: str
    utc_offset: str = Field(description="The current offset of `timezone`, such as +09:00.")

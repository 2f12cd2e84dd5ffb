"""The sending settings that an administrator controls."""

from datetime import time

from pydantic import BaseModel, ValidationInfo, field_validator
from sqlalchemy.orm import Session

from kkachi.academies.models import Academy
from kkachi.batches.send_time import SATURDAY
from kkachi.events.publisher import publish_after_commit
from kkachi.events.schemas import AcademyEvent
from kkachi.roster.classes import list_classes_with_slots
from kkachi.roster.models import AcademyClass
from kkachi.validation import InvalidValueError, MinuteTime, ValueErrorCode


def validate_send_window(start: time, end: time) -> None:
    if end <= start:
        raise InvalidValueError(
            ValueErrorCode.END_BEFORE_START,
            f"send_window_end={end:%H:%M} is not after send_window_start={start:%H:%M}",
        )


class SendingSettings(BaseModel):
    send_window_start: MinuteTime
    send_window_end: MinuteTime
    weekend_sending: bool = False
    mms_enabled: bool = False

    @field_validator("send_window_end")
    @classmethod
    def validate_window_order(cls, end: time, info: ValidationInfo) -> time:
        if "send_window_start" in info.data:
            validate_send_window(info.data["send_window_start"], end)
        return end


def update_sending_settings(session: Session, *, academy: Academy, settings: SendingSettings) -> None:
    academy.send_window_start = settings.send_window_start
    academy.send_window_end = settings.send_window_end
    academy.weekend_sending = settings.weekend_sending
    academy.mms_enabled = settings.mms_enabled
    publish_after_commit(session, academy.id, AcademyEvent())
    session.commit()


def is_outside_window(academy: Academy, weekday: int, start_time: time) -> bool:
    """Return whether a text written at the start of a class would be moved to a later time."""
    if weekday >= SATURDAY and not academy.weekend_sending:
        return True
    return not academy.send_window_start <= start_time <= academy.send_window_end


def list_classes_outside_window(session: Session, academy: Academy) -> list[AcademyClass]:
    return [
        academy_class
        for academy_class in list_classes_with_slots(session, academy_id=academy.id)
        if any(is_outside_window(academy, slot.weekday, slot.start_time) for slot in academy_class.slots)
    ]

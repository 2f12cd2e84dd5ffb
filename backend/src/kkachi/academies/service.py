from datetime import datetime

from kkachi.academies.models import Academy
from kkachi.academies.schemas import AcademyResponse


def describe_academy(academy: Academy, *, now: datetime) -> AcademyResponse:
    offset_digits = f"{now.astimezone(academy.zone):%z}"
    return AcademyResponse(
        id=academy.id,
        name=academy.name,
        code=academy.code,
        mms_enabled=academy.mms_enabled,
        send_window_start=academy.send_window_start,
        send_window_end=academy.send_window_end,
        weekend_sending=academy.weekend_sending,
        sender_number=academy.sender_number,
        timezone=academy.timezone,
        utc_offset=f"{offset_digits[:3]}:{offset_digits[3:]}",
    )

"""What one student's change log says about one day."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime, time
from typing import NamedTuple

from kkachi.academies.models import Academy
from kkachi.attendance.models import AttendanceChange, AttendanceStatus

PRESENT_STATUSES = {AttendanceStatus.ARRIVED, AttendanceStatus.LATE, AttendanceStatus.LEFT}


class ChangeValues(NamedTuple):
    """The columns of an `AttendanceChange` that a summary needs. A month has too many for ORM objects."""

    date: date
    status: AttendanceStatus
    changed_at: datetime
    is_correction: bool


LoggedChange = AttendanceChange | ChangeValues


@dataclass(frozen=True)
class DaySummary:
    # Arrived, late, absent or not present. Leaving is separate, so that lateness survives it.
    arrival_status: AttendanceStatus = AttendanceStatus.NOT_PRESENT
    has_left: bool = False
    arrival_time: time | None = None
    last_leaving_time: time | None = None

    @property
    def leaving_time(self) -> time | None:
        return self.last_leaving_time if self.has_left else None


def get_observed_time(change: LoggedChange, academy: Academy) -> time | None:
    """Return the local time of `change`, unless it was entered after the fact."""
    changed_at = change.changed_at.astimezone(academy.zone)
    return None if change.is_correction or changed_at.date() != change.date else changed_at.time()


def summarize_day(changes: Iterable[LoggedChange], academy: Academy) -> DaySummary:
    """`changes` are in version order. A correction keeps the times that were observed before it."""
    arrival_status, has_left = AttendanceStatus.NOT_PRESENT, False
    arrival_time = last_leaving_time = None
    for change in changes:
        was_present = arrival_status in PRESENT_STATUSES
        has_left = change.status is AttendanceStatus.LEFT
        if change.status not in PRESENT_STATUSES:
            arrival_status, arrival_time, last_leaving_time = change.status, None, None
        elif has_left:
            arrival_status = arrival_status if was_present else AttendanceStatus.ARRIVED
            last_leaving_time = get_observed_time(change, academy) or last_leaving_time
        else:
            arrival_status = change.status
            arrival_time = arrival_time if was_present else get_observed_time(change, academy)
    return DaySummary(arrival_status, has_left, arrival_time, last_leaving_time)

"""What one student's change log says about one day."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import time

from kkachi.academies.models import Academy
from kkachi.attendance.models import AttendanceChange, AttendanceStatus

PRESENT_STATUSES = {AttendanceStatus.ARRIVED, AttendanceStatus.LATE, AttendanceStatus.LEFT}


@dataclass(frozen=True)
class DaySummary:
    # Arrived, late, absent or not present. Leaving is separate, so that lateness survives it.
    arrival_status: AttendanceStatus = AttendanceStatus.NOT_PRESENT
    has_left: bool = False
    arrival_time: time | None = None
    last_leaving_time: time | None = None

    @property
    def is_present(self) -> bool:
        return self.arrival_status in PRESENT_STATUSES

    @property
    def leaving_time(self) -> time | None:
        return self.last_leaving_time if self.has_left else None


def get_observed_time(change: AttendanceChange, academy: Academy) -> time | None:
    """Return the local time of `change`, unless it was entered after the fact."""
    changed_at = change.changed_at.astimezone(academy.zone)
    return None if change.is_correction or changed_at.date() != change.date else changed_at.time()


def summarize_day(changes: Iterable[AttendanceChange], academy: Academy) -> DaySummary:
    """`changes` are in version order. A correction keeps the times that were observed before it."""
    summary = DaySummary()
    for change in changes:
        observed_time = get_observed_time(change, academy)
        if change.status not in PRESENT_STATUSES:
            summary = DaySummary(arrival_status=change.status)
        elif change.status is AttendanceStatus.LEFT:
            summary = replace(
                summary,
                arrival_status=summary.arrival_status if summary.is_present else AttendanceStatus.ARRIVED,
                has_left=True,
                last_leaving_time=observed_time or summary.last_leaving_time,
            )
        else:
            summary = replace(
                summary,
                arrival_status=change.status,
                has_left=False,
                arrival_time=summary.arrival_time if summary.is_present else observed_time,
            )
    return summary

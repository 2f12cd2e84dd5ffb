"""Which status changes are allowed, and on which dates."""

from datetime import date

from kkachi.attendance.models import AttendanceStatus
from kkachi.errors import ErrorCode, ValidationFailedError

STATUS_TRANSITIONS = {
    AttendanceStatus.NOT_PRESENT: [AttendanceStatus.ARRIVED, AttendanceStatus.LATE, AttendanceStatus.ABSENT],
    AttendanceStatus.ARRIVED: [AttendanceStatus.LEFT, AttendanceStatus.NOT_PRESENT],
    AttendanceStatus.LATE: [AttendanceStatus.LEFT, AttendanceStatus.NOT_PRESENT],
    AttendanceStatus.LEFT: [AttendanceStatus.NOT_PRESENT],
    AttendanceStatus.ABSENT: [AttendanceStatus.NOT_PRESENT],
}


def list_replaceable_statuses(
    status: AttendanceStatus, *, previous_status: AttendanceStatus | None
) -> list[AttendanceStatus]:
    """Return the stored statuses that a change to `status` may overwrite.

    A move that is valid from the `previous_status` that the phone displayed overwrites any status, so the
    later of two colleagues' writes wins.
    """
    return [
        stored_status
        for stored_status in AttendanceStatus
        if stored_status != status and status in STATUS_TRANSITIONS[previous_status or stored_status]
    ]


def validate_transition(previous_status: AttendanceStatus, status: AttendanceStatus) -> None:
    if status not in STATUS_TRANSITIONS[previous_status]:
        raise build_transition_error(previous_status, status)


def build_transition_error(
    previous_status: AttendanceStatus, status: AttendanceStatus
) -> ValidationFailedError:
    return ValidationFailedError(
        ErrorCode.INVALID_STATUS_TRANSITION, f"status={status} cannot follow status={previous_status}"
    )


def validate_attendance_date(day: date, *, today: date) -> None:
    if day > today:
        raise ValidationFailedError(ErrorCode.FUTURE_DATE, f"date={day} is after the academy's date {today}")

"""Exceptions to the timetables: make-up sessions, cancellations and closures. None changes a past day."""

from datetime import date, timedelta
from uuid import UUID

from pydantic import BaseModel, ValidationInfo, field_validator
from sqlalchemy import select
from sqlalchemy.orm import Session

from kkachi.academies.locking import lock_academy
from kkachi.errors import ErrorCode, NotFoundError
from kkachi.roster.classes import lock_class
from kkachi.roster.models import AcademyClass, ClassSession, Closure
from kkachi.roster.publishing import commit_roster_change
from kkachi.roster.sessions import IS_SESSION_HELD
from kkachi.schemas import CalendarDate
from kkachi.validation import InvalidValueError, MinuteTime, OptionalName, ValueErrorCode


class MakeupSession(BaseModel):
    date: CalendarDate
    start_time: MinuteTime


class NewClosure(BaseModel):
    first_date: CalendarDate
    # None closes the academy for one day.
    last_date: CalendarDate | None = None
    reason: OptionalName = ""

    @field_validator("last_date")
    @classmethod
    def validate_date_order(cls, last_date: date | None, info: ValidationInfo) -> date | None:
        first_date = info.data.get("first_date")
        if first_date and last_date and last_date < first_date:
            raise InvalidValueError(
                ValueErrorCode.END_BEFORE_START, f"last_date={last_date} is before first_date={first_date}"
            )
        return last_date


def validate_upcoming_date(day: date, *, today: date, field: str) -> None:
    if day < today:
        raise InvalidValueError(
            ValueErrorCode.PAST_DATE, f"{field}={day} is before today={today}", field=field
        )


def list_upcoming_sessions(
    session: Session, *, class_id: UUID, today: date
) -> list[tuple[ClassSession, bool]]:
    """Return each session from `today` on, and whether it is held."""
    rows = session.execute(
        select(ClassSession, IS_SESSION_HELD)
        .join(AcademyClass)
        .where(ClassSession.class_id == class_id, ClassSession.date >= today)
        .order_by(ClassSession.date, ClassSession.start_time)
    )
    return [(class_session, is_held) for class_session, is_held in rows]


def add_makeup_session(
    session: Session, *, academy_class: AcademyClass, makeup: MakeupSession, today: date
) -> None:
    """A session at that time that is cancelled or within a closure becomes the make-up session."""
    validate_upcoming_date(makeup.date, today=today, field="date")
    lock_class(session, academy_class)
    class_session = ClassSession(class_id=academy_class.id, date=makeup.date, start_time=makeup.start_time)
    for stored_session, is_held in list_upcoming_sessions(session, class_id=academy_class.id, today=today):
        if (stored_session.date, stored_session.start_time) != (makeup.date, makeup.start_time):
            continue
        if is_held:
            raise InvalidValueError(
                ValueErrorCode.DUPLICATE_SESSION,
                f"The class already meets on date={makeup.date} at start_time={makeup.start_time}",
                field="start_time",
            )
        class_session = stored_session
    class_session.is_makeup = True
    class_session.is_cancelled = False
    session.add(class_session)
    commit_roster_change(session, academy_class.academy_id)


def set_session_cancelled(
    session: Session, *, academy_class: AcademyClass, session_id: UUID, is_cancelled: bool, today: date
) -> None:
    lock_class(session, academy_class)
    class_session = session.get(ClassSession, session_id)
    if class_session is None or class_session.class_id != academy_class.id or class_session.date < today:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"The class has no upcoming session_id={session_id}")
    class_session.is_cancelled = is_cancelled
    commit_roster_change(session, academy_class.academy_id)


def list_closures(session: Session, *, academy_id: UUID, first_date: date) -> list[Closure]:
    """Return the closures that include `first_date` or a later day."""
    return list(
        session.scalars(
            select(Closure)
            .where(Closure.academy_id == academy_id, Closure.last_date >= first_date)
            .order_by(Closure.first_date, Closure.last_date)
        )
    )


def add_closure(session: Session, *, academy_id: UUID, closure: NewClosure, today: date) -> None:
    validate_upcoming_date(closure.first_date, today=today, field="first_date")
    last_date = closure.last_date or closure.first_date
    lock_academy(session, academy_id)
    # With overlaps, removing one closure would not reopen its days.
    for stored_closure in list_closures(session, academy_id=academy_id, first_date=closure.first_date):
        if stored_closure.first_date <= last_date:
            raise InvalidValueError(
                ValueErrorCode.OVERLAPPING_CLOSURE,
                f"The dates overlap those of closure_id={stored_closure.id}",
                field="first_date",
            )
    session.add(
        Closure(
            academy_id=academy_id,
            first_date=closure.first_date,
            last_date=last_date,
            reason=closure.reason,
        )
    )
    commit_roster_change(session, academy_id)


def remove_closure(session: Session, *, academy_id: UUID, closure_id: UUID, today: date) -> None:
    """Reopen from `today`. The days of the closure that have passed stay closed."""
    closure = session.get(Closure, closure_id, with_for_update=True)
    if closure is None or closure.academy_id != academy_id or closure.last_date < today:
        raise NotFoundError(
            ErrorCode.NOT_FOUND, f"No current or upcoming closure has closure_id={closure_id}"
        )
    if closure.first_date < today:
        closure.last_date = today - timedelta(days=1)
    else:
        session.delete(closure)
    commit_roster_change(session, academy_id)

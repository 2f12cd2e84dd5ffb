"""Dated class sessions: generated ahead from the weekly timetables, and read by day."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, and_, exists, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kkachi.academies.locking import lock_academy
from kkachi.academies.models import Academy
from kkachi.roster.models import AcademyClass, ClassSession, Closure, TimetableSlot

GENERATED_DAY_COUNT = 60

# Both conditions need `ClassSession` joined to `AcademyClass`.
IS_DURING_CLOSURE = exists().where(
    Closure.academy_id == AcademyClass.academy_id,
    ClassSession.date.between(Closure.first_date, Closure.last_date),
)
IS_SESSION_HELD = and_(~ClassSession.is_cancelled, or_(ClassSession.is_makeup, ~IS_DURING_CLOSURE))


def select_held_sessions(*, academy_id: UUID, day: date) -> Select[UUID, UUID, str, str]:
    """Select the `ClassSessionResponse` fields of the sessions that are held on `day`."""
    return (
        select(
            ClassSession.id,
            ClassSession.class_id,
            AcademyClass.name.label("class_name"),
            func.to_char(ClassSession.start_time, "HH24:MI").label("start_time"),
        )
        .join_from(ClassSession, AcademyClass)
        .where(AcademyClass.academy_id == academy_id, ClassSession.date == day, IS_SESSION_HELD)
        .order_by(ClassSession.start_time, AcademyClass.name)
    )


def generate_sessions(
    session: Session, *, academy_id: UUID, first_date: date, day_count: int = GENERATED_DAY_COUNT
) -> None:
    """Add the timetables' missing sessions; a cancelled one stays cancelled.

    The caller holds the academy's lock, and commits.
    """
    slots = session.scalars(
        select(TimetableSlot)
        .join(AcademyClass)
        .where(AcademyClass.academy_id == academy_id, AcademyClass.active)
    ).all()
    days = [first_date + timedelta(days=offset) for offset in range(day_count)]
    rows = [
        {"class_id": slot.class_id, "date": day, "start_time": slot.start_time}
        for day in days
        for slot in slots
        if slot.weekday == day.weekday()
    ]
    if rows:
        session.execute(insert(ClassSession).on_conflict_do_nothing(), rows)


def generate_upcoming_sessions(session: Session, *, now: datetime) -> None:
    for academy in session.scalars(select(Academy)).all():
        lock_academy(session, academy.id)
        generate_sessions(session, academy_id=academy.id, first_date=academy.get_local_date(now))
        session.commit()

from datetime import date, datetime, time

import pytest
from sqlalchemy import select

from kkachi.roster.models import ClassSession, TimetableSlot
from kkachi.roster.sessions import generate_upcoming_sessions, select_held_sessions

MONDAY = date(2027, 1, 11)
MONDAY_MORNING = datetime.fromisoformat("2027-01-11T01:00:00+09:00")


@pytest.fixture
def monday_class(factory):
    return factory.create_class(slots=[TimetableSlot(weekday=0, start_time=time(15, 30))])


@pytest.mark.usefixtures("monday_class")
def test_sessions_follow_the_timetable_for_60_days_and_are_generated_once(session):
    generate_upcoming_sessions(session, now=MONDAY_MORNING)
    generate_upcoming_sessions(session, now=MONDAY_MORNING)

    days = session.scalars(select(ClassSession.date).order_by(ClassSession.date)).all()
    assert [(day - MONDAY).days for day in days] == list(range(0, 60, 7))


def test_generation_does_not_restore_a_cancelled_session(session, factory, academy, monday_class):
    factory.create_class_session(monday_class, MONDAY, is_cancelled=True)

    generate_upcoming_sessions(session, now=MONDAY_MORNING)

    assert session.execute(select_held_sessions(academy_id=academy.id, day=MONDAY)).all() == []

from concurrent.futures import ThreadPoolExecutor
from datetime import date, datetime, time

import pytest
from sqlalchemy import select

from kkachi.academies.locking import lock_academy
from kkachi.roster.models import ClassSession, TimetableSlot
from kkachi.roster.sessions import generate_upcoming_sessions, select_held_sessions
from tests.support.locks import wait_for_blocked_connections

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


def test_generation_waits_for_a_timetable_edit_without_a_deadlock(session, resources, factory, academy):
    first_slot, second_slot = (TimetableSlot(weekday=weekday, start_time=time(15, 30)) for weekday in (0, 1))
    factory.create_class(slots=[first_slot, second_slot])
    lock_academy(session, academy.id)
    session.delete(second_slot)
    session.flush()

    with resources.session_factory() as worker_session, ThreadPoolExecutor() as executor:
        generation = executor.submit(generate_upcoming_sessions, worker_session, now=MONDAY_MORNING)
        wait_for_blocked_connections(resources)
        session.delete(first_slot)
        session.commit()
        generation.result()

    assert session.scalars(select(ClassSession)).all() == []

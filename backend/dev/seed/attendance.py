"""A month of attendance up to the current minute."""

from datetime import date, datetime, time, timedelta
from random import Random

from sqlalchemy import func, insert, select
from sqlalchemy.orm import Session

from dev.seed.academy import SeededAcademy
from kkachi.attendance.models import AttendanceChange, AttendanceRecord, AttendanceStatus
from kkachi.roster.models import ClassSession, Enrollment

CLASS_MINUTES = 80
ABSENCE_RATE = 0.05
LATENESS_RATE = 0.08


def create_attendance_history(session: Session, seeded: SeededAcademy, *, now: datetime) -> None:
    random = Random(1)
    teachers = [staff for staff in seeded.staff_by_username.values() if staff.active]
    student_days = session.execute(
        select(
            Enrollment.student_id,
            ClassSession.date,
            func.min(ClassSession.start_time),
            func.max(ClassSession.start_time),
        )
        .join(ClassSession, ClassSession.class_id == Enrollment.class_id)
        .where(Enrollment.student_id.in_([student.id for student in seeded.students]))
        .group_by(Enrollment.student_id, ClassSession.date)
    )

    def get_instant(day: date, clock_time: time) -> datetime:
        return datetime.combine(day, clock_time, seeded.academy.zone)

    change_rows, record_rows = [], []
    for student_id, day, first_start_time, last_start_time in student_days:
        changes = simulate_day(random, get_instant(day, first_start_time), get_instant(day, last_start_time))
        rows = [
            {
                "student_id": student_id,
                "date": day,
                "version": version,
                "status": status,
                "changed_by": random.choice(teachers).id,
                "changed_at": changed_at,
            }
            for version, (status, changed_at) in enumerate(changes, start=1)
            if changed_at <= now
        ]
        change_rows += rows
        record_rows += rows[-1:]
    session.execute(insert(AttendanceChange), change_rows)
    session.execute(insert(AttendanceRecord), record_rows)


def simulate_day(
    random: Random, first_start: datetime, last_start: datetime
) -> list[tuple[AttendanceStatus, datetime]]:
    chance = random.random()
    if chance < ABSENCE_RATE:
        return [(AttendanceStatus.ABSENT, first_start + timedelta(minutes=20))]
    if chance < ABSENCE_RATE + LATENESS_RATE:
        arrival = (AttendanceStatus.LATE, first_start + timedelta(minutes=random.randint(5, 25)))
    else:
        arrival = (AttendanceStatus.ARRIVED, first_start - timedelta(minutes=random.randint(1, 15)))
    return [
        arrival,
        (AttendanceStatus.LEFT, last_start + timedelta(minutes=CLASS_MINUTES + random.randint(0, 8))),
    ]

import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint, false, func
from sqlalchemy.orm import Mapped, mapped_column

from kkachi.database import Base


class AttendanceStatus(StrEnum):
    NOT_PRESENT = "notPresent"
    ARRIVED = "arrived"
    LATE = "late"
    LEFT = "left"
    ABSENT = "absent"


class AttendanceRecord(Base):
    """A student's current status on one day. A student without a record is not present."""

    __tablename__ = "attendance_records"
    __table_args__ = (UniqueConstraint("student_id", "date"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id"))
    date: Mapped[dt.date] = mapped_column(index=True)
    status: Mapped[AttendanceStatus]
    changed_by: Mapped[UUID] = mapped_column(ForeignKey("staff_accounts.id"))
    changed_at: Mapped[dt.datetime]
    # The number of changes so far. Phones use it to order responses and events.
    version: Mapped[int]


class AttendanceChange(Base):
    """The append-only log of every version of a record, so that an arrival time survives "left"."""

    __tablename__ = "attendance_changes"

    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id"), primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
    status: Mapped[AttendanceStatus]
    changed_by: Mapped[UUID] = mapped_column(ForeignKey("staff_accounts.id"))
    changed_at: Mapped[dt.datetime]
    # An administrator's correction: `changed_at` is not the time at which the student came or left.
    is_correction: Mapped[bool] = mapped_column(server_default=false())

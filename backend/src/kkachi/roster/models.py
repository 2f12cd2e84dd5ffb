import datetime as dt
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, Index, UniqueConstraint, and_, or_, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kkachi.database import Base, PrimaryKey, SortableName

MOBILE_NUMBER_CHECK = r"phone ~ '^\+8210[0-9]{7,8}$'"


class Guardian(Base):
    """One student's guardian. Siblings have separate rows with the same number."""

    __tablename__ = "guardians"
    __table_args__ = (
        # Deferred, so that one edit can swap two guardians' numbers.
        UniqueConstraint("student_id", "phone", deferrable=True, initially="DEFERRED"),
        CheckConstraint(MOBILE_NUMBER_CHECK, name="phone_is_mobile"),
    )

    id: Mapped[PrimaryKey]
    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id"))
    name: Mapped[str]
    phone: Mapped[str]
    # The display order among the student's guardians.
    index: Mapped[int] = mapped_column(default=0)


class Student(Base):
    __tablename__ = "students"
    __table_args__ = (Index(None, "academy_id", "name"),)

    id: Mapped[PrimaryKey]
    academy_id: Mapped[UUID] = mapped_column(ForeignKey("academies.id"))
    name: Mapped[SortableName]
    active: Mapped[bool] = mapped_column(default=True)

    guardians: Mapped[list[Guardian]] = relationship(order_by=Guardian.index, cascade="all, delete-orphan")


class TimetableSlot(Base):
    """A weekly meeting of a class."""

    __tablename__ = "timetable_slots"
    __table_args__ = (CheckConstraint("weekday BETWEEN 0 AND 6", name="weekday_in_range"),)

    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"), primary_key=True)
    # Monday is 0, as in `date.weekday()`.
    weekday: Mapped[int] = mapped_column(primary_key=True)
    start_time: Mapped[dt.time] = mapped_column(primary_key=True)


class AcademyClass(Base):
    __tablename__ = "classes"
    __table_args__ = (Index(None, "academy_id", "name", unique=True, postgresql_where=text("active")),)

    id: Mapped[PrimaryKey]
    academy_id: Mapped[UUID] = mapped_column(ForeignKey("academies.id"), index=True)
    name: Mapped[SortableName]
    # An ended class is kept, because past sessions name it.
    active: Mapped[bool] = mapped_column(default=True)

    slots: Mapped[list[TimetableSlot]] = relationship(
        order_by=(TimetableSlot.weekday, TimetableSlot.start_time), cascade="all, delete-orphan"
    )


class Enrollment(Base):
    """A student's membership of a class. The dates keep past sessions' students unchanged by later edits."""

    __tablename__ = "enrollments"
    __table_args__ = (
        Index(None, "class_id", "student_id", unique=True, postgresql_where=text("end_date IS NULL")),
        CheckConstraint("start_date <= end_date", name="dates_in_order"),
    )

    id: Mapped[PrimaryKey]
    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id"), index=True)
    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"), index=True)
    start_date: Mapped[dt.date]
    # Exclusive. None while the student is in the class.
    end_date: Mapped[dt.date | None]

    @classmethod
    def includes_date(cls, day: dt.date | ColumnElement[dt.date]) -> ColumnElement[bool]:
        return and_(cls.start_date <= day, or_(cls.end_date.is_(None), cls.end_date > day))


class ClassSession(Base):
    """A dated meeting of a class. Its students are those enrolled on that date."""

    __tablename__ = "class_sessions"
    __table_args__ = (UniqueConstraint("class_id", "date", "start_time"),)

    id: Mapped[PrimaryKey]
    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"))
    date: Mapped[dt.date]
    start_time: Mapped[dt.time]
    # A make-up session is not part of the timetable, and is held during a closure too.
    is_makeup: Mapped[bool] = mapped_column(default=False)
    is_cancelled: Mapped[bool] = mapped_column(default=False)


class Closure(Base):
    """An inclusive range of dates on which no timetabled session is held."""

    __tablename__ = "closures"
    __table_args__ = (CheckConstraint("first_date <= last_date", name="dates_in_order"),)

    id: Mapped[PrimaryKey]
    academy_id: Mapped[UUID] = mapped_column(ForeignKey("academies.id"), index=True)
    first_date: Mapped[dt.date]
    last_date: Mapped[dt.date]
    reason: Mapped[str] = mapped_column(default="")

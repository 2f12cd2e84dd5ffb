from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kkachi.database import Base, PrimaryKey


class Academy(Base):
    __tablename__ = "academies"
    __table_args__ = (
        CheckConstraint("send_window_start < send_window_end", name="window_within_one_day"),
        CheckConstraint("code = lower(code)", name="code_in_lower_case"),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    code: Mapped[str] = mapped_column(unique=True)
    mms_enabled: Mapped[bool] = mapped_column(default=False)
    send_window_start: Mapped[time]
    send_window_end: Mapped[time]
    weekend_sending: Mapped[bool] = mapped_column(default=False)
    # National form with hyphens, such as 02-555-0100: a sender is often a landline or a 15xx number.
    sender_number: Mapped[str]
    timezone: Mapped[str] = mapped_column(default="Asia/Seoul")

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(self.zone).date()

    def get_day_range(self, day: date) -> tuple[datetime, datetime]:
        """Return the first instant of `day` and of the day after it."""
        start = datetime.combine(day, time.min, self.zone)
        return start, start + timedelta(days=1)

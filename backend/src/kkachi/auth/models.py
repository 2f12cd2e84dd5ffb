from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kkachi.academies.models import Academy
from kkachi.database import Base, PrimaryKey, SortableName


class StaffRole(StrEnum):
    STAFF = "staff"
    ADMIN = "admin"


class AuthUser(Base):
    """The credentials of one staff account."""

    __tablename__ = "auth_users"
    __table_args__ = (
        UniqueConstraint("academy_id", "username"),
        CheckConstraint("username = lower(username)", name="username_in_lower_case"),
    )

    id: Mapped[PrimaryKey]
    academy_id: Mapped[UUID] = mapped_column(ForeignKey("academies.id"))
    username: Mapped[str]
    password_hash: Mapped[str]


class StaffAccount(Base):
    __tablename__ = "staff_accounts"

    id: Mapped[PrimaryKey]
    academy_id: Mapped[UUID] = mapped_column(ForeignKey("academies.id"), index=True)
    auth_user_id: Mapped[UUID] = mapped_column(ForeignKey("auth_users.id"), unique=True)
    display_name: Mapped[SortableName]
    role: Mapped[StaffRole]
    active: Mapped[bool] = mapped_column(default=True)

    academy: Mapped[Academy] = relationship()
    auth_user: Mapped[AuthUser] = relationship()


class LoginSession(Base):
    """One signed-in phone or browser. Every token names one, so revoking it ends them all."""

    __tablename__ = "login_sessions"

    id: Mapped[PrimaryKey]
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff_accounts.id"), index=True)
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]

    staff: Mapped[StaffAccount] = relationship()

    def is_valid_at(self, now: datetime) -> bool:
        return self.revoked_at is None and now < self.expires_at

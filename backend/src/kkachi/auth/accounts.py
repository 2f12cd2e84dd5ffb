"""Issuing and changing staff accounts."""

import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, ConfigDict
from sqlalchemy import exists, select
from sqlalchemy.orm import Session, joinedload

from kkachi.academies.locking import lock_academy
from kkachi.auth.credentials import normalize_identifier
from kkachi.auth.models import AuthUser, LoginSession, StaffAccount, StaffRole
from kkachi.auth.passwords import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, hash_password
from kkachi.auth.service import revoke_sessions
from kkachi.config import Settings
from kkachi.errors import ErrorCode, NotFoundError
from kkachi.validation import InvalidValueError, Name, ValueErrorCode

USERNAME_PATTERN = re.compile(r"[a-z0-9가-힣._@-]{2,40}")


def validate_username(text: str) -> str:
    """Return `text` as it is stored."""
    username = normalize_identifier(text)
    if not USERNAME_PATTERN.fullmatch(username):
        raise InvalidValueError(
            ValueErrorCode.INVALID_USERNAME,
            "username is not 2 to 40 letters, digits or the characters . _ @ -",
        )
    return username


def validate_password(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise InvalidValueError(
            ValueErrorCode.TOO_SHORT,
            f"password has fewer than {MIN_PASSWORD_LENGTH} characters",
            limit=MIN_PASSWORD_LENGTH,
        )
    if len(password) > MAX_PASSWORD_LENGTH:
        raise InvalidValueError(
            ValueErrorCode.TOO_LONG,
            f"password has more than {MAX_PASSWORD_LENGTH} characters",
            limit=MAX_PASSWORD_LENGTH,
        )
    if "\x00" in password:
        raise InvalidValueError(ValueErrorCode.INVALID, "password has a NUL character")
    return password


Password = Annotated[str, AfterValidator(validate_password)]


class AccountProfile(BaseModel):
    display_name: Name
    role: StaffRole


class NewAccount(AccountProfile):
    model_config = ConfigDict(hide_input_in_errors=True)

    username: Annotated[str, AfterValidator(validate_username)]
    password: Password


class PasswordReset(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    password: Password


def list_accounts(session: Session, *, academy_id: UUID) -> list[StaffAccount]:
    return list(
        session.scalars(
            select(StaffAccount)
            .options(joinedload(StaffAccount.auth_user))
            .where(StaffAccount.academy_id == academy_id)
            .order_by(StaffAccount.active.desc(), StaffAccount.display_name, StaffAccount.id)
        )
    )


def get_account(session: Session, *, academy_id: UUID, staff_id: UUID) -> StaffAccount:
    staff = session.get(StaffAccount, staff_id)
    if staff is None or staff.academy_id != academy_id:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"No account has staff_id={staff_id}")
    return staff


def issue_account(
    session: Session, settings: Settings, *, academy_id: UUID, account: NewAccount
) -> StaffAccount:
    password_hash = hash_password(account.password, settings)
    lock_academy(session, academy_id)
    is_taken = exists().where(AuthUser.academy_id == academy_id, AuthUser.username == account.username)
    if session.scalar(select(is_taken)):
        raise InvalidValueError(
            ValueErrorCode.USERNAME_TAKEN, f"username={account.username!r} is taken", field="username"
        )
    staff = StaffAccount(
        academy_id=academy_id,
        auth_user=AuthUser(academy_id=academy_id, username=account.username, password_hash=password_hash),
        display_name=account.display_name,
        role=account.role,
    )
    session.add(staff)
    session.commit()
    return staff


def update_profile(session: Session, *, staff: StaffAccount, profile: AccountProfile) -> None:
    if profile.role is not StaffRole.ADMIN:
        require_other_admin(session, staff, field="role")
    staff.display_name = profile.display_name
    staff.role = profile.role
    session.commit()


def reset_password(
    session: Session, settings: Settings, *, staff: StaffAccount, password: str, now: datetime
) -> None:
    """Replace the password and sign the account out everywhere."""
    staff.auth_user.password_hash = hash_password(validate_password(password), settings)
    # The row update waits for a sign-in in progress, whose session is then revoked too.
    session.flush()
    revoke_sessions(session, LoginSession.staff_id == staff.id, now=now)
    session.commit()


def disable_account(session: Session, *, staff: StaffAccount, now: datetime) -> None:
    require_other_admin(session, staff, field="active")
    staff.active = False
    session.flush()
    revoke_sessions(session, LoginSession.staff_id == staff.id, now=now)
    session.commit()


def enable_account(session: Session, *, staff: StaffAccount) -> None:
    staff.active = True
    session.commit()


def require_other_admin(session: Session, staff: StaffAccount, *, field: str) -> None:
    """Raise if `staff` is the only active admin. The lock makes concurrent demotions see each other."""
    lock_academy(session, staff.academy_id)
    admin_ids = session.scalars(
        select(StaffAccount.id).where(
            StaffAccount.academy_id == staff.academy_id,
            StaffAccount.role == StaffRole.ADMIN,
            StaffAccount.active,
        )
    ).all()
    if admin_ids == [staff.id]:
        raise InvalidValueError(
            ValueErrorCode.LAST_ADMIN, f"staff_id={staff.id} is the last active admin", field=field
        )

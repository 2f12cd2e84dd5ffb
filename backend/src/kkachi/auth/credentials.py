"""Checks an academy code, username and password, for the app and the console alike."""

import unicodedata

from sqlalchemy import select
from sqlalchemy.orm import Session, contains_eager

from kkachi.academies.models import Academy
from kkachi.auth import throttle
from kkachi.auth.models import AuthUser, StaffAccount
from kkachi.auth.passwords import verify_password
from kkachi.auth.schemas import SignInRequest
from kkachi.errors import ErrorCode, ForbiddenError, NotFoundError, UnauthorizedError
from kkachi.resources import Resources


def normalize_identifier(identifier: str) -> str:
    """Return an academy code or username as it is stored."""
    return unicodedata.normalize("NFC", identifier).strip().lower()


def get_academy_by_code(session: Session, code: str) -> Academy:
    academy = session.scalar(select(Academy).where(Academy.code == normalize_identifier(code)))
    if academy is None:
        raise NotFoundError(ErrorCode.ACADEMY_NOT_REGISTERED, f"No academy has code={code!r}")
    return academy


def find_staff_by_username(session: Session, *, academy: Academy, username: str) -> StaffAccount | None:
    return session.scalar(
        select(StaffAccount)
        .join(StaffAccount.auth_user)
        .options(contains_eager(StaffAccount.auth_user))
        .where(AuthUser.academy_id == academy.id, AuthUser.username == normalize_identifier(username))
        # A concurrent password reset or disabling waits for this sign-in, and then revokes its session too.
        .with_for_update(read=True)
    )


def verify_credentials(session: Session, resources: Resources, credentials: SignInRequest) -> StaffAccount:
    academy = get_academy_by_code(session, credentials.academy_code)
    staff = find_staff_by_username(session, academy=academy, username=credentials.username)
    password_hash = staff.auth_user.password_hash if staff else None
    attempt_key = throttle.build_attempt_key(
        resources.settings,
        academy_id=academy.id,
        username=normalize_identifier(credentials.username),
        password_hash=password_hash,
    )
    throttle.record_attempt(resources.redis, attempt_key)
    if not verify_password(credentials.password, password_hash, resources.settings) or staff is None:
        raise UnauthorizedError(ErrorCode.WRONG_CREDENTIALS, "The username or password is wrong")
    throttle.clear_attempts(resources.redis, attempt_key)
    require_active_account(staff)
    return staff


def require_active_account(staff: StaffAccount) -> None:
    if not staff.active:
        raise ForbiddenError(ErrorCode.ACCOUNT_DISABLED, f"Account staff_id={staff.id} is disabled")

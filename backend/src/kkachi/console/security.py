"""Cookie authentication and CSRF protection."""

import hmac
from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from fastapi.datastructures import FormData

from kkachi.auth.models import StaffAccount, StaffRole
from kkachi.auth.service import authenticate_staff
from kkachi.auth.tokens import TokenClaims, TokenKind, decode_token
from kkachi.clock import get_current_time
from kkachi.config import Settings
from kkachi.console.cookies import SESSION_COOKIE
from kkachi.dependencies import AppResources, DatabaseSession
from kkachi.errors import ErrorCode, ForbiddenError

CSRF_FIELD = "csrf_token"


class InvalidCsrfTokenError(Exception):
    pass


@dataclass(frozen=True)
class SignedInAdmin:
    """What the layout shows. An error page is rendered after the database session has closed."""

    display_name: str
    academy_name: str


def get_console_claims(request: Request, resources: AppResources) -> TokenClaims:
    token = request.cookies.get(SESSION_COOKIE, "")
    return decode_token(token, resources.settings, expected_kind=TokenKind.CONSOLE)


ConsoleClaims = Annotated[TokenClaims, Depends(get_console_claims)]


def require_admin_role(staff: StaffAccount) -> None:
    if staff.role is not StaffRole.ADMIN:
        raise ForbiddenError(ErrorCode.UNAUTHORIZED, f"Account staff_id={staff.id} has role={staff.role}")


def get_current_admin(request: Request, claims: ConsoleClaims, session: DatabaseSession) -> StaffAccount:
    staff = authenticate_staff(session, claims, now=get_current_time())
    require_admin_role(staff)
    request.state.signed_in_admin = SignedInAdmin(staff.display_name, staff.academy.name)
    return staff


CurrentAdmin = Annotated[StaffAccount, Depends(get_current_admin)]


async def read_form_data(request: Request) -> AsyncIterator[FormData]:
    async with request.form() as form_data:
        yield form_data


SubmittedData = Annotated[FormData, Depends(read_form_data)]


def build_csrf_token(session_cookie: str, settings: Settings) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"csrf:{session_cookie}".encode(), "sha256").hexdigest()


async def verify_csrf_token(request: Request, form_data: SubmittedData, resources: AppResources) -> None:
    if request.method == "GET":
        return
    session_cookie = request.cookies.get(SESSION_COOKIE, "")
    expected_token = build_csrf_token(session_cookie, resources.settings)
    submitted_token = str(form_data.get(CSRF_FIELD, ""))
    if not (session_cookie and hmac.compare_digest(submitted_token.encode(), expected_token.encode())):
        raise InvalidCsrfTokenError

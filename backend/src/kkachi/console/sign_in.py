"""Signing in and out, and choosing a language."""

from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Depends, Query, Request, Response

from kkachi.auth import service
from kkachi.auth.credentials import verify_credentials
from kkachi.auth.schemas import SignInRequest
from kkachi.auth.tokens import TokenClaims, TokenKind, encode_token
from kkachi.clock import get_current_time
from kkachi.console.cookies import CONSOLE_PATH, SESSION_COOKIE, set_cookie
from kkachi.console.forms import Form, SubmittedForm
from kkachi.console.pending_form import PENDING_FORM_FIELD, encode_pending_form, render_pending_form
from kkachi.console.rendering import get_current_path, redirect_to, render_page
from kkachi.console.security import ConsoleClaims, require_admin_role
from kkachi.console.translation import LANGUAGE_COOKIE, Language
from kkachi.dependencies import AppResources, DatabaseSession
from kkachi.errors import ApplicationError

HOME_PATH = f"{CONSOLE_PATH}/"
SIGN_IN_PATH = f"{CONSOLE_PATH}/sign-in"
CONSOLE_SESSION_LIFETIME = timedelta(hours=12)
LANGUAGE_COOKIE_LIFETIME = timedelta(days=365)

public_router = APIRouter()
router = APIRouter()


async def get_next_path(path: Annotated[str, Query(alias="next")] = HOME_PATH) -> str:
    """Accept only the console's own paths, so that a link cannot redirect to another site."""
    return path if path.startswith(HOME_PATH) else HOME_PATH


NextPath = Annotated[str, Depends(get_next_path)]


async def build_sign_in_prompt(request: Request) -> Response:
    """Answer a request that has no valid session, so that it can continue after signing in."""
    sign_in_url = f"{SIGN_IN_PATH}?{urlencode({'next': get_current_path(request)})}"
    if request.method == "GET":
        return redirect_to(request, sign_in_url)
    pending_form = await encode_pending_form(request)
    if not pending_form:
        return redirect_to(request, SIGN_IN_PATH)
    return render_page(
        request,
        "sign_in.html",
        status_code=HTTPStatus.UNAUTHORIZED,
        current_path=sign_in_url,
        form=Form.from_values({PENDING_FORM_FIELD: pending_form}),
        refusal=None,
    )


@public_router.get("/sign-in")
def show_sign_in(request: Request) -> Response:
    return render_page(request, "sign_in.html", form=Form(), refusal=None)


@public_router.post("/sign-in")
def sign_in(
    request: Request,
    form: SubmittedForm,
    next_path: NextPath,
    session: DatabaseSession,
    resources: AppResources,
) -> Response:
    with form.collect_errors():
        credentials = SignInRequest(
            academy_code=form.values.get("academy_code", ""),
            username=form.values.get("username", ""),
            password=form.values.get("password", ""),
        )
    if form.errors:
        return render_page(request, "sign_in.html", status_code=form.status_code, form=form, refusal=None)

    try:
        staff = verify_credentials(session, resources, credentials)
        require_admin_role(staff)
    except ApplicationError as error:
        return render_page(request, "sign_in.html", status_code=error.status_code, form=form, refusal=error)

    expires_at = get_current_time() + CONSOLE_SESSION_LIFETIME
    login_session = service.create_login_session(session, staff=staff, expires_at=expires_at)
    token = encode_token(TokenClaims(TokenKind.CONSOLE, login_session.id), resources.settings)
    if pending_form := form.values.get(PENDING_FORM_FIELD):
        response = render_pending_form(
            request, pending_form, action=next_path, academy_name=staff.academy.name, session_cookie=token
        )
    else:
        response = redirect_to(request, next_path)
    set_cookie(request, response, SESSION_COOKIE, token)
    return response


@router.post("/sign-out")
def sign_out(request: Request, claims: ConsoleClaims, session: DatabaseSession) -> Response:
    service.sign_out(session, claims, now=get_current_time())
    response = redirect_to(request, SIGN_IN_PATH)
    response.delete_cookie(SESSION_COOKIE, path=CONSOLE_PATH)
    return response


@public_router.get("/language/{language}")
def select_language(request: Request, language: Language, next_path: NextPath) -> Response:
    response = redirect_to(request, next_path)
    set_cookie(request, response, LANGUAGE_COOKIE, language, lifetime=LANGUAGE_COOKIE_LIFETIME)
    return response

"""Builds the console's responses: pages, redirects and downloads."""

import secrets
from functools import cache, partial
from http import HTTPStatus
from typing import Any
from urllib.parse import quote, unquote

from babel.dates import format_date, format_skeleton, get_day_names
from babel.numbers import format_decimal
from fastapi import Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from kkachi.academies.settings import is_outside_window
from kkachi.console.cookies import CONSOLE_PATH, NOTICE_COOKIE, SESSION_COOKIE, set_cookie
from kkachi.console.security import build_csrf_token
from kkachi.console.translation import Language, get_language, load_translations
from kkachi.phone import format_phone

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


@cache
def get_environment(language: Language) -> Environment:
    environment = Environment(
        loader=PackageLoader("kkachi.console"),
        autoescape=True,
        extensions=["jinja2.ext.i18n"],
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
    # The extension adds this method at run time.
    environment.install_gettext_translations(load_translations(language), newstyle=True)  # type: ignore[attr-defined]
    locale = language.value
    environment.globals.update(
        language=language,
        weekday_names=get_day_names("abbreviated", locale=locale),
        is_outside_window=is_outside_window,
    )
    environment.filters.update(
        phone=format_phone,
        number=partial(format_decimal, locale=locale),
        clock_time=lambda value: f"{value:%H:%M}",
        short_date=partial(format_skeleton, "MMMEd", locale=locale),
        full_date=partial(format_date, format="full", locale=locale),
        month=partial(format_skeleton, "yMMMM", locale=locale),
    )
    return environment


def get_current_path(request: Request) -> str:
    return f"{request.url.path}?{request.url.query}".removesuffix("?")


def render_page(
    request: Request, template_name: str, *, status_code: int = HTTPStatus.OK, **context: object
) -> HTMLResponse:
    session_cookie = request.cookies.get(SESSION_COOKIE) or secrets.token_urlsafe()
    layout_context: dict[str, Any] = {
        "request": request,
        "current_path": get_current_path(request),
        "signed_in_admin": getattr(request.state, "signed_in_admin", None),
        "csrf_token": build_csrf_token(session_cookie, request.state.resources.settings),
        "notice": unquote(request.cookies.get(NOTICE_COOKIE, "")),
    }
    template = get_environment(get_language(request)).get_template(template_name)
    response = HTMLResponse(template.render(layout_context | context), status_code)
    if not request.cookies.get(SESSION_COOKIE):
        set_cookie(request, response, SESSION_COOKIE, session_cookie)
    if NOTICE_COOKIE in request.cookies:
        response.delete_cookie(NOTICE_COOKIE, path=CONSOLE_PATH)
    return response


def redirect_to(request: Request, path: str, *, notice: str = "") -> RedirectResponse:
    """Redirect to `path`, where the translated `notice` is shown once."""
    response = RedirectResponse(path, HTTPStatus.SEE_OTHER)
    if notice:
        set_cookie(request, response, NOTICE_COOKIE, quote(notice, safe=""))
    return response


def build_xlsx_response(content: bytes, *, filename: str) -> Response:
    disposition = f"attachment; filename*=UTF-8''{quote(filename, safe='')}"
    return Response(content, media_type=XLSX_MEDIA_TYPE, headers={"Content-Disposition": disposition})

"""Converts every exception in the console to an HTML page."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from kkachi.console.cookies import SESSION_COOKIE
from kkachi.console.pending_form import encode_pending_form, render_pending_form
from kkachi.console.rendering import get_current_path, render_page
from kkachi.console.security import InvalidCsrfTokenError, SignedInAdmin
from kkachi.console.sign_in import build_sign_in_prompt
from kkachi.errors import ApplicationError, UnauthorizedError

logger = structlog.get_logger()


def render_error_page(request: Request, status_code: int, *, is_form_expired: bool = False) -> Response:
    return render_page(
        request, "error.html", status_code=status_code, status=status_code, is_form_expired=is_form_expired
    )


def register_error_pages(app: FastAPI) -> None:
    @app.exception_handler(UnauthorizedError)
    async def handle_missing_session(request: Request, _: UnauthorizedError) -> Response:
        return await build_sign_in_prompt(request)

    @app.exception_handler(InvalidCsrfTokenError)
    async def handle_invalid_csrf_token(request: Request, _: InvalidCsrfTokenError) -> Response:
        admin: SignedInAdmin | None = getattr(request.state, "signed_in_admin", None)
        if admin and (pending_form := await encode_pending_form(request)):
            response = render_pending_form(
                request,
                pending_form,
                action=get_current_path(request),
                academy_name=admin.academy_name,
                session_cookie=request.cookies[SESSION_COOKIE],
            )
            response.status_code = HTTPStatus.FORBIDDEN
            return response
        return render_error_page(request, HTTPStatus.FORBIDDEN, is_form_expired=True)

    @app.exception_handler(ApplicationError)
    async def handle_application_error(request: Request, error: ApplicationError) -> Response:
        return render_error_page(request, error.status_code)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        is_path_invalid = any(problem["loc"][0] == "path" for problem in error.errors())
        return render_error_page(request, HTTPStatus.NOT_FOUND if is_path_invalid else HTTPStatus.BAD_REQUEST)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        return render_error_page(request, error.status_code)

    @app.exception_handler(OperationalError)
    async def handle_database_error(request: Request, error: OperationalError) -> Response:
        logger.error("database_unavailable", exc_info=error)
        return render_error_page(request, HTTPStatus.SERVICE_UNAVAILABLE)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _: Exception) -> Response:
        return render_error_page(request, HTTPStatus.INTERNAL_SERVER_ERROR)

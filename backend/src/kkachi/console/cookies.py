"""The console's cookies. None is readable by scripts or sent with another site's POST."""

from datetime import timedelta

from fastapi import Request, Response

CONSOLE_PATH = "/admin"
# Holds a random value before sign-in and a console token after it. The CSRF token is derived from either.
SESSION_COOKIE = "kkachi_console"
NOTICE_COOKIE = "kkachi_notice"
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}


def set_cookie(
    request: Request, response: Response, name: str, value: str, *, lifetime: timedelta | None = None
) -> None:
    """Without `lifetime`, the cookie ends when the browser closes."""
    # Safari drops a Secure cookie over HTTP even on loopback.
    is_loopback_http = request.url.scheme == "http" and request.url.hostname in LOOPBACK_HOSTS
    response.set_cookie(
        name,
        value,
        max_age=int(lifetime.total_seconds()) if lifetime else None,
        path=CONSOLE_PATH,
        secure=not is_loopback_http,
        httponly=True,
        samesite="lax",
    )

"""Preserves a form that is submitted after its session has ended.

The sign-in page carries the form's values in one hidden field, and the page after it submits them again.
An administrator who has already signed in again in another tab gets that page at once.
"""

from urllib.parse import parse_qsl, urlencode

from fastapi import Request, Response

from kkachi.console.rendering import render_page
from kkachi.console.security import CSRF_FIELD, build_csrf_token

PENDING_FORM_FIELD = "pending_form"
OMITTED_FIELDS = {CSRF_FIELD, "password"}


async def encode_pending_form(request: Request) -> str:
    """Return the submitted text values, or "" if there are none or the form is not the console's own."""
    # The form's CSRF token ended with its session. Only the browser can set this header.
    if request.headers.get("Sec-Fetch-Site") != "same-origin":
        return ""
    items = (await request.form()).multi_items()
    return urlencode(
        [(name, value) for name, value in items if isinstance(value, str) and name not in OMITTED_FIELDS]
    )


def render_pending_form(
    request: Request, pending_form: str, *, action: str, academy_name: str, session_cookie: str
) -> Response:
    return render_page(
        request,
        "pending_form.html",
        fields=parse_qsl(pending_form, keep_blank_values=True),
        action=action,
        academy_name=academy_name,
        csrf_token=build_csrf_token(session_cookie, request.state.resources.settings),
    )

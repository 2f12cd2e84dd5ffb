"""Preserves a form that is submitted after its session has ended.

The sign-in page carries the form's values in one hidden field, and the page after it submits them again.
"""

from urllib.parse import parse_qsl, urlencode

from fastapi import Request, Response

from kkachi.console.rendering import render_page
from kkachi.console.security import CSRF_FIELD, has_valid_csrf_token

PENDING_FORM_FIELD = "pending_form"
OMITTED_FIELDS = {CSRF_FIELD, "password"}


async def encode_pending_form(request: Request) -> str:
    """Return the submitted text values, or "" if there are none or the form is not the console's own."""
    form_data = await request.form()
    if not has_valid_csrf_token(request, form_data, request.state.resources.settings):
        return ""
    items = form_data.multi_items()
    return urlencode(
        [(name, value) for name, value in items if isinstance(value, str) and name not in OMITTED_FIELDS]
    )


def render_pending_form(request: Request, pending_form: str, *, action: str, csrf_token: str) -> Response:
    return render_page(
        request,
        "pending_form.html",
        fields=parse_qsl(pending_form, keep_blank_values=True),
        action=action,
        csrf_token=csrf_token,
    )

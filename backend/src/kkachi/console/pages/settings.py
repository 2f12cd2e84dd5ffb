"""The academy's sending window, weekend sending and MMS subscription."""

from fastapi import APIRouter, Request, Response
from sqlalchemy.orm import Session

from kkachi.academies.models import Academy
from kkachi.academies.settings import SendingSettings, list_classes_outside_window, update_sending_settings
from kkachi.console.forms import Form, SubmittedForm
from kkachi.console.rendering import redirect_to, render_page
from kkachi.console.security import CurrentAdmin
from kkachi.console.translation import translate_text
from kkachi.dependencies import DatabaseSession

router = APIRouter(prefix="/settings")


def render_settings(request: Request, session: Session, academy: Academy, form: Form) -> Response:
    return render_page(
        request,
        "settings.html",
        status_code=form.status_code,
        form=form,
        academy=academy,
        classes_outside_window=list_classes_outside_window(session, academy),
    )


@router.get("")
def show_settings(request: Request, admin: CurrentAdmin, session: DatabaseSession) -> Response:
    academy = admin.academy
    form = Form.from_values(
        {
            "send_window_start": f"{academy.send_window_start:%H:%M}",
            "send_window_end": f"{academy.send_window_end:%H:%M}",
            "weekend_sending": "on" if academy.weekend_sending else "off",
            "mms_enabled": "on" if academy.mms_enabled else "off",
        }
    )
    return render_settings(request, session, academy, form)


@router.post("")
def update_settings(
    request: Request, form: SubmittedForm, admin: CurrentAdmin, session: DatabaseSession
) -> Response:
    with form.collect_errors():
        update_sending_settings(session, academy=admin.academy, settings=form.parse_values(SendingSettings))
    if form.errors:
        return render_settings(request, session, admin.academy, form)
    return redirect_to(request, "/admin/settings", notice=translate_text(request, "The settings are saved."))

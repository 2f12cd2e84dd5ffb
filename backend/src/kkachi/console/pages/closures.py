"""Closing the academy for a range of dates."""

from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, Request, Response

from kkachi.console.forms import SubmittedForm
from kkachi.console.parameters import Today
from kkachi.console.rendering import redirect_to, render_page
from kkachi.console.security import CurrentAdmin
from kkachi.console.translation import translate_text
from kkachi.dependencies import DatabaseSession
from kkachi.roster import calendar

CLOSURES_PATH = "/admin/closures"
LISTED_PAST_PERIOD = timedelta(days=90)

router = APIRouter(prefix="/closures")


@router.get("")
def list_closures(
    request: Request, form: SubmittedForm, admin: CurrentAdmin, session: DatabaseSession, today: Today
) -> Response:
    closures = calendar.list_closures(
        session, academy_id=admin.academy_id, first_date=today - LISTED_PAST_PERIOD
    )
    return render_page(
        request, "closures.html", status_code=form.status_code, form=form, closures=closures, today=today
    )


@router.post("")
def add_closure(
    request: Request, form: SubmittedForm, admin: CurrentAdmin, session: DatabaseSession, today: Today
) -> Response:
    with form.collect_errors():
        closure = form.parse_values(calendar.NewClosure, last_date=form.values.get("last_date") or None)
        calendar.add_closure(session, academy_id=admin.academy_id, closure=closure, today=today)
    if form.errors:
        return list_closures(request, form, admin, session, today)
    notice = translate_text(request, "The closure is added. To tell guardians, send a text from the app.")
    return redirect_to(request, CLOSURES_PATH, notice=notice)


@router.post("/{closure_id}/remove")
def remove_closure(
    request: Request, closure_id: UUID, admin: CurrentAdmin, session: DatabaseSession, today: Today
) -> Response:
    calendar.remove_closure(session, academy_id=admin.academy_id, closure_id=closure_id, today=today)
    notice = translate_text(request, "The closure is removed. Classes meet as usual.")
    return redirect_to(request, CLOSURES_PATH, notice=notice)

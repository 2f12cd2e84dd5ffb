"""Staff accounts: issue, edit, reset a password, disable and enable."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response

from kkachi.auth import accounts
from kkachi.auth.models import StaffAccount, StaffRole
from kkachi.clock import get_current_time
from kkachi.console.forms import Form, SubmittedForm
from kkachi.console.rendering import redirect_to, render_page
from kkachi.console.security import CurrentAdmin
from kkachi.console.sign_in import SIGN_IN_PATH
from kkachi.console.translation import translate_text
from kkachi.dependencies import AppResources, DatabaseSession

STAFF_PATH = "/admin/staff"

router = APIRouter(prefix="/staff")


def get_path_staff(staff_id: UUID, admin: CurrentAdmin, session: DatabaseSession) -> StaffAccount:
    return accounts.get_account(session, academy_id=admin.academy_id, staff_id=staff_id)


PathStaff = Annotated[StaffAccount, Depends(get_path_staff)]


def render_account(request: Request, staff: StaffAccount, form: Form) -> Response:
    """The page's three forms share `form`: their field names differ."""
    form.values.setdefault("display_name", staff.display_name)
    form.values.setdefault("role", staff.role)
    return render_page(
        request,
        "staff/detail.html",
        status_code=form.status_code,
        current_path=f"{STAFF_PATH}/{staff.id}",
        staff=staff,
        form=form,
    )


@router.get("")
def list_accounts(request: Request, admin: CurrentAdmin, session: DatabaseSession) -> Response:
    staff_accounts = accounts.list_accounts(session, academy_id=admin.academy_id)
    return render_page(request, "staff/list.html", admin=admin, accounts=staff_accounts)


@router.get("/new")
def show_new_account(request: Request) -> Response:
    return render_page(request, "staff/new.html", form=Form.from_values({"role": StaffRole.STAFF}))


@router.post("/new")
def issue_account(
    request: Request,
    form: SubmittedForm,
    admin: CurrentAdmin,
    session: DatabaseSession,
    resources: AppResources,
) -> Response:
    with form.collect_errors():
        account = form.parse_values(accounts.NewAccount)
        accounts.issue_account(session, resources.settings, academy_id=admin.academy_id, account=account)
    if form.errors:
        return render_page(request, "staff/new.html", status_code=form.status_code, form=form)
    notice = translate_text(
        request,
        "%(name)s can now sign in to the app with academy code “%(code)s” and username “%(username)s”.",
        name=account.display_name,
        code=admin.academy.code,
        username=account.username,
    )
    return redirect_to(request, STAFF_PATH, notice=notice)


@router.get("/{staff_id}")
def show_account(request: Request, staff: PathStaff) -> Response:
    return render_account(request, staff, Form())


@router.post("/{staff_id}")
def update_profile(
    request: Request, form: SubmittedForm, staff: PathStaff, admin: CurrentAdmin, session: DatabaseSession
) -> Response:
    with form.collect_errors():
        accounts.update_profile(session, staff=staff, profile=form.parse_values(accounts.AccountProfile))
    if form.errors:
        return render_account(request, staff, form)
    notice = translate_text(request, "Saved %(name)s.", name=staff.display_name)
    return redirect_to(request, STAFF_PATH if admin.role is StaffRole.ADMIN else SIGN_IN_PATH, notice=notice)


@router.post("/{staff_id}/password")
def reset_password(
    request: Request,
    form: SubmittedForm,
    staff: PathStaff,
    admin: CurrentAdmin,
    session: DatabaseSession,
    resources: AppResources,
) -> Response:
    with form.collect_errors():
        password = form.parse_values(accounts.PasswordReset).password
        accounts.reset_password(
            session, resources.settings, staff=staff, password=password, now=get_current_time()
        )
    if form.errors:
        return render_account(request, staff, form)
    notice = translate_text(
        request, "The password is changed. %(name)s needs to sign in again.", name=staff.display_name
    )
    return redirect_to(request, SIGN_IN_PATH if staff.id == admin.id else STAFF_PATH, notice=notice)


@router.post("/{staff_id}/disable")
def disable_account(
    request: Request, form: SubmittedForm, staff: PathStaff, admin: CurrentAdmin, session: DatabaseSession
) -> Response:
    with form.collect_errors():
        accounts.disable_account(session, staff=staff, now=get_current_time())
    if form.errors:
        return render_account(request, staff, form)
    notice = translate_text(
        request, "%(name)s is signed out and can no longer sign in.", name=staff.display_name
    )
    return redirect_to(request, SIGN_IN_PATH if staff.id == admin.id else STAFF_PATH, notice=notice)


@router.post("/{staff_id}/enable")
def enable_account(request: Request, staff: PathStaff, session: DatabaseSession) -> Response:
    accounts.enable_account(session, staff=staff)
    notice = translate_text(request, "%(name)s can sign in again.", name=staff.display_name)
    return redirect_to(request, STAFF_PATH, notice=notice)

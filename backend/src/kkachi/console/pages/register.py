"""The monthly attendance register, its download, and the correction of one student's day."""

from dataclasses import dataclass
from datetime import date, timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response
from sqlalchemy import ColumnElement

from kkachi.attendance import corrections, register
from kkachi.attendance.day_summary import summarize_day
from kkachi.attendance.rules import validate_attendance_date
from kkachi.clock import get_current_time
from kkachi.console.forms import SubmittedForm
from kkachi.console.pages.register_workbook import build_register_workbook
from kkachi.console.parameters import FilterClass, PageNumber, PathStudent, SearchText, Today
from kkachi.console.rendering import build_xlsx_response, redirect_to, render_page
from kkachi.console.security import CurrentAdmin
from kkachi.console.translation import translate_text
from kkachi.dependencies import DatabaseSession
from kkachi.roster import search
from kkachi.roster.calendar import list_closures
from kkachi.roster.models import AcademyClass
from kkachi.schemas import CalendarDate, CalendarMonth

router = APIRouter(prefix="/register")


@dataclass(frozen=True)
class RegisterQuery:
    days: list[date]
    academy_class: AcademyClass | None
    search_text: str

    @property
    def condition(self) -> ColumnElement[bool]:
        class_id = self.academy_class.id if self.academy_class else None
        is_on_register = register.build_register_condition(self.days, class_id=class_id)
        return is_on_register & search.build_search_condition(self.search_text)


async def get_register_query(
    filter_class: FilterClass, today: Today, month: CalendarMonth | None = None, q: SearchText = ""
) -> RegisterQuery:
    days = register.list_month_days(date.fromisoformat(f"{month}-01") if month else today)
    return RegisterQuery(days, filter_class, q)


CurrentQuery = Annotated[RegisterQuery, Depends(get_register_query)]


def get_register_path(request: Request, day: date) -> str:
    """A correction page carries the register's filters and page in its own query string."""
    return f"/admin/register?{request.url.include_query_params(month=f'{day:%Y-%m}').query}"


@router.get("")
def show_register(
    request: Request,
    query: CurrentQuery,
    admin: CurrentAdmin,
    session: DatabaseSession,
    today: Today,
    page: PageNumber = 1,
) -> Response:
    academy, days = admin.academy, query.days
    student_page = search.find_student_page(session, query.condition, academy_id=academy.id, page_number=page)
    closures = list_closures(session, academy_id=academy.id, first_date=days[0])
    return render_page(
        request,
        "register/month.html",
        query=query,
        page=student_page,
        rows=register.build_register_rows(
            session, academy=academy, students=student_page.students, days=days, today=today
        ),
        classes=register.list_register_classes(session, academy_id=academy.id, days=days),
        closed_days={
            day for day in days for closure in closures if closure.first_date <= day <= closure.last_date
        },
        previous_month=days[0] - timedelta(days=1),
        next_month=days[-1] + timedelta(days=1),
        today=today,
    )


@router.get("/download")
def download_register(
    request: Request, query: CurrentQuery, admin: CurrentAdmin, session: DatabaseSession, today: Today
) -> Response:
    academy, days = admin.academy, query.days
    students = search.find_students(session, query.condition, academy_id=academy.id)
    rows = register.build_register_rows(session, academy=academy, students=students, days=days, today=today)
    filename = f"{translate_text(request, 'Attendance register')} {days[0]:%Y-%m}.xlsx"
    return build_xlsx_response(build_register_workbook(request, rows, days), filename=filename)


@router.get("/{student_id}/{day}")
def show_day(
    request: Request,
    form: SubmittedForm,
    student: PathStudent,
    day: CalendarDate,
    admin: CurrentAdmin,
    session: DatabaseSession,
    today: Today,
) -> Response:
    validate_attendance_date(day, today=today)
    changes = corrections.list_day_changes(session, student_id=student.id, day=day)
    summary = summarize_day([change for change, _ in changes], admin.academy)
    if not form.errors:
        form.values.update(
            arrival_status=summary.arrival_status, has_left="on" if summary.has_left else "off"
        )
    return render_page(
        request,
        "register/day.html",
        status_code=form.status_code,
        form=form,
        student=student,
        day=day,
        zone=admin.academy.zone,
        changes=changes,
        summary=summary,
        register_path=get_register_path(request, day),
    )


@router.post("/{student_id}/{day}")
def correct_day(
    request: Request,
    form: SubmittedForm,
    student: PathStudent,
    day: CalendarDate,
    admin: CurrentAdmin,
    session: DatabaseSession,
    today: Today,
) -> Response:
    with form.collect_errors():
        correction = form.parse_values(corrections.Correction)
        corrections.correct_day(
            session,
            staff=admin,
            student_id=student.id,
            day=day,
            correction=correction,
            now=get_current_time(),
        )
    if form.errors:
        return show_day(request, form, student, day, admin, session, today)
    notice = translate_text(request, "Saved the attendance of %(name)s.", name=student.name)
    return redirect_to(request, get_register_path(request, day), notice=notice)

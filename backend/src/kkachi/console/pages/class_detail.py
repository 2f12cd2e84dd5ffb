"""One class: its students, its upcoming sessions and make-up sessions."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Request, Response
from pydantic import BaseModel, Field

from kkachi.console.forms import SubmittedForm
from kkachi.console.pages.classes import CLASSES_PATH
from kkachi.console.parameters import PageNumber, PathClass, PathStudent, SearchText, Today
from kkachi.console.rendering import get_current_path, redirect_to, render_page
from kkachi.console.security import CurrentAdmin
from kkachi.console.translation import translate_text
from kkachi.dependencies import DatabaseSession
from kkachi.roster import calendar, classes, search
from kkachi.roster.enrollments import list_class_names
from kkachi.roster.models import AcademyClass, Student

router = APIRouter(prefix="/classes/{class_id}")


class StudentSelection(BaseModel):
    student_ids: Annotated[set[UUID], Field(min_length=1)]


def redirect_to_class(request: Request, academy_class: AcademyClass, notice: str) -> Response:
    return redirect_to(request, f"{CLASSES_PATH}/{academy_class.id}", notice=notice)


@router.get("")
def show_class(
    request: Request,
    academy_class: PathClass,
    admin: CurrentAdmin,
    session: DatabaseSession,
    today: Today,
    page: PageNumber = 1,
) -> Response:
    is_member = Student.active & search.build_class_condition(academy_class.id)
    return render_page(
        request,
        "classes/detail.html",
        academy=admin.academy,
        academy_class=academy_class,
        page=search.find_student_page(session, is_member, academy_id=admin.academy_id, page_number=page),
        sessions=calendar.list_upcoming_sessions(session, class_id=academy_class.id, today=today),
    )


@router.get("/students")
def show_student_picker(
    request: Request,
    form: SubmittedForm,
    academy_class: PathClass,
    session: DatabaseSession,
    q: SearchText = "",
    page: PageNumber = 1,
) -> Response:
    student_page = search.find_student_page(
        session,
        Student.active & ~search.build_class_condition(academy_class.id),
        search.build_search_condition(q),
        academy_id=academy_class.academy_id,
        page_number=page,
    )
    return render_page(
        request,
        "classes/student_picker.html",
        status_code=form.status_code,
        form=form,
        academy_class=academy_class,
        page=student_page,
        class_names=list_class_names(session, [student.id for student in student_page.students]),
        search_text=q,
    )


@router.post("/students")
def add_students(
    request: Request,
    form: SubmittedForm,
    academy_class: PathClass,
    session: DatabaseSession,
    today: Today,
    q: SearchText = "",
    page: PageNumber = 1,
) -> Response:
    with form.collect_errors():
        selection = form.parse_values(StudentSelection, student_ids=form.values.getlist("student_ids"))
        classes.add_students(
            session, academy_class=academy_class, student_ids=selection.student_ids, today=today
        )
    if form.errors:
        return show_student_picker(request, form, academy_class, session, q, page)
    notice = translate_text(
        request, "Students added to the class: %(count)s.", count=len(selection.student_ids)
    )
    if "add_another" in form.values:
        return redirect_to(request, get_current_path(request), notice=notice)
    return redirect_to_class(request, academy_class, notice)


@router.post("/students/{student_id}/remove")
def remove_student(
    request: Request, academy_class: PathClass, student: PathStudent, session: DatabaseSession, today: Today
) -> Response:
    classes.remove_student(session, academy_class=academy_class, student=student, today=today)
    notice = translate_text(request, "%(name)s leaves this class today.", name=student.name)
    return redirect_to_class(request, academy_class, notice)


@router.get("/makeup")
def show_makeup_form(
    request: Request, form: SubmittedForm, academy_class: PathClass, today: Today
) -> Response:
    return render_page(
        request,
        "classes/makeup.html",
        status_code=form.status_code,
        form=form,
        academy_class=academy_class,
        today=today,
    )


@router.post("/makeup")
def add_makeup_session(
    request: Request, form: SubmittedForm, academy_class: PathClass, session: DatabaseSession, today: Today
) -> Response:
    with form.collect_errors():
        makeup = form.parse_values(calendar.MakeupSession)
        calendar.add_makeup_session(session, academy_class=academy_class, makeup=makeup, today=today)
    if form.errors:
        return show_makeup_form(request, form, academy_class, today)
    return redirect_to_class(request, academy_class, translate_text(request, "The make-up session is added."))


@router.post("/sessions/{session_id}/cancel")
def cancel_session(
    request: Request, session_id: UUID, academy_class: PathClass, session: DatabaseSession, today: Today
) -> Response:
    calendar.set_session_cancelled(
        session, academy_class=academy_class, session_id=session_id, is_cancelled=True, today=today
    )
    notice = translate_text(request, "The session is cancelled. To tell guardians, send a text from the app.")
    return redirect_to_class(request, academy_class, notice)


@router.post("/sessions/{session_id}/restore")
def restore_session(
    request: Request, session_id: UUID, academy_class: PathClass, session: DatabaseSession, today: Today
) -> Response:
    calendar.set_session_cancelled(
        session, academy_class=academy_class, session_id=session_id, is_cancelled=False, today=today
    )
    return redirect_to_class(request, academy_class, translate_text(request, "The session is restored."))

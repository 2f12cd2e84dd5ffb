"""Students with their guardians and classes: search, add, edit and deactivate."""

from enum import StrEnum, auto
from uuid import UUID

from fastapi import APIRouter, Request, Response
from sqlalchemy import ColumnElement
from sqlalchemy.orm import Session

from kkachi.console.forms import Form, SubmittedForm
from kkachi.console.pages.student_form import build_student_form, count_guardian_rows, parse_student_edit
from kkachi.console.parameters import FilterClass, PageNumber, PathStudent, SearchText, Today
from kkachi.console.rendering import redirect_to, render_page
from kkachi.console.security import CurrentAdmin
from kkachi.console.translation import translate_text
from kkachi.dependencies import DatabaseSession
from kkachi.roster import search, students
from kkachi.roster.enrollments import list_class_names, list_enrolled_class_ids
from kkachi.roster.models import Student
from kkachi.roster.service import list_classes

STUDENTS_PATH = "/admin/students"

router = APIRouter(prefix="/students")


class StudentStatus(StrEnum):
    ACTIVE = auto()
    NO_GUARDIAN = auto()
    INACTIVE = auto()


CONDITION_BY_STATUS: dict[StudentStatus, ColumnElement[bool]] = {
    StudentStatus.ACTIVE: Student.active.is_(True),
    StudentStatus.NO_GUARDIAN: Student.active & search.HAS_NO_GUARDIAN,
    StudentStatus.INACTIVE: Student.active.is_(False),
}


def render_form(
    request: Request, session: Session, form: Form, *, academy_id: UUID, student: Student | None = None
) -> Response:
    return render_page(
        request,
        "students/form.html",
        status_code=form.status_code,
        form=form,
        student=student,
        guardian_row_count=count_guardian_rows(form),
        classes=list_classes(session, academy_id=academy_id),
    )


@router.get("")
def list_students(
    request: Request,
    admin: CurrentAdmin,
    session: DatabaseSession,
    filter_class: FilterClass,
    q: SearchText = "",
    status: StudentStatus = StudentStatus.ACTIVE,
    page: PageNumber = 1,
) -> Response:
    conditions = [CONDITION_BY_STATUS[status], search.build_search_condition(q)]
    if filter_class:
        conditions.append(search.build_class_condition(filter_class.id))
    student_page = search.find_student_page(
        session, *conditions, academy_id=admin.academy_id, page_number=page
    )
    return render_page(
        request,
        "students/list.html",
        page=student_page,
        class_names=list_class_names(session, [student.id for student in student_page.students]),
        classes=list_classes(session, academy_id=admin.academy_id),
        has_students=search.count_students(session, academy_id=admin.academy_id) > 0,
        search_text=q,
        status=status,
        filter_class=filter_class,
    )


@router.get("/new")
def show_new_student(request: Request, admin: CurrentAdmin, session: DatabaseSession) -> Response:
    return render_form(request, session, Form(), academy_id=admin.academy_id)


@router.post("/new")
def create_student(
    request: Request, form: SubmittedForm, admin: CurrentAdmin, session: DatabaseSession, today: Today
) -> Response:
    with form.collect_errors():
        edit = parse_student_edit(form)
        students.create_student(session, academy_id=admin.academy_id, edit=edit, today=today)
    if form.errors:
        return render_form(request, session, form, academy_id=admin.academy_id)
    path = f"{STUDENTS_PATH}/new" if "add_another" in form.values else STUDENTS_PATH
    return redirect_to(request, path, notice=translate_text(request, "Added %(name)s.", name=edit.name))


@router.get("/{student_id}")
def show_student(request: Request, student: PathStudent, session: DatabaseSession) -> Response:
    form = build_student_form(student, list_enrolled_class_ids(session, student.id))
    return render_form(request, session, form, academy_id=student.academy_id, student=student)


@router.post("/{student_id}")
def update_student(
    request: Request, form: SubmittedForm, student: PathStudent, session: DatabaseSession, today: Today
) -> Response:
    with form.collect_errors():
        edit = parse_student_edit(form)
        students.update_student(session, student=student, edit=edit, today=today)
    if form.errors:
        return render_form(request, session, form, academy_id=student.academy_id, student=student)
    notice = translate_text(request, "Saved %(name)s.", name=student.name)
    if siblings := students.list_students_with_old_phone(session, student=student, edit=edit):
        notice = translate_text(
            request,
            "Saved. The old number still gets the texts of %(names)s. Change it there too.",
            names=", ".join(sibling.name for sibling in siblings),
        )
    return redirect_to(request, f"{STUDENTS_PATH}/{student.id}", notice=notice)


@router.post("/{student_id}/deactivate")
def deactivate_student(
    request: Request, student: PathStudent, session: DatabaseSession, today: Today
) -> Response:
    students.deactivate_student(session, student=student, today=today)
    notice = translate_text(request, "%(name)s is now inactive. Their history is kept.", name=student.name)
    return redirect_to(request, STUDENTS_PATH, notice=notice)


@router.post("/{student_id}/reactivate")
def reactivate_student(request: Request, student: PathStudent, session: DatabaseSession) -> Response:
    students.reactivate_student(session, student=student)
    notice = translate_text(
        request, "%(name)s is active again. Choose their classes below.", name=student.name
    )
    return redirect_to(request, f"{STUDENTS_PATH}/{student.id}", notice=notice)

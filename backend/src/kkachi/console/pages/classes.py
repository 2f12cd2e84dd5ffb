"""Classes and their weekly timetables: list, add, edit and end."""

from fastapi import APIRouter, Request, Response

from kkachi.console.forms import Form, SubmittedForm
from kkachi.console.parameters import PathClass, Today
from kkachi.console.rendering import redirect_to, render_page
from kkachi.console.security import CurrentAdmin
from kkachi.console.translation import translate_text
from kkachi.dependencies import DatabaseSession
from kkachi.roster import classes
from kkachi.roster.models import AcademyClass

CLASSES_PATH = "/admin/classes"

router = APIRouter(prefix="/classes")


def build_class_form(academy_class: AcademyClass) -> Form:
    form = Form.from_values({"name": academy_class.name})
    for weekday in classes.WEEKDAYS:
        start_times = [f"{slot.start_time:%H:%M}" for slot in academy_class.slots if slot.weekday == weekday]
        form.values[f"timetable.{weekday}"] = ", ".join(start_times)
    return form


def parse_class_edit(form: Form) -> classes.ClassEdit:
    timetable = {weekday: form.values.get(f"timetable.{weekday}", "") for weekday in classes.WEEKDAYS}
    return form.parse_values(classes.ClassEdit, timetable=timetable)


def render_form(request: Request, form: Form, academy_class: AcademyClass | None = None) -> Response:
    return render_page(
        request, "classes/form.html", status_code=form.status_code, form=form, academy_class=academy_class
    )


@router.get("")
def list_classes(request: Request, admin: CurrentAdmin, session: DatabaseSession) -> Response:
    return render_page(
        request,
        "classes/list.html",
        academy=admin.academy,
        classes=classes.list_classes_with_slots(session, academy_id=admin.academy_id),
        student_counts=classes.count_students_by_class(session, academy_id=admin.academy_id),
    )


@router.get("/new")
def show_new_class(request: Request) -> Response:
    return render_form(request, Form())


@router.post("/new")
def create_class(
    request: Request, form: SubmittedForm, admin: CurrentAdmin, session: DatabaseSession, today: Today
) -> Response:
    with form.collect_errors():
        edit = parse_class_edit(form)
        academy_class = classes.create_class(session, academy_id=admin.academy_id, edit=edit, today=today)
    if form.errors:
        return render_form(request, form)
    notice = translate_text(request, "Added %(name)s.", name=academy_class.name)
    return redirect_to(request, f"{CLASSES_PATH}/{academy_class.id}", notice=notice)


@router.get("/{class_id}/edit")
def show_class_form(request: Request, academy_class: PathClass) -> Response:
    return render_form(request, build_class_form(academy_class), academy_class)


@router.post("/{class_id}/edit")
def update_class(
    request: Request, form: SubmittedForm, academy_class: PathClass, session: DatabaseSession, today: Today
) -> Response:
    with form.collect_errors():
        classes.update_class(session, academy_class=academy_class, edit=parse_class_edit(form), today=today)
    if form.errors:
        return render_form(request, form, academy_class)
    notice = translate_text(request, "Saved %(name)s.", name=academy_class.name)
    return redirect_to(request, f"{CLASSES_PATH}/{academy_class.id}", notice=notice)


@router.post("/{class_id}/end")
def end_class(request: Request, academy_class: PathClass, session: DatabaseSession, today: Today) -> Response:
    classes.end_class(session, academy_class=academy_class, today=today)
    notice = translate_text(request, "%(name)s has ended. Its attendance is kept.", name=academy_class.name)
    return redirect_to(request, CLASSES_PATH, notice=notice)

"""Converts between a student and the flat fields of the student form."""

from collections.abc import Collection
from uuid import UUID

from kkachi.console.forms import Form
from kkachi.phone import format_phone
from kkachi.roster.models import Student
from kkachi.roster.students import StudentEdit

MIN_GUARDIAN_ROW_COUNT = 4


def build_student_form(student: Student, class_ids: Collection[UUID]) -> Form:
    form = Form.from_values({"name": student.name})
    for index, guardian in enumerate(student.guardians):
        form.values[f"guardians.{index}.id"] = str(guardian.id)
        form.values[f"guardians.{index}.name"] = guardian.name
        form.values[f"guardians.{index}.phone"] = format_phone(guardian.phone)
        form.values[f"guardians.{index}.previous_phone"] = guardian.phone
    for name in ("class_ids", "previous_class_ids"):
        form.values.setlist(name, [str(class_id) for class_id in class_ids])
    return form


def count_guardian_rows(form: Form) -> int:
    """Every stored guardian has a row, and at least one row is blank."""
    stored_count = sum(name.startswith("guardians.") and name.endswith(".id") for name in form.values)
    return max(stored_count + 1, MIN_GUARDIAN_ROW_COUNT)


def parse_student_edit(form: Form) -> StudentEdit:
    guardians = {}
    removed_guardian_ids = []
    for index in range(count_guardian_rows(form)):
        row = {
            key: form.values.get(f"guardians.{index}.{key}", "").strip() for key in ("id", "name", "phone")
        }
        is_blank = not (row["name"] or row["phone"])
        if not is_blank and f"guardians.{index}.remove" not in form.values:
            previous_phone = form.values.get(f"guardians.{index}.previous_phone") or None
            guardians[index] = {**row, "id": row["id"] or None, "previous_phone": previous_phone}
        elif row["id"]:
            removed_guardian_ids.append(row["id"])

    class_ids = set(form.values.getlist("class_ids"))
    previous_class_ids = set(form.values.getlist("previous_class_ids"))
    return form.parse_values(
        StudentEdit,
        guardians=guardians,
        removed_guardian_ids=removed_guardian_ids,
        added_class_ids=class_ids - previous_class_ids,
        removed_class_ids=previous_class_ids - class_ids,
    )

"""The preview as lines of text, for the command."""

from collections.abc import Iterator

from kkachi.phone import format_phone
from kkachi.roster_import.changes import StudentChange
from kkachi.roster_import.columns import Table
from kkachi.roster_import.entries import StudentEntry
from kkachi.roster_import.matching import Choice
from kkachi.roster_import.planning import ImportPlan, ImportSummary
from kkachi.roster_import.stored_roster import StoredStudent


def format_columns(table: Table) -> Iterator[str]:
    if len(table.sheet.all_sheet_names) > 1:
        yield f"Sheet: {table.sheet.name} (of {', '.join(table.sheet.all_sheet_names)})"
    yield f"Columns (header in row {table.header.number}):" if table.header.cells else "Columns (no header):"
    for column in table.columns:
        yield f"  {column.label}: {column.role or 'undecided'}"


def format_plan(plan: ImportPlan) -> Iterator[str]:
    sections = {
        "New classes": plan.new_class_names,
        "Add": [f"row {entry.row_number}: {format_student(entry)}" for entry in plan.additions],
        "Change": [f"row {change.entry.row_number}: {format_change(change)}" for change in plan.changes],
        "Unchanged": [
            f"row {change.entry.row_number}: {format_student(change.student)}"
            for change in plan.unchanged_students
        ],
        "Skip": [f"row {report.row_number}: {report.message}" for report in plan.skipped_rows],
        "Check": [f"row {report.row_number}: {report.message}" for report in plan.warnings],
        "Questions": list(format_questions(plan)),
    }
    for title, lines in sections.items():
        if lines:
            yield f"{title}:"
            yield from (f"  {' '.join(line.splitlines())}" for line in lines)


def format_questions(plan: ImportPlan) -> Iterator[str]:
    for question in plan.open_questions:
        row_number = question.entry.row_number
        yield f"row {row_number}: {format_student(question.entry)}"
        for choice in question.choices:
            proposal_mark = " (proposed)" if choice == question.proposal else ""
            yield f"  {format_choice(choice)}{proposal_mark}"
            yield f"    --answer {row_number}={choice.key}"


def format_choice(choice: Choice) -> str:
    return f"{choice.action} {format_change(choice.change)}" if choice.change else choice.action


def format_student(student: StudentEntry | StoredStudent) -> str:
    guardians = ", ".join(f"{guardian.name} {format_phone(guardian.phone)}" for guardian in student.guardians)
    return f"{student.name} | {', '.join(student.class_names) or 'no class'} | {guardians or 'no guardian'}"


def format_change(change: StudentChange) -> str:
    steps = [f"join {name}" for name in change.added_class_names]
    steps += [f"add {guardian.name} {format_phone(guardian.phone)}" for guardian in change.added_guardians]
    steps += [
        f"replace {update.stored.name} {format_phone(update.stored.phone)} "
        f"with {update.name} {format_phone(update.phone)}"
        for update in change.guardian_updates
    ]
    if change.new_active is not None:
        steps.append("reactivate" if change.new_active else "deactivate")
    return f"{format_student(change.student)} -> {'; '.join(steps) or 'no change'}"


def format_summary(summary: ImportSummary) -> str:
    return (
        f"Students: {summary.added_count} added, {summary.changed_count} changed, "
        f"{summary.unchanged_count} unchanged. Rows skipped: {summary.skipped_count}."
    )

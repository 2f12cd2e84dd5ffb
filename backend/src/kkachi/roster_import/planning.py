"""Builds the plan that the preview shows and the confirmation applies. It reads and writes nothing."""

import hashlib
import re
from collections import defaultdict
from collections.abc import Iterator, Mapping
from dataclasses import dataclass, field, replace

from pydantic import BaseModel

from kkachi.phone import format_phone
from kkachi.roster_import.changes import StudentChange, build_change
from kkachi.roster_import.columns import Table, validate_table
from kkachi.roster_import.entries import StudentEntry, build_name_key, merge_entries
from kkachi.roster_import.matching import Action, Question, match_entries
from kkachi.roster_import.parsing import parse_table
from kkachi.roster_import.problems import RowProblem, RowReport
from kkachi.roster_import.stored_roster import StoredRoster

# A note in the name cell, such as 김민지(미납), would replace the placeholder in every text.
NOTE_PATTERN = re.compile(r"[(\[（/*※★☆]")


class ImportSummary(BaseModel):
    added_count: int
    changed_count: int
    unchanged_count: int
    skipped_count: int
    new_class_count: int


@dataclass
class ImportPlan:
    additions: list[StudentEntry] = field(default_factory=list)
    changes: list[StudentChange] = field(default_factory=list)
    unchanged_students: list[StudentChange] = field(default_factory=list)
    # The plan cannot be applied while a question is open.
    open_questions: list[Question] = field(default_factory=list)
    answered_count: int = 0
    new_class_names: list[str] = field(default_factory=list)
    reports: list[RowReport] = field(default_factory=list)

    @property
    def skipped_rows(self) -> list[RowReport]:
        return [report for report in self.reports if report.is_skipped]

    @property
    def warnings(self) -> list[RowReport]:
        return [report for report in self.reports if not report.is_skipped]

    @property
    def is_empty(self) -> bool:
        return not (self.additions or self.changes)

    def compute_digest(self) -> str:
        """Two plans have the same digest only if they show and do the same."""
        return hashlib.sha256(repr(self).encode()).hexdigest()

    def build_summary(self) -> ImportSummary:
        return ImportSummary(
            added_count=len(self.additions),
            changed_count=len(self.changes),
            unchanged_count=len(self.unchanged_students),
            skipped_count=len(self.skipped_rows),
            new_class_count=len(self.new_class_names),
        )


def build_plan(table: Table, roster: StoredRoster, answers: Mapping[int, str]) -> ImportPlan:
    """`answers` maps a question's row number to the key of a choice. A key that it lacks is no answer."""
    validate_table(table)
    class_name_by_key = {build_name_key(name): name for name in roster.class_id_by_name}
    entries, reports = parse_table(table, known_class_keys=class_name_by_key)
    entries = [unify_class_names(entry, class_name_by_key) for entry in entries]
    plan = ImportPlan(reports=reports)
    stored_name_keys = {build_name_key(student.name) for student in roster.students}

    changes_by_student_id = defaultdict(list)
    for entry, match in zip(entries, match_entries(entries, roster.students), strict=True):
        if isinstance(match, Question):
            choice = match.find_choice(answers.get(entry.row_number))
            if choice is None:
                plan.open_questions.append(match)
                continue
            plan.answered_count += 1
        else:
            choice = match

        if choice.change:
            changes_by_student_id[choice.change.student.id].append(choice.change)
        elif choice.action == Action.SKIP:
            plan.reports.append(entry.build_report(RowProblem.SKIPPED_BY_ANSWER))
        else:
            add_student(plan, entry, has_namesake=build_name_key(entry.name) in stored_name_keys)
    for changes in changes_by_student_id.values():
        add_change(plan, merge_changes(changes, plan.reports))

    used_class_names = {name for entry in plan.additions for name in entry.class_names}
    used_class_names |= {name for change in plan.changes for name in change.added_class_names}
    plan.new_class_names = sorted(used_class_names - roster.class_id_by_name.keys())
    plan.reports.sort(key=lambda report: report.row_number)
    return plan


def unify_class_names(entry: StudentEntry, class_name_by_key: dict[str, str]) -> StudentEntry:
    """Replace each class name with the stored one. A new name is added to `class_name_by_key`."""
    class_names = [class_name_by_key.setdefault(build_name_key(name), name) for name in entry.class_names]
    return entry if class_names == entry.class_names else replace(entry, class_names=class_names)


def merge_changes(changes: list[StudentChange], reports: list[RowReport]) -> StudentChange:
    """Entries that share no number can still describe one stored student, as a row for each parent does."""
    if len(changes) == 1:
        return changes[0]
    entry = merge_entries([change.entry for change in changes], reports)
    replace_numbers = any(change.replaces_number for change in changes)
    return build_change(entry, changes[0].student, replace_numbers=replace_numbers)


def add_student(plan: ImportPlan, entry: StudentEntry, *, has_namesake: bool) -> None:
    if entry.active is False:
        plan.reports.append(entry.build_report(RowProblem.NOT_ENROLLED))
        return
    plan.additions.append(entry)
    if has_namesake:
        plan.reports.append(entry.build_report(RowProblem.NAMESAKE_ON_ROSTER))
    if NOTE_PATTERN.search(entry.name):
        plan.reports.append(entry.build_report(RowProblem.NOTE_IN_NAME, entry.name))
    if not entry.guardians:
        plan.reports.append(entry.build_report(RowProblem.NO_GUARDIAN))


def add_change(plan: ImportPlan, change: StudentChange) -> None:
    (plan.unchanged_students if change.is_empty else plan.changes).append(change)
    entry = change.entry
    if entry.active is None and not change.student.active:
        plan.reports.append(entry.build_report(RowProblem.STAYS_INACTIVE))
    elif entry.active is not False:
        plan.reports.extend(report_unlisted_details(change))


def report_unlisted_details(change: StudentChange) -> Iterator[RowReport]:
    """An import removes no guardian or class. An entry that lists none says nothing about them."""
    entry = change.entry
    if entry.guardians:
        for guardian in change.unlisted_guardians:
            yield entry.build_report(
                RowProblem.GUARDIAN_KEPT, f"{guardian.name} {format_phone(guardian.phone)}"
            )
    if entry.class_names and change.unlisted_class_names:
        yield entry.build_report(RowProblem.CLASS_KEPT, ", ".join(change.unlisted_class_names))

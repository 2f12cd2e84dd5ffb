"""Decides which stored student each entry describes, or what to ask when that is not certain."""

from collections import defaultdict
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from kkachi.roster_import.changes import StudentChange, build_change
from kkachi.roster_import.entries import StudentEntry, build_name_key
from kkachi.roster_import.stored_roster import StoredStudent

MAX_CANDIDATE_COUNT = 10


class Action(StrEnum):
    UPDATE = "update"
    # An update that adds the file's numbers and keeps the stored ones.
    KEEP_BOTH = "keep-both"
    ADD = "add"
    SKIP = "skip"


@dataclass(frozen=True)
class Choice:
    action: Action
    # Set for `UPDATE` and `KEEP_BOTH`.
    change: StudentChange | None = None

    @property
    def key(self) -> str:
        """Names the student and the replaced numbers, so a change to either invalidates an answer."""
        if self.change is None:
            return self.action
        replaced_phones = [
            update.stored.phone
            for update in self.change.guardian_updates
            if update.stored.phone != update.phone
        ]
        return ":".join([self.action, str(self.change.student.id), *replaced_phones])


@dataclass(frozen=True)
class Question:
    entry: StudentEntry
    choices: list[Choice]
    # The update of the only stored student with the entry's name and its class or number.
    proposal: Choice | None

    def find_choice(self, key: str | None) -> Choice | None:
        return next((choice for choice in self.choices if choice.key == key), None)


def match_entries(entries: list[StudentEntry], students: list[StoredStudent]) -> list[Choice | Question]:
    """Return, for each of `entries`, the certain choice or the question to ask."""
    students_by_name_key = defaultdict(list)
    students_by_name_key_and_phone = defaultdict(list)
    for student in students:
        name_key = build_name_key(student.name)
        students_by_name_key[name_key].append(student)
        for phone in student.phones:
            students_by_name_key_and_phone[name_key, phone].append(student)

    phone_matches_by_entry = [
        {
            student.id: student
            for guardian in entry.guardians
            for student in students_by_name_key_and_phone[build_name_key(entry.name), guardian.phone]
        }
        for entry in entries
    ]
    matched_ids: set[UUID] = {student_id for matches in phone_matches_by_entry for student_id in matches}
    matches = []
    for entry, phone_matches in zip(entries, phone_matches_by_entry, strict=True):
        if phone_matches:
            matches.append(match_by_phone(entry, list(phone_matches.values())))
            continue
        namesakes = students_by_name_key[build_name_key(entry.name)]
        # An entry without a number can be a further class of a student whom another entry matched.
        if entry.guardians:
            namesakes = [student for student in namesakes if student.id not in matched_ids]
        matches.append(match_by_name(entry, namesakes))
    return matches


def match_by_phone(entry: StudentEntry, candidates: list[StoredStudent]) -> Choice | Question:
    if choice := find_up_to_date_student(entry, candidates):
        return choice
    choices = list_update_choices(entry, candidates)
    if len(choices) == 1:
        return choices[0]
    return Question(entry, [*choices, Choice(Action.SKIP)], choices[0] if len(candidates) == 1 else None)


def match_by_name(entry: StudentEntry, namesakes: list[StoredStudent]) -> Choice | Question:
    classmates = [student for student in namesakes if student.class_keys & entry.class_keys]
    candidates = classmates or [student for student in namesakes if not differs_clearly(entry, student)]
    if not candidates:
        return Choice(Action.ADD)
    if choice := find_up_to_date_student(entry, candidates):
        return choice
    choices = list_update_choices(entry, candidates)
    proposal = choices[0] if len(classmates) == 1 else None
    if entry.active is not False:
        choices.append(Choice(Action.ADD))
    return Question(entry, [*choices, Choice(Action.SKIP)], proposal)


def differs_clearly(entry: StudentEntry, student: StoredStudent) -> bool:
    """For a namesake who shares no number and no class: both sides have both, so neither is just missing."""
    return bool(entry.guardians and student.guardians and entry.class_names and student.class_names)


def find_up_to_date_student(entry: StudentEntry, candidates: list[StoredStudent]) -> Choice | None:
    """A candidate that already has all of `entry` needs no question, so a repeated import asks nothing."""
    if entry.active is False and any(student.active for student in candidates):
        return None
    for student in sorted(candidates, key=lambda student: not student.active):
        change = build_change(entry, student, replace_numbers=False)
        if change.is_empty:
            return Choice(Action.UPDATE, change)
    return None


def list_update_choices(entry: StudentEntry, candidates: list[StoredStudent]) -> list[Choice]:
    choices = []
    for student in candidates[:MAX_CANDIDATE_COUNT]:
        change = build_change(entry, student, replace_numbers=True)
        choices.append(Choice(Action.UPDATE, change))
        if change.replaces_number:
            choices.append(Choice(Action.KEEP_BOTH, build_change(entry, student, replace_numbers=False)))
    return choices

"""What a file says about one student, and how several rows become one entry."""

from collections import defaultdict
from dataclasses import dataclass
from functools import cached_property

from kkachi.roster_import.phone_cells import GUARDIAN
from kkachi.roster_import.problems import RowProblem, RowReport


@dataclass(frozen=True)
class GuardianEntry:
    phone: str
    name: str
    # False for 어머니, 아버지 and the like, which must not replace a stored personal name.
    has_personal_name: bool = False

    @property
    def name_precedence(self) -> tuple[bool, bool]:
        return self.has_personal_name, self.name != GUARDIAN


@dataclass(frozen=True)
class StudentEntry:
    row_numbers: list[int]
    name: str
    class_names: list[str]
    guardians: list[GuardianEntry]
    # None when the file does not say.
    active: bool | None

    @property
    def row_number(self) -> int:
        return self.row_numbers[0]

    @cached_property
    def phones(self) -> set[str]:
        return {guardian.phone for guardian in self.guardians}

    @cached_property
    def class_keys(self) -> set[str]:
        return set(map(build_name_key, self.class_names))

    def build_report(self, problem: RowProblem, value: object = "") -> RowReport:
        return RowReport(self.row_number, self.name, problem, str(value))


def build_name_key(name: str) -> str:
    """Names that differ only in case or spaces are the same name."""
    return "".join(name.split()).casefold()


def merge_guardians(guardians: list[GuardianEntry]) -> list[GuardianEntry]:
    """Keep each number once, at its first position, with its most specific name."""
    guardian_by_phone: dict[str, GuardianEntry] = {}
    for guardian in guardians:
        if guardian.name_precedence > guardian_by_phone.setdefault(guardian.phone, guardian).name_precedence:
            guardian_by_phone[guardian.phone] = guardian
    return list(guardian_by_phone.values())


def merge_class_names(class_names: list[str]) -> list[str]:
    name_by_key: dict[str, str] = {}
    for name in class_names:
        name_by_key.setdefault(build_name_key(name), name)
    return list(name_by_key.values())


def merge_entries(entries: list[StudentEntry], reports: list[RowReport]) -> StudentEntry:
    """Merge entries of one student, who has left only if every entry says so."""
    if len(entries) == 1:
        return entries[0]
    enrolled_entries = [entry for entry in entries if entry.active is not False]
    if enrolled_entries:
        reports.extend(
            entry.build_report(RowProblem.MIXED_STATUS) for entry in entries if entry.active is False
        )
    current_entries = enrolled_entries or entries
    return StudentEntry(
        row_numbers=sorted(number for entry in entries for number in entry.row_numbers),
        name=entries[0].name,
        class_names=merge_class_names([name for entry in current_entries for name in entry.class_names]),
        guardians=merge_guardians([guardian for entry in current_entries for guardian in entry.guardians]),
        active=any(entry.active for entry in entries) or current_entries[0].active,
    )


def group_entries(row_entries: list[StudentEntry], reports: list[RowReport]) -> list[StudentEntry]:
    """Return one entry per student, in file order. Rows with one name and a shared number are one student."""
    namesakes_by_key = defaultdict(list)
    for entry in row_entries:
        namesakes_by_key[build_name_key(entry.name)].append(entry)
    students = []
    for namesakes in namesakes_by_key.values():
        entries = [merge_entries(group, reports) for group in group_by_shared_phone(namesakes)]
        students.extend(separate_namesakes(entries, reports))
    return sorted(students, key=lambda entry: entry.row_number)


def group_by_shared_phone(entries: list[StudentEntry]) -> list[list[StudentEntry]]:
    """Return the connected components of `entries`, where a shared number connects two entries."""
    indexes_by_phone = defaultdict(list)
    for index, entry in enumerate(entries):
        for phone in entry.phones:
            indexes_by_phone[phone].append(index)
    groups = []
    visited_indexes: set[int] = set()
    for first_index in range(len(entries)):
        group_indexes = []
        pending_indexes = [first_index]
        while pending_indexes:
            index = pending_indexes.pop()
            if index not in visited_indexes:
                visited_indexes.add(index)
                group_indexes.append(index)
                for phone in entries[index].phones:
                    pending_indexes.extend(indexes_by_phone.pop(phone, []))
        if group_indexes:
            groups.append([entries[index] for index in sorted(group_indexes)])
    return groups


def separate_namesakes(namesakes: list[StudentEntry], reports: list[RowReport]) -> list[StudentEntry]:
    """Drop entries that nothing tells apart from another, and report those that could be one student."""
    students: list[StudentEntry] = []
    student_by_class_key: dict[str, StudentEntry] = {}
    # Entries with a number come first, so that the duplicate is the one without.
    for entry in sorted(namesakes, key=lambda entry: not entry.guardians):
        class_keys = sorted(entry.class_keys) or [""]
        classmate = next(
            (student_by_class_key[key] for key in class_keys if key in student_by_class_key), None
        )
        if classmate and not entry.guardians:
            reports.append(entry.build_report(RowProblem.DUPLICATE_ROW, classmate.row_number))
            continue
        if classmate or (students and not entry.guardians):
            namesake = classmate or students[0]
            reports.append(entry.build_report(RowProblem.NAMESAKE_IN_FILE, namesake.row_number))
        students.append(entry)
        student_by_class_key |= dict.fromkeys(class_keys, entry)
    return students

"""Turns the rows of a table into student entries, and reports what it cannot use."""

import re
from collections import Counter
from collections.abc import Collection
from functools import cache, partial

from kkachi.phone import format_phone
from kkachi.roster_import.columns import (
    ColumnRole,
    Table,
    count_known_headers,
    normalize_header,
)
from kkachi.roster_import.entries import (
    GuardianEntry,
    StudentEntry,
    build_name_key,
    group_entries,
    merge_class_names,
    merge_guardians,
)
from kkachi.roster_import.phone_cells import (
    FATHER,
    GUARDIAN,
    MOTHER,
    CellPhone,
    contains_mobile_number,
    extract_label,
    parse_phone_cell,
)
from kkachi.roster_import.problems import FileProblem, RosterFileError, RowProblem, RowReport
from kkachi.roster_import.reading import Row
from kkachi.validation import InvalidValueError, ValueErrorCode, normalize_name, validate_name

ACTIVE_BY_STATUS: dict[str, bool | None] = {
    "": None,
    **dict.fromkeys(["재원", "재원생", "재원중", "신규", "active", "enrolled"], True),
    **dict.fromkeys(["휴원", "휴원생", "휴원중", "퇴원", "퇴원생", "inactive", "paused", "withdrawn"], False),
}
DEFAULT_GUARDIAN_NAME_BY_ROLE = {
    ColumnRole.MOTHER_PHONE: MOTHER,
    ColumnRole.FATHER_PHONE: FATHER,
    ColumnRole.GUARDIAN_PHONE: GUARDIAN,
    ColumnRole.EXTRA_PHONE: GUARDIAN,
}
FOOTER_PATTERN = re.compile(
    r"^[※#*]|:|^[\W\d]+$|^(합 ?계|총 ?계|소 ?계|계|총원|(grand |sub)?total)\b|^총? ?\d+ ?명$", re.IGNORECASE
)
# A separator is part of the name inside brackets, between digits (중1,2) and after a weekday (월/수).
CLASS_SEPARATOR_PATTERN = re.compile(
    r"[;|\n]|(?<!\b[월화수목금토일])(?:(?<!\d)[,/]|[,/](?!\d))(?![^(\[]*[)\]])"
)


def parse_table(
    table: Table, *, known_class_keys: Collection[str]
) -> tuple[list[StudentEntry], list[RowReport]]:
    """`known_class_keys` are the keys of stored classes, whose names are not split at a separator."""
    parser = RowParser(table, known_class_keys)
    row_entries = [entry for row in table.data_rows if (entry := parser.parse_row(row))]
    return group_entries(row_entries, parser.reports), parser.reports


class RowParser:
    def __init__(self, table: Table, known_class_keys: Collection[str]) -> None:
        self.table = table
        self.indexes_by_role = {role: table.list_indexes(role) for role in ColumnRole}
        [(self.usual_cell_count, _)] = Counter(len(row.cells) for row in table.data_rows).most_common(1)
        self.reports: list[RowReport] = []
        # Class cells repeat throughout a file.
        self.split_class_cell = cache(partial(split_class_cell, known_class_keys=known_class_keys))

    def get_cells(self, row: Row, role: ColumnRole) -> list[str]:
        return [row.get_cell(index) for index in self.indexes_by_role[role]]

    def get_text(self, row: Row, role: ColumnRole) -> str:
        return normalize_name("".join(self.get_cells(row, role)))

    def add_report(self, row: Row, problem: RowProblem, value: str = "") -> None:
        self.reports.append(
            RowReport(row.number, self.get_text(row, ColumnRole.STUDENT_NAME), problem, value)
        )

    def parse_row(self, row: Row) -> StudentEntry | None:
        if self.is_repeated_header(row):
            return None
        name = self.get_text(row, ColumnRole.STUDENT_NAME)
        status = self.get_text(row, ColumnRole.STATUS)
        if skip_reason := self.find_skip_reason(row, name=name, status=status):
            self.add_report(row, *skip_reason)
            return None
        return StudentEntry(
            row_numbers=[row.number],
            name=name,
            class_names=self.parse_class_names(row),
            guardians=self.parse_guardians(row),
            active=ACTIVE_BY_STATUS[extract_label(status)],
        )

    def is_repeated_header(self, row: Row) -> bool:
        """A printed list repeats its header. Under another header the columns mean something else."""
        if any(map(contains_mobile_number, row.cells)) or count_known_headers(row) < 2:
            return False
        if any(
            normalize_header(row.get_cell(column.index)) != normalize_header(column.header)
            for column in self.table.columns
        ):
            raise RosterFileError(FileProblem.SECOND_HEADER, row_number=row.number)
        return True

    def has_extra_cells(self, row: Row) -> bool:
        """In a CSV file, a delimiter outside quotes moves the rest of its row under the wrong headers."""
        header_cell_count = len(self.table.header.cells) or self.usual_cell_count
        if not self.table.sheet.is_csv or len(row.cells) <= header_cell_count:
            return False
        return any(row.cells[header_cell_count:]) or len(row.cells) > self.usual_cell_count

    def find_skip_reason(self, row: Row, *, name: str, status: str) -> tuple[RowProblem, str] | None:
        if self.has_extra_cells(row):
            return RowProblem.EXTRA_CELLS, ""
        if not name:
            return RowProblem.MISSING_NAME, ""
        # Saving as CP949 replaces a character outside it with a question mark.
        if "?" in name:
            return RowProblem.DAMAGED_NAME, name
        if not extract_label(name) or contains_mobile_number(name) or is_footer(name, row):
            return RowProblem.NOT_A_STUDENT, name
        if error := find_name_error(name):
            if error.code == ValueErrorCode.UNSUPPORTED_CHARACTERS:
                return RowProblem.UNSUPPORTED_CHARACTERS, str(error.parameters["characters"])
            return RowProblem.NAME_TOO_LONG, name
        if extract_label(status) not in ACTIVE_BY_STATUS:
            return RowProblem.UNKNOWN_STATUS, status
        return None

    def parse_class_names(self, row: Row) -> list[str]:
        class_names = []
        for cell in self.get_cells(row, ColumnRole.CLASS_NAME):
            valid_names, invalid_names = self.split_class_cell(cell)
            class_names += valid_names
            for name in invalid_names:
                self.add_report(row, RowProblem.INVALID_CLASS_NAME, name)
        return merge_class_names(class_names)

    def parse_guardians(self, row: Row) -> list[GuardianEntry]:
        guardians = []
        personal_names = iter(self.get_cells(row, ColumnRole.GUARDIAN_NAME))
        for role, default_name in DEFAULT_GUARDIAN_NAME_BY_ROLE.items():
            for cell in self.get_cells(row, role):
                # The nth guardian name column names the first number of the nth guardian number column.
                personal_name = next(personal_names, "") if role == ColumnRole.GUARDIAN_PHONE else ""
                guardians += self.parse_guardian_cell(row, cell, default_name, personal_name)
        guardians = merge_guardians(guardians)

        # A young student's own column often holds a parent's number, so this is a warning only.
        student_phones = {
            result.phone
            for cell in self.get_cells(row, ColumnRole.STUDENT_PHONE)
            for result in parse_phone_cell(cell)
            if isinstance(result, CellPhone)
        }
        for guardian in guardians:
            if guardian.phone in student_phones:
                self.add_report(row, RowProblem.SAME_AS_STUDENT_PHONE, format_phone(guardian.phone))
        return guardians

    def parse_guardian_cell(
        self, row: Row, cell: str, default_name: str, personal_name: str
    ) -> list[GuardianEntry]:
        guardians = []
        for index, result in enumerate(parse_phone_cell(cell)):
            if not isinstance(result, CellPhone):
                self.add_report(row, result.problem, result.text)
                continue
            guardian = GuardianEntry(result.phone, result.guardian_name or default_name)
            if index == 0 and extract_label(personal_name):
                if find_name_error(personal_name) is None:
                    guardian = GuardianEntry(
                        result.phone, normalize_name(personal_name), has_personal_name=True
                    )
                else:
                    self.add_report(row, RowProblem.INVALID_GUARDIAN_NAME, personal_name)
            guardians.append(guardian)
        return guardians


def split_class_cell(cell: str, *, known_class_keys: Collection[str]) -> tuple[list[str], list[str]]:
    """Return the valid and the invalid class names in `cell`."""
    parts = [cell] if build_name_key(cell) in known_class_keys else CLASS_SEPARATOR_PATTERN.split(cell)
    names = [normalize_name(part) for part in parts if extract_label(part)]
    invalid_names = [name for name in names if find_name_error(name)]
    return [name for name in names if name not in invalid_names], invalid_names


def is_footer(name: str, row: Row) -> bool:
    return FOOTER_PATTERN.search(name) is not None and not any(map(contains_mobile_number, row.cells))


def find_name_error(name: str) -> InvalidValueError | None:
    try:
        validate_name(name)
    except InvalidValueError as error:
        return error
    return None

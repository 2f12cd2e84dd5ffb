"""Finds the header row, and what each column holds."""

import re
import unicodedata
from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from itertools import islice

from openpyxl.utils import get_column_letter

from kkachi.roster_import.limits import MAX_LEADING_ROW_COUNT, MAX_ROW_COUNT
from kkachi.roster_import.phone_cells import contains_mobile_number
from kkachi.roster_import.problems import FileProblem, RosterFileError
from kkachi.roster_import.reading import Row, Sheet

NO_HEADER_ROW_NUMBER = 0
SAMPLE_COUNT = 3


class ColumnRole(StrEnum):
    STUDENT_NAME = "student"
    CLASS_NAME = "class"
    GUARDIAN_PHONE = "guardian-phone"
    MOTHER_PHONE = "mother-phone"
    FATHER_PHONE = "father-phone"
    # A further guardian's number, which the guardian name column does not describe.
    EXTRA_PHONE = "extra-phone"
    GUARDIAN_NAME = "guardian-name"
    STATUS = "status"
    STUDENT_PHONE = "student-phone"
    IGNORED = "ignore"


GUARDIAN_PHONE_ROLES = frozenset(
    {ColumnRole.GUARDIAN_PHONE, ColumnRole.MOTHER_PHONE, ColumnRole.FATHER_PHONE, ColumnRole.EXTRA_PHONE}
)
# Headers are written as `normalize_header` returns them.
# Only a whole header matches, because 부모님연락처 contains 모.
PHONE_WORDS = [
    "연락처",
    "전화번호",
    "전화",
    "휴대폰",
    "휴대폰번호",
    "핸드폰",
    "휴대전화",
    "hp",
    "phone",
    "mobile",
]
MOTHER_WORDS = ["모", "어머니", "어머님", "엄마", "mother"]
FATHER_WORDS = ["부", "아버지", "아버님", "아빠", "father"]


def list_phone_headers(owners: list[str]) -> list[str]:
    # 번호 means a phone number only after its owner: alone, it is the row number.
    return [owner + word for owner in owners for word in [*PHONE_WORDS, "번호"]]


HEADERS_BY_ROLE = {
    ColumnRole.STUDENT_NAME: [
        *["이름", "성명", "학생", "학생명", "학생이름", "학생성명", "원생명", "원생이름"],
        *["name", "student", "studentname"],
    ],
    ColumnRole.CLASS_NAME: [
        "반",
        "반명",
        "반이름",
        "학급",
        "수업",
        "수강반",
        "class",
        "classes",
        "classname",
    ],
    ColumnRole.GUARDIAN_PHONE: list_phone_headers(
        ["학부모", "보호자", "부모님", "부모", "guardian", "parent"]
    ),
    ColumnRole.MOTHER_PHONE: [*MOTHER_WORDS, *list_phone_headers(MOTHER_WORDS)],
    ColumnRole.FATHER_PHONE: [*FATHER_WORDS, *list_phone_headers(FATHER_WORDS)],
    ColumnRole.EXTRA_PHONE: ["추가연락처", "extraphone"],
    ColumnRole.GUARDIAN_NAME: [
        *[owner + word for owner in ["학부모", "보호자"] for word in ["명", "성함", "이름", "성명"]],
        *["guardianname", "parentname"],
    ],
    ColumnRole.STATUS: ["상태", "재원상태", "재원여부", "status"],
    ColumnRole.STUDENT_PHONE: list_phone_headers(["학생", "원생", "본인", "student"]),
    ColumnRole.IGNORED: [*list_phone_headers(["집", "자택", "home"]), "현금영수증발급번호", "현금영수증번호"],
}
ROLE_BY_HEADER = {header: role for role, headers in HEADERS_BY_ROLE.items() for header in headers}
NEVER_GUARDIAN_HEADERS = {*HEADERS_BY_ROLE[ColumnRole.STUDENT_PHONE], *HEADERS_BY_ROLE[ColumnRole.IGNORED]}
# Punctuation, spaces, and the number of a repeated column such as 학급2.
IGNORED_HEADER_TEXT_PATTERN = re.compile(r"[\W_]|\d$")


@dataclass(frozen=True)
class Column:
    index: int
    header: str
    samples: list[str]
    # None while the person who imports has to choose.
    role: ColumnRole | None

    @property
    def letter(self) -> str:
        return get_column_letter(self.index + 1)

    @property
    def label(self) -> str:
        return f"{self.letter} ({self.header})" if self.header else self.letter

    @property
    def is_never_guardian(self) -> bool:
        return normalize_header(self.header) in NEVER_GUARDIAN_HEADERS


@dataclass(frozen=True)
class Table:
    sheet: Sheet
    header: Row
    columns: list[Column]
    data_rows: list[Row]

    def list_indexes(self, role: ColumnRole) -> list[int]:
        return [column.index for column in self.columns if column.role == role]


def normalize_header(header: str) -> str:
    return IGNORED_HEADER_TEXT_PATTERN.sub("", unicodedata.normalize("NFKC", header)).casefold()


def count_known_headers(row: Row) -> int:
    """Return 0 unless `row` has a header for the student's name."""
    headers = [normalize_header(cell) for cell in row.cells if cell]
    if not any(ROLE_BY_HEADER.get(header) == ColumnRole.STUDENT_NAME for header in headers):
        return 0
    return sum(header in ROLE_BY_HEADER or header in PHONE_WORDS for header in headers)


def resembles_roster(rows: list[Row]) -> bool:
    """False for a cover or instruction sheet."""
    return any(
        count_known_headers(row) or any(map(contains_mobile_number, row.cells))
        for row in rows[:MAX_LEADING_ROW_COUNT]
    )


def find_header_row_number(rows: list[Row]) -> int:
    leading_rows = rows[:MAX_LEADING_ROW_COUNT]
    for minimum_count in (2, 1):
        for row in leading_rows:
            if count_known_headers(row) >= minimum_count:
                return row.number
    first_full_row = next((row for row in leading_rows if sum(map(bool, row.cells)) > 1), None)
    if first_full_row is None or any(map(contains_mobile_number, first_full_row.cells)):
        return NO_HEADER_ROW_NUMBER
    return first_full_row.number


def detect_role(header: str, values: list[str], *, name_column_count: int) -> ColumnRole | None:
    key = normalize_header(header)
    role = ROLE_BY_HEADER.get(key)
    if role == ColumnRole.STUDENT_NAME and name_column_count > 1:
        return None
    if role is not None:
        return role
    holds_numbers = 2 * sum(map(contains_mobile_number, values)) >= len(values)
    return None if values and (key in PHONE_WORDS or holds_numbers) else ColumnRole.IGNORED


def build_table(sheet: Sheet, *, header_row_number: int | None, roles: Mapping[str, ColumnRole]) -> Table:
    """Detect the header and the roles, except where `header_row_number` and `roles`, by letter, give them."""
    if header_row_number is None:
        header_row_number = find_header_row_number(sheet.rows)
    header = next((row for row in sheet.rows if row.number == header_row_number), Row(header_row_number, []))
    data_rows = [row for row in sheet.rows if row.number > header_row_number]
    if len(data_rows) > MAX_ROW_COUNT:
        raise RosterFileError(FileProblem.TOO_MANY_ROWS, limit=MAX_ROW_COUNT)

    header_roles = [ROLE_BY_HEADER.get(normalize_header(cell)) for cell in header.cells]
    name_column_count = header_roles.count(ColumnRole.STUDENT_NAME)
    columns = []
    for index in range(max(len(row.cells) for row in [header, *data_rows])):
        title = " ".join(header.get_cell(index).split())
        values = [cell for row in data_rows if (cell := row.get_cell(index))]
        if title or values:
            detected_role = detect_role(title, values, name_column_count=name_column_count)
            samples = list(islice(dict.fromkeys(values), SAMPLE_COUNT))
            columns.append(
                Column(index, title, samples, roles.get(get_column_letter(index + 1), detected_role))
            )

    unknown_letters = roles.keys() - {column.letter for column in columns}
    if unknown_letters:
        raise RosterFileError(FileProblem.COLUMN_NOT_FOUND, column=min(unknown_letters))
    return Table(sheet, header, columns, data_rows)


def find_column_problem(column: Column) -> FileProblem | None:
    if column.role is None:
        return FileProblem.COLUMN_UNDECIDED
    if column.is_never_guardian and column.role in GUARDIAN_PHONE_ROLES:
        return FileProblem.COLUMN_NEVER_GUARDIAN
    return None


def validate_table(table: Table) -> None:
    if not table.data_rows:
        raise RosterFileError(FileProblem.EMPTY)
    for column in table.columns:
        if problem := find_column_problem(column):
            raise RosterFileError(problem, column=column.label)
    if len(table.list_indexes(ColumnRole.STUDENT_NAME)) != 1:
        raise RosterFileError(FileProblem.NAME_COLUMN_COUNT)
    if len(table.list_indexes(ColumnRole.STATUS)) > 1:
        raise RosterFileError(FileProblem.STATUS_COLUMN_COUNT)

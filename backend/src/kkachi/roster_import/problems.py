"""Why a file is refused or a row is reported. The templates are shown to the person who imports."""

from dataclasses import dataclass
from enum import Enum


class FileProblem(Enum):
    FILE_TOO_LARGE = "The file is larger than {limit} MB. Split it, or remove pictures and unused sheets."
    TOO_MANY_ROWS = "The list has more than {limit:,} rows. Split it and import each part."
    TOO_MANY_COLUMNS = "The list has more than {limit} columns. Copy the columns you need to a new file."
    EXPANDS_TOO_MUCH = "The workbook expands to more than {limit} MB. Copy the list to a new workbook."
    TOO_MANY_ELEMENTS = (
        "The workbook has a part with more than {limit:,} cells, styles or other elements. "
        "Copy the list to a new workbook."
    )
    OLD_EXCEL_FORMAT = "This is an old Excel (.xls) file. Open it and save it as an Excel workbook (.xlsx)."
    PASSWORD_PROTECTED = "The file is password-protected. Remove the password, save it and try again."
    WEB_PAGE = "This file is a web page or XML, whatever its name. Open it in Excel and save it as .xlsx."
    UNREADABLE = "The file is damaged, or is not an .xlsx workbook or a CSV file in UTF-8, UTF-16 or CP949."
    MALFORMED_CSV = "Row {row_number} has a quotation mark that is not closed properly. Fix it and try again."
    EMPTY = "The file has no rows. Fill in the list and try again."
    SHEET_NOT_FOUND = "The workbook has no sheet named “{name}”."
    SECOND_HEADER = "Row {row_number} starts a table with other columns. Keep one table on a sheet."
    COLUMN_UNDECIDED = "It is not clear what column {column} holds. Choose how to read it."
    COLUMN_NEVER_GUARDIAN = "Column {column} never holds a guardian’s number, so it cannot be imported."
    COLUMN_NOT_FOUND = "The list has no column {column}."
    NAME_COLUMN_COUNT = "Exactly one column must be read as the student’s name."
    STATUS_COLUMN_COUNT = "At most one column can be read as the enrolment status."


class RosterFileError(Exception):
    """The file cannot be imported as it is. `values` fill the template of `problem`."""

    def __init__(self, problem: FileProblem, **values: object) -> None:
        super().__init__(problem.value.format(**values))
        self.problem = problem
        self.values = values


class RowProblem(Enum):
    MISSING_NAME = "No student name. If cells are merged, put the name on every row."
    NOT_A_STUDENT = "“{value}” looks like a total or a note, not a student."
    NAME_TOO_LONG = "The name “{value}” is too long."
    UNSUPPORTED_CHARACTERS = "The name contains {value}, which a text message cannot carry."
    DAMAGED_NAME = "A character of “{value}” was lost when the file was saved. Save it as .xlsx."
    UNKNOWN_STATUS = "The status “{value}” is not 재원, 휴원 or 퇴원."
    EXTRA_CELLS = "The row has more cells than the header, so its columns may have shifted."
    DUPLICATE_ROW = "Same name and class as row {value}, and no number to tell them apart."
    NOT_ENROLLED = "Not enrolled and not on the roster, so not added."
    SKIPPED_BY_ANSWER = "You chose to skip this student."

    INVALID_PHONE = "“{value}” is not a 010 mobile number, so it is left out."
    ROUNDED_PHONE = "Excel shortened a number to “{value}”, so it is left out. Type it again as text."
    UNCLEAR_PHONE = "It is not clear that “{value}” is a guardian’s number, so it is left out."
    STUDENT_PHONE = "“{value}” is the student’s own number, so it is left out."
    SAME_AS_STUDENT_PHONE = (
        "{value} is also listed as the student’s own number. Check that it is a guardian’s."
    )
    INVALID_GUARDIAN_NAME = "“{value}” cannot be used as a guardian’s name, so it is left out."
    INVALID_CLASS_NAME = "“{value}” cannot be used as a class name, so it is left out."
    NO_GUARDIAN = "No guardian number, so no texts can be sent for this student."
    NAMESAKE_IN_FILE = "Row {value} has the same name but shares no number, so they are different students."
    NAMESAKE_ON_ROSTER = "A student with this name is already on the roster. This one is added separately."
    MIXED_STATUS = "Another row says the student is enrolled, so this row is ignored."
    STAYS_INACTIVE = "The student is deactivated, and stays so unless the status is 재원."
    GUARDIAN_KEPT = "{value} is on the roster but not in the file, and will still receive texts."


SKIPPING_PROBLEMS = frozenset(
    {
        RowProblem.MISSING_NAME,
        RowProblem.NOT_A_STUDENT,
        RowProblem.NAME_TOO_LONG,
        RowProblem.UNSUPPORTED_CHARACTERS,
        RowProblem.DAMAGED_NAME,
        RowProblem.UNKNOWN_STATUS,
        RowProblem.EXTRA_CELLS,
        RowProblem.DUPLICATE_ROW,
        RowProblem.NOT_ENROLLED,
        RowProblem.SKIPPED_BY_ANSWER,
    }
)


@dataclass(frozen=True)
class RowReport:
    row_number: int
    student_name: str
    problem: RowProblem
    value: str = ""

    @property
    def is_skipped(self) -> bool:
        return self.problem in SKIPPING_PROBLEMS

    @property
    def message(self) -> str:
        return self.problem.value.format(value=self.value)

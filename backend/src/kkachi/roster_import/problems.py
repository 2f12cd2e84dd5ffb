"""Why a file is refused or a row is reported. The command prints the texts; the console translates them."""

from dataclasses import dataclass
from enum import Enum


class FileProblem(Enum):
    NO_FILE = "Choose a file to upload."
    FILE_TOO_LARGE = "The file is larger than %(limit)s MB. Split it, or remove pictures and unused sheets."
    TOO_MANY_ROWS = "A sheet has more than %(limit)s rows. Split it and import each part."
    TOO_MANY_COLUMNS = "The list has more than %(limit)s columns. Copy the columns you need to a new file."
    EXPANDS_TOO_MUCH = "The workbook expands to more than %(limit)s MB. Copy the list to a new workbook."
    TOO_MANY_ELEMENTS = (
        "The workbook has a part with more than %(limit)s cells, styles or other elements. "
        "Copy the list to a new workbook."
    )
    OLD_EXCEL_FORMAT = "This is an old Excel (.xls) file. Open it and save it as an Excel workbook (.xlsx)."
    PASSWORD_PROTECTED = "The file is password-protected. Remove the password, save it and try again."
    WEB_PAGE = "This file is a web page or XML, whatever its name. Open it in Excel and save it as .xlsx."
    UNREADABLE = "The file is damaged, or is not an .xlsx workbook or a CSV file in UTF-8, UTF-16 or CP949."
    MALFORMED_CSV = (
        "Row %(row_number)s has a quotation mark that is not closed properly. Fix it and try again."
    )
    EMPTY = "The list has no students. Fill it in and try again."
    SHEET_NOT_FOUND = "The workbook has no sheet named “%(name)s”."
    SECOND_HEADER = "Row %(row_number)s starts a table with other columns. Keep one table on a sheet."
    COLUMN_UNDECIDED = "It is not clear what column %(column)s holds. Choose how to read it."
    COLUMN_NEVER_GUARDIAN = "Column %(column)s never holds a guardian’s number, so it cannot be imported."
    COLUMN_NOT_FOUND = "The list has no column %(column)s."
    NAME_COLUMN_COUNT = "Exactly one column must be read as the student’s name."
    STATUS_COLUMN_COUNT = "At most one column can be read as the enrolment status."


class RosterFileError(Exception):
    """The file cannot be imported as it is. `values` fill the text of `problem`."""

    def __init__(self, problem: FileProblem, **values: int | str) -> None:
        self.problem = problem
        self.values = {
            name: f"{value:,}" if isinstance(value, int) else value for name, value in values.items()
        }
        super().__init__(problem.value % self.values)


class RowProblem(Enum):
    MISSING_NAME = "No student name. If cells are merged, put the name on every row."
    NOT_A_STUDENT = "“%(value)s” looks like a total or a note, not a student."
    NAME_TOO_LONG = "The name “%(value)s” is too long."
    UNSUPPORTED_CHARACTERS = "The name contains %(value)s, which a text message cannot carry."
    DAMAGED_NAME = "A character of “%(value)s” was lost when the file was saved. Save it as .xlsx."
    UNKNOWN_STATUS = "The status “%(value)s” is not 재원, 휴원 or 퇴원."
    EXTRA_CELLS = "The row has more cells than the header, so its columns may have shifted."
    DUPLICATE_ROW = "Same name and class as row %(value)s, and no number to tell them apart."
    NOT_ENROLLED = "Not enrolled and not on the roster, so not added."
    SKIPPED_BY_ANSWER = "You chose to skip this student."

    INVALID_PHONE = "“%(value)s” is not a 010 mobile number, so it is left out."
    ROUNDED_PHONE = "Excel shortened a number to “%(value)s”, so it is left out. Type it again as text."
    UNCLEAR_PHONE = "It is not clear that “%(value)s” is a guardian’s number, so it is left out."
    STUDENT_PHONE = "“%(value)s” is the student’s own number, so it is left out."
    SAME_AS_STUDENT_PHONE = (
        "%(value)s is also listed as the student’s own number. Check that it is a guardian’s."
    )
    INVALID_GUARDIAN_NAME = "“%(value)s” cannot be used as a guardian’s name, so it is left out."
    INVALID_CLASS_NAME = "“%(value)s” cannot be used as a class name, so it is left out."
    NO_GUARDIAN = "No guardian number, so no texts can be sent for this student."
    NOTE_IN_NAME = "Texts will call this student “%(value)s”. Remove any note that parents should not read."
    NAMESAKE_IN_FILE = (
        "Row %(value)s has the same name but shares no number. Check whether it is one student."
    )
    NAMESAKE_ON_ROSTER = "A student with this name is already on the roster. This one is added separately."
    MIXED_STATUS = "Another row says the student is enrolled, so this row is ignored."
    STAYS_INACTIVE = "The student is deactivated, and stays so unless the status is 재원."
    GUARDIAN_KEPT = "%(value)s is on the roster but not in the file, and will still receive texts."
    CLASS_KEPT = "The student stays in %(value)s, which the file does not list, and still gets its texts."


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
        return self.problem.value % {"value": self.value}

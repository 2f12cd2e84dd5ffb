"""Turns the bytes of an XLSX or CSV file into numbered rows of text."""

import csv
import re
import warnings
from collections.abc import Callable, Iterable, Iterator, Sequence
from contextlib import closing
from dataclasses import dataclass
from io import BytesIO, StringIO
from itertools import islice
from zipfile import ZipFile

import charset_normalizer
import openpyxl
from openpyxl.xml.constants import MAX_ROW as LAST_EXCEL_ROW_NUMBER

from kkachi.roster_import.limits import (
    MAX_COLUMN_COUNT,
    MAX_FILE_BYTES,
    MAX_FILE_MEGABYTES,
    MAX_LEADING_ROW_COUNT,
    check_row_count,
    check_workbook_size,
)
from kkachi.roster_import.problems import FileProblem, RosterFileError
from kkachi.text import normalize_text

# No name or list of numbers is this long. A longer cell is cut, and ends with the mark.
MAX_CELL_LENGTH = 300
TRUNCATION_MARK = "…"

# Unrestricted, the detection reads a short CP949 file as Big5.
CSV_ENCODINGS = ["utf_8", "utf_16", "cp949"]
CSV_DELIMITERS = ",\t;|"
ZIP_SIGNATURE = b"PK\x03\x04"
# The container of both .xls files and encrypted .xlsx files.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
MARKUP_PATTERN = re.compile(r"\s*<(\?xml|!doctype|html|head|meta|style|table)", re.IGNORECASE)
# Exports write ="010…" or '010… to make Excel keep a leading zero.
TEXT_MARKER_PATTERN = re.compile(r"""^="(.*)"$|^'(?=[\d+])""")
# openpyxl leaves a workbook's escape of a carriage return in the text.
IGNORED_TEXT_PATTERN = re.compile(r"_x000D_|[\x00-\x08\x0b-\x1f\x7f]")

# openpyxl warns about formatting that it drops. Only values are read here.
warnings.filterwarnings("ignore", category=UserWarning, module=r"openpyxl\.")


@dataclass(frozen=True)
class Row:
    # As a spreadsheet program shows it: the first row is 1, and blank rows count.
    number: int
    cells: list[str]

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""


@dataclass(frozen=True)
class Sheet:
    """The non-blank rows of one sheet. A CSV file is a sheet without a name."""

    rows: list[Row]
    name: str | None = None
    all_sheet_names: Sequence[str] = ()

    @property
    def is_csv(self) -> bool:
        return self.name is None


RowsPredicate = Callable[[list[Row]], bool]


def read_sheet(file_data: bytes, *, sheet_name: str | None = None, is_roster: RowsPredicate = bool) -> Sheet:
    """Read the format that `file_data` has, whatever the file's name.

    Without `sheet_name`, read the first sheet whose rows satisfy `is_roster`, or else the first sheet.
    """
    if len(file_data) > MAX_FILE_BYTES:
        raise RosterFileError(FileProblem.FILE_TOO_LARGE, limit=MAX_FILE_MEGABYTES)
    if file_data.startswith(OLE_SIGNATURE):
        is_encrypted = ENCRYPTED_STREAM_NAME in file_data
        raise RosterFileError(
            FileProblem.PASSWORD_PROTECTED if is_encrypted else FileProblem.OLD_EXCEL_FORMAT
        )
    if not file_data.startswith(ZIP_SIGNATURE):
        return Sheet(collect_rows(read_csv_records(file_data)))
    try:
        return read_workbook(file_data, sheet_name, is_roster)
    except RosterFileError:
        raise
    except Exception as error:
        # openpyxl has no error type for a damaged file: it raises whatever its parsing runs into.
        raise RosterFileError(FileProblem.UNREADABLE) from error


def read_workbook(file_data: bytes, sheet_name: str | None, is_roster: RowsPredicate) -> Sheet:
    with ZipFile(BytesIO(file_data)) as archive:
        check_workbook_size(archive)
    with closing(
        openpyxl.load_workbook(BytesIO(file_data), read_only=True, data_only=True, keep_links=False)
    ) as workbook:
        names = [sheet.title for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        if sheet_name is not None and sheet_name not in names:
            raise RosterFileError(FileProblem.SHEET_NOT_FOUND, name=sheet_name)
        sheets = []
        for name in names if sheet_name is None else [sheet_name]:
            worksheet = workbook[name]
            # The declared dimensions can be too small, which hides rows, or as large as Excel allows.
            worksheet.reset_dimensions()
            sheet = Sheet(collect_rows(worksheet.iter_rows(values_only=True)), name, names)
            if is_roster(sheet.rows):
                return sheet
            sheets.append(sheet)
        return sheets[0]


def read_csv_records(file_data: bytes) -> Iterator[list[str]]:
    match = charset_normalizer.from_bytes(file_data, cp_isolation=CSV_ENCODINGS).best()
    if match is None:
        raise RosterFileError(FileProblem.UNREADABLE)
    text = str(match)
    if MARKUP_PATTERN.match(text):
        raise RosterFileError(FileProblem.WEB_PAGE)
    reader = csv.reader(
        StringIO(text, newline=None), delimiter=choose_delimiter(text), skipinitialspace=True, strict=True
    )
    record_count = 0
    try:
        for record in reader:
            record_count += 1
            yield record
    except csv.Error as error:
        raise RosterFileError(FileProblem.MALFORMED_CSV, row_number=record_count + 1) from error


def choose_delimiter(text: str) -> str:
    """Return the delimiter that the most lines have. `csv.Sniffer` is misled by a title above the header."""
    lines = list(islice(StringIO(text, newline=None), 2 * MAX_LEADING_ROW_COUNT))
    return max(
        CSV_DELIMITERS,
        key=lambda delimiter: (
            sum(delimiter in line for line in lines),
            sum(line.count(delimiter) for line in lines),
        ),
    )


def collect_rows(records: Iterable[Sequence[object]]) -> list[Row]:
    rows: list[Row] = []
    for number, values in enumerate(records, start=1):
        if len(values) > MAX_COLUMN_COUNT:
            raise RosterFileError(FileProblem.TOO_MANY_COLUMNS, limit=MAX_COLUMN_COUNT)
        # openpyxl yields a blank row for every row number that the sheet skips.
        check_row_count(number if number > LAST_EXCEL_ROW_NUMBER else len(rows))
        cells = [format_cell(value) for value in values]
        if any(cells):
            rows.append(Row(number, cells))
    return rows


def format_cell(value: object) -> str:
    if value is None or value == "":
        return ""
    if isinstance(value, float) and value.is_integer():
        value = int(value)
    text = str(value).strip()
    if len(text) > MAX_CELL_LENGTH:
        text = text[:MAX_CELL_LENGTH] + TRUNCATION_MARK
    return TEXT_MARKER_PATTERN.sub(r"\1", IGNORED_TEXT_PATTERN.sub("", normalize_text(text)).strip())

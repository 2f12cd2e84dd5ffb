"""The limits of a roster file. A workbook is checked before openpyxl builds objects from it."""

from contextlib import suppress
from xml.parsers import expat
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from openpyxl.xml.constants import SHEET_MAIN_NS

from kkachi.roster_import.problems import FileProblem, RosterFileError

BYTES_PER_MEGABYTE = 1_048_576
MAX_FILE_MEGABYTES = 5
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE
MAX_ROW_COUNT = 20_000
# Titles and the header are among this many rows at the top, and do not count towards `MAX_ROW_COUNT`.
MAX_LEADING_ROW_COUNT = 50
MAX_COLUMN_COUNT = 256

MAX_EXPANDED_MEGABYTES = 40
MAX_MEMBER_COUNT = 2_000
# openpyxl streams sheets and shared strings one record at a time, and holds all other XML in memory.
RECORD_TAG_BY_ROOT_TAG = {
    f"{SHEET_MAIN_NS} worksheet": f"{SHEET_MAIN_NS} row",
    f"{SHEET_MAIN_NS} sst": f"{SHEET_MAIN_NS} si",
}
CELL_VALUE_TAGS = {f"{SHEET_MAIN_NS} v", f"{SHEET_MAIN_NS} is"}
MAX_ELEMENT_COUNT = 2_000_000
MAX_ELEMENT_COUNT_PER_RECORD = 50_000
MAX_ELEMENT_COUNT_OUTSIDE_RECORDS = 200_000


class WorkbookScanner:
    """Counts the XML elements and the non-blank rows of a workbook's parts, without keeping them."""

    def __init__(self) -> None:
        self.element_count = 0
        self.element_count_outside_records = 0

    def scan_part(self, xml: bytes) -> None:
        self.record_tag: str | None = None
        self.record_start_count: int | None = None
        self.is_record_blank = True
        self.row_count = 0
        parser = expat.ParserCreate(namespace_separator=" ")
        parser.StartElementHandler = self.handle_start
        parser.EndElementHandler = self.handle_end
        parser.EntityDeclHandler = reject_entity
        # Pictures and printer settings are not XML. openpyxl reports a damaged part that it needs.
        with suppress(expat.ExpatError):
            parser.Parse(xml, True)

    def handle_start(self, tag: str, _attributes: object) -> None:
        self.element_count += 1
        check_element_count(self.element_count, MAX_ELEMENT_COUNT)
        if self.record_start_count is not None:
            check_element_count(self.element_count - self.record_start_count, MAX_ELEMENT_COUNT_PER_RECORD)
            if self.is_record_blank and tag in CELL_VALUE_TAGS:
                self.is_record_blank = False
                self.row_count += 1
                check_row_count(self.row_count)
        elif self.record_tag is None:
            self.record_tag = RECORD_TAG_BY_ROOT_TAG.get(tag, "")
        elif tag == self.record_tag:
            self.record_start_count = self.element_count
            self.is_record_blank = True
        else:
            self.element_count_outside_records += 1
            check_element_count(self.element_count_outside_records, MAX_ELEMENT_COUNT_OUTSIDE_RECORDS)

    def handle_end(self, tag: str) -> None:
        if tag == self.record_tag:
            self.record_start_count = None


def check_row_count(count_with_leading_rows: int) -> None:
    if count_with_leading_rows > MAX_LEADING_ROW_COUNT + MAX_ROW_COUNT:
        raise RosterFileError(FileProblem.TOO_MANY_ROWS, limit=MAX_ROW_COUNT)


def check_element_count(count: int, limit: int) -> None:
    if count > limit:
        raise RosterFileError(FileProblem.TOO_MANY_ELEMENTS, limit=limit)


def reject_entity(*_declaration: object) -> None:
    raise RosterFileError(FileProblem.UNREADABLE)


def check_workbook_size(archive: ZipFile) -> None:
    members = archive.infolist()
    check_element_count(len(members), MAX_MEMBER_COUNT)
    if any(member.compress_type not in (ZIP_STORED, ZIP_DEFLATED) for member in members):
        raise RosterFileError(FileProblem.UNREADABLE)
    if sum(member.file_size for member in members) > MAX_EXPANDED_MEGABYTES * BYTES_PER_MEGABYTE:
        raise RosterFileError(FileProblem.EXPANDS_TOO_MUCH, limit=MAX_EXPANDED_MEGABYTES)
    scanner = WorkbookScanner()
    for member in members:
        with archive.open(member) as part:
            # With a size, `read` inflates no more than that, and fails if the member is really larger.
            scanner.scan_part(part.read(member.file_size + 1))

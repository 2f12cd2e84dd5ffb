"""Refuses a workbook that would cost too much time or memory, before openpyxl builds objects from it."""

from contextlib import suppress
from xml.parsers import expat
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from kkachi.roster_import.problems import FileProblem, RosterFileError

BYTES_PER_MEGABYTE = 1_048_576
MAX_EXPANDED_MEGABYTES = 40
MAX_MEMBER_COUNT = 2_000
# openpyxl streams sheets and shared strings one record at a time, and holds all other XML in memory.
RECORD_TAG_BY_ROOT_TAG = {"worksheet": "row", "sst": "si"}
MAX_ELEMENT_COUNT = 2_000_000
MAX_ELEMENT_COUNT_PER_RECORD = 50_000
MAX_ELEMENT_COUNT_OUTSIDE_RECORDS = 200_000


class ElementCounter:
    """Counts the XML elements of a workbook's parts without keeping them."""

    def __init__(self) -> None:
        self.total_count = 0
        self.count_outside_records = 0

    def scan_part(self, xml: bytes) -> None:
        root_tag = None
        record_tag = None
        record_start_count = None

        def handle_start(tag: str, _attributes: object) -> None:
            nonlocal root_tag, record_tag, record_start_count
            self.total_count += 1
            check_element_count(self.total_count, MAX_ELEMENT_COUNT)
            if record_start_count is not None:
                check_element_count(self.total_count - record_start_count, MAX_ELEMENT_COUNT_PER_RECORD)
            elif root_tag is None:
                prefix, colon, root_tag = tag.rpartition(":")
                record_tag = prefix + colon + RECORD_TAG_BY_ROOT_TAG.get(root_tag, "")
            elif tag == record_tag:
                record_start_count = self.total_count
            else:
                self.count_outside_records += 1
                check_element_count(self.count_outside_records, MAX_ELEMENT_COUNT_OUTSIDE_RECORDS)

        def handle_end(tag: str) -> None:
            nonlocal record_start_count
            if tag == record_tag:
                record_start_count = None

        parser = expat.ParserCreate()
        parser.StartElementHandler = handle_start
        parser.EndElementHandler = handle_end
        parser.EntityDeclHandler = reject_entity
        # Pictures and printer settings are not XML. openpyxl reports a damaged part that it needs.
        with suppress(expat.ExpatError):
            parser.Parse(xml, True)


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
    counter = ElementCounter()
    for member in members:
        with archive.open(member) as part:
            # With a size, `read` inflates no more than that, and fails if the member is really larger.
            counter.scan_part(part.read(member.file_size + 1))

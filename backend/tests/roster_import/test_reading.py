import tracemalloc

import pytest

from kkachi.roster_import.limits import MAX_FILE_BYTES
from kkachi.roster_import.problems import FileProblem, RosterFileError
from kkachi.roster_import.reading import OLE_SIGNATURE, Row, read_sheet
from kkachi.roster_import.service import ImportOptions, read_table
from tests.support.roster_files import build_csv, build_workbook, replace_in_workbook

CELLS = [["성명", "반", "모 연락처"], ["한똠", "수학 A", "010-5550-1001"]]
WORKBOOK = build_workbook(원생=CELLS)


def read_cells(file_data, **options):
    return [row.cells for row in read_sheet(file_data, **options).rows]


def get_refusal(file_data):
    with pytest.raises(RosterFileError) as error:
        read_table(file_data, ImportOptions())
    return error.value


@pytest.mark.parametrize("encoding", ["cp949", "utf-8", "utf-8-sig", "utf-16"])
@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
def test_read_sheet_reads_csv_in_any_encoding_and_delimiter(encoding, delimiter):
    file_data = build_csv(*map(delimiter.join, CELLS), encoding=encoding)

    assert read_cells(file_data) == CELLS


def test_read_sheet_ignores_commas_in_the_title_of_a_semicolon_file():
    file_data = build_csv("1월, 2월 명단", "이름;반", "한서윤;수학,영어", "오지호;영어")

    assert read_cells(file_data)[2] == ["한서윤", "수학,영어"]


def test_read_sheet_numbers_rows_as_a_spreadsheet_does():
    file_data = build_csv("이름,메모", "", '한서윤,"두\n줄"', "오지호,")

    assert [row.number for row in read_sheet(file_data).rows] == [1, 3, 4]


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ('"=""01055501001"""', "01055501001"),
        ("'01055501001", "01055501001"),
        ("\u1106\u1175\u11ab\u110c\u1175", "민지"),
        ("\u00a0민지\u200b ", "민지"),
    ],
)
def test_read_sheet_cleans_a_cell(cell, expected):
    assert read_cells(build_csv("이름,반", f"{cell},수학"))[1][0] == expected


def test_read_sheet_writes_a_numeric_cell_as_digits():
    assert read_cells(build_workbook(원생=[[1055501001, 1055501002.0]])) == [["1055501001", "1055501002"]]


@pytest.mark.parametrize(
    ("first_rows", "expected"),
    [
        ([], "원생"),
        ([["1월 명단입니다"]], "원생"),
        ([["아이", "비상망"], ["한서윤", "010-5550-1001"]], "첫째"),
    ],
)
def test_read_table_skips_a_sheet_without_a_header_or_a_number(first_rows, expected):
    assert read_table(build_workbook(첫째=first_rows, 원생=CELLS), ImportOptions()).sheet.name == expected


def test_read_sheet_reads_the_named_sheet():
    assert read_cells(build_workbook(직원=[["이름"]], 원생=CELLS), sheet_name="원생") == CELLS


@pytest.mark.parametrize("dimensions", [b"A1:A1", b"A1:XFD1048576"])
def test_read_sheet_ignores_the_declared_dimensions(dimensions):
    file_data = replace_in_workbook(WORKBOOK, b"A1:C2", dimensions)

    assert read_sheet(file_data).rows == [Row(1, CELLS[0]), Row(2, CELLS[1])]


def test_read_table_accepts_20000_rows_below_a_title_and_header():
    file_data = build_csv("명단", "이름,반", *["한서윤,수학"] * 20_000)

    assert len(read_table(file_data, ImportOptions()).data_rows) == 20_000


@pytest.mark.parametrize(
    ("file_data", "expected_text"),
    [
        pytest.param(b"a" * (MAX_FILE_BYTES + 1), "5 MB", id="file size"),
        pytest.param(build_csv("이름,반", *["한서윤,수학"] * 20_001), "20,000 rows", id="row count"),
        pytest.param(
            replace_in_workbook(
                WORKBOOK, b"</sheetData>", b"<row><c><v>1</v></c></row>" * 21_000 + b"</sheetData>"
            ),
            "20,000 rows",
            id="workbook row count",
        ),
        pytest.param(build_csv("이름" + ",반" * 256), "256 columns", id="column count"),
        pytest.param(replace_in_workbook(WORKBOOK, b'r="C2"', b'r="XFD2"'), "256 columns", id="far column"),
        pytest.param(
            replace_in_workbook(WORKBOOK, b'<row r="2"', b'<row r="2000000000"'), "20,000 rows", id="far row"
        ),
        pytest.param(
            replace_in_workbook(WORKBOOK, b"</row>", b"<c/>" * 60_000 + b"</row>"),
            "50,000",
            id="cells in a row",
        ),
        pytest.param(
            replace_in_workbook(
                WORKBOOK, b"</cellXfs>", b"<xf/>" * 250_000 + b"</cellXfs>", path="xl/styles.xml"
            ),
            "200,000",
            id="styles",
        ),
    ],
)
def test_read_table_names_the_exceeded_limit(file_data, expected_text):
    assert expected_text in str(get_refusal(file_data))


def test_read_table_refuses_a_workbook_that_expands_hugely_without_expanding_it():
    file_data = replace_in_workbook(WORKBOOK, b"<sheetData>", b"<sheetData>" + b" " * 50_000_000)

    tracemalloc.start()
    refusal = get_refusal(file_data)
    _, peak_byte_count = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert "40 MB" in str(refusal)
    assert peak_byte_count < 1_000_000


@pytest.mark.parametrize(
    ("file_data", "expected"),
    [
        pytest.param(OLE_SIGNATURE + "Workbook".encode("utf-16-le"), FileProblem.OLD_EXCEL_FORMAT, id="xls"),
        pytest.param(
            OLE_SIGNATURE + "EncryptedPackage".encode("utf-16-le"),
            FileProblem.PASSWORD_PROTECTED,
            id="password",
        ),
        pytest.param(b"<html><table><tr><td>Name</td></tr></table>", FileProblem.WEB_PAGE, id="html"),
        pytest.param(WORKBOOK[:1000], FileProblem.UNREADABLE, id="truncated workbook"),
        pytest.param(
            replace_in_workbook(WORKBOOK, b"</sheetData>", b""), FileProblem.UNREADABLE, id="bad xml"
        ),
        pytest.param(
            replace_in_workbook(WORKBOOK, b"<worksheet", b'<!DOCTYPE w [<!ENTITY a "b">]><worksheet'),
            FileProblem.UNREADABLE,
            id="xml entity",
        ),
        pytest.param(b"\x89PNG\r\n\x1a\n" + bytes(range(256)), FileProblem.UNREADABLE, id="picture"),
        pytest.param(
            build_csv("이름,반", '"한서윤,수학', "오지호,영어"), FileProblem.MALFORMED_CSV, id="quote"
        ),
    ],
)
def test_read_table_names_why_a_file_cannot_be_read(file_data, expected):
    assert get_refusal(file_data).problem == expected

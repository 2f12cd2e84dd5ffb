import pytest

from kkachi.roster_import.phone_cells import CellPhone, parse_phone_cell
from kkachi.roster_import.problems import RowProblem

FIRST_PHONE = "+821055501001"
SECOND_PHONE = "+821055501002"


@pytest.mark.parametrize(
    "cell",
    [
        "010-5550-1001",
        "010.5550.1001",
        "010 5550 1001",
        "01055501001",
        "1055501001",
        "1055501001.0",
        "(010) 5550-1001",
        "+82 10-5550-1001",
        "+82 (0)10 5550 1001",
        "821055501001",
        "０１０－５５５０－１００１",
    ],
)
def test_parse_phone_cell_reads_one_number(cell):
    assert parse_phone_cell(cell) == [CellPhone(FIRST_PHONE)]


@pytest.mark.parametrize("separator", [",", ", ", " / ", ";", "\n", " "])
def test_parse_phone_cell_reads_several_numbers(separator):
    cell = f"010-5550-1001{separator}010 5550 1002"

    assert parse_phone_cell(cell) == [CellPhone(FIRST_PHONE), CellPhone(SECOND_PHONE)]


@pytest.mark.parametrize(
    "cell",
    [
        "010-5550-1001(모), 010-5550-1002(부)",
        "010-5550-1001(모) 010-5550-1002(부)",
        "모: 010-5550-1001 부: 010-5550-1002",
        "엄마 01055501001 / 01055501002 (아빠)",
    ],
)
def test_parse_phone_cell_names_each_guardian_after_the_label(cell):
    assert parse_phone_cell(cell) == [CellPhone(FIRST_PHONE, "어머니"), CellPhone(SECOND_PHONE, "아버지")]


@pytest.mark.parametrize("cell", ["", "-", "없음", "N/A"])
def test_parse_phone_cell_returns_nothing_for_a_blank_marker(cell):
    assert parse_phone_cell(cell) == []


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("02-555-0100", RowProblem.INVALID_PHONE),
        ("011-555-1001", RowProblem.INVALID_PHONE),
        ("010-5550-100", RowProblem.INVALID_PHONE),
        ("010-5550-10011", RowProblem.INVALID_PHONE),
        ("010-****-1001", RowProblem.INVALID_PHONE),
        ("5550-1001", RowProblem.INVALID_PHONE),
        ("105550100", RowProblem.INVALID_PHONE),
        ("+1055501001", RowProblem.INVALID_PHONE),
        ("0105550100101055501002", RowProblem.INVALID_PHONE),
        ("010-0000-0000", RowProblem.INVALID_PHONE),
        ("1.0555E+09", RowProblem.ROUNDED_PHONE),
        ("1.055501001E9", RowProblem.ROUNDED_PHONE),
        ("010-5550-1001(본인)", RowProblem.STUDENT_PHONE),
        ("학생 010-5550-1001", RowProblem.STUDENT_PHONE),
        ("010-5550-1001(결번)", RowProblem.UNCLEAR_PHONE),
        ("010-5550-1001\n(학생)", RowProblem.UNCLEAR_PHONE),
        ("010-5550-1001~2", RowProblem.UNCLEAR_PHONE),
        ("+20 1055501001", RowProblem.UNCLEAR_PHONE),
        ("010-5550-1001 학생 010-5550-1002", RowProblem.UNCLEAR_PHONE),
    ],
)
def test_parse_phone_cell_rejects_what_is_not_certainly_a_guardian_number(cell, expected):
    [result] = parse_phone_cell(cell)

    assert result.problem == expected


def test_parse_phone_cell_keeps_a_mobile_number_beside_a_landline():
    mobile, landline = parse_phone_cell("010-5550-1001, 02-555-0100")

    assert mobile == CellPhone(FIRST_PHONE)
    assert landline.text == "02-555-0100"

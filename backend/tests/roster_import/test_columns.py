import pytest

from kkachi.roster_import.columns import ColumnRole, validate_table
from kkachi.roster_import.problems import FileProblem, RosterFileError
from kkachi.roster_import.service import ImportOptions, read_table
from kkachi.roster_import.template import build_template
from tests.support.roster_files import build_csv


def read_lines(*lines, **options):
    return read_table(build_csv(*lines), ImportOptions(**options))


@pytest.mark.parametrize(
    ("headers", "expected"),
    [
        ("이름|성명|학생|학생명|학생 이름|NAME|Student", ColumnRole.STUDENT_NAME),
        ("반|반명|반이름|학급|학급1|학급7|수업|Class", ColumnRole.CLASS_NAME),
        (
            "학부모연락처|학부모전화번호|학부모HP|보호자연락처|보호자휴대폰|부모님연락처|보호자 번호",
            ColumnRole.GUARDIAN_PHONE,
        ),
        ("Guardian phone|Parent phone", ColumnRole.GUARDIAN_PHONE),
        ("추가연락처", ColumnRole.EXTRA_PHONE),
        ("모|어머니|모 연락처|어머니연락처", ColumnRole.MOTHER_PHONE),
        ("부|아버지|부연락처|아버지 연락처", ColumnRole.FATHER_PHONE),
        ("학부모명|보호자명|보호자성함|Guardian name", ColumnRole.GUARDIAN_NAME),
        ("상태", ColumnRole.STATUS),
        ("학생연락처|학생전화번호|학생 번호", ColumnRole.STUDENT_PHONE),
        ("집전화번호|현금영수증발급번호", ColumnRole.IGNORED),
        ("연락처|전화번호|휴대폰|Phone|비상망", None),
    ],
)
def test_read_table_detects_the_role_of_a_header(headers, expected):
    for header in headers.split("|"):
        table = read_lines(f"번호,{header}", "1,010-5550-1001")

        assert table.columns[1].role == expected, header


def test_read_table_ignores_an_unknown_column_without_numbers():
    assert read_lines("이름,학년", "한서윤,초5").columns[1].role == ColumnRole.IGNORED


def test_read_table_asks_which_of_two_name_columns_is_the_student():
    table = read_lines("이름,반,성명", "한서윤,수학,한지훈")

    assert [column.role for column in table.columns] == [None, ColumnRole.CLASS_NAME, None]


def test_read_table_finds_the_header_below_a_title():
    assert read_lines("학생,", "", "이름,반", "한서윤,수학").header.number == 3


def test_read_table_keeps_the_first_row_of_a_list_without_a_header():
    assert len(read_lines("한서윤,010-5550-1001", "오지호,010-5550-1002").data_rows) == 2


def test_read_table_uses_the_chosen_role():
    table = read_lines("이름,연락처", "한서윤,010-5550-1001", role_by_letter={"B": "mother-phone"})

    assert table.columns[1].role == ColumnRole.MOTHER_PHONE


@pytest.mark.parametrize(
    ("header", "role_by_letter", "expected"),
    [
        ("이름,연락처", {}, FileProblem.COLUMN_UNDECIDED),
        ("이름,학생연락처", {"B": "guardian-phone"}, FileProblem.COLUMN_NEVER_GUARDIAN),
        ("이름,현금영수증발급번호", {"B": "extra-phone"}, FileProblem.COLUMN_NEVER_GUARDIAN),
        ("이름,모", {"A": "ignore"}, FileProblem.NAME_COLUMN_COUNT),
        ("이름,모", {"Z": "class"}, FileProblem.COLUMN_NOT_FOUND),
    ],
)
def test_validate_table_refuses_unusable_roles(header, role_by_letter, expected):
    with pytest.raises(RosterFileError) as error:
        validate_table(read_lines(header, "한서윤,010-5550-1001", role_by_letter=role_by_letter))

    assert error.value.problem == expected


@pytest.mark.parametrize("language", ["ko", "en"])
def test_every_column_of_the_template_is_recognized(language):
    table = read_table(build_template(language), ImportOptions())

    assert [column.role for column in table.columns] == [
        *["student", "class", "mother-phone", "father-phone", "guardian-phone", "guardian-name", "status"]
    ]

import pytest

from kkachi.roster_import.parsing import parse_table
from kkachi.roster_import.problems import FileProblem, RosterFileError, RowProblem
from kkachi.roster_import.service import ImportOptions, read_table
from tests.support.roster_files import build_csv, describe_guardians


def parse_lines(*lines, known_class_keys=()):
    return parse_table(read_table(build_csv(*lines), ImportOptions()), known_class_keys=known_class_keys)


def list_problems(reports):
    return [(report.row_number, report.problem) for report in reports]


def test_a_guardian_without_a_name_is_named_after_the_column():
    [entry], _ = parse_lines("이름,모,부,보호자연락처", "한서윤,010-5550-1001,010-5550-1002,010-5550-1003")

    assert describe_guardians(entry) == [
        "어머니 010-5550-1001",
        "아버지 010-5550-1002",
        "보호자 010-5550-1003",
    ]


def test_a_guardian_name_does_not_name_an_extra_number():
    [entry], _ = parse_lines(
        "이름,추가연락처,학부모연락처,학부모명", '한서윤,"01055501001,01055501002",010-5550-1001,문가영'
    )

    assert describe_guardians(entry) == ["문가영 010-5550-1001", "보호자 010-5550-1002"]


def test_a_students_own_number_and_a_receipt_number_never_become_guardians():
    [entry], _ = parse_lines("이름,학생연락처,현금영수증발급번호,모", "한서윤,010-5550-1900,010-5550-1901,")

    assert entry.guardians == []


def test_a_guardian_number_that_is_also_the_students_is_reported():
    _, reports = parse_lines("이름,학생연락처,모", "한서윤,010-5550-1001,010-5550-1001")

    assert list_problems(reports) == [(2, RowProblem.SAME_AS_STUDENT_PHONE)]


def test_a_student_with_a_landline_is_kept_and_the_row_is_reported():
    [entry], reports = parse_lines("명단", "", "이름,모", "한서윤,02-555-0100")

    assert entry.guardians == []
    assert list_problems(reports) == [(4, RowProblem.INVALID_PHONE)]


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("수학 A, 영어 B", ["수학 A", "영어 B"]),
        ("수학 A/영어 B", ["수학 A", "영어 B"]),
        ("수학 A\n영어 B", ["수학 A", "영어 B"]),
        ("영어 심화,수학", ["영어 심화", "수학"]),
        ("수학 A,수학a", ["수학 A"]),
        ("수학(초등,중등), 영어", ["수학(초등,중등)", "영어"]),
        ("중1,2 수학", ["중1,2 수학"]),
        ("월/수/금 수학", ["월/수/금 수학"]),
        ("-", []),
    ],
)
def test_a_class_cell_is_split_into_classes(cell, expected):
    [entry], _ = parse_lines("이름,반", f'한서윤,"{cell}"')

    assert entry.class_names == expected


def test_the_name_of_a_stored_class_is_not_split():
    [entry], _ = parse_lines("이름,반", "한서윤,읽기/쓰기", known_class_keys={"읽기/쓰기"})

    assert entry.class_names == ["읽기/쓰기"]


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        (",수학,010-5550-1001,", RowProblem.MISSING_NAME),
        ("합계,2명,,", RowProblem.NOT_A_STUDENT),
        ("※ 1월 기준,,,", RowProblem.NOT_A_STUDENT),
        ("가" * 100 + ",수학,,", RowProblem.NAME_TOO_LONG),
        ("한서윤😀,수학,,", RowProblem.UNSUPPORTED_CHARACTERS),
        ("한?윤,수학,,", RowProblem.DAMAGED_NAME),
        ("한서윤,수학,,대기", RowProblem.UNKNOWN_STATUS),
        ("한서윤,수학,영어,010-5550-1001,재원", RowProblem.EXTRA_CELLS),
    ],
)
def test_an_unusable_row_is_skipped_with_its_reason(line, expected):
    entries, reports = parse_lines("이름,반,모,상태", line)

    assert entries == []
    assert list_problems(reports) == [(2, expected)]


def test_a_repeated_header_is_not_a_student():
    entries, _ = parse_lines("이름,반", "한서윤,수학", "이름,반", "오지호,영어")

    assert [entry.name for entry in entries] == ["한서윤", "오지호"]


def test_a_second_table_with_other_columns_is_refused():
    with pytest.raises(RosterFileError) as error:
        parse_lines("이름,모", "한서윤,010-5550-1001", "이름,학생연락처", "오지호,010-5550-1900")

    assert error.value.problem == FileProblem.SECOND_HEADER


def test_rows_with_one_name_and_a_shared_number_are_one_student():
    [entry], _ = parse_lines(
        "이름,반,모,부",
        "한서윤,수학,010-5550-1001,",
        "한서윤,영어,,010-5550-1002",
        "한 서윤,과학,010-5550-1001,010-5550-1002",
    )

    assert entry.class_names == ["수학", "영어", "과학"]


def test_namesakes_with_different_numbers_stay_apart():
    entries, _ = parse_lines("이름,반,모", "한서윤,수학,010-5550-1001", "한서윤,영어,010-5550-1002")

    assert len(entries) == 2


def test_siblings_share_a_number():
    entries, _ = parse_lines("이름,모", "한서윤,010-5550-1001", "한도윤,010-5550-1001")

    assert [describe_guardians(entry) for entry in entries] == [["어머니 010-5550-1001"]] * 2


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("한서윤,수학,", RowProblem.DUPLICATE_ROW),
        ("한서윤,영어,", RowProblem.NAMESAKE_IN_FILE),
        ("한서윤,수학,010-5550-1002", RowProblem.NAMESAKE_IN_FILE),
    ],
)
def test_a_namesake_that_could_be_the_same_student_is_reported(line, expected):
    _, reports = parse_lines("이름,반,모", "한서윤,수학,010-5550-1001", line)

    assert list_problems(reports) == [(3, expected)]


def test_a_student_who_left_one_of_two_classes_stays_enrolled_in_the_other():
    [entry], _ = parse_lines(
        "이름,반,모,상태", "한서윤,수학,010-5550-1001,퇴원", "한서윤,영어,010-5550-1001,재원"
    )

    assert (entry.active, entry.class_names) == (True, ["영어"])

import pytest
from sqlalchemy import event, func, select
from sqlalchemy.exc import DataError

from kkachi.clock import get_current_time
from kkachi.roster.models import AcademyClass, Student
from kkachi.roster_import.matching import Action
from kkachi.roster_import.problems import RowProblem
from kkachi.roster_import.service import (
    ImportOptions,
    StalePreviewError,
    confirm_import,
    preview_import,
    read_table,
)
from kkachi.roster_import.stored_roster import load_roster
from tests.support.roster_files import build_csv, describe_guardians

HEADER = "이름,반,모,부,상태"
OLD_PHONE = "+821055501001"


class RosterImporter:
    def __init__(self, session, academy):
        self.session = session
        self.academy = academy

    def preview_rows(self, *lines, header=HEADER, action=None):
        """`action` answers every question."""
        self.options = ImportOptions()
        self.table = read_table(build_csv(header, *lines), self.options)
        plan = preview_import(self.session, self.table, self.options, academy_id=self.academy.id)
        self.options.answer_by_row_number = {
            question.entry.row_number: choice.key
            for question in plan.open_questions
            for choice in question.choices
            if choice.action == action
        }
        return preview_import(self.session, self.table, self.options, academy_id=self.academy.id)

    def confirm_plan(self, plan):
        digest, now = plan.compute_digest(), get_current_time()
        confirm_import(self.session, self.table, self.options, academy=self.academy, digest=digest, now=now)
        self.session.commit()

    def import_rows(self, *lines, **arguments):
        self.confirm_plan(self.preview_rows(*lines, **arguments))

    def list_students(self):
        return load_roster(self.session, academy_id=self.academy.id).students


@pytest.fixture
def importer(session, academy):
    return RosterImporter(session, academy)


@pytest.fixture
def student(factory):
    return factory.create_student("한서윤", phones=[OLD_PHONE], classes=[factory.create_class(name="수학 A")])


def test_import_adds_a_student_with_classes_and_guardians(importer):
    importer.import_rows("한서윤,수학 A/영어 B,010-5550-1001,010-5550-1002,재원")

    [student] = importer.list_students()
    assert (student.name, student.active, student.class_names) == ("한서윤", True, ["수학 A", "영어 B"])
    assert describe_guardians(student) == ["어머니 010-5550-1001", "아버지 010-5550-1002"]


def test_import_reuses_a_class_that_differs_in_case_or_spaces(importer, student, session):
    importer.import_rows("오지호,수학a,010-5550-1003,,")

    assert session.scalars(select(AcademyClass.name)).all() == ["수학 A"]


def test_importing_the_same_file_again_changes_and_asks_nothing(importer):
    lines = [
        "한서윤,수학 A,010-5550-1001,,재원",
        "한서윤,영어 B,010-5550-1002,,재원",
        "한서윤,과학,,,",
        "한도윤,수학 A,010-5550-1001,,",
        "오지호,,,,",
        "문하린,수학 A,010-5550-1004,,퇴원",
    ]
    importer.import_rows(*lines)

    plan = importer.preview_rows(*lines)

    assert (plan.is_empty, plan.open_questions, len(plan.unchanged_students)) == (True, [], 5)


def test_import_leaves_a_student_that_the_file_omits(importer, student):
    [stored_student] = importer.list_students()

    importer.import_rows("오지호,영어 B,010-5550-1003,,")

    assert stored_student in importer.list_students()


def test_import_adds_to_the_student_with_the_same_name_and_number(importer, student):
    importer.import_rows("한서윤,영어 B,010-5550-1001,010-5550-1002,")

    [updated] = importer.list_students()
    assert updated.class_names == ["수학 A", "영어 B"]
    assert describe_guardians(updated) == ["어머니 010-5550-1001", "아버지 010-5550-1002"]


def test_import_adds_a_namesake_with_another_number_and_class(importer, student):
    importer.import_rows("한서윤,영어 B,010-5550-1009,,")

    assert len(importer.list_students()) == 2


def test_import_does_not_match_another_academys_student(importer, factory):
    factory.create_student("한서윤", academy=factory.create_academy(), phones=[OLD_PHONE])

    assert len(importer.preview_rows("한서윤,,010-5550-1001,,").additions) == 1


def test_preview_proposes_an_update_when_only_name_and_class_match(importer, student):
    [question] = importer.preview_rows("한서윤,수학 A,010-5550-1009,,").open_questions

    assert question.proposal.change.student.id == student.id


def test_preview_proposes_nothing_when_two_classmates_have_the_name(importer):
    importer.import_rows("한서윤,수학 A,010-5550-1001,,", "한서윤,수학 A,010-5550-1002,,")

    [question] = importer.preview_rows("한서윤,수학 A,010-5550-1009,,").open_questions

    assert question.proposal is None


def test_preview_asks_before_replacing_one_of_two_numbers(importer):
    importer.import_rows("한서윤,수학 A,010-5550-1001,010-5550-1002,")

    [question] = importer.preview_rows("한서윤,수학 A,010-5550-1001,010-5550-1009,").open_questions

    assert [choice.action for choice in question.choices] == [Action.UPDATE, Action.KEEP_BOTH, Action.SKIP]


def test_preview_asks_before_deactivating_a_student_matched_without_a_number(importer, student):
    assert len(importer.preview_rows("한서윤,수학 A,,,퇴원").open_questions) == 1


@pytest.mark.parametrize(
    ("action", "expected"),
    [
        (Action.UPDATE, [["어머니 010-5550-1009"]]),
        (Action.KEEP_BOTH, [["어머니 010-5550-1001", "어머니 010-5550-1009"]]),
        (Action.ADD, [["어머니 010-5550-1001"], ["어머니 010-5550-1009"]]),
        (Action.SKIP, [["어머니 010-5550-1001"]]),
    ],
)
def test_import_follows_the_answer_about_a_changed_number(importer, student, action, expected):
    importer.import_rows("한서윤,수학 A,010-5550-1009,,", action=action)

    assert sorted(map(describe_guardians, importer.list_students())) == expected


def test_a_fathers_number_never_replaces_a_mothers(importer, student):
    importer.import_rows("한서윤,수학 A,,010-5550-1002,", action=Action.UPDATE)

    assert describe_guardians(importer.list_students()[0]) == ["어머니 010-5550-1001", "아버지 010-5550-1002"]


def test_preview_reports_a_stored_guardian_that_the_file_omits(importer):
    importer.import_rows("한서윤,수학 A,010-5550-1001,010-5550-1002,")

    [warning] = importer.preview_rows("한서윤,수학 A,010-5550-1001,,").warnings

    assert (warning.problem, warning.value) == (RowProblem.GUARDIAN_KEPT, "아버지 010-5550-1002")


@pytest.mark.usefixtures("student")
@pytest.mark.parametrize(
    ("class_cell", "expected_warnings"),
    [("영어 B", [(RowProblem.CLASS_KEPT, "수학 A")]), ("영어 B/수학a", []), ("", [])],
    ids=["moved", "added", "not given"],
)
def test_preview_reports_a_stored_class_that_the_file_omits(importer, class_cell, expected_warnings):
    warnings = importer.preview_rows(f"한서윤,{class_cell},010-5550-1001,,").warnings

    assert [(warning.problem, warning.value) for warning in warnings] == expected_warnings


def test_preview_reports_a_note_in_a_new_students_name(importer):
    [warning] = importer.preview_rows("한서윤(미납),수학 A,010-5550-1001,,").warnings

    assert (warning.problem, warning.value) == (RowProblem.NOTE_IN_NAME, "한서윤(미납)")


def test_rows_for_each_parent_update_one_stored_student(importer):
    importer.import_rows("한서윤,수학 A,010-5550-1001,010-5550-1002,")

    importer.import_rows("한서윤,영어 B,010-5550-1001,,", "한서윤,영어 B,,010-5550-1002,")

    assert [student.class_names for student in importer.list_students()] == [["수학 A", "영어 B"]]


def test_a_further_row_without_a_number_does_not_duplicate_a_stored_student(importer):
    importer.import_rows("한서윤,수학 A/영어 B,010-5550-1001,,")

    assert importer.preview_rows("한서윤,수학 A,010-5550-1001,,", "한서윤,영어 B,,,").is_empty


def test_import_keeps_a_personal_name_that_the_file_lacks(importer):
    importer.import_rows("한서윤,010-5550-1001,문가영", header="이름,보호자연락처,보호자명")

    assert importer.preview_rows("한서윤,,010-5550-1001,,").is_empty


@pytest.mark.parametrize(
    ("was_active", "status", "expected"),
    [
        (True, "퇴원", False),
        (True, "휴원", False),
        (False, "재원", True),
        (False, "신규", True),
        (False, "", False),
        (True, "", True),
    ],
)
def test_import_sets_whether_a_student_is_active(importer, student, factory, was_active, status, expected):
    factory.update_row(student, active=was_active)

    importer.import_rows(f"한서윤,수학 A,010-5550-1001,,{status}")

    assert importer.list_students()[0].active is expected


def test_a_deactivated_student_leaves_every_class(importer, student):
    importer.import_rows("한서윤,수학 A,010-5550-1001,,퇴원")

    assert importer.list_students()[0].class_names == []


def test_import_does_not_add_a_student_who_has_left(importer):
    plan = importer.preview_rows("한서윤,수학 A,010-5550-1001,,퇴원")

    assert plan.is_empty
    assert [report.problem for report in plan.skipped_rows] == [RowProblem.NOT_ENROLLED]


def test_confirm_refuses_a_plan_with_an_open_question(importer, student):
    plan = importer.preview_rows("한서윤,수학 A,010-5550-1009,,")

    with pytest.raises(StalePreviewError):
        importer.confirm_plan(plan)


def test_confirm_refuses_a_plan_that_a_roster_change_has_altered(importer, factory):
    plan = importer.preview_rows("한서윤,수학 A,010-5550-1001,,")
    factory.create_student("한서윤", phones=[OLD_PHONE])

    with pytest.raises(StalePreviewError):
        importer.confirm_plan(plan)


def test_confirm_accepts_a_plan_after_an_unrelated_roster_change(importer, factory):
    plan = importer.preview_rows("한서윤,수학 A,010-5550-1001,,")
    factory.create_student("오지호")

    importer.confirm_plan(plan)

    assert len(importer.list_students()) == 2


def test_confirm_stores_nothing_when_a_later_statement_fails(importer, session):
    plan = importer.preview_rows("한서윤,수학 A,010-5550-1001,,")

    @event.listens_for(session.connection(), "before_cursor_execute", retval=True, named=True)
    def break_enrollment_insert(statement, parameters, **_):
        return ("SELECT 1 / 0", {}) if "INSERT INTO enrollments" in statement else (statement, parameters)

    with pytest.raises(DataError):
        importer.confirm_plan(plan)
    session.rollback()

    assert session.scalar(select(func.count(Student.id))) == 0

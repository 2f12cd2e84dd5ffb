import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select

from kkachi.clock import get_current_time
from kkachi.roster.models import Guardian, Student
from kkachi.roster_import.limits import MAX_FILE_BYTES
from kkachi.roster_import.models import RosterUpload
from kkachi.roster_import.reading import OLE_SIGNATURE, read_sheet
from kkachi.roster_import.uploads import UPLOAD_LIFETIME, create_upload, delete_expired_uploads
from tests.support.roster_files import build_csv, build_workbook

ROSTER = build_csv("이름,반,모", "한서윤,수학 A,010-5550-1001")
AMBIGUOUS_ROSTER = build_csv("이름,연락처", "한서윤,010-5550-1001")


def upload_file(console, file_data=ROSTER):
    return console.submit_form("/admin/import", files={"file": ("명단.csv", file_data)})


def start_import(console, file_data=ROSTER):
    """Return the path of the preview."""
    return upload_file(console, file_data).url.path.removesuffix("/columns")


def get_digest(preview):
    return re.search(r'name="digest" value="(\w+)"', preview.text)[1]


def confirm_preview(console, path):
    return console.submit_form(f"{path}/confirm", {"digest": get_digest(console.get(path))})


def list_phones(session):
    return session.scalars(select(Guardian.phone).order_by(Guardian.phone)).all()


@pytest.fixture
def classmate(factory):
    classes = [factory.create_class(name="수학 A")]
    return factory.create_student("한서윤", phones=["+821055501009"], classes=classes)


def test_upload_shows_how_each_column_was_read(console):
    response = upload_file(console)

    assert re.findall(r'<option value="([\w-]+)" selected', response.text) == [
        "student",
        "class",
        "mother-phone",
    ]


@pytest.mark.parametrize(
    ("file_data", "expected_text"),
    [
        pytest.param(b"a" * (MAX_FILE_BYTES + 1), "larger than 5 MB", id="size"),
        pytest.param(OLE_SIGNATURE, "old Excel (.xls) file", id="xls"),
        pytest.param(b"", "no students", id="empty"),
        pytest.param(build_csv("이름,반"), "no students", id="header only"),
    ],
)
def test_upload_names_why_a_file_is_refused(console, file_data, expected_text):
    response = upload_file(console, file_data)

    assert response.status_code == 422
    assert expected_text in response.text.partition('id="file-error"')[2]


def test_upload_asks_for_a_file_when_none_is_chosen(console):
    assert "Choose a file to upload." in console.submit_form("/admin/import").text


def test_preview_shows_the_student_and_stores_nothing(console, session):
    response = console.get(start_import(console))

    assert "010-5550-1001" in response.text
    assert session.scalars(select(Student)).all() == []


def test_preview_escapes_the_files_text(console):
    response = console.get(start_import(console, build_csv("이름,모", "<b>한</b>,<i>010</i>")))

    assert "&lt;b&gt;한" in response.text
    assert "<i>" not in response.text


def test_preview_gives_reasons_in_korean(console):
    path = start_import(console, build_csv("이름,모", "한서윤,02-555-0100"))

    assert "010 휴대폰 번호가 아니어서" in console.get(path, headers={"Accept-Language": "ko"}).text


def test_preview_is_refused_until_an_ambiguous_column_is_chosen(console):
    response = console.get(start_import(console, AMBIGUOUS_ROSTER))

    assert response.status_code == 422
    assert "It is not clear what column B (연락처) holds." in response.text


def test_import_uses_the_chosen_role(console, session):
    path = start_import(console, AMBIGUOUS_ROSTER)

    console.submit_form(f"{path}/columns", {"column.A": "student", "column.B": "father-phone"})
    confirm_preview(console, path)

    assert session.scalars(select(Guardian.name)).all() == ["아버지"]


def test_import_reads_the_chosen_sheet(console, session):
    file_data = build_workbook(
        직원=[["이름"], ["윤세라"]], 원생=[["명단"], ["이름", "반"], ["한서윤", "수학"]]
    )
    path = start_import(console, file_data)

    console.submit_form(f"{path}/source", {"sheet_name": "원생", "header_row_number": "1"})
    confirm_preview(console, path)

    assert session.scalars(select(Student.name)).all() == ["한서윤"]


def test_confirm_imports_the_previewed_students(console, session):
    response = confirm_preview(console, start_import(console))

    assert "The roster is imported" in response.text
    assert list_phones(session) == ["+821055501001"]


def test_confirm_discards_the_file(console, session):
    confirm_preview(console, start_import(console))

    assert session.execute(select(RosterUpload.file_data, RosterUpload.sheet)).one() == (b"", None)


def test_simultaneous_confirmations_import_once_and_both_show_the_result(console, session):
    path = start_import(console)
    data = {"digest": get_digest(console.get(path))}

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: console.submit_form(f"{path}/confirm", data), range(4)))

    assert all("The roster is imported" in response.text for response in responses)
    assert list_phones(session) == ["+821055501001"]


def test_confirm_shows_the_preview_again_after_the_roster_changed(console, session, factory):
    path = start_import(console)
    digest = get_digest(console.get(path))
    factory.create_student("한서윤", phones=["+821055501001"])

    response = console.submit_form(f"{path}/confirm", {"digest": digest})

    assert response.status_code == 409
    assert get_digest(response) != digest
    assert list_phones(session) == ["+821055501001"]


def test_confirm_imports_nothing_while_a_question_is_open(console, session, classmate):
    confirm_preview(console, start_import(console))

    assert list_phones(session) == ["+821055501009"]


@pytest.mark.parametrize(
    ("answers", "expected"),
    [
        ({"accept_proposals": ""}, ["+821055501001"]),
        ({"accept_proposals": "", "answer.2": "add"}, ["+821055501001", "+821055501009"]),
    ],
)
def test_import_follows_the_saved_answers(console, session, classmate, answers, expected):
    path = start_import(console)

    console.submit_form(f"{path}/answers", answers)
    confirm_preview(console, path)

    assert list_phones(session) == expected


def test_another_academys_upload_is_not_found(console, session, factory):
    academy_id = factory.create_academy().id
    upload = create_upload(
        session, academy_id=academy_id, file_name="a", file_data=ROSTER, now=get_current_time()
    )

    assert console.get(f"/admin/import/{upload.id}").status_code == 404


@pytest.mark.parametrize(("extra_age", "expected_count"), [(timedelta(minutes=-1), 1), (timedelta(0), 0)])
def test_an_upload_is_deleted_after_its_lifetime(console, session, extra_age, expected_count):
    start_import(console)

    delete_expired_uploads(session, now=get_current_time() + UPLOAD_LIFETIME + extra_age)

    assert len(session.scalars(select(RosterUpload)).all()) == expected_count


def test_the_template_has_a_header_and_no_example_row(console):
    [header] = read_sheet(console.get("/admin/import/template").content).rows

    assert header.cells[0] == "Student"

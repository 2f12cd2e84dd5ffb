import unicodedata

import pytest

from kkachi.roster.search import PAGE_SIZE
from tests.support.pages import get_field_errors, get_form_values, get_page_text, list_row_names

pytestmark = pytest.mark.usefixtures("freeze_clock")

NEW_STUDENT = {"name": "김민지", "guardians.0.name": "어머니", "guardians.0.phone": "010 5550 0001"}
PHONES = ["+821055500001", "+821055500002"]


def edit_student(console, student, fields):
    path = f"/admin/students/{student.id}"
    return console.submit_form(path, get_form_values(console.get(path)) | fields)


def get_listed_student(client):
    [student] = client.get("/students").json()
    return student


def list_guardians(client):
    return [(guardian["id"], guardian["phone"]) for guardian in get_listed_student(client)["guardians"]]


def test_an_added_student_reaches_the_app_with_guardian_and_class(console, client, factory):
    class_id = str(factory.create_class().id)

    console.submit_form("/admin/students/new", NEW_STUDENT | {"class_ids": class_id})

    student = get_listed_student(client)
    assert (student["name"], student["classIds"]) == ("김민지", [class_id])
    assert [(guardian["name"], guardian["phone"]) for guardian in student["guardians"]] == [
        ("어머니", PHONES[0])
    ]


def test_a_name_is_stored_composed_and_trimmed(console, client):
    console.submit_form("/admin/students/new", {"name": unicodedata.normalize("NFD", " 김\u00a0 똠지 ")})

    assert get_listed_student(client)["name"] == "김 똠지"


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"name": ""}, {"name": "Fill this in."}),
        ({"name": "가" * 41}, {"name": "Use at most 40 characters."}),
        ({"name": "Nguyễn"}, {"name": "A text message cannot carry ễ. Remove or replace it."}),
        ({"name": "민\x00지"}, {"name": "A text message cannot carry U+0000. Remove or replace it."}),
        (
            {"guardians.0.name": "", "guardians.0.phone": "02-555-0100"},
            {
                "guardians.0.name": "Fill this in.",
                "guardians.0.phone": "Enter a mobile number that starts with 010.",
            },
        ),
        ({"guardians.3.name": "할머니"}, {"guardians.3.phone": "Fill this in."}),
        (
            {"guardians.2.name": "아버지", "guardians.2.phone": "01055500001"},
            {"guardians.2.phone": "Another guardian of this student has this number."},
        ),
    ],
)
def test_an_invalid_student_shows_each_error_beside_its_field(console, client, fields, expected_errors):
    response = console.submit_form("/admin/students/new", NEW_STUDENT | fields)

    assert get_field_errors(response) == expected_errors
    assert client.get("/students").json() == []


def test_a_refused_student_keeps_what_was_typed(console, factory):
    fields = NEW_STUDENT | {"name": "민지😀", "class_ids": str(factory.create_class().id)}

    values = get_form_values(console.submit_form("/admin/students/new", fields))

    assert {name: values[name][0] for name in fields} == fields


def test_the_same_name_and_number_is_refused_as_a_duplicate(console, factory):
    factory.create_student("김민지", phones=PHONES[:1])

    response = console.submit_form("/admin/students/new", NEW_STUDENT)

    assert "already registered" in get_field_errors(response)["name"]


@pytest.mark.parametrize(
    ("name", "phone"), [("김민지", PHONES[1]), ("김민준", PHONES[0])], ids=["namesake", "sibling"]
)
def test_a_shared_name_or_number_alone_is_accepted(console, client, factory, name, phone):
    factory.create_student(name, phones=[phone])

    console.submit_form("/admin/students/new", NEW_STUDENT)

    assert len(client.get("/students").json()) == 2


def test_saving_an_unchanged_form_changes_nothing(console, client, factory):
    phones = [factory.generate_phone() for _ in range(6)]
    student = factory.create_student(phones=phones, classes=[factory.create_class()])
    expected_student = get_listed_student(client)

    response = edit_student(console, student, {})

    assert response.status_code == 200
    assert get_listed_student(client) == expected_student


def test_guardians_keep_their_ids_when_their_numbers_are_swapped(console, client, factory):
    student = factory.create_student(phones=PHONES)
    first_id, second_id = (str(guardian.id) for guardian in student.guardians)

    edit_student(console, student, {"guardians.0.phone": PHONES[1], "guardians.1.phone": PHONES[0]})

    assert list_guardians(client) == [(first_id, PHONES[1]), (second_id, PHONES[0])]


@pytest.mark.parametrize(
    "fields", [{"guardians.0.remove": "on"}, {"guardians.0.name": "", "guardians.0.phone": ""}]
)
def test_a_guardian_is_removed_by_its_checkbox_or_by_clearing_it(console, client, factory, fields):
    student = factory.create_student(phones=PHONES)

    edit_student(console, student, fields)

    assert list_guardians(client) == [(str(student.guardians[1].id), PHONES[1])]


@pytest.mark.parametrize(
    ("phone", "is_sibling_named"), [(PHONES[1], True), (PHONES[0], False)], ids=["changed", "unchanged"]
)
def test_changing_a_number_names_the_sibling_who_still_has_it(console, factory, phone, is_sibling_named):
    student = factory.create_student(phones=PHONES[:1])
    factory.create_student("민준", phones=PHONES[:1])

    response = edit_student(console, student, {"guardians.0.phone": phone})

    assert ("The old number still gets the texts of 민준." in get_page_text(response)) is is_sibling_named


def test_an_outdated_form_keeps_what_a_colleague_added(console, client, factory):
    student = factory.create_student(phones=[])
    path = f"/admin/students/{student.id}"
    outdated_values = get_form_values(console.get(path))
    edit_student(console, student, NEW_STUDENT | {"class_ids": str(factory.create_class().id)})

    console.submit_form(path, outdated_values)

    listed_student = get_listed_student(client)
    assert (len(listed_student["guardians"]), len(listed_student["classIds"])) == (1, 1)


@pytest.mark.parametrize(
    ("colleague_fields", "expected_phones"),
    [({"guardians.0.phone": PHONES[1]}, PHONES[1:]), ({"guardians.0.remove": "on"}, [])],
    ids=["corrected", "removed"],
)
def test_an_outdated_form_does_not_restore_an_old_number(
    console, client, factory, colleague_fields, expected_phones
):
    student = factory.create_student(phones=PHONES[:1])
    path = f"/admin/students/{student.id}"
    outdated_values = get_form_values(console.get(path))
    edit_student(console, student, colleague_fields)

    response = console.submit_form(path, outdated_values)

    assert response.status_code == 200
    assert [phone for _, phone in list_guardians(client)] == expected_phones


def test_a_class_change_leaves_past_days_as_they_were(console, client, factory):
    old_class, new_class = factory.create_class(), factory.create_class()
    student = factory.create_student(classes=[old_class])

    edit_student(console, student, {"class_ids": str(new_class.id)})

    [past_student] = client.get("/attendance?date=2027-01-10&scope=all").json()["students"]
    assert past_student["classIds"] == [str(old_class.id)]
    assert get_listed_student(client)["classIds"] == [str(new_class.id)]


def test_a_deactivated_student_leaves_the_app(console, client, factory):
    student = factory.create_student()

    console.submit_form(f"/admin/students/{student.id}/deactivate")

    assert client.get("/students").json() == []


def test_a_deactivated_student_keeps_their_attendance(console, client, factory):
    student = factory.create_student()
    client.put(f"/attendance/{student.id}", json={"status": "late", "date": "2027-01-11"})

    console.submit_form(f"/admin/students/{student.id}/deactivate")

    assert "민지 Inactive 1 1 0 0 Late 15:00" in get_page_text(console.get("/admin/register"))


def test_a_reactivated_student_returns_with_guardians_and_without_classes(console, client, factory):
    student = factory.create_student(classes=[factory.create_class()])
    console.submit_form(f"/admin/students/{student.id}/deactivate")

    console.submit_form(f"/admin/students/{student.id}/reactivate")

    listed_student = get_listed_student(client)
    assert (len(listed_student["guardians"]), listed_student["classIds"]) == (1, [])


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({"class_id": ""}, ["Amy (B)", "김민지", "이서준"]),
        ({"q": "민지"}, ["김민지"]),
        ({"q": "ㅇㅅ준"}, ["이서준"]),
        ({"q": "amy (b"}, ["Amy (B)"]),
        ({"q": "0002"}, ["이서준"]),
        ({"q": "010-5550"}, ["김민지", "이서준"]),
        ({"q": "+82 10-5550-0001"}, ["김민지"]),
        ({"q": "%"}, []),
        ({"q": ".*\\"}, []),
        ({"status": "no_guardian"}, ["Amy (B)"]),
        ({"status": "inactive"}, ["박하준"]),
    ],
)
def test_the_list_is_filtered(console, factory, query, expected_names):
    factory.create_student("김민지", phones=PHONES[:1])
    factory.create_student("이서준", phones=PHONES[1:])
    factory.create_student("Amy (B)", phones=[])
    factory.create_student("박하준", active=False)

    response = console.get("/admin/students", params=query)

    assert (response.status_code, list_row_names(response)) == (200, expected_names)


def test_the_list_is_filtered_by_class(console, factory):
    academy_class = factory.create_class()
    factory.create_student("김민지", classes=[academy_class])
    factory.create_student("이서준")

    assert list_row_names(console.get(f"/admin/students?class_id={academy_class.id}")) == ["김민지"]


@pytest.mark.parametrize("page_number", [2, 10**30])
def test_the_last_page_has_the_remaining_students(console, factory, page_number):
    for index in range(PAGE_SIZE + 1):
        factory.create_student(f"학생 {index:02d}", phones=[])

    assert list_row_names(console.get(f"/admin/students?page={page_number}")) == [f"학생 {PAGE_SIZE}"]

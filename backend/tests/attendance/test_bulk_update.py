import pytest

TODAY = "2027-01-11"


@pytest.fixture(autouse=True)
def freeze_clock(set_time):
    set_time("2027-01-11T15:30:00+09:00")


def mark_student(client, student, status):
    client.put(f"/attendance/{student.id}", json={"status": status, "date": TODAY}).raise_for_status()


def post_bulk_update(client, status, previous_status_by_student):
    students = [
        {"studentId": str(student.id), "previousStatus": previous_status}
        for student, previous_status in previous_status_by_student.items()
    ]
    return client.post("/attendance/bulk", json={"status": status, "date": TODAY, "students": students})


def list_statuses(client):
    return [student["status"] for student in client.get("/attendance?scope=all").json()["students"]]


def test_bulk_update_never_overwrites_a_colleagues_mark(client, factory):
    unmarked, absent = factory.create_student("가은"), factory.create_student("나은")
    mark_student(client, absent, "absent")

    result = post_bulk_update(client, "arrived", {unmarked: "notPresent", absent: "notPresent"}).json()

    assert [(row["studentId"], row["status"]) for row in result["updated"]] == [(str(unmarked.id), "arrived")]
    assert [(row["studentId"], row["status"]) for row in result["skipped"]] == [(str(absent.id), "absent")]


def test_arrived_and_late_students_leave_in_one_request(client, factory):
    arrived, late = factory.create_student("가은"), factory.create_student("나은")
    mark_student(client, arrived, "arrived")
    mark_student(client, late, "late")

    post_bulk_update(client, "left", {arrived: "arrived", late: "late"})

    assert list_statuses(client) == ["left", "left"]


def test_student_without_a_record_is_not_marked_left(client, factory):
    post_bulk_update(client, "left", {factory.create_student(): "arrived"})

    assert list_statuses(client) == ["notPresent"]


def test_invalid_move_is_refused(client, factory):
    response = post_bulk_update(client, "left", {factory.create_student(): "notPresent"})

    assert response.json()["code"] == "invalidStatusTransition"


def test_student_of_another_academy_fails_the_whole_request(client, factory):
    own, foreign = factory.create_student(), factory.create_student(academy=factory.create_academy())

    response = post_bulk_update(client, "arrived", {own: "notPresent", foreign: "notPresent"})

    assert response.status_code == 404
    assert list_statuses(client) == ["notPresent"]

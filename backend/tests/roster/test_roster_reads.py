def test_academy_has_its_settings_and_utc_offset(client, academy):
    assert client.get("/academy").json() == {
        "id": str(academy.id),
        "name": "하늘학원",
        "code": "haneul",
        "mmsEnabled": True,
        "sendWindowStart": "00:00",
        "sendWindowEnd": "23:59",
        "weekendSending": True,
        "senderNumber": "02-555-0100",
        "timezone": "Asia/Seoul",
        "utcOffset": "+09:00",
    }


def test_student_has_classes_and_guardians_in_order(client, factory):
    academy_class = factory.create_class()
    factory.create_student(classes=[academy_class], phones=["+821055500002", "+821055500001"])

    [student] = client.get("/students").json()

    assert student["classIds"] == [str(academy_class.id)]
    assert [guardian["phone"] for guardian in student["guardians"]] == ["+821055500002", "+821055500001"]


def test_students_are_the_academys_active_ones_by_name(client, factory):
    factory.create_student("한지우", phones=[])
    factory.create_student("강서연")
    factory.create_student("퇴원생", active=False)
    factory.create_student("다른 학원", academy=factory.create_academy())

    assert [student["name"] for student in client.get("/students").json()] == ["강서연", "한지우"]


def test_classes_are_the_academys_active_ones_by_name(client, factory):
    factory.create_class(name="영어")
    factory.create_class(name="국어")
    factory.create_class(name="종강반", active=False)
    factory.create_class(name="다른 학원", academy=factory.create_academy())

    assert [item["name"] for item in client.get("/classes").json()] == ["국어", "영어"]

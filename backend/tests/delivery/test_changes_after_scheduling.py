"""The guardian and subscription rules are checked again for each text."""

import pytest

from tests.delivery.rows import load_outcomes

ROSTER_CHANGES = [
    pytest.param(lambda student: student.guardians.clear(), id="guardian removed"),
    pytest.param(
        lambda student: setattr(student.guardians[0], "phone", "+821055519999"), id="number corrected"
    ),
    pytest.param(lambda student: setattr(student, "active", False), id="student deactivated"),
]


def create_guardian_batch(factory, *students):
    recipient = {
        "source": "guardian",
        "phone": students[0].guardians[0].phone,
        "guardian_ids": [student.guardians[0].id for student in students],
        "student_ids": [student.id for student in students],
        "student_names": [student.name for student in students],
        "rendered_body": f"{', '.join(student.name for student in students)} 보강 안내",
    }
    return factory.create_batch(body="[학생] 보강 안내", recipients=[recipient])


def test_guardian_of_an_active_student_gets_the_text(factory, gateway, run_delivery):
    student = factory.create_student()
    create_guardian_batch(factory, student)

    run_delivery()

    assert gateway.count_texts_by_phone() == {student.guardians[0].phone: 1}


@pytest.mark.parametrize("change_roster", ROSTER_CHANGES)
def test_number_that_is_no_longer_a_guardians_gets_no_text(
    session, factory, gateway, run_delivery, change_roster
):
    student = factory.create_student()
    batch = create_guardian_batch(factory, student)
    change_roster(student)
    session.commit()

    run_delivery()

    assert gateway.texts == []
    assert load_outcomes(session, batch) == ["guardianInactive"]


def test_guardian_of_only_an_unnamed_student_gets_no_text(factory, gateway, run_delivery):
    student = factory.create_student()
    factory.create_student("민준", phones=[student.guardians[0].phone])
    create_guardian_batch(factory, student)
    factory.update_row(student, active=False)

    run_delivery()

    assert gateway.texts == []


@pytest.fixture
def siblings(factory):
    phones = [factory.generate_phone()]
    return [factory.create_student(name, phones=phones) for name in ("민지", "민준")]


def test_text_names_both_siblings_while_both_are_active(factory, gateway, run_delivery, siblings):
    create_guardian_batch(factory, *siblings)

    run_delivery()

    assert [text.body for text in gateway.texts] == ["민지, 민준 보강 안내"]


@pytest.mark.parametrize("change_roster", ROSTER_CHANGES)
def test_text_names_only_the_sibling_whose_guardian_still_has_the_number(
    session, factory, gateway, run_delivery, siblings, change_roster
):
    create_guardian_batch(factory, *siblings)
    change_roster(siblings[0])
    session.commit()

    run_delivery()

    assert [text.body for text in gateway.texts] == ["민준 보강 안내"]


def test_history_shows_the_text_without_the_sibling_who_left(client, factory, run_delivery, siblings):
    batch = create_guardian_batch(factory, *siblings)
    factory.update_row(siblings[0], active=False)

    run_delivery()

    [row] = client.get(f"/batches/{batch.id}/recipients").json()
    assert (row["renderedBody"], row["studentNames"], row["guardianIds"]) == (
        "민준 보강 안내",
        ["민준"],
        [str(siblings[1].guardians[0].id)],
    )


def test_mms_fails_when_the_subscription_has_ended(session, factory, academy, gateway, run_delivery):
    batch = factory.create_batch(type="MMS", image_keys=[factory.create_image().key])
    factory.update_row(academy, mms_enabled=False)

    run_delivery()

    assert gateway.texts == []
    assert load_outcomes(session, batch) == ["mmsNotSubscribed"]

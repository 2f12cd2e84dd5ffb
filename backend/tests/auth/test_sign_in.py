import unicodedata

import pytest

from kkachi.auth.passwords import hash_password
from kkachi.auth.throttle import MAX_ATTEMPT_COUNT


def fail_sign_in(sign_in, count, **fields):
    for _ in range(count):
        assert sign_in(password="wrong", **fields).status_code == 401


def test_sign_in_returns_the_staff_profile(sign_in, staff):
    assert sign_in().json()["staff"] == {
        "id": str(staff.id),
        "academyId": str(staff.academy_id),
        "displayName": "윤세라",
        "role": "staff",
    }


def test_academy_code_and_username_ignore_case_and_surrounding_spaces(sign_in):
    assert sign_in(academyCode=" HANEUL ", username=" Sera ").status_code == 200


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"password": "wrong"}, (401, "wrongCredentials")),
        ({"username": "nobody"}, (401, "wrongCredentials")),
        ({"academyCode": "nowhere"}, (404, "academyNotRegistered")),
    ],
)
def test_wrong_field_gets_its_refusal(sign_in, fields, expected):
    response = sign_in(**fields)

    assert (response.status_code, response.json()["code"]) == expected


def test_account_of_another_academy_does_not_sign_in(sign_in, factory):
    assert sign_in(academyCode=factory.create_academy().code).status_code == 401


def test_disabled_account_is_refused_with_403(sign_in, factory, staff):
    factory.update_row(staff, active=False)

    response = sign_in()

    assert (response.status_code, response.json()["code"]) == (403, "accountDisabled")


def test_wrong_password_does_not_reveal_a_disabled_account(sign_in, factory, staff):
    factory.update_row(staff, active=False)

    assert sign_in(password="wrong").status_code == 401


def test_password_longer_than_72_bytes_is_compared_whole(sign_in, factory):
    factory.create_staff(username="long", password="가" * 30 + "나")

    assert sign_in(username="long", password="가" * 30 + "나").status_code == 200
    assert sign_in(username="long", password="가" * 30 + "다").status_code == 401


def test_decomposed_hangul_password_matches(sign_in, factory):
    factory.create_staff(username="hangul", password="하늘학원비밀번호")

    response = sign_in(username="hangul", password=unicodedata.normalize("NFD", "하늘학원비밀번호"))

    assert response.status_code == 200


@pytest.mark.parametrize("username", ["sera", "nobody"])
def test_repeated_failures_get_429_with_the_retry_delay(sign_in, username):
    fail_sign_in(sign_in, MAX_ATTEMPT_COUNT, username=username)

    response = sign_in(username=username)

    assert (response.status_code, response.json()["code"]) == (429, "tooManyAttempts")
    assert 0 < response.json()["details"]["retryAfterSeconds"] <= 15 * 60


def test_failures_do_not_block_a_colleague(sign_in, factory):
    factory.create_staff(username="colleague")
    fail_sign_in(sign_in, MAX_ATTEMPT_COUNT)

    assert sign_in(username="colleague").status_code == 200


def test_successful_sign_in_clears_the_failure_count(sign_in):
    fail_sign_in(sign_in, MAX_ATTEMPT_COUNT - 1)
    sign_in()

    assert sign_in().status_code == 200


def test_password_reset_clears_the_failure_count(sign_in, factory, staff, settings):
    fail_sign_in(sign_in, MAX_ATTEMPT_COUNT)
    factory.update_row(staff.auth_user, password_hash=hash_password("a new password", settings))

    assert sign_in(password="a new password").status_code == 200

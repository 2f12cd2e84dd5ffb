from datetime import timedelta

import pytest
from sqlalchemy import select

from kkachi.auth.models import LoginSession
from kkachi.auth.service import delete_expired_sessions
from kkachi.clock import get_current_time


@pytest.fixture
def tokens(set_time, sign_in):
    set_time("2027-01-11T10:00:00+09:00")
    return sign_in().json()


@pytest.fixture
def get_academy(anonymous_client):
    return lambda token: anonymous_client.get("/academy", headers={"Authorization": f"Bearer {token}"})


@pytest.fixture
def refresh_session(anonymous_client):
    return lambda token: anonymous_client.post("/auth/refresh", json={"refreshToken": token})


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (16, 401)])
def test_access_token_lasts_15_minutes(tokens, get_academy, time_machine, minutes, expected_status):
    time_machine.shift(timedelta(minutes=minutes))

    assert get_academy(tokens["accessToken"]).status_code == expected_status


def test_refresh_returns_a_working_access_token(tokens, get_academy, refresh_session, time_machine):
    time_machine.shift(timedelta(hours=1))

    access_token = refresh_session(tokens["refreshToken"]).json()["accessToken"]

    assert get_academy(access_token).status_code == 200


def test_refresh_extends_the_session_even_if_its_response_is_lost(tokens, refresh_session, time_machine):
    time_machine.shift(timedelta(days=59))
    refresh_session(tokens["refreshToken"])
    time_machine.shift(timedelta(days=59))

    assert refresh_session(tokens["refreshToken"]).status_code == 200


def test_session_expires_after_60_unused_days(tokens, refresh_session, time_machine):
    time_machine.shift(timedelta(days=60))

    assert refresh_session(tokens["refreshToken"]).status_code == 401


def test_tokens_are_not_interchangeable(tokens, get_academy, refresh_session):
    assert get_academy(tokens["refreshToken"]).status_code == 401
    assert refresh_session(tokens["accessToken"]).status_code == 401


@pytest.mark.parametrize("token", ["", "not-a-token", "a.b.c", "토큰"])
def test_malformed_refresh_token_gets_401(refresh_session, token):
    assert refresh_session(token).json()["code"] == "unauthorized"


def test_sign_out_ends_both_tokens_at_once(anonymous_client, tokens, get_academy, refresh_session):
    anonymous_client.post("/auth/sign-out", json={"refreshToken": tokens["refreshToken"]})

    assert get_academy(tokens["accessToken"]).status_code == 401
    assert refresh_session(tokens["refreshToken"]).status_code == 401


def test_sign_out_leaves_another_device_signed_in(anonymous_client, tokens, sign_in, get_academy):
    other_tokens = sign_in().json()

    anonymous_client.post("/auth/sign-out", json={"refreshToken": tokens["refreshToken"]})

    assert get_academy(other_tokens["accessToken"]).status_code == 200


def test_account_disabled_mid_session_is_refused_on_the_next_request(
    tokens, factory, staff, get_academy, refresh_session
):
    factory.update_row(staff, active=False)

    assert get_academy(tokens["accessToken"]).status_code == 401
    assert refresh_session(tokens["refreshToken"]).json()["code"] == "accountDisabled"


@pytest.mark.usefixtures("tokens")
@pytest.mark.parametrize(("days", "expected_count"), [(59, 1), (61, 0)])
def test_only_expired_sessions_are_deleted(session, days, expected_count):
    delete_expired_sessions(session, now=get_current_time() + timedelta(days=days))

    assert len(session.scalars(select(LoginSession)).all()) == expected_count

from datetime import datetime

import pytest

from dev.seed.academy import PASSWORD
from dev.seed.demo import seed_demo_academies

ONE_TIME_PER_WEEKDAY = [f"2027-01-{11 + index}T{3 * index + 1:02d}:00:00+09:00" for index in range(7)]


@pytest.fixture
def seed_and_sign_in(anonymous_client, session, settings, set_time):
    def run_seed(timestamp, academy_code):
        set_time(timestamp)
        seed_demo_academies(session, settings, now=datetime.fromisoformat(timestamp))
        credentials = {"academyCode": academy_code, "username": "staff", "password": PASSWORD}
        access_token = anonymous_client.post("/auth/sign-in", json=credentials).json()["accessToken"]
        anonymous_client.headers["Authorization"] = f"Bearer {access_token}"
        return anonymous_client

    return run_seed


@pytest.mark.parametrize("timestamp", ONE_TIME_PER_WEEKDAY)
def test_small_academy_has_5_of_20_students_in_class_on_any_day(seed_and_sign_in, timestamp):
    client = seed_and_sign_in(timestamp, "bada")

    counts = [len(client.get(f"/attendance?scope={scope}").json()["students"]) for scope in ("today", "all")]

    assert counts == [5, 20]


def test_large_academy_has_sent_and_pending_batches(seed_and_sign_in):
    client = seed_and_sign_in("2027-01-11T15:00:00+09:00", "haneul")

    states = {batch["state"] for batch in client.get("/batches?month=2027-01").json()}

    assert states == {"done", "scheduled"}

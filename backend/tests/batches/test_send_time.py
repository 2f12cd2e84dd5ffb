from datetime import UTC, datetime, time, timedelta

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from kkachi.academies.models import Academy
from kkachi.batches.send_time import adjust_send_time, plan_send_time
from kkachi.errors import ValidationFailedError
from tests.support.rule_cases import parametrize_cases

minutes = st.builds(time, st.integers(0, 23), st.integers(0, 59))
instants = st.integers(0, 400 * 86_400).map(
    lambda seconds: datetime(2027, 1, 1, tzinfo=UTC) + timedelta(0, seconds)
)


def build_academy(window=(time(8), time(21)), weekend_sending=False, timezone="Asia/Seoul"):
    return Academy(
        send_window_start=window[0],
        send_window_end=window[1],
        weekend_sending=weekend_sending,
        timezone=timezone,
    )


academies = st.builds(
    build_academy, st.lists(minutes, min_size=2, max_size=2, unique=True).map(sorted), st.booleans()
)


def is_allowed(instant, academy):
    local_time = instant.astimezone(academy.zone)
    is_in_window = (
        academy.send_window_start <= time(local_time.hour, local_time.minute) <= academy.send_window_end
    )
    return is_in_window and (academy.weekend_sending or local_time.weekday() < 5)


@parametrize_cases("adjustSendTime")
def test_plan_send_time_matches_the_shared_case(case):
    window = time.fromisoformat(case["sendWindowStart"]), time.fromisoformat(case["sendWindowEnd"])
    academy = build_academy(window, case["weekendSending"], case["timezone"])
    requested_at = case["requestedAt"] and datetime.fromisoformat(case["requestedAt"])

    try:
        send_time = plan_send_time(requested_at, academy=academy, now=datetime.fromisoformat(case["now"]))
        result = {"scheduledAt": send_time.scheduled_at.astimezone(academy.zone).isoformat()}
    except ValidationFailedError as error:
        result = {"error": error.code}

    assert result == case["expected"]


@pytest.mark.parametrize(
    ("timestamp", "expected_reason"),
    [
        ("2027-01-12T21:00:59+09:00", None),
        ("2027-01-12T21:01:00+09:00", "outsideWindow"),
        ("2027-01-15T22:00:00+09:00", "weekend"),
        ("2027-01-17T22:00:00+09:00", "weekend"),
    ],
)
def test_adjustment_names_its_reason(timestamp, expected_reason):
    _, reason = adjust_send_time(datetime.fromisoformat(timestamp), academy=build_academy())

    assert reason == expected_reason


def test_moved_send_now_keeps_the_current_time_as_requested_time():
    now = datetime.fromisoformat("2027-01-11T23:10:00+09:00")

    assert plan_send_time(None, academy=build_academy(), now=now).requested_at == now


@seed(1)
@given(instant=instants, academy=academies)
def test_adjusted_time_is_allowed_and_never_earlier(instant, academy):
    scheduled_at, _ = adjust_send_time(instant, academy=academy)

    assert scheduled_at >= instant
    assert is_allowed(scheduled_at, academy)


@seed(1)
@given(instant=instants, academy=academies)
def test_adjustment_skips_no_allowed_minute(instant, academy):
    scheduled_at, _ = adjust_send_time(instant, academy=academy)

    skipped_minutes = range(-((instant - scheduled_at) // timedelta(minutes=1)))
    assert not any(is_allowed(instant + timedelta(minutes=minute), academy) for minute in skipped_minutes)

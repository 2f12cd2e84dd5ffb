from datetime import datetime, time

import pytest

from tests.delivery.rows import count_outcomes, load_outcomes, load_phones, load_state

# 2026-03-04 is a Wednesday.
EVENING = "2026-03-04T20:59:00+09:00"
NIGHT = "2026-03-05T02:00:00+09:00"
NEXT_WINDOW_START = "2026-03-05T08:00:00+09:00"


@pytest.fixture
def daytime_academy(factory, academy, set_time):
    factory.update_row(academy, send_window_start=time(8), send_window_end=time(21), weekend_sending=False)
    set_time(EVENING)
    return academy


def test_batch_is_not_sent_before_its_time(session, factory, gateway, run_delivery, set_time):
    batch = factory.create_batch(scheduled_at=datetime.fromisoformat(NEXT_WINDOW_START))
    set_time("2026-03-05T07:59:59+09:00")

    run_delivery()

    assert gateway.texts == []
    assert load_state(session, batch) == "scheduled"


@pytest.mark.usefixtures("daytime_academy")
@pytest.mark.parametrize(("clock_time", "expected_count"), [("21:05:59", 1), ("21:06:00", 0)])
def test_window_has_5_minutes_of_grace(factory, gateway, run_delivery, set_time, clock_time, expected_count):
    factory.create_batch()
    set_time(f"2026-03-04T{clock_time}+09:00")

    run_delivery()

    assert len(gateway.texts) == expected_count


@pytest.mark.usefixtures("daytime_academy")
@pytest.mark.parametrize(
    ("timestamp", "expected_timestamp"),
    [(NIGHT, NEXT_WINDOW_START), ("2026-03-07T12:00:00+09:00", "2026-03-09T08:00:00+09:00")],
    ids=["night", "weekend"],
)
def test_overdue_batch_moves_to_the_next_window_and_keeps_its_original_time(
    session, factory, run_delivery, set_time, timestamp, expected_timestamp
):
    batch = factory.create_batch()
    set_time(timestamp)

    run_delivery()

    assert load_state(session, batch) == "scheduled"
    assert batch.scheduled_at == datetime.fromisoformat(expected_timestamp)
    assert batch.requested_at == datetime.fromisoformat(EVENING)


@pytest.mark.usefixtures("daytime_academy")
def test_half_sent_batch_stays_paused_until_the_window_opens(
    factory, gateway, run_dispatcher, run_sender, run_delivery, set_time
):
    factory.create_batch(recipients=[{}] * 30)
    run_dispatcher()
    run_sender()

    for timestamp in [NIGHT, "2026-03-05T07:59:59+09:00"]:
        set_time(timestamp)
        run_delivery()

    assert len(gateway.texts) == 20


@pytest.mark.usefixtures("daytime_academy")
def test_pause_starts_a_new_retry_period(session, factory, gateway, run_delivery, set_time):
    batch = factory.create_batch()
    gateway.set_behaviour("RCPT", "450 4.2.0 Try again")

    for timestamp in [EVENING, NIGHT, NEXT_WINDOW_START]:
        set_time(timestamp)
        run_delivery()

    assert load_outcomes(session, batch) == ["scheduled"]


@pytest.mark.usefixtures("daytime_academy")
def test_gateway_outage_outside_the_window_fails_no_text(session, factory, gateway, run_delivery, set_time):
    batch = factory.create_batch()
    gateway.stop()
    for timestamp in [EVENING, NIGHT]:
        set_time(timestamp)
        run_delivery()
    gateway.start()

    set_time(NEXT_WINDOW_START)
    run_delivery()

    assert load_outcomes(session, batch) == ["sent"]


@pytest.mark.usefixtures("daytime_academy")
def test_paused_batch_does_not_delay_another_academy(
    session, factory, gateway, run_dispatcher, run_delivery, set_time
):
    paused_batch = factory.create_batch(recipients=[{}] * 30)
    run_dispatcher()
    set_time(NIGHT)
    other_batch = factory.create_batch(staff=factory.create_staff(academy=factory.create_academy()))

    run_delivery()

    assert [text.phone for text in gateway.texts] == load_phones(session, other_batch)
    assert count_outcomes(session, paused_batch) == {"scheduled": 30}


def test_small_batch_overtakes_a_large_one(session, factory, gateway, run_dispatcher, run_sender):
    factory.create_batch(recipients=[{}] * 60)
    run_dispatcher()
    run_sender()
    small_batch = factory.create_batch()
    run_dispatcher()

    run_sender()

    assert [gateway.texts[20].phone] == load_phones(session, small_batch)

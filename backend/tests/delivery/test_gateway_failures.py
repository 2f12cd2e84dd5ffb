import socket
from datetime import timedelta

import pytest

from dev.processes import LOOPBACK_HOST
from kkachi.clock import get_current_time
from kkachi.delivery.jobs import TEXTS_PER_SENDER
from kkachi.delivery.rules import get_retry_delay
from tests.delivery.gateway import DISCONNECT, HANG
from tests.delivery.rows import load_outcomes, load_recipients, load_state

PHONES = ["+821055510001", "+821055510002", "+821055510003"]
AFFECTED_PHONE = PHONES[1]
ONE_TEXT_EACH = dict.fromkeys(PHONES, 1)
TEMPORARY_FAILURES = [
    ("MAIL", "451 4.3.0 Try again"),
    ("MAIL", "530 5.7.0 Authentication required"),
    ("MAIL", DISCONNECT),
    ("RCPT", "450 4.2.0 Try again"),
    ("RCPT", DISCONNECT),
    ("DATA", "451 4.3.0 Try again"),
    ("DATA", "421 4.3.2 Shutting down"),
]


@pytest.fixture
def batch(factory, set_time):
    set_time("2026-03-04T10:00:00+09:00")
    return factory.create_batch(recipients=[{"phone": phone} for phone in PHONES])


@pytest.fixture
def run_delivery_after(run_delivery, time_machine):
    def run_delivery_after(**duration):
        time_machine.shift(timedelta(**duration))
        run_delivery()

    return run_delivery_after


def test_texts_are_sent_once_when_the_gateway_comes_back(
    session, batch, gateway, run_delivery, run_delivery_after
):
    gateway.stop()
    run_delivery()
    gateway.start()

    run_delivery_after(minutes=29)

    assert gateway.count_texts_by_phone() == ONE_TEXT_EACH
    assert load_outcomes(session, batch) == ["sent"] * 3


def test_texts_are_still_retried_after_29_minutes(session, batch, gateway, run_delivery, run_delivery_after):
    gateway.stop()
    run_delivery()

    run_delivery_after(minutes=29)

    assert load_outcomes(session, batch) == ["scheduled"] * 3


def test_texts_fail_when_the_gateway_is_down_for_30_minutes(
    session, batch, gateway, run_delivery, run_delivery_after
):
    gateway.stop()
    run_delivery()

    run_delivery_after(minutes=30)

    assert load_outcomes(session, batch) == ["gatewayUnavailable"] * 3
    assert load_state(session, batch) == "done"


def test_text_is_not_retried_before_its_backoff_ends(session, batch, gateway, run_delivery):
    gateway.set_behaviour("RCPT", "450 4.2.0 Try again")
    run_delivery()
    gateway.restore_service()

    run_delivery()

    assert gateway.texts == []
    assert load_recipients(session, batch)[0].next_attempt_at == get_current_time() + timedelta(seconds=2)


def test_refused_connection_does_not_back_off_the_whole_queue(session, factory, gateway, run_delivery):
    batch = factory.create_batch(recipients=[{}] * 3 * TEXTS_PER_SENDER)
    gateway.stop()

    run_delivery()

    assert sum(row.failed_attempt_count for row in load_recipients(session, batch)) == TEXTS_PER_SENDER


def test_backoff_doubles_up_to_one_minute():
    delays = [get_retry_delay(count).total_seconds() for count in [1, 2, 3, 4, 5, 6, 100]]

    assert delays == [2, 4, 8, 16, 32, 60, 60]


@pytest.mark.parametrize(("command", "behaviour"), TEMPORARY_FAILURES)
def test_temporary_failure_is_retried_without_a_duplicate(
    session, batch, gateway, run_delivery, run_delivery_after, command, behaviour
):
    gateway.set_behaviour(command, behaviour)
    run_delivery()
    assert gateway.texts == []
    gateway.restore_service()

    run_delivery_after(seconds=2)

    assert gateway.count_texts_by_phone() == ONE_TEXT_EACH
    assert load_outcomes(session, batch) == ["sent"] * 3


@pytest.mark.parametrize("command", ["RCPT", "DATA"])
def test_4xx_for_one_number_fails_it_after_30_minutes(
    session, batch, gateway, run_delivery, run_delivery_after, command
):
    gateway.set_behaviour(command, "451 4.3.0 Try again", phone=AFFECTED_PHONE)
    run_delivery()

    run_delivery_after(minutes=30)

    assert load_outcomes(session, batch) == ["sent", "gatewayUnavailable", "sent"]


@pytest.mark.parametrize(
    ("command", "reply", "expected_reason"),
    [
        ("RCPT", "550 5.1.1 No such number", "invalidNumber"),
        ("RCPT", "554 5.7.1 Relay access denied", "rejected"),
        ("DATA", "554 Content refused", "rejected"),
    ],
)
def test_5xx_for_one_number_fails_only_that_recipient(
    session, batch, gateway, run_delivery, command, reply, expected_reason
):
    gateway.set_behaviour(command, reply, phone=AFFECTED_PHONE)

    run_delivery()

    assert gateway.count_texts_by_phone() == {PHONES[0]: 1, PHONES[2]: 1}
    assert load_outcomes(session, batch) == ["sent", expected_reason, "sent"]
    assert load_recipients(session, batch)[1].gateway_detail == f"{command}: {reply}"


def test_gateway_that_never_greets_times_out_and_is_retried(
    session, batch, set_gateway_settings, run_delivery
):
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        set_gateway_settings(port=listener.getsockname()[1], timeout_seconds=0.2)

        run_delivery()

    retry_time = get_current_time() + timedelta(seconds=2)
    assert [recipient.next_attempt_at for recipient in load_recipients(session, batch)] == [retry_time] * 3


def test_hang_before_data_times_out_and_is_retried(
    session, batch, gateway, set_gateway_settings, run_delivery, run_delivery_after
):
    set_gateway_settings(timeout_seconds=1)
    gateway.set_behaviour("RCPT", HANG)
    run_delivery()
    gateway.restore_service()
    set_gateway_settings(timeout_seconds=30)

    run_delivery_after(seconds=2)

    assert gateway.count_texts_by_phone() == ONE_TEXT_EACH
    assert load_outcomes(session, batch) == ["sent"] * 3


@pytest.mark.parametrize("behaviour", [HANG, DISCONNECT, "not an SMTP reply"])
def test_text_with_no_valid_reply_to_data_is_never_resent(
    session, batch, gateway, set_gateway_settings, run_delivery, run_delivery_after, behaviour
):
    set_gateway_settings(timeout_seconds=3)
    submitted_phones = []
    gateway.on_data = lambda text: submitted_phones.append(text.phone)
    gateway.set_behaviour("DATA", behaviour, phone=AFFECTED_PHONE)
    run_delivery()
    gateway.restore_service()

    run_delivery_after(minutes=10)

    assert submitted_phones == PHONES
    assert load_outcomes(session, batch) == ["sent", "outcomeUnknown", "sent"]
    assert load_state(session, batch) == "done"


def test_text_with_no_reply_to_data_waits_10_minutes_for_a_report(
    session, batch, gateway, run_delivery, run_delivery_after
):
    gateway.set_behaviour("DATA", DISCONNECT, phone=AFFECTED_PHONE)
    run_delivery()

    run_delivery_after(minutes=9, seconds=59)

    assert load_outcomes(session, batch) == ["sent", "scheduled", "sent"]


def test_disconnect_at_quit_changes_no_outcome(session, batch, gateway, run_delivery):
    gateway.set_behaviour("QUIT", DISCONNECT)

    run_delivery()

    assert load_outcomes(session, batch) == ["sent"] * 3


@pytest.mark.parametrize(("hours", "expected_outcome"), [(79, "scheduled"), (80, "noDeliveryReport")])
def test_accepted_text_waits_80_hours_for_a_report(
    session, batch, gateway, set_gateway_settings, run_delivery, run_delivery_after, hours, expected_outcome
):
    set_gateway_settings(sends_reports=True)
    run_delivery()

    run_delivery_after(hours=hours)

    assert gateway.count_texts_by_phone() == ONE_TEXT_EACH
    assert load_outcomes(session, batch) == [expected_outcome] * 3

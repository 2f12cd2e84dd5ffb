from datetime import timedelta

import pytest

from tests.delivery.gateway import DISCONNECT
from tests.delivery.rows import load_outcomes, load_recipients, load_state


@pytest.fixture
def batch(factory, set_time, set_gateway_settings):
    set_time("2026-03-04T10:00:00+09:00")
    set_gateway_settings(sends_reports=True)
    return factory.create_batch(recipients=[{}, {}])


@pytest.fixture
def message_id(batch, gateway, run_delivery):
    """Sends `batch`, and returns the Message-ID of its first text."""
    run_delivery()
    return gateway.texts[0].message_id


@pytest.mark.parametrize(
    ("fields", "expected_outcome"),
    [
        ({"action": "delivered"}, "sent"),
        ({"action": "DELIVERED", "vendorField": 1}, "sent"),
        ({"action": "relayed"}, "sent"),
        ({"action": "failed"}, "rejected"),
        ({"action": "failed", "status": "5.1.1"}, "invalidNumber"),
        ({"action": "failed", "status": "5.4.7"}, "unreachable"),
        ({"action": "failed", "status": "4.3.0"}, "unreachable"),
        ({"action": "failed", "status": "5.7.1"}, "blocked"),
        ({"action": "failed", "status": "E42"}, "rejected"),
        ({"action": "delayed"}, "scheduled"),
        ({"action": "expanded"}, "scheduled"),
    ],
)
def test_report_sets_the_outcome_of_its_recipient_only(
    session, batch, message_id, post_report, fields, expected_outcome
):
    response = post_report({"messageId": message_id, **fields})

    assert response.status_code == 204
    assert load_outcomes(session, batch) == [expected_outcome, "scheduled"]


def test_message_id_matches_without_angle_brackets(session, batch, message_id, post_report):
    post_report({"messageId": message_id.strip("<>"), "action": "delivered"})

    assert load_outcomes(session, batch)[0] == "sent"


def test_gateway_text_is_stored_as_one_bounded_line(session, batch, message_id, post_report):
    post_report({"messageId": message_id, "action": "failed", "detail": "결번\r\n\x00" + "x" * 1000})

    assert load_recipients(session, batch)[0].gateway_detail == "결번 " + "x" * 496


def test_batch_is_sending_while_a_report_is_missing(session, batch, message_id, post_report):
    post_report({"messageId": message_id, "action": "delivered"})

    assert load_state(session, batch) == "sending"


def test_batch_is_done_after_its_last_report(session, batch, message_id, gateway, post_report):
    post_report({"messageId": message_id, "action": "delivered"})

    post_report({"messageId": gateway.texts[1].message_id, "action": "failed"})

    assert load_state(session, batch) == "done"


@pytest.mark.parametrize(
    ("first_action", "second_action"),
    [
        ("delivered", "delivered"),
        ("relayed", "relayed"),
        ("failed", "failed"),
        ("delivered", "failed"),
        ("failed", "delivered"),
        ("failed", "relayed"),
    ],
)
def test_second_report_changes_nothing(
    client, batch, message_id, post_report, time_machine, first_action, second_action
):
    post_report({"messageId": message_id, "action": first_action})
    expected_rows = client.get(f"/batches/{batch.id}/recipients").json()
    time_machine.shift(timedelta(minutes=1))

    response = post_report({"messageId": message_id, "action": second_action})

    assert response.status_code == 204
    assert client.get(f"/batches/{batch.id}/recipients").json() == expected_rows


def test_failure_at_the_next_server_replaces_relayed(session, batch, message_id, post_report):
    post_report({"messageId": message_id, "action": "relayed"})

    post_report({"messageId": message_id, "action": "failed", "status": "5.1.1"})

    assert load_outcomes(session, batch)[0] == "invalidNumber"


@pytest.mark.parametrize("sends_reports", [True, False])
def test_acceptance_does_not_overwrite_an_early_report(
    session, batch, gateway, set_gateway_settings, run_delivery, post_report, sends_reports
):
    set_gateway_settings(sends_reports=sends_reports)
    gateway.on_data = lambda text: post_report(
        {"messageId": text.message_id, "action": "failed", "status": "5.7.1"}
    )

    run_delivery()

    assert load_outcomes(session, batch) == ["blocked", "blocked"]


@pytest.mark.parametrize("reply", ["451 4.3.0 Try again", "554 Refused"])
def test_refusal_does_not_overwrite_an_early_report(
    session, batch, gateway, run_delivery, post_report, reply
):
    gateway.on_data = lambda text: post_report({"messageId": text.message_id, "action": "delivered"})
    gateway.set_behaviour("DATA", reply)

    run_delivery()

    assert load_outcomes(session, batch) == ["sent", "sent"]


def test_report_during_a_backoff_stops_the_retry(batch, gateway, run_delivery, post_report, time_machine):
    refused_texts = []
    gateway.on_data = refused_texts.append
    gateway.set_behaviour("DATA", "451 4.3.0 Try again")
    run_delivery()
    gateway.restore_service()

    post_report({"messageId": refused_texts[0].message_id, "action": "delivered"})
    time_machine.shift(timedelta(minutes=1))
    run_delivery()

    assert gateway.count_texts_by_phone() == {refused_texts[1].phone: 1}


@pytest.mark.parametrize(
    ("data_behaviour", "assumed_outcome"), [(DISCONNECT, "outcomeUnknown"), (None, "noDeliveryReport")]
)
def test_late_report_replaces_an_assumed_failure(
    session, batch, gateway, run_delivery, post_report, time_machine, data_behaviour, assumed_outcome
):
    gateway.set_behaviour("DATA", data_behaviour)
    run_delivery()
    time_machine.shift(timedelta(hours=80))
    run_delivery()
    assert load_outcomes(session, batch)[0] == assumed_outcome

    post_report({"messageId": gateway.texts[0].message_id, "action": "delivered"})

    assert load_outcomes(session, batch)[0] == "sent"


def test_report_replaces_an_assumed_success(
    session, batch, gateway, set_gateway_settings, run_delivery, post_report
):
    set_gateway_settings(sends_reports=False)
    run_delivery()

    post_report({"messageId": gateway.texts[0].message_id, "action": "failed"})

    assert load_outcomes(session, batch) == ["rejected", "sent"]


@pytest.mark.usefixtures("message_id")
def test_report_with_an_unknown_message_id_changes_nothing(session, batch, post_report):
    response = post_report({"messageId": "<unknown@kkachi.test>", "action": "failed"})

    assert response.status_code == 204
    assert load_outcomes(session, batch) == ["scheduled", "scheduled"]


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"\xff\xfe",
        b"[]",
        pytest.param(b"[" * 100_000, id="deep nesting"),
        b'{"messageId": "MESSAGE_ID"}',
        b'{"messageId": "MESSAGE_ID", "action": 1}',
        b'{"messageId": "MESSAGE_ID\\u0000", "action": "failed"}',
        b'{"messageId": "MESSAGE_ID", "action": "failed", "detail": "\\ud800"}',
        b'{"messageId": null, "action": "failed"}',
    ],
)
def test_malformed_report_gets_422_and_changes_nothing(session, batch, message_id, post_report, body):
    response = post_report(body.replace(b"MESSAGE_ID", message_id.encode()))

    assert (response.status_code, response.json()["code"]) == (422, "invalidRequest")
    assert load_outcomes(session, batch) == ["scheduled", "scheduled"]


def test_oversized_report_gets_413(post_report):
    assert post_report(b" " * (2 * 1_048_576 + 1)).status_code == 413


@pytest.mark.parametrize("credential", ["none", "wrong secret", "non-ASCII secret", "staff token"])
def test_unauthenticated_report_gets_401_and_changes_nothing(
    session, anonymous_client, factory, batch, message_id, credential
):
    headers = {
        "none": {},
        "wrong secret": {"Authorization": "Bearer " + "x" * 40},
        "non-ASCII secret": {"Authorization": "Bearer 비밀".encode()},
        "staff token": factory.create_auth_headers(),
    }[credential]

    response = anonymous_client.post(
        "/delivery-reports", json={"messageId": message_id, "action": "failed"}, headers=headers
    )

    assert response.status_code == 401
    assert load_outcomes(session, batch) == ["scheduled", "scheduled"]


def test_app_never_sees_the_message_id(client, batch, message_id):
    response = client.get(f"/batches/{batch.id}/recipients")

    assert response.status_code == 200
    assert message_id.strip("<>") not in response.text

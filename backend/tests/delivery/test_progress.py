import json

import pytest

from tests.delivery.rows import load_state

END_MARKER = b"end"


@pytest.fixture
def read_batch_events(resources, academy):
    """Return the batch ids of each event that was published since the previous call."""
    prefix = resources.settings.redis_key_prefix
    channels = [f"{prefix}events:{academy.id}", f"{prefix}end-marker"]

    def read_batch_events():
        resources.redis.publish(channels[1], END_MARKER)
        payloads = iter(lambda: subscription.get_message(timeout=15)["data"], END_MARKER)
        return [json.loads(payload)["batchIds"] for payload in payloads]

    with resources.redis.pubsub() as subscription:
        for channel in channels:
            subscription.subscribe(channel)
            subscription.get_message(timeout=15)
        yield read_batch_events


def test_start_of_a_batch_is_published(factory, run_dispatcher, read_batch_events):
    batch = factory.create_batch()

    run_dispatcher()

    assert read_batch_events() == [[str(batch.id)]]


def test_end_of_a_batch_is_published_at_once(factory, run_dispatcher, run_sender, read_batch_events):
    batch = factory.create_batch(recipients=[{}] * 5)
    run_dispatcher()
    read_batch_events()

    run_sender()

    assert read_batch_events() == [[str(batch.id)]]


def test_reports_between_two_dispatcher_runs_are_one_event(
    factory, gateway, set_gateway_settings, run_delivery, run_dispatcher, post_report, read_batch_events
):
    set_gateway_settings(sends_reports=True)
    batch = factory.create_batch(recipients=[{}] * 5)
    run_delivery()
    run_dispatcher()
    read_batch_events()

    for text in gateway.texts[:4]:
        post_report({"messageId": text.message_id, "action": "delivered"})
    run_dispatcher()
    run_dispatcher()

    assert read_batch_events() == [[str(batch.id)]]


def test_dispatcher_finishes_a_batch_that_its_sender_did_not(session, factory, run_dispatcher):
    batch = factory.create_batch(state="sending", recipients=[{"status": "sent"}])

    run_dispatcher()

    assert load_state(session, batch) == "done"


def test_health_shows_the_worker_after_a_dispatcher_run(anonymous_client, run_dispatcher):
    run_dispatcher()

    assert anonymous_client.get("/health").json()["worker"] is True

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from sqlalchemy import event

from kkachi.batches.cancellation import cancel_batch
from kkachi.clock import get_current_time
from kkachi.delivery.dispatcher import start_due_batches
from tests.delivery.rows import count_outcomes, load_phones
from tests.support.locks import wait_for_blocked_connections

RECIPIENT_COUNT = 5
RACE_COUNT = 15


def test_cancel_that_takes_the_lock_first_sends_nothing(session, resources, factory, gateway, run_delivery):
    batch = factory.create_batch(recipients=[{}] * RECIPIENT_COUNT)

    with resources.session_factory() as cancelling_session:
        event.listen(cancelling_session, "before_commit", lambda _: run_delivery())
        cancel_batch(
            cancelling_session, academy_id=batch.academy_id, batch_id=batch.id, now=get_current_time()
        )
    run_delivery()

    assert gateway.texts == []
    assert count_outcomes(session, batch) == {"cancelled": RECIPIENT_COUNT}


def test_cancel_that_waits_for_the_start_gets_409_and_all_is_sent(
    client, resources, factory, gateway, run_delivery
):
    batch = factory.create_batch(recipients=[{}] * RECIPIENT_COUNT)
    cancellations = []

    def start_cancellation(_):
        cancellations.append(executor.submit(client.post, f"/batches/{batch.id}/cancel"))
        wait_for_blocked_connections(resources)

    with ThreadPoolExecutor() as executor, resources.session_factory() as starting_session:
        event.listen(starting_session, "before_commit", start_cancellation)
        start_due_batches(starting_session, now=get_current_time())
    run_delivery()

    assert cancellations[0].result().status_code == 409
    assert len(gateway.texts) == RECIPIENT_COUNT


def test_simultaneous_cancel_and_start_send_all_or_nothing(session, client, factory, gateway, run_delivery):
    barrier = Barrier(2)

    def cancel_at_barrier(batch_id):
        barrier.wait()
        return client.post(f"/batches/{batch_id}/cancel").status_code

    results = set()
    for _ in range(RACE_COUNT):
        batch = factory.create_batch(recipients=[{}] * RECIPIENT_COUNT)
        with ThreadPoolExecutor() as executor:
            cancellation = executor.submit(cancel_at_barrier, batch.id)
            barrier.wait()
            run_delivery()
        counts = gateway.count_texts_by_phone()
        results.add((cancellation.result(), sum(counts[phone] for phone in load_phones(session, batch))))

    assert results <= {(200, 0), (409, RECIPIENT_COUNT)}

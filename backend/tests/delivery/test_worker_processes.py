"""Real worker and beat processes on a private Redis server. Texts are counted at the gateway."""

import subprocess
import sys
from contextlib import ExitStack
from datetime import datetime, time, timedelta

import pytest
from redis import Redis
from sqlalchemy import func, select, text

from dev.processes import run_python_module
from dev.settings import build_environment
from dev.waiting import wait_until
from kkachi.auth.models import LoginSession
from kkachi.clock import get_current_time
from kkachi.media.models import MediaImage
from kkachi.roster.models import ClassSession, TimetableSlot
from kkachi.roster_import.models import RosterUpload
from tests.delivery.rows import count_outcomes, load_phones, load_recipients, load_state
from tests.support.redis_server import PrivateRedisServer

CELERY_ARGUMENTS = ["--quiet", "-A", "kkachi.worker"]
CONNECTION_COUNT = 4
TIMEOUT_SECONDS = 120
TERMINATE_LOCKING_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = current_database() AND state = 'idle in transaction' AND backend_xid IS NOT NULL"
)


@pytest.fixture
def redis_server():
    with PrivateRedisServer() as server:
        yield server


@pytest.fixture
def redis(redis_server):
    with Redis.from_url(redis_server.url) as redis:
        yield redis


@pytest.fixture
def environment(settings, redis_server, gateway_environment):
    overrides = {
        "REDIS_URL": redis_server.url,
        "GATEWAY_MAX_CONNECTIONS": str(CONNECTION_COUNT),
        # A hang lasts until the test ends it, however long another worker takes to start.
        "GATEWAY_TIMEOUT_SECONDS": str(TIMEOUT_SECONDS),
    }
    return build_environment(settings) | gateway_environment | overrides


@pytest.fixture
def start_celery(session, environment):
    """Start `worker` or `beat`, with its clock at `timestamp` if one is given."""

    def start_celery(command, *, timestamp=None):
        module = ["tests.delivery.celery_at_time", timestamp] if timestamp else ["celery"]
        process = stack.enter_context(run_python_module([*module, *CELERY_ARGUMENTS, command], environment))
        stack.callback(process.kill)
        return process

    with ExitStack() as stack:
        yield start_celery


@pytest.fixture
def start_interrupted_batch(factory, gateway, start_celery):
    """Start a batch of 100, and return it and its worker once every connection hangs at `command`."""

    def start_interrupted_batch(command, *, timestamp=None):
        gateway.hang_after(30, command=command)
        scheduled_at = datetime.fromisoformat(timestamp) if timestamp else get_current_time()
        batch = factory.create_batch(recipients=[{}] * 100, scheduled_at=scheduled_at)
        worker = start_celery("worker", timestamp=timestamp)
        start_celery("beat")
        wait_for_condition(lambda: gateway.hanging_count == CONNECTION_COUNT)
        return batch, worker

    return start_interrupted_batch


def wait_for_condition(predicate):
    wait_until(predicate, timeout_seconds=TIMEOUT_SECONDS)


def kill_process(process):
    process.kill()
    process.wait()


def wait_until_done(session, batch):
    wait_for_condition(lambda: load_state(session, batch) == "done")


def assert_one_text_each(session, gateway, batch):
    assert gateway.count_texts_by_phone() == dict.fromkeys(load_phones(session, batch), 1)


def test_two_workers_send_a_batch_of_1000_exactly_once(session, factory, gateway, start_celery):
    # More hanging connections than one worker may open prove that both take part.
    gateway.hang_after(0, command="RCPT")
    batch = factory.create_batch(recipients=[{}] * 1000)
    for command in ["worker", "worker", "beat"]:
        start_celery(command)
    wait_for_condition(lambda: gateway.hanging_count == 2 * CONNECTION_COUNT)

    gateway.restore_service()
    wait_until_done(session, batch)

    assert_one_text_each(session, gateway, batch)
    assert count_outcomes(session, batch) == {"sent": 1000}


def test_worker_killed_before_data_loses_no_text(session, gateway, start_interrupted_batch, start_celery):
    batch, worker = start_interrupted_batch("RCPT")

    kill_process(worker)
    gateway.restore_service()
    start_celery("worker")
    wait_until_done(session, batch)

    assert_one_text_each(session, gateway, batch)
    assert count_outcomes(session, batch) == {"sent": 100}


def test_worker_killed_inside_data_causes_no_duplicate(
    session, gateway, start_interrupted_batch, start_celery
):
    batch, worker = start_interrupted_batch("DATA", timestamp="2026-03-04T10:00:00+09:00")

    kill_process(worker)
    gateway.restore_service()
    start_celery("worker", timestamp="2026-03-04T10:15:00+09:00")
    wait_until_done(session, batch)

    assert_one_text_each(session, gateway, batch)
    assert count_outcomes(session, batch) == {
        "sent": 100 - CONNECTION_COUNT,
        "outcomeUnknown": CONNECTION_COUNT,
    }


def test_terminated_worker_leaves_no_outcome_unknown(session, gateway, start_interrupted_batch):
    batch, worker = start_interrupted_batch("DATA")

    worker.terminate()
    gateway.restore_service()
    worker.wait(TIMEOUT_SECONDS)

    submitted_recipients = [row for row in load_recipients(session, batch) if row.submitted_at]
    assert [row.status for row in submitted_recipients] == ["sent"] * len(gateway.texts)


def test_flushing_redis_mid_batch_loses_and_repeats_nothing(session, gateway, redis, start_interrupted_batch):
    batch, _ = start_interrupted_batch("DATA")

    redis.flushall()
    gateway.restore_service()
    wait_until_done(session, batch)

    assert_one_text_each(session, gateway, batch)
    assert count_outcomes(session, batch) == {"sent": 100}


def test_restarting_redis_mid_batch_loses_and_repeats_nothing(
    session, gateway, redis_server, start_interrupted_batch
):
    batch, _ = start_interrupted_batch("DATA")

    redis_server.stop()
    gateway.restore_service()
    # Each running sender sends its 20 texts, and cannot enqueue the next one.
    wait_for_condition(lambda: len(gateway.texts) >= 20 * CONNECTION_COUNT)
    redis_server.start()
    wait_until_done(session, batch)

    assert_one_text_each(session, gateway, batch)
    assert count_outcomes(session, batch) == {"sent": 100}


def test_sender_that_loses_its_row_lock_does_not_submit(session, gateway, start_interrupted_batch):
    batch, _ = start_interrupted_batch("RCPT")

    session.execute(TERMINATE_LOCKING_CONNECTIONS)
    gateway.restore_service()
    wait_until_done(session, batch)

    assert_one_text_each(session, gateway, batch)
    assert count_outcomes(session, batch) == {"sent": 100}


def test_dispatcher_runs_while_every_connection_hangs(session, factory, start_interrupted_batch):
    start_interrupted_batch("RCPT")

    later_batch = factory.create_batch()

    wait_until(lambda: load_state(session, later_batch) == "sending", timeout_seconds=TIMEOUT_SECONDS / 2)


def test_worker_sends_when_the_gateway_comes_back(session, factory, gateway, start_celery):
    gateway.stop()
    batch = factory.create_batch(recipients=[{}] * 50)
    start_celery("worker")
    start_celery("beat")
    wait_for_condition(
        lambda: all(recipient.failed_attempt_count for recipient in load_recipients(session, batch))
    )

    gateway.start()
    wait_until_done(session, batch)

    assert_one_text_each(session, gateway, batch)


def test_worker_that_returns_at_night_sends_nothing_until_the_window_opens(
    session, factory, academy, gateway, start_interrupted_batch, start_celery
):
    factory.update_row(academy, send_window_start=time(8), send_window_end=time(21))
    window_start = datetime.fromisoformat("2026-03-05T08:00:00+09:00")
    half_sent_batch, worker = start_interrupted_batch("RCPT", timestamp="2026-03-04T20:50:00+09:00")
    kill_process(worker)
    gateway.restore_service()
    overdue_batch = factory.create_batch(scheduled_at=half_sent_batch.scheduled_at)
    evening_count = len(gateway.texts)

    worker = start_celery("worker", timestamp="2026-03-05T02:00:00+09:00")
    wait_for_condition(
        lambda: (
            {row.next_attempt_at for row in load_recipients(session, half_sent_batch)} == {None, window_start}
        )
    )
    kill_process(worker)
    night_count = len(gateway.texts) - evening_count
    start_celery("worker", timestamp=window_start.isoformat())
    wait_until_done(session, half_sent_batch)
    wait_until_done(session, overdue_batch)

    assert night_count == 0
    assert list(gateway.count_texts_by_phone().values()) == [1] * 101


def test_beat_runs_maintenance_when_it_starts(session, factory, start_celery):
    two_days_ago = get_current_time() - timedelta(days=2)
    factory.create_class(slots=[TimetableSlot(weekday=0, start_time=time(15))])
    factory.create_image(created_at=two_days_ago)
    factory.save_row(
        RosterUpload(
            academy_id=factory.academy.id,
            file_name="roster.csv",
            file_data=b"",
            options={},
            created_at=two_days_ago,
        )
    )
    factory.save_row(LoginSession(staff=factory.staff, expires_at=two_days_ago))

    def count_rows(model):
        return session.scalar(select(func.count()).select_from(model))

    start_celery("worker")
    start_celery("beat")
    wait_for_condition(lambda: count_rows(LoginSession) == 0)

    assert count_rows(MediaImage) == 0
    assert count_rows(RosterUpload) == 0
    assert count_rows(ClassSession) > 0


@pytest.mark.parametrize("name", ["GATEWAY_SENDS_REPORTS", "SECRET_KEY"])
def test_worker_refuses_to_start_without_a_required_setting(environment, name):
    del environment[name]

    result = subprocess.run(
        [sys.executable, "-m", "celery", *CELERY_ARGUMENTS, "worker"],
        env=environment,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )

    assert result.returncode != 0
    assert result.stderr == f"Error: {name}: not set\n"

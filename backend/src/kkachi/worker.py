"""The Celery entry: `celery -A kkachi.worker worker`, and one `celery -A kkachi.worker beat`."""

import atexit
import logging
from contextlib import ExitStack
from datetime import UTC, datetime, timedelta
from threading import BoundedSemaphore, Event

from celery import signals

from kkachi.auth.service import delete_expired_sessions
from kkachi.clock import get_current_time
from kkachi.config import Settings, load_settings
from kkachi.delivery.dispatcher import DISPATCH_INTERVAL_SECONDS, dispatch_texts
from kkachi.delivery.jobs import DISPATCH_TASK_NAME, MAINTENANCE_TASK_NAME, SEND_TASK_NAME, enqueue_senders
from kkachi.delivery.sender import send_due_texts
from kkachi.delivery.settings import GatewaySettings
from kkachi.delivery.smtp import load_tls_context
from kkachi.garbage_collection import tune_garbage_collector
from kkachi.logs import configure_logging
from kkachi.media.service import delete_unattached_images
from kkachi.resources import open_resources
from kkachi.roster.sessions import generate_upcoming_sessions
from kkachi.roster_import.uploads import delete_expired_uploads

MAINTENANCE_INTERVAL = timedelta(hours=1)
# Senders cannot take these threads, so a gateway that hangs does not stop the dispatcher or maintenance.
RESERVED_THREAD_COUNT = 2

gateway_settings = load_settings(GatewaySettings)
# An unreadable GATEWAY_CA_FILE stops the worker here, instead of failing every connection.
load_tls_context(gateway_settings.ca_file)
thread_count = gateway_settings.max_connections + RESERVED_THREAD_COUNT
connection_semaphore = BoundedSemaphore(gateway_settings.max_connections)
stop_event = Event()

exit_stack = ExitStack()
atexit.register(exit_stack.close)
resources = exit_stack.enter_context(
    open_resources(load_settings(Settings).model_copy(update={"database_pool_size": thread_count}))
)

tune_garbage_collector()

app = resources.celery
app.conf.update(
    worker_pool="threads",
    worker_concurrency=thread_count,
    worker_enable_remote_control=False,
    worker_redirect_stdouts=False,
    broker_connection_max_retries=None,
    # The default scheduler keeps its state in a file, which these two entries do not need.
    beat_scheduler="celery.beat:Scheduler",
    beat_schedule={
        "dispatch": {
            "task": DISPATCH_TASK_NAME,
            "schedule": DISPATCH_INTERVAL_SECONDS,
            "options": {"expires": 5 * DISPATCH_INTERVAL_SECONDS},
        },
        "maintenance": {
            "task": MAINTENANCE_TASK_NAME,
            "schedule": MAINTENANCE_INTERVAL,
            "options": {"expires": MAINTENANCE_INTERVAL.total_seconds()},
            # A last run in the distant past makes the entry due when beat starts.
            "last_run_at": datetime.fromtimestamp(0, UTC),
        },
    },
)


@signals.setup_logging.connect
def configure_worker_logging(**_: object) -> None:
    configure_logging()
    # At INFO, Celery logs three lines for each run of the dispatcher.
    logging.getLogger("celery").setLevel(logging.WARNING)


@signals.worker_shutting_down.connect
def stop_senders(**_: object) -> None:
    """Let each sender finish its current text, so that a deployment leaves no outcome unknown."""
    stop_event.set()


@app.task(name=DISPATCH_TASK_NAME)
def run_dispatcher() -> None:
    dispatch_texts(resources, now=get_current_time())


@app.task(name=SEND_TASK_NAME)
def run_sender() -> None:
    # At the connection limit this sender is not needed: the running ones take the due texts.
    if stop_event.is_set() or not connection_semaphore.acquire(blocking=False):
        return
    try:
        has_more_texts = send_due_texts(resources, gateway_settings, stop_event)
    finally:
        connection_semaphore.release()
    if has_more_texts:
        enqueue_senders(app, text_count=1)


@app.task(name=MAINTENANCE_TASK_NAME)
def run_maintenance() -> None:
    now = get_current_time()
    with resources.session_factory() as session:
        generate_upcoming_sessions(session, now=now)
        delete_unattached_images(session, now=now)
        delete_expired_uploads(session, now=now)
        delete_expired_sessions(session, now=now)

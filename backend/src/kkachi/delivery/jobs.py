"""The Celery application and the calls that enqueue its tasks."""

import math

import structlog
from celery import Celery
from kombu.exceptions import OperationalError

from kkachi.config import Settings

SEND_TASK_NAME = "kkachi.send_due_texts"
DISPATCH_TASK_NAME = "kkachi.dispatch"
MAINTENANCE_TASK_NAME = "kkachi.run_maintenance"
TEXTS_PER_SENDER = 20
MAX_SENDERS_PER_ENQUEUE = 16
# The dispatcher enqueues senders again while any text is due, so an unstarted one can be dropped.
SENDER_EXPIRY_SECONDS = 2
BROKER_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


def create_celery(settings: Settings) -> Celery:
    celery = Celery("kkachi", broker=str(settings.redis_url), set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        },
        task_ignore_result=True,
    )
    return celery


def get_heartbeat_key(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}worker-heartbeat"


def enqueue_senders(celery: Celery, *, text_count: int) -> None:
    """Start sending `text_count` due texts. With Redis down, the dispatcher finds them later."""
    sender_count = min(math.ceil(text_count / TEXTS_PER_SENDER), MAX_SENDERS_PER_ENQUEUE)
    try:
        for _ in range(sender_count):
            celery.send_task(SEND_TASK_NAME, expires=SENDER_EXPIRY_SECONDS, retry=False)
    except OperationalError:
        logger.warning("sender_enqueue_failed", text_count=text_count)

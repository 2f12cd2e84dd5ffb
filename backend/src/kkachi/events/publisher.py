"""Publishes a transaction's events to Redis after it commits. A rollback discards them."""

from uuid import UUID

import structlog
from redis import Redis, RedisError
from sqlalchemy import event
from sqlalchemy.orm import Session, sessionmaker

from kkachi.events.schemas import ChangeEvent

CHANNEL_PREFIX = "events:"
REVOCATION_TOPIC = "revocations"
PENDING_MESSAGES_KEY = "pending_messages"

logger = structlog.get_logger()


def publish_after_commit(session: Session, academy_id: UUID, change_event: ChangeEvent) -> None:
    queue_message(session, topic=str(academy_id), payload=change_event.model_dump_json())


def publish_revocation_after_commit(session: Session, login_session_id: UUID) -> None:
    queue_message(session, topic=REVOCATION_TOPIC, payload=str(login_session_id))


def queue_message(session: Session, *, topic: str, payload: str) -> None:
    session.info.setdefault(PENDING_MESSAGES_KEY, []).append((topic, payload))


def attach_publisher(session_factory: sessionmaker[Session], redis: Redis, *, key_prefix: str) -> None:
    @event.listens_for(session_factory, "after_commit")
    def publish_pending_messages(session: Session) -> None:
        try:
            for topic, payload in session.info.pop(PENDING_MESSAGES_KEY, []):
                redis.publish(f"{key_prefix}{CHANNEL_PREFIX}{topic}", payload)
        except RedisError:
            # The change is stored. Phones lose their sockets with Redis, and refetch when they reconnect.
            logger.warning("event_publish_failed")

    @event.listens_for(session_factory, "after_rollback")
    def discard_pending_messages(session: Session) -> None:
        session.info.pop(PENDING_MESSAGES_KEY, None)

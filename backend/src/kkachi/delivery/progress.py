"""Finishes batches and tells phones about them.

Phones refetch on each event, so changes to recipients are collected in a Redis set, and the dispatcher
publishes them once per run. The end of a batch is published at once.
"""

from collections.abc import Collection
from uuid import UUID

import structlog
from redis import RedisError
from sqlalchemy import ColumnElement, exists, select, true, update
from sqlalchemy.orm import Session

from kkachi.batches.models import BatchState, MessageBatch, Recipient, RecipientStatus
from kkachi.events.publisher import publish_after_commit
from kkachi.events.schemas import BatchEvent
from kkachi.resources import Resources

HAS_SCHEDULED_RECIPIENT = exists().where(
    Recipient.batch_id == MessageBatch.id, Recipient.status == RecipientStatus.SCHEDULED
)

logger = structlog.get_logger()


def record_progress(session: Session, resources: Resources, batch_ids: Collection[UUID]) -> None:
    """Call this after committing new statuses, so that the last of two concurrent callers sees both."""
    if not batch_ids:
        return
    finished_ids = finish_batches(session, MessageBatch.id.in_(batch_ids))
    changed_ids = [str(batch_id) for batch_id in batch_ids if batch_id not in finished_ids]
    if not changed_ids:
        return
    try:
        resources.redis.sadd(get_changed_batches_key(resources), *changed_ids)
    except RedisError:
        logger.warning("progress_record_failed", batch_ids=changed_ids)


def publish_progress(session: Session, resources: Resources) -> None:
    # This finishes a batch whose process stopped between committing a status and `record_progress`.
    finish_batches(session, true())
    key = get_changed_batches_key(resources)
    transaction = resources.redis.pipeline()
    transaction.smembers(key)
    transaction.delete(key)
    members, _ = transaction.execute()
    if members:
        changed_ids = [UUID(member.decode()) for member in members]
        batches = select(MessageBatch.id, MessageBatch.academy_id).where(MessageBatch.id.in_(changed_ids))
        for batch_id, academy_id in session.execute(batches):
            publish_after_commit(session, academy_id, BatchEvent(batch_ids=[batch_id]))
        session.commit()


def finish_batches(session: Session, condition: ColumnElement[bool]) -> set[UUID]:
    finished_ids = (
        select(MessageBatch.id)
        .where(condition, MessageBatch.state == BatchState.SENDING, ~HAS_SCHEDULED_RECIPIENT)
        .with_for_update(skip_locked=True)
    )
    rows = session.execute(
        update(MessageBatch)
        .where(MessageBatch.id.in_(finished_ids))
        .values(state=BatchState.DONE)
        .returning(MessageBatch.id, MessageBatch.academy_id)
    ).all()
    for batch_id, academy_id in rows:
        publish_after_commit(session, academy_id, BatchEvent(batch_ids=[batch_id]))
    session.commit()
    return {batch_id for batch_id, _ in rows}


def get_changed_batches_key(resources: Resources) -> str:
    return f"{resources.settings.redis_key_prefix}changed-batches"

"""The periodic task that starts due batches, applies the timeouts and enqueues senders.

Concurrent runs are safe: each skips the rows that another holds.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Session, joinedload

from kkachi.batches.models import BatchState, FailReason, MessageBatch, Recipient, RecipientStatus
from kkachi.delivery.jobs import MAX_SENDERS_PER_ENQUEUE, TEXTS_PER_SENDER, enqueue_senders, get_heartbeat_key
from kkachi.delivery.progress import publish_progress, record_progress
from kkachi.delivery.queue import count_due_recipients
from kkachi.delivery.rules import OUTCOME_TIMEOUT, REPORT_TIMEOUT, find_resume_time
from kkachi.events.publisher import publish_after_commit
from kkachi.events.schemas import BatchEvent
from kkachi.resources import Resources

DISPATCH_INTERVAL_SECONDS = 2
HEARTBEAT_LIFETIME_SECONDS = 30


def dispatch_texts(resources: Resources, *, now: datetime) -> None:
    with resources.session_factory() as session:
        start_due_batches(session, now=now)
        due_count = count_due_recipients(session, limit=MAX_SENDERS_PER_ENQUEUE * TEXTS_PER_SENDER, now=now)
        enqueue_senders(resources.celery, text_count=due_count)
        record_progress(session, resources, fail_timed_out_texts(session, now=now))
        publish_progress(session, resources)
    resources.redis.set(get_heartbeat_key(resources.settings), now.isoformat(), ex=HEARTBEAT_LIFETIME_SECONDS)


def start_due_batches(session: Session, *, now: datetime) -> None:
    """Start each due batch, or move it if its academy's window is closed."""
    # Cancelling takes the same row lock under the same condition, so exactly one of the two wins.
    batches = session.scalars(
        select(MessageBatch)
        .options(joinedload(MessageBatch.academy, innerjoin=True))
        .where(MessageBatch.state == BatchState.SCHEDULED, MessageBatch.scheduled_at <= now)
        .with_for_update(of=MessageBatch, skip_locked=True)
    ).all()
    for batch in batches:
        if resume_time := find_resume_time(batch.academy, now=now):
            batch.requested_at = batch.requested_at or batch.scheduled_at
            batch.scheduled_at = resume_time
        else:
            batch.state = BatchState.SENDING
            session.execute(
                update(Recipient)
                .where(Recipient.batch_id == batch.id, Recipient.status == RecipientStatus.SCHEDULED)
                .values(next_attempt_at=now)
            )
        publish_after_commit(session, batch.academy_id, BatchEvent(batch_ids=[batch.id]))
    session.commit()


def fail_timed_out_texts(session: Session, *, now: datetime) -> set[UUID]:
    """Fail the submitted texts that got no report in time, and return the ids of their batches."""
    is_unanswered = Recipient.accepted_at.is_(None) & (Recipient.submitted_at <= now - OUTCOME_TIMEOUT)
    is_unreported = Recipient.accepted_at.is_not(None) & (Recipient.submitted_at <= now - REPORT_TIMEOUT)
    batch_ids = fail_texts(session, is_unanswered, FailReason.OUTCOME_UNKNOWN, now=now)
    batch_ids |= fail_texts(session, is_unreported, FailReason.NO_DELIVERY_REPORT, now=now)
    session.commit()
    return batch_ids


def fail_texts(
    session: Session, condition: ColumnElement[bool], fail_reason: FailReason, *, now: datetime
) -> set[UUID]:
    recipient_ids = (
        select(Recipient.id)
        .where(Recipient.status == RecipientStatus.SCHEDULED, condition)
        .with_for_update(skip_locked=True)
    )
    batch_ids = session.scalars(
        update(Recipient)
        .where(Recipient.id.in_(recipient_ids))
        .values(status=RecipientStatus.FAILED, fail_reason=fail_reason, updated_at=now)
        .returning(Recipient.batch_id)
    )
    return set(batch_ids)

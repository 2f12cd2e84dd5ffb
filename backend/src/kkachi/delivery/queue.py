"""The queue of due texts in the `recipients` table, and the changes to its rows. The caller commits."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, literal_column, select, update
from sqlalchemy.orm import Session, joinedload, load_only

from kkachi.batches.models import FailReason, MessageBatch, Recipient, RecipientStatus
from kkachi.delivery.failures import sanitize_detail
from kkachi.delivery.guardians import CURRENT_STUDENT_IDS
from kkachi.delivery.rules import RETRY_TIMEOUT, get_retry_delay

IS_DUE = Recipient.next_attempt_at <= bindparam("now")
# Ordering by the index within the batch lets a small batch overtake a large one.
DUE_RECIPIENTS_QUERY = (
    select(Recipient)
    # Only the columns that sending reads: loading a column costs more than its share of the query.
    .options(
        load_only(
            Recipient.batch_id,
            Recipient.phone,
            Recipient.source,
            Recipient.student_ids,
            Recipient.rendered_body,
            Recipient.provider_message_id,
        ),
        joinedload(Recipient.batch, innerjoin=True)
        .load_only(MessageBatch.academy_id, MessageBatch.title, MessageBatch.type, MessageBatch.image_keys)
        .joinedload(MessageBatch.academy, innerjoin=True),
    )
    .where(IS_DUE)
    .order_by(Recipient.index, Recipient.next_attempt_at)
    .with_for_update(of=Recipient, skip_locked=True)
    .execution_options(populate_existing=True)
)
# These run once per text, so they are built once, and the updates bypass the ORM. With the limit as a
# parameter, PostgreSQL would plan the query again for each text.
NEXT_DUE_RECIPIENT_QUERY = DUE_RECIPIENTS_QUERY.add_columns(CURRENT_STUDENT_IDS).limit(literal_column("1"))
UPDATE_RECIPIENT = update(Recipient).where(Recipient.id == bindparam("recipient_id"))
MARK_SUBMITTED = UPDATE_RECIPIENT.values(
    provider_message_id=bindparam("message_id"),
    submitted_at=bindparam("now"),
    next_attempt_at=None,
    gateway_detail=None,
)
MARK_ACCEPTED = UPDATE_RECIPIENT.values(accepted_at=bindparam("now"))
MARK_ACCEPTED_AND_SENT = MARK_ACCEPTED.where(Recipient.reported_at.is_(None)).values(
    status=RecipientStatus.SENT, fail_reason=None, updated_at=bindparam("now")
)


def count_due_recipients(session: Session, *, limit: int, now: datetime) -> int:
    due_ids = select(Recipient.id).where(IS_DUE).limit(limit).subquery()
    return session.execute(select(func.count()).select_from(due_ids), {"now": now}).scalar_one()


def lock_next_due_recipient(session: Session, *, now: datetime) -> tuple[Recipient, list[UUID]] | None:
    """Return the recipient with its `CURRENT_STUDENT_IDS`."""
    row = session.execute(NEXT_DUE_RECIPIENT_QUERY, {"now": now}).first()
    return (row[0], row[1]) if row else None


def lock_due_recipients(session: Session, *, limit: int, now: datetime) -> Sequence[Recipient]:
    return session.scalars(DUE_RECIPIENTS_QUERY.limit(limit), {"now": now}).all()


def mark_submitted(session: Session, *, recipient_id: UUID, message_id: str, now: datetime) -> None:
    parameters = {"recipient_id": recipient_id, "message_id": message_id, "now": now}
    session.connection().execute(MARK_SUBMITTED, parameters)


def mark_accepted(session: Session, *, recipient_id: UUID, counts_as_sent: bool, now: datetime) -> None:
    """Call this directly after a commit. Autocommit saves the two round trips of BEGIN and COMMIT."""
    statement = MARK_ACCEPTED_AND_SENT if counts_as_sent else MARK_ACCEPTED
    connection = session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
    connection.execute(statement, {"recipient_id": recipient_id, "now": now})


def set_outcome(
    recipient: Recipient, *, fail_reason: FailReason | None, detail: str = "", now: datetime
) -> None:
    """Give `recipient` a final status: failed with a `fail_reason`, and sent without one."""
    recipient.status = RecipientStatus.SENT if fail_reason is None else RecipientStatus.FAILED
    recipient.fail_reason = fail_reason
    recipient.gateway_detail = sanitize_detail(detail) or None
    recipient.next_attempt_at = None
    recipient.updated_at = now


def schedule_retry(recipient: Recipient, *, detail: str, now: datetime) -> None:
    """Record an attempt that certainly sent nothing. After `RETRY_TIMEOUT` the recipient fails instead."""
    recipient.submitted_at = None
    recipient.failed_attempt_count += 1
    recipient.first_failed_attempt_at = recipient.first_failed_attempt_at or now
    if now - recipient.first_failed_attempt_at >= RETRY_TIMEOUT:
        set_outcome(recipient, fail_reason=FailReason.GATEWAY_UNAVAILABLE, detail=detail, now=now)
    else:
        recipient.gateway_detail = sanitize_detail(detail)
        recipient.next_attempt_at = now + get_retry_delay(recipient.failed_attempt_count)


def pause_batch(session: Session, *, batch_id: UUID, resume_time: datetime) -> None:
    """Delay the unsent texts, with a new retry period. A row that another sender holds is left to it."""
    unsent_ids = (
        select(Recipient.id)
        .where(Recipient.batch_id == batch_id, Recipient.next_attempt_at < resume_time)
        .with_for_update(skip_locked=True)
    )
    session.execute(
        update(Recipient)
        .where(Recipient.id.in_(unsent_ids))
        .values(next_attempt_at=resume_time, failed_attempt_count=0, first_failed_attempt_at=None)
    )

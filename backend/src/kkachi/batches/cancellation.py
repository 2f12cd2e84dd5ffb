from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from kkachi.batches.history import get_batches
from kkachi.batches.models import BatchState, MessageBatch, Recipient, RecipientStatus
from kkachi.batches.schemas import BatchResponse, BulkCancelResponse
from kkachi.errors import ConflictError, ErrorCode
from kkachi.events.publisher import publish_after_commit
from kkachi.events.schemas import BatchEvent


def cancel_batch(session: Session, *, academy_id: UUID, batch_id: UUID, now: datetime) -> BatchResponse:
    result = cancel_batches(session, academy_id=academy_id, batch_ids=[batch_id], now=now)
    if result.skipped:
        raise ConflictError(
            ErrorCode.BATCH_NOT_CANCELLABLE,
            f"batch_id={batch_id} has state={result.skipped[0].state}, not {BatchState.SCHEDULED}",
            batch_id=batch_id,
        )
    return result.cancelled[0]


def cancel_batches(
    session: Session, *, academy_id: UUID, batch_ids: list[UUID], now: datetime
) -> BulkCancelResponse:
    """Cancel the batches that have not started. One that was cancelled earlier counts as cancelled."""
    # The dispatcher starts a batch under the same row lock and condition, so exactly one of the two wins.
    cancellable_ids = session.scalars(
        select(MessageBatch.id)
        .where(
            MessageBatch.academy_id == academy_id,
            MessageBatch.id.in_(batch_ids),
            MessageBatch.state == BatchState.SCHEDULED,
        )
        .order_by(MessageBatch.id)
        .with_for_update()
    ).all()
    if cancellable_ids:
        session.execute(
            update(MessageBatch)
            .where(MessageBatch.id.in_(cancellable_ids))
            .values(state=BatchState.CANCELLED)
        )
        session.execute(
            update(Recipient)
            .where(Recipient.batch_id.in_(cancellable_ids))
            .values(status=RecipientStatus.CANCELLED, updated_at=now)
        )
        publish_after_commit(session, academy_id, BatchEvent(batch_ids=list(cancellable_ids)))
    batches = get_batches(session, academy_id=academy_id, batch_ids=batch_ids)
    session.commit()
    return BulkCancelResponse(
        cancelled=[batch for batch in batches if batch.state is BatchState.CANCELLED],
        skipped=[batch for batch in batches if batch.state is not BatchState.CANCELLED],
    )

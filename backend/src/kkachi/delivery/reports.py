"""Applies the gateway's delivery reports to recipients."""

from datetime import datetime

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from kkachi.batches.models import Recipient, RecipientStatus
from kkachi.delivery.failures import classify_reported_failure
from kkachi.delivery.progress import record_progress
from kkachi.delivery.queue import set_outcome
from kkachi.delivery.schemas import DeliveryReport
from kkachi.resources import Resources

DELIVERED = "delivered"
RELAYED = "relayed"
FAILED = "failed"

logger = structlog.get_logger()


def apply_report(session: Session, resources: Resources, *, report: DeliveryReport, now: datetime) -> None:
    """The first `delivered` or `failed` is final. `relayed` is not: the next server can still fail."""
    action = report.action.lower()
    if action not in {DELIVERED, RELAYED, FAILED}:
        return
    message_id = report.message_id.strip().removeprefix("<").removesuffix(">")
    recipient = session.scalar(
        select(Recipient).where(Recipient.provider_message_id == message_id).with_for_update()
    )
    if recipient is None:
        logger.warning("delivery_report_unmatched", action=action)
        return
    if recipient.reported_at is not None or (action == RELAYED and recipient.status is RecipientStatus.SENT):
        return

    fail_reason = classify_reported_failure(report.status or "") if action == FAILED else None
    detail = f"{report.status or ''} {report.detail or ''}"
    set_outcome(recipient, fail_reason=fail_reason, detail=detail, now=now)
    if action != RELAYED:
        recipient.reported_at = now
    session.commit()
    record_progress(session, resources, [recipient.batch_id])

"""Previewing and creating a batch. Both run the same validation."""

import hashlib
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from celery import Celery
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from kkachi.academies.models import Academy
from kkachi.auth.models import StaffAccount
from kkachi.batches.addressees import resolve_addressees
from kkachi.batches.duplicates import find_duplicate_phones
from kkachi.batches.history import get_batch
from kkachi.batches.message import Message, prepare_message, render_body
from kkachi.batches.models import BatchState, MessageBatch, Recipient, RecipientStatus
from kkachi.batches.schemas import Addressee, BatchPreviewResponse, BatchRequest, BatchResponse
from kkachi.batches.send_time import SendTime, plan_send_time
from kkachi.database import insert_rows
from kkachi.delivery.jobs import enqueue_senders
from kkachi.errors import ConflictError, ErrorCode
from kkachi.events.publisher import publish_after_commit
from kkachi.events.schemas import BatchEvent
from kkachi.media.service import mark_images_attached, validate_image_keys


@dataclass(frozen=True)
class BatchPlan:
    message: Message
    image_keys: list[str]
    addressees: list[Addressee]
    send_time: SendTime

    @property
    def is_immediate(self) -> bool:
        return self.send_time.requested_at is None


def preview_batch(
    session: Session, *, academy: Academy, request: BatchRequest, idempotency_key: str | None, now: datetime
) -> BatchPreviewResponse:
    earlier_batch = find_batch_by_key(session, academy_id=academy.id, idempotency_key=idempotency_key)
    if earlier_batch is not None:
        raise build_key_reused_error(earlier_batch)

    plan = plan_batch(session, academy=academy, request=request, now=now)
    return BatchPreviewResponse(
        body=plan.message.body,
        title=plan.message.title,
        type=plan.message.type,
        byte_count=plan.message.byte_count,
        recipient_count=len(plan.addressees),
        recipients=plan.addressees,
        requested_at=plan.send_time.requested_at,
        scheduled_at=plan.send_time.scheduled_at,
        adjustment_reason=plan.send_time.adjustment_reason,
        duplicate_phones=find_duplicate_phones(
            session,
            academy=academy,
            day=academy.get_local_date(plan.send_time.scheduled_at),
            body=plan.message.body,
            addressees=plan.addressees,
        ),
    )


def create_batch(
    session: Session,
    celery: Celery,
    *,
    staff: StaffAccount,
    request: BatchRequest,
    idempotency_key: str | None,
    now: datetime,
) -> BatchResponse:
    request_digest = hashlib.sha256(request.model_dump_json().encode()).hexdigest()
    earlier_batch = find_batch_by_key(session, academy_id=staff.academy_id, idempotency_key=idempotency_key)
    if earlier_batch is not None:
        if earlier_batch.request_digest != request_digest:
            raise build_key_reused_error(earlier_batch)
        return get_batch(session, academy_id=staff.academy_id, batch_id=earlier_batch.id)

    plan = plan_batch(session, academy=staff.academy, request=request, now=now)
    batch = MessageBatch(
        academy_id=staff.academy_id,
        created_by=staff.id,
        body=plan.message.body,
        title=plan.message.title,
        type=plan.message.type,
        image_keys=plan.image_keys,
        requested_at=plan.send_time.requested_at,
        scheduled_at=plan.send_time.scheduled_at,
        state=BatchState.SENDING if plan.is_immediate else BatchState.SCHEDULED,
        created_at=now,
        idempotency_key=idempotency_key,
        request_digest=request_digest,
    )
    session.add(batch)
    session.flush()
    insert_recipients(session, batch_id=batch.id, plan=plan, now=now)
    mark_images_attached(session, plan.image_keys)
    response = get_batch(session, academy_id=staff.academy_id, batch_id=batch.id)
    publish_after_commit(session, staff.academy_id, BatchEvent(batch_ids=[batch.id]))
    session.commit()
    if plan.is_immediate:
        enqueue_senders(celery, text_count=len(plan.addressees))
    return response


def plan_batch(session: Session, *, academy: Academy, request: BatchRequest, now: datetime) -> BatchPlan:
    addressees = resolve_addressees(session, academy_id=academy.id, requests=request.recipients)
    message = prepare_message(
        body=request.body,
        title=request.title,
        image_count=len(request.image_keys),
        student_name_lists=[addressee.student_names for addressee in addressees],
    )
    validate_image_keys(session, academy=academy, image_keys=request.image_keys)
    send_time = plan_send_time(request.requested_at, academy=academy, now=now)
    return BatchPlan(message, request.image_keys, addressees, send_time)


def find_batch_by_key(
    session: Session, *, academy_id: UUID, idempotency_key: str | None
) -> MessageBatch | None:
    if idempotency_key is None:
        return None
    # A concurrent request with the same key waits here until the first one has committed or failed.
    lock_id = func.hashtextextended(f"{academy_id}:{idempotency_key}", 0)
    session.execute(select(func.pg_advisory_xact_lock(lock_id)))
    return session.scalar(
        select(MessageBatch).where(
            MessageBatch.academy_id == academy_id, MessageBatch.idempotency_key == idempotency_key
        )
    )


def build_key_reused_error(batch: MessageBatch) -> ConflictError:
    return ConflictError(
        ErrorCode.IDEMPOTENCY_KEY_REUSED,
        f"idempotency_key already created batch_id={batch.id}",
        batch_id=batch.id,
    )


def insert_recipients(session: Session, *, batch_id: UUID, plan: BatchPlan, now: datetime) -> None:
    rows = [
        {
            **vars(addressee),
            "batch_id": batch_id,
            "index": index,
            "rendered_body": render_body(plan.message.body, addressee.student_names),
            "status": RecipientStatus.SCHEDULED,
            "updated_at": now,
            "next_attempt_at": now if plan.is_immediate else None,
        }
        for index, addressee in enumerate(plan.addressees)
    ]
    insert_rows(session, Recipient, rows)

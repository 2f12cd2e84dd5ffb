from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Path

from kkachi.auth.dependencies import CurrentStaff
from kkachi.batches import cancellation, creation, history
from kkachi.batches.models import RecipientStatus
from kkachi.batches.schemas import (
    BatchPreviewResponse,
    BatchRequest,
    BatchResponse,
    BulkCancelRequest,
    BulkCancelResponse,
    RecipientPageResponse,
    RecipientResponse,
)
from kkachi.clock import get_current_time
from kkachi.dependencies import AppResources, DatabaseSession
from kkachi.schemas import CalendarDate, CalendarMonth

BatchId = Annotated[UUID, Path(alias="batchId")]
IdempotencyKey = Annotated[str | None, Header(alias="Idempotency-Key", pattern=r"^[!-~]{1,100}$")]

router = APIRouter(tags=["batches"])


@router.post("/batches/preview")
def preview_batch(
    request: BatchRequest,
    staff: CurrentStaff,
    session: DatabaseSession,
    idempotency_key: IdempotencyKey = None,
) -> BatchPreviewResponse:
    """Return what a batch would send, without storing it; 409 if its `Idempotency-Key` is already used."""
    return creation.preview_batch(
        session,
        academy=staff.academy,
        request=request,
        idempotency_key=idempotency_key,
        now=get_current_time(),
    )


@router.post("/batches", status_code=HTTPStatus.CREATED)
def create_batch(
    request: BatchRequest,
    staff: CurrentStaff,
    session: DatabaseSession,
    resources: AppResources,
    idempotency_key: IdempotencyKey = None,
) -> BatchResponse:
    """Create a batch. Repeating an `Idempotency-Key` returns the first batch, or 409 if the body differs."""
    return creation.create_batch(
        session,
        resources.celery,
        staff=staff,
        request=request,
        idempotency_key=idempotency_key,
        now=get_current_time(),
    )


@router.get("/batches")
def list_batches(month: CalendarMonth, staff: CurrentStaff, session: DatabaseSession) -> list[BatchResponse]:
    return history.list_month_batches(session, academy=staff.academy, month=month)


@router.post("/batches/cancel")
def cancel_batches(
    request: BulkCancelRequest, staff: CurrentStaff, session: DatabaseSession
) -> BulkCancelResponse:
    return cancellation.cancel_batches(
        session, academy_id=staff.academy_id, batch_ids=request.batch_ids, now=get_current_time()
    )


@router.get("/batches/{batchId}")
def get_batch(batch_id: BatchId, staff: CurrentStaff, session: DatabaseSession) -> BatchResponse:
    return history.get_batch(session, academy_id=staff.academy_id, batch_id=batch_id)


@router.post("/batches/{batchId}/cancel")
def cancel_batch(batch_id: BatchId, staff: CurrentStaff, session: DatabaseSession) -> BatchResponse:
    return cancellation.cancel_batch(
        session, academy_id=staff.academy_id, batch_id=batch_id, now=get_current_time()
    )


@router.get("/batches/{batchId}/recipients")
def list_batch_recipients(
    batch_id: BatchId, staff: CurrentStaff, session: DatabaseSession, status: RecipientStatus | None = None
) -> list[RecipientResponse]:
    return history.list_batch_recipients(
        session, academy_id=staff.academy_id, batch_id=batch_id, status=status
    )


@router.get("/recipients")
def list_day_recipients(
    date: CalendarDate,
    staff: CurrentStaff,
    session: DatabaseSession,
    status: RecipientStatus | None = None,
    cursor: UUID | None = None,
) -> RecipientPageResponse:
    """List one day's recipients across batches, latest batch first."""
    return history.list_day_recipients(session, academy=staff.academy, day=date, status=status, cursor=cursor)

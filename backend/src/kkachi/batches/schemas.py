from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from kkachi.batches.models import BatchState, FailReason, MessageType, RecipientSource, RecipientStatus
from kkachi.batches.send_time import AdjustmentReason
from kkachi.media.schemas import ImageKey
from kkachi.schemas import RequestModel, ResponseModel, StorableText

MAX_BULK_CANCEL_COUNT = 1000


class GuardianRecipientRequest(RequestModel):
    source: Literal["guardian"]
    guardian_id: UUID


class NumberRecipientRequest(RequestModel):
    source: Literal["contact", "manual"]
    phone: StorableText = Field(max_length=50)
    name: StorableText | None = Field(default=None, max_length=200)


RecipientRequest = Annotated[GuardianRecipientRequest | NumberRecipientRequest, Field(discriminator="source")]


class BatchRequest(RequestModel):
    body: StorableText
    title: StorableText | None = None
    recipients: list[RecipientRequest]
    image_keys: list[ImageKey] = Field(default_factory=list)
    requested_at: AwareDatetime | None = Field(default=None, description='Null or absent for "Send now".')


class BulkCancelRequest(RequestModel):
    batch_ids: list[UUID] = Field(min_length=1, max_length=MAX_BULK_CANCEL_COUNT)


class Addressee(ResponseModel):
    """One number of a batch. The three lists have one item per selected sibling."""

    phone: str
    name: str | None
    source: RecipientSource
    guardian_ids: list[UUID]
    student_ids: list[UUID]
    student_names: list[str]


class BatchPreviewResponse(ResponseModel):
    body: str
    title: str | None
    type: MessageType
    byte_count: int
    recipient_count: int
    recipients: list[Addressee]
    requested_at: datetime | None = Field(description="Null only for an immediate send.")
    scheduled_at: datetime
    adjustment_reason: AdjustmentReason | None
    duplicate_phones: list[str] = Field(
        description="Numbers that get this same text from another batch that day."
    )


class StatusCounts(ResponseModel):
    scheduled: int
    sent: int
    failed: int
    cancelled: int


class BatchResponse(ResponseModel):
    id: UUID
    body: str
    title: str | None
    type: MessageType
    image_keys: list[str]
    requested_at: datetime | None
    scheduled_at: datetime
    state: BatchState
    created_at: datetime
    created_by: UUID
    created_by_name: str
    recipient_count: int
    counts: StatusCounts


class BulkCancelResponse(ResponseModel):
    cancelled: list[BatchResponse]
    skipped: list[BatchResponse] = Field(description="Batches that had already started.")


class RecipientResponse(Addressee):
    id: UUID
    batch_id: UUID
    student_id: UUID | None
    rendered_body: str
    status: RecipientStatus
    fail_reason: FailReason | None
    updated_at: datetime


class RecipientPageResponse(ResponseModel):
    items: list[RecipientResponse]
    next_cursor: UUID | None

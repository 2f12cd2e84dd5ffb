from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kkachi.academies.models import Academy
from kkachi.database import Base, PrimaryKey
from kkachi.roster.models import MOBILE_NUMBER_CHECK


class MessageType(StrEnum):
    SMS = "SMS"
    LMS = "LMS"
    MMS = "MMS"


class BatchState(StrEnum):
    SCHEDULED = "scheduled"
    SENDING = "sending"
    DONE = "done"
    CANCELLED = "cancelled"


class RecipientSource(StrEnum):
    GUARDIAN = "guardian"
    CONTACT = "contact"
    MANUAL = "manual"


class RecipientStatus(StrEnum):
    SCHEDULED = "scheduled"
    SENT = "sent"
    FAILED = "failed"
    CANCELLED = "cancelled"


class FailReason(StrEnum):
    INVALID_NUMBER = "invalidNumber"
    UNREACHABLE = "unreachable"
    BLOCKED = "blocked"
    REJECTED = "rejected"
    GUARDIAN_INACTIVE = "guardianInactive"
    MMS_NOT_SUBSCRIBED = "mmsNotSubscribed"
    GATEWAY_UNAVAILABLE = "gatewayUnavailable"
    # With these two the text may have arrived.
    OUTCOME_UNKNOWN = "outcomeUnknown"
    NO_DELIVERY_REPORT = "noDeliveryReport"


class MessageBatch(Base):
    __tablename__ = "message_batches"
    __table_args__ = (
        UniqueConstraint("academy_id", "idempotency_key"),
        Index(None, "academy_id", "scheduled_at"),
        Index(
            "ix_message_batches_unfinished",
            "state",
            "scheduled_at",
            postgresql_where=text("state IN ('scheduled', 'sending')"),
        ),
        CheckConstraint("cardinality(image_keys) <= 3", name="at_most_three_images"),
        CheckConstraint("(type = 'MMS') = (cardinality(image_keys) > 0)", name="mms_has_images"),
    )

    id: Mapped[PrimaryKey]
    academy_id: Mapped[UUID] = mapped_column(ForeignKey("academies.id"))
    created_by: Mapped[UUID] = mapped_column(ForeignKey("staff_accounts.id"))
    body: Mapped[str]
    title: Mapped[str | None]
    type: Mapped[MessageType]
    image_keys: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # None for a "Send now" that was not moved.
    requested_at: Mapped[datetime | None]
    scheduled_at: Mapped[datetime]
    state: Mapped[BatchState]
    created_at: Mapped[datetime]
    idempotency_key: Mapped[str | None]
    request_digest: Mapped[str | None]

    academy: Mapped[Academy] = relationship()


class Recipient(Base):
    """One text to one number. Names and ids are copies, so roster edits never change history."""

    __tablename__ = "recipients"
    __table_args__ = (
        UniqueConstraint("batch_id", "phone"),
        Index(None, "batch_id", "status"),
        Index(
            "ix_recipients_due",
            "index",
            "next_attempt_at",
            postgresql_where=text("next_attempt_at IS NOT NULL"),
        ),
        Index(
            "ix_recipients_awaiting_report",
            "submitted_at",
            postgresql_where=text("status = 'scheduled' AND submitted_at IS NOT NULL"),
        ),
        Index(
            None, "provider_message_id", unique=True, postgresql_where=text("provider_message_id IS NOT NULL")
        ),
        CheckConstraint(MOBILE_NUMBER_CHECK, name="phone_is_mobile"),
        CheckConstraint("(status = 'failed') = (fail_reason IS NOT NULL)", name="failure_has_reason"),
        CheckConstraint(
            "next_attempt_at IS NULL OR (status = 'scheduled' AND submitted_at IS NULL)",
            name="only_unsubmitted_text_is_due",
        ),
    )

    id: Mapped[PrimaryKey]
    batch_id: Mapped[UUID] = mapped_column(ForeignKey("message_batches.id"))
    # The position within the batch, from 0.
    index: Mapped[int]
    phone: Mapped[str]
    name: Mapped[str | None]
    source: Mapped[RecipientSource]
    # Parallel arrays with one item per selected sibling; empty for a contact or a typed number.
    guardian_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    student_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    student_names: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    rendered_body: Mapped[str]
    status: Mapped[RecipientStatus]
    fail_reason: Mapped[FailReason | None]
    updated_at: Mapped[datetime]

    # When a sender may take the row. None before the batch starts and after submission.
    next_attempt_at: Mapped[datetime | None]
    failed_attempt_count: Mapped[int] = mapped_column(server_default="0")
    first_failed_attempt_at: Mapped[datetime | None]
    provider_message_id: Mapped[str | None]
    # Committed before the SMTP DATA command. A row that has it is never sent again.
    submitted_at: Mapped[datetime | None]
    accepted_at: Mapped[datetime | None]
    # Set by a final delivery report. Without it the status is assumed, and a report replaces it.
    reported_at: Mapped[datetime | None]
    gateway_detail: Mapped[str | None]

    batch: Mapped[MessageBatch] = relationship()

    @property
    def student_id(self) -> UUID | None:
        return self.student_ids[0] if self.student_ids else None

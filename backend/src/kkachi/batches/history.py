"""Reads of batches and their recipients. Days and months are the academy's."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select, true
from sqlalchemy.orm import Session

from kkachi.academies.models import Academy
from kkachi.auth.models import StaffAccount
from kkachi.batches.models import MessageBatch, Recipient, RecipientStatus
from kkachi.batches.schemas import BatchResponse, RecipientPageResponse, RecipientResponse, StatusCounts
from kkachi.database import fetch_dicts
from kkachi.errors import ErrorCode, NotFoundError

RECIPIENT_PAGE_SIZE = 200

COUNTS_BY_STATUS = (
    select(
        func.count().label("recipient_count"),
        *(func.count().filter(Recipient.status == status).label(status) for status in RecipientStatus),
    )
    .where(Recipient.batch_id == MessageBatch.id)
    .lateral()
)
BATCH_QUERY = (
    select(MessageBatch.__table__, StaffAccount.display_name.label("created_by_name"), COUNTS_BY_STATUS)
    .join_from(MessageBatch, StaffAccount, StaffAccount.id == MessageBatch.created_by)
    .join(COUNTS_BY_STATUS, true())
    .order_by(MessageBatch.scheduled_at, MessageBatch.created_at)
)


def get_batch(session: Session, *, academy_id: UUID, batch_id: UUID) -> BatchResponse:
    return get_batches(session, academy_id=academy_id, batch_ids=[batch_id])[0]


def get_batches(session: Session, *, academy_id: UUID, batch_ids: list[UUID]) -> list[BatchResponse]:
    batches = read_batches(
        session, and_(MessageBatch.academy_id == academy_id, MessageBatch.id.in_(batch_ids))
    )
    unknown_ids = set(batch_ids) - {batch.id for batch in batches}
    if unknown_ids:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"No batch has batch_id={min(unknown_ids)}")
    return batches


def list_month_batches(session: Session, *, academy: Academy, month: str) -> list[BatchResponse]:
    month_start = datetime.strptime(month, "%Y-%m").replace(tzinfo=academy.zone)
    next_month_start = (month_start + timedelta(days=31)).replace(day=1)
    return read_batches(session, is_scheduled_between(academy, month_start, next_month_start))


def list_batch_recipients(
    session: Session, *, academy_id: UUID, batch_id: UUID, status: RecipientStatus | None
) -> list[RecipientResponse]:
    batch = get_batch(session, academy_id=academy_id, batch_id=batch_id)
    query = (
        select(Recipient).where(Recipient.batch_id == batch.id, has_status(status)).order_by(Recipient.index)
    )
    return [RecipientResponse.model_validate(recipient) for recipient in session.scalars(query)]


def list_day_recipients(
    session: Session, *, academy: Academy, day: date, status: RecipientStatus | None, cursor: UUID | None
) -> RecipientPageResponse:
    """List the latest batch's recipients first. `cursor` is the id of the previous page's last row."""
    query = (
        select(Recipient)
        .join(Recipient.batch)
        .where(is_scheduled_between(academy, *academy.get_day_range(day)), has_status(status))
        .order_by(MessageBatch.scheduled_at.desc(), MessageBatch.id.desc(), Recipient.index)
        .limit(RECIPIENT_PAGE_SIZE + 1)
    )
    if cursor is not None:
        query = query.where(is_after_cursor(session, academy_id=academy.id, cursor=cursor))
    recipients = session.scalars(query).all()
    items = [RecipientResponse.model_validate(recipient) for recipient in recipients[:RECIPIENT_PAGE_SIZE]]
    has_next_page = len(recipients) > RECIPIENT_PAGE_SIZE
    return RecipientPageResponse(items=items, next_cursor=items[-1].id if has_next_page else None)


def read_batches(session: Session, condition: ColumnElement[bool]) -> list[BatchResponse]:
    rows = fetch_dicts(session, BATCH_QUERY.where(condition))
    return [BatchResponse(**row, counts=StatusCounts(**row)) for row in rows]


def is_scheduled_between(academy: Academy, start: datetime, end: datetime) -> ColumnElement[bool]:
    return and_(
        MessageBatch.academy_id == academy.id,
        MessageBatch.scheduled_at >= start,
        MessageBatch.scheduled_at < end,
    )


def has_status(status: RecipientStatus | None) -> ColumnElement[bool]:
    return true() if status is None else Recipient.status == status


def is_after_cursor(session: Session, *, academy_id: UUID, cursor: UUID) -> ColumnElement[bool]:
    last_row = session.get(Recipient, cursor)
    if last_row is None or last_row.batch.academy_id != academy_id:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"No recipient matches cursor={cursor}")
    return or_(
        MessageBatch.scheduled_at < last_row.batch.scheduled_at,
        and_(MessageBatch.scheduled_at == last_row.batch.scheduled_at, MessageBatch.id < last_row.batch_id),
        and_(MessageBatch.id == last_row.batch_id, Recipient.index > last_row.index),
    )

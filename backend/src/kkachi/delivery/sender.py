"""Sends due texts over one gateway connection, each at most once.

The sender prepares a text while it holds the recipient's row lock, commits `submitted_at`, and only then
submits the text. A crash before that commit frees the row for another sender. After it, only the gateway's
explicit temporary refusal makes the row due again.
"""

from collections.abc import Collection, Sequence
from datetime import datetime
from threading import Event
from uuid import UUID

import structlog
from sqlalchemy.orm import Session

from kkachi.batches.models import FailReason, MessageType, Recipient, RecipientSource, RecipientStatus
from kkachi.clock import get_current_time
from kkachi.delivery import queue
from kkachi.delivery.failures import sanitize_detail
from kkachi.delivery.guardians import remove_former_students
from kkachi.delivery.jobs import TEXTS_PER_SENDER
from kkachi.delivery.mail import generate_message_id
from kkachi.delivery.progress import record_progress
from kkachi.delivery.provider import (
    GatewayError,
    GatewayUnavailableError,
    MessageProvider,
    OutgoingText,
    TextRejectedError,
)
from kkachi.delivery.rules import find_resume_time
from kkachi.delivery.settings import GatewaySettings
from kkachi.delivery.smtp import open_provider
from kkachi.media.service import get_image_data
from kkachi.resources import Resources

logger = structlog.get_logger()


def send_due_texts(resources: Resources, settings: GatewaySettings, stop_event: Event) -> bool:
    """Handle up to `TEXTS_PER_SENDER` due texts, and return whether another sender should follow."""
    with resources.session_factory() as session:
        with session.begin():
            if not queue.count_due_recipients(session, limit=1, now=get_current_time()):
                return False
        try:
            with open_provider(settings) as provider:
                recipients = handle_due_recipients(session, provider, settings, stop_event)
            should_continue = len(recipients) == TEXTS_PER_SENDER
        except GatewayUnavailableError as error:
            recipients = record_connection_failure(session, error)
            # A gateway may refuse only its surplus connections. A chain of refused senders would back off
            # the whole queue before the open connections could send it.
            should_continue = False
        record_progress(session, resources, {recipient.batch_id for recipient in recipients})
    return should_continue


def handle_due_recipients(
    session: Session, provider: MessageProvider, settings: GatewaySettings, stop_event: Event
) -> Sequence[Recipient]:
    recipients: list[Recipient] = []
    while len(recipients) < TEXTS_PER_SENDER and provider.is_connected and not stop_event.is_set():
        due_row = queue.lock_next_due_recipient(session, now=get_current_time())
        if due_row is None:
            break
        recipient, current_student_ids = due_row
        handle_recipient(session, provider, settings, recipient, current_student_ids)
        session.commit()
        recipients.append(recipient)
    return recipients


def handle_recipient(
    session: Session,
    provider: MessageProvider,
    settings: GatewaySettings,
    recipient: Recipient,
    current_student_ids: Collection[UUID],
) -> None:
    now = get_current_time()
    if resume_time := find_resume_time(recipient.batch.academy, now=now):
        queue.pause_batch(session, batch_id=recipient.batch_id, resume_time=resume_time)
    elif fail_reason := find_rule_violation(recipient, current_student_ids):
        queue.set_outcome(recipient, fail_reason=fail_reason, now=now)
    else:
        remove_former_students(recipient, current_student_ids)
        send_text(session, provider, settings, recipient)


def find_rule_violation(recipient: Recipient, current_student_ids: Collection[UUID]) -> FailReason | None:
    """Check the rules that can have changed since the batch was created."""
    if recipient.batch.type is MessageType.MMS and not recipient.batch.academy.mms_enabled:
        return FailReason.MMS_NOT_SUBSCRIBED
    if recipient.source is RecipientSource.GUARDIAN and not current_student_ids:
        return FailReason.GUARDIAN_INACTIVE
    return None


def send_text(
    session: Session, provider: MessageProvider, settings: GatewaySettings, recipient: Recipient
) -> None:
    text = build_outgoing_text(session, settings, recipient)
    try:
        provider.prepare_text(text)
        queue.mark_submitted(
            session, recipient_id=recipient.id, message_id=text.message_id, now=get_current_time()
        )
        session.commit()
        provider.submit_text()
    except GatewayError as error:
        record_failure(session, recipient, error, now=get_current_time())
    else:
        queue.mark_accepted(
            session,
            recipient_id=recipient.id,
            counts_as_sent=not settings.sends_reports,
            now=get_current_time(),
        )


def build_outgoing_text(session: Session, settings: GatewaySettings, recipient: Recipient) -> OutgoingText:
    batch = recipient.batch
    return OutgoingText(
        # A retry keeps the id, so a report about any attempt matches the row.
        message_id=recipient.provider_message_id or generate_message_id(settings),
        sender_number=batch.academy.sender_number,
        phone=recipient.phone,
        body=recipient.rendered_body,
        title=batch.title,
        jpeg_images=[
            get_image_data(session, academy_id=batch.academy_id, key=key) for key in batch.image_keys
        ],
    )


def record_failure(session: Session, recipient: Recipient, error: GatewayError, *, now: datetime) -> None:
    logger.warning("text_attempt_failed", recipient_id=str(recipient.id), error=repr(error))
    # The lock was released if the text was submitted, and a report may have arrived since.
    session.refresh(recipient, with_for_update={"of": Recipient})
    if recipient.status is not RecipientStatus.SCHEDULED:
        return
    if isinstance(error, GatewayUnavailableError):
        queue.schedule_retry(recipient, detail=str(error), now=now)
    elif isinstance(error, TextRejectedError):
        queue.set_outcome(recipient, fail_reason=error.reason, detail=str(error), now=now)
    else:
        # The outcome is unknown: the row stays submitted until a report arrives or the dispatcher fails it.
        recipient.gateway_detail = sanitize_detail(str(error))


def record_connection_failure(session: Session, error: GatewayUnavailableError) -> Sequence[Recipient]:
    """Back off the texts that this connection would have carried."""
    logger.warning("gateway_connection_failed", error=str(error))
    now = get_current_time()
    recipients = queue.lock_due_recipients(session, limit=TEXTS_PER_SENDER, now=now)
    for recipient in recipients:
        if resume_time := find_resume_time(recipient.batch.academy, now=now):
            queue.pause_batch(session, batch_id=recipient.batch_id, resume_time=resume_time)
        else:
            queue.schedule_retry(recipient, detail=str(error), now=now)
    session.commit()
    return recipients

"""Finds the numbers that get the same text from another batch on the same day."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import func, literal, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Session

from kkachi.academies.models import Academy
from kkachi.batches.history import is_scheduled_between
from kkachi.batches.message import render_body
from kkachi.batches.models import MessageBatch, Recipient, RecipientStatus
from kkachi.batches.schemas import Addressee


def find_duplicate_phones(
    session: Session, *, academy: Academy, day: date, body: str, addressees: Sequence[Addressee]
) -> list[str]:
    day_texts = (
        select(Recipient.phone)
        .join(Recipient.batch)
        .where(
            is_scheduled_between(academy, *academy.get_day_range(day)),
            Recipient.status.in_([RecipientStatus.SCHEDULED, RecipientStatus.SENT]),
        )
    )
    bodies_by_phone = {
        addressee.phone: render_body(body, addressee.student_names) for addressee in addressees
    }
    has_same_body = Recipient.rendered_body == literal(bodies_by_phone, JSONB).op("->>")(Recipient.phone)
    phones = set(session.scalars(day_texts.where(has_same_body)))

    # A text that named two siblings also covers each of them, although its rendered body differs.
    student_ids_by_phone = {addressee.phone: set(addressee.student_ids) for addressee in addressees}
    sibling_texts = session.execute(
        day_texts.add_columns(Recipient.student_ids).where(
            MessageBatch.body == body, func.cardinality(Recipient.student_ids) > 1
        )
    )
    for phone, named_student_ids in sibling_texts:
        if phone in student_ids_by_phone and student_ids_by_phone[phone].issubset(named_student_ids):
            phones.add(phone)
    return sorted(phones)

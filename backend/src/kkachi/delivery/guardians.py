"""Compares the students that a text names with the roster at the time of sending."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import any_, func, select

from kkachi.batches.message import render_body
from kkachi.batches.models import Recipient
from kkachi.roster.models import Guardian, Student

# The students of the outer query's recipient who are active and still have a guardian with its number.
CURRENT_STUDENT_IDS = func.array(
    select(Student.id)
    .join(Guardian)
    .where(Student.id == any_(Recipient.student_ids), Student.active, Guardian.phone == Recipient.phone)
    .correlate(Recipient)
    .scalar_subquery()
)


def remove_former_students(recipient: Recipient, current_student_ids: Collection[UUID]) -> None:
    """Render the body again without the siblings who are not in `current_student_ids`."""
    indexes = [
        index for index, student_id in enumerate(recipient.student_ids) if student_id in current_student_ids
    ]
    if len(indexes) == len(recipient.student_ids):
        return
    recipient.guardian_ids = [recipient.guardian_ids[index] for index in indexes]
    recipient.student_ids = [recipient.student_ids[index] for index in indexes]
    recipient.student_names = [recipient.student_names[index] for index in indexes]
    recipient.rendered_body = render_body(recipient.batch.body, recipient.student_names)

"""Reads rows that a worker or a request has changed."""

from collections import Counter

from sqlalchemy import select

from kkachi.batches.models import Recipient


def load_recipients(session, batch):
    query = select(Recipient).where(Recipient.batch_id == batch.id).order_by(Recipient.index)
    return session.scalars(query.execution_options(populate_existing=True)).all()


def load_outcomes(session, batch):
    """Return each recipient's failure reason or, without one, its status."""
    return [recipient.fail_reason or recipient.status for recipient in load_recipients(session, batch)]


def count_outcomes(session, batch):
    return Counter(load_outcomes(session, batch))


def load_state(session, batch):
    session.refresh(batch)
    return batch.state


def load_phones(session, batch):
    return [recipient.phone for recipient in load_recipients(session, batch)]

from uuid import UUID

from sqlalchemy.orm import Session

from kkachi.events.publisher import publish_after_commit
from kkachi.events.schemas import RosterEvent


def commit_roster_change(session: Session, academy_id: UUID) -> None:
    """Commit, and tell the academy's open phones to reload students, classes and sessions."""
    publish_after_commit(session, academy_id, RosterEvent())
    session.commit()

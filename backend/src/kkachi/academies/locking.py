from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from kkachi.academies.models import Academy


def lock_academy(session: Session, academy_id: UUID) -> None:
    """Serialize the academy's administrative edits until the transaction ends.

    FOR NO KEY UPDATE does not block inserts that reference the academy, such as a new batch.
    """
    session.execute(select(Academy.id).where(Academy.id == academy_id).with_for_update(key_share=True))

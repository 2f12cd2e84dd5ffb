"""How far a new academy has come on the way to its first text."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from kkachi.auth.models import StaffAccount
from kkachi.batches.models import MessageBatch
from kkachi.roster.enrollments import IS_ENROLLMENT_OPEN
from kkachi.roster.models import AcademyClass, Enrollment, Student


@dataclass(frozen=True)
class SetupProgress:
    has_guardians: bool
    has_timetable: bool
    has_colleagues: bool
    has_texts: bool

    @property
    def is_complete(self) -> bool:
        """An academy of one teacher, or one that only sends texts, needs no colleague or timetable."""
        return self.has_guardians and self.has_texts


def get_setup_progress(session: Session, *, academy_id: UUID, admin_id: UUID) -> SetupProgress:
    has_students = exists().where(Enrollment.class_id == AcademyClass.id, IS_ENROLLMENT_OPEN)
    row = session.execute(
        select(
            exists().where(Student.academy_id == academy_id, Student.guardians.any()),
            exists().where(AcademyClass.academy_id == academy_id, AcademyClass.slots.any(), has_students),
            exists().where(StaffAccount.academy_id == academy_id, StaffAccount.id != admin_id),
            exists().where(MessageBatch.academy_id == academy_id),
        )
    ).one()
    return SetupProgress(*row)

"""Routes with which an end-to-end test gets an academy of its own and controls it."""

from http import HTTPStatus
from secrets import randbelow
from uuid import UUID

from fastapi import APIRouter

from dev.seed.academy import PASSWORD, AcademyDescription, SeededAcademy, create_academy
from dev.seed.demo import create_large_academy
from kkachi.auth.models import LoginSession, StaffAccount
from kkachi.auth.service import revoke_sessions
from kkachi.batches.models import MessageBatch
from kkachi.clock import get_current_time
from kkachi.dependencies import AppResources, DatabaseSession
from kkachi.roster.schemas import GuardianResponse
from kkachi.schemas import ResponseModel

router = APIRouter(prefix="/dev")


class SeededStudentResponse(ResponseModel):
    id: UUID
    name: str
    guardians: list[GuardianResponse]


class SeededAcademyResponse(ResponseModel):
    code: str
    sender_number: str
    password: str
    staff_ids: dict[str, UUID]
    students: list[SeededStudentResponse]


@router.post("/academies")
def create_test_academy(
    session: DatabaseSession, resources: AppResources, description: AcademyDescription | None = None
) -> SeededAcademyResponse:
    """Without a body, create a copy of the large demo academy with its history."""
    digits = f"{randbelow(10**8):08d}"
    code, sender_number, now = f"test{digits}", f"070-{digits[:4]}-{digits[4:]}", get_current_time()
    if description is None:
        seeded = create_large_academy(
            session, resources.settings, code=code, sender_number=sender_number, now=now
        )
    else:
        seeded = create_academy(
            session, resources.settings, description, code=code, sender_number=sender_number, now=now
        )
    session.commit()
    return describe_seeded_academy(seeded)


@router.post("/staff/{staff_id}/revoke-sessions", status_code=HTTPStatus.NO_CONTENT)
def revoke_staff_sessions(staff_id: UUID, session: DatabaseSession, disable: bool = False) -> None:
    session.get_one(StaffAccount, staff_id).active = not disable
    revoke_sessions(session, LoginSession.staff_id == staff_id, now=get_current_time())
    session.commit()


@router.post("/batches/{batch_id}/make-due", status_code=HTTPStatus.NO_CONTENT)
def make_batch_due(batch_id: UUID, session: DatabaseSession) -> None:
    """Let the dispatcher start a batch without waiting out the minimum lead time."""
    session.get_one(MessageBatch, batch_id).scheduled_at = get_current_time()
    session.commit()


def describe_seeded_academy(seeded: SeededAcademy) -> SeededAcademyResponse:
    return SeededAcademyResponse(
        code=seeded.academy.code,
        sender_number=seeded.academy.sender_number,
        password=PASSWORD,
        staff_ids={username: staff.id for username, staff in seeded.staff_by_username.items()},
        students=[SeededStudentResponse.model_validate(student) for student in seeded.students],
    )

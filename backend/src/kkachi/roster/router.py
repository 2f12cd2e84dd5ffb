from fastapi import APIRouter

from kkachi.auth.dependencies import CurrentStaff
from kkachi.clock import get_current_time
from kkachi.dependencies import DatabaseSession
from kkachi.roster import service
from kkachi.roster.schemas import ClassResponse, StudentResponse

router = APIRouter(tags=["roster"])


@router.get("/students")
def list_students(staff: CurrentStaff, session: DatabaseSession) -> list[StudentResponse]:
    today = staff.academy.get_local_date(get_current_time())
    return service.list_students(session, academy_id=staff.academy_id, today=today)


@router.get("/classes")
def list_classes(staff: CurrentStaff, session: DatabaseSession) -> list[ClassResponse]:
    return service.list_classes(session, academy_id=staff.academy_id)

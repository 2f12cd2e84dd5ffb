from fastapi import APIRouter

from kkachi.academies import service
from kkachi.academies.schemas import AcademyResponse
from kkachi.auth.dependencies import CurrentStaff
from kkachi.clock import get_current_time

router = APIRouter(tags=["academy"])


@router.get("/academy")
async def get_academy(staff: CurrentStaff) -> AcademyResponse:
    return service.describe_academy(staff.academy, now=get_current_time())

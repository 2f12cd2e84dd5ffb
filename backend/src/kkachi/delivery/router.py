import secrets
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.exceptions import RequestValidationError
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import ValidationError

from kkachi.clock import get_current_time
from kkachi.delivery import reports
from kkachi.delivery.notifications import parse_notification
from kkachi.delivery.schemas import DeliveryReport
from kkachi.dependencies import AppResources, DatabaseSession
from kkachi.errors import ErrorCode, UnauthorizedError

MAIL_CONTENT_TYPE = "message/rfc822"
# A notification can return the whole mail, with three images in base64.
MAX_REPORT_BYTES = 2 * 1_048_576
# FastAPI derives a request body from one model only, and this route takes two formats.
REQUEST_BODY = {
    "required": True,
    "content": {
        "application/json": {"schema": DeliveryReport.model_json_schema()},
        MAIL_CONTENT_TYPE: {"schema": {"type": "string", "format": "binary"}},
    },
}

BearerSecret = Annotated[
    HTTPAuthorizationCredentials, Depends(HTTPBearer(scheme_name="DeliveryReportSecret"))
]

router = APIRouter(tags=["delivery"])


async def authenticate_gateway(bearer: BearerSecret, resources: AppResources) -> None:
    expected_secret = resources.settings.delivery_report_secret.get_secret_value()
    if not secrets.compare_digest(bearer.credentials.encode(), expected_secret.encode()):
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "The bearer token is not DELIVERY_REPORT_SECRET")


async def read_report(request: Request) -> DeliveryReport:
    body = await request.body()
    try:
        if request.headers.get("Content-Type", "").lower().startswith(MAIL_CONTENT_TYPE):
            return await run_in_threadpool(parse_notification, body)
        return DeliveryReport.model_validate_json(body)
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error


@router.post(
    "/delivery-reports",
    status_code=HTTPStatus.NO_CONTENT,
    dependencies=[Depends(authenticate_gateway)],
    max_body_size=MAX_REPORT_BYTES,
    openapi_extra={"requestBody": REQUEST_BODY},
)
def create_delivery_report(
    report: Annotated[DeliveryReport, Depends(read_report)], session: DatabaseSession, resources: AppResources
) -> None:
    """Take a report from the gateway. A repeated or unmatched one also gets 204, so it is not retried."""
    reports.apply_report(session, resources, report=report, now=get_current_time())

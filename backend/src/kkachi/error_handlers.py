"""Converts every exception to the API's `{code, message, details}` response."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any
from uuid import UUID

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import ConfigDict
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from kkachi.errors import ApplicationError, ErrorCode
from kkachi.schemas import ApiModel

MAX_REPORTED_FIELD_COUNT = 20
CODE_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.UNAUTHORIZED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}

logger = structlog.get_logger()


class ErrorDetails(ApiModel):
    """Values that some error codes carry; the others are absent."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    fields: list[str] | None = None
    limit: int | None = None
    characters: list[str] | None = None
    phones: list[str] | None = None
    guardian_ids: list[UUID] | None = None
    image_keys: list[str] | None = None
    batch_id: UUID | None = None
    retry_after_seconds: int | None = None


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    details: ErrorDetails


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: {
        "model": ErrorResponse,
        "description": "The request body is over its limit. The response can be plain text.",
        "content": {"text/plain": {"schema": {"type": "string"}}},
    },
    "4XX": {"model": ErrorResponse, "description": "The request was refused."},
    "5XX": {"model": ErrorResponse, "description": "The server failed."},
}


def build_error_response(
    status_code: int,
    code: ErrorCode,
    message: str,
    details: Mapping[str, object] | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, details=ErrorDetails.model_validate(details or {}))
    return JSONResponse(body.model_dump(mode="json", exclude_none=True), status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApplicationError)
    async def handle_application_error(_: Request, error: ApplicationError) -> JSONResponse:
        return build_error_response(error.status_code, error.code, error.message, error.details)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The input is not echoed: it can be a password, or a value such as NaN that JSON cannot hold.
        problems = error.errors()[:MAX_REPORTED_FIELD_COUNT]
        fields = [".".join(map(str, problem["loc"])) for problem in problems]
        message = "; ".join(
            f"{field}: {problem['msg']}" for field, problem in zip(fields, problems, strict=True)
        )
        return build_error_response(
            HTTPStatus.UNPROCESSABLE_ENTITY, ErrorCode.INVALID_REQUEST, message, {"fields": fields}
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = CODE_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return build_error_response(error.status_code, code, error.detail, headers=error.headers)

    @app.exception_handler(OperationalError)
    async def handle_database_error(_: Request, error: OperationalError) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return build_error_response(
            HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable"
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        return build_error_response(
            HTTPStatus.INTERNAL_SERVER_ERROR, ErrorCode.INTERNAL_ERROR, "Unexpected server error"
        )

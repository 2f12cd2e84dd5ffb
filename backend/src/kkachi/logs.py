"""JSON logs with a request id and without personal data."""

import logging
import re
import time
from http import HTTPStatus
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import EventDict, Processor, WrappedLogger

MOBILE_NUMBER_PATTERN = re.compile(r"(?<!\d)(\+?82|0)10-?\d{3,4}-?(\d{4})(?!\d)")
# PostgreSQL quotes the offending row, message body included, in the DETAIL part of an error.
DATABASE_DETAIL_PATTERN = re.compile(r"^DETAIL: .*?(?=^\[SQL: |^The above exception|\Z)", re.M | re.S)

logger = structlog.get_logger()


def redact_personal_data(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    for key, value in event.items():
        # A hexadecimal id can contain the digits of a number by chance.
        if isinstance(value, str) and not key.endswith("_id"):
            event[key] = MOBILE_NUMBER_PATTERN.sub(r"010-****-\2", DATABASE_DETAIL_PATTERN.sub("", value))
    return event


def configure_logging(level: int = logging.INFO) -> None:
    """Write this application's and its libraries' logs to standard error as JSON lines."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
        redact_personal_data,
    ]
    renderer = structlog.processors.JSONRenderer()
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    logging.basicConfig(level=level, handlers=[handler], force=True)
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(handler.stream),
    )
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    logging.getLogger("uvicorn.error").setLevel(level)
    # Uvicorn's access log prints query strings, which can hold a searched name or phone number.
    logging.getLogger("uvicorn.access").disabled = True


class RequestLogMiddleware:
    """Logs one line per request and returns its id in the `X-Request-ID` header."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        structlog.contextvars.bind_contextvars(request_id=request_id)
        status_code: int = HTTPStatus.INTERNAL_SERVER_ERROR
        start_time = time.perf_counter()

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)["X-Request-ID"] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            duration_ms = round((time.perf_counter() - start_time) * 1000, 1)
            logger.info(
                "request",
                method=scope["method"],
                path=scope["path"],
                status=status_code,
                duration_ms=duration_ms,
            )

"""Errors that reach the caller: a code for the app and a message for the programmer."""

from enum import StrEnum
from http import HTTPStatus


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalidRequest"
    NOT_FOUND = "notFound"
    PAYLOAD_TOO_LARGE = "payloadTooLarge"
    SERVICE_UNAVAILABLE = "serviceUnavailable"
    INTERNAL_ERROR = "internalError"

    UNAUTHORIZED = "unauthorized"
    WRONG_CREDENTIALS = "wrongCredentials"
    ACCOUNT_DISABLED = "accountDisabled"
    ACADEMY_NOT_REGISTERED = "academyNotRegistered"
    TOO_MANY_ATTEMPTS = "tooManyAttempts"

    INVALID_STATUS_TRANSITION = "invalidStatusTransition"
    FUTURE_DATE = "futureDate"

    INVALID_PHONE = "invalidPhone"
    NO_RECIPIENTS = "noRecipients"
    TOO_MANY_RECIPIENTS = "tooManyRecipients"
    GUARDIAN_NOT_FOUND = "guardianNotFound"
    BLANK_BODY = "blankBody"
    BODY_TOO_LONG = "bodyTooLong"
    TITLE_TOO_LONG = "titleTooLong"
    PLACEHOLDER_IN_TITLE = "placeholderInTitle"
    UNSUPPORTED_CHARACTERS = "unsupportedCharacters"
    LEAD_TIME_BELOW_MINIMUM = "leadTimeBelowMinimum"
    LEAD_TIME_ABOVE_MAXIMUM = "leadTimeAboveMaximum"
    IDEMPOTENCY_KEY_REUSED = "idempotencyKeyReused"
    BATCH_NOT_CANCELLABLE = "batchNotCancellable"

    MMS_NOT_SUBSCRIBED = "mmsNotSubscribed"
    TOO_MANY_IMAGES = "tooManyImages"
    IMAGE_NOT_FOUND = "imageNotFound"
    INVALID_IMAGE = "invalidImage"


class ApplicationError(Exception):
    """`details` are the fields of `ErrorDetails` that let the app say what to fix."""

    status_code: HTTPStatus

    def __init__(self, code: ErrorCode, message: str, **details: object) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details


class UnauthorizedError(ApplicationError):
    status_code = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApplicationError):
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(ApplicationError):
    status_code = HTTPStatus.NOT_FOUND


class ConflictError(ApplicationError):
    status_code = HTTPStatus.CONFLICT


class PayloadTooLargeError(ApplicationError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class ValidationFailedError(ApplicationError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class TooManyRequestsError(ApplicationError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS

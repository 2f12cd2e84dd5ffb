"""Rules for the values that an administrator enters, shared by the console, the import and the command."""

from datetime import time
from enum import StrEnum, auto
from typing import Annotated

from pydantic import AfterValidator

from kkachi.phone import normalize_phone
from kkachi.text import find_unsupported_characters, normalize_text

MAX_NAME_LENGTH = 40


class ValueErrorCode(StrEnum):
    REQUIRED = auto()
    INVALID = auto()
    TOO_SHORT = auto()
    TOO_LONG = auto()
    UNSUPPORTED_CHARACTERS = auto()
    INVALID_PHONE = auto()
    DUPLICATE_PHONE = auto()
    INVALID_TIME = auto()
    INVALID_USERNAME = auto()
    USERNAME_TAKEN = auto()
    LAST_ADMIN = auto()
    END_BEFORE_START = auto()
    DUPLICATE_STUDENT = auto()
    CLASS_NAME_TAKEN = auto()
    DUPLICATE_SESSION = auto()
    OVERLAPPING_CLOSURE = auto()
    PAST_DATE = auto()
    STALE_VERSION = auto()


class InvalidValueError(ValueError):
    """`parameters` fill the translated text of `code`. Inside a Pydantic model, `field` is implied."""

    def __init__(self, code: ValueErrorCode, message: str, *, field: str = "", **parameters: object) -> None:
        super().__init__(message)
        self.code = code
        self.field = field
        self.parameters = parameters


def normalize_name(text: str) -> str:
    return " ".join(normalize_text(text).split())


def validate_optional_name(text: str) -> str:
    """Return `text` as it is stored, provided that a text message can carry it."""
    name = normalize_name(text)
    if len(name) > MAX_NAME_LENGTH:
        raise InvalidValueError(
            ValueErrorCode.TOO_LONG, f"name has more than {MAX_NAME_LENGTH} characters", limit=MAX_NAME_LENGTH
        )
    if unsupported_characters := find_unsupported_characters(name):
        characters = ", ".join(map(describe_character, unsupported_characters))
        raise InvalidValueError(
            ValueErrorCode.UNSUPPORTED_CHARACTERS,
            f"name has characters that a text message cannot carry: {characters}",
            characters=characters,
        )
    return name


def validate_name(text: str) -> str:
    name = validate_optional_name(text)
    if not name:
        raise InvalidValueError(ValueErrorCode.REQUIRED, "name is blank")
    return name


def describe_character(character: str) -> str:
    return character if character.isprintable() else f"U+{ord(character):04X}"


def validate_phone(text: str) -> str:
    """Return `text` in E.164 form."""
    if not text.strip():
        raise InvalidValueError(ValueErrorCode.REQUIRED, "phone is blank")
    phone = normalize_phone(text)
    if phone is None:
        raise InvalidValueError(ValueErrorCode.INVALID_PHONE, "phone is not 010 followed by 7 or 8 digits")
    return phone


def validate_minute_time(value: time) -> time:
    if value != time(value.hour, value.minute):
        raise InvalidValueError(ValueErrorCode.INVALID, f"time={value} is not in the form HH:MM")
    return value


Name = Annotated[str, AfterValidator(validate_name)]
OptionalName = Annotated[str, AfterValidator(validate_optional_name)]
MobileNumber = Annotated[str, AfterValidator(validate_phone)]
MinuteTime = Annotated[time, AfterValidator(validate_minute_time)]

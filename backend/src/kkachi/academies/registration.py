"""What only the operator does: registering an academy and setting its sender number."""

import re
from typing import Annotated

from pydantic import AfterValidator
from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from kkachi.academies.models import Academy
from kkachi.academies.settings import SendingSettings
from kkachi.auth.accounts import NewAccount, issue_account
from kkachi.auth.credentials import normalize_identifier
from kkachi.config import Settings
from kkachi.events.publisher import publish_after_commit
from kkachi.events.schemas import AcademyEvent
from kkachi.validation import InvalidValueError, Name, ValueErrorCode

ACADEMY_CODE_PATTERN = re.compile(r"[a-z0-9가-힣_-]{2,40}")
# A number with an area or mobile prefix, or a nationwide number such as 1588-0100.
SENDER_NUMBER_PATTERN = re.compile(
    r"(02|01[016-9]|0[3-6][1-5]|0[678]0|050\d)(\d{3,4})(\d{4})|(1[568]\d\d)(\d{4})", re.ASCII
)
SEPARATOR_PATTERN = re.compile(r"[-.() ]")


def validate_academy_code(text: str) -> str:
    """Return `text` as it is stored."""
    code = normalize_identifier(text)
    if not ACADEMY_CODE_PATTERN.fullmatch(code):
        raise InvalidValueError(
            ValueErrorCode.INVALID, f"code={text!r} is not 2 to 40 letters, digits or the characters _ -"
        )
    return code


def validate_sender_number(text: str) -> str:
    """Return `text` in national form with hyphens."""
    match = SENDER_NUMBER_PATTERN.fullmatch(SEPARATOR_PATTERN.sub("", text))
    if match is None:
        raise InvalidValueError(
            ValueErrorCode.INVALID,
            f"sender_number={text!r} is not a Korean number such as 02-555-0100 or 1588-0100",
        )
    return "-".join(group for group in match.groups() if group)


class NewAcademy(SendingSettings):
    code: Annotated[str, AfterValidator(validate_academy_code)]
    name: Name
    sender_number: Annotated[str, AfterValidator(validate_sender_number)]


def require_unused_code(session: Session, code: str) -> None:
    if session.scalar(select(exists().where(Academy.code == code))):
        raise InvalidValueError(ValueErrorCode.INVALID, f"An academy with code={code!r} already exists")


def register_academy(
    session: Session, settings: Settings, *, values: NewAcademy, admin: NewAccount
) -> Academy:
    """Store the academy and its first administrator in one transaction."""
    require_unused_code(session, values.code)
    academy = Academy(**values.model_dump())
    session.add(academy)
    session.flush()
    issue_account(session, settings, academy_id=academy.id, account=admin)
    return academy


def update_sender_number(session: Session, *, academy: Academy, sender_number: str) -> None:
    academy.sender_number = validate_sender_number(sender_number)
    publish_after_commit(session, academy.id, AcademyEvent())
    session.commit()

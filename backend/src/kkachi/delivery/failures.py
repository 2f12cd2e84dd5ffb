"""Interprets what a gateway says about a failure."""

import re

from kkachi.batches.models import FailReason

MAX_DETAIL_LENGTH = 500
# An RFC 3463 enhanced status code is class.subject.detail, such as 5.1.1.
STATUS_CODE_PATTERN = re.compile(r"\s*([45])\.([0-9]{1,3}\.[0-9]{1,3})\b")
TRANSIENT_CLASS = "4"
REASON_BY_SUBJECT_AND_DETAIL = {
    **dict.fromkeys(["1.0", "1.1", "1.3", "1.6"], FailReason.INVALID_NUMBER),
    **dict.fromkeys(["2.0", "2.1", "2.2", "4.1", "4.7"], FailReason.UNREACHABLE),
    "7.1": FailReason.BLOCKED,
}


def classify_reported_failure(status: str) -> FailReason:
    """Return the reason for the enhanced status code at the start of `status`."""
    match = STATUS_CODE_PATTERN.match(status)
    if match is None:
        return FailReason.REJECTED
    if match[1] == TRANSIENT_CLASS:
        # A final report with a transient code means that the gateway's own retries ran out.
        return FailReason.UNREACHABLE
    return REASON_BY_SUBJECT_AND_DETAIL.get(match[2], FailReason.REJECTED)


def classify_rejection(reply_text: str) -> FailReason:
    reason = classify_reported_failure(reply_text)
    # In an SMTP reply, 5.7.1 is the gateway's policy ("Relay access denied"), not the parent's block.
    return FailReason.REJECTED if reason is FailReason.BLOCKED else reason


def sanitize_detail(detail: str) -> str:
    """Return `detail` as one bounded line that PostgreSQL can store: no NUL and no lone surrogate."""
    line = " ".join(detail.split())[:MAX_DETAIL_LENGTH]
    return "".join(character for character in line if character.isprintable())

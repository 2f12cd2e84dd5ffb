"""The current time. Business rules take it as an argument instead of importing this module."""

from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)

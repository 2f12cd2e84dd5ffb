"""The time rules of delivery: the sending window's grace period, the retry backoff and the timeouts."""

from datetime import datetime, timedelta

from kkachi.academies.models import Academy
from kkachi.batches.send_time import adjust_send_time

WINDOW_GRACE_PERIOD = timedelta(minutes=5)
FIRST_RETRY_DELAY_SECONDS = 2
MAX_RETRY_DELAY_SECONDS = 60
RETRY_TIMEOUT = timedelta(minutes=30)
OUTCOME_TIMEOUT = timedelta(minutes=10)
# The longest time for which a Korean carrier keeps trying to deliver.
REPORT_TIMEOUT = timedelta(hours=80)


def find_resume_time(academy: Academy, *, now: datetime) -> datetime | None:
    """Return None if `academy` may send at `now`, else the time at which its window next opens."""
    allowed_time, _ = adjust_send_time(now - WINDOW_GRACE_PERIOD, academy=academy)
    return allowed_time if allowed_time > now else None


def get_retry_delay(failed_attempt_count: int) -> timedelta:
    delay_seconds = FIRST_RETRY_DELAY_SECONDS * 2 ** (failed_attempt_count - 1)
    return timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS))

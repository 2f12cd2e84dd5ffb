import time
from collections.abc import Callable
from typing import TypeVar

POLL_INTERVAL_SECONDS = 0.02

Result = TypeVar("Result")


def wait_until(predicate: Callable[[], Result | None], *, timeout_seconds: float = 15) -> Result:
    """Return the first truthy result of `predicate`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate was still false after timeout_seconds={timeout_seconds}")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result

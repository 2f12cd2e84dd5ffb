import time

POLL_INTERVAL_SECONDS = 0.02


def wait_until(predicate, *, timeout_seconds=15):
    """Return the first truthy result of `predicate`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate was still false after timeout_seconds={timeout_seconds}")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result

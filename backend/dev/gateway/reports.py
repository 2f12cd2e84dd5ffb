"""Posts the stand-in's delivery reports to the API."""

import sys
import time
from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import httpx2

from dev.gateway.texts import ReceivedText

THREAD_COUNT = 4
ATTEMPT_COUNT = 5
RETRY_DELAY_SECONDS = 1


@contextmanager
def open_reporter(api_url: str, secret: str) -> Iterator[Callable[[ReceivedText], object]]:
    """Yield a function that posts a text's report in the background."""
    headers = {"Authorization": f"Bearer {secret}"}
    with httpx2.Client(base_url=api_url, headers=headers, trust_env=False) as client:
        executor = ThreadPoolExecutor(THREAD_COUNT)
        try:
            yield lambda text: executor.submit(post_report, client, text)
        finally:
            executor.shutdown(cancel_futures=True)


def post_report(client: httpx2.Client, text: ReceivedText) -> None:
    report = {"messageId": text.message_id, "action": "delivered"}
    if text.failure:
        report |= {"action": "failed", "status": text.failure.status, "detail": text.failure.detail}
    for attempt_number in range(1, ATTEMPT_COUNT + 1):
        try:
            client.post("/delivery-reports", json=report).raise_for_status()
            return
        except httpx2.HTTPError as error:
            print(f"Report attempt {attempt_number} of {ATTEMPT_COUNT} failed: {error}", file=sys.stderr)
            time.sleep(RETRY_DELAY_SECONDS)

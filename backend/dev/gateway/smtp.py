"""The stand-in's SMTP server."""

import asyncio
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import Any, cast

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.gateway.texts import ReceivedText, decode_text
from dev.processes import LOOPBACK_HOST, START_TIMEOUT_SECONDS


class TextHandler:
    """Accepts every mail after `delay_seconds`, and passes it to `on_text` in the server's thread."""

    def __init__(self, on_text: Callable[[ReceivedText], None], *, delay_seconds: float = 0) -> None:
        self.on_text = on_text
        self.delay_seconds = delay_seconds

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        await asyncio.sleep(self.delay_seconds)
        for address in envelope.rcpt_tos:
            self.on_text(decode_text(address, cast(bytes, envelope.content)))
        return "250 2.0.0 Accepted"


@contextmanager
def run_smtp_server(handler: object, *, port: int, **options: Any) -> Iterator[None]:  # noqa: ANN401
    """Serve on loopback in a background thread. `options` are those of aiosmtpd's `Controller`."""
    controller = Controller(
        handler,
        hostname=LOOPBACK_HOST,
        port=port,
        server_hostname="gateway.test",
        ready_timeout=START_TIMEOUT_SECONDS,
        **options,
    )
    controller.start()
    try:
        yield
    finally:
        controller.stop()

"""A real SMTP server whose replies a test can script."""

import asyncio
from collections import Counter
from contextlib import ExitStack

from dev.gateway.smtp import run_smtp_server
from dev.gateway.texts import decode_text
from dev.processes import find_free_port

POLL_INTERVAL_SECONDS = 0.01
# Scripted behaviours other than a reply.
HANG = "hang"
DISCONNECT = "disconnect"


class ScriptedGateway:
    """`texts` has every text that a parent would get: also one whose reply hangs or is lost."""

    def __init__(self):
        self.port = find_free_port()
        self.texts = []
        self.envelopes = []
        self.script = {}
        self.hanging_count = 0
        # Once this many texts have arrived, `hang_command` hangs.
        self.hang_after_count = None
        self.hang_command = None
        self.on_data = lambda text: None
        self.exit_stack = ExitStack()

    def start(self, **options):
        self.exit_stack.enter_context(run_smtp_server(self, port=self.port, **options))

    def stop(self):
        self.exit_stack.close()

    def set_behaviour(self, command, behaviour, *, phone=None):
        """Answer `command` with a reply, `HANG` or `DISCONNECT`; for `phone` only, if it is given."""
        self.script[command, phone] = behaviour

    def hang_after(self, text_count, *, command):
        self.hang_command, self.hang_after_count = command, text_count

    def restore_service(self):
        self.script.clear()
        self.hang_command = None

    def count_texts_by_phone(self):
        return Counter(text.phone for text in list(self.texts))

    def get_behaviour(self, command, phone):
        if command == self.hang_command and len(self.texts) >= self.hang_after_count:
            return HANG
        return self.script.get((command, phone)) or self.script.get((command, None))

    async def apply_behaviour(self, server, command, phone=None):
        behaviour = self.get_behaviour(command, phone)
        if behaviour == DISCONNECT:
            server.transport.abort()
        elif behaviour == HANG:
            self.hanging_count += 1
            # The test's thread ends the hang, and an `asyncio.Event` is not thread-safe.
            while self.get_behaviour(command, phone) == HANG:  # noqa: ASYNC110
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
        elif behaviour is not None:
            return behaviour
        return "250 OK"

    async def handle_MAIL(self, server, session, envelope, address, options):  # noqa: N802
        envelope.mail_from = address
        return await self.apply_behaviour(server, "MAIL")

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return await self.apply_behaviour(server, "RCPT", address.partition("@")[0])

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        (address,) = envelope.rcpt_tos
        text = decode_text(address, envelope.content)
        if self.get_behaviour("DATA", text.phone) in {None, HANG, DISCONNECT}:
            self.texts.append(text)
            self.envelopes.append(envelope)
        await asyncio.to_thread(self.on_data, text)
        return await self.apply_behaviour(server, "DATA", text.phone)

    async def handle_QUIT(self, server, session, envelope):  # noqa: N802
        return await self.apply_behaviour(server, "QUIT")

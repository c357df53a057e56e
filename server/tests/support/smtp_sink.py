import asyncio
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP


class SmtpSink:
    """An aiosmtpd handler that stores messages in memory, and can refuse them or hang."""

    def __init__(self):
        self.port = None
        self._resumed = asyncio.Event()
        self.reset()

    def reset(self):
        self.messages = []
        self.hanging_count = 0
        self.accept_messages()

    def accept_messages(self):
        """Accept all recipients again. Deliveries that were hanging are refused."""
        self._is_refused = lambda _address: False
        self._resumed.set()

    def refuse_messages(self, *addresses):
        """Refuse `addresses`, or every recipient if none is given."""
        self._is_refused = lambda address: not addresses or address in addresses

    def hang_connections(self):
        """Stop answering until `accept_messages` is called or the test ends."""
        self._resumed.clear()

    def get_messages_to(self, address):
        return [message for message in self.messages if message["X-Envelope-To"] == address]

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if not self._resumed.is_set():
            self.hanging_count += 1
            await self._resumed.wait()
            return "451 Timed out"
        if self._is_refused(address):
            return "550 Mailbox unavailable"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        message = message_from_bytes(envelope.content, policy=policy.default)
        message["X-Envelope-To"] = ", ".join(envelope.rcpt_tos)
        self.messages.append(message)
        return "250 OK"


@asynccontextmanager
async def run_smtp_sink():
    sink = SmtpSink()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(sink, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", 0
    )
    sink.port = server.sockets[0].getsockname()[1]
    try:
        yield sink
    finally:
        server.close()

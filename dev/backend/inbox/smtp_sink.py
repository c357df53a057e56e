"""An SMTP server that stands in for the relay and delivers nothing."""

import asyncio
from collections.abc import AsyncIterator, Callable, Container
from contextlib import asynccontextmanager

from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.backend.inbox.emails import ReceivedEmail, parse_email
from dev.backend.settings import LOOPBACK_HOST

# Email to this domain is refused, which shows the app's "Email not sent" states.
REFUSED_DOMAIN = "refused.example.com"

EmailCallback = Callable[[ReceivedEmail], None]


class SinkHandler:
    def __init__(self, on_email: EmailCallback, refused_recipients: Container[str]) -> None:
        self.on_email = on_email
        self.refused_recipients = refused_recipients

    def is_refused(self, recipient: str) -> bool:
        return recipient.endswith(f"@{REFUSED_DOMAIN}") or recipient in self.refused_recipients

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        if any(self.is_refused(recipient) for recipient in envelope.rcpt_tos):
            return "550 Mailbox unavailable"
        for recipient in envelope.rcpt_tos:
            self.on_email(parse_email(envelope.original_content or b"", recipient))
        return "250 OK"


@asynccontextmanager
async def run_smtp_sink(
    on_email: EmailCallback, port: int = 0, refused_recipients: Container[str] = ()
) -> AsyncIterator[int]:
    """Listen on `port` of the loopback interface, or on a free port if it is 0. Yield the port."""
    handler = SinkHandler(on_email, refused_recipients)
    # Without `hostname`, aiosmtpd makes a DNS lookup for each connection.
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost", enable_SMTPUTF8=True),
        LOOPBACK_HOST,
        port,
    )
    async with server:
        yield server.sockets[0].getsockname()[1]

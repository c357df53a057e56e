"""Runs the SMTP sink and its inbox page. A process of its own keeps them up as the API reloads."""

import asyncio
import os
from contextlib import suppress

import uvicorn

from dev.backend.inbox.app import create_inbox_app
from dev.backend.inbox.emails import ReceivedEmail
from dev.backend.inbox.smtp_sink import run_smtp_sink
from dev.backend.settings import LOOPBACK_HOST


async def serve_inbox(smtp_sink_port: int, inbox_port: int) -> None:
    emails: list[ReceivedEmail] = []

    def record_email(email: ReceivedEmail) -> None:
        emails.append(email)
        # A sign-in code is in the subject.
        print(f"To {email.recipient}: {email.subject}", flush=True)

    config = uvicorn.Config(
        create_inbox_app(emails), host=LOOPBACK_HOST, port=inbox_port, log_level="warning"
    )
    async with run_smtp_sink(record_email, smtp_sink_port):
        await uvicorn.Server(config).serve()


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        asyncio.run(serve_inbox(int(os.environ["SMTP_SINK_PORT"]), int(os.environ["INBOX_PORT"])))

"""The backend of one Playwright run: the API and the inbox on a free port, a temporary database."""

import asyncio
import logging
import socket
import sys
from contextlib import suppress

import uvicorn

from dev.backend.database import create_temporary_database
from dev.backend.inbox.app import create_inbox_app
from dev.backend.inbox.emails import ReceivedEmail
from dev.backend.inbox.refusals import create_refusals_router
from dev.backend.inbox.smtp_sink import run_smtp_sink
from dev.backend.server import allow_cross_origin_requests
from dev.backend.settings import LOOPBACK_HOST, create_development_settings
from riskdeck.main import create_app

# Longer than any test, so that no request is sent on a connection that is being closed.
KEEP_ALIVE_TIMEOUT_SECONDS = 600


async def serve_backend(database_url: str) -> None:
    listening_socket = socket.create_server((LOOPBACK_HOST, 0))
    # asyncio leaves Nagle's algorithm on for this socket, which delays each response by 40 ms.
    listening_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    api_url = f"http://{LOOPBACK_HOST}:{listening_socket.getsockname()[1]}"
    emails: list[ReceivedEmail] = []
    refused_recipients: set[str] = set()
    inbox_app = create_inbox_app(emails)
    inbox_app.include_router(create_refusals_router(refused_recipients))

    async with run_smtp_sink(
        emails.append, refused_recipients=refused_recipients
    ) as smtp_sink_port:
        settings = create_development_settings(
            database_url=database_url, smtp_sink_port=smtp_sink_port, public_url=api_url
        )
        app = create_app(settings)
        app.mount("/inbox", inbox_app)
        config = uvicorn.Config(
            allow_cross_origin_requests(app),
            log_level="warning",
            timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        )
        server = uvicorn.Server(config)
        stop_when_stdin_closes(server)
        # playwright.config.ts reads this line. Early requests wait in the socket's backlog.
        print(f"API listening on {api_url}", flush=True)
        await server.serve([listening_socket])


def stop_when_stdin_closes(server: uvicorn.Server) -> None:
    """If Playwright is killed it sends no signal, but its end of the stdin pipe closes."""
    loop = asyncio.get_running_loop()

    def stop_server() -> None:
        loop.remove_reader(sys.stdin)
        server.should_exit = True

    loop.add_reader(sys.stdin, stop_server)


if __name__ == "__main__":
    logging.getLogger("riskdeck.requests").setLevel(logging.WARNING)
    with create_temporary_database() as temporary_database_url, suppress(KeyboardInterrupt):
        asyncio.run(serve_backend(temporary_database_url))

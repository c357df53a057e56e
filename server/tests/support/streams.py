import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn
from httpx import AsyncClient
from httpx_sse import aconnect_sse

EVENT_TIMEOUT_SECONDS = 10


class EventStream:
    def __init__(self, events):
        self._events = events

    async def read_event(self):
        """Return the next event's type and data."""
        event = await asyncio.wait_for(anext(self._events), EVENT_TIMEOUT_SECONDS)
        return event.event, event.json()

    async def read_initial_events(self):
        return dict([await self.read_event(), await self.read_event()])

    async def read_until(self, event_type, **fields):
        """Return the data of the next `event_type` event that has the values in `fields`."""
        while True:
            received_type, data = await self.read_event()
            if received_type == event_type and fields.items() <= data.items():
                return data

    async def read_remaining_events(self):
        """Wait for the server to end the stream, and return the types of the events before it."""
        async with asyncio.timeout(EVENT_TIMEOUT_SECONDS):
            return [event.event async for event in self._events]


@asynccontextmanager
async def connect_stream(server_url, account, round_id):
    async with (
        AsyncClient(headers=account.headers, timeout=None, trust_env=False) as client,
        aconnect_sse(client, "GET", f"{server_url}/rounds/{round_id}/stream") as event_source,
    ):
        yield EventStream(event_source.aiter_sse())


@asynccontextmanager
async def serve_app(running_app):
    """Serve on a loopback port, and yield the URL. httpx's ASGI transport cannot stream."""
    server = uvicorn.Server(uvicorn.Config(running_app, lifespan="off", ws="none", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task

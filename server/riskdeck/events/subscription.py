import asyncio
from collections.abc import AsyncIterator
from uuid import UUID

from sse_starlette import ServerSentEvent

PING_EVENT = ServerSentEvent(comment="ping").encode()


class Subscription:
    """One stream's outgoing events.

    It holds only the latest event of each type, so a slow client skips states and delays nobody.
    """

    def __init__(self, user_id: UUID, token_hash: str) -> None:
        self.user_id = user_id
        self.token_hash = token_hash
        self._results_version: int | None = None
        self._pending_events: dict[str, bytes] = {}
        self._is_closed = False
        self._is_ready = asyncio.Event()

    @property
    def is_new(self) -> bool:
        return self._results_version is None

    def send_ping(self) -> None:
        self._enqueue_event("ping", PING_EVENT)

    def send_progress(self, event: bytes) -> None:
        self._enqueue_event("progress", event)

    def send_results(self, event: bytes, version: int) -> None:
        if version != self._results_version:
            self._results_version = version
            self._enqueue_event("results", event)

    def close(self) -> None:
        self._is_closed = True
        self._is_ready.set()

    async def iterate_events(self) -> AsyncIterator[bytes]:
        while not self._is_closed:
            if self._pending_events:
                oldest_event_type = next(iter(self._pending_events))
                yield self._pending_events.pop(oldest_event_type)
            else:
                self._is_ready.clear()
                await self._is_ready.wait()

    def _enqueue_event(self, event_type: str, event: bytes) -> None:
        self._pending_events[event_type] = event
        self._is_ready.set()

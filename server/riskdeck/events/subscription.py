import asyncio
import math
from collections.abc import AsyncIterator
from uuid import UUID

from sse_starlette import ServerSentEvent

# Results are a hundred times the size of progress, so a busy round would saturate a phone's link.
# Those that follow others within this time wait as long again, and only the latest are sent.
RESULTS_DELAY_SECONDS = 0.5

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
        self._latest_results = b""
        self._results_release_time = -math.inf
        self._is_release_scheduled = False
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
        if version == self._results_version:
            return
        self._results_version = version
        self._latest_results = event
        if self._is_release_scheduled:
            return
        loop = asyncio.get_running_loop()
        if loop.time() - self._results_release_time < RESULTS_DELAY_SECONDS:
            self._is_release_scheduled = True
            loop.call_later(RESULTS_DELAY_SECONDS, self._release_results)
        else:
            self._release_results()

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

    def _release_results(self) -> None:
        self._is_release_scheduled = False
        self._results_release_time = asyncio.get_running_loop().time()
        self._enqueue_event("results", self._latest_results)

    def _enqueue_event(self, event_type: str, event: bytes) -> None:
        self._pending_events[event_type] = event
        self._is_ready.set()

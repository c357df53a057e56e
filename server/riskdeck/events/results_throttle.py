import asyncio
import math
from collections.abc import Callable

# Results are a hundred times the size of progress, so a busy round would saturate a phone's link.
RESULTS_DELAY_SECONDS = 0.47


class ResultsThrottle:
    """Lets new results through at once, unless they closely follow the previous ones.

    Those wait for `RESULTS_DELAY_SECONDS`, during which later versions replace them.
    """

    def __init__(self, on_delay_end: Callable[[], None]) -> None:
        self.has_delay_ended = asyncio.Event()
        self._on_delay_end = on_delay_end
        self._has_delay_started = False
        self._sent_version: int | None = None
        self._sent_time = -math.inf

    def request_sending(self, version: int) -> bool:
        """Return whether `version` is to be sent now. If so, call `record_sending` afterwards."""
        if version == self._sent_version:
            return False
        if self._has_delay_started:
            return self.has_delay_ended.is_set()
        loop = asyncio.get_running_loop()
        if loop.time() - self._sent_time >= RESULTS_DELAY_SECONDS:
            return True
        self._has_delay_started = True
        loop.call_later(RESULTS_DELAY_SECONDS, self._end_delay)
        return False

    def record_sending(self, version: int) -> None:
        self._sent_version = version
        self._sent_time = asyncio.get_running_loop().time()
        self._has_delay_started = False
        self.has_delay_ended.clear()

    def _end_delay(self) -> None:
        self.has_delay_ended.set()
        self._on_delay_end()

import asyncio
import time


async def wait_until(predicate, timeout_seconds=8):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        assert time.monotonic() < deadline, f"`predicate` stayed false for {timeout_seconds} s"
        await asyncio.sleep(0.01)

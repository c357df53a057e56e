"""Runs renderers off the event loop, a bounded number at a time."""

import asyncio
from collections.abc import Callable
from concurrent.futures import Future, ThreadPoolExecutor
from functools import lru_cache
from typing import TypeVar, cast

from riskdeck.reports.report import Report

MAX_CONCURRENT_RENDERS = 2
MAX_CACHED_RENDERS = 8

Output = TypeVar("Output")

_executor = ThreadPoolExecutor(MAX_CONCURRENT_RENDERS, thread_name_prefix="render")


async def run_renderer(renderer: Callable[[Report], Output], report: Report) -> Output:
    """Return `renderer(report)`. A workshop that asks for one matrix shares a single render."""
    future = asyncio.wrap_future(_submit_render(renderer, report))
    try:
        # The shield keeps a cancelled request from cancelling a render that others await.
        return cast(Output, await asyncio.shield(future))
    except Exception:
        # Otherwise a retry would get the cached failure.
        _submit_render.cache_clear()
        raise


@lru_cache(MAX_CACHED_RENDERS)
def _submit_render(renderer: Callable[[Report], object], report: Report) -> Future[object]:
    return _executor.submit(renderer, report)

import asyncio
import threading
from copy import deepcopy
from dataclasses import replace
from unittest.mock import Mock

import pytest

from riskdeck.reports.render_pool import run_renderer
from tests.support.reports import build_report, build_scored_risk


async def test_renders_use_at_most_two_worker_threads():
    def get_thread_name(_report):
        return threading.current_thread().name

    renders = [run_renderer(get_thread_name, build_report()) for _ in range(20)]

    assert set(await asyncio.gather(*renders)) <= {"render_0", "render_1"}


async def test_equal_reports_share_one_render():
    renderer, report = Mock(return_value=b"file"), build_report()

    files = await asyncio.gather(*(run_renderer(renderer, deepcopy(report)) for _ in range(3)))

    assert (files, renderer.call_count) == ([b"file", b"file", b"file"], 1)


async def test_changed_results_are_rendered_again():
    renderer, report = Mock(side_effect=[b"old", b"new"]), build_report()
    await run_renderer(renderer, report)

    changed_report = replace(report, risks=[build_scored_risk(score=15)])

    assert await run_renderer(renderer, changed_report) == b"new"


async def test_failed_render_is_not_cached():
    renderer, report = Mock(side_effect=[TimeoutError, b"file"]), build_report()
    with pytest.raises(TimeoutError):
        await run_renderer(renderer, report)

    assert await run_renderer(renderer, report) == b"file"

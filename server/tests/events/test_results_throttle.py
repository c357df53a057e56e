import asyncio

import pytest

from riskdeck.events import results_throttle
from riskdeck.events.results_throttle import ResultsThrottle


@pytest.fixture
def delay_end():
    return asyncio.Event()


@pytest.fixture
def throttle(delay_end):
    return ResultsThrottle(delay_end.set)


async def test_first_version_is_sent_at_once(throttle):
    assert throttle.request_sending(1) is True


async def test_version_after_quiet_period_is_sent_at_once(throttle, monkeypatch):
    monkeypatch.setattr(results_throttle, "RESULTS_DELAY_SECONDS", 0)
    throttle.record_sending(1)

    assert throttle.request_sending(2) is True


async def test_sent_version_is_not_sent_again(throttle, monkeypatch):
    monkeypatch.setattr(results_throttle, "RESULTS_DELAY_SECONDS", 0)
    throttle.record_sending(1)

    assert throttle.request_sending(1) is False


async def test_versions_in_quick_succession_are_delayed(throttle):
    throttle.record_sending(1)

    assert [throttle.request_sending(2), throttle.request_sending(3)] == [False, False]


async def test_latest_version_is_sent_when_delay_ends(throttle, delay_end):
    throttle.record_sending(1)
    throttle.request_sending(2)

    await asyncio.wait_for(delay_end.wait(), timeout=10)

    assert throttle.request_sending(3) is True

from uuid import uuid4

import pytest

from riskdeck.events.subscription import Subscription


@pytest.fixture
def subscription():
    return Subscription(uuid4(), "token hash")


async def test_slow_client_receives_only_latest_progress(subscription):
    subscription.send_progress(b"progress 1")
    subscription.send_progress(b"progress 2")

    assert await anext(subscription.iterate_events()) == b"progress 2"


async def test_burst_of_results_delivers_first_and_last(subscription):
    events = subscription.iterate_events()

    for version in (1, 2, 3):
        subscription.send_results(b"results %d" % version, version)

    assert [await anext(events), await anext(events)] == [b"results 1", b"results 3"]


async def test_progress_overtakes_throttled_results(subscription):
    events = subscription.iterate_events()

    subscription.send_results(b"results 1", 1)
    subscription.send_results(b"results 2", 2)
    subscription.send_progress(b"progress")

    assert [await anext(events), await anext(events)] == [b"results 1", b"progress"]


async def test_closing_discards_pending_events(subscription):
    subscription.send_progress(b"progress")

    subscription.close()

    assert [event async for event in subscription.iterate_events()] == []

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


async def test_results_of_same_version_are_sent_once(subscription):
    events = subscription.iterate_events()
    subscription.send_results(b"results", 1)
    await anext(events)

    subscription.send_results(b"results", 1)
    subscription.send_progress(b"progress")

    assert await anext(events) == b"progress"


async def test_closing_discards_pending_events(subscription):
    subscription.send_progress(b"progress")

    subscription.close()

    assert [event async for event in subscription.iterate_events()] == []

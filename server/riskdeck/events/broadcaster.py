import asyncio
from collections.abc import AsyncIterator
from uuid import UUID

from riskdeck.database import SessionFactory
from riskdeck.events.round_feed import RoundFeed
from riskdeck.events.subscription import Subscription


class Broadcaster:
    """Holds one `RoundFeed` for each round that has an open stream in this process."""

    def __init__(self, session_factory: SessionFactory) -> None:
        self._session_factory = session_factory
        self._feeds_by_round_id: dict[UUID, RoundFeed] = {}
        self._feed_tasks: set[asyncio.Task[None]] = set()

    async def stream_events(
        self, review_id: UUID, round_id: UUID, subscription: Subscription
    ) -> AsyncIterator[bytes]:
        feed = self._feeds_by_round_id.get(round_id) or self._start_feed(review_id, round_id)
        feed.subscriptions.add(subscription)
        feed.request_refresh(has_review_changed=False)
        try:
            async for event in subscription.iterate_events():
                yield event
        finally:
            feed.subscriptions.remove(subscription)
            if not feed.subscriptions:
                del self._feeds_by_round_id[round_id]
                # Wakes the feed's task, which then returns.
                feed.request_refresh(has_review_changed=False)

    def refresh_review(self, review_id: UUID) -> None:
        for feed in self._feeds_by_round_id.values():
            if feed.review_id == review_id:
                feed.request_refresh(has_review_changed=True)

    def refresh_all_reviews(self) -> None:
        for feed in self._feeds_by_round_id.values():
            feed.request_refresh(has_review_changed=True)

    def check_user_access(self, user_id: UUID) -> None:
        for feed in self._feeds_by_round_id.values():
            if any(subscription.user_id == user_id for subscription in feed.subscriptions):
                feed.request_refresh(has_review_changed=False)

    async def aclose(self) -> None:
        for task in self._feed_tasks:
            task.cancel()
        await asyncio.gather(*self._feed_tasks, return_exceptions=True)

    def _start_feed(self, review_id: UUID, round_id: UUID) -> RoundFeed:
        feed = RoundFeed(self._session_factory, review_id, round_id)
        self._feeds_by_round_id[round_id] = feed
        task = asyncio.create_task(feed.serve_subscriptions())
        self._feed_tasks.add(task)
        task.add_done_callback(self._feed_tasks.discard)
        return feed

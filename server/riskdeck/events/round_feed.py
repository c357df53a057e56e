import asyncio
import logging
from contextlib import suppress
from uuid import UUID

from sqlalchemy import ARRAY, String, bindparam
from sqlmodel import any_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sse_starlette import ServerSentEvent

from riskdeck.accounts.models import UserSession
from riskdeck.background_tasks import run_in_background
from riskdeck.clock import get_current_time
from riskdeck.database import SessionFactory
from riskdeck.events.results_throttle import ResultsThrottle
from riskdeck.events.subscription import Subscription
from riskdeck.members.models import ReviewMember
from riskdeck.results.service import get_serialized_results
from riskdeck.rounds.models import Round
from riskdeck.rounds.schemas import RoundSummary

logger = logging.getLogger(__name__)

# Changes within this interval are coalesced into one refresh.
MIN_REFRESH_INTERVAL_SECONDS = 0.07
RETRY_INTERVAL_SECONDS = 1
PING_INTERVAL_SECONDS = 15

ROUND_QUERY = select(Round).where(Round.id == bindparam("round_id"))
AUTHORIZED_TOKENS_QUERY = (
    select(UserSession.token_hash)
    .join(ReviewMember, col(ReviewMember.user_id) == UserSession.user_id)
    .where(
        ReviewMember.review_id == bindparam("review_id"),
        UserSession.token_hash == any_(bindparam("token_hashes", type_=ARRAY(String))),
        UserSession.expires_at > bindparam("current_time"),
    )
)


class RoundFeed:
    """Reads and serialises a round's state once for all of its subscriptions in this process."""

    def __init__(self, session_factory: SessionFactory, review_id: UUID, round_id: UUID) -> None:
        self.review_id = review_id
        self.subscriptions: set[Subscription] = set()
        self._session_factory = session_factory
        self._round_id = round_id
        self._is_refresh_due = asyncio.Event()
        self._has_review_changed = False
        self._results_event = b""
        self._results_version: int | None = None
        self._throttle = ResultsThrottle(lambda: self.request_refresh(has_review_changed=False))

    def request_refresh(self, *, has_review_changed: bool) -> None:
        """Every refresh checks access. Without a change, only new subscriptions get progress."""
        self._has_review_changed |= has_review_changed
        self._is_refresh_due.set()

    async def serve_subscriptions(self) -> None:
        """Send events and pings, and return once the last subscription has ended."""
        async with run_in_background(self._send_pings()):
            await self._refresh_on_request()

    async def _send_pings(self) -> None:
        while True:
            await asyncio.sleep(PING_INTERVAL_SECONDS)
            for subscription in self.subscriptions:
                subscription.send_ping()

    async def _refresh_on_request(self) -> None:
        while await self._is_refresh_due.wait() and self.subscriptions:
            has_review_changed, self._has_review_changed = self._has_review_changed, False
            self._is_refresh_due.clear()
            try:
                await self._refresh_subscriptions(has_review_changed)
            except Exception:
                logger.exception("Refreshing the streams of round %s failed", self._round_id)
                self.request_refresh(has_review_changed=has_review_changed)
                await asyncio.sleep(RETRY_INTERVAL_SECONDS)
            else:
                await self._wait_for_refresh_interval()

    async def _wait_for_refresh_interval(self) -> None:
        """Return early for results that have already been delayed."""
        with suppress(TimeoutError):
            async with asyncio.timeout(MIN_REFRESH_INTERVAL_SECONDS):
                await self._throttle.has_delay_ended.wait()

    async def _refresh_subscriptions(self, has_review_changed: bool) -> None:
        # A subscription that starts during these queries waits for the next refresh, so that its
        # first events are never older than the subscription itself.
        subscriptions = list(self.subscriptions)
        async with self._session_factory.begin() as session:
            result = await session.exec(ROUND_QUERY, params={"round_id": self._round_id})
            review_round = result.one()
            version = review_round.results_version
            are_results_due = self._throttle.request_sending(version)
            if are_results_due or any(subscription.is_new for subscription in subscriptions):
                await self._load_results_event(session, version)
            # Access is read last, so nobody receives a state from after their access ended.
            token_hashes = await find_authorized_tokens(session, self.review_id, subscriptions)

        progress = encode_event(
            "progress", RoundSummary.model_validate(review_round).model_dump_json()
        )
        for subscription in subscriptions:
            if subscription.token_hash not in token_hashes:
                subscription.close()
                continue
            if has_review_changed or subscription.is_new:
                subscription.send_progress(progress)
            if are_results_due or subscription.is_new:
                subscription.send_results(self._results_event, version)
        if are_results_due:
            self._throttle.record_sending(version)

    async def _load_results_event(self, session: AsyncSession, version: int) -> None:
        if version != self._results_version:
            serialized_results = await get_serialized_results(session, self._round_id)
            self._results_event = encode_event("results", serialized_results.decode())
            self._results_version = version


def encode_event(event_type: str, data: str) -> bytes:
    return ServerSentEvent(data, event=event_type).encode()


async def find_authorized_tokens(
    session: AsyncSession, review_id: UUID, subscriptions: list[Subscription]
) -> set[str]:
    """Return the token hashes of `subscriptions` that are still signed in as a member."""
    parameters = {
        "review_id": review_id,
        "token_hashes": [subscription.token_hash for subscription in subscriptions],
        "current_time": get_current_time(),
    }
    return set(await session.exec(AUTHORIZED_TOKENS_QUERY, params=parameters))

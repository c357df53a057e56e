"""Opens, closes and reopens rounds. The caller holds the lock on every row that it passes in."""

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.clock import get_current_time
from riskdeck.errors import ApiError, ErrorCode
from riskdeck.events.notifications import notify_review_changed
from riskdeck.responses.models import Submission
from riskdeck.results.service import publish_results
from riskdeck.reviews.access import LockedReview, ensure_review_active
from riskdeck.reviews.enums import Cadence
from riskdeck.reviews.models import Review
from riskdeck.rounds.deck import create_deck
from riskdeck.rounds.enums import RoundStatus
from riskdeck.rounds.models import Round
from riskdeck.rounds.progress import publish_results_if_due, refresh_progress


async def create_current_round(session: AsyncSession, review: Review) -> Round:
    review_round = Round(review_id=review.id, number=review.current_round_number)
    session.add(review_round)
    await session.flush()
    await create_deck(session, review_round)
    await refresh_progress(session, review_round)
    # With no submissions, this stores a row without figures for each risk.
    await publish_results(session, review_round)
    return review_round


async def start_next_round(session: AsyncSession, locked_review: LockedReview) -> Round:
    review = locked_review.review
    ensure_review_active(review)
    if review.cadence is Cadence.NONE:
        raise ApiError(ErrorCode.CADENCE_REQUIRED, "Choose a cadence to start another round")
    if not locked_review.current_round.is_closed:
        raise ApiError(ErrorCode.ROUND_STILL_OPEN, "Close this round before starting the next")

    review.current_round_number += 1
    next_round = await create_current_round(session, review)
    await notify_review_changed(session, review.id)
    return next_round


async def close_round(session: AsyncSession, review_round: Round) -> None:
    review_round.status = RoundStatus.CLOSED
    review_round.closed_at = get_current_time()
    await publish_results_if_due(session, review_round)
    await notify_review_changed(session, review_round.review_id)


async def reopen_round(session: AsyncSession, review_round: Round) -> None:
    """Unlock every member's responses in the latest round, whether it is open or closed."""
    # The review needs no lock: archiving it and starting its next round both lock this round.
    review = await session.get_one(Review, review_round.review_id)
    ensure_review_active(review)
    if review_round.number != review.current_round_number:
        raise ApiError(ErrorCode.ROUND_NOT_LATEST, "Only the latest round can be reopened")

    review_round.reopened_at = get_current_time()
    await session.exec(
        update(Submission)
        .where(col(Submission.round_id) == review_round.id)
        .values(is_locked=False)
    )
    if review_round.is_closed:
        review_round.status = RoundStatus.OPEN
        review_round.closed_at = None
        # Closing published every submission, so this only withholds single ratings again.
        await publish_results(session, review_round)
        await refresh_progress(session, review_round)
    await notify_review_changed(session, review.id)

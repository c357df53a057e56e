"""Maintains a round's "n of m submitted", and publishes its results when they are due."""

from sqlalchemy import bindparam
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.members.conditions import IS_PENDING
from riskdeck.responses.models import Submission
from riskdeck.results.publication import (
    should_publish_results,
)
from riskdeck.results.service import publish_results
from riskdeck.rounds.models import Round

PENDING_MEMBER_COUNT = select(func.count()).where(IS_PENDING).scalar_subquery()
COUNTS_QUERY = select(
    func.count(), func.count().filter(~col(Submission.is_published)), PENDING_MEMBER_COUNT
).where(Submission.round_id == bindparam("round_id"))


async def refresh_progress(session: AsyncSession, review_round: Round) -> None:
    """Call with `review_round` locked, after a change to its submissions or its members."""
    if review_round.is_closed:
        return
    await update_counts(session, review_round)
    if review_round.unpublished_submission_count > 0:
        await publish_results_if_due(session, review_round)


async def update_counts(session: AsyncSession, review_round: Round) -> None:
    result = await session.exec(
        COUNTS_QUERY, params={"round_id": review_round.id, "review_id": review_round.review_id}
    )
    submitted_count, unpublished_count, pending_member_count = result.one()
    # Submitters count even if they have left, or are only facilitating.
    member_count = submitted_count + pending_member_count
    # A facilitator who starts to take part raises the count too, and is protected like a joiner.
    if member_count > review_round.member_count and review_round.published_submission_count > 0:
        review_round.has_member_joined_since_publication = True
    review_round.member_count = member_count
    review_round.submitted_count = submitted_count
    review_round.unpublished_submission_count = unpublished_count


async def publish_results_if_due(session: AsyncSession, review_round: Round) -> None:
    if should_publish_results(review_round.publication_state):
        await publish_results(session, review_round)

"""Sums a round's submissions in the database, so individual ratings never reach this process."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Uuid, bindparam
from sqlalchemy.dialects.postgresql import array
from sqlmodel import func
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.database import select_columns
from riskdeck.responses.models import Submission
from riskdeck.responses.schemas import MAX_RATING, MIN_RATING
from riskdeck.results.scoring import RatingTotals


def build_histogram(rating_column: ColumnElement[int]) -> ColumnElement[Any]:
    ratings = range(MIN_RATING, MAX_RATING + 1)
    return array([func.count().filter(rating_column == rating) for rating in ratings])


# In the select list, `unnest` streams its rows. In FROM it stores them first, at twice the cost.
RATING_ROWS = (
    select_columns(
        func.unnest(Submission.risk_ids, type_=Uuid).label("risk_id"),
        func.unnest(Submission.likelihoods, type_=Integer).label("likelihood"),
        func.unnest(Submission.impacts, type_=Integer).label("impact"),
    )
    .where(Submission.round_id == bindparam("round_id"))
    .subquery()
)
PRODUCT = RATING_ROWS.c.likelihood * RATING_ROWS.c.impact
TOTALS_QUERY = (
    select_columns(
        RATING_ROWS.c.risk_id,
        build_histogram(RATING_ROWS.c.likelihood),
        build_histogram(RATING_ROWS.c.impact),
        func.sum(PRODUCT),
        func.sum(PRODUCT * PRODUCT),
    )
    .where(RATING_ROWS.c.likelihood.is_not(None))
    .group_by(RATING_ROWS.c.risk_id)
)


async def aggregate_ratings(session: AsyncSession, round_id: UUID) -> dict[UUID, RatingTotals]:
    """Return the totals, by risk id, of every risk that at least one submission rates."""
    rows = await session.exec(TOTALS_QUERY, params={"round_id": round_id})
    return {row[0]: RatingTotals(*row[1:]) for row in rows}

"""Builds the review payloads, each with a fixed number of queries."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.orm import aliased
from sqlmodel import and_, col, exists, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.actions.models import Action
from riskdeck.database import fetch_models, select_columns
from riskdeck.errors import ApiError, ErrorCode
from riskdeck.libraries.models import RiskItem
from riskdeck.members.join_codes import build_join_url
from riskdeck.members.listing import list_members
from riskdeck.members.models import ReviewMember
from riskdeck.responses.models import Submission
from riskdeck.reviews.access import IS_CURRENT_ROUND, REVIEW_NOT_FOUND_DETAIL
from riskdeck.reviews.enums import ReviewStatus
from riskdeck.reviews.models import Review
from riskdeck.reviews.schemas import ReviewDetail, ReviewSummary
from riskdeck.rounds.models import Round
from riskdeck.rounds.schemas import RoundSummary
from riskdeck.settings import Settings

HAS_SUBMISSION = exists().where(
    col(Submission.round_id) == Round.id, col(Submission.user_id) == bindparam("user_id")
)
OPEN_ACTION_COUNT = (
    select(func.count())
    .where(Action.assignee_id == ReviewMember.id, ~col(Action.is_completed))
    .scalar_subquery()
)
ROUNDS_TABLE = Round.metadata.tables["rounds"]
# `Round` itself, under the name of the field that it fills.
CURRENT_ROUND = aliased(Round, ROUNDS_TABLE, name="current_round")
SUMMARIES_QUERY = (
    select_columns(
        Review.id,
        Review.title,
        Review.type,
        Review.cadence,
        Review.status,
        Review.is_owner_facilitating,
        Review.created_at,
        ReviewMember.role,
        CURRENT_ROUND,
        Round.extreme_risk_count,
        HAS_SUBMISSION.label("is_submitted"),
        OPEN_ACTION_COUNT.label("assigned_action_count"),
    )
    .join_from(ReviewMember, Review)
    .join(Round, IS_CURRENT_ROUND)
    .where(ReviewMember.user_id == bindparam("user_id"))
    .order_by(col(Review.status) == ReviewStatus.ARCHIVED, col(Review.created_at).desc())
)

IS_IN_REVIEW = col(Round.review_id) == bindparam("review_id")
IS_EARLIER_ROUND = and_(IS_IN_REVIEW, Round.number < bindparam("round_number"))
LAST_SUBMITTED_ROUND_ID = (
    select(Round.id)
    .where(IS_EARLIER_ROUND, HAS_SUBMISSION)
    .order_by(col(Round.number).desc())
    .limit(1)
    .correlate(None)
    .scalar_subquery()
)
RETIRED_RISK_IDS = func.array(
    select(RiskItem.id)
    .where(RiskItem.review_id == bindparam("review_id"), RiskItem.is_retired)
    .order_by(col(RiskItem.position))
    .scalar_subquery()
)
DETAIL_QUERY = select(Round, LAST_SUBMITTED_ROUND_ID, RETIRED_RISK_IDS).where(
    IS_IN_REVIEW, Round.number == bindparam("round_number")
)
# Columns load faster than `Round` objects. These rounds are closed, so no field needs computing.
EARLIER_ROUNDS_QUERY = (
    select_columns(*ROUNDS_TABLE.c).where(IS_EARLIER_ROUND).order_by(col(Round.number))
)


async def list_review_summaries(session: AsyncSession, user_id: UUID) -> list[ReviewSummary]:
    return await fetch_models(session, ReviewSummary, SUMMARIES_QUERY, user_id=user_id)


async def get_review_detail(
    session: AsyncSession, review: Review, user_id: UUID, settings: Settings
) -> ReviewDetail:
    parameters = {"review_id": review.id, "round_number": review.current_round_number}
    result = await session.exec(DETAIL_QUERY, params={**parameters, "user_id": user_id})
    current_round, last_submitted_round_id, retired_risk_ids = result.one()
    earlier_rounds = await fetch_models(session, RoundSummary, EARLIER_ROUNDS_QUERY, **parameters)
    members = await list_members(session, current_round, user_id)
    viewer = next((member for member in members if member.is_current_user), None)
    if viewer is None:
        # The user was removed after the request's access check.
        raise ApiError(ErrorCode.NOT_FOUND, REVIEW_NOT_FOUND_DETAIL)
    return ReviewDetail(
        id=review.id,
        title=review.title,
        type=review.type,
        cadence=review.cadence,
        status=review.status,
        role=viewer.role,
        is_owner_facilitating=review.is_owner_facilitating,
        current_round=current_round,
        created_at=review.created_at,
        description=review.description,
        library_id=review.library_id,
        join_code=review.join_code,
        join_url=build_join_url(settings, review.join_code) if review.join_code else None,
        rounds=[*earlier_rounds, current_round],
        last_submitted_round_id=last_submitted_round_id,
        members=members,
        retired_risk_ids=list(retired_risk_ids),
    )

"""Builds the review payloads, each with a fixed number of queries."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.orm import aliased
from sqlmodel import col, exists, func, select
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
from riskdeck.settings import Settings

HAS_SUBMISSION = exists().where(
    col(Submission.round_id) == Round.id, col(Submission.user_id) == bindparam("user_id")
)
OPEN_ACTION_COUNT = (
    select(func.count())
    .where(Action.assignee_id == ReviewMember.id, ~col(Action.is_completed))
    .scalar_subquery()
)
# `Round` itself, under the name of the field that it fills.
CURRENT_ROUND = aliased(Round, Round.metadata.tables["rounds"], name="current_round")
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
ROUNDS_QUERY = (
    select(Round, HAS_SUBMISSION)
    .where(Round.review_id == bindparam("review_id"))
    .order_by(col(Round.number))
)
RETIRED_RISK_IDS_QUERY = (
    select(RiskItem.id)
    .where(RiskItem.review_id == bindparam("review_id"), RiskItem.is_retired)
    .order_by(col(RiskItem.position))
)


async def list_review_summaries(session: AsyncSession, user_id: UUID) -> list[ReviewSummary]:
    return await fetch_models(session, ReviewSummary, SUMMARIES_QUERY, user_id=user_id)


async def get_review_detail(
    session: AsyncSession, review: Review, user_id: UUID, settings: Settings
) -> ReviewDetail:
    parameters = {"review_id": review.id, "user_id": user_id}
    round_rows = (await session.exec(ROUNDS_QUERY, params=parameters)).all()
    rounds = [review_round for review_round, _ in round_rows]
    submitted_ids = [earlier.id for earlier, is_submitted in round_rows[:-1] if is_submitted]
    members = await list_members(session, rounds[-1], user_id)
    viewer = next((member for member in members if member.is_current_user), None)
    if viewer is None:
        # The user was removed after the request's access check.
        raise ApiError(ErrorCode.NOT_FOUND, REVIEW_NOT_FOUND_DETAIL)
    retired_risk_ids = await session.exec(RETIRED_RISK_IDS_QUERY, params=parameters)
    return ReviewDetail(
        id=review.id,
        title=review.title,
        type=review.type,
        cadence=review.cadence,
        status=review.status,
        role=viewer.role,
        is_owner_facilitating=review.is_owner_facilitating,
        current_round=rounds[-1],
        created_at=review.created_at,
        description=review.description,
        library_id=review.library_id,
        join_code=review.join_code,
        join_url=build_join_url(settings, review.join_code) if review.join_code else None,
        rounds=rounds,
        last_submitted_round_id=submitted_ids[-1] if submitted_ids else None,
        members=members,
        retired_risk_ids=list(retired_risk_ids),
    )

"""Builds the review payloads, each with a fixed number of queries."""

from uuid import UUID

from sqlmodel import col, exists, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.actions.models import Action
from riskdeck.database import select_columns
from riskdeck.errors import ApiError, ErrorCode
from riskdeck.libraries.models import RiskItem
from riskdeck.members.enums import MemberRole
from riskdeck.members.join_codes import build_join_url
from riskdeck.members.listing import list_members
from riskdeck.members.models import ReviewMember
from riskdeck.responses.models import Submission
from riskdeck.reviews.access import IS_CURRENT_ROUND, REVIEW_NOT_FOUND_DETAIL
from riskdeck.reviews.enums import ReviewStatus
from riskdeck.reviews.models import Review
from riskdeck.reviews.schemas import ReviewDetail, ReviewFields, ReviewSummary
from riskdeck.rounds.models import Round
from riskdeck.rounds.progress import build_round_summary
from riskdeck.settings import Settings


async def list_review_summaries(session: AsyncSession, user_id: UUID) -> list[ReviewSummary]:
    has_submission = exists().where(
        col(Submission.round_id) == Round.id, col(Submission.user_id) == user_id
    )
    open_action_count = (
        select(func.count())
        .where(Action.assignee_id == ReviewMember.id, ~col(Action.is_completed))
        .scalar_subquery()
    )
    query = (
        select_columns(Review, Round, ReviewMember.role, has_submission, open_action_count)
        .join_from(ReviewMember, Review)
        .join(Round, IS_CURRENT_ROUND)
        .where(ReviewMember.user_id == user_id)
        .order_by(col(Review.status) == ReviewStatus.ARCHIVED, col(Review.created_at).desc())
    )
    rows = await session.exec(query)
    return [
        ReviewSummary(
            **dict(build_review_fields(review, current_round, role)),
            is_submitted=is_submitted,
            extreme_risk_count=current_round.extreme_risk_count,
            assigned_action_count=assigned_action_count,
        )
        for review, current_round, role, is_submitted, assigned_action_count in rows
    ]


async def get_review_detail(
    session: AsyncSession, review: Review, user_id: UUID, settings: Settings
) -> ReviewDetail:
    rounds_query = select(Round).where(Round.review_id == review.id).order_by(col(Round.number))
    rounds = (await session.exec(rounds_query)).all()
    members = await list_members(session, review, rounds[-1].id, user_id)
    viewer = next((member for member in members if member.is_current_user), None)
    if viewer is None:
        # The user was removed after the request's access check.
        raise ApiError(ErrorCode.NOT_FOUND, REVIEW_NOT_FOUND_DETAIL)
    retired_risk_ids = await session.exec(
        select(RiskItem.id)
        .where(RiskItem.review_id == review.id, RiskItem.is_retired)
        .order_by(col(RiskItem.position))
    )
    return ReviewDetail(
        **dict(build_review_fields(review, rounds[-1], viewer.role)),
        description=review.description,
        library_id=review.library_id,
        join_code=review.join_code,
        join_url=build_join_url(settings, review.join_code) if review.join_code else None,
        rounds=[build_round_summary(review_round) for review_round in rounds],
        members=members,
        retired_risk_ids=list(retired_risk_ids),
    )


def build_review_fields(review: Review, current_round: Round, role: MemberRole) -> ReviewFields:
    return ReviewFields(
        id=review.id,
        title=review.title,
        type=review.type,
        cadence=review.cadence,
        status=review.status,
        role=role,
        is_owner_facilitating=review.is_owner_facilitating,
        current_round=build_round_summary(current_round),
        created_at=review.created_at,
    )

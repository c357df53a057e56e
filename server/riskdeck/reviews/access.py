"""Loads and locks a review, and checks who may do what to it."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import and_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.errors import ApiError, ErrorCode
from riskdeck.members.enums import MemberRole
from riskdeck.members.models import ReviewMember
from riskdeck.reviews.enums import ReviewStatus
from riskdeck.reviews.models import Review
from riskdeck.rounds.models import Round

REVIEW_NOT_FOUND_DETAIL = "No review found"
IS_CURRENT_ROUND = and_(Round.review_id == Review.id, Round.number == Review.current_round_number)
ACCESS_QUERY = (
    select(Review, Round, ReviewMember)
    .join_from(Review, Round, IS_CURRENT_ROUND)
    .join_from(Review, ReviewMember)
    .where(Review.id == bindparam("review_id"), ReviewMember.user_id == bindparam("user_id"))
)


@dataclass(frozen=True)
class LockedReview:
    """A review and its current round, both locked until the transaction ends."""

    review: Review
    current_round: Round


@dataclass(frozen=True)
class ReviewAccess:
    review: Review
    current_round: Round
    member: ReviewMember
    user_id: UUID


class LockedReviewAccess(ReviewAccess, LockedReview):
    """A `ReviewAccess` whose review and current round are locked."""


async def get_review_access(session: AsyncSession, review_id: UUID, user_id: UUID) -> ReviewAccess:
    """Raise 404 unless the user has joined, so that outsiders cannot tell that a review exists."""
    parameters = {"review_id": review_id, "user_id": user_id}
    row = (await session.exec(ACCESS_QUERY, params=parameters)).first()
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, REVIEW_NOT_FOUND_DETAIL)
    review, current_round, member = row
    return ReviewAccess(review, current_round, member, user_id)


async def lock_review(session: AsyncSession, review_id: UUID) -> LockedReview:
    # `populate_existing` refreshes rows that this session read before it held their locks.
    review = await session.get(
        Review, review_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if review is None:
        raise ApiError(ErrorCode.NOT_FOUND, REVIEW_NOT_FOUND_DETAIL)
    # A separate statement sees a round that was started while the first one waited.
    round_query = (
        select(Round)
        .where(Round.review_id == review_id, Round.number == review.current_round_number)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return LockedReview(review, (await session.exec(round_query)).one())


async def lock_review_access(
    session: AsyncSession, review_id: UUID, user_id: UUID
) -> LockedReviewAccess:
    # Membership is read second, because it can end while this transaction waits for the lock.
    await lock_review(session, review_id)
    access = await get_review_access(session, review_id, user_id)
    return LockedReviewAccess(access.review, access.current_round, access.member, user_id)


def ensure_owner(member: ReviewMember) -> None:
    if member.role is not MemberRole.OWNER:
        raise ApiError(ErrorCode.FORBIDDEN, "Only the review’s owner can do this")


def ensure_review_active(review: Review) -> None:
    if review.status is ReviewStatus.ARCHIVED:
        raise ApiError(ErrorCode.REVIEW_ARCHIVED, "This review is archived and cannot be changed")

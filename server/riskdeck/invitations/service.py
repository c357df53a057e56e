"""The invited person's side: listing, accepting and declining invitations."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.accounts.models import User
from riskdeck.errors import ApiError, ErrorCode
from riskdeck.invitations.schemas import Invitation
from riskdeck.members.models import ReviewMember
from riskdeck.members.service import add_member, remove_member
from riskdeck.reviews.access import LockedReview, lock_review
from riskdeck.reviews.enums import ReviewStatus
from riskdeck.reviews.models import Review


async def list_invitations(session: AsyncSession, user: User) -> list[Invitation]:
    """Return the pending invitations to active reviews, newest first."""
    rows = await session.exec(
        select(ReviewMember, Review, User.display_name)
        .join(Review, col(Review.id) == ReviewMember.review_id)
        .outerjoin(User, col(User.id) == ReviewMember.invited_by)
        .where(
            ReviewMember.email == user.email,
            col(ReviewMember.user_id).is_(None),
            Review.status == ReviewStatus.ACTIVE,
        )
        .order_by(col(ReviewMember.invited_at).desc())
    )
    return [
        Invitation(
            id=invitation.id,
            review_title=review.title,
            review_type=review.type,
            inviter_name=inviter_name,
            invited_at=invitation.invited_at,
        )
        for invitation, review, inviter_name in rows
    ]


async def accept_invitation(session: AsyncSession, user: User, invitation_id: UUID) -> Review:
    """Join the invitation's review. Accepting again changes nothing."""
    locked_review, _invitation = await lock_invitation(session, user, invitation_id)
    await add_member(session, locked_review, user)
    return locked_review.review


async def decline_invitation(session: AsyncSession, user: User, invitation_id: UUID) -> None:
    locked_review, invitation = await lock_invitation(session, user, invitation_id)
    if invitation.user_id is not None:
        raise ApiError(ErrorCode.NOT_FOUND, "You have already joined this review")
    await remove_member(session, locked_review, invitation)


async def lock_invitation(
    session: AsyncSession, user: User, invitation_id: UUID
) -> tuple[LockedReview, ReviewMember]:
    invitation = await get_invitation(session, user, invitation_id)
    locked_review = await lock_review(session, invitation.review_id)
    # Read it again: it may have been withdrawn while this transaction waited for the lock.
    return locked_review, await get_invitation(session, user, invitation_id)


async def get_invitation(session: AsyncSession, user: User, invitation_id: UUID) -> ReviewMember:
    invitation = await session.get(ReviewMember, invitation_id, populate_existing=True)
    if invitation is None or invitation.email != user.email:
        raise ApiError(ErrorCode.NOT_FOUND, "This invitation is no longer available")
    return invitation

from uuid import UUID

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.accounts.models import User
from riskdeck.clock import get_current_time
from riskdeck.errors import ApiError, ErrorCode
from riskdeck.events.notifications import notify_review_changed
from riskdeck.members.enums import MemberRole
from riskdeck.members.models import ReviewMember
from riskdeck.members.schemas import MAX_MEMBER_COUNT
from riskdeck.reviews.access import LockedReview, ensure_review_active
from riskdeck.rounds.progress import refresh_progress


async def get_member(session: AsyncSession, review_id: UUID, member_id: UUID) -> ReviewMember:
    member = await session.get(ReviewMember, member_id)
    if member is None or member.review_id != review_id:
        raise ApiError(ErrorCode.NOT_FOUND, "No member found")
    return member


async def find_member_by_email(
    session: AsyncSession, review_id: UUID, email: str
) -> ReviewMember | None:
    query = select(ReviewMember).filter_by(review_id=review_id, email=email)
    return (await session.exec(query)).first()


async def ensure_capacity(session: AsyncSession, review_id: UUID, added_count: int) -> None:
    """Raise unless the locked review can take `added_count` more members or invitations."""
    query = select(func.count()).where(ReviewMember.review_id == review_id)
    if (await session.exec(query)).one() + added_count > MAX_MEMBER_COUNT:
        detail = f"A review can have at most {MAX_MEMBER_COUNT} members, counting invitations"
        raise ApiError(ErrorCode.REVIEW_FULL, detail)


async def add_member(session: AsyncSession, locked_review: LockedReview, user: User) -> None:
    """Join `user`, taking over the invitation to their address. Joining twice changes nothing."""
    review = locked_review.review
    ensure_review_active(review)
    member = await find_member_by_email(session, review.id, user.email)
    if member is None:
        await ensure_capacity(session, review.id, added_count=1)
        member = ReviewMember(review_id=review.id, email=user.email)
    elif member.user_id is not None:
        return

    member.user_id = user.id
    member.joined_at = get_current_time()
    member.invite_email_log_id = None
    session.add(member)
    await refresh_progress(session, locked_review.current_round)
    await notify_review_changed(session, review.id)


async def remove_member(
    session: AsyncSession, locked_review: LockedReview, member: ReviewMember
) -> None:
    """Remove a participant or withdraw an invitation."""
    if member.role is MemberRole.OWNER:
        detail = "The owner cannot leave a review. Archive it instead"
        raise ApiError(ErrorCode.OWNER_CANNOT_LEAVE, detail)
    await delete_member(session, locked_review, member)


async def delete_member(
    session: AsyncSession, locked_review: LockedReview, member: ReviewMember
) -> None:
    # Drafts and submissions are keyed by user, so they stay and a member who rejoins counts once.
    await session.delete(member)
    await refresh_progress(session, locked_review.current_round)
    await notify_review_changed(session, member.review_id)

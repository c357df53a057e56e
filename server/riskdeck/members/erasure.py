"""The part of account deletion that concerns reviews."""

from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.accounts.locking import lock_user
from riskdeck.accounts.models import User
from riskdeck.members.enums import MemberRole
from riskdeck.members.models import ReviewMember
from riskdeck.members.service import delete_member, find_member_by_email
from riskdeck.responses.models import Submission
from riskdeck.reviews.access import lock_review
from riskdeck.reviews.service import archive_review


async def remove_user_from_reviews(session: AsyncSession, user: User) -> None:
    """Archive the user's own reviews, end their memberships and anonymise their submissions."""
    await lock_user(session, user.id)
    # Locking in order of id keeps two concurrent deletions from deadlocking.
    review_ids = await session.exec(
        select(ReviewMember.review_id)
        .where(ReviewMember.email == user.email)
        .order_by(col(ReviewMember.review_id))
    )
    for review_id in review_ids.all():
        locked_review = await lock_review(session, review_id)
        member = await find_member_by_email(session, review_id, user.email)
        if member is None:
            # The owner removed the member while this transaction waited for the lock.
            continue
        if member.role is MemberRole.OWNER:
            await archive_review(session, locked_review)
        await delete_member(session, locked_review, member)

    # PostgreSQL calls the function once per row, so no two rounds share the new id.
    await session.exec(
        update(Submission)
        .where(col(Submission.user_id) == user.id)
        .values(user_id=func.gen_random_uuid())
    )

"""Lists a review's members as one of them may see them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, String
from sqlmodel import and_, case, cast, col, exists, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.accounts.models import User
from riskdeck.clock import get_current_time
from riskdeck.database import select_columns
from riskdeck.mail.enums import EmailStatus
from riskdeck.mail.models import QUEUED_EMAIL_TIMEOUT, EmailLog
from riskdeck.members.enums import MemberRole, MemberStatus
from riskdeck.members.models import ReviewMember
from riskdeck.members.schemas import Member
from riskdeck.responses.models import Submission
from riskdeck.reviews.models import Review

IS_OWNER = col(ReviewMember.role) == MemberRole.OWNER


async def list_members(
    session: AsyncSession,
    review: Review,
    round_id: UUID,
    viewer_id: UUID,
    joined_before: datetime | None = None,
) -> list[Member]:
    """Return the owner, then participants in order of joining, then invitations."""
    query = (
        select_columns(
            ReviewMember.id,
            ReviewMember.role,
            ReviewMember.invited_at,
            User.display_name,
            build_visible_email_column(review.id, viewer_id).label("email"),
            build_status_column(round_id).label("status"),
            build_invite_email_status_column().label("invite_email_status"),
            col(ReviewMember.user_id).is_not_distinct_from(viewer_id).label("is_current_user"),
            and_(IS_OWNER, review.is_owner_facilitating).label("is_facilitator"),
        )
        .outerjoin(User, col(User.id) == ReviewMember.user_id)
        .outerjoin(EmailLog, col(EmailLog.id) == ReviewMember.invite_email_log_id)
        .where(ReviewMember.review_id == review.id)
        .order_by(
            col(ReviewMember.joined_at).nulls_last(),
            col(ReviewMember.invited_at),
            col(ReviewMember.email),
        )
    )
    if joined_before is not None:
        query = query.where(col(ReviewMember.joined_at) <= joined_before)
    return [Member.model_validate(row) for row in await session.exec(query)]


def build_visible_email_column(review_id: UUID, viewer_id: UUID) -> ColumnElement[str | None]:
    """An address is visible to the review's owner, its holder and the member who typed it."""
    is_viewer_owner = (
        exists()
        .where(
            col(ReviewMember.review_id) == review_id,
            col(ReviewMember.user_id) == viewer_id,
            IS_OWNER,
        )
        .correlate(None)
    )
    is_visible = or_(
        is_viewer_owner, ReviewMember.user_id == viewer_id, ReviewMember.invited_by == viewer_id
    )
    return case((is_visible, ReviewMember.email))


def build_status_column(round_id: UUID) -> ColumnElement[str]:
    submitter_ids = select(Submission.user_id).where(Submission.round_id == round_id)
    return case(
        (col(ReviewMember.user_id).is_(None), MemberStatus.INVITED.value),
        (col(ReviewMember.user_id).in_(submitter_ids), MemberStatus.SUBMITTED.value),
        else_=MemberStatus.JOINED.value,
    )


def build_invite_email_status_column() -> ColumnElement[str | None]:
    has_timed_out = and_(
        EmailLog.status == EmailStatus.QUEUED,
        EmailLog.created_at <= get_current_time() - QUEUED_EMAIL_TIMEOUT,
    )
    return case((has_timed_out, EmailStatus.FAILED.value), else_=cast(EmailLog.status, String))

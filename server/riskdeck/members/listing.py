"""Lists a review's members as one of them may see them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import String, bindparam
from sqlmodel import and_, case, cast, col, exists, or_
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.accounts.models import User
from riskdeck.clock import get_current_time
from riskdeck.database import fetch_models, select_columns
from riskdeck.mail.enums import EmailStatus
from riskdeck.mail.models import QUEUED_EMAIL_TIMEOUT, EmailLog
from riskdeck.members.conditions import HAS_SUBMITTED, IS_FACILITATOR, IS_IN_REVIEW, IS_OWNER
from riskdeck.members.enums import MemberStatus
from riskdeck.members.models import ReviewMember
from riskdeck.members.schemas import Member
from riskdeck.rounds.models import Round

IS_VIEWER = col(ReviewMember.user_id) == bindparam("viewer_id")
# An address is visible to the review's owner, its holder and the member who typed it.
IS_EMAIL_VISIBLE = or_(
    exists().where(IS_IN_REVIEW, IS_VIEWER, IS_OWNER).correlate(None),
    IS_VIEWER,
    ReviewMember.invited_by == bindparam("viewer_id"),
)
MEMBER_STATUS = case(
    (col(ReviewMember.user_id).is_(None), MemberStatus.INVITED.value),
    (HAS_SUBMITTED, MemberStatus.SUBMITTED.value),
    else_=MemberStatus.JOINED.value,
)
HAS_EMAIL_TIMED_OUT = and_(
    EmailLog.status == EmailStatus.QUEUED, EmailLog.created_at <= bindparam("email_cutoff_time")
)
INVITE_EMAIL_STATUS = case(
    (HAS_EMAIL_TIMED_OUT, EmailStatus.FAILED.value), else_=cast(EmailLog.status, String)
)
MEMBERS_QUERY = (
    select_columns(
        ReviewMember.id,
        ReviewMember.role,
        ReviewMember.invited_at,
        User.display_name,
        case((IS_EMAIL_VISIBLE, ReviewMember.email)).label("email"),
        MEMBER_STATUS.label("status"),
        INVITE_EMAIL_STATUS.label("invite_email_status"),
        IS_VIEWER.is_(True).label("is_current_user"),
        IS_FACILITATOR.label("is_facilitator"),
    )
    .outerjoin(User, col(User.id) == ReviewMember.user_id)
    .outerjoin(EmailLog, col(EmailLog.id) == ReviewMember.invite_email_log_id)
    .where(IS_IN_REVIEW)
    .order_by(
        col(ReviewMember.joined_at).nulls_last(),
        col(ReviewMember.invited_at),
        col(ReviewMember.email),
    )
)


async def list_members(
    session: AsyncSession,
    review_round: Round,
    viewer_id: UUID,
    joined_before: datetime | None = None,
) -> list[Member]:
    """Return the owner, then participants in order of joining, then invitations."""
    query = MEMBERS_QUERY
    if joined_before is not None:
        query = query.where(col(ReviewMember.joined_at) <= joined_before)
    return await fetch_models(
        session,
        Member,
        query,
        review_id=review_round.review_id,
        round_id=review_round.id,
        viewer_id=viewer_id,
        email_cutoff_time=get_current_time() - QUEUED_EMAIL_TIMEOUT,
    )

"""The inviter's side: creating invitations and emailing them."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.accounts.models import User
from riskdeck.clock import get_current_time
from riskdeck.errors import ApiError, ErrorCode
from riskdeck.events.notifications import notify_review_changed
from riskdeck.invitations.schemas import MAX_DAILY_INVITE_COUNT
from riskdeck.mail.enums import EmailKind
from riskdeck.mail.messages import render_email
from riskdeck.mail.models import EmailLog
from riskdeck.mail.service import EmailLimit, Mailer, reserve_emails
from riskdeck.members.join_codes import build_join_url
from riskdeck.members.models import ReviewMember
from riskdeck.members.service import ensure_capacity
from riskdeck.reviews.access import LockedReviewAccess, ensure_review_active
from riskdeck.reviews.models import Review


async def create_invitations(
    session: AsyncSession, access: LockedReviewAccess, emails: Sequence[str]
) -> list[EmailLog]:
    """Invite, or invite again, each address that has not joined. Return the queued emails."""
    ensure_review_active(access.review)
    invitations = await get_or_build_invitations(session, access.review.id, emails)
    if not invitations:
        return []

    email_logs = [
        EmailLog(
            kind=EmailKind.INVITE,
            to_email=invitation.email,
            sender_id=access.user_id,
            review_id=access.review.id,
            round_id=access.current_round.id,
        )
        for invitation in invitations
    ]
    await reserve_emails(session, email_logs, build_daily_limit(access.user_id))
    for invitation, email_log in zip(invitations, email_logs, strict=True):
        invitation.invited_by = access.user_id
        invitation.invited_at = email_log.created_at
        invitation.invite_email_log_id = email_log.id
    session.add_all(invitations)
    await notify_review_changed(session, access.review.id)
    return email_logs


async def get_or_build_invitations(
    session: AsyncSession, review_id: UUID, emails: Sequence[str]
) -> list[ReviewMember]:
    members = await session.exec(
        select(ReviewMember).where(
            ReviewMember.review_id == review_id, col(ReviewMember.email).in_(emails)
        )
    )
    members_by_email = {member.email: member for member in members}
    pending_invitations = [member for member in members_by_email.values() if member.user_id is None]
    new_invitations = [
        ReviewMember(review_id=review_id, email=email)
        for email in emails
        if email not in members_by_email
    ]
    await ensure_capacity(session, review_id, len(new_invitations))
    return pending_invitations + new_invitations


def build_daily_limit(inviter_id: UUID) -> EmailLimit:
    return EmailLimit(
        max_count=MAX_DAILY_INVITE_COUNT,
        scope=[
            col(EmailLog.sender_id) == inviter_id,
            col(EmailLog.created_at) > get_current_time() - timedelta(days=1),
        ],
        lock_key=str(inviter_id),
        error=ApiError(
            ErrorCode.RATE_LIMITED,
            f"You can send {MAX_DAILY_INVITE_COUNT} invites a day. Share the join code instead",
        ),
    )


async def send_invite_emails(
    mailer: Mailer, review: Review, inviter: User, email_logs: Sequence[EmailLog]
) -> None:
    """Send the committed `email_logs`. A failure raises only if there is a single email."""
    assert review.join_code is not None, "`review` must be active"
    content = render_email(
        "invite",
        subject=f"{inviter.display_name} invited you to “{review.title}” on Riskdeck",
        inviter_name=inviter.display_name,
        review_title=review.title,
        join_code=review.join_code,
        join_url=build_join_url(mailer.settings, review.join_code),
    )
    try:
        if len(email_logs) == 1:
            await mailer.send_email(email_logs[0], content)
        else:
            await mailer.send_emails(email_logs, content)
    finally:
        # Member rows show whether each email was sent.
        async with mailer.session_factory.begin() as session:
            await notify_review_changed(session, review.id)

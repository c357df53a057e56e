"""Emails that ask members to respond: when a round starts, and when the owner reminds them."""

from datetime import timedelta

from fastapi import BackgroundTasks
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.accounts.models import User
from riskdeck.clock import get_current_time
from riskdeck.errors import ApiError, ErrorCode
from riskdeck.mail.enums import EmailKind
from riskdeck.mail.messages import render_email
from riskdeck.mail.models import EmailLog
from riskdeck.mail.service import Mailer
from riskdeck.members.conditions import IS_PENDING
from riskdeck.members.enums import MemberRole
from riskdeck.members.join_codes import build_join_url
from riskdeck.members.models import ReviewMember
from riskdeck.reviews.models import Review
from riskdeck.rounds.models import Round

REMINDER_INTERVAL = timedelta(hours=24)

SUBJECT_TEMPLATES = {
    EmailKind.ROUND_START: "Round {number} of “{title}” is open",
    EmailKind.REMINDER: "Reminder: round {number} of “{title}” needs your answers",
}


def record_reminder(review_round: Round) -> None:
    """Use up the daily reminder of a locked `review_round`, or raise `rate_limited`."""
    now = get_current_time()
    if review_round.reminded_at and now - review_round.reminded_at < REMINDER_INTERVAL:
        raise ApiError(ErrorCode.RATE_LIMITED, "You can send one reminder every 24 hours")
    review_round.reminded_at = now


async def queue_round_emails(
    session: AsyncSession,
    background_tasks: BackgroundTasks,
    mailer: Mailer,
    *,
    kind: EmailKind,
    review: Review,
    review_round: Round,
    owner: User,
) -> None:
    """Email each joined participant without a submission, after the response has been sent."""
    assert review.join_code is not None, "`review` must be active"
    email_logs = [
        EmailLog(
            kind=kind,
            to_email=address,
            sender_id=owner.id,
            review_id=review.id,
            round_id=review_round.id,
        )
        for address in await list_unsubmitted_addresses(session, review_round)
    ]
    session.add_all(email_logs)
    content = render_email(
        "round",
        subject=SUBJECT_TEMPLATES[kind].format(number=review_round.number, title=review.title),
        is_reminder=kind is EmailKind.REMINDER,
        owner_name=owner.display_name,
        review_title=review.title,
        round_number=review_round.number,
        join_url=build_join_url(mailer.settings, review.join_code),
    )
    background_tasks.add_task(mailer.send_emails, email_logs, content)


async def list_unsubmitted_addresses(session: AsyncSession, review_round: Round) -> list[str]:
    query = select(ReviewMember.email).where(
        IS_PENDING, ReviewMember.role == MemberRole.PARTICIPANT
    )
    parameters = {"review_id": review_round.review_id, "round_id": review_round.id}
    return list(await session.exec(query, params=parameters))

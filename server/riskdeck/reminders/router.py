from fastapi import APIRouter, BackgroundTasks

from riskdeck.accounts.dependencies import CurrentUser
from riskdeck.database import DatabaseSession
from riskdeck.events.notifications import notify_review_changed
from riskdeck.mail.enums import EmailKind
from riskdeck.mail.service import MailerDependency
from riskdeck.reminders.service import queue_round_emails, record_reminder
from riskdeck.reviews.models import Review
from riskdeck.rounds.dependencies import LockedOpenOwnerRound
from riskdeck.rounds.schemas import RoundSummary

router = APIRouter(tags=["reminders"])


@router.post("/rounds/{round_id}/remind")
async def remind_members(
    access: LockedOpenOwnerRound,
    user: CurrentUser,
    session: DatabaseSession,
    mailer: MailerDependency,
    background_tasks: BackgroundTasks,
) -> RoundSummary:
    review_round = access.review_round
    record_reminder(review_round)
    await queue_round_emails(
        session,
        background_tasks,
        mailer,
        kind=EmailKind.REMINDER,
        review=await session.get_one(Review, review_round.review_id),
        review_round=review_round,
        owner=user,
    )
    await notify_review_changed(session, review_round.review_id)
    await session.commit()
    return RoundSummary.model_validate(review_round)

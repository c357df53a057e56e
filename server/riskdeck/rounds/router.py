from fastapi import APIRouter, BackgroundTasks

from riskdeck.accounts.dependencies import CurrentUser
from riskdeck.database import DatabaseSession
from riskdeck.libraries.schemas import Risk
from riskdeck.mail.enums import EmailKind
from riskdeck.mail.service import MailerDependency
from riskdeck.reminders.service import queue_round_emails
from riskdeck.reviews.dependencies import LockedOwnerReview
from riskdeck.rounds import added_risks, deck, service
from riskdeck.rounds.dependencies import (
    LockedOpenOwnerRound,
    LockedOpenRound,
    LockedOwnerRound,
    MemberRound,
)
from riskdeck.rounds.schemas import AddedRiskInput, RoundSummary

router = APIRouter(tags=["rounds"])


@router.post("/reviews/{review_id}/rounds")
async def start_next_round(
    session: DatabaseSession,
    background_tasks: BackgroundTasks,
    mailer: MailerDependency,
    user: CurrentUser,
    access: LockedOwnerReview,
) -> RoundSummary:
    next_round = await service.start_next_round(session, access)
    await queue_round_emails(
        session,
        background_tasks,
        mailer,
        kind=EmailKind.ROUND_START,
        review=access.review,
        review_round=next_round,
        owner=user,
    )
    await session.commit()
    return RoundSummary.model_validate(next_round)


@router.post("/rounds/{round_id}/close")
async def close_round(session: DatabaseSession, access: LockedOpenOwnerRound) -> RoundSummary:
    await service.close_round(session, access.review_round)
    await session.commit()
    return RoundSummary.model_validate(access.review_round)


@router.post("/rounds/{round_id}/reopen")
async def reopen_round(session: DatabaseSession, access: LockedOwnerRound) -> RoundSummary:
    await service.reopen_round(session, access.review_round)
    await session.commit()
    return RoundSummary.model_validate(access.review_round)


@router.get("/rounds/{round_id}/risks")
async def list_deck(session: DatabaseSession, access: MemberRound) -> list[Risk]:
    return await deck.list_deck(session, access.review_round.id)


@router.post("/rounds/{round_id}/risks")
async def add_risk(session: DatabaseSession, access: LockedOpenRound, body: AddedRiskInput) -> Risk:
    risk = await added_risks.add_risk(session, access.review_round, access.user_id, body)
    await session.commit()
    return Risk.model_validate(risk)

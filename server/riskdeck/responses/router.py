from uuid import UUID

from fastapi import APIRouter

from riskdeck.database import DatabaseSession
from riskdeck.responses import service, submissions
from riskdeck.responses.schemas import OwnResponses, ResponsesInput
from riskdeck.rounds.dependencies import LockedOpenRound, MemberRound
from riskdeck.rounds.schemas import RoundSummary

router = APIRouter(tags=["responses"])


@router.get("/rounds/{round_id}/responses")
async def get_own_responses(session: DatabaseSession, access: MemberRound) -> OwnResponses:
    return await service.get_own_responses(session, access.review_round, access.user_id)


@router.put("/rounds/{round_id}/responses", status_code=204)
async def save_responses(
    session: DatabaseSession, access: LockedOpenRound, body: ResponsesInput
) -> None:
    """Saves all of the batch or none of it. Responses to other risks stay as they are."""
    await service.save_responses(session, access.review_round, access.user_id, body.responses)
    await session.commit()


@router.delete("/rounds/{round_id}/responses/{risk_id}", status_code=204)
async def delete_response(session: DatabaseSession, access: LockedOpenRound, risk_id: UUID) -> None:
    await service.delete_response(session, access.review_round, access.user_id, risk_id)
    await session.commit()


@router.post("/rounds/{round_id}/submit")
async def submit_responses(session: DatabaseSession, access: LockedOpenRound) -> RoundSummary:
    await submissions.submit_responses(session, access.review_round, access.user_id)
    await session.commit()
    return RoundSummary.model_validate(access.review_round)

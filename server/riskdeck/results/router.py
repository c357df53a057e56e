from uuid import UUID

from fastapi import APIRouter, Response

from riskdeck.database import DatabaseSession
from riskdeck.results import service
from riskdeck.results.dependencies import MemberResults
from riskdeck.results.schemas import Results, ScoreHistoryEntry
from riskdeck.reviews.dependencies import MemberReview
from riskdeck.rounds.deck import get_review_risk

router = APIRouter(tags=["results"])


@router.get("/rounds/{round_id}/results", response_model=Results)
async def get_results(serialized_results: MemberResults) -> Response:
    return Response(serialized_results, media_type="application/json")


@router.get("/reviews/{review_id}/risks/{risk_id}/history")
async def list_score_history(
    session: DatabaseSession, access: MemberReview, risk_id: UUID
) -> list[ScoreHistoryEntry]:
    """The risk's published score in each round whose deck holds it, oldest first."""
    risk = await get_review_risk(session, access.review.id, risk_id)
    return await service.list_score_history(session, risk)

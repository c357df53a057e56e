from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, insert, literal, select
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.database import fetch_models
from riskdeck.errors import ApiError, ErrorCode
from riskdeck.libraries.models import RiskItem
from riskdeck.libraries.schemas import Risk
from riskdeck.rounds.models import Round, RoundRisk

DECK_QUERY = (
    select(RiskItem.id, RiskItem.title, RiskItem.description, RiskItem.category)
    .join(RoundRisk)
    .where(RoundRisk.round_id == bindparam("round_id"))
    .order_by(col(RiskItem.position))
)


async def list_deck(session: AsyncSession, round_id: UUID) -> list[Risk]:
    """Return a round's risks in library order, added risks last."""
    return await fetch_models(session, Risk, DECK_QUERY, round_id=round_id)


async def create_deck(session: AsyncSession, review_round: Round) -> None:
    """Fill a new round's deck with all of the review's risks that are not retired."""
    active_risks = select(literal(review_round.id), RiskItem.id).where(
        RiskItem.review_id == review_round.review_id, ~col(RiskItem.is_retired)
    )
    result = await session.exec(
        insert(RoundRisk).from_select(["round_id", "risk_id"], active_risks),
        execution_options={"preserve_rowcount": True},
    )
    review_round.risk_count = result.rowcount


async def get_review_risk(session: AsyncSession, review_id: UUID, risk_id: UUID) -> RiskItem:
    risk = await session.get(RiskItem, risk_id)
    if risk is None or risk.review_id != review_id:
        raise ApiError(ErrorCode.NOT_FOUND, "No risk found")
    return risk

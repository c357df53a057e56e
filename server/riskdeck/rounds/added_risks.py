"""Risks that members add in the deck."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.errors import ApiError, ErrorCode
from riskdeck.events.notifications import notify_review_changed
from riskdeck.libraries.models import RiskItem
from riskdeck.libraries.schemas import MAX_RISK_COUNT
from riskdeck.libraries.titles import get_title_key
from riskdeck.results.service import add_risk_to_results
from riskdeck.rounds.models import Round, RoundRisk
from riskdeck.rounds.schemas import AddedRiskInput


async def add_risk(
    session: AsyncSession, review_round: Round, user_id: UUID, risk_input: AddedRiskInput
) -> RiskItem:
    """Add a risk to a locked, open round. Replaying its id returns the stored risk."""
    if await is_in_deck(session, review_round, risk_input.id):
        return await session.get_one(RiskItem, risk_input.id)

    title_key = get_title_key(risk_input.title)
    await ensure_title_unused(session, review_round, title_key)
    risk = RiskItem(
        **dict(risk_input),
        review_id=review_round.review_id,
        title_key=title_key,
        position=await get_next_position(session, review_round.review_id),
        is_added=True,
        created_by=user_id,
    )
    await insert_risk(session, risk)
    session.add(RoundRisk(round_id=review_round.id, risk_id=risk.id))
    review_round.risk_count += 1
    await add_risk_to_results(session, review_round, risk)
    await notify_review_changed(session, review_round.review_id)
    return risk


async def is_in_deck(session: AsyncSession, review_round: Round, risk_id: UUID) -> bool:
    return await session.get(RoundRisk, (review_round.id, risk_id)) is not None


async def ensure_title_unused(session: AsyncSession, review_round: Round, title_key: str) -> None:
    query = select(RiskItem).where(
        RiskItem.review_id == review_round.review_id, RiskItem.title_key == title_key
    )
    risk = (await session.exec(query)).first()
    if risk is None:
        return
    if await is_in_deck(session, review_round, risk.id):
        detail = f"“{risk.title}” is already in this review"
        raise ApiError(ErrorCode.DUPLICATE_TITLE, detail, field="title", existing_risk_id=risk.id)
    # No `existing_risk_id`: the client would move a response to a risk that this round refuses.
    detail = (
        f"“{risk.title}” was retired from this round. The owner can restore it for the next one"
    )
    raise ApiError(ErrorCode.DUPLICATE_TITLE, detail, field="title")


async def get_next_position(session: AsyncSession, review_id: UUID) -> int:
    # Positions run from 0 without gaps, because a review's risks are retired but never deleted.
    query = select(func.count()).where(RiskItem.review_id == review_id)
    risk_count = (await session.exec(query)).one()
    if risk_count >= MAX_RISK_COUNT:
        detail = f"A review can have at most {MAX_RISK_COUNT:,} risks"
        raise ApiError(ErrorCode.RISK_LIMIT_REACHED, detail)
    return risk_count


async def insert_risk(session: AsyncSession, risk: RiskItem) -> None:
    # The client chooses the id, so it can belong to a risk that the round's lock does not cover.
    result = await session.exec(
        insert(RiskItem)
        .values(risk.model_dump())
        .on_conflict_do_nothing(index_elements=["id"])
        .returning(col(RiskItem.id))
    )
    if result.first() is None:
        raise ApiError(ErrorCode.DUPLICATE_ID, "Another risk already has this id", field="id")

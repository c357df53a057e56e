"""A review's own copy of its library's risks."""

from uuid import UUID

from sqlmodel import col, exists, func, insert, literal, select
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.database import fetch_models
from riskdeck.errors import ApiError, ErrorCode
from riskdeck.events.notifications import notify_review_changed
from riskdeck.libraries.models import RiskItem
from riskdeck.libraries.schemas import Risk
from riskdeck.reviews.access import LockedReview, ensure_review_active
from riskdeck.reviews.models import Review
from riskdeck.rounds.deck import get_review_risk


async def copy_library_risks(session: AsyncSession, review: Review) -> None:
    values = {
        "id": func.gen_random_uuid(),
        "review_id": literal(review.id),
        "title": col(RiskItem.title),
        "title_key": col(RiskItem.title_key),
        "description": col(RiskItem.description),
        "category": col(RiskItem.category),
        "position": col(RiskItem.position),
    }
    copies = select(*values.values()).where(RiskItem.library_id == review.library_id)
    result = await session.exec(
        insert(RiskItem).from_select(list(values), copies),
        execution_options={"preserve_rowcount": True},
    )
    if result.rowcount == 0:
        detail = "This library is empty. A review needs at least 1 risk"
        raise ApiError(ErrorCode.INVALID_INPUT, detail, field="libraryId")


async def list_snapshot(session: AsyncSession, review_id: UUID) -> list[Risk]:
    query = (
        select(RiskItem.id, RiskItem.title, RiskItem.description, RiskItem.category)
        .where(RiskItem.review_id == review_id)
        .order_by(col(RiskItem.position))
    )
    return await fetch_models(session, Risk, query)


async def set_risk_retired(
    session: AsyncSession, locked_review: LockedReview, risk_id: UUID, *, is_retired: bool
) -> None:
    """Retire or restore a risk. Only the rounds that start afterwards are affected."""
    review = locked_review.review
    ensure_review_active(review)
    risk = await get_review_risk(session, review.id, risk_id)
    risk.is_retired = is_retired
    has_active_risk = exists().where(
        col(RiskItem.review_id) == review.id, ~col(RiskItem.is_retired)
    )
    if not await session.scalar(select(has_active_risk)):
        detail = "A review needs at least 1 risk, so the last one cannot be retired"
        raise ApiError(ErrorCode.LAST_RISK, detail)
    await notify_review_changed(session, review.id)

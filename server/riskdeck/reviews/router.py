from uuid import UUID

from fastapi import APIRouter

from riskdeck.accounts.dependencies import CurrentUser
from riskdeck.database import DatabaseSession
from riskdeck.libraries.schemas import Risk
from riskdeck.reviews import service
from riskdeck.reviews.dependencies import LockedOwnerReview, MemberReview
from riskdeck.reviews.details import get_review_detail, list_review_summaries
from riskdeck.reviews.schemas import ReviewDetail, ReviewInput, ReviewSummary, ReviewUpdate
from riskdeck.reviews.snapshot import list_snapshot, set_risk_retired
from riskdeck.settings import SettingsDependency

router = APIRouter(tags=["reviews"])


@router.get("/reviews")
async def list_reviews(session: DatabaseSession, user: CurrentUser) -> list[ReviewSummary]:
    """The reviews that the caller has joined: active ones first, then newest first."""
    return await list_review_summaries(session, user.id)


@router.post("/reviews")
async def create_review(
    session: DatabaseSession, settings: SettingsDependency, user: CurrentUser, body: ReviewInput
) -> ReviewDetail:
    review = await service.create_review(session, user, body)
    await session.commit()
    return await get_review_detail(session, review, user.id, settings)


@router.get("/reviews/{review_id}")
async def get_review(
    session: DatabaseSession, settings: SettingsDependency, access: MemberReview
) -> ReviewDetail:
    return await get_review_detail(session, access.review, access.user_id, settings)


@router.patch("/reviews/{review_id}")
async def update_review(
    session: DatabaseSession,
    settings: SettingsDependency,
    access: LockedOwnerReview,
    body: ReviewUpdate,
) -> ReviewDetail:
    await service.update_review(session, access, body)
    await session.commit()
    return await get_review_detail(session, access.review, access.user_id, settings)


@router.post("/reviews/{review_id}/archive")
async def archive_review(
    session: DatabaseSession, settings: SettingsDependency, access: LockedOwnerReview
) -> ReviewDetail:
    await service.archive_review(session, access)
    await session.commit()
    return await get_review_detail(session, access.review, access.user_id, settings)


@router.post("/reviews/{review_id}/reset-join-code")
async def reset_join_code(
    session: DatabaseSession, settings: SettingsDependency, access: LockedOwnerReview
) -> ReviewDetail:
    await service.reset_join_code(session, access)
    await session.commit()
    return await get_review_detail(session, access.review, access.user_id, settings)


@router.get("/reviews/{review_id}/risks")
async def list_review_risks(session: DatabaseSession, access: MemberReview) -> list[Risk]:
    """All of the review's risks in deck order, retired ones included."""
    return await list_snapshot(session, access.review.id)


@router.post("/reviews/{review_id}/risks/{risk_id}/retire")
async def retire_risk(
    session: DatabaseSession, settings: SettingsDependency, access: LockedOwnerReview, risk_id: UUID
) -> ReviewDetail:
    await set_risk_retired(session, access, risk_id, is_retired=True)
    await session.commit()
    return await get_review_detail(session, access.review, access.user_id, settings)


@router.post("/reviews/{review_id}/risks/{risk_id}/restore")
async def restore_risk(
    session: DatabaseSession, settings: SettingsDependency, access: LockedOwnerReview, risk_id: UUID
) -> ReviewDetail:
    await set_risk_retired(session, access, risk_id, is_retired=False)
    await session.commit()
    return await get_review_detail(session, access.review, access.user_id, settings)

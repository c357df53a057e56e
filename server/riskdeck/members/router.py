from uuid import UUID

from fastapi import APIRouter

from riskdeck.accounts.dependencies import CurrentUser
from riskdeck.database import DatabaseSession
from riskdeck.errors import ApiError, ErrorCode
from riskdeck.members import service
from riskdeck.members.join_codes import lock_review_by_join_code
from riskdeck.members.listing import list_members
from riskdeck.members.schemas import JoinInput, Member
from riskdeck.reviews.access import REVIEW_NOT_FOUND_DETAIL
from riskdeck.reviews.dependencies import LockedMemberReview, LockedOwnerReview
from riskdeck.reviews.details import get_review_detail
from riskdeck.reviews.schemas import ReviewDetail
from riskdeck.rounds.dependencies import MemberRound
from riskdeck.settings import SettingsDependency

router = APIRouter(tags=["members"])


@router.post("/reviews/join")
async def join_review(
    session: DatabaseSession, settings: SettingsDependency, user: CurrentUser, body: JoinInput
) -> ReviewDetail:
    locked_review = await lock_review_by_join_code(session, user.id, body.code)
    if locked_review is None:
        # The failed attempt must outlast the error.
        await session.commit()
        raise ApiError(ErrorCode.REVIEW_NOT_FOUND, REVIEW_NOT_FOUND_DETAIL, field="code")
    await service.add_member(session, locked_review, user)
    await session.commit()
    return await get_review_detail(session, locked_review.review, user.id, settings)


@router.post("/reviews/{review_id}/leave", status_code=204)
async def leave_review(session: DatabaseSession, access: LockedMemberReview) -> None:
    await service.remove_member(session, access, access.member)
    await session.commit()


@router.delete("/reviews/{review_id}/members/{member_id}")
async def remove_member(
    session: DatabaseSession,
    settings: SettingsDependency,
    access: LockedOwnerReview,
    member_id: UUID,
) -> ReviewDetail:
    """Removes a participant, or withdraws an invitation."""
    member = await service.get_member(session, access.review.id, member_id)
    await service.remove_member(session, access, member)
    await session.commit()
    return await get_review_detail(session, access.review, access.user_id, settings)


@router.get("/rounds/{round_id}/members")
async def list_round_members(session: DatabaseSession, access: MemberRound) -> list[Member]:
    """Members with their status in this round. A closed round omits those who had not joined."""
    review_round = access.review_round
    return await list_members(
        session, review_round, access.user_id, joined_before=review_round.closed_at
    )

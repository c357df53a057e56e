"""Resolves `{review_id}` for the caller: 404 for an outsider, then 403 for a participant."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends

from riskdeck.accounts.dependencies import CurrentUser
from riskdeck.database import DatabaseSession
from riskdeck.reviews.access import (
    LockedReviewAccess,
    ReviewAccess,
    ensure_owner,
    get_review_access,
    lock_review_access,
)


async def get_member_review(
    session: DatabaseSession, user: CurrentUser, review_id: UUID
) -> ReviewAccess:
    return await get_review_access(session, review_id, user.id)


async def lock_member_review(
    session: DatabaseSession, user: CurrentUser, review_id: UUID
) -> LockedReviewAccess:
    return await lock_review_access(session, review_id, user.id)


MemberReview = Annotated[ReviewAccess, Depends(get_member_review)]
LockedMemberReview = Annotated[LockedReviewAccess, Depends(lock_member_review)]


async def lock_owner_review(access: LockedMemberReview) -> LockedReviewAccess:
    ensure_owner(access.member)
    return access


LockedOwnerReview = Annotated[LockedReviewAccess, Depends(lock_owner_review)]

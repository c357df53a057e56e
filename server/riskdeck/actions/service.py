from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.actions.models import Action
from riskdeck.actions.schemas import ActionInput, ActionUpdate
from riskdeck.errors import ApiError, ErrorCode
from riskdeck.events.notifications import notify_review_changed
from riskdeck.members.enums import MemberRole
from riskdeck.members.models import ReviewMember
from riskdeck.reviews.access import (
    LockedReviewAccess,
    ReviewAccess,
    ensure_review_active,
    lock_review_access,
)
from riskdeck.reviews.enums import ReviewStatus
from riskdeck.rounds.deck import get_review_risk


def can_edit_action(access: ReviewAccess, action: Action) -> bool:
    return access.review.status is ReviewStatus.ACTIVE and (
        access.member.role is MemberRole.OWNER
        or action.author_id == access.user_id
        or action.assignee_id == access.member.id
    )


async def lock_editable_action(
    session: AsyncSession, action_id: UUID, user_id: UUID
) -> tuple[ReviewAccess, Action]:
    """Lock the action's review, which serialises edits with the departure of an assignee."""
    action = await get_action(session, action_id)
    access = await lock_review_access(session, action.review_id, user_id)
    ensure_review_active(access.review)
    # Read it again: it may have changed while this transaction waited for the lock.
    action = await get_action(session, action_id)
    if not can_edit_action(access, action):
        detail = "Only its author, its assignee or the review’s owner can change an action"
        raise ApiError(ErrorCode.FORBIDDEN, detail)
    return access, action


async def get_action(session: AsyncSession, action_id: UUID) -> Action:
    action = await session.get(Action, action_id, populate_existing=True)
    if action is None:
        raise ApiError(ErrorCode.NOT_FOUND, "No action found")
    return action


async def create_action(
    session: AsyncSession, access: LockedReviewAccess, body: ActionInput
) -> Action:
    review_id = access.review.id
    ensure_review_active(access.review)
    risk = await get_review_risk(session, review_id, body.risk_id)
    await ensure_assignable(session, review_id, body.assignee_id)
    action = Action(
        review_id=review_id,
        risk_id=risk.id,
        text=body.text,
        author_id=access.user_id,
        assignee_id=body.assignee_id,
        due_date=body.due_date,
    )
    session.add(action)
    await notify_review_changed(session, review_id)
    return action


async def update_action(session: AsyncSession, action: Action, changes: ActionUpdate) -> None:
    if "assignee_id" in changes.model_fields_set:
        await ensure_assignable(session, action.review_id, changes.assignee_id)
        action.assignee_id = changes.assignee_id
    if "due_date" in changes.model_fields_set:
        action.due_date = changes.due_date
    if changes.text is not None:
        action.text = changes.text
    if changes.is_completed is not None:
        action.is_completed = changes.is_completed
    await notify_review_changed(session, action.review_id)


async def delete_action(session: AsyncSession, action: Action) -> None:
    await session.delete(action)
    await notify_review_changed(session, action.review_id)


async def ensure_assignable(session: AsyncSession, review_id: UUID, member_id: UUID | None) -> None:
    if member_id is None:
        return
    member = await session.get(ReviewMember, member_id)
    if member is None or member.review_id != review_id or member.user_id is None:
        detail = "The assignee must be someone who has joined this review"
        raise ApiError(ErrorCode.INVALID_INPUT, detail, field="assigneeId")

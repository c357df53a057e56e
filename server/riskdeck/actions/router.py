from uuid import UUID

from fastapi import APIRouter

from riskdeck.accounts.dependencies import CurrentUser
from riskdeck.actions import details, service
from riskdeck.actions.schemas import ActionDetail, ActionInput, ActionUpdate
from riskdeck.database import DatabaseSession
from riskdeck.reviews.dependencies import LockedMemberReview, MemberReview

router = APIRouter(tags=["actions"])


@router.get("/reviews/{review_id}/actions")
async def list_actions(access: MemberReview, session: DatabaseSession) -> list[ActionDetail]:
    return await details.list_actions(session, access)


@router.post("/reviews/{review_id}/actions")
async def create_action(
    body: ActionInput, access: LockedMemberReview, session: DatabaseSession
) -> ActionDetail:
    action = await service.create_action(session, access, body)
    action_detail = await details.get_action_detail(session, access, action)
    await session.commit()
    return action_detail


@router.patch("/actions/{action_id}")
async def update_action(
    action_id: UUID, body: ActionUpdate, user: CurrentUser, session: DatabaseSession
) -> ActionDetail:
    access, action = await service.lock_editable_action(session, action_id, user.id)
    await service.update_action(session, action, body)
    action_detail = await details.get_action_detail(session, access, action)
    await session.commit()
    return action_detail


@router.delete("/actions/{action_id}", status_code=204)
async def delete_action(action_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    _access, action = await service.lock_editable_action(session, action_id, user.id)
    await service.delete_action(session, action)
    await session.commit()

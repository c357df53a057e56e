from sqlalchemy import ColumnElement, bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.accounts.models import User
from riskdeck.actions.models import Action
from riskdeck.actions.schemas import ActionAssignee, ActionDetail
from riskdeck.actions.service import can_edit_action
from riskdeck.libraries.models import RiskItem
from riskdeck.members.models import ReviewMember
from riskdeck.reviews.access import ReviewAccess

ACTIONS_QUERY = (
    select(Action, RiskItem.title, User.display_name)
    .join(RiskItem, col(RiskItem.id) == Action.risk_id)
    .outerjoin(ReviewMember, col(ReviewMember.id) == Action.assignee_id)
    .outerjoin(User, col(User.id) == ReviewMember.user_id)
    .where(Action.review_id == bindparam("review_id"))
    .order_by(col(Action.is_completed), col(Action.due_date).nulls_last(), col(Action.created_at))
)


async def list_actions(
    session: AsyncSession, access: ReviewAccess, *conditions: ColumnElement[bool]
) -> list[ActionDetail]:
    """Return the actions that match `conditions`: open first, by due date, undated last."""
    query = ACTIONS_QUERY.where(*conditions) if conditions else ACTIONS_QUERY
    rows = await session.exec(query, params={"review_id": access.review.id})
    return [
        ActionDetail(
            id=action.id,
            risk_id=action.risk_id,
            risk_title=risk_title,
            text=action.text,
            assignee=build_assignee(action, assignee_name),
            due_date=action.due_date,
            is_completed=action.is_completed,
            can_edit=can_edit_action(access, action),
            created_at=action.created_at,
        )
        for action, risk_title, assignee_name in rows
    ]


async def get_action_detail(
    session: AsyncSession, access: ReviewAccess, action: Action
) -> ActionDetail:
    [action_detail] = await list_actions(session, access, col(Action.id) == action.id)
    return action_detail


def build_assignee(action: Action, display_name: str) -> ActionAssignee | None:
    if action.assignee_id is None:
        return None
    return ActionAssignee(id=action.assignee_id, display_name=display_name)

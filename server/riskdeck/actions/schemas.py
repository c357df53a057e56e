from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from riskdeck.schemas import InputModel, OutputModel, SingleLineText

MAX_ACTION_TEXT_LENGTH = 200

ActionText = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_ACTION_TEXT_LENGTH)]


class ActionInput(InputModel):
    risk_id: UUID
    text: ActionText
    assignee_id: UUID | None = Field(default=None, description="A joined member's id.")
    due_date: date | None = None


class ActionUpdate(InputModel):
    """An omitted field stays unchanged. Null clears `assigneeId` and `dueDate`."""

    text: ActionText | None = None
    assignee_id: UUID | None = Field(default=None, description="A joined member's id.")
    due_date: date | None = None
    is_completed: bool | None = None


class ActionAssignee(OutputModel):
    id: UUID = Field(description="The member's id.")
    display_name: str


class ActionDetail(OutputModel):
    id: UUID
    risk_id: UUID
    risk_title: str
    text: str
    assignee: ActionAssignee | None
    due_date: date | None
    is_completed: bool
    can_edit: bool
    created_at: datetime

from datetime import date, datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from riskdeck.clock import get_current_time
from riskdeck.tables import TableModel


class Action(TableModel, table=True):
    """A task that addresses a risk. It belongs to the review, and so lasts across rounds."""

    __tablename__ = "actions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    review_id: UUID = Field(foreign_key="reviews.id", ondelete="CASCADE", index=True)
    risk_id: UUID = Field(foreign_key="risk_items.id", ondelete="CASCADE", index=True)
    text: str
    author_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    assignee_id: UUID | None = Field(
        default=None, foreign_key="review_members.id", ondelete="SET NULL", index=True
    )
    due_date: date | None = None
    is_completed: bool = False
    created_at: datetime = Field(default_factory=get_current_time)

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from riskdeck.clock import get_current_time
from riskdeck.reviews.enums import Cadence, ReviewStatus, ReviewType
from riskdeck.tables import TableModel, create_enum_type


class Review(TableModel, table=True):
    """A review. Its owner is the `ReviewMember` with that role."""

    __tablename__ = "reviews"
    __table_args__ = (
        CheckConstraint("(status = 'archived') = (join_code IS NULL)", name="code_while_active"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    title: str
    description: str = ""
    type: ReviewType = Field(sa_type=create_enum_type(ReviewType))
    cadence: Cadence = Field(sa_type=create_enum_type(Cadence))
    status: ReviewStatus = Field(
        default=ReviewStatus.ACTIVE, sa_type=create_enum_type(ReviewStatus)
    )
    library_id: UUID | None = Field(foreign_key="libraries.id", ondelete="SET NULL", index=True)
    join_code: str | None = Field(unique=True)
    is_owner_facilitating: bool = False
    current_round_number: int = 1
    created_at: datetime = Field(default_factory=get_current_time)

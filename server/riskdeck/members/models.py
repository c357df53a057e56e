from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlmodel import Field

from riskdeck.clock import get_current_time
from riskdeck.members.enums import MemberRole
from riskdeck.tables import TableModel, create_enum_type


class ReviewMember(TableModel, table=True):
    """A joined member or, while `user_id` is null, an invitation. Leaving deletes the row."""

    __tablename__ = "review_members"
    __table_args__ = (
        UniqueConstraint("review_id", "email"),
        UniqueConstraint("user_id", "review_id"),
        CheckConstraint("(user_id IS NULL) = (joined_at IS NULL)", name="joined_has_user"),
        Index(
            "uq_review_members_owner",
            "review_id",
            unique=True,
            postgresql_where=text("role = 'owner'"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    review_id: UUID = Field(foreign_key="reviews.id", ondelete="CASCADE")
    user_id: UUID | None = Field(default=None, foreign_key="users.id", ondelete="CASCADE")
    email: str = Field(index=True)
    role: MemberRole = Field(default=MemberRole.PARTICIPANT, sa_type=create_enum_type(MemberRole))
    joined_at: datetime | None = None
    invited_at: datetime | None = None
    invited_by: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="SET NULL", index=True
    )
    invite_email_log_id: UUID | None = Field(
        default=None, foreign_key="email_logs.id", ondelete="SET NULL", index=True
    )


class FailedJoinAttempt(TableModel, table=True):
    """A wrong join code, recorded for the per-account limit."""

    __tablename__ = "failed_join_attempts"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    created_at: datetime = Field(default_factory=get_current_time)

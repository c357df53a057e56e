from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlmodel import Field

from riskdeck.clock import get_current_time
from riskdeck.results.publication import PublicationState, count_submissions_until_update
from riskdeck.rounds.enums import RoundStatus
from riskdeck.tables import TableModel, create_enum_type


class Round(TableModel, table=True):
    """A round. Every write to the round, its deck or its responses first locks this row."""

    __tablename__ = "rounds"
    __table_args__ = (
        UniqueConstraint("review_id", "number"),
        CheckConstraint("(status = 'open') = (closed_at IS NULL)", name="closed_has_time"),
        Index("uq_rounds_open", "review_id", unique=True, postgresql_where=text("status = 'open'")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    review_id: UUID = Field(foreign_key="reviews.id", ondelete="CASCADE")
    number: int
    status: RoundStatus = Field(default=RoundStatus.OPEN, sa_type=create_enum_type(RoundStatus))
    opened_at: datetime = Field(default_factory=get_current_time)
    closed_at: datetime | None = None
    reopened_at: datetime | None = None
    reminded_at: datetime | None = None

    # The counts are stored, not derived, so that they stay frozen while the round is closed.
    risk_count: int = 0
    member_count: int = 0
    submitted_count: int = 0
    # Submissions that are new, or have been replaced, since the last publication.
    unpublished_submission_count: int = 0

    # The state of the last publication.
    published_submission_count: int = 0
    extreme_risk_count: int = 0
    has_member_joined_since_publication: bool = False
    # Increases whenever the stored results change, so that streams skip unchanged ones.
    results_version: int = 0

    @property
    def is_closed(self) -> bool:
        return self.status is RoundStatus.CLOSED

    @property
    def publication_state(self) -> PublicationState:
        return PublicationState(
            is_closed=self.is_closed,
            member_count=self.member_count,
            submitted_count=self.submitted_count,
            published_count=self.published_submission_count,
            unpublished_count=self.unpublished_submission_count,
            has_member_joined_since_publication=self.has_member_joined_since_publication,
        )

    @property
    def submissions_until_update(self) -> int | None:
        return count_submissions_until_update(self.publication_state)


class RoundRisk(TableModel, table=True):
    """A card in a round's deck."""

    __tablename__ = "round_risks"
    # PostgreSQL may check a response's foreign key with this index. Without `round_id`, that would
    # read the risk's row in every round.
    __table_args__ = (Index(None, "risk_id", "round_id"),)

    round_id: UUID = Field(primary_key=True, foreign_key="rounds.id", ondelete="CASCADE")
    risk_id: UUID = Field(primary_key=True, foreign_key="risk_items.id", ondelete="CASCADE")

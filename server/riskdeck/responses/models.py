from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKeyConstraint, Index, SmallInteger, Uuid
from sqlmodel import Field

from riskdeck.clock import get_current_time
from riskdeck.tables import TableModel


class RiskResponse(TableModel, table=True):
    """A member's draft response to one card. Results never read drafts."""

    __tablename__ = "risk_responses"
    __table_args__ = (
        ForeignKeyConstraint(
            ["round_id", "risk_id"],
            ["round_risks.round_id", "round_risks.risk_id"],
            ondelete="CASCADE",
        ),
        CheckConstraint("likelihood BETWEEN 1 AND 5", name="likelihood_range"),
        CheckConstraint("impact BETWEEN 1 AND 5", name="impact_range"),
        CheckConstraint(
            "relevant OR num_nonnulls(likelihood, impact) = 0", name="rated_only_if_relevant"
        ),
    )

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    round_id: UUID = Field(primary_key=True)
    risk_id: UUID = Field(primary_key=True)
    relevant: bool
    likelihood: int | None = Field(default=None, sa_type=SmallInteger)
    impact: int | None = Field(default=None, sa_type=SmallInteger)
    updated_at: datetime = Field(default_factory=get_current_time)


class Submission(TableModel, table=True):
    """A copy of a member's responses, as three parallel arrays in order of risk id.

    Both ratings are null for a risk that the member marked as not relevant.
    """

    __tablename__ = "submissions"
    __table_args__ = (
        CheckConstraint(
            "cardinality(likelihoods) = cardinality(risk_ids)", name="likelihood_count"
        ),
        CheckConstraint("cardinality(impacts) = cardinality(risk_ids)", name="impact_count"),
        CheckConstraint(
            "1 <= ALL (likelihoods || impacts) AND 5 >= ALL (likelihoods || impacts)",
            name="rating_range",
        ),
        # With `round_id`, a lookup by both columns reads one row whichever index it uses.
        Index(None, "user_id", "round_id"),
    )

    round_id: UUID = Field(primary_key=True, foreign_key="rounds.id", ondelete="CASCADE")
    # Not a foreign key: account deletion replaces it with a random id.
    user_id: UUID = Field(primary_key=True)
    risk_ids: list[UUID] = Field(sa_type=ARRAY(Uuid()))
    likelihoods: list[int | None] = Field(sa_type=ARRAY(SmallInteger))
    impacts: list[int | None] = Field(sa_type=ARRAY(SmallInteger))
    is_published: bool = False
    # Cleared when the owner reopens the round, and set again by the member's next submission.
    is_locked: bool = True

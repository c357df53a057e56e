from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from riskdeck.tables import TableModel


class RoundResults(TableModel, table=True):
    """A round's published results. Every round has a row from the moment that it starts."""

    __tablename__ = "round_results"

    round_id: UUID = Field(primary_key=True, foreign_key="rounds.id", ondelete="CASCADE")
    # The `Results` schema as JSON, which the route and the stream send without parsing it.
    serialized_results: bytes
    # The same results' scores, for trends: reading these avoids parsing each round's results.
    scores_by_risk_id: dict[str, float] = Field(sa_type=JSONB)

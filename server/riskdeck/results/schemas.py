from uuid import UUID

from pydantic import Field

from riskdeck.results.enums import RiskBand
from riskdeck.schemas import OutputModel


class MatrixCell(OutputModel):
    likelihood: int
    impact: int


class Distribution(OutputModel):
    """Two histograms, each with the counts of ratings 1 to 5."""

    likelihood: list[int]
    impact: list[int]


class RiskResult(OutputModel):
    """One risk's team figures. A withheld or unavailable value is null."""

    risk_id: UUID
    title: str
    rank: int | None = None
    relevance_percent: int | None = None
    rater_count: int = 0
    mean_likelihood: float | None = None
    mean_impact: float | None = None
    score: float | None = None
    previous_score: float | None = None
    spread: float | None = None
    band: RiskBand | None = None
    is_low_consensus: bool | None = None
    cell: MatrixCell | None = None
    distribution: Distribution | None = None


class Results(OutputModel):
    round_id: UUID
    published_submission_count: int
    risks: list[RiskResult] = Field(description="In rank order, unranked risks last.")


class ScoreHistoryEntry(OutputModel):
    round_id: UUID
    round_number: int
    score: float | None
    band: RiskBand | None

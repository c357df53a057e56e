"""The data that every export is rendered from. It is the same for every member."""

from collections import Counter
from dataclasses import dataclass
from datetime import date

from riskdeck.results.enums import RiskBand
from riskdeck.results.schemas import RiskResult
from riskdeck.reviews.enums import ReviewType
from riskdeck.rounds.enums import RoundStatus
from riskdeck.rounds.schemas import RoundSummary

TOP_RISK_COUNT = 10


class ReportRisk(RiskResult):
    """A risk's published figures, with its text from the deck."""

    description: str
    category: str

    @property
    def has_single_rater(self) -> bool:
        return self.rater_count == 1

    @property
    def score_change(self) -> float | None:
        if self.score is None or self.previous_score is None:
            return None
        return round(self.score - self.previous_score, 1)


@dataclass(frozen=True)
class ReportAction:
    text: str
    risk_title: str
    assignee_name: str | None
    due_date: date | None
    is_completed: bool


@dataclass(frozen=True)
class Report:
    """One round's published results. `risks` is in rank order, with unranked risks last."""

    review_title: str
    review_description: str
    review_type: ReviewType
    review_round: RoundSummary
    published_submission_count: int
    risks: list[ReportRisk]
    actions: list[ReportAction]
    export_date: date

    def __hash__(self) -> int:
        """Make a report usable as a cache key. Equality still compares every field."""
        return hash(self.review_round.id)

    @property
    def is_interim(self) -> bool:
        return self.review_round.status == RoundStatus.OPEN

    @property
    def ranked_risks(self) -> list[ReportRisk]:
        return [risk for risk in self.risks if risk.rank is not None]

    @property
    def top_risks(self) -> list[ReportRisk]:
        return self.ranked_risks[:TOP_RISK_COUNT]

    @property
    def risk_counts_by_band(self) -> dict[RiskBand, int]:
        """Every band, from extreme to low."""
        counts = Counter(risk.band for risk in self.risks)
        return {band: counts[band] for band in reversed(RiskBand)}

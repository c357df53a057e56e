"""Computes team figures. The arithmetic is exact; values are rounded only for output."""

from collections.abc import Iterable
from dataclasses import dataclass
from fractions import Fraction
from functools import cached_property
from uuid import UUID

from riskdeck.results.enums import RiskBand
from riskdeck.results.rounding import (
    round_half_up,
    round_square_root_to_hundredths,
    round_to_hundredths,
    truncate_to_tenths,
)
from riskdeck.results.schemas import Distribution, MatrixCell, RiskResult

MIN_TEAM_RATER_COUNT = 2
MIN_DISTRIBUTION_RATER_COUNT = 3
MAX_CONSENSUS_SPREAD = 5


@dataclass(frozen=True)
class RatingTotals:
    """One or more ratings of a risk, in aggregate. A product is one rater's likelihood × impact."""

    likelihood_counts: list[int]
    impact_counts: list[int]
    product_sum: int
    squared_product_sum: int

    @cached_property
    def rater_count(self) -> int:
        return sum(self.likelihood_counts)

    @cached_property
    def mean_likelihood(self) -> Fraction:
        return calculate_mean(self.likelihood_counts)

    @cached_property
    def mean_impact(self) -> Fraction:
        return calculate_mean(self.impact_counts)

    @cached_property
    def score(self) -> Fraction:
        return self.mean_likelihood * self.mean_impact

    @cached_property
    def product_variance(self) -> Fraction:
        numerator = self.rater_count * self.squared_product_sum - self.product_sum**2
        return Fraction(numerator, self.rater_count**2)


@dataclass(frozen=True)
class RiskRatings:
    risk_id: UUID
    title: str
    # None if nobody marked the risk as relevant.
    totals: RatingTotals | None
    previous_score: float | None = None


def calculate_mean(rating_counts: list[int]) -> Fraction:
    rating_sum = sum(rating * count for rating, count in enumerate(rating_counts, start=1))
    return Fraction(rating_sum, sum(rating_counts))


def get_band(score: Fraction) -> RiskBand:
    if score < 5:
        return RiskBand.LOW
    if score < 10:
        return RiskBand.MEDIUM
    if score < 17:
        return RiskBand.HIGH
    return RiskBand.EXTREME


def score_risks(
    risks: Iterable[RiskRatings], submission_count: int, *, is_closed: bool
) -> list[RiskResult]:
    """Return each risk's figures in rank order, leaving null those that must be withheld."""
    min_rater_count = 1 if is_closed else MIN_TEAM_RATER_COUNT
    scored: list[tuple[RiskResult, RatingTotals]] = []
    unscored: list[RiskResult] = []
    for risk in risks:
        result = build_unscored_result(risk, submission_count)
        if risk.totals and risk.totals.rater_count >= min_rater_count:
            scored.append((result, risk.totals))
        else:
            unscored.append(result)

    scored.sort(key=lambda pair: get_rank_key(*pair))
    ranked = [
        build_ranked_result(result, totals, rank)
        for rank, (result, totals) in enumerate(scored, start=1)
    ]
    # Sorting these by their withheld scores would disclose the scores.
    return ranked + sorted(unscored, key=get_relevance_key)


def insert_unrated_risk(results: list[RiskResult], risk_id: UUID, title: str) -> list[RiskResult]:
    ranked = [result for result in results if result.rank is not None]
    unscored = [*results[len(ranked) :], RiskResult(risk_id=risk_id, title=title)]
    return ranked + sorted(unscored, key=get_relevance_key)


def get_rank_key(result: RiskResult, totals: RatingTotals) -> tuple[bool, Fraction, int, str]:
    has_single_rater = totals.rater_count < MIN_TEAM_RATER_COUNT
    return has_single_rater, -totals.score, *get_relevance_key(result)


def get_relevance_key(result: RiskResult) -> tuple[int, str]:
    # All risks share one denominator, so the rater count orders them by exact relevance.
    return -result.rater_count, result.title.casefold()


def build_unscored_result(risk: RiskRatings, submission_count: int) -> RiskResult:
    rater_count = risk.totals.rater_count if risk.totals else 0
    return RiskResult(
        risk_id=risk.risk_id,
        title=risk.title,
        rater_count=rater_count,
        relevance_percent=(
            round_half_up(Fraction(100 * rater_count, submission_count))
            if submission_count
            else None
        ),
        previous_score=risk.previous_score,
    )


def build_ranked_result(unscored_result: RiskResult, totals: RatingTotals, rank: int) -> RiskResult:
    result = unscored_result.model_copy()
    result.rank = rank
    result.mean_likelihood = round_to_hundredths(totals.mean_likelihood)
    result.mean_impact = round_to_hundredths(totals.mean_impact)
    result.score = truncate_to_tenths(totals.score)
    result.band = get_band(totals.score)
    result.spread = round_square_root_to_hundredths(totals.product_variance)
    result.is_low_consensus = totals.product_variance > MAX_CONSENSUS_SPREAD**2
    result.cell = MatrixCell(
        likelihood=round_half_up(totals.mean_likelihood), impact=round_half_up(totals.mean_impact)
    )
    if totals.rater_count >= MIN_DISTRIBUTION_RATER_COUNT:
        result.distribution = Distribution(
            likelihood=totals.likelihood_counts, impact=totals.impact_counts
        )
    return result

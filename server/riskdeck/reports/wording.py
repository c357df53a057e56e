"""Phrases and number formats that more than one export uses."""

from dataclasses import dataclass
from datetime import UTC, date
from enum import StrEnum

from riskdeck.reports.report import Report, ReportAction, ReportRisk

LIKELIHOOD_LABELS = ["Rare", "Unlikely", "Possible", "Likely", "Almost certain"]
IMPACT_LABELS = ["Minimal", "Minor", "Moderate", "Major", "Severe"]
SINGLE_RATER_HEADING = "Rated by one person"


class Trend(StrEnum):
    UP = "Up"
    DOWN = "Down"
    UNCHANGED = "Unchanged"
    NEW = "New"


class ActionStatus(StrEnum):
    OPEN = "Open"
    OVERDUE = "Overdue"
    DONE = "Done"


@dataclass(frozen=True)
class RiskGroup:
    heading: str | None
    risks: list[ReportRisk]


def group_risks(risks: list[ReportRisk]) -> list[RiskGroup]:
    """Split `risks` into team-rated, single-rater and unscored, omitting empty groups."""
    ranked_risks = [risk for risk in risks if risk.rank is not None]
    groups = [
        RiskGroup(None, [risk for risk in ranked_risks if not risk.has_single_rater]),
        RiskGroup(SINGLE_RATER_HEADING, [risk for risk in ranked_risks if risk.has_single_rater]),
        RiskGroup("Not scored", [risk for risk in risks if risk.rank is None]),
    ]
    return [group for group in groups if group.risks]


def get_trend(report: Report, risk: ReportRisk) -> Trend | None:
    if risk.score is None or report.review_round.number == 1:
        return None
    if risk.score_change is None:
        return Trend.NEW
    if risk.score_change == 0:
        return Trend.UNCHANGED
    return Trend.UP if risk.score_change > 0 else Trend.DOWN


def get_action_status(report: Report, action: ReportAction) -> ActionStatus:
    if action.is_completed:
        return ActionStatus.DONE
    if action.due_date is not None and action.due_date < report.export_date:
        return ActionStatus.OVERDUE
    return ActionStatus.OPEN


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"


def format_date(value: date) -> str:
    return f"{value.day} {value:%B} {value.year}"


def format_decimal(value: float | None, decimal_places: int) -> str:
    return "–" if value is None else f"{value:.{decimal_places}f}"


def describe_round(report: Report) -> str:
    """Return, for example, "Round 3 · Closed 8 January 2027 · 9 of 9 submitted"."""
    review_round = report.review_round
    if report.is_interim or review_round.closed_at is None:
        state = f"Interim results as of {format_date(report.export_date)}"
    else:
        state = f"Closed {format_date(review_round.closed_at.astimezone(UTC))}"
    progress = f"{review_round.submitted_count} of {review_round.member_count} submitted"
    return f"Round {review_round.number} · {state} · {progress}"


def describe_unpublished_submissions(report: Report) -> str | None:
    """Say what the figures leave out, and until when. Return None if they are complete."""
    review_round = report.review_round
    if review_round.unpublished_submission_count == 0:
        return None
    if report.published_submission_count < review_round.submitted_count:
        submissions = format_count(review_round.submitted_count, "submission")
        coverage = f"Includes {report.published_submission_count} of {submissions}"
    else:
        submissions = format_count(review_round.unpublished_submission_count, "submission")
        coverage = f"Excludes recent changes to {submissions}"
    return f"{coverage}. Next update {_describe_update_time(report)}."


def describe_missing_scores(report: Report) -> str:
    """Say why `report` has no ranked risk."""
    if report.published_submission_count == 0:
        if report.is_interim:
            return f"Team results appear {_describe_update_time(report)}."
        return "Nobody submitted in this round."
    if report.is_interim:
        return "A risk gets a score once two people have rated it."
    return "Nobody marked a risk as relevant in this round."


def describe_agreement(risk: ReportRisk) -> str:
    """Return, for example, "67% relevant · 2 raters · spread 7.00 · low consensus"."""
    if risk.relevance_percent is None:
        return ""
    parts = [f"{risk.relevance_percent}% relevant", format_count(risk.rater_count, "rater")]
    if risk.rater_count > 1:
        parts.append(f"spread {format_decimal(risk.spread, 2)}")
    if risk.is_low_consensus:
        parts.append("low consensus")
    return " · ".join(parts)


def describe_top_risks(report: Report) -> str:
    top_count, ranked_count = len(report.top_risks), len(report.ranked_risks)
    if ranked_count == 0:
        return "No scored risks"
    if top_count == ranked_count:
        return "Top risks"
    return f"Top {top_count} of {ranked_count:,} scored risks"


def _describe_update_time(report: Report) -> str:
    remaining_count = report.review_round.submissions_until_update
    if remaining_count is None:
        return "when the round closes"
    return f"after {format_count(remaining_count, 'more submission')}"

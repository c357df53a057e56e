"""The columns of the register and the action list."""

from dataclasses import dataclass
from datetime import date

from riskdeck.reports import wording
from riskdeck.reports.report import Report, ReportRisk

CellValue = str | float | date | None


@dataclass(frozen=True)
class Column:
    header: str
    width: int
    values: list[CellValue]
    number_format: str | None = None


def build_register_columns(report: Report) -> list[Column]:
    risks = report.risks
    round_status = "Interim" if report.is_interim else "Closed"
    return [
        Column("Rank", 8, [risk.rank for risk in risks], "0"),
        Column("Risk", 44, [risk.title for risk in risks]),
        Column("Description", 64, [risk.description for risk in risks]),
        Column("Category", 18, [risk.category for risk in risks]),
        Column("Score", 9, [risk.score for risk in risks], "0.0"),
        Column("Band", 11, [risk.band.capitalize() if risk.band else None for risk in risks]),
        Column("Likelihood", 13, [risk.mean_likelihood for risk in risks], "0.00"),
        Column("Impact", 10, [risk.mean_impact for risk in risks], "0.00"),
        Column("Relevance %", 15, [risk.relevance_percent for risk in risks], "0"),
        Column("Raters", 10, [risk.rater_count for risk in risks], "0"),
        Column("Spread", 10, [risk.spread for risk in risks], "0.00"),
        Column("Previous score", 17, [risk.previous_score for risk in risks], "0.0"),
        Column("Trend", 12, [wording.get_trend(report, risk) for risk in risks]),
        Column("Flag", 21, [_get_flag(risk) for risk in risks]),
        # Repeated on every row, so that a row keeps its context when rounds are combined.
        Column("Round", 10, [report.review_round.number] * len(risks), "0"),
        Column("Round status", 15, [round_status] * len(risks)),
        Column("Submissions", 15, [report.published_submission_count] * len(risks), "0"),
    ]


def build_action_columns(report: Report) -> list[Column]:
    actions = report.actions
    return [
        Column("Action", 56, [action.text for action in actions]),
        Column("Related risk", 44, [action.risk_title for action in actions]),
        Column("Assignee", 22, [action.assignee_name for action in actions]),
        Column("Due date", 14, [action.due_date for action in actions], "d mmm yyyy"),
        Column("Status", 11, [wording.get_action_status(report, action) for action in actions]),
    ]


def _get_flag(risk: ReportRisk) -> str | None:
    if risk.has_single_rater:
        return wording.SINGLE_RATER_HEADING
    return "Low consensus" if risk.is_low_consensus else None

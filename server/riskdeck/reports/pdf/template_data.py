"""Turns a report into the JSON that the Typst templates lay out."""

from dataclasses import asdict

from riskdeck.reports import matrix_layout, theme, wording
from riskdeck.reports.matrix_key import build_key
from riskdeck.reports.pdf.changes import group_largest_changes, summarize_changes
from riskdeck.reports.report import Report, ReportAction, ReportRisk
from riskdeck.reports.wording import ActionStatus, RiskGroup, Trend, format_decimal
from riskdeck.reviews.enums import ReviewType

REVIEW_TYPE_LABELS = {
    ReviewType.BOARD: "Board and executive risk review",
    ReviewType.PROJECT: "Project risk review",
    ReviewType.TOPIC: "Topic risk review",
}
COLORS = {
    "panel": theme.PANEL_COLOR,
    "divider": theme.DIVIDER_COLOR,
    "heading": theme.HEADING_COLOR,
    "text": theme.TEXT_COLOR,
    "secondary": theme.SECONDARY_TEXT_COLOR,
    "accent": theme.ACCENT_COLOR,
    "alert": theme.ALERT_COLOR,
    **{band.value: color for band, color in theme.BAND_COLORS.items()},
}

JsonObject = dict[str, object]


def build_template_data(report: Report) -> JsonObject:
    low_consensus_risks = [risk for risk in report.risks if risk.is_low_consensus]
    open_actions = [action for action in report.actions if not action.is_completed]
    return {
        "colors": COLORS,
        "title": report.review_title,
        "description": _collapse_whitespace(report.review_description),
        "review_type": REVIEW_TYPE_LABELS[report.review_type],
        "round_number": report.review_round.number,
        "round_summary": wording.describe_round(report),
        "is_interim": report.is_interim,
        "unpublished_notice": wording.describe_unpublished_submissions(report),
        "export_date": wording.format_date(report.export_date),
        "submission_count": report.published_submission_count,
        "risk_counts_by_band": report.risk_counts_by_band,
        "matrix": _serialize_matrix(report),
        "top_heading": wording.describe_top_risks(report),
        "top_groups": _serialize_groups(report, wording.group_risks(report.top_risks)),
        "missing_scores_message": wording.describe_missing_scores(report),
        "changes": _serialize_changes(report) if report.review_round.number > 1 else None,
        "low_consensus_risks": [_serialize_risk(report, risk) for risk in low_consensus_risks],
        "open_actions": [_serialize_action(report, action) for action in open_actions],
        "register_groups": _serialize_groups(report, wording.group_risks(report.risks)),
    }


def _serialize_matrix(report: Report) -> JsonObject:
    dots = matrix_layout.build_dots(report.ranked_risks)
    return {
        "width": matrix_layout.GRID_WIDTH,
        "height": matrix_layout.GRID_HEIGHT,
        "shapes": [vars(shape) for shape in matrix_layout.build_cells() + dots],
        "key": [asdict(entry) for entry in build_key(dots)],
        "likelihood_labels": wording.LIKELIHOOD_LABELS,
        "impact_labels": wording.IMPACT_LABELS,
    }


def _serialize_changes(report: Report) -> JsonObject:
    return {
        "summary": summarize_changes(report),
        "groups": _serialize_groups(report, group_largest_changes(report)),
    }


def _serialize_groups(report: Report, groups: list[RiskGroup]) -> list[JsonObject]:
    return [
        {"heading": group.heading, "risks": [_serialize_risk(report, risk) for risk in group.risks]}
        for group in groups
    ]


def _serialize_risk(report: Report, risk: ReportRisk) -> JsonObject:
    return {
        "rank": format_decimal(risk.rank, 0),
        "title": risk.title,
        "description": _collapse_whitespace(risk.description),
        "caption": " · ".join(filter(None, [risk.category, wording.describe_agreement(risk)])),
        "band": risk.band,
        "score": format_decimal(risk.score, 1),
        "previous_score": format_decimal(risk.previous_score, 1),
        "change": _format_change(report, risk),
        "likelihood": format_decimal(risk.mean_likelihood, 2),
        "impact": format_decimal(risk.mean_impact, 2),
        "rater_count": str(risk.rater_count),
        "spread": format_decimal(risk.spread, 2),
    }


def _serialize_action(report: Report, action: ReportAction) -> JsonObject:
    return {
        "text": action.text,
        "risk_title": action.risk_title,
        "assignee": action.assignee_name or "Unassigned",
        "due_date": wording.format_date(action.due_date) if action.due_date else "–",
        "is_overdue": wording.get_action_status(report, action) == ActionStatus.OVERDUE,
    }


def _format_change(report: Report, risk: ReportRisk) -> str:
    if risk.score_change is None:
        return Trend.NEW if wording.get_trend(report, risk) == Trend.NEW else "–"
    if risk.score_change == 0:
        return "0.0"
    return f"{'↑' if risk.score_change > 0 else '↓'} {abs(risk.score_change):.1f}"


def _collapse_whitespace(text: str) -> str:
    """Join the lines of `text`: a table row is never split, so it must fit on one page."""
    return " ".join(text.split())

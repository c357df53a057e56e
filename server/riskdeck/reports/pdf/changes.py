"""The PDF's comparison of a round with the one before it."""

from collections import Counter

from riskdeck.reports.report import Report
from riskdeck.reports.wording import RiskGroup, Trend, format_count, get_trend

MAX_RISKS_PER_TREND = 5
TREND_HEADINGS = {Trend.UP: "Largest rises", Trend.DOWN: "Largest falls", Trend.NEW: "Newly scored"}
TREND_VERBS = {
    Trend.UP: "rose",
    Trend.DOWN: "fell",
    Trend.UNCHANGED: "stayed the same",
    Trend.NEW: "had no score in the previous round",
}


def summarize_changes(report: Report) -> str:
    if not report.ranked_risks:
        return "This round has no scores to compare."
    counts = Counter(get_trend(report, risk) for risk in report.ranked_risks)
    *clauses, last_clause = [
        f"{counts[trend]:,} {verb}" for trend, verb in TREND_VERBS.items() if counts[trend]
    ]
    summary = f"{', '.join(clauses)} and {last_clause}" if clauses else last_clause
    return f"Of {format_count(counts.total(), 'scored risk')}, {summary}."


def group_largest_changes(report: Report) -> list[RiskGroup]:
    """Return the largest rises, the largest falls and the highest-ranked new risks."""
    sorted_risks = sorted(
        report.ranked_risks, key=lambda risk: (risk.has_single_rater, -abs(risk.score_change or 0))
    )
    groups = []
    for trend, heading in TREND_HEADINGS.items():
        risks = [risk for risk in sorted_risks if get_trend(report, risk) == trend]
        if len(risks) > MAX_RISKS_PER_TREND:
            heading += f" ({MAX_RISKS_PER_TREND} of {len(risks):,})"
        if risks:
            groups.append(RiskGroup(heading, risks[:MAX_RISKS_PER_TREND]))
    return groups

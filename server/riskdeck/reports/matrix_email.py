"""The content of the "Email me this matrix" message."""

from riskdeck.mail.messages import EmailContent, InlineImage, render_email
from riskdeck.reports import theme, wording
from riskdeck.reports.file_names import build_file_name
from riskdeck.reports.image.renderer import render_matrix_png
from riskdeck.reports.report import Report, ReportRisk


def render_matrix_email(report: Report) -> EmailContent:
    image = InlineImage(
        content_id="matrix@riskdeck",
        filename=build_file_name(report, "matrix.png"),
        png=render_matrix_png(report),
    )
    label = "Interim risk matrix" if report.is_interim else "Risk matrix"
    return render_email(
        "matrix",
        subject=f"{label}: {report.review_title}, round {report.review_round.number}",
        images=[image],
        image_content_id=image.content_id,
        review_title=report.review_title,
        round_summary=wording.describe_round(report),
        unpublished_notice=wording.describe_unpublished_submissions(report),
        groups=wording.group_risks(report.ranked_risks),
        unscored_notice=_describe_unscored_risks(report),
        describe_figures=_describe_figures,
        band_colors=theme.BAND_COLORS,
    )


def _describe_figures(risk: ReportRisk) -> str:
    agreement = wording.describe_agreement(risk)
    if change := risk.score_change:
        return f"{'Up' if change > 0 else 'Down'} {abs(change):.1f} · {agreement}"
    return agreement


def _describe_unscored_risks(report: Report) -> str | None:
    if not report.ranked_risks:
        return wording.describe_missing_scores(report)
    unscored_count = len(report.risks) - len(report.ranked_risks)
    if unscored_count == 0:
        return None
    return f"Not listed: {wording.format_count(unscored_count, 'risk')} without a score."

"""The list of top risks beside the matrix."""

from riskdeck.reports import theme, wording
from riskdeck.reports.image.canvas import Canvas
from riskdeck.reports.image.typography import TextStyle, wrap_text
from riskdeck.reports.matrix_layout import Shape
from riskdeck.reports.report import Report, ReportRisk

HEADING_HEIGHT = 32
GROUP_HEADING_HEIGHT = 24
ROW_HEIGHT = 48
RANK_WIDTH = 30
BADGE_WIDTH = 58
BADGE_HEIGHT = 36
BADGE_GAP = 12

HEADING_STYLE = TextStyle(17, "Bold", theme.HEADING_COLOR)
GROUP_HEADING_STYLE = TextStyle(12, "SemiBold", theme.SECONDARY_TEXT_COLOR)
RANK_STYLE = TextStyle(15, "Bold", theme.HEADING_COLOR)
TITLE_STYLE = TextStyle(14.5)
LONG_TITLE_STYLE = TextStyle(11.5)
SCORE_STYLE = TextStyle(15, "Bold")
BAND_STYLE = TextStyle(10, "SemiBold")
MESSAGE_STYLE = TextStyle(15, color=theme.SECONDARY_TEXT_COLOR)


def draw_top_risks(canvas: Canvas, report: Report, left: float, right: float, top: float) -> None:
    canvas.draw_text(left, top + 11, wording.describe_top_risks(report), HEADING_STYLE)
    top += HEADING_HEIGHT
    canvas.draw_divider(left, right, top)
    if not report.top_risks:
        lines = wrap_text(wording.describe_missing_scores(report), MESSAGE_STYLE, right - left, 2)
        canvas.draw_lines(left, top + ROW_HEIGHT / 2, lines, MESSAGE_STYLE)
    for group in wording.group_risks(report.top_risks):
        if group.heading:
            canvas.draw_text(left, top + 17, group.heading, GROUP_HEADING_STYLE)
            top += GROUP_HEADING_HEIGHT
        for risk in group.risks:
            _draw_row(canvas, risk, left, right, top + ROW_HEIGHT / 2)
            top += ROW_HEIGHT
            canvas.draw_divider(left, right, top)


def _draw_row(canvas: Canvas, risk: ReportRisk, left: float, right: float, y: float) -> None:
    assert risk.band is not None
    canvas.draw_text(left, y, str(risk.rank), RANK_STYLE)

    title_width = right - left - RANK_WIDTH - BADGE_GAP - BADGE_WIDTH
    style = TITLE_STYLE
    lines = wrap_text(risk.title, style, title_width, max_line_count=3)
    if len(lines) == 3:
        style = LONG_TITLE_STYLE
        lines = wrap_text(risk.title, style, title_width, max_line_count=3)
    canvas.draw_lines(left + RANK_WIDTH, y, lines, style)

    badge_x = right - BADGE_WIDTH / 2
    color = theme.BAND_COLORS[risk.band]
    canvas.draw_shape(Shape(badge_x, y, BADGE_WIDTH, BADGE_HEIGHT, radius=7, color=color))
    canvas.draw_text(badge_x, y - 6, wording.format_decimal(risk.score, 1), SCORE_STYLE, "center")
    canvas.draw_text(badge_x, y + 8, risk.band.capitalize(), BAND_STYLE, "center")

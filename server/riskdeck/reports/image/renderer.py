"""The matrix as a 16:9 slide."""

from dataclasses import replace

from riskdeck.reports import matrix_layout, theme, wording
from riskdeck.reports.image.canvas import Canvas
from riskdeck.reports.image.top_risks import draw_top_risks
from riskdeck.reports.image.typography import TextStyle, measure_text, wrap_text
from riskdeck.reports.matrix_key import build_key
from riskdeck.reports.matrix_layout import GRID_HEIGHT, GRID_WIDTH, RATINGS, Shape
from riskdeck.reports.report import Report

SLIDE_WIDTH = 1280
SLIDE_HEIGHT = 720
LEFT = 44
RIGHT = SLIDE_WIDTH - LEFT
TITLE_Y = 48
TITLE_WIDTH = 1040
SUBTITLE_Y = 87
GRID_LEFT = 136
GRID_TOP = 118
LIST_LEFT = GRID_LEFT + GRID_WIDTH + 32
KEY_Y = 689
LOGO_SIZE = 32

TITLE_STYLE = TextStyle(30, "Bold", theme.HEADING_COLOR)
LONG_TITLE_STYLE = replace(TITLE_STYLE, size=20)
SUBTITLE_STYLE = TextStyle(16, color=theme.SECONDARY_TEXT_COLOR)
WORDMARK_STYLE = TextStyle(17, "Bold", theme.HEADING_COLOR)
AXIS_TITLE_STYLE = TextStyle(14, "Bold", theme.HEADING_COLOR)
LABEL_STYLE = TextStyle(13, color=theme.SECONDARY_TEXT_COLOR)


def render_matrix_png(report: Report) -> bytes:
    canvas = Canvas(SLIDE_WIDTH, SLIDE_HEIGHT)
    _draw_header(canvas, report)
    dots = matrix_layout.build_dots(report.ranked_risks)
    for shape in matrix_layout.build_cells() + dots:
        canvas.draw_shape(replace(shape, x=GRID_LEFT + shape.x, y=GRID_TOP + shape.y))
    _draw_axes(canvas)
    _draw_key(canvas, dots)
    draw_top_risks(canvas, report, LIST_LEFT, RIGHT, GRID_TOP)
    return canvas.encode_png()


def _draw_header(canvas: Canvas, report: Report) -> None:
    fits_one_line = measure_text(report.review_title, TITLE_STYLE) <= TITLE_WIDTH
    style = TITLE_STYLE if fits_one_line else LONG_TITLE_STYLE
    lines = wrap_text(report.review_title, style, TITLE_WIDTH, max_line_count=2)
    canvas.draw_lines(LEFT, TITLE_Y, lines, style)
    subtitle = wording.describe_round(report)
    if notice := wording.describe_unpublished_submissions(report):
        subtitle += f" · {notice}"
    canvas.draw_text(LEFT, SUBTITLE_Y, subtitle, SUBTITLE_STYLE)

    wordmark_left = RIGHT - measure_text("Riskdeck", WORDMARK_STYLE)
    canvas.draw_text(wordmark_left, TITLE_Y, "Riskdeck", WORDMARK_STYLE)
    logo_left = wordmark_left - 9 - LOGO_SIZE
    canvas.draw_icon(logo_left, TITLE_Y - LOGO_SIZE / 2, LOGO_SIZE, theme.LOGO_PATH)


def _draw_axes(canvas: Canvas) -> None:
    bottom = GRID_TOP + GRID_HEIGHT
    for rating in RATINGS:
        x, y = matrix_layout.get_position(likelihood=rating, impact=rating)
        likelihood_label = f"{rating} {wording.LIKELIHOOD_LABELS[rating - 1]}"
        canvas.draw_text(GRID_LEFT + x, bottom + 14, likelihood_label, LABEL_STYLE, "center")
        impact_label = wording.IMPACT_LABELS[rating - 1]
        canvas.draw_text(GRID_LEFT - 8, GRID_TOP + y - 9, str(rating), LABEL_STYLE, "right")
        canvas.draw_text(GRID_LEFT - 8, GRID_TOP + y + 9, impact_label, LABEL_STYLE, "right")
    center_x, center_y = GRID_LEFT + GRID_WIDTH / 2, GRID_TOP + GRID_HEIGHT / 2
    canvas.draw_text(center_x, bottom + 39, "Likelihood", AXIS_TITLE_STYLE, "center")
    canvas.draw_vertical_text(LEFT + 6, center_y, "Impact", AXIS_TITLE_STYLE)


def _draw_key(canvas: Canvas, dots: list[Shape]) -> None:
    canvas.draw_divider(LEFT, RIGHT, KEY_Y - 20)
    x: float = LEFT
    for entry in build_key(dots):
        canvas.draw_shape(replace(entry.symbol, x=x + entry.symbol.width / 2, y=KEY_Y))
        x += entry.symbol.width + 6
        canvas.draw_text(x, KEY_Y, entry.text, LABEL_STYLE)
        x += measure_text(entry.text, LABEL_STYLE) + 20
    note = "Dots show rank. Score = likelihood × impact."
    canvas.draw_text(RIGHT, KEY_Y, note, LABEL_STYLE, "right")

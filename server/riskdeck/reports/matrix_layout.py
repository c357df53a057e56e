"""The matrix as a list of shapes, which the image and the PDF both draw.

The origin is the grid's top left corner. Likelihood grows to the right and impact upwards.
"""

from collections import defaultdict
from dataclasses import dataclass
from fractions import Fraction

from riskdeck.reports import dot_layout, theme
from riskdeck.reports.dot_layout import CELL_HEIGHT, CELL_WIDTH, Point
from riskdeck.reports.report import ReportRisk
from riskdeck.results.scoring import get_band

RATINGS = range(1, 6)
CELL_GAP = 4
CELL_RADIUS = 8
COLUMN_PITCH = CELL_WIDTH + CELL_GAP
ROW_PITCH = CELL_HEIGHT + CELL_GAP
GRID_WIDTH = len(RATINGS) * COLUMN_PITCH
GRID_HEIGHT = len(RATINGS) * ROW_PITCH

DOT_DIAMETER_RATIO = 0.94
OVERFLOW_SLOT_COUNT = 2
OVERFLOW_PREFIX = "+"


@dataclass(frozen=True)
class Shape:
    """A rounded rectangle centred on (`x`, `y`), with an optional centred label."""

    x: float
    y: float
    width: float
    height: float
    radius: float
    color: str
    outline_color: str | None = None
    label: str = ""
    label_size: float = 0
    label_color: str = theme.TEXT_COLOR


def get_position(likelihood: float, impact: float) -> Point:
    return (likelihood - 0.5) * COLUMN_PITCH, GRID_HEIGHT - (impact - 0.5) * ROW_PITCH


def build_cells() -> list[Shape]:
    return [
        Shape(
            *get_position(likelihood, impact),
            width=CELL_WIDTH,
            height=CELL_HEIGHT,
            radius=CELL_RADIUS,
            color=theme.CELL_COLORS[get_band(Fraction(likelihood * impact))],
        )
        for likelihood in RATINGS
        for impact in RATINGS
    ]


def build_dots(ranked_risks: list[ReportRisk]) -> list[Shape]:
    """Return a numbered dot for each risk, and a "+n" count where a cell cannot hold all."""
    risks_by_cell_center: dict[Point, list[ReportRisk]] = defaultdict(list)
    for risk in ranked_risks:
        assert risk.cell is not None
        risks_by_cell_center[get_position(risk.cell.likelihood, risk.cell.impact)].append(risk)
    pitch = dot_layout.choose_dot_pitch(
        max_dots_per_cell=max(map(len, risks_by_cell_center.values()), default=0),
        max_rank=len(ranked_risks),
    )
    return [
        dot
        for cell_center, risks in risks_by_cell_center.items()
        for dot in _build_cell_dots(cell_center, risks, pitch)
    ]


def _build_cell_dots(cell_center: Point, risks: list[ReportRisk], pitch: float) -> list[Shape]:
    cell_x, cell_y = cell_center
    capacity = dot_layout.get_cell_capacity(pitch)
    shapes = []
    if len(risks) <= capacity:
        targets = [(x - cell_x, y - cell_y) for x, y in map(_get_mean_position, risks)]
        offsets = dot_layout.arrange_dots(targets, pitch)
    else:
        slots = dot_layout.arrange_in_rows(capacity, pitch)
        offsets = slots[:-OVERFLOW_SLOT_COUNT]
        last_x, last_y = slots[-1]
        center = (cell_x + last_x - pitch * (OVERFLOW_SLOT_COUNT - 1) / 2, cell_y + last_y)
        shapes.append(_build_overflow_count(len(risks) - len(offsets), center, pitch))
    for risk, (x, y) in zip(risks, offsets, strict=False):
        shapes.append(_build_dot(risk, (cell_x + x, cell_y + y), pitch))
    return shapes


def _get_mean_position(risk: ReportRisk) -> Point:
    assert risk.mean_likelihood is not None
    assert risk.mean_impact is not None
    return get_position(risk.mean_likelihood, risk.mean_impact)


def _build_dot(risk: ReportRisk, center: Point, pitch: float) -> Shape:
    assert risk.band is not None
    band_color = theme.BAND_COLORS[risk.band]
    diameter = pitch * DOT_DIAMETER_RATIO
    label = str(risk.rank)
    return Shape(
        *center,
        width=diameter,
        height=diameter,
        radius=diameter / 2,
        color=theme.PAGE_COLOR if risk.has_single_rater else band_color,
        outline_color=band_color if risk.has_single_rater else None,
        label=label,
        label_size=round(diameter * (0.55 if len(label) <= 2 else 1.3 / len(label))),
    )


def _build_overflow_count(hidden_count: int, center: Point, pitch: float) -> Shape:
    height = pitch * DOT_DIAMETER_RATIO
    return Shape(
        *center,
        width=height + pitch * (OVERFLOW_SLOT_COUNT - 1),
        height=height,
        radius=height / 2,
        color=theme.HEADING_COLOR,
        label=f"{OVERFLOW_PREFIX}{hidden_count}",
        label_size=round(height * 0.55),
        label_color=theme.PAGE_COLOR,
    )

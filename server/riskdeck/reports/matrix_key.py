"""The key under the matrix, in the image and the PDF."""

from dataclasses import dataclass, replace

from riskdeck.reports import theme, wording
from riskdeck.reports.matrix_layout import OVERFLOW_PREFIX, Shape
from riskdeck.results.enums import RiskBand

SCORE_RANGES = {
    RiskBand.EXTREME: "17–25",
    RiskBand.HIGH: "10–16.9",
    RiskBand.MEDIUM: "5–9.9",
    RiskBand.LOW: "1–4.9",
}

DOT_SYMBOL = Shape(x=0, y=0, width=14, height=14, radius=7, color=theme.PAGE_COLOR)
SINGLE_RATER_SYMBOL = replace(DOT_SYMBOL, outline_color=theme.SECONDARY_TEXT_COLOR)
OVERFLOW_SYMBOL = replace(
    DOT_SYMBOL,
    width=26,
    color=theme.HEADING_COLOR,
    label=f"{OVERFLOW_PREFIX}n",
    label_size=10,
    label_color=theme.PAGE_COLOR,
)


@dataclass(frozen=True)
class KeyEntry:
    symbol: Shape
    text: str


def build_key(dots: list[Shape]) -> list[KeyEntry]:
    """Return the bands, followed by the other symbols that occur in `dots`."""
    entries = [
        KeyEntry(
            replace(DOT_SYMBOL, color=theme.BAND_COLORS[band]), f"{band.capitalize()} {score_range}"
        )
        for band, score_range in SCORE_RANGES.items()
    ]
    if any(dot.outline_color for dot in dots):
        entries.append(KeyEntry(SINGLE_RATER_SYMBOL, wording.SINGLE_RATER_HEADING))
    if any(dot.label.startswith(OVERFLOW_PREFIX) for dot in dots):
        entries.append(KeyEntry(OVERFLOW_SYMBOL, "More risks in the cell"))
    return entries

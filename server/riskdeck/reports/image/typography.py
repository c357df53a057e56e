"""Font fallback, measurement and line wrapping, which Pillow leaves to its caller."""

from bisect import bisect_right
from dataclasses import dataclass
from functools import cache, cached_property
from itertools import groupby
from typing import Literal

from fontTools.ttLib import TTFont
from PIL.ImageFont import FreeTypeFont

from riskdeck.reports import theme

PIXELS_PER_UNIT = 2
FALLBACK_FONT_NAMES = ("NotoSansSC-Regular", "NotoEmoji-Regular")
ELLIPSIS = "…"


@dataclass(frozen=True)
class TextStyle:
    size: float
    weight: Literal["Regular", "SemiBold", "Bold"] = "Regular"
    color: str = theme.TEXT_COLOR


@dataclass(frozen=True)
class TextRun:
    text: str
    font: FreeTypeFont

    @cached_property
    def width(self) -> float:
        return self.font.getlength(self.text) / PIXELS_PER_UNIT


def split_into_runs(text: str, style: TextStyle) -> list[TextRun]:
    """Split `text` wherever the first font that has the character changes."""
    font_names = (f"Inter-{style.weight}", *FALLBACK_FONT_NAMES)

    def choose_font_name(character: str) -> str:
        matches = (name for name in font_names if ord(character) in _load_code_points(name))
        return next(matches, font_names[0])

    return [
        TextRun("".join(characters), _load_font(font_name, style.size))
        for font_name, characters in groupby(text, key=choose_font_name)
    ]


def measure_text(text: str, style: TextStyle) -> float:
    return sum(run.width for run in split_into_runs(text, style))


def wrap_text(text: str, style: TextStyle, max_width: float, max_line_count: int) -> list[str]:
    """Wrap `text`, ending it with an ellipsis if it needs more than `max_line_count` lines."""
    text = " ".join(text.split())
    if measure_text(text, style) <= max_width:
        return [text]
    if max_line_count == 1:
        break_index = _find_line_break(text, style, max_width - measure_text(ELLIPSIS, style))
        return [text[:break_index] + ELLIPSIS]
    break_index = _find_line_break(text, style, max_width)
    other_lines = wrap_text(text[break_index:], style, max_width, max_line_count - 1)
    return [text[:break_index], *other_lines]


def _find_line_break(text: str, style: TextStyle, max_width: float) -> int:
    fitting_length = bisect_right(
        range(1, len(text)), max_width, key=lambda length: measure_text(text[:length], style)
    )
    # Chinese and Japanese have few spaces, so only one in the line's second half is used.
    space_index = text.rfind(" ", fitting_length // 2, fitting_length + 1)
    return space_index if space_index > 0 else fitting_length


@cache
def _load_font(name: str, size: float) -> FreeTypeFont:
    return FreeTypeFont(theme.FONT_DIRECTORY / f"{name}.ttf", size * PIXELS_PER_UNIT)


@cache
def _load_code_points(name: str) -> frozenset[int]:
    with TTFont(theme.FONT_DIRECTORY / f"{name}.ttf", lazy=True) as font:
        return frozenset(font.getBestCmap())

"""Anti-aliased drawing on a Pillow image, in layout units."""

from functools import lru_cache
from io import BytesIO
from pathlib import Path
from typing import Literal

from PIL import Image, ImageDraw

from riskdeck.reports import theme
from riskdeck.reports.image.typography import (
    PIXELS_PER_UNIT,
    TextStyle,
    measure_text,
    split_into_runs,
)
from riskdeck.reports.matrix_layout import Shape

SUPERSAMPLING_FACTOR = 4
OUTLINE_WIDTH = 2
INTER_CAP_HEIGHT_RATIO = 0.727
ALIGNMENT_RATIOS = {"left": 0, "center": 0.5, "right": 1}


class Canvas:
    def __init__(self, width: float, height: float) -> None:
        self._image = Image.new("RGB", _to_pixels(width, height), theme.PAGE_COLOR)
        self._draw = ImageDraw.Draw(self._image)

    def draw_shape(self, shape: Shape) -> None:
        if shape.outline_color:
            self._fill_shape(shape, shape.outline_color, inset=0)
        self._fill_shape(shape, shape.color, inset=OUTLINE_WIDTH if shape.outline_color else 0)
        if shape.label:
            style = TextStyle(shape.label_size, "Bold", shape.label_color)
            self.draw_text(shape.x, shape.y, shape.label, style, "center")

    def draw_divider(self, left: float, right: float, y: float) -> None:
        self._image.paste(theme.DIVIDER_COLOR, (*_to_pixels(left, y), *_to_pixels(right, y + 1)))

    def draw_text(
        self,
        x: float,
        y: float,
        text: str,
        style: TextStyle,
        alignment: Literal["left", "center", "right"] = "left",
    ) -> None:
        """Draw one line, with its capital letters vertically centred on `y`."""
        runs = split_into_runs(text, style)
        x -= sum(run.width for run in runs) * ALIGNMENT_RATIOS[alignment]
        baseline = y + style.size * INTER_CAP_HEIGHT_RATIO / 2
        for run in runs:
            self._draw.text(_to_pixels(x, baseline), run.text, style.color, run.font, anchor="ls")
            x += run.width

    def draw_lines(self, x: float, y: float, lines: list[str], style: TextStyle) -> None:
        """Draw a left-aligned paragraph, vertically centred on `y`."""
        line_height = style.size * 1.25
        for index, line in enumerate(lines):
            self.draw_text(x, y + (index - (len(lines) - 1) / 2) * line_height, line, style)

    def draw_vertical_text(self, x: float, y: float, text: str, style: TextStyle) -> None:
        """Draw one line that reads upwards, centred on (`x`, `y`)."""
        width, height = measure_text(text, style), style.size * 1.5
        label = Canvas(width, height)
        label.draw_text(0, height / 2, text, style)
        rotated_label = label._image.transpose(Image.Transpose.ROTATE_90)
        self._image.paste(rotated_label, _to_pixels(x - height / 2, y - width / 2))

    def draw_icon(self, left: float, top: float, size: float, path: Path) -> None:
        with Image.open(path) as source:
            icon = source.resize(_to_pixels(size, size), Image.Resampling.LANCZOS)
        self._image.paste(icon, _to_pixels(left, top), icon)

    def encode_png(self) -> bytes:
        output = BytesIO()
        self._image.save(output, "PNG", compress_level=3)
        return output.getvalue()

    def _fill_shape(self, shape: Shape, color: str, inset: float) -> None:
        width, height = shape.width - 2 * inset, shape.height - 2 * inset
        mask = _create_mask(width, height, shape.radius - inset)
        self._image.paste(color, _to_pixels(shape.x - width / 2, shape.y - height / 2), mask)


def _to_pixels(x: float, y: float) -> tuple[int, int]:
    return round(x * PIXELS_PER_UNIT), round(y * PIXELS_PER_UNIT)


@lru_cache(maxsize=32)
def _create_mask(width: float, height: float, radius: float) -> Image.Image:
    """Draw a rounded rectangle enlarged, then reduce it: ImageDraw does not anti-alias."""
    pixel_width, pixel_height = _to_pixels(width, height)
    mask = Image.new("L", (pixel_width * SUPERSAMPLING_FACTOR, pixel_height * SUPERSAMPLING_FACTOR))
    ImageDraw.Draw(mask).rounded_rectangle(
        (0, 0, mask.width - 1, mask.height - 1),
        radius=radius * PIXELS_PER_UNIT * SUPERSAMPLING_FACTOR,
        fill=255,
    )
    return mask.reduce(SUPERSAMPLING_FACTOR)

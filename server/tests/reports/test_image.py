from io import BytesIO

import pytest
from PIL import Image

from riskdeck.reports.image.renderer import render_matrix_png
from riskdeck.reports.image.typography import TextStyle, split_into_runs, wrap_text
from tests.support.reports import build_report, build_scored_risk, build_unscored_risk

STYLE = TextStyle(10)
UNASSIGNED_CHARACTER = "\U000e0fff"

# Inside a dot at likelihood 3 and impact 4, beside its number.
DOT_PIXEL = (932, 530)


def render_image(report):
    return Image.open(BytesIO(render_matrix_png(report)))


def test_image_is_a_widescreen_slide():
    image = render_image(build_report())

    assert (image.format, image.size) == ("PNG", (2560, 1440))


def test_dot_has_the_color_of_its_band():
    image = render_image(build_report(build_scored_risk(band="high")))

    assert image.getpixel(DOT_PIXEL) == (0xFF, 0x9F, 0x43)


def test_unscored_risk_has_no_dot():
    image = render_image(build_report(build_unscored_risk()))

    assert image.getpixel(DOT_PIXEL) == (0xFF, 0xE6, 0xCD)


@pytest.mark.parametrize(
    "text",
    [
        "ŁódźİşViệt",
        "Καθυστέρηση",
        "ЗадержкаҐї",
        "供应链风险",
        "供應鏈風險",
        "遅延のリスク込",
        "ł东🔥",
    ],
)
def test_every_character_of_a_supported_script_has_a_glyph(text):
    missing_characters = [
        character
        for run in split_into_runs(text, STYLE)
        for character in run.text
        if bytes(run.font.getmask(character)) == bytes(run.font.getmask(UNASSIGNED_CHARACTER))
    ]

    assert missing_characters == []


def test_text_wraps_between_words():
    assert wrap_text("A key person leaves", STYLE, 70, 2) == ["A key person", "leaves"]


def test_text_without_spaces_wraps_between_characters():
    assert wrap_text("供应链中断风险", STYLE, 45, 2) == ["供应链中", "断风险"]


def test_text_beyond_the_last_line_ends_with_an_ellipsis():
    assert wrap_text("A key person leaves", STYLE, 80, 1) == ["A key person…"]

import pytest
from pydantic import ValidationError

from riskdeck.libraries.schemas import RiskInput
from riskdeck.schemas import normalize_multi_line_text, normalize_single_line_text

for_each_text_type = pytest.mark.parametrize(
    "normalize_text", [normalize_single_line_text, normalize_multi_line_text]
)


@for_each_text_type
def test_text_is_trimmed(normalize_text):
    assert normalize_text("\u00a0 Budget overrun\t\r\n") == "Budget overrun"


@for_each_text_type
def test_text_is_composed_to_nfc(normalize_text):
    assert normalize_text("Cafe\u0301") == "Caf\u00e9"


@for_each_text_type
@pytest.mark.parametrize("code_point", [0x0000, 0xD800, 0xDFFF])
def test_unstorable_character_is_rejected(normalize_text, code_point):
    with pytest.raises(ValueError, match="cannot be saved"):
        normalize_text(f"Budget{chr(code_point)}overrun")


@for_each_text_type
def test_invisible_characters_are_removed(normalize_text):
    assert normalize_text("\ufeffBud\xadget \x1b[1mover\u200brun\x07") == "Budget overrun"


@for_each_text_type
def test_tabs_and_no_break_spaces_become_spaces(normalize_text):
    assert normalize_text("Key\xa0person\tleaves") == "Key person leaves"


def test_single_line_text_joins_lines_with_one_space():
    assert normalize_single_line_text("Budget \r\n\r\n overrun\u2028risk") == "Budget overrun risk"


def test_multi_line_text_keeps_line_breaks_as_lf():
    assert normalize_multi_line_text("Cause\r\n\r\nEffect") == "Cause\n\nEffect"


def test_length_is_checked_after_normalisation():
    assert RiskInput(title=" " + "e\u0301" * 120 + " ").title == "\u00e9" * 120


def test_long_run_of_combining_marks_is_refused_as_too_long():
    with pytest.raises(ValidationError, match="too_long"):
        RiskInput(title="a" + "\u0301\u0316" * 500_000)

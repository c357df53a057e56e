import pytest

from tests.support.imports import get_titles, preview_rows, preview_text

TABLE = [
    ["Risk", "Description", "Category"],
    ["Fire", "Old wiring", "Site"],
    ["Flood", "Low ground", "Site"],
]
BLANK_ROW = []


@pytest.mark.parametrize(
    "footer",
    [
        [BLANK_ROW, ["Reviewed monthly"], BLANK_ROW, ["Page 1 of 1"]],
        [BLANK_ROW, ["Legend"], ["High", "Act now"], ["Low", "Monitor"]],
        [BLANK_ROW, ["图例："], ["高风险", "立即处理"]],
        [BLANK_ROW, ["Scoring key"], ["High", "Act now"]],
        [BLANK_ROW, ["Approved by:", "Ada"], ["Next review:", "June"]],
        [["Total", 2], ["Source: June workshop"]],
    ],
)
def test_footer_is_not_imported(footer):
    assert get_titles(preview_rows(*TABLE, *footer)) == ["Fire", "Flood"]


def test_warning_names_the_footer_row():
    preview = preview_rows(*TABLE, BLANK_ROW, ["Reviewed monthly"])

    assert preview.warnings == ["Row 5: skipped “Reviewed monthly” because it is below the table"]


@pytest.mark.parametrize(
    "rows",
    [
        [BLANK_ROW, ["Key person leaves", "No deputy", "People"]],
        [BLANK_ROW, ["Key person leaves", "", "People"]],
        [["Key person leaves"]],
    ],
)
def test_last_risk_is_not_a_footer(rows):
    assert get_titles(preview_rows(*TABLE, *rows)) == ["Fire", "Flood", "Key person leaves"]


def test_risks_below_a_section_heading_are_imported():
    preview = preview_rows(*TABLE, BLANK_ROW, ["", "People:"], ["Strike", "Low pay"])

    assert get_titles(preview) == ["Fire", "Flood", "Strike"]


def test_last_risk_that_starts_with_a_footer_word_is_imported():
    preview = preview_rows(*TABLE, ["Source: one factory", "", "Suppliers"])

    assert get_titles(preview) == ["Fire", "Flood", "Source: one factory"]


def test_plain_list_has_no_footer():
    assert get_titles(preview_text("Fire\nFlood\n\nTheft")) == ["Fire", "Flood", "Theft"]

import re

from hypothesis import given
from hypothesis import strategies as st

from riskdeck.libraries.schemas import RiskInput
from tests.support.imports import get_titles, preview_rows

HEADER = ["Risk", "Description", "Category"]

cell_texts = st.builds(
    lambda text, count: text * count,
    st.text(st.characters(exclude_categories=()) | st.sampled_from(" \n\r\u0301\u0344")),
    st.sampled_from([1, 30, 300]),
)


def test_long_title_is_put_before_the_existing_description():
    preview = preview_rows(HEADER, ["x" * 121, "Old wiring"])

    assert preview.risks[0].description == "x" * 121 + "\nOld wiring"


def test_long_title_without_spaces_is_cut_at_the_limit():
    assert get_titles(preview_rows(HEADER, ["险" * 121])) == ["险" * 119 + "…"]


def test_texts_at_the_limits_cause_no_warning():
    assert preview_rows(HEADER, ["x" * 120, "y" * 500, "z" * 60]).warnings == []


def test_long_description_is_shortened_with_a_warning():
    preview = preview_rows(HEADER, ["Fire", "word " * 101])

    assert preview.risks[0].description == "word " * 99 + "word…"
    assert preview.warnings == ["Row 2: shortened the description to fit 500 characters"]


def test_long_category_is_shortened_with_a_warning():
    preview = preview_rows(HEADER, ["Fire", "", "z" * 61])

    assert preview.risks[0].category == "z" * 59 + "…"
    assert preview.warnings == ["Row 2: shortened the category to fit 60 characters"]


def test_line_break_in_a_title_becomes_a_space():
    assert get_titles(preview_rows(HEADER, ["Office\r\nfire"])) == ["Office fire"]


def test_short_title_is_skipped_with_a_warning():
    assert preview_rows(HEADER, ["IT"]).warnings == [
        "Row 2: skipped “IT” because a title needs at least 3 characters"
    ]


def test_row_without_a_title_is_skipped_with_a_warning():
    assert preview_rows(HEADER, ["Fire"], ["", "Low ground"]).warnings == [
        "Row 3: skipped “Low ground” because there is no title"
    ]


def test_repeated_header_is_skipped_with_a_warning():
    assert preview_rows(HEADER, ["Fire"], HEADER, ["Flood"]).warnings == [
        "Row 3: skipped “Risk” because it repeats the header"
    ]


def test_unused_numbered_rows_share_one_warning():
    preview = preview_rows(["ID", "Risk"], [1, "Fire"], [2], [3], [4])

    assert preview.warnings == ["Rows 3–5: skipped because there is no title"]


@given(st.tuples(cell_texts, cell_texts, cell_texts))
def test_validation_changes_no_previewed_risk(row):
    risks = [risk.model_dump() for risk in preview_rows(HEADER, row).risks]

    assert [RiskInput(**risk).model_dump() for risk in risks] == risks


@given(st.lists(st.lists(st.sampled_from(["", "7", "IT", "Fire", "Flood", "Risk", "Total"]))))
def test_every_non_blank_row_is_a_risk_or_is_named_in_a_warning(rows):
    preview = preview_rows(HEADER, *rows)

    row_ranges = [re.findall(r"\d+", warning.partition(":")[0]) for warning in preview.warnings]
    skipped_count = sum(int(numbers[-1]) - int(numbers[0]) + 1 for numbers in row_ranges)
    assert len(preview.risks) + skipped_count == sum(any(row) for row in rows)

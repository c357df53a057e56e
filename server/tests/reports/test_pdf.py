from datetime import date
from io import BytesIO

import pytest
from pypdf import PdfReader

from riskdeck.reports.pdf.changes import group_largest_changes
from riskdeck.reports.pdf.renderer import render_report_pdf
from tests.support.reports import (
    build_action,
    build_closed_round,
    build_open_round,
    build_report,
    build_scored_risk,
    build_scored_risks,
    build_unscored_risk,
    read_pdf_pages,
)


def render_pages(report):
    return read_pdf_pages(render_report_pdf(report))


def render_section(report, heading, next_heading):
    return " ".join(render_pages(report)).split(heading)[1].split(next_heading)[0]


def render_document(report):
    return PdfReader(BytesIO(render_report_pdf(report)))


def test_sections_follow_the_order_of_a_board_paper():
    report = build_report(review_round=build_closed_round(number=3), review_description="Scope")

    assert [entry.title for entry in render_document(report).outline] == [
        "Top risks",
        "About this review",
        "Changes since round 2",
        "Low-consensus risks",
        "Open actions",
        "Risk register",
        "Method",
    ]


def test_first_round_has_no_changes():
    assert "Change" not in " ".join(render_pages(build_report()))


def test_first_page_lists_only_the_top_ten():
    first_page = render_pages(build_report(*build_scored_risks(30)))[0]

    assert "Top 10 of 30 scored risks" in first_page
    assert first_page.count("12.0 High") == 10


def test_top_ten_with_the_longest_titles_fits_on_the_first_page():
    risks = [build_scored_risk(rank, title="险" * 120) for rank in range(1, 11)]

    pages = render_pages(build_report(*risks, review_title="审" * 80))

    assert pages[0].count("12.0 High") == 10


def test_every_page_of_an_open_round_is_marked_interim():
    pages = render_pages(build_report(review_round=build_open_round()))

    assert ["Interim" in page for page in pages] == [True, True]


def test_closed_round_is_not_marked_interim():
    assert "Interim" not in " ".join(render_pages(build_report()))


def test_pages_are_numbered():
    first_page, second_page = render_pages(build_report())

    assert first_page.endswith("Page 1 of 2")
    assert second_page.endswith("Page 2 of 2")


def test_register_header_repeats_on_following_pages():
    pages = render_pages(build_report(*build_scored_risks(50)))

    assert pages[2].startswith("Rank Risk Likelihood Impact Score Band")


def test_register_separates_single_rater_and_unscored_risks():
    report = build_report(
        build_scored_risk(1), build_scored_risk(2, rater_count=1), build_unscored_risk()
    )

    register = render_section(report, "Risk register", "Method")

    assert "Rated by one person 2 Risk 2" in register
    assert "Not scored – Unscored risk" in register


def test_changes_are_counted_by_direction():
    risks = [build_scored_risk(previous_score=score) for score in (8, 9, 15, None)]
    report = build_report(*risks, review_round=build_closed_round(number=2))

    assert render_pages(report)[1].startswith(
        "Changes since round 1 "
        "Of 4 scored risks, 2 rose, 1 fell and 1 had no score in the previous round."
    )


def test_changes_list_the_five_largest_rises():
    risks = [build_scored_risk(rank, previous_score=12 - rank) for rank in range(1, 8)]

    [group] = group_largest_changes(build_report(*risks, review_round=build_closed_round(number=2)))

    assert group.heading == "Largest rises (5 of 7)"
    assert [risk.rank for risk in group.risks] == [7, 6, 5, 4, 3]


def test_low_consensus_section_lists_only_flagged_risks():
    report = build_report(build_scored_risk(1), build_scored_risk(2, is_low_consensus=True))

    section = render_section(report, "Low-consensus risks", "Open actions")

    assert "Risk 2" in section
    assert "Risk 1" not in section


def test_completed_actions_are_left_out():
    report = build_report(actions=[build_action(is_completed=True)])

    assert "No actions are open as of 8 January 2027." in render_pages(report)[1]


def test_overdue_action_is_marked():
    report = build_report(actions=[build_action(due_date=date(2027, 1, 7))])

    assert "Find a second supplier Risk 1 Mina 7 January 2027 Overdue" in render_pages(report)[1]


@pytest.mark.parametrize("text", ['#panic("x")', "*a* _b_ $c$ <d> @e ] \\ // f", "= 1 -- 2 ~ 3"])
def test_markup_in_users_text_is_printed_literally(text):
    report = build_report(
        build_scored_risk(title=text, description=text, category=text),
        review_title=text,
        review_description=text,
        actions=[build_action(text=text, risk_title=text, assignee_name=text)],
    )

    assert render_pages(report)[1].count(text) == 8


@pytest.mark.parametrize("title", ["Łódź", "Καθυστέρηση", "Задержка", "风险風險", "遅延のリスク"])
def test_title_in_a_supported_script_is_selectable_text(title):
    assert title in render_pages(build_report(build_scored_risk(title=title)))[0]


def test_chinese_title_embeds_the_bundled_font():
    first_page = render_document(build_report(review_title="风险")).pages[0]

    font_names = [font["/BaseFont"] for font in first_page["/Resources"]["/Font"].values()]
    assert any(name.endswith("NotoSansSC-Regular") for name in font_names)


@pytest.mark.parametrize("text", ["خطر", "위험", "a\x01\x1b\t\u202eb\uffff", "e" + "\u0301" * 60])
def test_characters_without_a_glyph_do_not_prevent_the_report(text):
    assert len(render_pages(build_report(build_scored_risk(title=text), review_title=text))) == 2

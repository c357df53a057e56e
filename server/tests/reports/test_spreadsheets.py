from datetime import date

import pytest

from riskdeck.reports.spreadsheets.csv_renderer import render_register_csv
from riskdeck.reports.spreadsheets.xlsx_renderer import render_register_xlsx
from tests.support.reports import (
    build_action,
    build_open_round,
    build_report,
    build_scored_risk,
    build_scored_risks,
    build_unscored_risk,
    read_csv_rows,
    read_workbook,
)


def render_sheet(report, name="Register"):
    return read_workbook(render_register_xlsx(report))[name]


def render_csv_row(report):
    return read_csv_rows(render_register_csv(report))[0]


def test_csv_has_a_byte_order_mark_one_header_row_and_a_row_per_risk():
    risk = build_scored_risk(title="Café, closed", description="No coffee", category="People")

    assert render_register_csv(build_report(risk)).decode() == (
        "\ufeffRank,Risk,Description,Category,Score,Band,Likelihood,Impact,Relevance %,Raters,"
        "Spread,Previous score,Trend,Flag,Round,Round status,Submissions\r\n"
        '1,"Café, closed",No coffee,People,12.0,High,3.0,4.0,100,3,1.5,,,,1,Closed,3\r\n'
    )


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("=1+1", "'=1+1"),
        ("+44 numbers", "'+44 numbers"),
        ("-5% margin", "'-5% margin"),
        ("@mentions", "'@mentions"),
        ("'=1+1", "''=1+1"),
        ("'Quoted' title", "'Quoted' title"),
    ],
)
def test_csv_escapes_text_that_a_spreadsheet_would_evaluate(text, expected):
    risk = build_scored_risk(title=text, description=text, category=text)

    row = render_csv_row(build_report(risk))

    assert [row["Risk"], row["Description"], row["Category"]] == [expected] * 3


def test_register_of_an_open_round_is_marked_interim():
    row = render_csv_row(build_report(review_round=build_open_round()))

    assert row["Round status"] == "Interim"


@pytest.mark.parametrize(
    ("fields", "expected"),
    [({"rater_count": 1}, "Rated by one person"), ({"is_low_consensus": True}, "Low consensus")],
)
def test_register_flags_scores_that_need_caution(fields, expected):
    assert render_csv_row(build_report(build_scored_risk(**fields)))["Flag"] == expected


def test_workbook_has_a_register_and_an_actions_sheet():
    assert read_workbook(render_register_xlsx(build_report())).sheetnames == ["Register", "Actions"]


def test_workbook_figures_are_numbers():
    [cells] = render_sheet(build_report())["E2:K2"]

    assert [cell.value for cell in cells] == [12, "High", 3, 4, 100, 3, 1.5]


def test_workbook_leaves_missing_figures_blank():
    [cells] = render_sheet(build_report(build_unscored_risk()))["E2:K2"]

    assert [cell.value for cell in cells] == [None, None, None, None, None, 0, None]


def test_workbook_freezes_the_header_and_titles():
    assert render_sheet(build_report()).freeze_panes == "C2"


def test_workbook_filter_covers_every_row():
    assert render_sheet(build_report(*build_scored_risks(3))).auto_filter.ref == "A1:Q4"


def test_workbook_colors_the_band():
    sheet = render_sheet(build_report(build_scored_risk(band="extreme")))

    assert sheet["F2"].fill.fgColor.rgb == "FFFF7979"


@pytest.mark.parametrize(
    "title", ["=1+1", "{=A1}", "007", "https://example.com", "<r><t>a & b</t></r>", "#N/A"]
)
def test_workbook_stores_users_text_as_text(title):
    cell = render_sheet(build_report(build_scored_risk(title=title)))["B2"]

    assert (cell.value, cell.data_type, cell.hyperlink) == (title, "s", None)


def test_actions_sheet_stores_the_due_date_as_a_date():
    report = build_report(actions=[build_action(due_date=date(2027, 2, 1))])

    assert render_sheet(report, "Actions")["D2"].value.date() == date(2027, 2, 1)


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"due_date": date(2027, 1, 8)}, "Open"),
        ({"due_date": date(2027, 1, 7)}, "Overdue"),
        ({"due_date": date(2027, 1, 7), "is_completed": True}, "Done"),
    ],
)
def test_actions_sheet_states_each_status(fields, expected):
    report = build_report(actions=[build_action(**fields)])

    assert render_sheet(report, "Actions")["E2"].value == expected

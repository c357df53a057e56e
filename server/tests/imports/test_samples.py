import pytest

from tests.support.imports import get_risk_tuples, preview_file, preview_text, read_sample

EXPECTED_RISKS = [
    ("Stock is lost in transit", "Pallets go missing, or arrive damaged.", "Operations"),
    (
        "Café supplier raises prices",
        "The “fixed” contract allows a rise of €2,000; nobody has budgeted for it.",
        "Operations",
    ),
    ("Staff decline to relocate", "The Zürich site adds an hour\nto most commutes.", "People"),
]
EXPECTED_TITLE_ONLY_RISKS = [(title, "", "") for title, _, _ in EXPECTED_RISKS]
CLEAN_TEXT = read_sample("clean.csv").decode()


@pytest.mark.parametrize(
    "filename",
    [
        "clean.csv",
        "semicolons-bom-blank-rows.csv",
        "windows-1252.csv",
        "utf-16-tabs.txt",
        "title-above-header.csv",
        "second-sheet-merged-cells.xlsx",
        "excel-97.xls",
    ],
)
def test_sample_gives_the_same_three_risks(filename):
    assert get_risk_tuples(preview_file(read_sample(filename), filename)) == EXPECTED_RISKS


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(CLEAN_TEXT.replace("\n", "\r"), id="carriage returns"),
        pytest.param(CLEAN_TEXT.rstrip(), id="no final line break"),
        pytest.param(CLEAN_TEXT.replace("é", "e\u0301"), id="decomposed accents"),
        pytest.param(CLEAN_TEXT.replace(" ", "\xa0"), id="no-break spaces"),
        pytest.param(CLEAN_TEXT.replace("transit", "\x1b[0mtran\u200bsit\x00"), id="invisibles"),
        pytest.param(CLEAN_TEXT.replace(',"', ', "'), id="space after the delimiter"),
        pytest.param(f"sep=,\n{CLEAN_TEXT}", id="separator line"),
        pytest.param(f"```csv\n{CLEAN_TEXT}```\n", id="code fence"),
    ],
)
def test_other_way_of_saving_gives_the_same_three_risks(text):
    assert get_risk_tuples(preview_file(text.encode())) == EXPECTED_RISKS


def test_first_line_of_a_list_file_is_not_a_header():
    preview = preview_file(read_sample("titles-only.txt"))

    assert get_risk_tuples(preview) == EXPECTED_TITLE_ONLY_RISKS


def test_first_line_of_a_pasted_list_is_not_a_header():
    preview = preview_text(read_sample("titles-only.txt").decode())

    assert get_risk_tuples(preview) == EXPECTED_TITLE_ONLY_RISKS


def test_long_title_is_shortened_at_a_word_and_becomes_the_description():
    start = (
        "There is a risk that the only trained forklift operators are moved to the other site "
        "during move week, which would"
    )

    preview = preview_file(read_sample("description-only-long-duplicate.csv"))

    assert get_risk_tuples(preview) == [
        ("Two leases overlap", "", ""),
        (f"{start}…", f"{start} delay loading by several days.", ""),
    ]


def test_warnings_name_the_shortened_row_and_the_duplicate_row():
    assert preview_file(read_sample("description-only-long-duplicate.csv")).warnings == [
        "Row 3: shortened the title to fit 120 characters and put its full text in the description",
        "Row 4: skipped “two leases overlap” because it is a duplicate of row 2",
    ]


def test_warnings_name_every_skipped_row_of_a_workbook():
    assert preview_file(read_sample("second-sheet-merged-cells.xlsx")).warnings == [
        "Row 2: skipped “Risk register” because it is above the header",
        "Row 4: skipped “Project” because it is above the header",
        "Row 12: skipped because there is no title",
        "Row 20: skipped “Reviewed monthly” because there is no title",
    ]


def test_blank_rows_cause_no_warning():
    assert preview_file(read_sample("semicolons-bom-blank-rows.csv")).warnings == []

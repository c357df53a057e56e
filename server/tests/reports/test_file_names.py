import pytest

from riskdeck.reports.file_names import build_content_disposition, build_file_name
from tests.support.reports import build_report


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Q3 Project", "Q3-Project-round-1-report.pdf"),
        ('../R&D: "50%"; a\\b', "R-D-50-a-b-round-1-report.pdf"),
        ("Café 风险", "Café-风险-round-1-report.pdf"),
        ("जोखिम", "जोखिम-round-1-report.pdf"),
        ("🔥?!", "round-1-report.pdf"),
    ],
)
def test_file_name_keeps_only_the_words_of_the_title(title, expected):
    assert build_file_name(build_report(review_title=title), "report.pdf") == expected


def test_longest_title_is_shortened_to_fit_a_file_system():
    file_name = build_file_name(build_report(review_title="险" * 80), "report.pdf")

    assert file_name == "险" * 53 + "-round-1-report.pdf"


def test_content_disposition_has_an_ascii_name_and_a_utf8_name():
    assert build_content_disposition("风-Café-report.pdf") == (
        "attachment; filename=\"Cafe-report.pdf\"; filename*=UTF-8''%E9%A3%8E-Caf%C3%A9-report.pdf"
    )

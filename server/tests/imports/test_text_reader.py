import pytest

from tests.support.imports import get_risk_tuples, get_titles, preview_file, preview_text


@pytest.mark.parametrize(
    "titles",
    [
        ["Fire, flood or storm", "Late, over budget", "Theft, fraud"],
        ["Costs rise by £2,000", "A fine of £10,000"],
        ["Supplier fails; no backup", "Server fails; no backup"],
        ["Legal, risk, audit and finance disagree", "Fire"],
        ["Tasks lack a scope, owner, date, priority or budget", "Fire"],
        ['"Fixed" prices rise', '"Unclosed quotation', "Fire", 'A 5" pipe bursts'],
        ["3.5 tonne van fails", "2 leases overlap", "-5% margin", "E. coli outbreak", "24/7 gap"],
        ["Risk of fire", "Key person risk", "Hazard", "Note: cash is low"],
    ],
)
def test_plain_list_keeps_one_unchanged_title_a_line(titles):
    assert get_titles(preview_text("\n".join(titles))) == titles


@pytest.mark.parametrize(
    ("first_marker", "second_marker"),
    [
        ("- ", "  - "),
        ("-", "-"),
        ("* ", "+ "),
        ("• ", "\t◦ "),
        ("•\t", "o\t"),
        ("\uf0b7\t", "\uf0b7\t"),
        ("- [ ] ", "- [x] "),
        ("1. ", "10. "),
        ("1.\t", "2.\t"),
        ("1)", "(2) "),
        ("1.1 ", "1.2 "),
        ("1 - ", "2 - "),
        ("a) ", "b) "),
        ("i. ", "ii. "),
        ("1、", "（2）"),
        ("", "- "),
    ],
)
def test_list_marker_is_not_part_of_the_title(first_marker, second_marker):
    preview = preview_text(f"{first_marker}Fire, smoke\n{second_marker}Flood")

    assert get_titles(preview) == ["Fire, smoke", "Flood"]


def test_single_column_csv_is_unquoted():
    preview = preview_text('Risk\n"Fire, flood"\n"The ""fixed"" price"\n')

    assert get_titles(preview) == ["Fire, flood", 'The "fixed" price']


@pytest.mark.parametrize("delimiter", ["\t", ",", ";"])
def test_rows_without_a_header_are_split_into_columns(delimiter):
    rows = [("Office fire", "The wiring is old", "Site"), ("Data leak", "Files are public", "IT")]

    preview = preview_text("\n".join(delimiter.join(row) for row in rows))

    assert get_risk_tuples(preview) == rows


def test_header_words_inside_a_cell_do_not_change_the_delimiter():
    preview = preview_text("Risk,Description\nPoor data,Missing; name; type; owner; date")

    assert get_risk_tuples(preview) == [("Poor data", "Missing; name; type; owner; date", "")]


def test_decimal_comma_in_pasted_rows_is_not_a_delimiter():
    assert get_titles(preview_text("Fire\t0,5\nFlood\t0,25")) == ["Fire", "Flood"]


def test_rows_copied_from_a_spreadsheet_keep_line_breaks_and_quotation_marks():
    preview = preview_text('Risk\tDescription\n"Fixed" price\tIt rises\nFire\t"Old\nwiring"\n')

    assert get_risk_tuples(preview) == [
        ('"Fixed" price', "It rises", ""),
        ("Fire", "Old\nwiring", ""),
    ]


def test_markdown_table_is_read():
    preview = preview_text("| Risk | Category |\n|---|:---:|\n| Fire, smoke | Site |")

    assert get_risk_tuples(preview) == [("Fire, smoke", "", "Site")]


def test_apostrophe_that_escapes_no_formula_is_kept():
    assert get_titles(preview_text("'Fixed' prices rise")) == ["'Fixed' prices rise"]


@pytest.mark.parametrize(
    ("title", "encoding"),
    [
        ("✅ Done", "utf-8"),
        ("Задержка поставки", "utf-8-sig"),
        ("Opóźnienie dostawy", "utf-16"),
        ("Não há água", "cp1252"),
        ("The supplier’s price rises by £2,000", "cp1252"),
        ("Opóźnienie dostawy części", "cp1250"),
        ("Zpoždění dodávky součástek", "cp1250"),
        ("Задержка поставки", "cp1251"),
        ("Καθυστέρηση παράδοσης", "cp1253"),
        ("Tedarikçi anlaşmayı bozar", "cp1254"),
        ("供应商延迟交货", "gbk"),
        ("供應商延遲交貨", "big5"),
        ("納期が遅れる", "cp932"),
    ],
)
def test_short_file_is_decoded(title, encoding):
    assert get_titles(preview_file(title.encode(encoding))) == [title]


def test_accent_at_the_end_of_a_long_file_is_decoded():
    text = "Risk,Description\n" + f"Fire,{'old wiring ' * 40}\n" * 900 + "Café closes,"

    assert get_titles(preview_file(text.encode("cp1252"))) == ["Fire", "Café closes"]

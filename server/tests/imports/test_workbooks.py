from tests.support.imports import (
    WorkbookBuilder,
    build_workbook,
    get_risk_tuples,
    get_titles,
    preview_file,
)

REGISTER = [["ID", "Risk"], [1, "Fire"]]


def test_register_is_suggested_over_a_longer_lookup_sheet():
    lookup = [["Category", "Description"], ["Site", "Buildings"], ["People", "Staff"]]

    assert preview_file(build_workbook(Lookup=lookup, Register=REGISTER)).sheet_index == 1


def test_sheet_named_as_the_register_is_suggested_over_a_fuller_example():
    example = [["ID", "Risk", "Category"], [1, "Sample risk", "Site"]]

    assert preview_file(build_workbook(Example=example, Risks=REGISTER)).sheet_index == 1


def test_sheet_with_only_a_header_is_not_suggested():
    template = [["ID", "Risk", "Description"]]

    assert preview_file(build_workbook(Template=template, Register=REGISTER)).sheet_index == 1


def test_hidden_sheet_is_not_suggested():
    workbook = WorkbookBuilder()
    workbook.add_rows(REGISTER).hide()
    workbook.add_rows(REGISTER).activate()

    assert preview_file(workbook.to_bytes()).sheet_index == 1


def test_chart_sheet_does_not_prevent_the_import():
    workbook = WorkbookBuilder()
    workbook.add_rows(REGISTER, "Register")
    chart = workbook.add_chart({"type": "bar"})
    chart.add_series({"values": "=Register!$A$2:$A$2"})
    workbook.add_chartsheet().set_chart(chart)

    assert get_titles(preview_file(workbook.to_bytes())) == ["Fire"]


def test_oversized_other_sheet_does_not_prevent_the_import():
    content = build_workbook(Data=[[1]] * 10_001, Register=REGISTER)

    assert get_titles(preview_file(content)) == ["Fire"]


def test_chosen_sheet_is_used():
    content = build_workbook(Open=REGISTER, Closed=[["Risk"], ["Flood"]])

    assert get_titles(preview_file(content, sheet_index=1)) == ["Flood"]


def test_chosen_empty_sheet_still_lists_the_other_sheets():
    preview = preview_file(build_workbook(Register=REGISTER, Empty=[]), sheet_index=1)

    assert (preview.risks, preview.sheets) == ([], ["Register", "Empty"])


def test_merged_category_applies_only_to_the_rows_that_it_spans():
    workbook = WorkbookBuilder()
    worksheet = workbook.add_rows([["Risk", "Category"], ["Fire"], ["Flood"], ["Theft"]])
    worksheet.merge_range("B2:B3", "Site")

    preview = preview_file(workbook.to_bytes())

    assert [risk.category for risk in preview.risks] == ["Site", "Site", ""]


def test_formula_gives_its_stored_result():
    workbook = WorkbookBuilder()
    workbook.add_rows([["Risk"]]).write_formula("A2", '="Office "&"fire"', None, "Office fire")

    assert get_titles(preview_file(workbook.to_bytes())) == ["Office fire"]


def test_whole_number_has_no_decimal_point():
    content = build_workbook(Register=[["Risk", "Category"], ["Fire", 2027]])

    assert get_risk_tuples(preview_file(content)) == [("Fire", "", "2027")]


def test_sheet_locked_against_editing_is_read():
    workbook = WorkbookBuilder()
    workbook.add_rows(REGISTER).protect("secret")

    assert get_titles(preview_file(workbook.to_bytes())) == ["Fire"]


def test_formatting_in_the_last_cell_of_a_sheet_is_ignored():
    workbook = WorkbookBuilder()
    workbook.add_rows(REGISTER).write_blank("XFD1048576", None, workbook.add_format({"bold": True}))

    assert get_titles(preview_file(workbook.to_bytes())) == ["Fire"]


def test_header_across_all_16384_columns_lists_the_first_100():
    header = ["Risk", *(f"Column{number}" for number in range(1, 16_384))]

    preview = preview_file(build_workbook(Register=[header, ["Fire"]]))

    assert (get_titles(preview), len(preview.columns)) == (["Fire"], 100)

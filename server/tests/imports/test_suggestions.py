import pytest

from tests.support.imports import get_risk_tuples, get_titles, preview_rows


@pytest.mark.parametrize(
    "header",
    [
        ["Risk #", "Risk category", "Risk description", "Risk"],
        ["risk_id", "risk_type", "details", "RiskName"],
        ["Ref", "Type of risk", "Description\nCause and effect", "Risk\ntitle *"],
        ["No.", "Category / Kategorie", "Description & impact", "Risk (what could happen)"],
        ["Raised by", "Main category", "Detailed description", "Identified risk"],
        ["Date raised", "Area", "Short description", "What could go wrong?"],
        ["Lfd. Nr.", "Risikofeld", "Kurzbeschreibung", "Identifiziertes Risiko"],
        ["Risiko-Nr.", "Risikokategorie", "Risikobeschreibung", "Risiko"],
        ["N°", "CATEGORIE", "Description du risque", "Intitulé du risque"],
        ["Código", "Categoría", "Descripción del riesgo", "Riesgo"],
        ["Codice", "Categoria di rischio", "Descrizione", "Rischio"],
        ["Nº", "Categoria", "Descrição do risco", "Nome do risco"],
        ["Nr", "Categorie", "Risico-omschrijving", "Risico"],
        ["Nr", "Riskkategori", "Riskbeskrivning", "Risk"],
        ["Lp.", "Kategoria ryzyka", "Opis ryzyka", "Nazwa ryzyka"],
        ["№", "Категория", "Описание риска", "Наименование риска"],
        ["风险编号", "风险类别", "风险描述", "风险名称"],
        ["編號", "風險類別", "風險說明（原因）", "風險"],
    ],
)
def test_columns_are_recognised_by_their_headers(header):
    preview = preview_rows(header, ["R-1", "Site", "Old wiring", "Office fire"])

    assert get_risk_tuples(preview) == [("Office fire", "Old wiring", "Site")]


def test_header_words_in_the_rows_above_the_header_are_ignored():
    preview = preview_rows(
        ["Risks"], ["Title", "Warehouse move"], ["Owner", "Ada"], ["Ref", "Risk"], [1, "Fire"]
    )

    assert preview.header_row_index == 3


def test_value_that_is_a_header_word_does_not_make_a_header():
    preview = preview_rows(["Office fire", "Site"], ["Data leak", "Threat"])

    assert preview.header_row_index is None


def test_risk_column_of_identifiers_is_not_the_title():
    preview = preview_rows(["Risk", "Description"], ["R-001", "Fire"], ["R-002", "Flood"])

    assert get_titles(preview) == ["Fire", "Flood"]


def test_risk_column_of_ratings_is_not_the_title():
    preview = preview_rows(["Hazard", "Risk"], ["Fire", "Very high"], ["Flood", "Low"])

    assert get_titles(preview) == ["Fire", "Flood"]


def test_repeating_threat_column_is_not_the_title():
    preview = preview_rows(["Threat", "Risk statement"], ["Storm", "Outage"], ["Storm", "Flood"])

    assert get_titles(preview) == ["Outage", "Flood"]


def test_duplicates_do_not_disqualify_a_title_column():
    preview = preview_rows(["Title", "Description"], ["Fire", "Old wiring"], ["Fire", "Arson"])

    assert get_titles(preview) == ["Fire"]


def test_risk_column_is_preferred_to_a_name_column():
    assert get_titles(preview_rows(["Name", "Risk"], ["Ada", "Fire"])) == ["Fire"]


def test_category_column_is_preferred_to_a_type_column():
    preview = preview_rows(["Risk", "Type", "Category"], ["Fire", "Threat", "Site"])

    assert preview.category_column_index == 2


def test_unknown_title_header_falls_back_to_the_first_text_column():
    preview = preview_rows(["ID", "Owner", "Our worry"], [1, "Ada", "Fire"])

    assert get_risk_tuples(preview) == [("Fire", "", "")]


def test_repeating_column_is_not_the_title():
    preview = preview_rows(["Site", "Office fire"], ["Site", "Cellar floods"], ["IT", "Data leak"])

    assert get_titles(preview) == ["Office fire", "Cellar floods", "Data leak"]


def test_chosen_header_row_is_used():
    preview = preview_rows(["Kockázat"], ["Tűz az irodában"], header_row_index=0)

    assert get_titles(preview) == ["Tűz az irodában"]


def test_cleared_header_row_is_imported_as_a_risk():
    preview = preview_rows(["Hazard"], ["Fire"], header_row_index=-1)

    assert (preview.header_row_index, get_titles(preview)) == (None, ["Hazard", "Fire"])


def test_chosen_columns_are_used():
    preview = preview_rows(
        ["Risk", "Cause", "Effect", "Team"],
        ["Fire", "Old wiring", "Closure", "Site"],
        title_column_index=1,
        description_column_index=2,
        category_column_index=3,
    )

    assert get_risk_tuples(preview) == [("Old wiring", "Closure", "Site")]


def test_cleared_column_is_not_imported():
    preview = preview_rows(["Risk", "Category"], ["Fire", "Site"], category_column_index=-1)

    assert (preview.category_column_index, preview.risks[0].category) == (None, "")


def test_column_chosen_as_the_title_is_not_suggested_as_the_description():
    preview = preview_rows(["Risk", "Description"], ["Fire", "Old wiring"], title_column_index=1)

    assert get_risk_tuples(preview) == [("Old wiring", "", "")]

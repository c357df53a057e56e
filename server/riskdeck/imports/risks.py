"""Converts a table's rows into risks that a library accepts, with a warning for each loss."""

from riskdeck.imports.row_warnings import RowWarning, create_skip_warning
from riskdeck.imports.schemas import ImportedRisk
from riskdeck.imports.sheets import Row
from riskdeck.imports.tables import ColumnMapping, Table
from riskdeck.imports.truncation import truncate_text
from riskdeck.libraries.schemas import (
    MAX_CATEGORY_LENGTH,
    MAX_RISK_DESCRIPTION_LENGTH,
    MAX_RISK_TITLE_LENGTH,
    MIN_RISK_TITLE_LENGTH,
)
from riskdeck.libraries.titles import get_title_key
from riskdeck.schemas import (
    MAX_NORMALIZED_LENGTH,
    normalize_multi_line_text,
    normalize_single_line_text,
)


def extract_risks(
    table: Table, mapping: ColumnMapping
) -> tuple[list[ImportedRisk], list[RowWarning]]:
    risks = []
    warnings = [create_skip_warning(row, "it is above the header") for row in table.preamble_rows]
    row_indexes_by_title_key: dict[str, int] = {}
    for row in table.data_rows:
        risk, messages = create_risk(*mapping.get_texts(row))
        if is_repeated_header(row, table.header_row, mapping):
            warnings.append(create_skip_warning(row, "it repeats the header", risk.title))
        elif reason := get_skip_reason(risk.title, row_indexes_by_title_key):
            warnings.append(create_skip_warning(row, reason, risk.title))
        else:
            risks.append(risk)
            row_indexes_by_title_key[get_title_key(risk.title)] = row.index
            warnings += [RowWarning(row.index, message) for message in messages]
    warnings += [create_skip_warning(row, "it is below the table") for row in table.footer_rows]
    return risks, warnings


def is_repeated_header(row: Row, header_row: Row | None, mapping: ColumnMapping) -> bool:
    if header_row is None or mapping.title_index not in header_row.cells:
        return False
    return mapping.get_texts(row) == mapping.get_texts(header_row)


def get_skip_reason(title: str, row_indexes_by_title_key: dict[str, int]) -> str | None:
    if not title:
        return "there is no title"
    if len(title) < MIN_RISK_TITLE_LENGTH:
        return f"a title needs at least {MIN_RISK_TITLE_LENGTH} characters"
    original_row_index = row_indexes_by_title_key.get(get_title_key(title))
    if original_row_index is not None:
        return f"it is a duplicate of row {original_row_index + 1}"
    return None


def create_risk(title: str, description: str, category: str) -> tuple[ImportedRisk, list[str]]:
    """Return a risk within the length limits, and a message for each truncated field."""
    title = normalize_single_line_text(title[:MAX_NORMALIZED_LENGTH])
    description = normalize_multi_line_text(description[:MAX_NORMALIZED_LENGTH])
    category = normalize_single_line_text(category[:MAX_NORMALIZED_LENGTH])
    messages = []
    if len(title) > MAX_RISK_TITLE_LENGTH:
        if not description.startswith(title):
            description = f"{title}\n{description}".strip()
        messages.append(
            f"shortened the title to fit {MAX_RISK_TITLE_LENGTH} characters "
            "and put its full text in the description"
        )
    if len(description) > MAX_RISK_DESCRIPTION_LENGTH:
        messages.append(
            f"shortened the description to fit {MAX_RISK_DESCRIPTION_LENGTH} characters"
        )
    if len(category) > MAX_CATEGORY_LENGTH:
        messages.append(f"shortened the category to fit {MAX_CATEGORY_LENGTH} characters")
    risk = ImportedRisk(
        title=truncate_text(title, MAX_RISK_TITLE_LENGTH),
        description=truncate_text(description, MAX_RISK_DESCRIPTION_LENGTH),
        category=truncate_text(category, MAX_CATEGORY_LENGTH),
    )
    return risk, messages

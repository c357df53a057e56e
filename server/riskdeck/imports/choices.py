"""Lists the columns and header rows that the preview lets the user choose from."""

from xlsxwriter.utility import xl_col_to_name

from riskdeck.imports.schemas import ImportColumn, ImportRow
from riskdeck.imports.sheets import (
    CANDIDATE_COLUMN_COUNT,
    CANDIDATE_ROW_COUNT,
    Row,
    group_by_column,
)
from riskdeck.imports.tables import ColumnMapping, Table
from riskdeck.imports.truncation import create_excerpt

MAX_EXCERPT_LENGTH = 80


def list_columns(table: Table, mapping: ColumnMapping) -> list[ImportColumn]:
    """Return the first non-blank columns, and always those of `mapping`."""
    headers = table.header_row.cells if table.header_row else {}
    samples = {index: texts[0] for index, texts in group_by_column(table.data_rows).items()}
    first_indexes = sorted(headers | samples)[:CANDIDATE_COLUMN_COUNT]
    mapped_indexes = (mapping.title_index, mapping.description_index, mapping.category_index)
    indexes = {index for index in (*first_indexes, *mapped_indexes) if index is not None}
    return [
        ImportColumn(
            index=index,
            letter=xl_col_to_name(index),
            header=create_excerpt(headers.get(index, ""), MAX_EXCERPT_LENGTH),
            sample=create_excerpt(samples.get(index, ""), MAX_EXCERPT_LENGTH),
        )
        for index in sorted(indexes)
    ]


def list_header_candidates(rows: list[Row]) -> list[ImportRow]:
    return [
        ImportRow(
            index=row.index,
            text=create_excerpt(" · ".join(row.cells.values()), MAX_EXCERPT_LENGTH),
        )
        for row in rows[:CANDIDATE_ROW_COUNT]
    ]

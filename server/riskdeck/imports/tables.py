"""Locates the table of risks: the user's choices where given, suggestions for the rest."""

from dataclasses import dataclass

from riskdeck.imports.columns import ColumnSuggester
from riskdeck.imports.footers import split_footer
from riskdeck.imports.headers import ColumnRole, find_header_row, is_register_name, score_header_row
from riskdeck.imports.schemas import NO_INDEX, ImportOptions
from riskdeck.imports.sheets import Row, Sheet


@dataclass(frozen=True)
class Table:
    preamble_rows: list[Row]
    header_row: Row | None
    data_rows: list[Row]
    footer_rows: list[Row]


@dataclass(frozen=True)
class ColumnMapping:
    title_index: int
    description_index: int | None
    category_index: int | None

    def get_texts(self, row: Row) -> tuple[str, str, str]:
        return (
            row.get_text(self.title_index),
            row.get_text(self.description_index),
            row.get_text(self.category_index),
        )


def suggest_sheet_index(sheets: list[Sheet]) -> int:
    """Return the index of the first visible sheet with data that has the best name and header."""
    return max(range(len(sheets)), key=lambda index: score_sheet(sheets[index]))


def score_sheet(sheet: Sheet) -> tuple[bool, bool, bool, int]:
    table = locate_table(sheet.rows, header_row_index=None)
    header_score = score_header_row(table.header_row) if table.header_row else 0
    is_named_register = header_score > 0 and is_register_name(sheet.name)
    return bool(table.data_rows), not sheet.is_hidden, is_named_register, header_score


def locate_table(rows: list[Row], header_row_index: int | None) -> Table:
    header_row = select_header_row(rows, header_row_index)
    boundary_index = header_row.index if header_row else NO_INDEX
    preamble_rows = [row for row in rows if row.index < boundary_index]
    data_rows, footer_rows = split_footer([row for row in rows if row.index > boundary_index])
    return Table(preamble_rows, header_row, data_rows, footer_rows)


def select_header_row(rows: list[Row], header_row_index: int | None) -> Row | None:
    if header_row_index is None:
        return find_header_row(rows)
    if header_row_index == NO_INDEX:
        return None
    blank_row = Row(header_row_index, cells={})
    return next((row for row in rows if row.index == header_row_index), blank_row)


def map_columns(table: Table, options: ImportOptions) -> ColumnMapping:
    suggester = ColumnSuggester(table.header_row, table.data_rows)
    title_index = options.title_column_index
    description_index = options.description_column_index
    category_index = options.category_column_index
    if title_index is None:
        title_index = suggester.suggest_title_column({description_index, category_index})
    if description_index is None:
        description_index = suggester.suggest_optional_column(
            ColumnRole.DESCRIPTION, title_index, {category_index}
        )
    if category_index is None:
        category_index = suggester.suggest_optional_column(
            ColumnRole.CATEGORY, title_index, {description_index}
        )
    return ColumnMapping(
        title_index,
        None if description_index == NO_INDEX else description_index,
        None if category_index == NO_INDEX else category_index,
    )

"""The sparse table of text that every file format is read into."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from riskdeck.invisible_text import remove_invisible_text

MAX_ROW_COUNT = 10_000
MAX_CELL_COUNT = 200_000
# Only this many non-blank rows can be the header, and this many non-blank columns be suggested.
CANDIDATE_ROW_COUNT = 30
CANDIDATE_COLUMN_COUNT = 100


@dataclass
class Row:
    """A non-blank row. `cells` maps a column index to non-empty text, in column order."""

    index: int
    cells: dict[int, str]

    def get_text(self, column_index: int | None) -> str:
        return "" if column_index is None else self.cells.get(column_index, "")


@dataclass
class Sheet:
    name: str
    rows: list[Row]
    is_truncated: bool = False
    is_hidden: bool = False


def create_sheet(name: str, records: Iterable[Sequence[object]]) -> Sheet:
    """Collect the non-blank `records`, truncating at `MAX_ROW_COUNT` or `MAX_CELL_COUNT`."""
    rows: list[Row] = []
    cell_count = 0
    for row_index, values in enumerate(records):
        if not any(values):
            continue
        cell_count += len(values) - values.count("")
        if len(rows) == MAX_ROW_COUNT or cell_count > MAX_CELL_COUNT:
            return Sheet(name, rows, is_truncated=True)
        cells = {
            column_index: text
            for column_index, value in enumerate(values)
            if value != "" and (text := format_cell(value))
        }
        if cells:
            rows.append(Row(row_index, cells))
    return Sheet(name, rows)


def format_cell(value: object) -> str:
    # Workbooks store every number as a float with 15 significant digits.
    text = f"{value:.15g}" if isinstance(value, float) else str(value)
    return remove_invisible_text(text).strip()


def group_by_column(rows: Iterable[Row]) -> dict[int, list[str]]:
    """Map each candidate column's index, in ascending order, to its non-empty texts."""
    columns: dict[int, list[str]] = {}
    for row in rows:
        for column_index, text in row.cells.items():
            columns.setdefault(column_index, []).append(text)
    return dict(sorted(columns.items())[:CANDIDATE_COLUMN_COUNT])

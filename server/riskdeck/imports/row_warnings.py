"""Words the warnings about skipped and shortened rows."""

from dataclasses import dataclass

from riskdeck.imports.columns import is_identifier
from riskdeck.imports.sheets import Row
from riskdeck.imports.truncation import create_excerpt

MAX_QUOTATION_LENGTH = 40


@dataclass(frozen=True)
class RowWarning:
    row_index: int
    message: str


def create_skip_warning(row: Row, reason: str, title: str = "") -> RowWarning:
    """Quote `title` or the row's first words, since the user cannot see the file on the phone."""
    text = title or next((text for text in row.cells.values() if not is_identifier(text)), "")
    quotation = f" “{create_excerpt(text, MAX_QUOTATION_LENGTH)}”" if text else ""
    return RowWarning(row.index, f"skipped{quotation} because {reason}")


def format_warnings(warnings: list[RowWarning]) -> list[str]:
    """Return one sentence for each run of adjacent rows with the same message, in row order."""
    runs: list[list[RowWarning]] = []
    for warning in sorted(warnings, key=lambda warning: warning.row_index):
        if runs and runs[-1][-1] == RowWarning(warning.row_index - 1, warning.message):
            runs[-1].append(warning)
        else:
            runs.append([warning])
    return [
        f"{format_row_range(run[0].row_index, run[-1].row_index)}: {run[0].message}" for run in runs
    ]


def format_row_range(first_index: int, last_index: int) -> str:
    if first_index == last_index:
        return f"Row {first_index + 1}"
    return f"Rows {first_index + 1}–{last_index + 1}"

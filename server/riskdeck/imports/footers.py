"""Separates a table's rows from the legends, notes and totals below it."""

from itertools import pairwise

from riskdeck.imports import header_words
from riskdeck.imports.columns import is_identifier
from riskdeck.imports.headers import MAX_HEADER_LENGTH, fold_text, parse_words
from riskdeck.imports.sheets import Row

FOOTER_WORDS = parse_words(header_words.FOOTER_WORDS)
# A legend has a term and its meaning.
LEGEND_CELL_COUNT = 2


def split_footer(rows: list[Row]) -> tuple[list[Row], list[Row]]:
    """Return the data rows and the footer rows of `rows`, which start below the header."""
    # In a plain list, nothing distinguishes a footer from a risk.
    if all(len(row.cells) == 1 for row in rows):
        return rows, []
    blocks = split_at_blank_rows(rows)
    table_cell_counts = {len(row.cells) for row in blocks[0]}
    while len(blocks) > 1 and is_footer_block(blocks[-1], table_cell_counts):
        blocks.pop()
    data_rows = [row for block in blocks for row in block]
    while len(data_rows) > 1 and is_footer_row(data_rows[-1]):
        data_rows.pop()
    return data_rows, rows[len(data_rows) :]


def split_at_blank_rows(rows: list[Row]) -> list[list[Row]]:
    blocks = [[rows[0]]]
    for previous_row, row in pairwise(rows):
        if row.index > previous_row.index + 1:
            blocks.append([])
        blocks[-1].append(row)
    return blocks


def is_footer_block(block: list[Row], table_cell_counts: set[int]) -> bool:
    """Return whether the rows after a blank row fill too few cells to continue the table."""
    cell_count = max(len(row.cells) for row in block)
    if has_footer_label(block[0]):
        return cell_count <= LEGEND_CELL_COUNT or cell_count < max(table_cell_counts)
    # Each row of a sign-off has a label such as "Approved by:".
    if all(any(text.endswith(":") for text in row.cells.values()) for row in block):
        return cell_count < min(table_cell_counts)
    # Risks that are not yet assessed also fill fewer cells, but rarely as few as half.
    return cell_count <= min(LEGEND_CELL_COUNT, min(table_cell_counts) / 2)


def is_footer_row(row: Row) -> bool:
    """Return whether a row that touches the table holds only a footer label and numbers."""
    _, *other_texts = row.cells.values()
    return has_footer_label(row) and all(is_identifier(text) for text in other_texts)


def has_footer_label(row: Row) -> bool:
    first_text, *_ = row.cells.values()
    label = fold_text(first_text[:MAX_HEADER_LENGTH]).partition(":")[0]
    return "".join(label.split()) in FOOTER_WORDS

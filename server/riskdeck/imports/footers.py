"""Separates a table's rows from the legends, notes and totals below it."""

from itertools import pairwise

from riskdeck.imports import header_words
from riskdeck.imports.headers import MAX_HEADER_LENGTH, fold_text
from riskdeck.imports.sheets import Row

FOOTER_WORDS = fold_text(header_words.FOOTER_WORDS).split()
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
    while len(data_rows) > 1 and is_labelled_footer(data_rows[-1:], table_cell_counts):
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
    # Risks that are not yet assessed also fill fewer cells, but rarely as few as half.
    is_narrow = get_max_cell_count(block) <= min(LEGEND_CELL_COUNT, min(table_cell_counts) / 2)
    return is_narrow or is_labelled_footer(block, table_cell_counts)


def is_labelled_footer(block: list[Row], table_cell_counts: set[int]) -> bool:
    """Return whether `block` starts with a word such as "Legend" and has no full table row."""
    first_text = next(iter(block[0].cells.values()))
    label = fold_text(first_text[:MAX_HEADER_LENGTH]).partition(":")[0].strip()
    max_footer_cell_count = max(LEGEND_CELL_COUNT, max(table_cell_counts) - 1)
    return label in FOOTER_WORDS and get_max_cell_count(block) <= max_footer_cell_count


def get_max_cell_count(rows: list[Row]) -> int:
    return max(len(row.cells) for row in rows)

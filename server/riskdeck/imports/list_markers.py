"""Removes the bullets and numbering of a plain list."""

import re

from riskdeck.imports.sheets import Row

MARKER_PATTERN = re.compile(
    r"""
    (?: [•◦▪▫■□●○‣⁃·・►▶➢➤→✓✔☐☑\uf0a7\uf0b7]   # the last two are Word's symbol-font bullets
      | [-–—*+] (?=\s)
      | - (?=[^\W\d])                          # "-Fire", but not "-5% margin"
      | \(? \d{1,4} (?:\.\d+){0,4} [.)] (?!\d) # "1.", "(1)" and "1.2.", but not "3.5 tonne van"
      | （? \d{1,4} [）、．]
    ) \s* (?: \[[ xX]\] \s* )?                 # a Markdown checkbox
    """,
    re.VERBOSE,
)
# "a)", "iv.", "1.2", "1 -" and Word's "o" can also start a title, as in "E. coli outbreak".
AMBIGUOUS_MARKER_PATTERN = re.compile(
    r"(?:\(?(?:[a-zA-Z]|[ivx]+|[IVX]+)[.)]|\d+(?:\.\d+){1,4}|\d{1,3} ?[-–:]|o)\s+"
)


def remove_list_markers(rows: list[Row]) -> None:
    """Strip each row's marker. Ambiguous markers count only in a list that is mostly marked."""
    texts = [row.cells[0] for row in rows]
    marked_count = sum(match_marker(text) is not None for text in texts)
    is_mostly_marked = marked_count > max(1, len(texts) / 2)
    for row, text in zip(rows, texts, strict=True):
        marker = match_marker(text) if is_mostly_marked else MARKER_PATTERN.match(text)
        if marker and marker.end() < len(text):
            row.cells[0] = text[marker.end() :]


def match_marker(text: str) -> re.Match[str] | None:
    return MARKER_PATTERN.match(text) or AMBIGUOUS_MARKER_PATTERN.match(text)

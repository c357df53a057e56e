"""Suggests which columns hold the title, description and category."""

import re
from statistics import fmean

from riskdeck.imports.headers import ColumnRole, match_header
from riskdeck.imports.sheets import Row, group_by_column

MIN_DISTINCT_TITLE_RATIO = 0.7
# A number, date, bullet or id such as "R-001".
IDENTIFIER_PATTERN = re.compile(r"[\W\d]+|[a-zA-Z]\W?|(?=.*\d)[!-~]+")


class ColumnSuggester:
    """Goes by the header's words where it knows them, and otherwise by the columns' values."""

    def __init__(self, header_row: Row | None, data_rows: list[Row]) -> None:
        headers = header_row.cells if header_row else {}
        self.matches = {
            index: match for index, text in headers.items() if (match := match_header(text))
        }
        self.columns = group_by_column(data_rows)
        self.text_indexes = [
            index for index, texts in self.columns.items() if is_text_column(texts)
        ]

    def suggest_title(self, used_indexes: set[int | None]) -> int:
        named_indexes = self.find_named(ColumnRole.TITLE) + self.find_named(ColumnRole.DESCRIPTION)
        unnamed_indexes = sorted(
            (index for index in self.columns if index not in self.matches),
            key=lambda index: is_repetitive_column(self.columns[index]),
        )
        return min(
            [*named_indexes, *unnamed_indexes] or self.columns,
            key=lambda index: (index in used_indexes, index not in self.text_indexes),
            default=0,
        )

    def suggest_optional(
        self, role: ColumnRole, title_index: int, used_indexes: set[int | None]
    ) -> int | None:
        indexes = self.find_named(role) if self.matches else self.find_by_length(role, title_index)
        return next((index for index in indexes if index not in {title_index, *used_indexes}), None)

    def find_named(self, role: ColumnRole) -> list[int]:
        """Return the indexes of the columns whose header names `role`, best match first."""
        indexes = [index for index, match in self.matches.items() if match.role is role]
        return sorted(indexes, key=lambda index: self.matches[index].rank)

    def find_by_length(self, role: ColumnRole, title_index: int) -> list[int]:
        """Take descriptions to be longer than titles, and categories to be shorter."""
        title_length = self.get_mean_length(title_index)
        longer_indexes = [
            index for index in self.text_indexes if self.get_mean_length(index) > title_length
        ]
        if role is ColumnRole.DESCRIPTION:
            return longer_indexes
        return sorted(set(self.text_indexes) - set(longer_indexes))

    def get_mean_length(self, column_index: int) -> float:
        return fmean(len(text) for text in self.columns.get(column_index, [""]))


def is_identifier(text: str) -> bool:
    return IDENTIFIER_PATTERN.fullmatch(text) is not None


def is_text_column(texts: list[str]) -> bool:
    return sum(is_identifier(text) for text in texts) <= len(texts) / 2


def is_repetitive_column(texts: list[str]) -> bool:
    return len(set(texts)) / len(texts) < MIN_DISTINCT_TITLE_RATIO

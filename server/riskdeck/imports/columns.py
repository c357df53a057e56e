"""Suggests which columns hold the title, description and category."""

import re
from statistics import fmean

from riskdeck.imports.headers import ColumnRole, match_header
from riskdeck.imports.sheets import CANDIDATE_COLUMN_COUNT, Row, group_by_column

MIN_DISTINCT_TITLE_RATIO = 0.7
# A number, date, bullet or id such as "R-001".
IDENTIFIER_PATTERN = re.compile(r"[\W\d]+|[a-zA-Z]\W?|(?=.*\d)[!-~]+")
RATING_PATTERN = re.compile(r"(very )?(low|medium|moderate|high|critical|extreme)", re.IGNORECASE)


class ColumnSuggester:
    """Goes by the header's words where it knows them, and otherwise by the columns' values."""

    def __init__(self, header_row: Row | None, data_rows: list[Row]) -> None:
        headers = list(header_row.cells.items())[:CANDIDATE_COLUMN_COUNT] if header_row else []
        self.matches = {index: match for index, text in headers if (match := match_header(text))}
        self.columns = group_by_column(data_rows)
        self.text_indexes = [
            index for index, texts in self.columns.items() if is_text_column(texts)
        ]

    def suggest_title_column(self, used_indexes: set[int | None]) -> int:
        named_indexes = [
            *self.find_columns_by_header(ColumnRole.TITLE),
            *self.find_columns_by_header(ColumnRole.DESCRIPTION),
        ]
        unnamed_indexes = [index for index in self.columns if index not in self.matches]
        named_indexes.sort(key=self.is_grouping_column)
        unnamed_indexes.sort(key=self.is_grouping_column)
        return min(
            [*named_indexes, *unnamed_indexes] or self.columns,
            key=lambda index: (index in used_indexes, index not in self.text_indexes),
            default=0,
        )

    def suggest_optional_column(
        self, role: ColumnRole, title_index: int, used_indexes: set[int | None]
    ) -> int | None:
        indexes = (
            self.find_columns_by_header(role)
            if self.matches
            else self.find_columns_by_length(role, title_index)
        )
        return next((index for index in indexes if index not in {title_index, *used_indexes}), None)

    def find_columns_by_header(self, role: ColumnRole) -> list[int]:
        """Return the indexes of the columns whose header names `role`, best match first."""
        indexes = [index for index, match in self.matches.items() if match.role is role]
        return sorted(indexes, key=lambda index: self.matches[index].rank)

    def find_columns_by_length(self, role: ColumnRole, title_index: int) -> list[int]:
        """Take descriptions to be longer than titles, and categories to be shorter."""
        title_length = self.get_mean_length(title_index)
        longer_indexes = [
            index for index in self.text_indexes if self.get_mean_length(index) > title_length
        ]
        if role is ColumnRole.DESCRIPTION:
            return longer_indexes
        return sorted(set(self.text_indexes) - set(longer_indexes))

    def is_grouping_column(self, column_index: int) -> bool:
        """Return whether a column's values repeat, under a vague header such as "Threat"."""
        match = self.matches.get(column_index)
        if match and match.is_explicit_title:
            return False
        texts = self.columns.get(column_index, [])
        return len(set(texts)) < MIN_DISTINCT_TITLE_RATIO * len(texts)

    def get_mean_length(self, column_index: int) -> float:
        return fmean(len(text) for text in self.columns.get(column_index, [""]))


def is_identifier(text: str) -> bool:
    return IDENTIFIER_PATTERN.fullmatch(text) is not None


def is_text_column(texts: list[str]) -> bool:
    code_count = sum(bool(is_identifier(text) or RATING_PATTERN.fullmatch(text)) for text in texts)
    return code_count <= len(texts) / 2

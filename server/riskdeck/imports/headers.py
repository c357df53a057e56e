"""Recognises header cells, and the header row of a sheet."""

import re
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass
from enum import Enum, auto
from itertools import islice

from riskdeck.imports import header_words
from riskdeck.imports.sheets import CANDIDATE_COLUMN_COUNT, CANDIDATE_ROW_COUNT, Row

MAX_HEADER_LENGTH = 80


class ColumnRole(Enum):
    TITLE = auto()
    DESCRIPTION = auto()
    CATEGORY = auto()
    OTHER = auto()


@dataclass(frozen=True)
class HeaderMatch:
    role: ColumnRole
    rank: int
    has_risk_word: bool

    @property
    def is_explicit_title(self) -> bool:
        """Whether the header says "Title" or "Risk", rather than only "Name" or "Threat"."""
        is_title_word = self.rank < WORDS_BY_ROLE[ColumnRole.TITLE].index("risk")
        return self.role is ColumnRole.TITLE and (is_title_word or self.has_risk_word)


def fold_text(text: str) -> str:
    """Return `text` without letter case, accents or full-width forms."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    return "".join(char for char in decomposed_text if not unicodedata.combining(char))


WORDS_BY_ROLE = {
    ColumnRole.TITLE: fold_text(header_words.TITLE_WORDS).split(),
    ColumnRole.DESCRIPTION: fold_text(header_words.DESCRIPTION_WORDS).split(),
    ColumnRole.CATEGORY: fold_text(header_words.CATEGORY_WORDS).split(),
    ColumnRole.OTHER: fold_text(header_words.OTHER_WORDS).split(),
}
STOP_WORDS = header_words.STOP_WORDS.split()
# Without word boundaries, so that it also matches inside German, Dutch and Chinese compounds.
RISK_WORD_PATTERN = re.compile(
    "|".join(sorted(fold_text(header_words.RISK_WORDS).split(), key=len, reverse=True))
)
# Starts a hint, translation or second subject: "Risk (what could happen)", "Risk / Risiko".
SUFFIX_PATTERN = re.compile(r"[(\[/&]| and ")


def match_header(text: str) -> HeaderMatch | None:
    label = SUFFIX_PATTERN.split(fold_text(text[:MAX_HEADER_LENGTH]))[0]
    # A line break either wraps the label or starts a hint.
    return match_label(label) or match_label(label.partition("\n")[0])


def match_label(label: str) -> HeaderMatch | None:
    remainder, risk_word_count = RISK_WORD_PATTERN.subn(" ", label)
    key = "".join(word for word in re.findall(r"[^\W_]+|#", remainder) if word not in STOP_WORDS)
    if risk_word_count and not key:
        key = "risk"
    for role, words in WORDS_BY_ROLE.items():
        if key in words:
            return HeaderMatch(role, words.index(key), has_risk_word=risk_word_count > 0)
    return None


def match_headers(texts: Iterable[str]) -> set[HeaderMatch]:
    candidate_texts = islice(texts, CANDIDATE_COLUMN_COUNT)
    return {match for text in candidate_texts if (match := match_header(text))}


def score_header_row(row: Row) -> int:
    """Score 1 per recognised cell, 1 more if its column is imported, 2 more if it says "risk"."""
    return sum(
        1 + (match.role is not ColumnRole.OTHER) + 2 * match.has_risk_word
        for match in match_headers(row.cells.values())
    )


def find_header_row(rows: list[Row]) -> Row | None:
    candidates = []
    max_cell_count = 0
    for row in rows[:CANDIDATE_ROW_COUNT]:
        # One recognised word may be a value, unless its row is the widest so far.
        min_match_count = 1 if len(row.cells) > max_cell_count else 2
        if len(match_headers(row.cells.values())) >= min_match_count:
            candidates.append(row)
        max_cell_count = max(max_cell_count, len(row.cells))
    return max(candidates, key=lambda row: (score_header_row(row), len(row.cells)), default=None)

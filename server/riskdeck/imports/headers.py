"""Recognises header cells, the header row of a sheet, and the name of a register's sheet."""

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


def parse_words(word_table: str) -> list[str]:
    return fold_text(word_table).replace("-", "").split()


def build_alternation(word_table: str) -> str:
    return "|".join(sorted(parse_words(word_table), key=len, reverse=True))


WORDS_BY_ROLE = {
    ColumnRole.TITLE: parse_words(header_words.TITLE_WORDS),
    ColumnRole.DESCRIPTION: parse_words(header_words.DESCRIPTION_WORDS),
    ColumnRole.CATEGORY: parse_words(header_words.CATEGORY_WORDS),
    ColumnRole.OTHER: parse_words(header_words.OTHER_WORDS),
}
STOP_WORDS = parse_words(header_words.STOP_WORDS)
REGISTER_WORDS = parse_words(header_words.REGISTER_WORDS)
# Without word boundaries, so that these also match inside German, Dutch and Chinese compounds.
RISK_WORD_PATTERN = re.compile(build_alternation(header_words.RISK_WORDS))
QUALIFIERS = build_alternation(header_words.QUALIFIER_WORDS)
QUALIFIER_PATTERN = re.compile(f"^(?:{QUALIFIERS})|(?:{QUALIFIERS})$")
# Starts a hint, translation or second subject: "Risk (what could happen)", "Risk / Risiko".
SUFFIX_PATTERN = re.compile(r"[(\[/&]| and ")


def match_header(text: str) -> HeaderMatch | None:
    label = SUFFIX_PATTERN.split(fold_text(text[:MAX_HEADER_LENGTH]))[0]
    # A line break either wraps the label or starts a hint.
    return match_label(label) or match_label(label.partition("\n")[0])


def match_label(label: str) -> HeaderMatch | None:
    key = get_label_key(label)
    for role, words in WORDS_BY_ROLE.items():
        if key in words:
            has_risk_word = RISK_WORD_PATTERN.search(label) is not None
            return HeaderMatch(role, words.index(key), has_risk_word)
    return None


def get_label_key(label: str) -> str:
    """Reduce a folded `label` to the form in which the word tables list it."""
    remainder, risk_word_count = RISK_WORD_PATTERN.subn(" ", label)
    words = [word for word in re.findall(r"[^\W_]+|#", remainder) if word not in STOP_WORDS]
    key = QUALIFIER_PATTERN.sub("", "".join(words))
    return "risk" if risk_word_count and not key else key


def is_register_name(sheet_name: str) -> bool:
    return get_label_key(fold_text(sheet_name[:MAX_HEADER_LENGTH])) in REGISTER_WORDS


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

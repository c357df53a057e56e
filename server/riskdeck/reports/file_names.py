"""Download names derived from a review's title."""

import re
import unicodedata
from urllib.parse import quote

from riskdeck.reports.report import Report

# File systems allow 255 bytes in a name, and a title's 80 characters can take 320.
MAX_TITLE_BYTES = 160


def build_file_name(report: Report, suffix: str) -> str:
    """Return, for example, "Q3-Project-round-2-matrix.png" for `suffix` "matrix.png"."""
    title = report.review_title.encode()[:MAX_TITLE_BYTES].decode(errors="ignore")
    words = "".join(char if _is_word_character(char) else " " for char in title).split()
    return "-".join([*words, "round", str(report.review_round.number), suffix])


def build_content_disposition(file_name: str) -> str:
    """Return an RFC 6266 header value for a `file_name` from `build_file_name`."""
    ascii_name = unicodedata.normalize("NFD", file_name).encode("ascii", "ignore").decode()
    ascii_name = re.sub("-+", "-", ascii_name).lstrip("-")
    return f"attachment; filename=\"{ascii_name}\"; filename*=UTF-8''{quote(file_name)}"


def _is_word_character(character: str) -> bool:
    """Whether `character` is a letter, a combining mark or a number, in any script."""
    return unicodedata.category(character)[0] in "LMN"

"""Cleans typed and imported text alike, so that an export imports back with the same titles."""

import re

# Terminal colour codes, control characters other than line breaks and tabs, soft hyphens,
# zero-width spaces, byte-order marks and lone surrogates.
INVISIBLE_TEXT_PATTERN = re.compile(
    r"\x1b\[[\d;]*m|[\x00-\x08\x0e-\x1f\x7f\xad\u200b\ufeff\ud800-\udfff]"
)
SPACE_PATTERN = re.compile(r"[\t\xa0]")


def remove_invisible_text(text: str) -> str:
    """Return `text` without invisible characters, and with tabs and no-break spaces as spaces."""
    return SPACE_PATTERN.sub(" ", INVISIBLE_TEXT_PATTERN.sub("", text))

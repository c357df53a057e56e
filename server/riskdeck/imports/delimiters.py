"""Distinguishes a delimited table from a plain list.

`csv.Sniffer` cannot: it takes the commas in a list of sentences for delimiters.
"""

import csv
import re
from io import StringIO
from itertools import islice

from riskdeck.imports.headers import ColumnRole, match_headers
from riskdeck.imports.list_markers import match_marker
from riskdeck.imports.sheets import CANDIDATE_ROW_COUNT

TAB = "\t"
DELIMITERS = (TAB, ";", ",", "|")
# Below the field size limit of the csv module, so that parsing a sample cannot fail.
SAMPLE_LENGTH = 100_000
# What follows a comma or semicolon in a sentence: a space, or the thousands of "2,000".
PROSE_CONTINUATION_PATTERN = re.compile(r' (?!")|\d{3}\b')


def detect_delimiter(text: str) -> str | None:
    """Return the field delimiter of `text`, or None if `text` is a plain list."""
    samples = {delimiter: parse_sample(text, delimiter) for delimiter in DELIMITERS}
    # The earliest header decides, since a later cell can list header words too.
    for record_index in range(CANDIDATE_ROW_COUNT):
        for delimiter, records in samples.items():
            if record_index < len(records) and is_header_record(records[record_index]):
                return delimiter
    for delimiter in (";", ","):
        records = samples[delimiter]
        if sum(is_csv_record(fields) for fields in records) > len(records) / 2:
            return delimiter
    return TAB if any(is_tsv_record(fields) for fields in samples[TAB]) else None


def parse_sample(text: str, delimiter: str) -> list[list[str]]:
    records = csv.reader(StringIO(text[:SAMPLE_LENGTH]), delimiter=delimiter)
    return list(islice(filter(any, records), CANDIDATE_ROW_COUNT))


def is_header_record(fields: list[str]) -> bool:
    matches = match_headers(fields)
    return len(matches) > 1 and any(match.role is not ColumnRole.OTHER for match in matches)


def is_csv_record(fields: list[str]) -> bool:
    return (
        len(fields) > 1
        and not any(TAB in field for field in fields)
        and not any(PROSE_CONTINUATION_PATTERN.match(field) for field in fields[1:])
    )


def is_tsv_record(fields: list[str]) -> bool:
    """Ignore the tabs that indent a list item or follow its marker."""
    line = TAB.join(fields).strip()
    marker = match_marker(line)
    return TAB in (line[marker.end() :] if marker else line)

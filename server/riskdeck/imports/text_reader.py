"""Reads CSV, TSV and plain lists, from a file or from pasted text."""

import csv
import re
from collections.abc import Iterator
from io import StringIO

from charset_normalizer import from_bytes

from riskdeck.errors import ApiError, ErrorCode
from riskdeck.imports.delimiters import TAB, detect_delimiter
from riskdeck.imports.list_markers import remove_list_markers
from riskdeck.imports.sheets import Sheet, create_sheet

# With more candidates, charset_normalizer mistakes short Windows-1252 files for other code pages.
ENCODINGS = ["utf_8", "utf_16", "cp1252", "gb2312"]
# The default of 0.2 rejects short texts that are dense with accents or emoji.
MAX_MESS_RATIO = 0.5
SHEET_NAME = "Sheet 1"
NOT_TEXT_DETAIL = "This file's format or text encoding cannot be read. Save it as XLSX or CSV UTF-8"

# PDF, RTF, HTML and XML documents decode as text, but their lines are not rows.
DOCUMENT_PATTERN = re.compile(r"\s*(?:%PDF|\{\\rtf|<(?:\?xml|!doctype|html|table))", re.IGNORECASE)
# A code fence, a horizontal rule, or the rule below a table's header.
MARKDOWN_RULE_PATTERN = re.compile(r"^(?:```\w*|[|: ]*+-[-|: ]*)$", re.MULTILINE)
# CSV exports, including Riskdeck's, put an apostrophe before text that looks like a formula.
FORMULA_ESCAPE_PATTERN = re.compile(r"'+[=+\-@]")


def decode_text(content: bytes) -> str:
    matches = from_bytes(content, cp_isolation=ENCODINGS, threshold=MAX_MESS_RATIO)
    # `matches.best()` ranks Windows-1252 above valid UTF-8 for some short texts.
    match = min(matches, key=lambda match: match.encoding != "utf_8", default=None)
    if match is None or DOCUMENT_PATTERN.match(str(match)):
        raise ApiError(ErrorCode.INVALID_INPUT, NOT_TEXT_DETAIL)
    return str(match)


def read_text(text: str) -> Sheet:
    text = MARKDOWN_RULE_PATTERN.sub("", text.replace("\r\n", "\n").replace("\r", "\n"))
    if delimiter := detect_delimiter(text):
        return create_sheet(SHEET_NAME, parse_records(text, delimiter))
    # A list is parsed too, because a spreadsheet quotes the cells of a single column.
    records = ([" ".join(fields).strip()] for fields in parse_records(text, TAB))
    sheet = create_sheet(SHEET_NAME, records)
    remove_list_markers(sheet.rows)
    return sheet


def parse_records(text: str, delimiter: str) -> Iterator[list[str]]:
    lines = StringIO(text).readlines()
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    while (line_index := reader.line_num) < len(lines):
        try:
            yield [unescape_formula(field) for field in next(reader)]
        except csv.Error as error:
            if delimiter != TAB:
                detail = f"Line {line_index + 1} cannot be read. Check its quotation marks"
                raise ApiError(ErrorCode.INVALID_INPUT, detail) from error
            # Typed lists and rows copied from a spreadsheet do not escape their quotation marks.
            for line in lines[line_index : reader.line_num]:
                yield line.split(TAB)


def unescape_formula(field: str) -> str:
    return field[1:] if FORMULA_ESCAPE_PATTERN.match(field) else field

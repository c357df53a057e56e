"""Reads CSV, TSV and plain lists, from a file or from pasted text."""

import csv
import re
from collections.abc import Iterator
from io import StringIO

import chardet

from riskdeck.errors import ApiError, ErrorCode
from riskdeck.imports.delimiters import TAB, detect_delimiter
from riskdeck.imports.list_markers import remove_list_markers
from riskdeck.imports.sheets import Sheet, create_sheet

ENCODINGS = [
    *("ascii", "utf-8", "utf-8-sig", "utf-16", "utf-16-le"),
    # What Excel's plain "CSV" writes in European, Chinese and Japanese locales.
    *("cp1250", "cp1251", "cp1252", "cp1253", "cp1254", "gb18030", "big5", "cp932"),
]
SHEET_NAME = "Sheet 1"
NOT_TEXT_DETAIL = "This file’s format or text encoding cannot be read. Save it as XLSX or CSV UTF-8"

# RTF, HTML and XML documents decode as text, but their lines are not rows.
DOCUMENT_PATTERN = re.compile(r"\s*(?:\{\\rtf|<(?:\?xml|!doctype|html|table))", re.IGNORECASE)
# A code fence, a horizontal rule, or the rule below a table's header.
MARKDOWN_RULE_PATTERN = re.compile(r"^(?:```\w*|[|: ]*+-[-|: ]*)$", re.MULTILINE)
# CSV exports, including Riskdeck's, put an apostrophe before text that looks like a formula.
FORMULA_ESCAPE_PATTERN = re.compile(r"'+[=+\-@]")


def decode_text(content: bytes) -> str:
    encoding = chardet.detect(
        content, max_bytes=len(content), include_encodings=ENCODINGS, no_match_encoding=None
    )["encoding"]
    # chardet accepts a file that ends in the middle of a character.
    if encoding is None or DOCUMENT_PATTERN.match(text := content.decode(encoding, "replace")):
        raise ApiError(ErrorCode.INVALID_INPUT, NOT_TEXT_DETAIL)
    return text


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

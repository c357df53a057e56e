"""The register as a CSV file."""

import csv
import re
from io import StringIO

from riskdeck.reports.report import Report
from riskdeck.reports.spreadsheets.columns import CellValue, build_register_columns

# Text that is already escaped is escaped again, so that the importer can remove exactly one
# apostrophe and get the original back.
FORMULA_PATTERN = re.compile(r"'*[=+\-@]")


def render_register_csv(report: Report) -> bytes:
    columns = build_register_columns(report)
    output = StringIO()
    writer = csv.writer(output)
    writer.writerow(column.header for column in columns)
    for row in zip(*(column.values for column in columns), strict=True):
        writer.writerow(map(_escape_formula, row))
    # Without a byte-order mark, Excel reads the file in the system's legacy encoding.
    return output.getvalue().encode("utf-8-sig")


def _escape_formula(value: CellValue) -> CellValue:
    if isinstance(value, str) and FORMULA_PATTERN.match(value):
        return f"'{value}"
    return value

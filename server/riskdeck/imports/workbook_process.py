"""A child process that reads a workbook from stdin and writes its sheets to stdout as JSON.

calamine allocates the whole rectangle between a sheet's outermost values, so a file of a few
kilobytes can request gigabytes, and a failed allocation aborts the process. Running it here, under
a memory limit, protects the server. This module avoids the web stack's imports to start quickly.
"""

import json
import sys
from dataclasses import asdict
from io import BytesIO

from python_calamine import CalamineError, CalamineWorkbook, SheetVisibleEnum

from riskdeck.imports.exit_codes import ExitCode
from riskdeck.imports.sheets import Row, Sheet, create_sheet

MAX_MEMORY_SIZE = 256 * 1024 * 1024

CellRange = tuple[tuple[int, int], tuple[int, int]]


def convert_workbook() -> ExitCode:
    try:
        sheets = read_sheets(sys.stdin.buffer.read())
        sys.stdout.write(json.dumps([asdict(sheet) for sheet in sheets]))
    except MemoryError:
        return ExitCode.TOO_LARGE
    except CalamineError as error:
        # calamine has no exception class for its limit on a sheet's rectangle.
        return ExitCode.TOO_LARGE if "Cell limit" in str(error) else ExitCode.UNREADABLE
    return ExitCode.SUCCESS


def read_sheets(content: bytes) -> list[Sheet]:
    workbook = CalamineWorkbook.from_filelike(BytesIO(content))
    sheets = []
    for sheet_index, metadata in enumerate(workbook.sheets_metadata):
        worksheet = workbook.get_sheet_by_index(sheet_index, load_merged_cells=True)
        sheet = create_sheet(metadata.name, worksheet.to_python(skip_empty_area=False))
        sheet.is_hidden = metadata.visible != SheetVisibleEnum.Visible
        fill_merged_cells(sheet.rows, worksheet.merged_cell_ranges)
        sheets.append(sheet)
    return sheets


def fill_merged_cells(rows: list[Row], merged_ranges: list[CellRange]) -> None:
    """Copy each merged cell's text into the other non-blank rows that the cell spans."""
    rows_by_index = {row.index: row for row in rows}
    for (first_row_index, column_index), (last_row_index, _) in merged_ranges:
        first_row = rows_by_index.get(first_row_index)
        if first_row is None or column_index not in first_row.cells:
            continue
        merged_cell = {column_index: first_row.cells[column_index]}
        for row_index in range(first_row_index + 1, last_row_index + 1):
            if row := rows_by_index.get(row_index):
                row.cells = dict(sorted((row.cells | merged_cell).items()))


def limit_memory() -> None:
    # Only Linux enforces a limit on the address space.
    if sys.platform == "linux":
        import resource

        resource.setrlimit(resource.RLIMIT_AS, (MAX_MEMORY_SIZE, MAX_MEMORY_SIZE))
        # A core dump would write the user's workbook to disk.
        resource.setrlimit(resource.RLIMIT_CORE, (0, 0))


if __name__ == "__main__":
    limit_memory()
    sys.exit(convert_workbook())

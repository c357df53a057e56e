"""Builds the preview of an import. These functions block, so call them off the event loop."""

from riskdeck.errors import ApiError, ErrorCode
from riskdeck.imports.choices import list_columns, list_header_candidates
from riskdeck.imports.risks import extract_risks
from riskdeck.imports.row_warnings import format_warnings
from riskdeck.imports.schemas import ImportOptions, ImportPreview
from riskdeck.imports.sheets import MAX_CELL_COUNT, MAX_ROW_COUNT, Sheet
from riskdeck.imports.tables import locate_table, map_columns, suggest_sheet_index
from riskdeck.imports.text_reader import decode_text, read_text
from riskdeck.imports.workbook_reader import WORKBOOK_SIGNATURES, read_workbook
from riskdeck.libraries.schemas import MAX_RISK_COUNT

EMPTY_DETAIL = "There is nothing to import: the file or text is empty"
TOO_MANY_RISKS_DETAIL = (
    f"A library holds at most {MAX_RISK_COUNT:,} risks. Split this list and import each part"
)
SHEET_TOO_LARGE_DETAIL = (
    f"This sheet is over the limit of {MAX_ROW_COUNT:,} filled rows or {MAX_CELL_COUNT:,} "
    f"filled cells. A library holds at most {MAX_RISK_COUNT:,} risks"
)


def preview_file(content: bytes, filename: str, options: ImportOptions) -> ImportPreview:
    if not content:
        raise ApiError(ErrorCode.INVALID_INPUT, EMPTY_DETAIL)
    if content.startswith(WORKBOOK_SIGNATURES) or filename.lower().endswith(".xlsx"):
        return preview_sheets(read_workbook(content), options)
    return preview_text(decode_text(content), options)


def preview_text(text: str, options: ImportOptions) -> ImportPreview:
    return preview_sheets([read_text(text)], options)


def preview_sheets(sheets: list[Sheet], options: ImportOptions) -> ImportPreview:
    sheet_index = select_sheet_index(sheets, options.sheet_index)
    sheet = sheets[sheet_index]
    if sheet.is_truncated:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, SHEET_TOO_LARGE_DETAIL)
    table = locate_table(sheet.rows, options.header_row_index)
    mapping = map_columns(table, options)
    risks, warnings = extract_risks(table, mapping)
    if len(risks) > MAX_RISK_COUNT:
        raise ApiError(ErrorCode.INVALID_INPUT, TOO_MANY_RISKS_DETAIL)
    return ImportPreview(
        risks=risks,
        warnings=format_warnings(warnings),
        sheets=[sheet.name for sheet in sheets],
        columns=list_columns(table, mapping),
        rows=list_header_candidates(sheet.rows),
        sheet_index=sheet_index,
        header_row_index=table.header_row.index if table.header_row else None,
        title_column_index=mapping.title_index,
        description_column_index=mapping.description_index,
        category_column_index=mapping.category_index,
    )


def select_sheet_index(sheets: list[Sheet], sheet_index: int | None) -> int:
    if not any(sheet.rows or sheet.is_truncated for sheet in sheets):
        raise ApiError(ErrorCode.INVALID_INPUT, EMPTY_DETAIL)
    if sheet_index is None:
        return suggest_sheet_index(sheets)
    if sheet_index >= len(sheets):
        detail = f"This file has no sheet {sheet_index + 1}"
        raise ApiError(ErrorCode.INVALID_INPUT, detail, field="sheetIndex")
    return sheet_index

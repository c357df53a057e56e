"""The register and the action list as an Excel workbook."""

from datetime import date
from io import BytesIO

from xlsxwriter import Workbook
from xlsxwriter.worksheet import Worksheet

from riskdeck.reports import theme, wording
from riskdeck.reports.report import Report
from riskdeck.reports.spreadsheets.columns import (
    Column,
    build_action_columns,
    build_register_columns,
)

A4_PAPER_INDEX = 9
HEADER_ROW_HEIGHT = 24
HEADER_STYLE = {
    "bold": True,
    "font_color": theme.PAGE_COLOR,
    "bg_color": theme.HEADING_COLOR,
    "valign": "vcenter",
}
CELL_STYLE = {"valign": "vcenter", "bottom": 1, "bottom_color": theme.DIVIDER_COLOR}
# "@" is Excel's Text format: the cell stays text even after someone edits it.
TEXT_STYLE = {**CELL_STYLE, "num_format": "@", "text_wrap": True}


def render_register_xlsx(report: Report) -> bytes:
    output = BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        columns = build_register_columns(report)
        register = _add_sheet(workbook, "Register", columns)
        register.freeze_panes(1, 2)
        register.set_header(f"&L{wording.describe_round(report)}")
        _color_bands(workbook, register, columns, report)
        _add_sheet(workbook, "Actions", build_action_columns(report)).freeze_panes(1, 0)
    return output.getvalue()


def _add_sheet(workbook: Workbook, name: str, columns: list[Column]) -> Worksheet:
    sheet = workbook.add_worksheet(name)
    for column_index, column in enumerate(columns):
        _write_column(workbook, sheet, column_index, column)
    sheet.set_row(0, HEADER_ROW_HEIGHT)
    sheet.autofilter(0, 0, len(columns[0].values), len(columns) - 1)
    sheet.set_paper(A4_PAPER_INDEX)
    sheet.set_landscape()
    sheet.fit_to_pages(1, 0)
    sheet.repeat_rows(0)
    sheet.set_footer("&RPage &P of &N")
    return sheet


def _write_column(workbook: Workbook, sheet: Worksheet, column_index: int, column: Column) -> None:
    alignment = {"align": "center" if column.number_format else "left"}
    number_style = {**CELL_STYLE, **alignment, "num_format": column.number_format}
    cell_format = workbook.add_format(number_style if column.number_format else TEXT_STYLE)
    header_format = workbook.add_format({**HEADER_STYLE, **alignment})
    sheet.set_column(column_index, column_index, column.width)
    sheet.write_string(0, column_index, column.header, header_format)
    # Worksheet.write would turn text that starts with "=" or "http" into a formula or a link.
    for row_index, value in enumerate(column.values, start=1):
        if value is None or value == "":
            sheet.write_blank(row_index, column_index, None, cell_format)
        elif isinstance(value, str):
            sheet.write_string(row_index, column_index, value, cell_format)
        elif isinstance(value, date):
            sheet.write_datetime(row_index, column_index, value, cell_format)
        else:
            sheet.write_number(row_index, column_index, value, cell_format)


def _color_bands(
    workbook: Workbook, sheet: Worksheet, columns: list[Column], report: Report
) -> None:
    column_index = [column.header for column in columns].index("Band")
    band_formats = {
        band: workbook.add_format({**TEXT_STYLE, "bold": True, "bg_color": color})
        for band, color in theme.BAND_COLORS.items()
    }
    for row_index, risk in enumerate(report.risks, start=1):
        if risk.band is not None:
            label = risk.band.capitalize()
            sheet.write_string(row_index, column_index, label, band_formats[risk.band])

from io import BytesIO
from pathlib import Path

from xlsxwriter import Workbook

from riskdeck.imports import service
from riskdeck.imports.schemas import ImportOptions
from riskdeck.imports.sheets import create_sheet

SAMPLE_DIRECTORY = Path(__file__).parents[1] / "imports" / "samples"
IMPORT_PATH = "/libraries/import"


def read_sample(filename):
    return (SAMPLE_DIRECTORY / filename).read_bytes()


def preview_file(content, filename="register", **options):
    return service.preview_file(content, filename, ImportOptions(**options))


def preview_text(text, **options):
    return service.preview_text(text, ImportOptions(**options))


def preview_rows(*rows, **options):
    return service.preview_sheets([create_sheet("Register", rows)], ImportOptions(**options))


def get_titles(preview):
    return [risk.title for risk in preview.risks]


def get_risk_tuples(preview):
    return [(risk.title, risk.description, risk.category) for risk in preview.risks]


class WorkbookBuilder(Workbook):
    def __init__(self):
        self.output = BytesIO()
        super().__init__(self.output, {"in_memory": True})

    def add_rows(self, rows, sheet_name=None):
        """Add a sheet that holds `rows`, and return it."""
        worksheet = self.add_worksheet(sheet_name)
        for row_index, values in enumerate(rows):
            worksheet.write_row(row_index, 0, values)
        return worksheet

    def to_bytes(self):
        self.close()
        return self.output.getvalue()


def build_workbook(**rows_by_sheet_name):
    workbook = WorkbookBuilder()
    for sheet_name, rows in rows_by_sheet_name.items():
        workbook.add_rows(rows, sheet_name)
    return workbook.to_bytes()


async def post_file(client, content, filename="register", **fields):
    return await client.post(IMPORT_PATH, files={"file": (filename, content)}, data=fields)


async def post_text(client, text, **fields):
    return await client.post(IMPORT_PATH, files={"text": (None, text)}, data=fields)

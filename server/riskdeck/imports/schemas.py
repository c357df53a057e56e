from typing import Annotated

from fastapi import UploadFile
from pydantic import Field

from riskdeck.schemas import InputModel, OutputModel

NO_INDEX = -1
# The last row of an Excel sheet.
MAX_INDEX = 1_048_575

Index = Annotated[int, Field(ge=0, le=MAX_INDEX)]
ClearableIndex = Annotated[int, Field(ge=NO_INDEX, le=MAX_INDEX)]


class ImportOptions(InputModel):
    sheet_index: Index | None = None
    header_row_index: ClearableIndex | None = None
    title_column_index: Index | None = None
    description_column_index: ClearableIndex | None = None
    category_column_index: ClearableIndex | None = None


class ImportInput(ImportOptions):
    """A `file` or pasted `text`. An omitted index is suggested by the server; -1 means none."""

    file: UploadFile | None = None
    text: str | None = None


class ImportedRisk(OutputModel):
    title: str
    description: str
    category: str


class ImportColumn(OutputModel):
    index: int
    letter: str
    header: str
    sample: str


class ImportRow(OutputModel):
    index: int
    text: str


class ImportPreview(OutputModel):
    risks: list[ImportedRisk]
    warnings: list[str]
    sheets: list[str]
    columns: list[ImportColumn]
    rows: list[ImportRow] = Field(description="The first non-blank rows: the header candidates.")
    sheet_index: int
    header_row_index: int | None
    title_column_index: int
    description_column_index: int | None
    category_column_index: int | None

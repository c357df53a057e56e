import sys
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from PIL import Image

from riskdeck.errors import ApiError
from riskdeck.imports import workbook_reader
from tests.support.imports import (
    WorkbookBuilder,
    preview_file,
    preview_rows,
    preview_text,
    read_sample,
)

WORKBOOK = read_sample("second-sheet-merged-cells.xlsx")


def build_archive(entry_name, content):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr(entry_name, content)
    return output.getvalue()


def build_image():
    output = BytesIO()
    Image.linear_gradient("L").save(output, "PNG")
    return output.getvalue()


def build_list(risk_count):
    return "\n".join(f"Supplier {number} fails" for number in range(risk_count))


@pytest.mark.parametrize("content", [b"", b" \r\n\r\n", b"\xef\xbb\xbf"])
def test_empty_file_is_refused(content):
    with pytest.raises(ApiError, match="is empty"):
        preview_file(content)


def test_password_protected_workbook_is_refused():
    with pytest.raises(ApiError, match="password-protected"):
        preview_file(read_sample("password-protected.xlsx"))


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(WORKBOOK[:2000], id="truncated"),
        pytest.param(build_archive("word/document.xml", "<document/>"), id="Word document"),
        pytest.param(b"Access denied", id="text"),
    ],
)
def test_unreadable_workbook_is_refused(content):
    with pytest.raises(ApiError, match="damaged or is not an Excel workbook"):
        preview_file(content, "register.XLSX")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_image(), id="PNG"),
        pytest.param(b"%PDF-1.7\n1 0 obj\n", id="PDF"),
        pytest.param(b"<!DOCTYPE html>\n<p>Sign in</p>", id="HTML"),
    ],
)
def test_other_file_format_is_refused(content):
    with pytest.raises(ApiError, match="Save it as XLSX or CSV"):
        preview_file(content)


def test_unclosed_quotation_mark_in_a_csv_names_its_line():
    with pytest.raises(ApiError, match="Line 3 cannot be read"):
        preview_text('Risk,Category\nFire,Site\n"Flood,Site\nTheft,Site\n')


def test_1000_risks_are_accepted():
    assert len(preview_text(build_list(1_000)).risks) == 1_000


def test_1001_risks_are_refused():
    with pytest.raises(ApiError, match="at most 1,000 risks"):
        preview_text(build_list(1_001))


def test_sheet_over_the_row_limit_is_refused():
    with pytest.raises(ApiError, match="10,000 filled rows"):
        preview_text("Fire\n" * 10_001)


def test_sheet_over_the_cell_limit_is_refused():
    with pytest.raises(ApiError, match="200,000 filled cells"):
        preview_rows(["Fire"] * 200_001)


def test_workbook_over_50_mb_unpacked_is_refused():
    content = build_archive("xl/worksheets/sheet1.xml", b" " * (50 * 1024 * 1024 + 1))

    with pytest.raises(ApiError, match="50 MB when unpacked"):
        preview_file(content)


@pytest.mark.skipif(sys.platform != "linux", reason="Only Linux enforces the memory limit")
@pytest.mark.parametrize("cell", ["XFD1048576", "Z1048576", "XFD1000"])
def test_value_too_far_from_the_table_to_fit_in_memory_is_refused(cell):
    workbook = WorkbookBuilder()
    workbook.add_rows([["Risk"], ["Fire"]]).write(cell, "x")

    with pytest.raises(ApiError, match="stray value far from the table"):
        preview_file(workbook.to_bytes())


def test_workbook_that_exceeds_the_timeout_is_refused(monkeypatch):
    monkeypatch.setattr(workbook_reader, "TIMEOUT_SECONDS", 0)

    with pytest.raises(ApiError, match="too many rows and columns"):
        preview_file(WORKBOOK)

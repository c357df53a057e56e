"""Reads a workbook in a child process, and names the cause when that fails."""

import signal
import subprocess
import sys
from io import BytesIO
from pathlib import Path
from zipfile import BadZipFile, ZipFile

from pydantic import TypeAdapter

from riskdeck.body_limit import MEGABYTE
from riskdeck.errors import ApiError, ErrorCode
from riskdeck.imports.exit_codes import ExitCode
from riskdeck.imports.sheets import Sheet

MAX_UNPACKED_SIZE = 50 * MEGABYTE
TIMEOUT_SECONDS = 10
PACKAGE_PARENT_DIRECTORY = Path(__file__).parents[2]
# Not imported, so that calamine stays out of the server's memory.
PROCESS_MODULE_NAME = "riskdeck.imports.workbook_process"

ZIP_SIGNATURE = b"PK\x03\x04"
# The container of XLS files and of encrypted XLSX files.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
WORKBOOK_SIGNATURES = (ZIP_SIGNATURE, COMPOUND_FILE_SIGNATURE)
# Given bytes rather than a path, calamine reports an encrypted workbook as an unknown format.
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")

UNREADABLE_DETAIL = "This file is damaged or is not an Excel workbook. Save it again as XLSX or CSV"
PASSWORD_DETAIL = "This workbook is password-protected. Save a copy without the password"
UNPACKED_SIZE_DETAIL = (
    f"This workbook is over the limit of {MAX_UNPACKED_SIZE // MEGABYTE} MB when unpacked. "
    "Copy the risks into a new workbook"
)
TOO_LARGE_DETAIL = (
    "This workbook spans too many rows and columns, perhaps because of a stray value far from "
    "the table. Copy the risks into a new workbook"
)

SHEETS_ADAPTER = TypeAdapter(list[Sheet])


def read_workbook(content: bytes) -> list[Sheet]:
    if content.startswith(COMPOUND_FILE_SIGNATURE) and ENCRYPTED_STREAM_NAME in content:
        raise ApiError(ErrorCode.INVALID_INPUT, PASSWORD_DETAIL)
    if content.startswith(ZIP_SIGNATURE):
        check_unpacked_size(content)
    try:
        process = subprocess.run(
            [sys.executable, "-m", PROCESS_MODULE_NAME],
            cwd=PACKAGE_PARENT_DIRECTORY,
            input=content,
            capture_output=True,
            timeout=TIMEOUT_SECONDS,
        )
    except subprocess.TimeoutExpired as error:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, TOO_LARGE_DETAIL) from error

    if process.returncode == ExitCode.SUCCESS:
        return SHEETS_ADAPTER.validate_json(process.stdout)
    if process.returncode in (ExitCode.TOO_LARGE, -signal.SIGABRT):
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, TOO_LARGE_DETAIL)
    raise ApiError(ErrorCode.INVALID_INPUT, UNREADABLE_DETAIL)


def check_unpacked_size(content: bytes) -> None:
    try:
        with ZipFile(BytesIO(content)) as archive:
            unpacked_size = sum(entry.file_size for entry in archive.infolist())
    except (BadZipFile, NotImplementedError, ValueError) as error:
        raise ApiError(ErrorCode.INVALID_INPUT, UNREADABLE_DETAIL) from error
    if unpacked_size > MAX_UNPACKED_SIZE:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, UNPACKED_SIZE_DETAIL)

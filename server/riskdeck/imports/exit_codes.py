from enum import IntEnum


class ExitCode(IntEnum):
    """The outcomes of `workbook_process`."""

    SUCCESS = 0
    UNREADABLE = 10
    TOO_LARGE = 11

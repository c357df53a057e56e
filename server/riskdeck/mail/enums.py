from enum import StrEnum


class EmailKind(StrEnum):
    SIGN_IN_CODE = "sign_in_code"
    INVITE = "invite"
    ROUND_START = "round_start"
    REMINDER = "reminder"
    MATRIX = "matrix"


class EmailStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"

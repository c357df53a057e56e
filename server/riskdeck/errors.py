from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field

from riskdeck.schemas import OutputModel


class ErrorCode(StrEnum):
    """Identifies an error to programs. Each code has one HTTP status."""

    status_code: int

    def __new__(cls, value: str, status_code: int) -> Self:
        error_code = str.__new__(cls, value)
        error_code._value_ = value
        error_code.status_code = status_code
        return error_code

    UNAUTHORIZED = "unauthorized", 401
    CODE_NOT_VALID = "code_not_valid", 401
    FORBIDDEN = "forbidden", 403
    NOT_FOUND = "not_found", 404
    REVIEW_NOT_FOUND = "review_not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    CADENCE_REQUIRED = "cadence_required", 409
    DUPLICATE_ID = "duplicate_id", 409
    DUPLICATE_TITLE = "duplicate_title", 409
    LAST_RISK = "last_risk", 409
    LIBRARY_IN_USE = "library_in_use", 409
    OWNER_CANNOT_LEAVE = "owner_cannot_leave", 409
    RESPONSES_LOCKED = "responses_locked", 409
    REVIEW_ARCHIVED = "review_archived", 409
    REVIEW_FULL = "review_full", 409
    RISK_LIMIT_REACHED = "risk_limit_reached", 409
    ROUND_CLOSED = "round_closed", 409
    ROUND_NOT_LATEST = "round_not_latest", 409
    ROUND_STILL_OPEN = "round_still_open", 409
    PAYLOAD_TOO_LARGE = "payload_too_large", 413
    INVALID_INPUT = "invalid_input", 422
    RATING_REQUIRED = "rating_required", 422
    EMAIL_LIMIT_REACHED = "email_limit_reached", 429
    RATE_LIMITED = "rate_limited", 429
    SIGN_IN_LOCKED = "sign_in_locked", 429
    INTERNAL_ERROR = "internal_error", 500
    EMAIL_NOT_SENT = "email_not_sent", 502
    SERVICE_UNAVAILABLE = "service_unavailable", 503


class ErrorBody(OutputModel):
    error_code: ErrorCode
    detail: str = Field(description="A message to show to the user.")
    field: str | None = Field(description="The top-level request field at fault.")
    existing_risk_id: UUID | None = Field(description="The risk in the deck with the same title.")


class ApiError(Exception):
    """A refusal that reaches the client as an `ErrorBody`, with the status of `error_code`."""

    def __init__(
        self,
        error_code: ErrorCode,
        detail: str,
        *,
        field: str | None = None,
        existing_risk_id: UUID | None = None,
    ) -> None:
        super().__init__(detail)
        self.body = ErrorBody(
            error_code=error_code, detail=detail, field=field, existing_risk_id=existing_risk_id
        )

from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StrictBool, model_validator

from riskdeck.libraries.schemas import MAX_RISK_COUNT
from riskdeck.schemas import InputModel, OutputModel

MIN_RATING = 1
MAX_RATING = 5

Rating = Annotated[int, Field(strict=True, ge=MIN_RATING, le=MAX_RATING)]


class ResponseInput(InputModel):
    risk_id: UUID
    relevant: StrictBool
    likelihood: Rating | None = None
    impact: Rating | None = None

    @model_validator(mode="after")
    def clear_ratings_unless_relevant(self) -> Self:
        if not self.relevant:
            self.likelihood = None
            self.impact = None
        return self


class ResponsesInput(InputModel):
    responses: Annotated[list[ResponseInput], Field(max_length=MAX_RISK_COUNT)]


class OwnResponse(OutputModel):
    risk_id: UUID
    relevant: bool
    likelihood: int | None
    impact: int | None
    is_submitted: bool = Field(description="Whether it equals the copy in the caller's submission.")
    is_editable: bool


class OwnResponses(OutputModel):
    responses: list[OwnResponse]
    is_submitted: bool = Field(description="Whether the caller has a submission.")
    is_editable: bool = Field(description="The round is open and not locked by a submission.")
    has_unsubmitted_changes: bool = Field(
        description="The caller has a submission, and their drafts differ from it."
    )

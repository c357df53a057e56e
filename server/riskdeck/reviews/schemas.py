from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from riskdeck.members.enums import MemberRole
from riskdeck.members.schemas import Member
from riskdeck.reviews.enums import Cadence, ReviewStatus, ReviewType
from riskdeck.rounds.schemas import RoundSummary
from riskdeck.schemas import InputModel, MultiLineText, OutputModel, SingleLineText

MAX_REVIEW_TITLE_LENGTH = 80
MAX_REVIEW_DESCRIPTION_LENGTH = 500

ReviewTitle = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_REVIEW_TITLE_LENGTH)]
ReviewDescription = Annotated[MultiLineText, Field(max_length=MAX_REVIEW_DESCRIPTION_LENGTH)]


class ReviewInput(InputModel):
    title: ReviewTitle
    type: ReviewType
    cadence: Cadence
    library_id: UUID
    description: ReviewDescription = ""


class ReviewUpdate(InputModel):
    """An omitted or null field stays unchanged."""

    title: ReviewTitle | None = None
    description: ReviewDescription | None = None
    cadence: Cadence | None = None
    is_owner_facilitating: bool | None = None


class ReviewFields(OutputModel):
    id: UUID
    title: str
    type: ReviewType
    cadence: Cadence
    status: ReviewStatus
    role: MemberRole = Field(description="The caller's role.")
    is_owner_facilitating: bool
    current_round: RoundSummary
    created_at: datetime


class ReviewSummary(ReviewFields):
    is_submitted: bool = Field(description="Whether the caller submitted in the current round.")
    extreme_risk_count: int = Field(description="In the current round's published results.")
    assigned_action_count: int = Field(description="Open actions assigned to the caller.")


class ReviewDetail(ReviewFields):
    description: str
    library_id: UUID | None
    join_code: str | None = Field(description="Null once the review is archived.")
    join_url: str | None = Field(description="Null once the review is archived.")
    rounds: list[RoundSummary] = Field(description="In ascending order of number.")
    last_submitted_round_id: UUID | None = Field(
        description="The latest round before the current one in which the caller submitted."
    )
    members: list[Member] = Field(description="With their status in the current round.")
    retired_risk_ids: list[UUID]

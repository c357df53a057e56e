from typing import Annotated
from uuid import UUID

from pydantic import Field

from riskdeck.libraries.enums import BuiltInKey
from riskdeck.schemas import InputModel, MultiLineText, OutputModel, SingleLineText

MAX_RISK_COUNT = 1_000
MIN_RISK_TITLE_LENGTH = 3
MAX_RISK_TITLE_LENGTH = 120
MAX_RISK_DESCRIPTION_LENGTH = 500
MAX_CATEGORY_LENGTH = 60
MAX_LIBRARY_NAME_LENGTH = 80


class RiskInput(InputModel):
    title: Annotated[
        SingleLineText, Field(min_length=MIN_RISK_TITLE_LENGTH, max_length=MAX_RISK_TITLE_LENGTH)
    ]
    description: Annotated[MultiLineText, Field(max_length=MAX_RISK_DESCRIPTION_LENGTH)] = ""
    category: Annotated[SingleLineText, Field(max_length=MAX_CATEGORY_LENGTH)] = ""


class LibraryInput(InputModel):
    name: Annotated[SingleLineText, Field(min_length=1, max_length=MAX_LIBRARY_NAME_LENGTH)]
    risks: Annotated[list[RiskInput], Field(max_length=MAX_RISK_COUNT)]


class Risk(OutputModel):
    id: UUID
    title: str
    description: str
    category: str


class LibrarySummary(OutputModel):
    id: UUID
    name: str
    built_in: bool
    built_in_key: BuiltInKey | None
    risk_count: int


class LibraryDetail(LibrarySummary):
    risks: list[Risk]

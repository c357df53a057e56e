import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from riskdeck.mail.enums import EmailStatus
from riskdeck.members.enums import MemberRole, MemberStatus
from riskdeck.schemas import InputModel, OutputModel, SingleLineText

MAX_MEMBER_COUNT = 200

# Whitespace, the ASCII hyphen, and the dashes that keyboards and editors substitute for it.
JOIN_CODE_SEPARATOR_PATTERN = re.compile(r"[\s\-\u2010-\u2015]")


def normalize_join_code(code: str) -> str:
    return JOIN_CODE_SEPARATOR_PATTERN.sub("", code).upper()


class JoinInput(InputModel):
    # The format is not validated, so that a malformed code is refused like any other wrong one.
    code: Annotated[SingleLineText, Field(max_length=64), AfterValidator(normalize_join_code)]


class Member(OutputModel):
    id: UUID
    display_name: str | None = Field(description="Null until the invited person joins.")
    email: str | None = Field(
        description="Null unless the caller owns the review, holds the address or typed it."
    )
    role: MemberRole
    status: MemberStatus
    is_current_user: bool
    is_facilitator: bool
    invited_at: datetime | None
    invite_email_status: EmailStatus | None

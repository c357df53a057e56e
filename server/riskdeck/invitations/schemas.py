from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from riskdeck.mail.addresses import UncheckedEmailAddress, normalize_email_address
from riskdeck.reviews.enums import ReviewType
from riskdeck.schemas import InputModel, OutputModel

MAX_DAILY_INVITE_COUNT = 600


def normalize_email_addresses(entries: list[str]) -> list[str]:
    """Return the distinct addresses in order, or raise a ValueError naming each invalid entry."""
    addresses = []
    invalid_entries = []
    for entry in entries:
        try:
            addresses.append(normalize_email_address(entry))
        except ValueError:
            invalid_entries.append(f'"{entry}"')
    if invalid_entries:
        raise ValueError(f"Not a valid email address: {', '.join(invalid_entries)}")
    return list(dict.fromkeys(addresses))


class InvitesInput(InputModel):
    emails: Annotated[
        list[UncheckedEmailAddress],
        Field(min_length=1, max_length=MAX_DAILY_INVITE_COUNT),
        AfterValidator(normalize_email_addresses),
    ]


class Invitation(OutputModel):
    id: UUID
    review_title: str
    review_type: ReviewType
    inviter_name: str | None
    invited_at: datetime

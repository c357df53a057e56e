from typing import Annotated

from email_validator import EmailNotValidError, ValidatedEmail, validate_email
from pydantic import AfterValidator, Field

from riskdeck.schemas import SingleLineText

MAX_EMAIL_ADDRESS_LENGTH = 254


def parse_email_address(text: str) -> ValidatedEmail:
    # Only the syntax is checked. The relay decides what is deliverable, `.test` domains included.
    return validate_email(text, check_deliverability=False, test_environment=True)


def normalize_email_address(text: str) -> str:
    """Return the lower-case form under which the address is stored and compared."""
    try:
        return parse_email_address(text).normalized.lower()
    except EmailNotValidError as error:
        raise ValueError("Enter a valid email address") from error


UncheckedEmailAddress = Annotated[SingleLineText, Field(max_length=MAX_EMAIL_ADDRESS_LENGTH)]
EmailAddress = Annotated[UncheckedEmailAddress, AfterValidator(normalize_email_address)]

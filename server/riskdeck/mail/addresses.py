from email.utils import getaddresses
from typing import Annotated

from email_validator import EmailNotValidError, ValidatedEmail, validate_email
from pydantic import AfterValidator, Field

from riskdeck.schemas import SingleLineText

MAX_EMAIL_ADDRESS_LENGTH = 254

# Header parsers decode what follows this marker (RFC 2047), even inside an address.
ENCODED_WORD_MARKER = "=?"


def parse_email_address(text: str) -> ValidatedEmail:
    if ENCODED_WORD_MARKER in text:
        raise EmailNotValidError("The address contains an RFC 2047 encoded word")
    # Only the syntax is checked. The relay decides what is deliverable, `.test` domains included.
    return validate_email(text, check_deliverability=False, test_environment=True)


def normalize_email_address(text: str) -> str:
    """Return the lower-case form under which the address is stored and compared."""
    try:
        return parse_email_address(text.lower()).normalized
    except EmailNotValidError as error:
        raise ValueError("Enter a valid email address") from error


def get_envelope_address(address: str) -> str:
    """Return the ASCII form of `address` if it has one, since not every relay takes UTF-8."""
    return parse_email_address(address).ascii_email or address


def validate_sender_address(text: str) -> str:
    addresses = [address for _name, address in getaddresses([text])]
    if len(addresses) != 1 or "@" not in addresses[0]:
        raise ValueError('expected one address, as in a@example.com or "Name" <a@example.com>')
    return text


SenderAddress = Annotated[SingleLineText, AfterValidator(validate_sender_address)]
UncheckedEmailAddress = Annotated[SingleLineText, Field(max_length=MAX_EMAIL_ADDRESS_LENGTH)]
EmailAddress = Annotated[UncheckedEmailAddress, AfterValidator(normalize_email_address)]

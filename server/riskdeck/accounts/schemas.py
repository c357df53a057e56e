from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from riskdeck.mail.addresses import EmailAddress
from riskdeck.schemas import InputModel, OutputModel, SingleLineText

MAX_DISPLAY_NAME_LENGTH = 60


def remove_whitespace(code: str) -> str:
    return "".join(code.split())


class SignInCodeInput(InputModel):
    email: EmailAddress


class SignInInput(InputModel):
    email: EmailAddress
    # The format is not validated, so that a malformed code is refused like any other wrong one.
    code: Annotated[SingleLineText, Field(max_length=64), AfterValidator(remove_whitespace)]


class UserUpdate(InputModel):
    display_name: Annotated[SingleLineText, Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH)]


class User(OutputModel):
    id: UUID
    email: str
    display_name: str


class SignInResult(OutputModel):
    token: str
    user: User

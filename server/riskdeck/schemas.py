"""Base models and text types shared by every request and response schema."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, AliasChoices, AliasGenerator, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from riskdeck.invisible_text import remove_invisible_text

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")

# NFC takes quadratic time on a run of combining marks. Text above this length exceeds every
# field's limit in any form, so it reaches the field's length check without being normalised.
MAX_NORMALIZED_LENGTH = 2_000


class ApiModel(BaseModel):
    """A model with snake_case attributes in Python and camelCase keys in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


class InputModel(ApiModel):
    """A request body, or a part of one."""


class OutputModel(ApiModel):
    """A response body. Every field is always present, so OpenAPI marks all as required."""

    model_config = ConfigDict(
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
        # The name comes first: looking up an alias on a row raises an exception, which is slow.
        alias_generator=AliasGenerator(
            to_camel, validation_alias=lambda name: AliasChoices(name, to_camel(name))
        ),
    )


def normalize_multi_line_text(text: str) -> str:
    """Return `text` trimmed, in NFC, with LF line endings and no invisible characters."""
    if UNSTORABLE_CHARACTER_PATTERN.search(text):
        raise ValueError("This text contains a character that cannot be saved")
    text = "\n".join(remove_invisible_text(text).strip().splitlines())
    return text if len(text) > MAX_NORMALIZED_LENGTH else unicodedata.normalize("NFC", text)


def normalize_single_line_text(text: str) -> str:
    """Return `text` normalised, with each run of line breaks replaced by a space."""
    lines = (line.strip() for line in normalize_multi_line_text(text).splitlines())
    # Joining can bring the text under `MAX_NORMALIZED_LENGTH`.
    return normalize_multi_line_text(" ".join(line for line in lines if line))


MultiLineText = Annotated[str, AfterValidator(normalize_multi_line_text)]
SingleLineText = Annotated[str, AfterValidator(normalize_single_line_text)]

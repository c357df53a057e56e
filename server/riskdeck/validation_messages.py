"""Turns Pydantic's validation errors into messages that name the field and its limit."""

from pydantic.alias_generators import to_snake
from pydantic_core import ErrorDetails

from riskdeck.errors import ApiError, ErrorCode

FieldPath = tuple[str | int, ...]

# Keyed by Pydantic's error type. The placeholders are keys of the error's context.
REQUIREMENT_TEMPLATES = {
    "missing": "is required",
    "string_type": "must be text",
    "string_unicode": "contains a character that cannot be saved",
    "int_type": "must be a whole number",
    "int_parsing": "must be a whole number",
    "int_from_float": "must be a whole number",
    "bool_type": "must be true or false",
    "bool_parsing": "must be true or false",
    "list_type": "must be a list",
    "greater_than_equal": "must be at least {ge:,}",
    "less_than_equal": "must be at most {le:,}",
    "enum": "must be {expected}",
    "date_type": "must be a date in the form YYYY-MM-DD",
    "date_parsing": "must be a date in the form YYYY-MM-DD",
    "date_from_datetime_parsing": "must be a date in the form YYYY-MM-DD",
    "date_from_datetime_inexact": "must be a date in the form YYYY-MM-DD",
}


def convert_validation_error(error: ErrorDetails) -> ApiError:
    # The first element of `loc` is the part of the request: "body", "path" or "query".
    field_path = tuple(error["loc"][1:])
    field = field_path[0] if field_path and isinstance(field_path[0], str) else None

    if error["type"] == "value_error":
        detail = describe_list_item(field_path) + error["msg"].removeprefix("Value error, ")
    elif field is None:
        detail = "The request must be a valid JSON object"
    else:
        label = get_field_label(field_path)
        detail = f"{describe_list_item(field_path)}{label} {describe_requirement(error)}"
    return ApiError(ErrorCode.INVALID_INPUT, detail, field=field)


def describe_list_item(field_path: FieldPath) -> str:
    """Return "Risk 3: " for ("risks", 2, "title"), and "" for a path outside a list."""
    match field_path:
        case (str(list_name), int(index), *_):
            return f"{list_name.removesuffix('s').capitalize()} {index + 1}: "
        case _:
            return ""


def get_field_label(field_path: FieldPath) -> str:
    field_name = field_path[-1]
    if isinstance(field_name, int):
        return "This entry"
    return to_snake(field_name).replace("_", " ").capitalize()


def describe_requirement(error: ErrorDetails) -> str:
    context = error.get("ctx", {})
    unit = "entries" if context.get("field_type") == "List" else "characters"
    if context.get("min_length") == 1:
        return "cannot be empty"
    if "min_length" in context:
        return f"must have at least {context['min_length']:,} {unit}"
    if "max_length" in context:
        return f"can have at most {context['max_length']:,} {unit}"
    return REQUIREMENT_TEMPLATES.get(error["type"], "is not valid").format(**context)

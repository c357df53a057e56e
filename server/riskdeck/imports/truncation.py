ELLIPSIS = "…"


def truncate_text(text: str, max_length: int) -> str:
    """Fit `text` into `max_length` characters, ending at a word where one ends near the limit.

    `textwrap.shorten` would remove line breaks, and all of a text without spaces, such as Chinese.
    """
    if len(text) <= max_length:
        return text
    space_index = text.rfind(" ", max_length // 2, max_length)
    end_index = space_index if space_index >= 0 else max_length - len(ELLIPSIS)
    return text[:end_index].rstrip(" \n,;:") + ELLIPSIS


def create_excerpt(text: str, max_length: int) -> str:
    """Return the start of `text` as a single line."""
    return " ".join(truncate_text(text, max_length).split())

import unicodedata


def get_title_key(title: str) -> str:
    """Return the form in which risk titles are compared: trimmed, case-folded and in NFC."""
    # Unicode's canonical caseless match decomposes before it folds.
    folded_title = unicodedata.normalize("NFD", title.strip()).casefold()
    return unicodedata.normalize("NFC", folded_title)

from anyascii import anyascii


def normalize_search_text(text: str) -> str:
    """Return `text` in lowercase ASCII, the form in which searches are compared."""
    return anyascii(text).lower()

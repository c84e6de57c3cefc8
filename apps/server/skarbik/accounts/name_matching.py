"""Finds a user's name and email in text that people typed."""

import re
from typing import Any

from anyascii import anyascii

from skarbik.accounts.models import User

REDACTION_MARK = "…"


def split_words(text: str) -> set[str]:
    return set(re.findall(r"[a-z]+", anyascii(text).lower()))


def is_named(user: User, *, full_name: str) -> bool:
    """Whether `full_name`, which may list several people in any word order, names `user`."""
    user_words, words = split_words(user.display_name), split_words(full_name)
    # A lone first name is shared by too many people to match inside a longer value.
    return user_words <= words if len(user_words) > 1 else bool(words) and user_words == words


def compile_mention_pattern(user: User) -> re.Pattern[str] | None:
    """Match the email, and the full name in either order, with or without diacritics."""
    words = user.display_name.split()
    orders = [words, words[::-1]] if len(words) > 1 else []
    mentions = [" ".join(order) for order in orders] + ([user.email] if user.email else [])
    if not mentions:
        return None
    spellings = {*mentions, *filter(str.strip, map(anyascii, mentions))}
    # File names separate words with underscores.
    alternatives = [r"[\s_]+".join(map(re.escape, spelling.split())) for spelling in spellings]
    return re.compile(rf"(?<![^\W_])(?:{'|'.join(alternatives)})(?![^\W_])", re.IGNORECASE)


def redact_mentions(value: Any, pattern: re.Pattern[str]) -> Any:
    """Return the text or JSON `value` with each match of `pattern` replaced."""
    if isinstance(value, str):
        return pattern.sub(REDACTION_MARK, value)
    if isinstance(value, list):
        return [redact_mentions(item, pattern) for item in value]
    if isinstance(value, dict):
        return {key: redact_mentions(item, pattern) for key, item in value.items()}
    return value

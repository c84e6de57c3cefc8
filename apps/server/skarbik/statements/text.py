"""Normalizes the free text of a statement for comparison."""

import re

from anyascii import anyascii

WORD = re.compile(r"[a-z0-9]+")
STREET_PREFIX = r"\b(?:ul|al|os|pl)\.|\b(?:ul|ulica|aleja|aleje|osiedle)\s"
ADDRESS_START = re.compile(rf"{STREET_PREFIX}|\d|[|,]", re.IGNORECASE)


def split_words(text: str) -> list[str]:
    """Return the words of `text` in lowercase ASCII."""
    return WORD.findall(anyascii(text).lower())


def fold_text(text: str) -> str:
    """Return `text` in lowercase ASCII, without spaces and punctuation."""
    return "".join(split_words(text))


def extract_sender_name(sender: str) -> str:
    """Return `sender` without the postal address that banks append to the name."""
    return ADDRESS_START.split(sender, maxsplit=1)[0].strip()

"""Normalizes the free text of a statement for comparison."""

import re

from anyascii import anyascii

NON_ASCII_RUN = re.compile(r"[^\x00-\x7f]+")
WORD = re.compile(r"[a-z0-9]+")
STREET_PREFIX = r"\b(?:ul|al|os|pl)\.|\b(?:ul|ulica|aleja|aleje|osiedle)\s"
ADDRESS_START = re.compile(rf"{STREET_PREFIX}|\d|[|,]", re.IGNORECASE)


def split_words(text: str) -> list[str]:
    """Return the words of `text` in lowercase ASCII."""
    # anyascii loops over every character in Python, so it gets only those that it would change.
    return WORD.findall(NON_ASCII_RUN.sub(lambda match: anyascii(match[0]), text).lower())


def fold_text(text: str) -> str:
    """Return `text` in lowercase ASCII, without spaces and punctuation."""
    return "".join(split_words(text)) if text else ""


def extract_sender_name(sender: str) -> str:
    """Return `sender` without the postal address that banks append to the name."""
    return ADDRESS_START.split(sender, maxsplit=1)[0].strip()

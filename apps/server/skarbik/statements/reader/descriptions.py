"""Extracts the sender and the title of a row."""

import re
import unicodedata

from skarbik.common.money import NO_BREAK_SPACE
from skarbik.statements.reader.header import Header
from skarbik.statements.reader.layouts import Column, TextFormat
from skarbik.statements.reader.rows import Row
from skarbik.statements.text import STREET_PREFIX, fold_text

# Banks allow 140 characters in a name or title; mBank pads them to a few hundred.
MAX_TEXT_LENGTH = 1000

ACCOUNT_NUMBER = re.compile(r"(?:PL)?\d{2}(?: ?\d{4}){6}")
LINE_SEPARATOR = re.compile(r"[|\r\n]")
CONTROL_CHARACTER = re.compile(r"[\x00-\x1f]")
TITLE_LABEL = re.compile(r"^tytu[łl] ?: ?", re.IGNORECASE)
PHONE_TRANSFER_SUFFIX = re.compile(r" ?OD: ?[\d+*][\d+* ]*DO: ?[\d+*x ]+$", re.IGNORECASE)
OPERATION_TYPE = re.compile(r"\sPRZELEW (?:\w+ ){1,2}PRZYCHODZ[ĄA]CY", re.IGNORECASE)
POSTAL_CODE = r"\d\d-\d{3}\b"
STREET_AND_NUMBER = r"[^\W\d]{3,}(?: [^\W\d]+)* \d[\w/]*"
ADDRESS_AFTER_PADDING = re.compile(
    rf"\s\s(?={STREET_PREFIX}|(?:{STREET_AND_NUMBER}\s+)?{POSTAL_CODE})",
    re.IGNORECASE,
)


def read_sender_and_title(row: Row, header: Header) -> tuple[str, str]:
    sender = header.get_cell(row, Column.SENDER)[:MAX_TEXT_LENGTH]
    title = header.get_cell(row, Column.TITLE)[:MAX_TEXT_LENGTH]
    if header.text_format == TextFormat.LABELLED:
        values = read_labelled_cells(row)
        sender = values.get("nazwanadawcy", "")
        # Without a sender or title label, as for interest, the first cell is a plain description.
        title = values.get("tytul", "" if sender else title)
    elif header.text_format == TextFormat.COMBINED:
        sender, title = split_description(title)
    sender_lines = LINE_SEPARATOR.split(ACCOUNT_NUMBER.sub("", sender))
    return (
        ", ".join(filter(None, map(clean_text, sender_lines))),
        PHONE_TRANSFER_SUFFIX.sub("", TITLE_LABEL.sub("", clean_text(title))),
    )


def read_labelled_cells(row: Row) -> dict[str, str]:
    parts = (cell[:MAX_TEXT_LENGTH].partition(":") for cell in row.cells)
    return {fold_text(label): value for label, colon, value in parts if colon}


def split_description(description: str) -> tuple[str, str]:
    # Runs of spaces mark where the title ends, so they are normalized but not collapsed.
    text = unicodedata.normalize("NFC", description).replace(NO_BREAK_SPACE, " ")
    text = OPERATION_TYPE.split(ACCOUNT_NUMBER.sub("", text))[0]
    sender, comma, remainder = text.partition(",")
    if not comma:
        return "", text
    title, *address = ADDRESS_AFTER_PADDING.split(remainder, maxsplit=1)
    return " ".join([sender, *address]), title


def clean_text(text: str) -> str:
    """Return `text` on one line, in composed Unicode, without control characters."""
    return " ".join(CONTROL_CHARACTER.sub(" ", unicodedata.normalize("NFC", text)).split())

import re
from collections.abc import Iterable
from datetime import date, timedelta
from enum import Enum, auto

from anyascii import anyascii
from django.utils.translation import gettext as _

from skarbik.statements.reader.errors import CellError

YEARS = range(2000, 2100)
SPREADSHEET_EPOCH = date(1899, 12, 30)
MONTH_PREFIXES = [
    "sty lut mar kwi maj cze lip sie wrz paz lis gru",
    "jan feb mar apr may jun jul aug sep oct nov dec",
]
MONTHS_BY_PREFIX = {
    prefix: month
    for prefixes in MONTH_PREFIXES
    for month, prefix in enumerate(prefixes.split(), start=1)
}

SUFFIX = r"(?: ?r\.?)?(?:[t ,]+\d\d?:\d\d.*)?"
SERIAL_DATE = re.compile(r"(\d{5})(?:[.,]\d+)?")
SLASH_DATE = re.compile(rf"(\d\d?)/(\d\d?)/(\d{{4}}|\d\d){SUFFIX}")
DATE_FORMATS = [
    re.compile(pattern + SUFFIX)
    for pattern in [
        r"(?P<year>\d{4})[-./](?P<month>\d\d?)[-./](?P<day>\d\d?)",
        r"(?P<year>\d{4})(?P<month>\d\d)(?P<day>\d\d)",
        r"(?P<day>\d\d?)[-. ] ?(?P<month>\d\d?)[-. ] ?(?P<year>\d{4})",
        r"(?P<day>\d\d?)\.(?P<month>\d\d?)\.(?P<year>\d\d)",
        r"(?P<day>\d\d?)[-. ](?P<month>[a-z]{3})[a-z]*[-. ]+(?P<year>\d{4}|\d\d)",
        r"(?P<month>[a-z]{3})[a-z]*\.? (?P<day>\d\d?),? (?P<year>\d{4})",
    ]
]


class SlashOrder(Enum):
    """How a file writes 04/01/2027, which depends on the spreadsheet that saved it."""

    DAY_FIRST = auto()
    MONTH_FIRST = auto()
    UNKNOWN = auto()


def detect_slash_order(texts: Iterable[str]) -> SlashOrder:
    for text in texts:
        if match := SLASH_DATE.fullmatch(normalize_date_text(text)):
            if int(match[1]) > 12:
                return SlashOrder.DAY_FIRST
            if int(match[2]) > 12:
                return SlashOrder.MONTH_FIRST
    return SlashOrder.UNKNOWN


def normalize_date_text(text: str) -> str:
    return anyascii(text).lower().strip("' ")


def parse_date(text: str, slash_order: SlashOrder) -> date:
    try:
        parsed_date = match_date(normalize_date_text(text), slash_order)
    except ValueError:
        parsed_date = None
    if parsed_date is None or parsed_date.year not in YEARS:
        raise CellError(_("“%(value)s” is not a date. Write it like 2027-01-31."), text)
    return parsed_date


def match_date(text: str, slash_order: SlashOrder) -> date | None:
    for date_format in DATE_FORMATS:
        if match := date_format.fullmatch(text):
            return build_date(match["year"], match["month"], match["day"])
    if match := SERIAL_DATE.fullmatch(text):
        return SPREADSHEET_EPOCH + timedelta(days=int(match[1]))
    if match := SLASH_DATE.fullmatch(text):
        first, second, year = match.groups()
        if slash_order == SlashOrder.UNKNOWN and int(first) != int(second):
            message = _("in “%(value)s” the day and month are unclear. Write it like 2027-01-31.")
            raise CellError(message, text)
        if slash_order == SlashOrder.MONTH_FIRST:
            return build_date(year, first, second)
        return build_date(year, second, first)
    return None


def build_date(year: str, month: str, day: str) -> date:
    full_year = int(year) if len(year) == 4 else YEARS.start + int(year)
    return date(full_year, MONTHS_BY_PREFIX.get(month) or int(month), int(day))

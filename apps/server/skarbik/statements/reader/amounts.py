import re
from decimal import Decimal
from typing import NamedTuple

from django.utils.translation import gettext as _

from skarbik.statements.reader.errors import CellError

HOME_CURRENCY = "PLN"
CURRENCY_SYMBOLS = {"ZŁ": "PLN", "ZL": "PLN", "€": "EUR", "$": "USD", "£": "GBP"}
CURRENCY = re.compile(r"[A-Z]{3}|Z[ŁL]|[€$£]")
DIGIT_GROUPING = re.compile(r"[\s'’]")
SIGNED_NUMBER = re.compile(r"[+-]?([\d.,]+)|([\d.,]+)-|\(([\d.,]+)\)")
# A lone separator before three digits, as in 1,234, could be either kind and matches none.
NUMBER_FORMATS = [
    re.compile(r"(?P<zlote>\d{1,15})(?:[.,](?P<fraction>\d\d?))?"),
    # Padding, as in 60.0000, and a spreadsheet's binary noise, as in 59.239999999999995.
    re.compile(r"(?P<zlote>\d{1,15})[.,](?P<fraction>\d\d(?:00+|0{5}\d+|9{5}\d+))"),
    re.compile(r"(?P<zlote>\d{1,3}(?:,\d{3}){1,4})\.(?P<fraction>\d\d?)"),
    re.compile(r"(?P<zlote>\d{1,3}(?:\.\d{3}){1,4}),(?P<fraction>\d\d?)"),
]


class Money(NamedTuple):
    amount: int
    currency: str | None


def parse_currency(text: str) -> str:
    code = text.upper().rstrip(".")
    if not CURRENCY.fullmatch(code):
        raise CellError(_("“%(value)s” is not a currency."), text)
    return CURRENCY_SYMBOLS.get(code, code)


def parse_money(text: str) -> Money:
    """Return the signed grosze in `text`, and the currency if it names one."""
    compact_text = DIGIT_GROUPING.sub("", text).upper().replace("−", "-").replace("–", "-")
    currency = CURRENCY.search(compact_text)
    signed_number = SIGNED_NUMBER.fullmatch(CURRENCY.sub("", compact_text, count=1))
    number = "".join(signed_number.groups("")) if signed_number else ""
    for number_format in NUMBER_FORMATS:
        if match := number_format.fullmatch(number):
            zlote = match["zlote"].replace(".", "").replace(",", "")
            amount = round(Decimal(f"{zlote}.{match['fraction'] or 0}") * 100)
            is_negative = "-" in compact_text or "(" in compact_text
            return Money(
                amount=-amount if is_negative else amount,
                currency=parse_currency(currency[0]) if currency else None,
            )
    raise CellError(_("“%(value)s” is not a clear amount. Write it like 1234,50."), text)

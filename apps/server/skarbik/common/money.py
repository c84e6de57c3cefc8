"""Amounts are integer grosze."""

from collections.abc import Sequence
from typing import TypeVar

from django.utils.translation import get_language

MAX_AMOUNT = 99_999_999
# The limit of the title field in a transfer's QR code.
MAX_GENERATED_TITLE_LENGTH = 32

NO_BREAK_SPACE = "\u00a0"

KeyT = TypeVar("KeyT")


def format_amount(amount: int) -> str:
    """Format `amount` in the active language: `1,250.00 PLN` or `1 250,00 zł`."""
    sign = "-" if amount < 0 else ""
    zlote, grosze = divmod(abs(amount), 100)
    if get_language() == "en":
        return f"{sign}{zlote:,}.{grosze:02}{NO_BREAK_SPACE}PLN"
    grouped_zlote = f"{zlote:,}".replace(",", NO_BREAK_SPACE)
    return f"{sign}{grouped_zlote},{grosze:02}{NO_BREAK_SPACE}zł"


def split_equally(amount: int, keys: Sequence[KeyT]) -> dict[KeyT, int]:
    """Return a share of `amount` for each of `keys`. Spare grosze go to the first shares."""
    if not keys:
        return {}
    equal_share, spare_amount = divmod(amount, len(keys))
    return {key: equal_share + (index < spare_amount) for index, key in enumerate(keys)}

"""Input fields that several resources share."""

import re
import unicodedata
import uuid
from datetime import date
from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers
from schwifty import IBAN

from skarbik.common.money import MAX_AMOUNT, format_amount

MIN_YEAR = 2000
MAX_YEAR = 2099


class ClientIdField(serializers.UUIDField):
    """The id of a new record. A client supplies it so that later writes can refer to it."""

    def __init__(self) -> None:
        super().__init__(default=uuid.uuid4)


class AmountField(serializers.IntegerField):
    """Integer grosze."""

    def __init__(self, *, min_value: int = 1, **kwargs: Any) -> None:
        message = _("Enter an amount from %(min)s to %(max)s.") % {
            "min": format_amount(min_value),
            "max": format_amount(MAX_AMOUNT),
        }
        super().__init__(
            min_value=min_value,
            max_value=MAX_AMOUNT,
            error_messages={"invalid": message, "min_value": message, "max_value": message},
            **kwargs,
        )


class LineField(serializers.CharField):
    """One line of text, in composed Unicode with single spaces."""

    def to_internal_value(self, data: Any) -> str:
        return " ".join(unicodedata.normalize("NFC", super().to_internal_value(data)).split())


class DayField(serializers.DateField):
    def to_internal_value(self, value: Any) -> date:
        day = super().to_internal_value(value)
        if not MIN_YEAR <= day.year <= MAX_YEAR:
            message = _("Enter a date between the years %(min)d and %(max)d.")
            raise serializers.ValidationError(message % {"min": MIN_YEAR, "max": MAX_YEAR})
        return day


class BankAccountField(serializers.CharField):
    """Takes an account as pasted from a bank, and returns its 26 digits."""

    def to_internal_value(self, data: Any) -> str:
        digits = re.sub(r"[\s-]", "", super().to_internal_value(data)).upper().removeprefix("PL")
        if not re.fullmatch(r"[0-9]{26}", digits):
            raise serializers.ValidationError(_("An account number has 26 digits."))
        if not IBAN(f"PL{digits}", allow_invalid=True).is_valid:
            raise serializers.ValidationError(_("This account number is not valid. Check it."))
        return digits


class SchoolYearField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        match = re.fullmatch(r"(20[0-9]{2})/(?:20)?([0-9]{2})", super().to_internal_value(data))
        if not match or (int(match[1]) + 1) % 100 != int(match[2]):
            raise serializers.ValidationError(_("Enter the school year like 2026/27."))
        return f"{match[1]}/{match[2]}"

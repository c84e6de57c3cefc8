from collections.abc import Callable
from datetime import date, datetime, time, timedelta
from typing import ParamSpec, TypeVar

import time_machine
from django.utils import timezone

FIRST_MONTH_OF_SCHOOL_YEAR = 9

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def get_day(offset: int) -> date:
    """Return the day that is `offset` days from today."""
    return timezone.localdate() + timedelta(days=offset)


def get_instant(day_offset: int, hour: int, minute: int = 0) -> datetime:
    return timezone.make_aware(datetime.combine(get_day(day_offset), time(hour, minute)))


def call_at(
    instant: datetime,
    service: Callable[Parameters, Result],
    /,
    *args: Parameters.args,
    **kwargs: Parameters.kwargs,
) -> Result:
    """Call `service` with the clock at `instant`, which dates its history and notifications."""
    with time_machine.travel(instant.timestamp()):
        return service(*args, **kwargs)


def get_school_year() -> str:
    today = timezone.localdate()
    first_year = today.year if today.month >= FIRST_MONTH_OF_SCHOOL_YEAR else today.year - 1
    return f"{first_year}/{(first_year + 1) % 100:02}"

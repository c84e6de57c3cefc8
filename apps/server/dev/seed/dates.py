from datetime import date, timedelta

from django.utils import timezone

FIRST_MONTH_OF_SCHOOL_YEAR = 9


def get_day(offset: int) -> date:
    """Return the day that is `offset` days from today."""
    return timezone.localdate() + timedelta(days=offset)


def get_school_year() -> str:
    today = timezone.localdate()
    first_year = today.year if today.month >= FIRST_MONTH_OF_SCHOOL_YEAR else today.year - 1
    return f"{first_year}/{(first_year + 1) % 100:02}"

from dataclasses import dataclass
from datetime import date, timedelta

from django.utils import timezone

from skarbik.classes.models import SchoolClass
from skarbik.common.errors import NotFoundError

FIRST_MONTH = 9


@dataclass(frozen=True, kw_only=True)
class SchoolYear:
    name: str
    label: str
    start_date: date
    # Today, for the current year.
    end_date: date
    is_current: bool


def list_school_years(school_class: SchoolClass) -> list[SchoolYear]:
    """Return adjacent periods that together hold every record, newest first."""
    rows = [
        *school_class.past_years.order_by("end_date").values_list("name", "label", "end_date"),
        (school_class.school_year, school_class.label, timezone.localdate()),
    ]
    start_date = get_ledger_start_date(school_class, first_year_name=rows[0][0])
    years = []
    for name, label, end_date in rows:
        is_current = name == school_class.school_year
        years.append(
            SchoolYear(
                name=name,
                label=label,
                start_date=start_date,
                end_date=end_date,
                is_current=is_current,
            )
        )
        start_date = end_date + timedelta(days=1)
    return years[::-1]


def get_school_year(school_class: SchoolClass, name: str | None = None) -> SchoolYear:
    """Return the year called `name`, by default the current one."""
    for year in list_school_years(school_class):
        if year.name == (name or school_class.school_year):
            return year
    raise NotFoundError


def get_ledger_start_date(school_class: SchoolClass, *, first_year_name: str) -> date:
    """Return 1 September, unless the class was created or has a record before that."""
    record_dates = school_class.payments.values_list("date", flat=True).union(
        school_class.incomes.values_list("date", flat=True),
        school_class.expenses.values_list("date", flat=True),
        school_class.refunds.values_list("date", flat=True),
    )
    return min(
        date(int(first_year_name[:4]), FIRST_MONTH, 1),
        timezone.localdate(school_class.created_at),
        *record_dates.order_by("date")[:1],
    )

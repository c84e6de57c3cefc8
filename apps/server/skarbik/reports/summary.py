from calendar import monthrange
from dataclasses import dataclass
from datetime import date, timedelta

from skarbik.classes.models import SchoolClass
from skarbik.expenses.selectors import CategoryTotal
from skarbik.reports.balance import list_closing_balances
from skarbik.reports.class_report import list_category_spending
from skarbik.reports.school_years import SchoolYear, get_school_year

# One mistyped year in a record's date would otherwise add hundreds of months to the chart.
MAX_MONTH_COUNT = 24


@dataclass(frozen=True, kw_only=True)
class MonthBalance:
    date: date
    balance: int


@dataclass(frozen=True, kw_only=True)
class Summary:
    school_year: SchoolYear
    opening_balance: int
    closing_balance: int
    inflow: int
    outflow: int
    months: list[MonthBalance]
    spending: list[CategoryTotal]


def get_summary(school_class: SchoolClass, *, school_year: str | None = None) -> Summary:
    year = get_school_year(school_class, school_year)
    month_ends = list_month_ends(year.start_date, year.end_date)[-MAX_MONTH_COUNT:]
    opening_date = year.start_date - timedelta(days=1)
    opening, *balances = list_closing_balances(school_class, [opening_date, *month_ends])
    closing = balances[-1]
    return Summary(
        school_year=year,
        opening_balance=opening.total,
        closing_balance=closing.total,
        inflow=closing.inflow - opening.inflow,
        outflow=closing.outflow - opening.outflow,
        months=[
            MonthBalance(date=day, balance=balance.total)
            for day, balance in zip(month_ends, balances, strict=True)
        ],
        spending=list_category_spending(
            school_class, start_date=year.start_date, end_date=year.end_date
        ),
    )


def list_month_ends(start_date: date, end_date: date) -> list[date]:
    """Return the last day of each month of the period. The last month ends on `end_date`."""
    month_ends = []
    day = start_date
    while (month_end := day.replace(day=monthrange(day.year, day.month)[1])) < end_date:
        month_ends.append(month_end)
        day = month_end + timedelta(days=1)
    return [*month_ends, end_date]

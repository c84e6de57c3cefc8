from dataclasses import dataclass
from datetime import date, timedelta

from django.db.models import Sum

from skarbik.billing.models import Allocation
from skarbik.classes.models import SchoolClass
from skarbik.expenses.selectors import CategoryTotal
from skarbik.reports.balance import list_closing_balances


@dataclass(frozen=True, kw_only=True)
class DueIncome:
    number: int
    title: str
    amount: int


@dataclass(frozen=True, kw_only=True)
class ClassReport:
    """The totals of a period. It holds nothing about any one child, since parents read it."""

    start_date: date
    end_date: date
    opening_balance: int
    closing_balance: int
    inflow: int
    outflow: int
    due_incomes: list[DueIncome]
    # Payments of the period that no due holds: overpaid or released money.
    unallocated_amount: int
    other_income: int
    spending: list[CategoryTotal]
    refunds: int
    payouts: int


def get_class_report(school_class: SchoolClass, *, start_date: date, end_date: date) -> ClassReport:
    """Both `start_date` and `end_date` are included."""
    opening_date = start_date - timedelta(days=1)
    opening, closing = list_closing_balances(school_class, [opening_date, end_date])
    due_incomes = list_due_incomes(school_class, start_date=start_date, end_date=end_date)
    allocated_amount = sum(income.amount for income in due_incomes)
    return ClassReport(
        start_date=start_date,
        end_date=end_date,
        opening_balance=opening.total,
        closing_balance=closing.total,
        inflow=closing.inflow - opening.inflow,
        outflow=closing.outflow - opening.outflow,
        due_incomes=due_incomes,
        unallocated_amount=closing.payments - opening.payments - allocated_amount,
        other_income=closing.incomes - opening.incomes,
        spending=list_category_spending(school_class, start_date=start_date, end_date=end_date),
        refunds=closing.refunds - opening.refunds,
        payouts=closing.payouts - opening.payouts,
    )


def list_due_incomes(
    school_class: SchoolClass, *, start_date: date, end_date: date
) -> list[DueIncome]:
    rows = (
        Allocation.objects.filter(
            payment__school_class=school_class, payment__date__range=(start_date, end_date)
        )
        .values_list("installment__due__number", "installment__due__title")
        .annotate(total=Sum("amount"))
        .order_by("installment__due__number")
    )
    return [DueIncome(number=number, title=title, amount=total) for number, title, total in rows]


def list_category_spending(
    school_class: SchoolClass, *, start_date: date, end_date: date
) -> list[CategoryTotal]:
    """Return the categories with any spending, largest first."""
    rows = (
        school_class.expenses.filter(voided=False, date__range=(start_date, end_date))
        .values_list("category")
        .annotate(total=Sum("amount"))
        .order_by("-total", "category")
    )
    return [CategoryTotal(category=category, amount=total) for category, total in rows]

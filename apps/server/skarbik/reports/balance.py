"""The only computation of the balance."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from django.db.models import OuterRef, QuerySet, Sum, Value

from skarbik.billing.models import Income, Payment, PaymentState, Refund, RefundKind
from skarbik.classes.models import SchoolClass
from skarbik.common.queries import build_once, build_sum_subquery
from skarbik.expenses.models import Expense

# The records behind each sum of `Balance`. Claimed, scheduled and voided ones count nothing.
RECORDS_BY_FIELD: dict[str, QuerySet[Any]] = {
    "payments": Payment.objects.filter(state=PaymentState.CONFIRMED),
    "incomes": Income.objects.filter(voided=False),
    "expenses": Expense.objects.filter(voided=False),
    "refunds": Refund.objects.filter(voided=False, kind=RefundKind.REFUND),
    "payouts": Refund.objects.filter(voided=False, kind=RefundKind.PAYOUT),
}


@dataclass(frozen=True, kw_only=True)
class Balance:
    starting_budget: int
    payments: int
    incomes: int
    expenses: int
    refunds: int
    payouts: int

    @property
    def inflow(self) -> int:
        return self.payments + self.incomes

    @property
    def outflow(self) -> int:
        return self.expenses + self.refunds + self.payouts

    @property
    def total(self) -> int:
        return self.starting_budget + self.inflow - self.outflow


@build_once
def build_totals_query() -> QuerySet[SchoolClass, tuple[Any, ...]]:
    subqueries = [
        build_sum_subquery(records.filter(school_class=OuterRef("pk")), "amount")
        for records in RECORDS_BY_FIELD.values()
    ]
    return SchoolClass.objects.values_list(*subqueries)


def get_balance(school_class: SchoolClass) -> Balance:
    totals = build_totals_query().get(id=school_class.id)
    return Balance(
        starting_budget=school_class.starting_budget,
        **dict(zip(RECORDS_BY_FIELD, totals, strict=True)),
    )


def list_daily_totals(class_id: UUID) -> list[tuple[str, date, int]]:
    """Return a field of `Balance`, a day and that day's sum, for each day that has records."""
    first_query, *other_queries = [
        records.filter(school_class_id=class_id)
        .values_list(Value(field), "date")
        .annotate(Sum("amount"))
        for field, records in RECORDS_BY_FIELD.items()
    ]
    return list(first_query.union(*other_queries, all=True))


def list_closing_balances(school_class: SchoolClass, days: Sequence[date]) -> list[Balance]:
    """Return the balance at the end of each of `days`, with one query."""
    daily_totals = list_daily_totals(school_class.id)
    balances = []
    for day in days:
        totals = dict.fromkeys(RECORDS_BY_FIELD, 0)
        for field, record_date, amount in daily_totals:
            if record_date <= day:
                totals[field] += amount
        balances.append(Balance(starting_budget=school_class.starting_budget, **totals))
    return balances

from dataclasses import dataclass
from datetime import date
from typing import Any

from django.db.models import QuerySet

from skarbik.billing.models import PaymentState, RefundKind
from skarbik.billing.selectors.sums import build_sum_subquery
from skarbik.classes.models import SchoolClass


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


def get_balance(school_class: SchoolClass, *, until: date | None = None) -> Balance:
    """The only computation of the balance, as of the end of the day `until` if it is given.

    Claimed, scheduled and voided records count nothing.
    """
    records_by_field: dict[str, QuerySet[Any]] = {
        "payments": school_class.payments.filter(state=PaymentState.CONFIRMED),
        "incomes": school_class.incomes.filter(voided=False),
        "expenses": school_class.expenses.filter(voided=False),
        "refunds": school_class.refunds.filter(voided=False, kind=RefundKind.REFUND),
        "payouts": school_class.refunds.filter(voided=False, kind=RefundKind.PAYOUT),
    }
    subqueries = [
        build_sum_subquery(records.filter(date__lte=until) if until else records, "amount")
        for records in records_by_field.values()
    ]
    totals = SchoolClass.objects.values_list(*subqueries).get(id=school_class.id)
    return Balance(
        starting_budget=school_class.starting_budget,
        **dict(zip(records_by_field, totals, strict=True)),
    )
